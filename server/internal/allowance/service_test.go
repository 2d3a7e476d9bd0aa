package allowance

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/clock"
	"pagelark/server/internal/dbtest"
)

var noon = time.Date(2026, time.March, 10, 12, 0, 0, 0, time.UTC)

type fixture struct {
	t       *testing.T
	pool    *pgxpool.Pool
	clock   *clock.Manual
	service *Service
	guest   Caller
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, pool: dbtest.NewPool(t), clock: clock.NewManual(noon)}
	f.service = NewService(f.clock, Config{GuestDailyBudget: 2})
	f.guest = f.newGuest()
	return f
}

func (f *fixture) newGuest() Caller {
	return Caller{UserID: dbtest.InsertGuest(f.t, f.pool), IsGuest: true, TimeZone: time.UTC}
}

func (f *fixture) newAccount() Caller {
	return Caller{UserID: dbtest.InsertAccount(f.t, f.pool), TimeZone: time.UTC}
}

func (f *fixture) newSubscriber(duration time.Duration) Caller {
	account := f.newAccount()
	require.NoError(f.t, SetEntitlement(f.t.Context(), f.pool, account.UserID, noon.Add(duration), "apple"))
	return account
}

func (f *fixture) reserve(caller Caller, kind Kind) uuid.UUID {
	reservationID, err := f.service.Reserve(f.t.Context(), f.pool, caller, kind)
	require.NoError(f.t, err)
	return reservationID
}

func (f *fixture) addGrant(caller Caller, kind Kind) {
	_, err := f.service.AddGrant(f.t.Context(), f.pool, caller, kind, 0)
	require.NoError(f.t, err)
}

func (f *fixture) merge(guest, account Caller) {
	require.NoError(f.t, MergeGuest(f.t.Context(), f.pool, guest.UserID, account.UserID))
}

func (f *fixture) readStatus(caller Caller) Status {
	status, err := f.service.ReadStatus(f.t.Context(), f.pool, caller)
	require.NoError(f.t, err)
	return status
}

func (f *fixture) countRemaining(caller Caller, kind Kind) int {
	return f.readStatus(caller).CountRemaining(kind)
}

func moveToOffset(caller Caller, hours int) Caller {
	caller.TimeZone = time.FixedZone("", hours*3600)
	return caller
}

func TestConcurrentReservationsStopAtTheLimit(t *testing.T) {
	f := newFixture(t)
	results := make([]error, 20)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { _, results[index] = f.service.Reserve(t.Context(), f.pool, f.guest, ArticleImports) })
	}
	group.Wait()

	successCount := 0
	for _, err := range results {
		if err == nil {
			successCount++
		} else {
			require.ErrorIs(t, err, ErrLimitReached)
		}
	}
	require.Equal(t, 2, successCount)
}

func TestCheckReservesNothing(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.Check(t.Context(), f.pool, f.guest, AIMessages))
	f.reserve(f.guest, AIMessages)
	require.ErrorIs(t, f.service.Check(t.Context(), f.pool, f.guest, AIMessages), ErrLimitReached)
}

func TestRepeatedRefundReturnsOneUnit(t *testing.T) {
	f := newFixture(t)
	f.reserve(f.guest, ArticleImports)
	reservationID := f.reserve(f.guest, ArticleImports)
	for range 2 {
		require.NoError(t, Refund(t.Context(), f.pool, reservationID))
	}
	require.Equal(t, 1, f.countRemaining(f.guest, ArticleImports))
}

func TestReservationRollsBackWithItsTransaction(t *testing.T) {
	f := newFixture(t)
	tx, err := f.pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = f.service.Reserve(t.Context(), tx, f.guest, AIMessages)
	require.NoError(t, err)
	require.NoError(t, tx.Rollback(t.Context()))
	require.Equal(t, 1, f.countRemaining(f.guest, AIMessages))
}

func TestDailyUsageResetsAtLocalMidnight(t *testing.T) {
	f := newFixture(t)
	caller := moveToOffset(f.guest, 9)
	f.reserve(caller, AIMessages)
	f.clock.Advance(3*time.Hour - time.Second)
	require.Equal(t, 0, f.countRemaining(caller, AIMessages))
	f.clock.Advance(time.Second)
	require.Equal(t, 1, f.countRemaining(caller, AIMessages))
}

func TestTimeZoneChangesRefillEachDateOnce(t *testing.T) {
	f := newFixture(t)
	f.reserve(moveToOffset(f.guest, 14), AIMessages)
	require.Equal(t, 0, f.countRemaining(moveToOffset(f.guest, -11), AIMessages))
	f.clock.Advance(24 * time.Hour)
	require.Equal(t, 0, f.countRemaining(f.guest, AIMessages))
}

func TestStandardImportsNeverReset(t *testing.T) {
	f := newFixture(t)
	f.reserve(f.guest, ArticleImports)
	f.clock.Advance(30 * 24 * time.Hour)
	require.NoError(t, DeletePastDays(t.Context(), f.pool, f.clock.Now()))
	require.Equal(t, 1, f.countRemaining(f.guest, ArticleImports))
}

func TestPremiumImportsDoNotUseTheStandardAllowance(t *testing.T) {
	f := newFixture(t)
	account := f.newSubscriber(time.Hour)
	for range 3 {
		f.reserve(account, ArticleImports)
	}
	require.Equal(t, 17, f.countRemaining(account, ArticleImports))
	f.clock.Advance(time.Hour)
	require.Equal(t, 2, f.countRemaining(account, ArticleImports))
}

func TestExpiredEntitlementKeepsItsDateAndSource(t *testing.T) {
	f := newFixture(t)
	actual := f.readStatus(f.newSubscriber(-time.Hour)).Entitlement
	require.Equal(t, Standard, actual.Tier)
	require.WithinDuration(t, noon.Add(-time.Hour), *actual.ValidUntil, 0)
	require.Equal(t, "apple", actual.Source)
}

func TestGuestBudgetIsSharedAndDaily(t *testing.T) {
	f := newFixture(t)
	for range 2 {
		require.NoError(t, f.service.SpendGuestBudget(t.Context(), f.pool, f.newGuest()))
	}
	require.ErrorIs(t, f.service.SpendGuestBudget(t.Context(), f.pool, f.guest), ErrGuestBudgetSpent)
	f.clock.Advance(12 * time.Hour)
	require.NoError(t, f.service.SpendGuestBudget(t.Context(), f.pool, f.guest))
}

func TestZeroGuestBudgetRefusesOnlyGuests(t *testing.T) {
	f := newFixture(t)
	service := NewService(f.clock, Config{GuestDailyBudget: 0})
	require.ErrorIs(t, service.SpendGuestBudget(t.Context(), f.pool, f.guest), ErrGuestBudgetSpent)
	require.NoError(t, service.SpendGuestBudget(t.Context(), f.pool, f.newAccount()))
}
