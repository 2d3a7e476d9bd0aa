// Package blob stores immutable files as FILE_DIRECTORY/ACCOUNT_ID/BLOB_ID.
package blob

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

// Config holds the store's settings.
type Config struct {
	Directory string `env:"FILE_DIRECTORY,notEmpty"`
}

// Blob describes a stored file.
type Blob struct {
	ID        uuid.UUID `json:"blobId"`
	SHA256    string    `json:"sha256"`
	ByteCount int64     `json:"byteCount"`
}

// Store reads and writes blobs. Paths are made of UUIDs only, so no request can name another file.
type Store struct {
	directory string
}

// NewStore creates config.Directory if it does not exist.
func NewStore(config Config) (*Store, error) {
	if err := os.MkdirAll(config.Directory, 0o700); err != nil {
		return nil, fmt.Errorf("create FILE_DIRECTORY: %w", err)
	}
	return &Store{directory: config.Directory}, nil
}

// Write streams content into a new blob and flushes it to disk. A failure leaves no file.
func (s *Store) Write(accountID uuid.UUID, content io.Reader) (Blob, error) {
	id := uuid.New()
	if err := os.MkdirAll(s.getAccountPath(accountID), 0o700); err != nil {
		return Blob{}, err
	}
	file, err := os.OpenFile(s.getBlobPath(accountID, id), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return Blob{}, err
	}
	digest := sha256.New()
	byteCount, err := io.Copy(io.MultiWriter(file, digest), content)
	if err == nil {
		err = errors.Join(file.Sync(), syncDirectory(s.getAccountPath(accountID)))
	}
	if err = errors.Join(err, file.Close()); err != nil {
		return Blob{}, errors.Join(err, s.Delete(accountID, id))
	}
	return Blob{ID: id, SHA256: hex.EncodeToString(digest.Sum(nil)), ByteCount: byteCount}, nil
}

// Open opens a blob for reading.
func (s *Store) Open(accountID, id uuid.UUID) (*os.File, error) {
	return os.Open(s.getBlobPath(accountID, id))
}

// Delete removes a blob, if it exists.
func (s *Store) Delete(accountID, id uuid.UUID) error {
	return os.RemoveAll(s.getBlobPath(accountID, id))
}

// DeleteAccount removes every blob of an account.
func (s *Store) DeleteAccount(accountID uuid.UUID) error {
	return os.RemoveAll(s.getAccountPath(accountID))
}

// ListAccounts returns the accounts that have a directory.
func (s *Store) ListAccounts() ([]uuid.UUID, error) {
	return listIDs(s.directory, func(fs.FileInfo) bool { return true })
}

// ListBlobs returns an account's blobs that were last written before writtenBefore.
func (s *Store) ListBlobs(accountID uuid.UUID, writtenBefore time.Time) ([]uuid.UUID, error) {
	return listIDs(s.getAccountPath(accountID), func(info fs.FileInfo) bool { return info.ModTime().Before(writtenBefore) })
}

func (s *Store) getAccountPath(accountID uuid.UUID) string {
	return filepath.Join(s.directory, accountID.String())
}

func (s *Store) getBlobPath(accountID, id uuid.UUID) string {
	return filepath.Join(s.getAccountPath(accountID), id.String())
}

// listIDs skips entries that this package did not name, and those deleted while it runs.
func listIDs(directory string, isIncluded func(fs.FileInfo) bool) ([]uuid.UUID, error) {
	entries, err := os.ReadDir(directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	var ids []uuid.UUID
	for _, entry := range entries {
		id, parseErr := uuid.Parse(entry.Name())
		info, infoErr := entry.Info()
		if parseErr == nil && infoErr == nil && isIncluded(info) {
			ids = append(ids, id)
		}
	}
	return ids, nil
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
