package allowance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/clock"
	"pagelark/server/internal/database"
)

var (
	// ErrLimitReached means that the caller has none of the allowance left.
	ErrLimitReached = apperr.New(apperr.LimitReached, "the allowance is used up")
	// ErrGuestBudgetSpent means that guests together have made today's maximum number of requests.
	ErrGuestBudgetSpent = apperr.New(apperr.GuestBudgetExhausted, "the daily budget for guests is spent")
)

// Database is a connection pool or an open transaction. Given a transaction, a function's writes commit or roll back
// with it.
type Database interface {
	database.Querier
	Begin(ctx context.Context) (pgx.Tx, error)
}

// Caller is the user behind a request, and the time zone of their device.
type Caller struct {
	UserID   uuid.UUID
	IsGuest  bool
	TimeZone *time.Location
}

// Config holds the allowance settings.
type Config struct {
	// GuestDailyBudget is the number of AI requests and article fetches that all guests share in a UTC day.
	GuestDailyBudget int `env:"GUEST_DAILY_BUDGET" envDefault:"10000"`
}

// Service enforces allowances.
type Service struct {
	clock  clock.Clock
	config Config
}

// NewService returns a Service.
func NewService(clock clock.Clock, config Config) *Service {
	return &Service{clock: clock, config: config}
}

// Check returns ErrLimitReached when caller has none of kind left. It reserves nothing.
func (s *Service) Check(ctx context.Context, db Database, caller Caller, kind Kind) error {
	status, err := s.ReadStatus(ctx, db, caller)
	if err != nil {
		return err
	}
	return status.checkRemaining(kind)
}

// SpendGuestBudget counts one request against the budget that all guests share, or returns ErrGuestBudgetSpent. It
// does nothing for an account. A refund does not restore the budget, because the server has done the work.
func (s *Service) SpendGuestBudget(ctx context.Context, db database.Querier, caller Caller) error {
	if !caller.IsGuest {
		return nil
	}
	result, err := db.Exec(ctx, `
		INSERT INTO guest_budget_days AS budget (utc_date, request_count) SELECT $1, 1 WHERE $2 > 0
		ON CONFLICT (utc_date) DO UPDATE SET request_count = budget.request_count + 1
		WHERE budget.request_count < $2`,
		convertToDate(s.clock.Now(), time.UTC), s.config.GuestDailyBudget)
	if err != nil {
		return fmt.Errorf("spend guest budget: %w", err)
	}
	if result.RowsAffected() == 0 {
		return ErrGuestBudgetSpent
	}
	return nil
}
