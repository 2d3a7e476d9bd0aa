// Package billing verifies store purchases, ties each to one account and derives that account's entitlement.
package billing

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Store names the origin of a purchase. It is also the source of the entitlement that the purchase grants.
type Store string

// The stores that production can verify.
const (
	StoreApple  Store = "apple"
	StoreGoogle Store = "google"
)

// premiumProductIDs are the subscription products of both stores. The app lists the same ids in src/domain/plans.ts.
var premiumProductIDs = []string{"premium_yearly", "premium_monthly"}

// IsPremiumProduct reports whether productID grants Premium.
func IsPremiumProduct(productID string) bool {
	return slices.Contains(premiumProductIDs, productID)
}

// Purchase is a store's verified statement about one Apple transaction or one Google purchase token.
type Purchase struct {
	Store Store
	ID    string
	// SubscriptionID is shared by the renewals of one subscription.
	SubscriptionID string
	// AccountID is the account that the app named when it started the purchase, or uuid.Nil.
	AccountID uuid.UUID
	// ObservedAt is when the store made the statement. Statements arrive in any order.
	ObservedAt time.Time
	// ExpiresAt is nil until a payment has been made.
	ExpiresAt *time.Time
	RevokedAt *time.Time
	// IsRefundReversed is the only way to clear a stored revocation.
	IsRefundReversed bool
	// ReplacedID is the ID of a purchase that this one supersedes, or empty.
	ReplacedID string
	// NextCheckAt is when the worker asks the store again, or nil for never.
	NextCheckAt *time.Time
}

// Verifier turns the proof that a store gave the app into a Purchase. It returns ErrPurchaseInvalid for a proof that
// the store did not issue for this app, and ErrStoreUnavailable when the store cannot be asked.
type Verifier interface {
	VerifyPurchase(ctx context.Context, proof string) (Purchase, error)
}

// parseAccountID returns uuid.Nil when the store names no account.
func parseAccountID(value string) uuid.UUID {
	accountID, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil
	}
	return accountID
}
