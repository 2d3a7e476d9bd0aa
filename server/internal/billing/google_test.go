package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/billing"
	"pagelark/server/internal/clock"
	"pagelark/server/internal/dbtest"
)

func TestGoogleSubscriptionStateDecidesTier(t *testing.T) {
	f := newFixture(t)
	cases := []struct {
		state        string
		expiryOffset time.Duration
		expected     allowance.Tier
	}{
		{"ACTIVE", day, allowance.Premium},
		{"IN_GRACE_PERIOD", day, allowance.Premium},
		{"CANCELED", day, allowance.Premium},
		{"CANCELED", -day, allowance.Standard},
		{"PENDING", day, allowance.Standard},
		{"PENDING_PURCHASE_CANCELED", day, allowance.Standard},
		{"ON_HOLD", day, allowance.Standard},
		{"PAUSED", day, allowance.Standard},
		{"EXPIRED", -day, allowance.Standard},
		{"UNSPECIFIED", day, allowance.Standard},
	}
	for _, testCase := range cases {
		name := testCase.state + " expiring in " + testCase.expiryOffset.String()
		t.Run(name, func(t *testing.T) {
			userID := dbtest.InsertAccount(t, f.pool)
			f.google.setSubscription(name, newSubscription(testCase.state, testCase.expiryOffset))

			require.NoError(t, f.submitGoogle(userID, name))

			require.Equal(t, testCase.expected, f.readEntitlement(userID).Tier)
		})
	}
}

func TestGoogleVerifierClassifiesFailures(t *testing.T) {
	google := startPlayMock(t)
	verifier := google.newVerifier(clock.NewManual(startTime))
	google.setSubscription("valid", newSubscription("ACTIVE", day))
	google.setSubscription("another-product", withField(newSubscription("ACTIVE", day), "lineItems", []claims{{"productId": "tip_jar"}}))
	google.setFailure("gone", http.StatusGone)
	google.setFailure("forbidden", http.StatusForbidden)
	google.setFailure("outage", http.StatusServiceUnavailable)
	cases := map[string]error{
		"unknown":         billing.ErrPurchaseInvalid,
		"another-product": billing.ErrPurchaseInvalid,
		"gone":            billing.ErrPurchaseInvalid,
		"valid?duplicate": billing.ErrPurchaseInvalid,
		"../tokens/valid": billing.ErrPurchaseInvalid,
		"forbidden":       billing.ErrStoreUnavailable,
		"outage":          billing.ErrStoreUnavailable,
	}
	for purchaseToken, expected := range cases {
		t.Run(purchaseToken, func(t *testing.T) {
			_, err := verifier.VerifyPurchase(t.Context(), purchaseToken)
			require.ErrorIs(t, err, expected)
		})
	}
}

func TestGooglePurchaseNamingAnotherAccountIsRefused(t *testing.T) {
	f := newFixture(t)
	identifiers := claims{"obfuscatedExternalAccountId": dbtest.InsertAccount(t, f.pool).String()}
	cases := map[string]claims{
		"externalAccountIdentifiers": identifiers,
		"outOfAppPurchaseContext":    {"expiredExternalAccountIdentifiers": identifiers},
	}
	for field, value := range cases {
		t.Run(field, func(t *testing.T) {
			f.google.setSubscription(field, withField(newSubscription("ACTIVE", day), field, value))
			require.ErrorIs(t, f.submitGoogle(f.userID, field), billing.ErrPurchaseOwned)
		})
	}
}

func newGoogleFixture(t *testing.T, subscription claims) *fixture {
	f := newFixture(t)
	f.google.setSubscription("token", subscription)
	require.NoError(t, f.submitGoogle(f.userID, "token"))
	f.google.takeRequests()
	return f
}

func newUnacknowledgedSubscription(state string) claims {
	return withField(newSubscription(state, 30*day), "acknowledgementState", "ACKNOWLEDGEMENT_STATE_PENDING")
}

