package billing

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"
)

// GoogleAPIURL is the address of the Google Play Developer API.
const GoogleAPIURL = "https://androidpublisher.googleapis.com"

const (
	googleScope            = "https://www.googleapis.com/auth/androidpublisher"
	googleTokenURL         = "https://oauth2.googleapis.com/token"
	googleTimeout          = 15 * time.Second
	maxGoogleResponseBytes = 1 << 20
)

// errPurchaseTokenGone reports a subscription that expired so long ago that Google no longer answers for it.
var errPurchaseTokenGone = fmt.Errorf("%w: Google Play returned status 410", ErrPurchaseInvalid)

// googleClient calls the two methods of the Google Play Developer API that billing needs.
type googleClient struct {
	httpClient   *http.Client
	purchasesURL string
}

type googleAccountIdentifiers struct {
	ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
}

type googleLineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
}

// googleSubscription is the SubscriptionPurchaseV2 resource.
type googleSubscription struct {
	SubscriptionState          string                   `json:"subscriptionState"`
	AcknowledgementState       string                   `json:"acknowledgementState"`
	LinkedPurchaseToken        string                   `json:"linkedPurchaseToken"`
	LineItems                  []googleLineItem         `json:"lineItems"`
	ExternalAccountIdentifiers googleAccountIdentifiers `json:"externalAccountIdentifiers"`
	OutOfAppPurchaseContext    struct {
		ExpiredExternalAccountIdentifiers googleAccountIdentifiers `json:"expiredExternalAccountIdentifiers"`
	} `json:"outOfAppPurchaseContext"`
}

func newGoogleClient(apiURL, packageName string, serviceAccountJSON []byte) (*googleClient, error) {
	var key struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(serviceAccountJSON, &key); err != nil {
		return nil, fmt.Errorf("parse service account key: %w", err)
	}
	if key.ClientEmail == "" || key.PrivateKey == "" {
		return nil, errors.New("service account key lacks client_email or private_key")
	}
	credentials := jwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		Scopes:       []string{googleScope},
		TokenURL:     cmp.Or(key.TokenURI, googleTokenURL),
	}
	// The token request takes its HTTP client, and therefore its timeout, from the context.
	httpClient := credentials.Client(context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: googleTimeout}))
	httpClient.Timeout = googleTimeout
	return &googleClient{
		httpClient:   httpClient,
		purchasesURL: apiURL + "/androidpublisher/v3/applications/" + url.PathEscape(packageName) + "/purchases",
	}, nil
}

func (client *googleClient) getSubscription(ctx context.Context, purchaseToken string) (googleSubscription, error) {
	body, err := client.sendRequest(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+url.PathEscape(purchaseToken), nil)
	if err != nil {
		return googleSubscription{}, err
	}
	var subscription googleSubscription
	if err := json.Unmarshal(body, &subscription); err != nil {
		return googleSubscription{}, fmt.Errorf("%w: parse subscription: %w", ErrStoreUnavailable, err)
	}
	return subscription, nil
}

func (client *googleClient) acknowledgeSubscription(ctx context.Context, productID, purchaseToken string) error {
	path := "/subscriptions/" + url.PathEscape(productID) + "/tokens/" + url.PathEscape(purchaseToken) + ":acknowledge"
	_, err := client.sendRequest(ctx, http.MethodPost, path, strings.NewReader("{}"))
	return err
}

func (client *googleClient) sendRequest(ctx context.Context, method, path string, body io.Reader) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, client.purchasesURL+path, body)
	if err != nil {
		return nil, fmt.Errorf("build Google Play request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := client.httpClient.Do(request)
	if err != nil {
		// The outer url.Error quotes the address, which contains the purchase token.
		return nil, fmt.Errorf("%w: %w", ErrStoreUnavailable, errors.Unwrap(err))
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
		responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxGoogleResponseBytes))
		if err != nil {
			return nil, fmt.Errorf("%w: read response: %w", ErrStoreUnavailable, err)
		}
		return responseBody, nil
	case http.StatusGone:
		return nil, errPurchaseTokenGone
	case http.StatusBadRequest, http.StatusNotFound:
		return nil, fmt.Errorf("%w: Google Play returned status %d", ErrPurchaseInvalid, response.StatusCode)
	default:
		return nil, fmt.Errorf("%w: Google Play returned status %d", ErrStoreUnavailable, response.StatusCode)
	}
}
