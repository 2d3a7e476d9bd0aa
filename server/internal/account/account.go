// Package account manages guests, accounts and their bearer tokens.
package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/clock"
)

// Config holds the settings for accounts.
type Config struct {
	TokenSecret string `env:"TOKEN_SECRET"`
	BcryptCost  int    `env:"BCRYPT_COST" envDefault:"12"`
}

// User is the owner of a request: a guest or an account.
type User struct {
	ID      uuid.UUID
	IsGuest bool
}

// Service creates and authenticates users.
type Service struct {
	pool       *pgxpool.Pool
	clock      clock.Clock
	secret     []byte
	bcryptCost int
}

// NewService returns an error when config.TokenSecret is weak.
func NewService(pool *pgxpool.Pool, clock clock.Clock, config Config) (*Service, error) {
	if err := validateSecret(config.TokenSecret); err != nil {
		return nil, err
	}
	return &Service{pool: pool, clock: clock, secret: []byte(config.TokenSecret), bcryptCost: config.BcryptCost}, nil
}

// CreateGuest adds a guest and returns its token.
func (s *Service) CreateGuest(ctx context.Context) (string, error) {
	id := uuid.New()
	_, err := s.pool.Exec(ctx,
		`INSERT INTO users (id, kind, created_at, last_seen_at) VALUES ($1, 'guest', $2, $2)`, id, s.clock.Now())
	if err != nil {
		return "", fmt.Errorf("insert guest: %w", err)
	}
	return s.IssueToken(User{ID: id, IsGuest: true}, 0)
}
