// Package cloudsync replicates an account's records and files between its devices.
//
// Every write takes its sequence numbers while it holds the account's row lock. Writes therefore commit in sequence
// order, and a pull that has seen number n has seen every lower number.
package cloudsync

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/blob"
	"pagelark/server/internal/clock"
)

const (
	documentsCollection = "document"
	// filesCollection describes the stored files. Only the server writes it.
	filesCollection = "file"
)

// ErrStaleCursor reports a cursor from another account, or from before the database was restored.
var ErrStaleCursor = apperr.New(apperr.Conflict, "since is not a cursor of this account; sync from the start")

var errAccountDeleted = apperr.New(apperr.Unauthorized, "the account is deleted")

// Config holds the settings for sync.
type Config struct {
	MaxAccountFileBytes int64 `env:"MAX_ACCOUNT_FILE_BYTES" envDefault:"5368709120"`
}

// Record is one version of a synced record. The server does not interpret Data.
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

// cursor is a position in an account's sequence of writes.
type cursor struct {
	epoch    uuid.UUID
	sequence int64
}

func (c cursor) String() string { return fmt.Sprintf("%s.%d", c.epoch, c.sequence) }

// parseCursor reads text, where "" is the start, and checks it against the account's latest cursor.
func parseCursor(text string, latest cursor) (cursor, error) {
	if text == "" {
		return cursor{epoch: latest.epoch}, nil
	}
	digits, hasEpoch := strings.CutPrefix(text, latest.epoch.String()+".")
	sequence, err := strconv.ParseInt(digits, 10, 64)
	if !hasEpoch || err != nil || sequence > latest.sequence {
		return cursor{}, ErrStaleCursor
	}
	return cursor{epoch: latest.epoch, sequence: sequence}, nil
}

// reserveSequence locks the account until tx ends, and reserves the count numbers that follow the returned cursor.
func reserveSequence(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, count int) (cursor, error) {
	var previous cursor
	err := tx.QueryRow(ctx, `
		UPDATE users SET sync_sequence = sync_sequence + $2 WHERE id = $1 AND purge_at IS NULL
		RETURNING sync_epoch, sync_sequence - $2`, accountID, count).Scan(&previous.epoch, &previous.sequence)
	if errors.Is(err, pgx.ErrNoRows) {
		return cursor{}, errAccountDeleted
	}
	return previous, err
}

// scanRecord reads the columns collection, id, updated_at, deleted and data, followed by extraColumns.
func scanRecord(row pgx.CollectableRow, extraColumns ...any) (Record, error) {
	var record Record
	columns := []any{&record.Collection, &record.ID, &record.UpdatedAt, &record.Deleted, &record.Data}
	err := row.Scan(append(columns, extraColumns...)...)
	return record, err
}
