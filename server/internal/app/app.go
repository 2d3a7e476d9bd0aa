// Package app wires the subject packages together, for the API, the worker, the dev server and tests.
package app

import (
	"errors"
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
	Clock                clock.Clock
	Logger               *slog.Logger
	Mailer               mail.Sender // nil without SMTP_HOST
	AdDuration           time.Duration
	ArticleAddressPolicy article.AddressPolicy
	CompanionEngine      companion.Engine
	PurchaseVerifiers    billing.Verifiers
}

// NewDependencies returns the production dependencies.
func NewDependencies(config Config, logger *slog.Logger) (Dependencies, error) {
	mailer, mailErr := mail.NewSender(config.Mail)
	companionEngine, companionErr := companion.NewEngine(config.Companion)
	verifiers, billingErr := billing.NewVerifiers(config.Billing, clock.System{})
	return Dependencies{
		Clock:                clock.System{},
		Logger:               logger,
		Mailer:               mailer,
		AdDuration:           reward.AdDuration,
		ArticleAddressPolicy: article.IsPublicAddress,
		CompanionEngine:      companionEngine,
		PurchaseVerifiers:    verifiers,
	}, errors.Join(mailErr, companionErr, billingErr)
}

// NewHandlers creates every subject's service.
func NewHandlers(pool *pgxpool.Pool, config Config, dependencies Dependencies) (*httpapi.Handlers, error) {
	serverClock, logger := dependencies.Clock, dependencies.Logger
	accounts, accountErr := account.NewService(pool, serverClock, config.Account)
	blobs, blobErr := blob.NewStore(config.Blob)
	adCatalog, adErr := reward.LoadCatalog(config.Reward.AdDirectory)
	voices, voiceErr := voice.LoadCatalog(config.Voice)
	if err := errors.Join(accountErr, blobErr, adErr, voiceErr); err != nil {
		return nil, err
	}
	limiter := ratelimit.NewLimiter(pool, serverClock, config.RateLimit)
	allowances := allowance.NewService(serverClock, config.Allowance)
	return &httpapi.Handlers{
		Pool:       pool,
		Clock:      serverClock,
		Logger:     logger,
		Limiter:    limiter,
		Accounts:   accounts,
		Mailer:     dependencies.Mailer,
		Sync:       cloudsync.NewService(pool, serverClock, blobs, config.Sync),
		Changes:    cloudsync.NewNotifier(pool.Config().ConnConfig, logger),
		Allowances: allowances,
		Rewards:    reward.NewService(pool, allowances, adCatalog, serverClock, dependencies.AdDuration),
		AdCatalog:  adCatalog,
		Articles:   article.NewService(pool, serverClock, article.NewFetcher(dependencies.ArticleAddressPolicy), allowances, limiter),
		Companion:  companion.NewService(pool, serverClock, logger, allowances, dependencies.CompanionEngine),
		Billing:    billing.NewService(pool, serverClock, dependencies.PurchaseVerifiers),
		Voices:     voices,
	}, nil
}
