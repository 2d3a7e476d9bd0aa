package cloudsync

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
)

// ErrStaleCursor reports a cursor from another account, or from before the database was restored.
var ErrStaleCursor = apperr.New(apperr.Conflict, "since is not a cursor of this account; sync from the start")

var errAccountDeleted = apperr.New(apperr.Unauthorized, "the account is deleted")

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
