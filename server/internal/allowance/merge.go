package allowance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// MergeGuest adds the usage and grants that the guest sees to the account, and makes the guest use the account's
// counters from now on. Repeating it has no effect.
func MergeGuest(ctx context.Context, db Database, guestID, accountID uuid.UUID) error {
	if err := relinkGuest(ctx, db, guestID, &accountID); err != nil {
		return fmt.Errorf("merge guest %s into account %s: %w", guestID, accountID, err)
	}
	return nil
}

// UnlinkGuests gives each guest that uses the account's counters a copy of them, so that purging the account refills
// no allowance.
func UnlinkGuests(ctx context.Context, db Database, accountID uuid.UUID) error {
	rows, _ := db.Query(ctx, `SELECT user_id FROM allowance_ledgers WHERE linked_account_id = $1`, accountID)
	guestIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("select guests of account %s: %w", accountID, err)
	}
	for _, guestID := range guestIDs {
		if err := relinkGuest(ctx, db, guestID, nil); err != nil {
			return fmt.Errorf("unlink guest %s from account %s: %w", guestID, accountID, err)
		}
	}
	return nil
}

// relinkGuest makes the guest use the counters of accountID, or its own when that is nil, and copies to them the usage
// and grants that the guest has seen so far.
func relinkGuest(ctx context.Context, db Database, guestID uuid.UUID, accountID *uuid.UUID) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		source, err := lockLedger(ctx, tx, guestID, time.Time{})
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE allowance_ledgers SET linked_account_id = $2 WHERE user_id = $1`, guestID, accountID); err != nil {
			return err
		}
		target, err := lockLedger(ctx, tx, guestID, source.localDate)
		if err != nil {
			return err
		}
		batch := &pgx.Batch{}
		batch.Queue(`
			INSERT INTO allowance_reservations (id, user_id, kind, local_date, is_lifetime, expires_at)
			SELECT id, $2, kind, local_date, is_lifetime, expires_at FROM allowance_reservations WHERE user_id = $1
			ON CONFLICT DO NOTHING`, source.ownerID, target.ownerID)
		batch.Queue(`
			INSERT INTO reward_grants (id, user_id, kind, amount, local_date, expires_at, created_at)
			SELECT id, $2, kind, amount, local_date, expires_at, created_at FROM reward_grants WHERE user_id = $1
			ON CONFLICT DO NOTHING`, source.ownerID, target.ownerID)
		return tx.SendBatch(ctx, batch).Close()
	})
}
