package billing_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/billing"
	"pagelark/server/internal/dbtest"
)

var (
	renewal = claims{"transactionId": "1002", "signedDate": getMillis(29 * day), "expiresDate": getMillis(60 * day)}
	refund  = claims{"signedDate": getMillis(day), "revocationDate": getMillis(day)}
)

func TestPurchaseGrantsPremiumUntilExpiry(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.submitApple(f.userID, claims{"appAccountToken": f.userID.String()}))
	f.requirePremiumUntil(f.userID, 30*day)

	f.clock.Advance(30 * day)

	f.requireStandard(f.userID)
}

func TestRevokedTransactionGrantsNothingWhenStoreClockIsAhead(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.submitApple(f.userID, claims{"revocationDate": getMillis(time.Minute)}))

	f.requireStandard(f.userID)
}

func TestPurchaseNamingAnotherAccountIsRefused(t *testing.T) {
	f := newFixture(t)
	otherID := dbtest.InsertAccount(t, f.pool)

	err := f.submitApple(f.userID, claims{"appAccountToken": otherID.String()})

	require.ErrorIs(t, err, billing.ErrPurchaseOwned)
	f.requireStandard(f.userID)
}

func TestPurchaseNamingNoAccountGoesToOneOfConcurrentUploaders(t *testing.T) {
	f := newFixture(t)
	results := make([]error, 8)
	var group sync.WaitGroup
	for index := range results {
		userID := dbtest.InsertAccount(t, f.pool)
		group.Go(func() { results[index] = f.submitApple(userID, nil) })
	}
	group.Wait()

	acceptedCount := 0
	for _, err := range results {
		if err == nil {
			acceptedCount++
		}
	}
	require.Equal(t, 1, acceptedCount)
}

func TestRenewalStaysWithSubscriptionOwner(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.submitApple(f.userID, nil))

	err := f.submitApple(dbtest.InsertAccount(t, f.pool), renewal)

	require.ErrorIs(t, err, billing.ErrPurchaseOwned)
}

func TestSameAppleIDCanSubscribeAgainOnAnotherAccount(t *testing.T) {
	f := newFixture(t)
	otherID := dbtest.InsertAccount(t, f.pool)
	require.NoError(t, f.submitApple(f.userID, claims{"appAccountToken": f.userID.String()}))
	f.clock.Advance(40 * day)

	require.NoError(t, f.submitApple(otherID, claims{"transactionId": "1002", "appAccountToken": otherID.String(), "expiresDate": getMillis(70 * day)}))

	f.requirePremiumUntil(otherID, 70*day)
	f.requireStandard(f.userID)
}

func TestPurchaseOfDeletedAccountCanBeRestoredOnNewAccount(t *testing.T) {
	f := newFixture(t)
	purchase := claims{"appAccountToken": f.userID.String()}
	require.NoError(t, f.submitApple(f.userID, purchase))
	f.executeSQL(`UPDATE users SET purge_at = now() WHERE id = $1`, f.userID)
	newID := dbtest.InsertAccount(t, f.pool)

	require.NoError(t, f.submitApple(newID, purchase))

	f.requirePremiumUntil(newID, 30*day)
}

func TestRenewalNotificationExtendsPremium(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.submitApple(f.userID, nil))

	f.sendNotification("DID_RENEW", renewal)

	f.requirePremiumUntil(f.userID, 60*day)
}

func TestNotificationGrantsPurchaseThatAppNeverUploaded(t *testing.T) {
	f := newFixture(t)

	f.sendNotification("SUBSCRIBED", claims{"appAccountToken": f.userID.String()})

	f.requirePremiumUntil(f.userID, 30*day)
}

func TestOlderTransactionDoesNotShortenPremium(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.submitApple(f.userID, renewal))

	require.NoError(t, f.submitApple(f.userID, nil))

	f.requirePremiumUntil(f.userID, 60*day)
}

