package billing_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/billing"
	"pagelark/server/internal/clock"
)

func TestNewVerifiersRefusesFaultySettings(t *testing.T) {
	cases := map[string]billing.Config{
		"APPLE_ENVIRONMENTS":          {AppleBundleID: bundleID, AppleEnvironments: []string{"Xcode"}},
		"must be set together":        {GooglePackageName: bundleID},
		"client_email or private_key": {GooglePackageName: bundleID, GoogleServiceAccountKey: `{"type": "authorized_user"}`},
	}
	for expected, config := range cases {
		t.Run(expected, func(t *testing.T) {
			_, err := billing.NewVerifiers(config, clock.System{})
			require.ErrorContains(t, err, expected)
		})
	}
}

func TestConfiguredAppleVerifierTrustsOnlyApplesRoot(t *testing.T) {
	verifiers, err := billing.NewVerifiers(billing.Config{AppleBundleID: bundleID, AppleEnvironments: []string{"Production"}}, clock.System{})
	require.NoError(t, err)

	_, err = verifiers[billing.StoreApple].VerifyPurchase(t.Context(), newAuthority(t).signTransaction(nil))

	require.ErrorContains(t, err, "is not the pinned root")
}
