package cloudsync

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
)

const (
	maxRecordBytes = 256 << 10
	// maxClockError is how far ahead a corrected device clock may be. A later updatedAt is clamped.
	maxClockError = 5 * time.Second
)

// UpsertSQL applies last-write-wins to a batch; a tie goes to the delete, then to the higher device id. A clamped
// write counts as made on arrival, so it wins, unless it repeats the stored one. The statement returns the sequence
// number of each record that it stored unchanged.
const UpsertSQL = `
	WITH written AS (
		INSERT INTO sync_records AS stored
			(user_id, device_id, collection, id, sequence, updated_at, claimed_at, deleted, data)
		SELECT $1, $2, collection, id, $3 + ordinal, updated_at, claimed_at, deleted, data
		FROM unnest($4::text[], $5::text[], $6::bigint[], $7::bigint[], $8::boolean[], $9::text[])
			WITH ORDINALITY AS batch (collection, id, updated_at, claimed_at, deleted, data, ordinal)
		ON CONFLICT (user_id, collection, id) DO UPDATE SET
			updated_at = CASE WHEN excluded.updated_at = excluded.claimed_at THEN excluded.updated_at
				ELSE greatest(excluded.updated_at, stored.updated_at + 1) END,
			sequence = excluded.sequence, claimed_at = excluded.claimed_at, deleted = excluded.deleted,
			device_id = excluded.device_id, data = excluded.data
		WHERE CASE WHEN excluded.updated_at = excluded.claimed_at
			THEN (excluded.updated_at, excluded.deleted, excluded.device_id)
				> (stored.updated_at, stored.deleted, stored.device_id)
			ELSE (excluded.device_id, excluded.claimed_at) <> (stored.device_id, stored.claimed_at) END
		RETURNING sequence, updated_at, claimed_at)
	SELECT coalesce(array_agg(sequence) FILTER (WHERE updated_at = claimed_at), '{}'), count(*) FROM written`

// PushResult is the outcome of a push.
type PushResult struct {
	// Corrections holds the stored version of each record that was not stored as sent.
	Corrections []Record
	// A device whose cursor is PreviousCursor may move it to Cursor, and so skip its own writes.
	PreviousCursor, Cursor string
}

// Push stores records in one transaction. Repeating a push changes nothing.
func (s *Service) Push(ctx context.Context, accountID uuid.UUID, deviceID string, records []Record) (PushResult, error) {
	if err := validateBatch(records); err != nil {
		return PushResult{}, err
	}
	var (
		result        PushResult
		unusedBlobIDs []uuid.UUID
	)
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		previous, err := reserveSequence(ctx, tx, accountID, len(records))
		if err != nil {
			return err
		}
		result.PreviousCursor = previous.String()
		result.Cursor = cursor{epoch: previous.epoch, sequence: previous.sequence + int64(len(records))}.String()

		var (
			storedSequences []int64
			writtenCount    int
		)
		arguments := BuildUpsertArguments(accountID, deviceID, previous.sequence, records, s.clock.Now())
		if err := tx.QueryRow(ctx, UpsertSQL, arguments...).Scan(&storedSequences, &writtenCount); err != nil {
			return err
		}
		isStored := make([]bool, len(records))
		for _, sequence := range storedSequences {
			isStored[sequence-previous.sequence-1] = true
		}
		if result.Corrections, err = selectCorrections(ctx, tx, accountID, records, isStored); err != nil {
			return err
		}
		if writtenCount == 0 {
			return nil
		}
		if unusedBlobIDs, err = s.deleteFileRecords(ctx, tx, accountID, records); err != nil {
			return err
		}
		return NotifyChange(ctx, tx, accountID)
	})
	if err != nil {
		return PushResult{}, fmt.Errorf("push %d records: %w", len(records), err)
	}
	s.discardBlobs(accountID, unusedBlobIDs...)
	return result, nil
}

// BuildUpsertArguments returns the arguments of UpsertSQL. Records are numbered from previousSequence + 1.
func BuildUpsertArguments(accountID uuid.UUID, deviceID string, previousSequence int64, records []Record, now time.Time) []any {
	count := len(records)
	collections, ids, data := make([]string, count), make([]string, count), make([]string, count)
	updatedAts, claimedAts, deleted := make([]int64, count), make([]int64, count), make([]bool, count)
	for index, record := range records {
		collections[index], ids[index], data[index] = record.Collection, record.ID, record.Data
		updatedAts[index], claimedAts[index], deleted[index] = record.UpdatedAt, record.UpdatedAt, record.Deleted
		if record.UpdatedAt > now.Add(maxClockError).UnixMilli() {
			updatedAts[index] = now.UnixMilli()
		}
	}
	return []any{accountID, deviceID, previousSequence, collections, ids, updatedAts, claimedAts, deleted, data}
}

func validateBatch(records []Record) error {
	isSeen := make(map[[2]string]bool, len(records))
	for index, record := range records {
		key := [2]string{record.Collection, record.ID}
		switch {
		case record.Collection == filesCollection:
			return apperr.New(apperr.InvalidRequest, "records[%d]: only the server writes %q", index, filesCollection)
		case isSeen[key]:
			return apperr.New(apperr.InvalidRequest, "records[%d] repeats the collection and id of an earlier record", index)
		case len(record.Data) > maxRecordBytes:
			return apperr.New(apperr.TooLarge, "records[%d].data exceeds %d bytes", index, maxRecordBytes)
		case strings.ContainsRune(record.Data, 0):
			return apperr.New(apperr.InvalidRequest, "records[%d].data contains an unescaped NUL", index)
		}
		isSeen[key] = true
	}
	return nil
}

func selectCorrections(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, records []Record, isStored []bool) ([]Record, error) {
	var collections, ids []string
	for index, record := range records {
		if !isStored[index] {
			collections, ids = append(collections, record.Collection), append(ids, record.ID)
		}
	}
	if len(ids) == 0 {
		return []Record{}, nil
	}
	// LATERAL with LIMIT keeps this at one index lookup a record, even before a new account has statistics.
	rows, _ := tx.Query(ctx, `
		SELECT stored.* FROM unnest($2::text[], $3::text[]) AS batch (collection, id), LATERAL (
			SELECT collection, id, updated_at, deleted, data FROM sync_records
			WHERE user_id = $1 AND collection = batch.collection AND id = batch.id LIMIT 1) AS stored`,
		accountID, collections, ids)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (Record, error) { return scanRecord(row) })
}
