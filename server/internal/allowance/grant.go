package allowance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/database"
)

// ErrRewardCapReached means that the caller has earned MaxDailyRewards today.
var ErrRewardCapReached = apperr.New(apperr.RewardCapReached, "a user earns at most %d rewards a day", MaxDailyRewards)

// Grant is an earned reward. Amount is in minutes for the time rewards, and ExpiresAt is nil for a permanent grant.
type Grant struct {
	ID        uuid.UUID
	Kind      Kind
	Amount    int
	ExpiresAt *time.Time
	CreatedAt time.Time
}

// AddGrant gives caller one reward of kind, sized by streak, or returns ErrRewardCapReached. It returns the grant's id.
func (s *Service) AddGrant(ctx context.Context, db Database, caller Caller, kind Kind, streak int) (uuid.UUID, error) {
	grantID := uuid.New()
	err := s.withLedger(ctx, db, caller, func(tx pgx.Tx, ledger ledger, status Status) error {
		if status.RewardsRemaining == 0 {
			return ErrRewardCapReached
		}
		amount := computeRewardAmount(kind, streak)
		_, err := tx.Exec(ctx, `
			INSERT INTO reward_grants (id, user_id, kind, amount, local_date, expires_at, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7)`,
			grantID, ledger.ownerID, kind, amount, ledger.localDate, computeGrantExpiry(kind, amount, status), status.ReadAt)
		return err
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("grant %s to user %s: %w", kind, caller.UserID, err)
	}
	return grantID, nil
}

// ReadGrant returns the grant with grantID.
func ReadGrant(ctx context.Context, db database.Querier, grantID uuid.UUID) (Grant, error) {
	grant := Grant{ID: grantID}
	err := db.QueryRow(ctx, `SELECT kind, amount, expires_at, created_at FROM reward_grants WHERE id = $1 LIMIT 1`, grantID).
		Scan(&grant.Kind, &grant.Amount, &grant.ExpiresAt, &grant.CreatedAt)
	if err != nil {
		return Grant{}, fmt.Errorf("read grant %s: %w", grantID, err)
	}
	return grant, nil
}

func computeGrantExpiry(kind Kind, amount int, status Status) *time.Time {
	if rewardRules[kind].isPermanent {
		return nil
	}
	if kind != AdFree {
		return &status.ResetsAt
	}
	startsAt := status.ReadAt
	if status.AdFreeUntil != nil {
		startsAt = *status.AdFreeUntil
	}
	return new(startsAt.Add(time.Duration(amount) * time.Minute))
}
