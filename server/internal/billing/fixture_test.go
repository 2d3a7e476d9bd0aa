package billing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/billing"
	"pagelark/server/internal/clock"
	"pagelark/server/internal/dbtest"
)

const day = 24 * time.Hour

var startTime = time.Date(2026, time.March, 10, 12, 0, 0, 0, time.UTC)

// fixture is a billing service with both stores and one account.
type fixture struct {
	t       *testing.T
	pool    *pgxpool.Pool
	clock   *clock.Manual
	apple   *authority
	google  *playMock
	service *billing.Service
	userID  uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, pool: dbtest.NewPool(t), clock: clock.NewManual(startTime), apple: newAuthority(t), google: startPlayMock(t)}
	f.userID = dbtest.InsertAccount(t, f.pool)
	f.service = billing.NewService(f.pool, f.clock, billing.Verifiers{
		billing.StoreApple:  f.apple.newVerifier(),
		billing.StoreGoogle: f.google.newVerifier(f.clock),
	})
	return f
}

func (f *fixture) submitApple(userID uuid.UUID, overrides claims) error {
	return f.service.SubmitPurchase(f.t.Context(), userID, billing.StoreApple, f.apple.signTransaction(overrides))
}

func (f *fixture) submitGoogle(userID uuid.UUID, purchaseToken string) error {
	return f.service.SubmitPurchase(f.t.Context(), userID, billing.StoreGoogle, purchaseToken)
}

func (f *fixture) sendNotification(notificationType string, overrides claims) {
	payload := f.apple.signNotification(notificationType, claims{"signedTransactionInfo": f.apple.signTransaction(overrides)})
	require.NoError(f.t, f.service.ApplyAppleNotification(f.t.Context(), payload))
}

func (f *fixture) recheckPurchases() {
	require.NoError(f.t, f.service.RecheckGooglePurchases(f.t.Context()))
}

func (f *fixture) readEntitlement(userID uuid.UUID) allowance.Entitlement {
	entitlement, err := allowance.ReadEntitlement(f.t.Context(), f.pool, userID, f.clock.Now())
	require.NoError(f.t, err)
	return entitlement
}

func (f *fixture) requirePremiumUntil(userID uuid.UUID, offset time.Duration) {
	f.t.Helper()
	entitlement := f.readEntitlement(userID)
	require.Equal(f.t, allowance.Premium, entitlement.Tier)
	require.Equal(f.t, startTime.Add(offset), entitlement.ValidUntil.UTC())
}

func (f *fixture) requireStandard(userID uuid.UUID) {
	f.t.Helper()
	require.Equal(f.t, allowance.Standard, f.readEntitlement(userID).Tier)
}

func (f *fixture) executeSQL(sql string, arguments ...any) {
	_, err := f.pool.Exec(f.t.Context(), sql, arguments...)
	require.NoError(f.t, err)
}

func (f *fixture) countPurchases() int {
	var count int
	require.NoError(f.t, f.pool.QueryRow(f.t.Context(), `SELECT count(*) FROM store_purchases`).Scan(&count))
	return count
}