func TestGracePeriodSurvivesLaterUpload(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.ApplyAppleNotification(t.Context(), f.apple.signNotification("DID_FAIL_TO_RENEW", claims{
		"signedTransactionInfo": f.apple.signTransaction(claims{"appAccountToken": f.userID.String()}),
		"signedRenewalInfo":     f.apple.signPayload(claims{"signedDate": getMillis(30 * day), "gracePeriodExpiresDate": getMillis(46 * day)}),
	})))

	require.NoError(t, f.submitApple(f.userID, claims{"signedDate": getMillis(31 * day)}))

	f.requirePremiumUntil(f.userID, 46*day)
}

func newRefundedFixture(t *testing.T) *fixture {
	f := newFixture(t)
	require.NoError(t, f.submitApple(f.userID, nil))
	f.clock.Advance(day)
	f.sendNotification("REFUND", refund)
	return f
}

func TestRefundEndsPremium(t *testing.T) {
	f := newRefundedFixture(t)

	f.requireStandard(f.userID)
}

func TestReplayAfterRefundGrantsNothing(t *testing.T) {
	f := newRefundedFixture(t)

	require.NoError(t, f.submitApple(f.userID, nil))

	f.requireStandard(f.userID)
}

func TestReplayAfterRefundAndAccountPurgeGrantsNothing(t *testing.T) {
	f := newRefundedFixture(t)
	f.executeSQL(`DELETE FROM users WHERE id = $1`, f.userID)
	require.NoError(t, f.service.PruneRecords(t.Context()))
	newID := dbtest.InsertAccount(t, f.pool)

	require.NoError(t, f.submitApple(newID, nil))

	f.requireStandard(newID)
}

func TestRefundBeforeFirstUploadGrantsNothing(t *testing.T) {
	f := newFixture(t)
	f.sendNotification("REFUND", refund)

	require.NoError(t, f.submitApple(f.userID, nil))

	f.requireStandard(f.userID)
}

func TestPurchaseAfterRefundGrantsPremium(t *testing.T) {
	f := newRefundedFixture(t)

	require.NoError(t, f.submitApple(f.userID, renewal))

	f.requirePremiumUntil(f.userID, 60*day)
}

func TestReversedRefundOutlastsLateRefundNotification(t *testing.T) {
	f := newRefundedFixture(t)

	f.sendNotification("REFUND_REVERSED", claims{"signedDate": getMillis(2 * day)})
	f.sendNotification("REFUND", refund)

	f.requirePremiumUntil(f.userID, 30*day)
}

func TestRepeatedNotificationIsAppliedOnce(t *testing.T) {
	f := newFixture(t)
	payload := f.apple.signNotification("SUBSCRIBED", claims{"signedTransactionInfo": f.apple.signTransaction(nil)})
	require.NoError(t, f.service.ApplyAppleNotification(t.Context(), payload))
	f.executeSQL(`DELETE FROM store_purchases`)

	require.NoError(t, f.service.ApplyAppleNotification(t.Context(), payload))

	require.Zero(t, f.countPurchases())
}

func TestRefundInOneStoreKeepsPurchaseInTheOther(t *testing.T) {
	f := newFixture(t)
	f.google.setSubscription("token", newSubscription("ACTIVE", 10*day))
	require.NoError(t, f.submitGoogle(f.userID, "token"))
	require.NoError(t, f.submitApple(f.userID, nil))

	f.sendNotification("REFUND", refund)

	f.requirePremiumUntil(f.userID, 10*day)
	require.Equal(t, "google", f.readEntitlement(f.userID).Source)
}

func TestPruningDeletesExpiredPurchasesOfPurgedAccounts(t *testing.T) {
	f := newRefundedFixture(t)
	f.executeSQL(`DELETE FROM users WHERE id = $1`, f.userID)
	f.clock.Advance(30 * day)

	require.NoError(t, f.service.PruneRecords(t.Context()))

	require.Zero(t, f.countPurchases())
}
