package billing

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"pagelark/server/internal/clock"
)

const (
	// googleCheckInterval bounds how long a refund or a recovered payment goes unnoticed.
	googleCheckInterval = 6 * time.Hour
	// googleRetryInterval applies while a renewal is due and after a failed check.
	googleRetryInterval = 5 * time.Minute
)

const (
	googleStateActive          = "SUBSCRIPTION_STATE_ACTIVE"
	googleStateInGracePeriod   = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
	googleStateCanceled        = "SUBSCRIPTION_STATE_CANCELED"
	googleStateExpired         = "SUBSCRIPTION_STATE_EXPIRED"
	googleStatePending         = "SUBSCRIPTION_STATE_PENDING"
	googleStatePendingCanceled = "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
)

// GoogleVerifier looks purchase tokens up in the Google Play Developer API.
type GoogleVerifier struct {
	client *googleClient
	clock  clock.Clock
}

// NewGoogleVerifier returns a verifier that authenticates with the JSON key of a service account.
func NewGoogleVerifier(apiURL, packageName string, serviceAccountJSON []byte, clock clock.Clock) (*GoogleVerifier, error) {
	client, err := newGoogleClient(apiURL, packageName, serviceAccountJSON)
	if err != nil {
		return nil, err
	}
	return &GoogleVerifier{client: client, clock: clock}, nil
}

// VerifyPurchase returns the current state of the subscription whose purchase token is proof.
func (verifier *GoogleVerifier) VerifyPurchase(ctx context.Context, proof string) (Purchase, error) {
	observedAt := verifier.clock.Now()
	subscription, item, err := verifier.getPremiumSubscription(ctx, proof)
	if err != nil {
		return Purchase{}, err
	}
	return subscription.toPurchase(proof, item, observedAt), nil
}

// recheckPurchase is VerifyPurchase for a stored purchase. It also acknowledges the purchase, without which Google
// refunds it after three days.
func (verifier *GoogleVerifier) recheckPurchase(ctx context.Context, purchaseToken string) (Purchase, error) {
	observedAt := verifier.clock.Now()
	subscription, item, err := verifier.getPremiumSubscription(ctx, purchaseToken)
	if err != nil {
		return Purchase{}, err
	}
	if subscription.needsAcknowledgement() {
		if err := verifier.client.acknowledgeSubscription(ctx, item.ProductID, purchaseToken); err != nil {
			return Purchase{}, fmt.Errorf("acknowledge purchase: %w", err)
		}
		subscription.AcknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	}
	return subscription.toPurchase(purchaseToken, item, observedAt), nil
}

// getPremiumSubscription also returns the Premium line item that expires last: a deferred plan change has two.
func (verifier *GoogleVerifier) getPremiumSubscription(ctx context.Context, purchaseToken string) (googleSubscription, googleLineItem, error) {
	subscription, err := verifier.client.getSubscription(ctx, purchaseToken)
	if err != nil {
		return googleSubscription{}, googleLineItem{}, err
	}
	items := slices.DeleteFunc(subscription.LineItems, func(item googleLineItem) bool { return !IsPremiumProduct(item.ProductID) })
	if len(items) == 0 {
		return googleSubscription{}, googleLineItem{}, fmt.Errorf("%w: lineItems has no Premium product", ErrPurchaseInvalid)
	}
	return subscription, slices.MaxFunc(items, func(a, b googleLineItem) int { return a.ExpiryTime.Compare(b.ExpiryTime) }), nil
}

func (subscription googleSubscription) grantsAccess() bool {
	return slices.Contains([]string{googleStateActive, googleStateInGracePeriod, googleStateCanceled}, subscription.SubscriptionState)
}

func (subscription googleSubscription) needsAcknowledgement() bool {
	return subscription.grantsAccess() && subscription.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING"
}

func (subscription googleSubscription) toPurchase(purchaseToken string, item googleLineItem, now time.Time) Purchase {
	purchase := Purchase{
		Store:          StoreGoogle,
		ID:             purchaseToken,
		SubscriptionID: purchaseToken,
		// A subscription bought again in the Play Store app names the account only through its expired predecessor.
		AccountID: parseAccountID(cmp.Or(
			subscription.ExternalAccountIdentifiers.ObfuscatedExternalAccountID,
			subscription.OutOfAppPurchaseContext.ExpiredExternalAccountIdentifiers.ObfuscatedExternalAccountID,
		)),
		ObservedAt:  now,
		NextCheckAt: subscription.computeNextCheck(item.ExpiryTime, now),
	}
	if state := subscription.SubscriptionState; state == googleStatePending || state == googleStatePendingCanceled {
		return purchase
	}
	purchase.ReplacedID = subscription.LinkedPurchaseToken
	purchase.ExpiresAt = &item.ExpiryTime
	if !subscription.grantsAccess() && item.ExpiryTime.After(now) {
		purchase.ExpiresAt = &now
	}
	return purchase
}

func (subscription googleSubscription) computeNextCheck(expiryTime, now time.Time) *time.Time {
	switch state := subscription.SubscriptionState; {
	case state == googleStateExpired || state == googleStatePendingCanceled:
		return nil
	case subscription.needsAcknowledgement():
		return &now
	case !subscription.grantsAccess():
		return new(now.Add(googleCheckInterval))
	case expiryTime.After(now):
		return new(now.Add(min(expiryTime.Sub(now), googleCheckInterval)))
	default:
		return new(now.Add(googleRetryInterval))
	}
}
