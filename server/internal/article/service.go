// Package article fetches web pages anonymously and counts the imports that users save. It stores no URL and no text.
package article

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/clock"
	"pagelark/server/internal/ratelimit"
)

// importLifetime is how long a fetched article can be saved, and a save repeated without being counted again.
const importLifetime = 7 * 24 * time.Hour

// fetchRule bounds the fetches that are never saved, and so never reach the allowance.
var fetchRule = ratelimit.Rule{Name: "article fetch", Limit: 30, Window: time.Hour}

// Import is a fetched article that the user has yet to save.
type Import struct {
	Fetched
	ID uuid.UUID
}

// Service applies the import allowance to a Fetcher.
type Service struct {
	pool       *pgxpool.Pool
	clock      clock.Clock
	fetcher    *Fetcher
	allowances *allowance.Service
	limiter    *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, fetcher *Fetcher, allowances *allowance.Service, limiter *ratelimit.Limiter) *Service {
	return &Service{pool: pool, clock: clock, fetcher: fetcher, allowances: allowances, limiter: limiter}
}

// StartImport fetches the article at rawURL, if caller has an import left. It does not use that import.
func (s *Service) StartImport(ctx context.Context, caller allowance.Caller, rawURL string) (Import, error) {
	if _, err := resolveURL(&url.URL{}, rawURL); err != nil {
		return Import{}, err
	}
	if err := s.allowances.Check(ctx, s.pool, caller, allowance.ArticleImports); err != nil {
		return Import{}, err
	}
	if err := s.limiter.CountRequest(ctx, fetchRule, caller.UserID.String()); err != nil {
		return Import{}, err
	}
	if err := s.allowances.SpendGuestBudget(ctx, s.pool, caller); err != nil {
		return Import{}, err
	}
	fetched, err := s.fetcher.FetchArticle(ctx, rawURL)
	if err != nil {
		return Import{}, err
	}

	result := Import{Fetched: fetched, ID: uuid.New()}
	_, err = s.pool.Exec(ctx, `INSERT INTO article_imports (id, expires_at) VALUES ($1, $2)`,
		result.ID, s.clock.Now().Add(importLifetime))
	if err != nil {
		return Import{}, fmt.Errorf("insert import %s: %w", result.ID, err)
	}
	return result, nil
}

// CommitImport uses one of caller's imports. Repeating it for the same importID has no effect.
// The id is not tied to the user who fetched, because a guest may sign in between the preview and Save.
func (s *Service) CommitImport(ctx context.Context, caller allowance.Caller, importID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var isCommitted bool
		err := tx.QueryRow(ctx, `SELECT is_committed FROM article_imports WHERE id = $1 AND expires_at > $2 FOR UPDATE`,
			importID, s.clock.Now()).Scan(&isCommitted)
		if errors.Is(err, pgx.ErrNoRows) {
			return ErrImportNotFound
		}
		if err != nil || isCommitted {
			return err
		}
		if _, err := s.allowances.Reserve(ctx, tx, caller, allowance.ArticleImports); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE article_imports SET is_committed = true WHERE id = $1`, importID)
		return err
	})
}

// DeleteExpiredImports removes the ids that can no longer be committed.
func (s *Service) DeleteExpiredImports(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM article_imports WHERE expires_at <= $1`, s.clock.Now())
	return err
}
