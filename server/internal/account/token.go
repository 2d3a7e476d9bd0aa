package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
)

const (
	accountTokenLifetime = 90 * 24 * time.Hour
	// A guest cannot sign in again, so its token lasts as long as an idle guest is kept.
	guestTokenLifetime = 365 * 24 * time.Hour
	tokenRenewalAge    = 24 * time.Hour

	// HS256 needs a key as long as its hash (RFC 7518, section 3.2).
	minSecretBytes         = 32
	minDistinctSecretBytes = 10
)

// ErrInvalidToken reports a token that is malformed, expired or revoked.
var ErrInvalidToken = apperr.New(apperr.Unauthorized, "the bearer token is missing, expired or revoked")

type tokenClaims struct {
	jwt.RegisteredClaims
	Version int `json:"ver"`
}

// IssueToken signs a token that is valid while the user's token_version equals tokenVersion.
func (s *Service) IssueToken(user User, tokenVersion int) (string, error) {
	lifetime := accountTokenLifetime
	if user.IsGuest {
		lifetime = guestTokenLifetime
	}
	now := s.clock.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   user.ID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
		},
		Version: tokenVersion,
	}).SignedString(s.secret)
}

// Authenticate returns the owner of token. renewedToken is empty until token is a day old.
func (s *Service) Authenticate(ctx context.Context, token string) (user User, renewedToken string, err error) {
	user, claims, err := s.parseToken(ctx, token)
	now := s.clock.Now()
	if err != nil || now.Sub(claims.IssuedAt.Time) < tokenRenewalAge {
		return user, "", err
	}
	if _, err := s.pool.Exec(ctx, `UPDATE users SET last_seen_at = $2 WHERE id = $1`, user.ID, now); err != nil {
		return User{}, "", fmt.Errorf("update last_seen_at: %w", err)
	}
	renewedToken, err = s.IssueToken(user, claims.Version)
	return user, renewedToken, err
}

// CheckToken returns ErrInvalidToken unless token is valid. Unlike Authenticate, it never writes.
func (s *Service) CheckToken(ctx context.Context, token string) error {
	_, _, err := s.parseToken(ctx, token)
	return err
}

func (s *Service) parseToken(ctx context.Context, token string) (user User, claims tokenClaims, err error) {
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now))
	if err != nil || claims.IssuedAt == nil {
		return User{}, claims, ErrInvalidToken
	}
	if user.ID, err = uuid.Parse(claims.Subject); err != nil {
		return User{}, claims, ErrInvalidToken
	}
	err = s.pool.QueryRow(ctx,
		`SELECT kind = 'guest' FROM users WHERE id = $1 AND token_version = $2 AND purge_at IS NULL`,
		user.ID, claims.Version).Scan(&user.IsGuest)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, claims, ErrInvalidToken
	}
	if err != nil {
		return User{}, claims, fmt.Errorf("select user: %w", err)
	}
	return user, claims, nil
}

func validateSecret(secret string) error {
	distinctBytes := map[byte]bool{}
	for _, value := range []byte(secret) {
		distinctBytes[value] = true
	}
	if len(secret) < minSecretBytes || len(distinctBytes) < minDistinctSecretBytes {
		return fmt.Errorf("TOKEN_SECRET must be at least %d random bytes; create one with `openssl rand -hex 32`",
			minSecretBytes)
	}
	return nil
}
