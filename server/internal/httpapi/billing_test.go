package httpapi_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/billing"
	"pagelark/server/internal/httpapi"
)

// monthlyVerifier accepts the proof "paid" as a one-month purchase.
type monthlyVerifier struct{}

func (monthlyVerifier) VerifyPurchase(_ context.Context, proof string) (billing.Purchase, error) {
	if proof != "paid" {
		return billing.Purchase{}, billing.ErrPurchaseInvalid
	}
	return billing.Purchase{Store: billing.StoreGoogle, ID: proof, ObservedAt: apitest.StartTime, ExpiresAt: new(apitest.StartTime.AddDate(0, 1, 0))}, nil
}

func startBillingServer(t *testing.T) *apitest.Server {
	t.Parallel()
	return apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.PurchaseVerifiers[billing.StoreGoogle] = monthlyVerifier{}
		dependencies.PurchaseVerifiers[billing.StoreApple] = &billing.AppleVerifier{RootSHA256: billing.AppleRootSHA256}
	})
}

func submitPurchase(client *apitest.Client, store, proof string) apitest.Response {
	return client.Send(http.MethodPost, "/billing/purchases", httpapi.PurchaseProof{Store: store, Proof: proof})
}

func TestSubmittedPurchaseMakesAccountPremium(t *testing.T) {
	server := startBillingServer(t)
	client := server.NewAccount()

	require.Equal(t, http.StatusNoContent, submitPurchase(client, "google", "paid").Status)

	entitlement, err := allowance.ReadEntitlement(t.Context(), server.Pool, client.UserID, apitest.StartTime)
	require.NoError(t, err)
	require.Equal(t, allowance.Premium, entitlement.Tier)
}

func TestRefusedPurchaseNamesCause(t *testing.T) {
	server := startBillingServer(t)
	require.Equal(t, http.StatusNoContent, submitPurchase(server.NewAccount(), "google", "paid").Status)

	require.Equal(t, apperr.Conflict, submitPurchase(server.NewAccount(), "google", "paid").GetErrorCode())
	require.Equal(t, apperr.InvalidPurchase, submitPurchase(server.NewAccount(), "google", "unpaid").GetErrorCode())
	require.Equal(t, apperr.AccountRequired, submitPurchase(server.NewGuest(), "google", "paid").GetErrorCode())
}

func TestUnsignedAppleNotificationIsRefused(t *testing.T) {
	client := startBillingServer(t).NewClient("")

	response := client.Send(http.MethodPost, "/billing/apple/notifications", map[string]string{"signedPayload": "a.b.c"})

	require.Equal(t, apperr.InvalidPurchase, response.GetErrorCode())
}

func TestProductionWithoutStoreSettingsAcceptsNoPurchase(t *testing.T) {
	client := apitest.StartServer(t).NewAccount()

	require.JSONEq(t, `{"stores": []}`, string(client.Send(http.MethodGet, "/billing/stores", nil).Body))
	for _, store := range []string{"apple", "google", "fake"} {
		require.Equal(t, apperr.Unavailable, submitPurchase(client, store, "paid").GetErrorCode(), store)
	}
}
