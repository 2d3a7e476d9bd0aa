package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
)

// ErrEmailTaken reports a registration with the email of an existing account.
var ErrEmailTaken = apperr.New(apperr.Conflict, "an account with this email exists")

// Session is a signed-in account and its bearer token.
type Session struct {
	AccountID uuid.UUID
	Email     string
	Token     string
}

// Register creates an account. email must come from NormalizeEmail, here and in the other methods.
func (s *Service) Register(ctx context.Context, email, password string) (Session, error) {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Session{}, err
	}
	id := uuid.New()
	inserted, err := s.pool.Exec(ctx, `
		INSERT INTO users (id, kind, email, password_hash, created_at, last_seen_at)
		VALUES ($1, 'account', $2, $3, $4, $4) ON CONFLICT (email) DO NOTHING`, id, email, passwordHash, s.clock.Now())
	if err != nil {
		return Session{}, fmt.Errorf("insert account: %w", err)
	}
	if inserted.RowsAffected() == 0 {
		return Session{}, ErrEmailTaken
	}
	return s.createSession(id, email, 0)
}

// SignIn checks password and returns a new session.
func (s *Service) SignIn(ctx context.Context, email, password string) (Session, error) {
	var (
		id           uuid.UUID
		passwordHash string
		tokenVersion int
	)
	err := s.pool.QueryRow(ctx, `SELECT id, password_hash, token_version FROM users WHERE email = $1`, email).
		Scan(&id, &passwordHash, &tokenVersion)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Session{}, fmt.Errorf("select account: %w", err)
	}
	if err := s.verifyPassword(passwordHash, password); err != nil {
		return Session{}, err
	}
	return s.createSession(id, email, tokenVersion)
}

func (s *Service) createSession(id uuid.UUID, email string, tokenVersion int) (Session, error) {
	token, err := s.IssueToken(User{ID: id}, tokenVersion)
	return Session{AccountID: id, Email: email, Token: token}, err
}
