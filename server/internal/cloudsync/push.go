package cloudsync

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
)

const maxRecordBytes = 256 << 10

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
			byteChange      int64
		)
		arguments := BuildUpsertArguments(accountID, deviceID, previous.sequence, records, s.clock.Now())
		if err := tx.QueryRow(ctx, UpsertSQL, arguments...).Scan(&storedSequences, &writtenCount, &byteChange); err != nil {
			return err
		}
		if err := s.addRecordBytes(ctx, tx, accountID, byteChange); err != nil {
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

// addRecordBytes refuses only growth, so that an account at its quota can still delete.
func (s *Service) addRecordBytes(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, byteChange int64) error {
	if byteChange == 0 {
		return nil
	}
	var totalBytes int64
	err := tx.QueryRow(ctx, `UPDATE users SET record_bytes = record_bytes + $2 WHERE id = $1 RETURNING record_bytes`,
		accountID, byteChange).Scan(&totalBytes)
	if err == nil && byteChange > 0 && totalBytes > s.config.MaxAccountRecordBytes {
		return apperr.New(apperr.QuotaExceeded, "an account's records are limited to %d bytes", s.config.MaxAccountRecordBytes)
	}
	return err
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
