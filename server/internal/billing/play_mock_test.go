package billing_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/billing"
	"pagelark/server/internal/clock"
)

const (
	purchasesPath = "/androidpublisher/v3/applications/" + bundleID + "/purchases"
	accessToken   = "play-access-token"
)

var getServiceAccountKey = sync.OnceValue(func() *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		panic(err)
	}
	return key
})

// playMock serves the OAuth token endpoint and the subscription methods of the Google Play Developer API on loopback.
type playMock struct {
	t   *testing.T
	url string

	mutex         sync.Mutex
	subscriptions map[string]claims
	statusByToken map[string]int
	requests      []string
}

func startPlayMock(t *testing.T) *playMock {
	mock := &playMock{t: t, subscriptions: map[string]claims{}, statusByToken: map[string]int{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", serveAccessToken)
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", mock.serveSubscription)
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/premium_monthly/tokens/{token}", mock.serveSubscription)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	mock.url = server.URL
	return mock
}

func serveAccessToken(w http.ResponseWriter, r *http.Request) {
	assertion := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(r.FormValue("assertion"), assertion, func(*jwt.Token) (any, error) { return &getServiceAccountKey().PublicKey, nil })
	if err != nil || assertion["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		w.WriteHeader(http.StatusBadRequest)
		return
	}
	_ = json.NewEncoder(w).Encode(claims{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
}

func (m *playMock) serveSubscription(w http.ResponseWriter, r *http.Request) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.requests = append(m.requests, r.Method+" "+r.PathValue("token"))
	purchaseToken, isAcknowledgement := strings.CutSuffix(r.PathValue("token"), ":acknowledge")
	subscription, isKnown := m.subscriptions[purchaseToken]
	switch {
	case r.Header.Get("Authorization") != "Bearer "+accessToken:
		w.WriteHeader(http.StatusUnauthorized)
	case m.statusByToken[purchaseToken] != 0:
		w.WriteHeader(m.statusByToken[purchaseToken])
	case !isKnown:
		w.WriteHeader(http.StatusBadRequest)
	case isAcknowledgement:
		subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
		w.WriteHeader(http.StatusNoContent)
	default:
		_ = json.NewEncoder(w).Encode(subscription)
	}
}

func (m *playMock) newVerifier(clock clock.Clock) *billing.GoogleVerifier {
	privateKey := pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(getServiceAccountKey())})
	key, err := json.Marshal(claims{"client_email": "billing@example.org", "private_key": string(privateKey), "token_uri": m.url + "/token"})
	require.NoError(m.t, err)
	verifier, err := billing.NewGoogleVerifier(m.url, bundleID, key, clock)
	require.NoError(m.t, err)
	return verifier
}

func (m *playMock) setSubscription(purchaseToken string, subscription claims) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.subscriptions[purchaseToken] = subscription
}

// setFailure makes requests about purchaseToken return status. Zero ends the failure.
func (m *playMock) setFailure(purchaseToken string, status int) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.statusByToken[purchaseToken] = status
}

// takeRequests returns the requests received since the previous call.
func (m *playMock) takeRequests() []string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	requests := m.requests
	m.requests = nil
	return requests
}

// newSubscription returns an acknowledged monthly subscription that expires at startTime plus expiryOffset.
func newSubscription(state string, expiryOffset time.Duration) claims {
	return claims{
		"kind":                 "androidpublisher#subscriptionPurchaseV2",
		"subscriptionState":    "SUBSCRIPTION_STATE_" + state,
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
		"lineItems":            []claims{{"productId": "premium_monthly", "expiryTime": startTime.Add(expiryOffset)}},
	}
}

func withField(subscription claims, name string, value any) claims {
	subscription[name] = value
	return subscription
}
