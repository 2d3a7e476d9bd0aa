package cloudsync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/blob"
	"pagelark/server/internal/database"
)

// ErrFileNotFound reports a file that no device has uploaded.
var ErrFileNotFound = apperr.New(apperr.NotFound, "the document has no file of this kind")

// FileKey names one file of one document.
type FileKey struct {
	AccountID  uuid.UUID
	DocumentID string
	Kind       string
}

func (k FileKey) getRecordID() string { return k.DocumentID + ":" + k.Kind }

// Upload is the content of a file and what the device declares about it.
type Upload struct {
	Content io.Reader
	SHA256  string
	// ByteCount is -1 when the device does not declare it.
	ByteCount int64
}

// UploadFile stores upload in place of any earlier file, and announces it as a record in the file collection.
func (s *Service) UploadFile(ctx context.Context, key FileKey, upload Upload) error {
	// Checked before the transfer to refuse quickly, and again under the account's lock.
	if err := s.checkUpload(ctx, s.pool, key, max(upload.ByteCount, 0)); err != nil {
		return err
	}
	stored, err := s.blobs.Write(key.AccountID, upload.Content)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return apperr.New(apperr.InvalidRequest, "the body ended before its declared length")
	}
	if err != nil {
		return fmt.Errorf("write blob: %w", err)
	}
	if stored.SHA256 != upload.SHA256 {
		s.discardBlobs(key.AccountID, stored.ID)
		return apperr.New(apperr.InvalidRequest, "the body's SHA-256 is %s, expected %s", stored.SHA256, upload.SHA256)
	}

	var replaced blob.Blob
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		replaced, err = s.writeFileRecord(ctx, tx, key, stored)
		if err != nil {
			s.discardBlobs(key.AccountID, stored.ID)
		}
		return err
	})
	if err != nil {
		// A commit whose reply is lost may have succeeded, so its blob is left to DeleteUnusedBlobs.
		return err
	}
	if replaced.ID != uuid.Nil {
		s.discardBlobs(key.AccountID, replaced.ID)
	}
	return nil
}

// OpenFile returns a file's content, which the caller closes, and its description.
func (s *Service) OpenFile(ctx context.Context, key FileKey) (*os.File, blob.Blob, error) {
	stored, err := selectBlob(ctx, s.pool, key)
	if err != nil {
		return nil, blob.Blob{}, err
	}
	file, err := s.blobs.Open(key.AccountID, stored.ID)
	if errors.Is(err, fs.ErrNotExist) {
		err = ErrFileNotFound
	}
	return file, stored, err
}

func (s *Service) checkUpload(ctx context.Context, db database.Querier, key FileKey, byteCount int64) error {
	var (
		hasDocument bool
		usedBytes   int64
	)
	err := db.QueryRow(ctx, `SELECT
		EXISTS (SELECT FROM sync_records WHERE user_id = $1 AND collection = $2 AND id = $3 AND NOT deleted),
		file_bytes - coalesce((SELECT (data::json ->> 'byteCount')::bigint FROM sync_records
			WHERE user_id = $1 AND collection = $4 AND id = $5 AND NOT deleted), 0)
		FROM users WHERE id = $1`,
		key.AccountID, documentsCollection, key.DocumentID, filesCollection, key.getRecordID()).
		Scan(&hasDocument, &usedBytes)
	switch {
	case err != nil:
		return fmt.Errorf("check upload: %w", err)
	case !hasDocument:
		return apperr.New(apperr.NotFound, "document %s is deleted or has not been pushed", key.DocumentID)
	case usedBytes+byteCount > s.config.MaxAccountFileBytes:
		return apperr.New(apperr.QuotaExceeded, "an account's files are limited to %d bytes", s.config.MaxAccountFileBytes)
	default:
		return nil
	}
}

// writeFileRecord returns the blob that stored replaces, or the zero Blob.
func (s *Service) writeFileRecord(ctx context.Context, tx pgx.Tx, key FileKey, stored blob.Blob) (blob.Blob, error) {
	previous, err := reserveSequence(ctx, tx, key.AccountID, 1)
	if err != nil {
		return blob.Blob{}, err
	}
	if err := s.checkUpload(ctx, tx, key, stored.ByteCount); err != nil {
		return blob.Blob{}, err
	}
	replaced, err := selectBlob(ctx, tx, key)
	if err != nil && !errors.Is(err, ErrFileNotFound) {
		return blob.Blob{}, err
	}
	data, err := json.Marshal(stored)
	if err != nil {
		return blob.Blob{}, err
	}
	_, err = tx.Exec(ctx, `
		WITH counted AS (UPDATE users SET file_bytes = file_bytes + $7 WHERE id = $1)
		INSERT INTO sync_records (user_id, collection, id, sequence, updated_at, claimed_at, deleted, device_id, data)
		VALUES ($1, $2, $3, $4, $5, $5, false, '', $6)
		ON CONFLICT (user_id, collection, id) DO UPDATE SET sequence = $4, updated_at = $5, deleted = false, data = $6`,
		key.AccountID, filesCollection, key.getRecordID(), previous.sequence+1, s.clock.Now().UnixMilli(), string(data),
		stored.ByteCount-replaced.ByteCount)
	if err != nil {
		return blob.Blob{}, fmt.Errorf("write file record: %w", err)
	}
	return replaced, NotifyChange(ctx, tx, key.AccountID)
}

func selectBlob(ctx context.Context, db database.Querier, key FileKey) (blob.Blob, error) {
	var stored blob.Blob
	err := db.QueryRow(ctx,
		`SELECT data::json FROM sync_records WHERE user_id = $1 AND collection = $2 AND id = $3 AND NOT deleted`,
		key.AccountID, filesCollection, key.getRecordID()).Scan(&stored)
	if errors.Is(err, pgx.ErrNoRows) {
		return blob.Blob{}, ErrFileNotFound
	}
	return stored, err
}
