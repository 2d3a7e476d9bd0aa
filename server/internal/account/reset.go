package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/mail"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetCodeAttempts = 5
	resetCodeRange       = 100_000_000
)

// ErrInvalidResetCode reports a wrong, used or expired code and an unknown email alike.
var ErrInvalidResetCode = apperr.New(apperr.InvalidCredentials, "the code is incorrect or has expired")

// CreateResetCode replaces the account's reset code and returns the message that carries it.
// The message is nil when no account has email.
func (s *Service) CreateResetCode(ctx context.Context, email string) (*mail.Message, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeRange))
	if err != nil {
		return nil, err
	}
	code := fmt.Sprintf("%08d", number)
	inserted, err := s.pool.Exec(ctx, `
		INSERT INTO password_reset_codes (user_id, code_hash, expires_at) SELECT id, $2, $3 FROM users WHERE email = $1
		ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
		email, s.hashResetCode(code), s.clock.Now().Add(resetCodeLifetime))
	if err != nil || inserted.RowsAffected() == 0 {
		return nil, err
	}
	return &mail.Message{
		To:      email,
		Subject: "Your Pagelark password reset code",
		Text: fmt.Sprintf("Enter this code in Pagelark to choose a new password:\n\n%s\n\n"+
			"It works once, for %.0f minutes. If you didn't ask for it, ignore this email: your password is unchanged.\n",
			code, resetCodeLifetime.Minutes()),
	}, nil
}

// ResetPassword consumes code, sets password, revokes the account's tokens and returns a new session.
func (s *Service) ResetPassword(ctx context.Context, email, code, password string) (Session, error) {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Session{}, err
	}
	// The attempt is counted in its own statement, so that concurrent guesses cannot exceed the limit.
	var id uuid.UUID
	err = s.pool.QueryRow(ctx, `
		UPDATE password_reset_codes SET attempt_count = attempt_count + 1
		WHERE user_id = (SELECT id FROM users WHERE email = $1) AND expires_at > $2 AND attempt_count < $3
		RETURNING user_id`, email, s.clock.Now(), maxResetCodeAttempts).Scan(&id)
	var tokenVersion int
	if err == nil {
		err = s.pool.QueryRow(ctx, `
			WITH consumed AS (DELETE FROM password_reset_codes WHERE user_id = $1 AND code_hash = $2 RETURNING user_id)
			UPDATE users SET password_hash = $3, token_version = token_version + 1 FROM consumed WHERE id = user_id
			RETURNING token_version`, id, s.hashResetCode(code), passwordHash).Scan(&tokenVersion)
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrInvalidResetCode
	}
	if err != nil {
		return Session{}, fmt.Errorf("reset password: %w", err)
	}
	return s.createSession(id, email, tokenVersion)
}

// DeleteExpiredResetCodes removes the codes that can no longer be used.
func (s *Service) DeleteExpiredResetCodes(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM password_reset_codes WHERE expires_at <= $1`, s.clock.Now())
	return err
}

// hashResetCode is keyed, since a plain hash of eight digits can be reversed from a copy of the database.
func (s *Service) hashResetCode(code string) []byte {
	digest := hmac.New(sha256.New, s.secret)
	digest.Write([]byte("password reset code " + code))
	return digest.Sum(nil)
}
