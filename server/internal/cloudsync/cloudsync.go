// Package cloudsync replicates an account's records and files between its devices.
//
// Every write takes its sequence numbers while it holds the account's row lock. Writes therefore commit in sequence
// order, and a pull that has seen number n has seen every lower number.
package cloudsync

import (
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/blob"
	"pagelark/server/internal/clock"
)

const (
	documentsCollection = "document"
	// filesCollection describes the stored files. Only the server writes it.
	filesCollection = "file"
)

// Config holds the settings for sync.
type Config struct {
	MaxAccountFileBytes int64 `env:"MAX_ACCOUNT_FILE_BYTES" envDefault:"5368709120"`
	// MaxAccountRecordBytes also bounds the number of records, since each counts as its data plus recordOverheadBytes.
	MaxAccountRecordBytes int64 `env:"MAX_ACCOUNT_RECORD_BYTES" envDefault:"268435456"`
}

// Record is one version of a synced record. The server does not interpret Data, and stores none for a deleted record.
type Record struct {
	Collection string `json:"collection"`
	ID         string `json:"id"`
	UpdatedAt  int64  `json:"updatedAt"`
	Deleted    bool   `json:"deleted"`
	Data       string `json:"data"`
}

// Service stores and serves records and files.
type Service struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	blobs  *blob.Store
	config Config
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, blobs *blob.Store, config Config) *Service {
	return &Service{pool: pool, clock: clock, blobs: blobs, config: config}
}

// GetFileQuota returns the number of bytes that an account's files may occupy.
func (s *Service) GetFileQuota() int64 { return s.config.MaxAccountFileBytes }

// scanRecord reads the columns collection, id, updated_at, deleted and data, followed by extraColumns.
func scanRecord(row pgx.CollectableRow, extraColumns ...any) (Record, error) {
	var record Record
	columns := []any{&record.Collection, &record.ID, &record.UpdatedAt, &record.Deleted, &record.Data}
	err := row.Scan(append(columns, extraColumns...)...)
	return record, err
}
