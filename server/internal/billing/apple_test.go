package billing_test

import (
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/billing"
)

func TestAppleVerifierReadsTransaction(t *testing.T) {
	apple := newAuthority(t)
	accountID := uuid.New()
	proof := apple.signTransaction(claims{"transactionId": "1002", "appAccountToken": accountID.String()})

	actual, err := apple.newVerifier().VerifyPurchase(t.Context(), proof)

	require.NoError(t, err)
	require.Equal(t, "1002", actual.ID)
	require.Equal(t, "1001", actual.SubscriptionID)
	require.Equal(t, accountID, actual.AccountID)
	require.Equal(t, startTime.Add(30*day), actual.ExpiresAt.UTC())
}

func TestAppleVerifierRefusesClaims(t *testing.T) {
	apple := newAuthority(t)
	cases := map[string]claims{
		"another bundle":                      {"bundleId": "org.example.other"},
		"sandbox environment":                 {"environment": "Sandbox"},
		"Xcode environment":                   {"environment": "Xcode"},
		"another product":                     {"productId": "tip_jar"},
		"signed after the certificate expiry": {"signedDate": getMillis(400 * day)},
		"no signing date":                     {"signedDate": nil},
	}
	for name, overrides := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := apple.newVerifier().VerifyPurchase(t.Context(), apple.signTransaction(overrides))
			require.ErrorIs(t, err, billing.ErrPurchaseInvalid)
		})
	}
}

func TestAppleVerifierRefusesChains(t *testing.T) {
	trusted, other := newAuthority(t), newAuthority(t)
	leaf, intermediate, root := trusted.chain[0], trusted.chain[1], trusted.chain[2]
	plainIntermediate := issueCertificate(t, &root, true, unrelatedOID)
	cases := map[string][]certificate{
		"another root":                       other.chain,
		"pinned root after another chain":    {other.chain[0], other.chain[1], root},
		"two certificates":                   {leaf, intermediate},
		"leaf without its extension":         {issueCertificate(t, &intermediate, false, unrelatedOID), intermediate, root},
		"intermediate without its extension": {issueCertificate(t, &plainIntermediate, false, leafOID), plainIntermediate, root},
		"leaf issued by the root":            {issueCertificate(t, &root, false, leafOID), intermediate, root},
		"key of another leaf":                {{Certificate: leaf.Certificate, key: other.chain[0].key}, intermediate, root},
	}
	for name, chain := range cases {
		t.Run(name, func(t *testing.T) {
			signer := authority{t: t, chain: chain}
			_, err := trusted.newVerifier().VerifyPurchase(t.Context(), signer.signTransaction(nil))
			require.ErrorIs(t, err, billing.ErrPurchaseInvalid)
		})
	}
}

func TestAppleVerifierRefusesMalformedProofs(t *testing.T) {
	apple := newAuthority(t)
	original := strings.Split(apple.signTransaction(nil), ".")
	extended := strings.Split(apple.signTransaction(claims{"expiresDate": getMillis(300 * day)}), ".")
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, jwt.MapClaims{"bundleId": bundleID}).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	cases := map[string]string{
		"empty":          "",
		"not a JWS":      "receipt",
		"no signature":   unsigned,
		"edited payload": original[0] + "." + extended[1] + "." + original[2],
	}
	for name, proof := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := apple.newVerifier().VerifyPurchase(t.Context(), proof)
			require.ErrorIs(t, err, billing.ErrPurchaseInvalid)
		})
	}
}

func TestAppleVerifierAcceptsConfiguredSandbox(t *testing.T) {
	apple := newAuthority(t)
	verifier := apple.newVerifier()
	verifier.Environments = []string{"Production", "Sandbox"}

	_, err := verifier.VerifyPurchase(t.Context(), apple.signTransaction(claims{"environment": "Sandbox"}))

	require.NoError(t, err)
}

func TestAppleVerifierRefusesNotificationWithForeignTransaction(t *testing.T) {
	apple := newAuthority(t)
	payload := apple.signNotification("DID_RENEW", claims{"signedTransactionInfo": newAuthority(t).signTransaction(nil)})

	_, err := apple.newVerifier().VerifyNotification(payload)

	require.ErrorIs(t, err, billing.ErrPurchaseInvalid)
}

func TestAppleVerifierIgnoresNotificationsWithoutPremiumPurchase(t *testing.T) {
	apple := newAuthority(t)
	cases := map[string]string{
		"test":    apple.signNotification("TEST", claims{"bundleId": bundleID}),
		"sandbox": apple.signNotification("DID_RENEW", claims{"signedTransactionInfo": apple.signTransaction(claims{"environment": "Sandbox"})}),
	}
	for name, payload := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := apple.newVerifier().VerifyNotification(payload)
			require.NoError(t, err)
			require.Nil(t, actual.Purchase)
		})
	}
}
