package billing_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/hex"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/billing"
)

const bundleID = "app.pagelark.test"

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID    = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 1, 2}
)

type claims = map[string]any

type certificate struct {
	*x509.Certificate
	key *ecdsa.PrivateKey
}

// authority signs payloads as the App Store does, under a root of its own.
type authority struct {
	t *testing.T
	// chain is the x5c header: leaf, intermediate, root.
	chain []certificate
}

func newAuthority(t *testing.T) *authority {
	root := issueCertificate(t, nil, true, unrelatedOID)
	intermediate := issueCertificate(t, &root, true, intermediateOID)
	return &authority{t: t, chain: []certificate{issueCertificate(t, &intermediate, false, leafOID), intermediate, root}}
}

// issueCertificate returns a certificate that is valid for a year either side of startTime. A nil issuer self-signs.
func issueCertificate(t *testing.T, issuer *certificate, isCA bool, extension asn1.ObjectIdentifier) certificate {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: uuid.NewString()},
		NotBefore:             startTime.AddDate(-1, 0, 0),
		NotAfter:              startTime.AddDate(1, 0, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: extension, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &certificate{Certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Certificate, &key.PublicKey, issuer.key)
	require.NoError(t, err)
	parsed, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return certificate{Certificate: parsed, key: key}
}

func (a *authority) newVerifier() *billing.AppleVerifier {
	fingerprint := sha256.Sum256(a.chain[2].Raw)
	return &billing.AppleVerifier{BundleID: bundleID, Environments: []string{"Production"}, RootSHA256: hex.EncodeToString(fingerprint[:])}
}

func (a *authority) signPayload(payload claims) string {
	var x5c []string
	for _, entry := range a.chain {
		x5c = append(x5c, base64.StdEncoding.EncodeToString(entry.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(payload))
	token.Header["x5c"] = x5c
	jws, err := token.SignedString(a.chain[0].key)
	require.NoError(a.t, err)
	return jws
}

// signTransaction signs a monthly purchase made at startTime, with overrides applied.
func (a *authority) signTransaction(overrides claims) string {
	payload := claims{
		"transactionId":         "1001",
		"originalTransactionId": "1001",
		"bundleId":              bundleID,
		"environment":           "Production",
		"productId":             "premium_monthly",
		"signedDate":            getMillis(0),
		"expiresDate":           getMillis(30 * day),
	}
	maps.Copy(payload, overrides)
	return a.signPayload(payload)
}

func (a *authority) signNotification(notificationType string, data claims) string {
	return a.signPayload(claims{
		"notificationType": notificationType,
		"notificationUUID": uuid.NewString(),
		"signedDate":       getMillis(0),
		"data":             data,
	})
}

func getMillis(offset time.Duration) int64 {
	return startTime.Add(offset).UnixMilli()
}