func TestLinkedPurchaseTokenIsRetired(t *testing.T) {
	f := newGoogleFixture(t, newSubscription("ACTIVE", 30*day))
	otherID := dbtest.InsertAccount(t, f.pool)
	f.google.setSubscription("replacement", withField(newSubscription("ACTIVE", 365*day), "linkedPurchaseToken", "token"))

	require.NoError(t, f.submitGoogle(otherID, "replacement"))
	require.NoError(t, f.submitGoogle(f.userID, "token"))

	f.requirePremiumUntil(otherID, 365*day)
	f.requireStandard(f.userID)
}

func TestPendingPlanChangeKeepsLinkedPurchase(t *testing.T) {
	f := newGoogleFixture(t, newSubscription("ACTIVE", 30*day))
	f.google.setSubscription("replacement", withField(newSubscription("PENDING", 0), "linkedPurchaseToken", "token"))

	require.NoError(t, f.submitGoogle(f.userID, "replacement"))

	f.requirePremiumUntil(f.userID, 30*day)
}

func TestRecheckAcknowledgesNewPurchaseOnce(t *testing.T) {
	f := newGoogleFixture(t, newUnacknowledgedSubscription("ACTIVE"))

	f.recheckPurchases()
	f.recheckPurchases()

	require.Equal(t, []string{"GET token", "POST token:acknowledge"}, f.google.takeRequests())
}

func TestRecheckDoesNotAcknowledgePendingPayment(t *testing.T) {
	f := newGoogleFixture(t, newUnacknowledgedSubscription("PENDING"))
	f.clock.Advance(6 * time.Hour)

	f.recheckPurchases()

	require.Equal(t, []string{"GET token"}, f.google.takeRequests())
}

func TestRecheckGrantsCompletedPayment(t *testing.T) {
	f := newGoogleFixture(t, newUnacknowledgedSubscription("PENDING"))
	f.google.setSubscription("token", newUnacknowledgedSubscription("ACTIVE"))
	f.clock.Advance(6 * time.Hour)

	f.recheckPurchases()

	f.requirePremiumUntil(f.userID, 30*day)
}

func TestRecheckAtExpiryFindsRenewal(t *testing.T) {
	f := newGoogleFixture(t, newSubscription("ACTIVE", time.Hour))
	f.google.setSubscription("token", newSubscription("ACTIVE", 30*day))
	f.clock.Advance(time.Hour)

	f.recheckPurchases()

	f.requirePremiumUntil(f.userID, 30*day)
}

func TestRecheckFindsRefund(t *testing.T) {
	f := newGoogleFixture(t, newSubscription("ACTIVE", 30*day))
	f.google.setSubscription("token", newSubscription("EXPIRED", time.Hour))
	f.clock.Advance(6 * time.Hour)

	f.recheckPurchases()

	f.requireStandard(f.userID)
}

func TestRecheckKeepsPremiumDuringOutage(t *testing.T) {
	f := newGoogleFixture(t, newUnacknowledgedSubscription("ACTIVE"))
	f.google.setFailure("token", http.StatusServiceUnavailable)

	err := f.service.RecheckGooglePurchases(t.Context())

	require.ErrorIs(t, err, billing.ErrStoreUnavailable)
	f.requirePremiumUntil(f.userID, 30*day)
}

func TestRecheckRetriesAfterOutage(t *testing.T) {
	f := newGoogleFixture(t, newUnacknowledgedSubscription("ACTIVE"))
	f.google.setFailure("token", http.StatusServiceUnavailable)
	require.Error(t, f.service.RecheckGooglePurchases(t.Context()))
	f.google.setFailure("token", 0)
	f.clock.Advance(5 * time.Minute)

	f.recheckPurchases()

	require.Contains(t, f.google.takeRequests(), "POST token:acknowledge")
}

func TestRecheckStopsForGoneToken(t *testing.T) {
	f := newGoogleFixture(t, newSubscription("ON_HOLD", -day))
	f.google.setFailure("token", http.StatusGone)

	for range 2 {
		f.clock.Advance(day)
		f.recheckPurchases()
	}

	require.Equal(t, []string{"GET token"}, f.google.takeRequests())
}

func TestRecheckSkipsExpiredSubscription(t *testing.T) {
	f := newGoogleFixture(t, newSubscription("EXPIRED", -day))
	f.clock.Advance(day)

	f.recheckPurchases()

	require.Empty(t, f.google.takeRequests())
}
