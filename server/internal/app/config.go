package app

import (
	"github.com/caarlos0/env/v11"

	"pagelark/server/internal/account"
	"pagelark/server/internal/allowance"
	"pagelark/server/internal/billing"
	"pagelark/server/internal/blob"
	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/companion"
	"pagelark/server/internal/httpapi"
	"pagelark/server/internal/mail"
	"pagelark/server/internal/ratelimit"
	"pagelark/server/internal/reward"
	"pagelark/server/internal/voice"
	"pagelark/server/internal/worker"
)

// Config composes the settings of every package. Each field's env tags name its variables.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	HTTP        httpapi.Config
	RateLimit   ratelimit.Config
	Worker      worker.Config
	Account     account.Config
	Mail        mail.Config
	Blob        blob.Config
	Sync        cloudsync.Config
	Allowance   allowance.Config
	Reward      reward.Config
	Companion   companion.Config
	Billing     billing.Config
	Voice       voice.Config
}

// ParseConfig reads the settings from environment, which maps variable names to values.
func ParseConfig(environment map[string]string) (Config, error) {
	return env.ParseAsWithOptions[Config](env.Options{Environment: environment})
}
