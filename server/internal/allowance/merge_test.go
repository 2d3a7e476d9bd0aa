package allowance

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestMergeAddsUsageAndGrantsOnce(t *testing.T) {
	f := newFixture(t)
	account := f.newAccount()
	f.reserve(account, AIMessages)
	f.reserve(f.guest, AIMessages)
	f.addGrant(f.guest, AIMessages)
	f.merge(f.guest, account)
	f.merge(f.guest, account)
	require.Equal(t, 2, f.countRemaining(account, AIMessages))
}

func TestSigningOutRefillsNothing(t *testing.T) {
	f := newFixture(t)
	account := f.newAccount()
	f.merge(f.guest, account)
	f.reserve(account, AIMessages)
	require.Equal(t, 0, f.countRemaining(f.guest, AIMessages))
}

func TestSigningInToASecondAccountRefillsNothing(t *testing.T) {
	f := newFixture(t)
	first, second := f.newAccount(), f.newAccount()
	f.merge(f.guest, first)
	f.reserve(first, AIMessages)
	f.merge(f.guest, second)
	require.Equal(t, 0, f.countRemaining(second, AIMessages))
}

func TestSignedOutGuestIsNotPremium(t *testing.T) {
	f := newFixture(t)
	f.merge(f.guest, f.newSubscriber(time.Hour))
	require.Equal(t, Standard, f.readStatus(f.guest).Entitlement.Tier)
}

func TestRefundReachesAMergedReservation(t *testing.T) {
	f := newFixture(t)
	account := f.newAccount()
	reservationID := f.reserve(f.guest, AIMessages)
	f.merge(f.guest, account)
	require.NoError(t, Refund(t.Context(), f.pool, reservationID))
	require.Equal(t, 1, f.countRemaining(account, AIMessages))
}

func TestUnlinkedGuestKeepsTheUsageAndGrantsOfAPurgedAccount(t *testing.T) {
	f := newFixture(t)
	account := f.newAccount()
	f.reserve(f.guest, ArticleImports)
	f.merge(f.guest, account)
	f.reserve(account, ArticleImports)
	f.addGrant(account, SpeedBooks)

	require.NoError(t, UnlinkGuests(t.Context(), f.pool, account.UserID))
	_, err := f.pool.Exec(t.Context(), `DELETE FROM users WHERE id = $1`, account.UserID)
	require.NoError(t, err)

	actual := f.readStatus(f.guest)
	require.Equal(t, []int{2, 1}, []int{actual.LifetimeImports, actual.Granted[SpeedBooks]})
}
