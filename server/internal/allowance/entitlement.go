package allowance

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/database"
)

// Entitlement is a user's tier. ValidUntil and Source outlive the subscription, and are empty for a user who has
// never had one.
type Entitlement struct {
	Tier       Tier
	ValidUntil *time.Time
	Source     string
}

// ReadEntitlement returns the user's entitlement at now.
func ReadEntitlement(ctx context.Context, db database.Querier, userID uuid.UUID, now time.Time) (Entitlement, error) {
	entitlement := Entitlement{Tier: Standard}
	err := db.QueryRow(ctx, `SELECT valid_until, source FROM entitlements WHERE user_id = $1`, userID).
		Scan(&entitlement.ValidUntil, &entitlement.Source)
	if errors.Is(err, pgx.ErrNoRows) {
		return entitlement, nil
	}
	if err != nil {
		return Entitlement{}, fmt.Errorf("read entitlement of user %s: %w", userID, err)
	}
	if entitlement.ValidUntil.After(now) {
		entitlement.Tier = Premium
	}
	return entitlement, nil
}

// SetEntitlement makes the user Premium until validUntil. A time in the past ends Premium.
func SetEntitlement(ctx context.Context, db database.Querier, userID uuid.UUID, validUntil time.Time, source string) error {
	_, err := db.Exec(ctx, `
		INSERT INTO entitlements (user_id, valid_until, source) VALUES ($1, $2, $3)
		ON CONFLICT (user_id) DO UPDATE SET valid_until = excluded.valid_until, source = excluded.source`,
		userID, validUntil, source)
	if err != nil {
		return fmt.Errorf("set entitlement of user %s: %w", userID, err)
	}
	return nil
}
