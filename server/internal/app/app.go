// Package app wires the subject packages together, for the API, the worker, the dev server and tests.
package app

import (
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/account"
	"pagelark/server/internal/allowance"
	"pagelark/server/internal/article"
	"pagelark/server/internal/billing"
	"pagelark/server/internal/blob"
	"pagelark/server/internal/clock"
	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/companion"
	"pagelark/server/internal/httpapi"
	"pagelark/server/internal/mail"
	"pagelark/server/internal/ratelimit"
	"pagelark/server/internal/reward"
	"pagelark/server/internal/voice"
)

// Dependencies holds what the dev server and tests replace with stand-ins. No environment variable selects one.
type Dependencies struct {
	Clock  clock.Clock
	Logger *slog.Logger

	// Accounts
	Mailer mail.Sender // nil without SMTP_HOST

	// Allowances and rewards
	AdDuration time.Duration

	// Articles
	ArticleAddressPolicy article.AddressPolicy

	// Companion
	CompanionEngine companion.Engine

	// Billing
	PurchaseVerifiers billing.Verifiers
}

// NewDependencies returns the production dependencies.
func NewDependencies(config Config, logger *slog.Logger) (Dependencies, error) {
	dependencies := Dependencies{Clock: clock.System{}, Logger: logger}

	// Accounts
	mailer, err := mail.NewSender(config.Mail)
	if err != nil {
		return Dependencies{}, err
	}
	dependencies.Mailer = mailer

	// Allowances and rewards
	dependencies.AdDuration = reward.AdDuration

	// Articles
	dependencies.ArticleAddressPolicy = article.IsPublicAddress

	// Companion
	companionEngine, err := companion.NewEngine(config.Companion)
	if err != nil {
		return Dependencies{}, err
	}
	dependencies.CompanionEngine = companionEngine

	// Billing
	verifiers, err := billing.NewVerifiers(config.Billing, dependencies.Clock)
	if err != nil {
		return Dependencies{}, err
	}
	dependencies.PurchaseVerifiers = verifiers

	return dependencies, nil
}

// NewHandlers creates every subject's service.
func NewHandlers(pool *pgxpool.Pool, config Config, dependencies Dependencies) (*httpapi.Handlers, error) {
	var err error
	h := &httpapi.Handlers{Pool: pool, Clock: dependencies.Clock, Logger: dependencies.Logger}
	h.Limiter = ratelimit.NewLimiter(pool, h.Clock, config.RateLimit)

	// Allowances and rewards
	h.Allowances = allowance.NewService(h.Clock, config.Allowance)
	if h.AdCatalog, err = reward.LoadCatalog(config.Reward.AdDirectory); err != nil {
		return nil, err
	}
	h.Rewards = reward.NewService(pool, h.Allowances, h.AdCatalog, h.Clock, dependencies.AdDuration)

	// Accounts
	h.Mailer = dependencies.Mailer
	if h.Accounts, err = account.NewService(pool, h.Clock, config.Account); err != nil {
		return nil, err
	}

	// Sync
	blobs, err := blob.NewStore(config.Blob)
	if err != nil {
		return nil, err
	}
	h.Sync = cloudsync.NewService(pool, h.Clock, blobs, config.Sync)
	h.Changes = cloudsync.NewNotifier(pool.Config().ConnConfig, h.Logger)

	// Articles
	h.Articles = article.NewService(pool, h.Clock, article.NewFetcher(dependencies.ArticleAddressPolicy), h.Allowances, h.Limiter)

	// Companion
	h.Companion = companion.NewService(pool, h.Clock, h.Logger, h.Allowances, dependencies.CompanionEngine)

	// Billing
	h.Billing = billing.NewService(pool, h.Clock, dependencies.PurchaseVerifiers)

	// Voices
	if h.Voices, err = voice.LoadCatalog(config.Voice); err != nil {
		return nil, err
	}

	return h, nil
}
