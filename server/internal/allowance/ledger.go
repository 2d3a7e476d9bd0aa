package allowance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/database"
)

// dailyRowRetentionDays keeps a day's rows until that day has ended in every time zone.
const dailyRowRetentionDays = 3

// ledger identifies the counters that a caller uses: their own or, for a guest that has signed in, the account's.
type ledger struct {
	ownerID   uuid.UUID
	localDate time.Time
}

// lockLedger locks the user's ledger row and advances its date to localDate. The date never decreases, so a change of
// time zone cannot bring back a day that has ended. A guest's row is always locked before its account's.
func lockLedger(ctx context.Context, tx pgx.Tx, userID uuid.UUID, localDate time.Time) (ledger, error) {
	var linkedAccountID *uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO allowance_ledgers AS ledger (user_id, local_date) VALUES ($1, $2)
		ON CONFLICT (user_id) DO UPDATE SET local_date = greatest(ledger.local_date, excluded.local_date)
		RETURNING local_date, linked_account_id`,
		userID, localDate).Scan(&localDate, &linkedAccountID)
	if err != nil {
		return ledger{}, fmt.Errorf("lock ledger of user %s: %w", userID, err)
	}
	if linkedAccountID != nil {
		return lockLedger(ctx, tx, *linkedAccountID, localDate)
	}
	return ledger{ownerID: userID, localDate: localDate}, nil
}

// withLedger runs operation in a transaction that holds the lock on the caller's ledger.
func (s *Service) withLedger(
	ctx context.Context, db Database, caller Caller, operation func(pgx.Tx, ledger, Status) error,
) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		now := s.clock.Now()
		ledger, err := lockLedger(ctx, tx, caller.UserID, convertToDate(now, caller.TimeZone))
		if err != nil {
			return err
		}
		status, err := queryStatus(ctx, tx, caller, ledger, now)
		if err != nil {
			return err
		}
		return operation(tx, ledger, status)
	})
}

// DeletePastDays removes the daily usage, expired grants and guest budgets that no longer affect any limit.
func DeletePastDays(ctx context.Context, db database.Querier, now time.Time) error {
	cutoffDate := convertToDate(now, time.UTC).AddDate(0, 0, -dailyRowRetentionDays)
	_, err := db.Exec(ctx, `
		WITH reservations AS (DELETE FROM allowance_reservations WHERE local_date < $1 AND NOT is_lifetime),
		     grants AS (DELETE FROM reward_grants WHERE local_date < $1 AND expires_at < $2)
		DELETE FROM guest_budget_days WHERE utc_date < $1`,
		cutoffDate, now)
	if err != nil {
		return fmt.Errorf("delete allowance rows before %s: %w", cutoffDate.Format(time.DateOnly), err)
	}
	return nil
}
