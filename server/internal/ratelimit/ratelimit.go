// Package ratelimit counts requests in PostgreSQL, so that every API instance enforces the same limits.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/clock"
)

// Config holds the rate limiter's settings.
type Config struct {
	// Multiplier scales every rule, for users who share an address.
	Multiplier int `env:"RATE_LIMIT_MULTIPLIER" envDefault:"1"`
}

// Rule allows Limit requests for one key in the Window that starts with the first of them.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	config Config
}

// NewLimiter returns a Limiter.
func NewLimiter(pool *pgxpool.Pool, clock clock.Clock, config Config) *Limiter {
	return &Limiter{pool: pool, clock: clock, config: config}
}

// CountRequest counts one request by key, and returns an apperr.RateLimited error when it exceeds rule.
// Only a hash of key is stored.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, key string) error {
	keyHash := sha256.Sum256([]byte(rule.Name + "\x00" + key))
	now := l.clock.Now()
	var requestCount int
	err := l.pool.QueryRow(ctx, `
		INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at <= $2 THEN 1 ELSE stored.request_count + 1 END,
			expires_at = CASE WHEN stored.expires_at <= $2 THEN $3 ELSE stored.expires_at END
		RETURNING request_count`, keyHash[:], now, now.Add(rule.Window)).Scan(&requestCount)
	if err != nil {
		return fmt.Errorf("count request for rule %s: %w", rule.Name, err)
	}
	if limit := rule.Limit * l.config.Multiplier; requestCount > limit {
		return apperr.New(apperr.RateLimited, "%s is limited to %d requests in %s", rule.Name, limit, rule.Window)
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	_, err := l.pool.Exec(ctx, `DELETE FROM rate_limits WHERE expires_at <= $1`, l.clock.Now())
	return err
}
