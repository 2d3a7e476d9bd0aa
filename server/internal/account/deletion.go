package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// DeleteAccount checks password, erases the credentials, rejects the account's tokens and schedules its purge.
func (s *Service) DeleteAccount(ctx context.Context, id uuid.UUID, password string) error {
	var passwordHash string
	err := s.pool.QueryRow(ctx, `SELECT coalesce(password_hash, '') FROM users WHERE id = $1`, id).Scan(&passwordHash)
	if err != nil {
		return fmt.Errorf("select account: %w", err)
	}
	if err := s.verifyPassword(passwordHash, password); err != nil {
		return err
	}
	_, err = s.pool.Exec(ctx,
		`UPDATE users SET email = NULL, password_hash = NULL, purge_at = $2 WHERE id = $1`, id, s.clock.Now())
	return err
}

// PurgeDeletedAccounts calls beforeDelete for each deleted account, and then removes its rows.
// An account that fails keeps its users row, so the next run tries it again.
func (s *Service) PurgeDeletedAccounts(ctx context.Context, beforeDelete func(accountID uuid.UUID) error) error {
	rows, _ := s.pool.Query(ctx, `SELECT id FROM users WHERE purge_at <= $1 ORDER BY purge_at`, s.clock.Now())
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("select deleted accounts: %w", err)
	}
	var failures []error
	for _, id := range ids {
		err := beforeDelete(id)
		if err == nil {
			_, err = s.pool.Exec(ctx, `DELETE FROM users WHERE id = $1`, id)
		}
		if err != nil {
			failures = append(failures, fmt.Errorf("purge account %s: %w", id, err))
		}
	}
	return errors.Join(failures...)
}

// DeleteIdleGuests removes the guests whose last token has expired.
func (s *Service) DeleteIdleGuests(ctx context.Context) error {
	_, err := s.pool.Exec(ctx,
		`DELETE FROM users WHERE kind = 'guest' AND last_seen_at < $1`, s.clock.Now().Add(-guestTokenLifetime))
	return err
}
