// Package reward serves first-party ads and exchanges a watched ad for a grant.
package reward

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/clock"
)

// AdDuration is how long a rewarded ad must be on screen.
const AdDuration = 15 * time.Second

const (
	// tokenLifetime leaves time for a device that lost its connection during the ad to redeem the token.
	tokenLifetime = time.Hour
	// expiredTokenRetention lets a device that missed the reply read its grant after the token has expired.
	expiredTokenRetention = 24 * time.Hour
)

var (
	// ErrNoAd means that the caller is not shown ads.
	ErrNoAd = apperr.New(apperr.NotFound, "no ad is available to a Premium user")
	// ErrTokenInvalid means that the token is unknown, has expired or belongs to another user.
	ErrTokenInvalid = apperr.New(apperr.InvalidRewardToken, "the reward token is unknown or expired")
	// ErrTokenEarly means that the ad cannot have finished yet. The token stays valid.
	ErrTokenEarly = apperr.New(apperr.Conflict, "the reward token is not valid before the end of the ad")
)

// Config holds the ad settings.
type Config struct {
	// AdDirectory holds the creatives. Empty means the built-in Premium promotion.
	AdDirectory string `env:"AD_DIRECTORY"`
}

// Offer is a rewarded ad, and the token to redeem once it has been on screen for Duration.
type Offer struct {
	Token    string
	Creative Creative
	Duration time.Duration
}

// Service issues and redeems reward tokens.
type Service struct {
	pool       *pgxpool.Pool
	allowances *allowance.Service
	catalog    *Catalog
	clock      clock.Clock
	adDuration time.Duration
}

// NewService returns a Service whose tokens become redeemable adDuration after they are issued.
func NewService(
	pool *pgxpool.Pool, allowances *allowance.Service, catalog *Catalog, clock clock.Clock, adDuration time.Duration,
) *Service {
	return &Service{pool: pool, allowances: allowances, catalog: catalog, clock: clock, adDuration: adDuration}
}

// CreateOffer issues a single-use token for a reward of kind. It returns ErrNoAd or allowance.ErrRewardCapReached
// when watching an ad would earn nothing.
func (s *Service) CreateOffer(ctx context.Context, caller allowance.Caller, kind allowance.Kind) (Offer, error) {
	status, err := s.allowances.ReadStatus(ctx, s.pool, caller)
	if err != nil {
		return Offer{}, err
	}
	if status.Entitlement.Tier == allowance.Premium {
		return Offer{}, ErrNoAd
	}
	if status.RewardsRemaining == 0 {
		return Offer{}, allowance.ErrRewardCapReached
	}
	offer := Offer{Token: rand.Text(), Creative: s.catalog.PickCreative(), Duration: s.adDuration}
	now := s.clock.Now()
	_, err = s.pool.Exec(ctx, `
		INSERT INTO reward_tokens (token, user_id, kind, redeemable_at, expires_at) VALUES ($1, $2, $3, $4, $5)`,
		offer.Token, caller.UserID, kind, now.Add(s.adDuration), now.Add(tokenLifetime))
	if err != nil {
		return Offer{}, fmt.Errorf("store reward token for user %s: %w", caller.UserID, err)
	}
	return offer, nil
}

// Redeem exchanges token for a grant sized by streak. Repeating it returns the same grant.
func (s *Service) Redeem(ctx context.Context, caller allowance.Caller, token string, streak int) (allowance.Grant, error) {
	var grantID uuid.UUID
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		grantID, err = s.redeemOnce(ctx, tx, caller, token, streak)
		return err
	})
	if err != nil {
		return allowance.Grant{}, fmt.Errorf("redeem reward token for user %s: %w", caller.UserID, err)
	}
	return allowance.ReadGrant(ctx, s.pool, grantID)
}

func (s *Service) redeemOnce(
	ctx context.Context, tx pgx.Tx, caller allowance.Caller, token string, streak int,
) (uuid.UUID, error) {
	var kind allowance.Kind
	var redeemableAt, expiresAt time.Time
	var existingGrantID *uuid.UUID
	err := tx.QueryRow(ctx, `
		SELECT kind, redeemable_at, expires_at, grant_id FROM reward_tokens WHERE token = $1 AND user_id = $2 FOR UPDATE`,
		token, caller.UserID).Scan(&kind, &redeemableAt, &expiresAt, &existingGrantID)
	now := s.clock.Now()
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return uuid.Nil, ErrTokenInvalid
	case err != nil:
		return uuid.Nil, err
	case existingGrantID != nil:
		return *existingGrantID, nil
	case now.Before(redeemableAt):
		return uuid.Nil, ErrTokenEarly
	case now.After(expiresAt):
		return uuid.Nil, ErrTokenInvalid
	}
	grantID, err := s.allowances.AddGrant(ctx, tx, caller, kind, streak)
	if err != nil {
		return uuid.Nil, err
	}
	_, err = tx.Exec(ctx, `UPDATE reward_tokens SET grant_id = $2 WHERE token = $1`, token, grantID)
	return grantID, err
}

// DeleteExpiredTokens removes the tokens that can no longer be redeemed or retried.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM reward_tokens WHERE expires_at < $1`, s.clock.Now().Add(-expiredTokenRetention))
	return err
}
