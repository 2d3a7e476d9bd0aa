// Package httpapi serves openapi.yaml. Each subject's operations are methods of Handlers, in that subject's file.
package httpapi

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/account"
	"pagelark/server/internal/allowance"
	"pagelark/server/internal/article"
	"pagelark/server/internal/billing"
	"pagelark/server/internal/clock"
	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/companion"
	"pagelark/server/internal/mail"
	"pagelark/server/internal/ratelimit"
	"pagelark/server/internal/reward"
	"pagelark/server/internal/voice"
)

// Handlers implements every operation of the contract by calling the subject packages.
type Handlers struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	Logger     *slog.Logger
	Limiter    *ratelimit.Limiter
	Accounts   *account.Service
	Mailer     mail.Sender
	Sync       *cloudsync.Service
	Changes    *cloudsync.Notifier
	Allowances *allowance.Service
	Rewards    *reward.Service
	AdCatalog  *reward.Catalog
	Articles   *article.Service
	Companion  *companion.Service
	Billing    *billing.Service
	Voices     *voice.Catalog
}
