package cloudsync

import (
	"time"

	"github.com/google/uuid"
)

const (
	// maxClockError is how far ahead a corrected device clock may be. A later updatedAt is clamped.
	maxClockError = 5 * time.Second
	// recordOverheadBytes is about what a row's other columns and its index entries occupy.
	recordOverheadBytes = 256
)

// UpsertSQL applies last-write-wins to a batch; a tie goes to the delete, then to the higher device id. A clamped
// write counts as made on arrival, so it wins, unless it repeats the stored one. The statement returns the sequence
// number of each record that it stored unchanged, the number of rows written, and the bytes that they added.
const UpsertSQL = `
	WITH written AS (
		INSERT INTO sync_records AS stored
			(user_id, device_id, collection, id, sequence, updated_at, claimed_at, deleted, data, byte_change)
		SELECT $1, $2, collection, id, $3 + ordinal, updated_at, claimed_at, deleted, data, octet_length(data) + $10
		FROM unnest($4::text[], $5::text[], $6::bigint[], $7::bigint[], $8::boolean[], $9::text[])
			WITH ORDINALITY AS batch (collection, id, updated_at, claimed_at, deleted, data, ordinal)
		ON CONFLICT (user_id, collection, id) DO UPDATE SET
			updated_at = CASE WHEN excluded.updated_at = excluded.claimed_at THEN excluded.updated_at
				ELSE greatest(excluded.updated_at, stored.updated_at + 1) END,
			sequence = excluded.sequence, claimed_at = excluded.claimed_at, deleted = excluded.deleted,
			device_id = excluded.device_id, data = excluded.data,
			byte_change = octet_length(excluded.data) - octet_length(stored.data)
		WHERE CASE WHEN excluded.updated_at = excluded.claimed_at
			THEN (excluded.updated_at, excluded.deleted, excluded.device_id)
				> (stored.updated_at, stored.deleted, stored.device_id)
			ELSE (excluded.device_id, excluded.claimed_at) <> (stored.device_id, stored.claimed_at) END
		RETURNING sequence, updated_at, claimed_at, byte_change)
	SELECT coalesce(array_agg(sequence) FILTER (WHERE updated_at = claimed_at), '{}'), count(*), coalesce(sum(byte_change), 0)
	FROM written`

// BuildUpsertArguments returns the arguments of UpsertSQL. Records are numbered from previousSequence + 1.
func BuildUpsertArguments(accountID uuid.UUID, deviceID string, previousSequence int64, records []Record, now time.Time) []any {
	count := len(records)
	collections, ids, data := make([]string, count), make([]string, count), make([]string, count)
	updatedAts, claimedAts, deleted := make([]int64, count), make([]int64, count), make([]bool, count)
	for index, record := range records {
		collections[index], ids[index] = record.Collection, record.ID
		updatedAts[index], claimedAts[index], deleted[index] = record.UpdatedAt, record.UpdatedAt, record.Deleted
		if !record.Deleted {
			data[index] = record.Data
		}
		if record.UpdatedAt > now.Add(maxClockError).UnixMilli() {
			updatedAts[index] = now.UnixMilli()
		}
	}
	return []any{accountID, deviceID, previousSequence, collections, ids, updatedAts, claimedAts, deleted, data, recordOverheadBytes}
}
