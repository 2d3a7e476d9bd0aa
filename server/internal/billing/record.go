package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/allowance"
)

// purchaseRecord is a row of store_purchases: every statement about one purchase, merged.
type purchaseRecord struct {
	Store                Store
	PurchaseID           string
	SubscriptionID       string
	UserID               *uuid.UUID
	ObservedAt           time.Time
	ExpiresAt            *time.Time
	RevokedAt            *time.Time
	RevocationObservedAt *time.Time
	NextCheckAt          *time.Time
}

// mergeStatement gives the same record whatever the order in which statements arrive.
func (record *purchaseRecord) mergeStatement(purchase Purchase) {
	isLatest := !purchase.ObservedAt.Before(record.ObservedAt)
	if isLatest {
		record.SubscriptionID, record.ObservedAt, record.NextCheckAt = purchase.SubscriptionID, purchase.ObservedAt, purchase.NextCheckAt
	}
	if purchase.Store == StoreApple {
		// Only notifications carry a grace period, so a later upload of the same transaction must not shorten it.
		if record.ExpiresAt == nil || purchase.ExpiresAt.After(*record.ExpiresAt) {
			record.ExpiresAt = purchase.ExpiresAt
		}
	} else if isLatest {
		record.ExpiresAt = purchase.ExpiresAt
	}

	statesRevocation := purchase.RevokedAt != nil || purchase.IsRefundReversed
	if statesRevocation && (record.RevocationObservedAt == nil || purchase.ObservedAt.After(*record.RevocationObservedAt)) {
		record.RevokedAt, record.RevocationObservedAt = purchase.RevokedAt, &purchase.ObservedAt
	}
}

// readRecord returns an empty record when the purchase is unknown.
func readRecord(ctx context.Context, tx pgx.Tx, store Store, purchaseID string) (purchaseRecord, error) {
	rows, _ := tx.Query(ctx, `SELECT * FROM store_purchases WHERE store = $1 AND purchase_id = $2`, store, purchaseID)
	record, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[purchaseRecord])
	if errors.Is(err, pgx.ErrNoRows) {
		return purchaseRecord{Store: store, PurchaseID: purchaseID, SubscriptionID: purchaseID}, nil
	}
	if err != nil {
		return purchaseRecord{}, fmt.Errorf("read purchase: %w", err)
	}
	return record, nil
}

// writeRecord stores record and updates its owner's entitlement.
func writeRecord(ctx context.Context, tx pgx.Tx, record purchaseRecord) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO store_purchases (store, purchase_id, subscription_id, user_id, observed_at, expires_at, revoked_at,
			revocation_observed_at, next_check_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (store, purchase_id) DO UPDATE SET subscription_id = $3, user_id = $4, observed_at = $5,
			expires_at = $6, revoked_at = $7, revocation_observed_at = $8, next_check_at = $9`,
		record.Store, record.PurchaseID, record.SubscriptionID, record.UserID, record.ObservedAt, record.ExpiresAt,
		record.RevokedAt, record.RevocationObservedAt, record.NextCheckAt)
	if err != nil {
		return fmt.Errorf("write purchase: %w", err)
	}
	if record.UserID == nil {
		return nil
	}
	return updateEntitlement(ctx, tx, *record.UserID)
}

// updateEntitlement makes the user Premium until the last of their purchases expires or is revoked.
func updateEntitlement(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	var validUntil time.Time
	var source string
	err := tx.QueryRow(ctx, `
		SELECT least(expires_at, revoked_at) AS valid_until, store FROM store_purchases
		WHERE user_id = $1 AND expires_at IS NOT NULL
		ORDER BY valid_until DESC LIMIT 1`, userID).Scan(&validUntil, &source)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read purchases of user %s: %w", userID, err)
	}
	return allowance.SetEntitlement(ctx, tx, userID, validUntil, source)
}

// findOwner returns the first live account among: the purchase's stored owner, the account that it names, and the
// owner of the latest purchase of its subscription. It returns nil when there is none, as for an offer code or after
// the account's deletion, and the first account to upload the proof then becomes the owner.
func findOwner(ctx context.Context, tx pgx.Tx, record purchaseRecord, purchase Purchase) (*uuid.UUID, error) {
	var ownerID *uuid.UUID
	err := tx.QueryRow(ctx, `
		SELECT users.id
		FROM unnest(ARRAY[$1::uuid, $2::uuid, (
			SELECT user_id FROM store_purchases WHERE store = $3 AND subscription_id = $4 AND user_id IS NOT NULL
			ORDER BY expires_at DESC LIMIT 1
		)]) WITH ORDINALITY AS candidates (id, priority)
		JOIN users ON users.id = candidates.id AND users.kind = 'account' AND users.purge_at IS NULL
		ORDER BY priority LIMIT 1`,
		record.UserID, purchase.AccountID, purchase.Store, purchase.SubscriptionID).Scan(&ownerID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, fmt.Errorf("find owner of purchase: %w", err)
	}
	return ownerID, nil
}
