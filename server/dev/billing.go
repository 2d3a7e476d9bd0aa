package main

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"pagelark/server/internal/billing"
	"pagelark/server/internal/clock"
)

// fakeStore is the store that dev/billing.fake.ts names in its purchases.
const fakeStore billing.Store = "fake"

// fakeVerifier accepts the fake store's proofs, which are unsigned JSON.
type fakeVerifier struct {
	clock clock.Clock
}

func (verifier fakeVerifier) VerifyPurchase(_ context.Context, proof string) (billing.Purchase, error) {
	var statement struct {
		ID        string     `json:"id"`
		ProductID string     `json:"productId"`
		AccountID uuid.UUID  `json:"accountId"`
		ExpiresAt *time.Time `json:"expiresAt"`
		RevokedAt *time.Time `json:"revokedAt"`
	}
	if err := json.Unmarshal([]byte(proof), &statement); err != nil {
		return billing.Purchase{}, fmt.Errorf("%w: %w", billing.ErrPurchaseInvalid, err)
	}
	if !billing.IsPremiumProduct(statement.ProductID) {
		return billing.Purchase{}, fmt.Errorf("%w: productId %q is unknown", billing.ErrPurchaseInvalid, statement.ProductID)
	}
	return billing.Purchase{
		Store:          fakeStore,
		ID:             statement.ID,
		SubscriptionID: statement.ID,
		AccountID:      statement.AccountID,
		ObservedAt:     verifier.clock.Now(),
		ExpiresAt:      statement.ExpiresAt,
		RevokedAt:      statement.RevokedAt,
	}, nil
}
