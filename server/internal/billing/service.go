package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/clock"
)

// Service stores verified purchases and keeps entitlements in step with them.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	verifiers Verifiers
}

// NewService returns a service that accepts the purchases of the stores in verifiers.
func NewService(pool *pgxpool.Pool, clock clock.Clock, verifiers Verifiers) *Service {
	return &Service{pool: pool, clock: clock, verifiers: verifiers}
}

// ListStores returns the names of the stores whose purchases the server can verify. The app sells in no other.
func (s *Service) ListStores() []string {
	names := make([]string, 0, len(s.verifiers))
	for store := range s.verifiers {
		names = append(names, string(store))
	}
	slices.Sort(names)
	return names
}

// SubmitPurchase verifies a proof that userID uploads, and stores the purchase. Repeating it changes nothing.
func (s *Service) SubmitPurchase(ctx context.Context, userID uuid.UUID, store Store, proof string) error {
	verifier, isConfigured := s.verifiers[store]
	if !isConfigured {
		return fmt.Errorf("%w: store %q has no verifier", ErrStoreUnavailable, store)
	}
	purchase, err := verifier.VerifyPurchase(ctx, proof)
	if err != nil {
		return err
	}
	return s.runExclusively(ctx, func(tx pgx.Tx) error { return s.savePurchase(ctx, tx, purchase, &userID) })
}

// ApplyAppleNotification verifies the signedPayload of an App Store Server Notification and applies it once.
func (s *Service) ApplyAppleNotification(ctx context.Context, signedPayload string) error {
	verifier, isConfigured := s.verifiers[StoreApple].(*AppleVerifier)
	if !isConfigured {
		return fmt.Errorf("%w: APPLE_BUNDLE_ID is not set", ErrStoreUnavailable)
	}
	notification, err := verifier.VerifyNotification(signedPayload)
	if err != nil || notification.Purchase == nil {
		return err
	}
	return s.runExclusively(ctx, func(tx pgx.Tx) error {
		inserted, err := tx.Exec(ctx, `INSERT INTO apple_notifications (id, received_at) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
			notification.ID, s.clock.Now())
		if err != nil || inserted.RowsAffected() == 0 {
			return err
		}
		return s.savePurchase(ctx, tx, *notification.Purchase, nil)
	})
}

// runExclusively serialises all billing writes. One write can span two purchases and two accounts, holds the lock
// for a few statements and never across a request to a store, so one lock is enough.
func (s *Service) runExclusively(ctx context.Context, write func(pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('store_purchases'))`); err != nil {
			return fmt.Errorf("lock store_purchases: %w", err)
		}
		return write(tx)
	})
}

// savePurchase merges purchase into its record. uploaderID is nil when the statement came straight from the store.
func (s *Service) savePurchase(ctx context.Context, tx pgx.Tx, purchase Purchase, uploaderID *uuid.UUID) error {
	record, err := readRecord(ctx, tx, purchase.Store, purchase.ID)
	if err != nil {
		return err
	}
	if record.UserID, err = findOwner(ctx, tx, record, purchase); err != nil {
		return err
	}
	if record.UserID == nil {
		record.UserID = uploaderID
	} else if uploaderID != nil && *uploaderID != *record.UserID {
		return ErrPurchaseOwned
	}
	// A revocation applies at once, even when the store's clock is ahead of this server's.
	if now := s.clock.Now(); purchase.RevokedAt != nil && purchase.RevokedAt.After(now) {
		purchase.RevokedAt = &now
	}
	record.mergeStatement(purchase)
	if err := writeRecord(ctx, tx, record); err != nil {
		return err
	}
	if purchase.ReplacedID == "" {
		return nil
	}
	return retirePurchase(ctx, tx, purchase)
}

// retirePurchase revokes the purchase that replacement supersedes, so that one payment cannot serve two accounts.
func retirePurchase(ctx context.Context, tx pgx.Tx, replacement Purchase) error {
	record, err := readRecord(ctx, tx, replacement.Store, replacement.ReplacedID)
	if err != nil || record.RevokedAt != nil {
		return err
	}
	record.RevokedAt, record.RevocationObservedAt, record.NextCheckAt = &replacement.ObservedAt, &replacement.ObservedAt, nil
	return writeRecord(ctx, tx, record)
}
