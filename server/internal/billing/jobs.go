package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"
)

const (
	// recheckBatchSize keeps a run each minute inside Google's quota of 3,000 requests a minute, at two a purchase.
	recheckBatchSize   = 1000
	recheckConcurrency = 8
	// notificationRetention exceeds the week during which Apple repeats a notification.
	notificationRetention = 30 * 24 * time.Hour
)

// RecheckGooglePurchases acknowledges new Google purchases, and refreshes those whose check is due. A purchase whose
// check fails does not stop the others, and is due again after googleRetryInterval.
func (s *Service) RecheckGooglePurchases(ctx context.Context) error {
	verifier, isConfigured := s.verifiers[StoreGoogle].(*GoogleVerifier)
	if !isConfigured {
		return nil
	}
	now := s.clock.Now()
	rows, _ := s.pool.Query(ctx, `
		UPDATE store_purchases SET next_check_at = $3
		WHERE store = $1 AND purchase_id IN (
			SELECT purchase_id FROM store_purchases WHERE store = $1 AND next_check_at <= $2 AND user_id IS NOT NULL
			ORDER BY next_check_at LIMIT $4 FOR UPDATE SKIP LOCKED)
		RETURNING purchase_id`, StoreGoogle, now, now.Add(googleRetryInterval), recheckBatchSize)
	purchaseTokens, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("claim due Google purchases: %w", err)
	}

	var group errgroup.Group
	group.SetLimit(recheckConcurrency)
	for _, purchaseToken := range purchaseTokens {
		group.Go(func() error { return s.recheckGooglePurchase(ctx, verifier, purchaseToken) })
	}
	return group.Wait()
}

func (s *Service) recheckGooglePurchase(ctx context.Context, verifier *GoogleVerifier, purchaseToken string) error {
	purchase, err := verifier.recheckPurchase(ctx, purchaseToken)
	if errors.Is(err, errPurchaseTokenGone) {
		_, err := s.pool.Exec(ctx, `UPDATE store_purchases SET next_check_at = NULL WHERE store = $1 AND purchase_id = $2`,
			StoreGoogle, purchaseToken)
		return err
	}
	if err != nil {
		return fmt.Errorf("recheck Google purchase: %w", err)
	}
	return s.runExclusively(ctx, func(tx pgx.Tx) error { return s.savePurchase(ctx, tx, purchase, nil) })
}

// PruneRecords deletes old notification ids, and the purchases that have no account and can grant nothing any more.
func (s *Service) PruneRecords(ctx context.Context) error {
	now := s.clock.Now()
	if _, err := s.pool.Exec(ctx, `DELETE FROM apple_notifications WHERE received_at < $1`, now.Add(-notificationRetention)); err != nil {
		return fmt.Errorf("prune apple_notifications: %w", err)
	}
	// Google is asked about every upload, so only an unexpired Apple transaction can be replayed.
	_, err := s.pool.Exec(ctx, `DELETE FROM store_purchases WHERE user_id IS NULL AND (store <> $1 OR expires_at < $2)`, StoreApple, now)
	if err != nil {
		return fmt.Errorf("prune store_purchases: %w", err)
	}
	return nil
}
