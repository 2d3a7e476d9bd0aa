package cloudsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// unusedBlobAge is longer than an upload's timeout, so a blob of this age is not about to be referenced.
const unusedBlobAge = 24 * time.Hour

// deleteFileRecords marks the files of the batch's deleted documents as deleted, and returns their blobs.
func (s *Service) deleteFileRecords(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, records []Record) ([]uuid.UUID, error) {
	var documentIDs []string
	for _, record := range records {
		if record.Deleted && record.Collection == documentsCollection {
			documentIDs = append(documentIDs, record.ID)
		}
	}
	if len(documentIDs) == 0 {
		return nil, nil
	}
	// A delete can lose to a later edit, so the stored document decides.
	rows, _ := tx.Query(ctx, `
		SELECT id FROM sync_records WHERE user_id = $1 AND collection = $2 AND NOT deleted AND split_part(id, ':', 1) IN (
			SELECT id FROM sync_records WHERE user_id = $1 AND collection = $3 AND id = ANY ($4) AND deleted)`,
		accountID, filesCollection, documentsCollection, documentIDs)
	fileIDs, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil || len(fileIDs) == 0 {
		return nil, err
	}
	previous, err := reserveSequence(ctx, tx, accountID, len(fileIDs))
	if err != nil {
		return nil, err
	}
	rows, _ = tx.Query(ctx, `
		WITH removed AS (
			SELECT data::json FROM sync_records WHERE user_id = $1 AND collection = $2 AND id = ANY ($3::text[])),
		erased AS (
			UPDATE sync_records SET deleted = true, data = '', updated_at = $5, sequence = $4::bigint + array_position($3, id)
			WHERE user_id = $1 AND collection = $2 AND id = ANY ($3)),
		counted AS (
			UPDATE users SET file_bytes = file_bytes - (SELECT sum((data ->> 'byteCount')::bigint) FROM removed) WHERE id = $1)
		SELECT (data ->> 'blobId')::uuid FROM removed`,
		accountID, filesCollection, fileIDs, previous.sequence, s.clock.Now().UnixMilli())
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}

// discardBlobs ignores failures: DeleteUnusedBlobs tries again and reports them.
func (s *Service) discardBlobs(accountID uuid.UUID, ids ...uuid.UUID) {
	for _, id := range ids {
		_ = s.blobs.Delete(accountID, id)
	}
}

// DeleteAccountFiles removes every file of an account.
func (s *Service) DeleteAccountFiles(accountID uuid.UUID) error {
	return s.blobs.DeleteAccount(accountID)
}

// DeleteUnusedBlobs removes the blobs that no record references, which a crash in an upload or a delete leaves.
func (s *Service) DeleteUnusedBlobs(ctx context.Context) error {
	accountIDs, err := s.blobs.ListAccounts()
	if err != nil {
		return fmt.Errorf("list FILE_DIRECTORY: %w", err)
	}
	var failures []error
	for _, accountID := range accountIDs {
		failures = append(failures, s.deleteUnusedAccountBlobs(ctx, accountID))
	}
	return errors.Join(failures...)
}

func (s *Service) deleteUnusedAccountBlobs(ctx context.Context, accountID uuid.UUID) error {
	oldIDs, err := s.blobs.ListBlobs(accountID, s.clock.Now().Add(-unusedBlobAge))
	if err != nil || len(oldIDs) == 0 {
		return err
	}
	// An account that the database lacks keeps its files: a wrong DATABASE_URL must not erase FILE_DIRECTORY.
	rows, _ := s.pool.Query(ctx, `
		SELECT unnest($3::uuid[]) FROM users WHERE id = $1
		EXCEPT SELECT (data::json ->> 'blobId')::uuid FROM sync_records WHERE user_id = $1 AND collection = $2 AND NOT deleted`,
		accountID, filesCollection, oldIDs)
	unusedIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	for _, id := range unusedIDs {
		err = errors.Join(err, s.blobs.Delete(accountID, id))
	}
	return err
}
