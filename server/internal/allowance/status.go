package allowance

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// Status is what a user's effective limits are computed from.
type Status struct {
	Entitlement Entitlement
	ReadAt      time.Time
	// ResetsAt is the end of the user's current day.
	ResetsAt  time.Time
	UsedToday map[Kind]int
	// LifetimeImports counts the imports made on the Standard tier.
	LifetimeImports int
	// Granted sums the unexpired grants of each kind except AdFree.
	Granted map[Kind]int
	// AdFreeUntil is nil when no ad-free time is active.
	AdFreeUntil      *time.Time
	RewardsRemaining int
}

// CountRemaining returns how many more units of kind the user can reserve.
func (s Status) CountRemaining(kind Kind) int {
	used := s.UsedToday[kind]
	if isLifetime(kind, s.Entitlement.Tier) {
		used = s.LifetimeImports
	}
	return max(0, computeLimit(kind, s.Entitlement.Tier, s.Granted)-used)
}

func (s Status) checkRemaining(kind Kind) error {
	if s.CountRemaining(kind) == 0 {
		return ErrLimitReached
	}
	return nil
}

// ReadStatus returns the caller's entitlement, usage and grants.
func (s *Service) ReadStatus(ctx context.Context, db Database, caller Caller) (Status, error) {
	var result Status
	err := s.withLedger(ctx, db, caller, func(_ pgx.Tx, _ ledger, status Status) error {
		result = status
		return nil
	})
	if err != nil {
		return Status{}, fmt.Errorf("read allowance status of user %s: %w", caller.UserID, err)
	}
	return result, nil
}

func queryStatus(ctx context.Context, tx pgx.Tx, caller Caller, ledger ledger, now time.Time) (Status, error) {
	entitlement, err := ReadEntitlement(ctx, tx, caller.UserID, now)
	if err != nil {
		return Status{}, err
	}
	status := Status{
		Entitlement: entitlement,
		ReadAt:      now,
		ResetsAt:    computeEndOfDay(ledger.localDate, caller.TimeZone),
		UsedToday:   map[Kind]int{},
		Granted:     map[Kind]int{},
	}
	if err := status.queryUsage(ctx, tx, ledger); err != nil {
		return Status{}, fmt.Errorf("query usage: %w", err)
	}
	if err := status.queryGrants(ctx, tx, ledger); err != nil {
		return Status{}, fmt.Errorf("query grants: %w", err)
	}
	return status, nil
}

func (s *Status) queryUsage(ctx context.Context, tx pgx.Tx, ledger ledger) error {
	rows, err := tx.Query(ctx, `
		SELECT kind, count(*) FILTER (WHERE local_date = $2), count(*) FILTER (WHERE is_lifetime)
		FROM allowance_reservations WHERE user_id = $1 AND (expires_at IS NULL OR expires_at > $3) GROUP BY kind`,
		ledger.ownerID, ledger.localDate, s.ReadAt)
	if err != nil {
		return err
	}
	var kind Kind
	var todayCount, lifetimeCount int
	_, err = pgx.ForEachRow(rows, []any{&kind, &todayCount, &lifetimeCount}, func() error {
		s.UsedToday[kind] = todayCount
		s.LifetimeImports += lifetimeCount
		return nil
	})
	return err
}

// queryGrants matches a daily grant by its date and not its expiry time, so that it ends together with the day's
// usage when the time zone changes.
func (s *Status) queryGrants(ctx context.Context, tx pgx.Tx, ledger ledger) error {
	rows, err := tx.Query(ctx, `
		SELECT kind,
		       coalesce(sum(amount) FILTER (WHERE local_date = $2 OR expires_at IS NULL), 0),
		       count(*) FILTER (WHERE local_date = $2),
		       max(expires_at) FILTER (WHERE expires_at > $3)
		FROM reward_grants WHERE user_id = $1 GROUP BY kind`,
		ledger.ownerID, ledger.localDate, s.ReadAt)
	if err != nil {
		return err
	}
	var kind Kind
	var amount, todayCount int
	var latestExpiry *time.Time
	s.RewardsRemaining = MaxDailyRewards
	_, err = pgx.ForEachRow(rows, []any{&kind, &amount, &todayCount, &latestExpiry}, func() error {
		s.RewardsRemaining = max(0, s.RewardsRemaining-todayCount)
		if kind == AdFree {
			s.AdFreeUntil = latestExpiry
		} else {
			s.Granted[kind] = amount
		}
		return nil
	})
	return err
}
