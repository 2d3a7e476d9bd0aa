package allowance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/database"
)

// Reserve takes one unit of kind and returns the reservation's id, or returns ErrLimitReached. Reservations for one
// user run one at a time, and inside a transaction the lock is held until that transaction ends.
func (s *Service) Reserve(ctx context.Context, db Database, caller Caller, kind Kind) (uuid.UUID, error) {
	return s.insertReservation(ctx, db, caller, kind, nil)
}

// ReserveUntil is Reserve for work that a crash can interrupt: the unit returns at expiresAt unless it is confirmed.
func (s *Service) ReserveUntil(ctx context.Context, db Database, caller Caller, kind Kind, expiresAt time.Time) (uuid.UUID, error) {
	return s.insertReservation(ctx, db, caller, kind, &expiresAt)
}

func (s *Service) insertReservation(ctx context.Context, db Database, caller Caller, kind Kind, expiresAt *time.Time) (uuid.UUID, error) {
	reservationID := uuid.New()
	err := s.withLedger(ctx, db, caller, func(tx pgx.Tx, ledger ledger, status Status) error {
		if err := status.checkRemaining(kind); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO allowance_reservations (id, user_id, kind, local_date, is_lifetime, expires_at)
			VALUES ($1, $2, $3, $4, $5, $6)`,
			reservationID, ledger.ownerID, kind, ledger.localDate, isLifetime(kind, status.Entitlement.Tier), expiresAt)
		return err
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("reserve %s for user %s: %w", kind, caller.UserID, err)
	}
	return reservationID, nil
}

// ExtendReservation makes a reservation count until at least expiresAt. It returns false, and changes nothing, when
// the reservation has expired or been refunded.
func (s *Service) ExtendReservation(ctx context.Context, db database.Querier, reservationID uuid.UUID, expiresAt time.Time) (bool, error) {
	updated, err := db.Exec(ctx, `
		UPDATE allowance_reservations SET expires_at = CASE WHEN expires_at < $2 THEN $2 ELSE expires_at END
		WHERE id = $1 AND (expires_at IS NULL OR expires_at > $3)`, reservationID, expiresAt, s.clock.Now())
	if err != nil {
		return false, fmt.Errorf("extend reservation %s: %w", reservationID, err)
	}
	return updated.RowsAffected() > 0, nil
}

// ConfirmReservation removes the expiry of a reservation from ReserveUntil.
func ConfirmReservation(ctx context.Context, db database.Querier, reservationID uuid.UUID) error {
	if _, err := db.Exec(ctx, `UPDATE allowance_reservations SET expires_at = NULL WHERE id = $1`, reservationID); err != nil {
		return fmt.Errorf("confirm reservation %s: %w", reservationID, err)
	}
	return nil
}

// Refund returns a reserved unit. Repeating it has no effect.
func Refund(ctx context.Context, db database.Querier, reservationID uuid.UUID) error {
	if _, err := db.Exec(ctx, `DELETE FROM allowance_reservations WHERE id = $1`, reservationID); err != nil {
		return fmt.Errorf("refund reservation %s: %w", reservationID, err)
	}
	return nil
}
