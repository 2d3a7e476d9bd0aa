package app

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/httpapi"
	"pagelark/server/internal/report"
	"pagelark/server/internal/worker"
)

const day = 24 * time.Hour

// ListJobs returns the worker's periodic jobs.
func ListJobs(h *httpapi.Handlers) []worker.Job {
	return []worker.Job{
		{Name: "recheck Google purchases", Interval: time.Minute, Run: h.Billing.RecheckGooglePurchases},
		{Name: "purge deleted accounts", Interval: 10 * time.Minute, Run: func(ctx context.Context) error {
			return h.Accounts.PurgeDeletedAccounts(ctx, func(accountID uuid.UUID) error {
				if err := allowance.UnlinkGuests(ctx, h.Pool, accountID); err != nil {
					return err
				}
				return h.Sync.DeleteAccountFiles(accountID)
			})
		}},
		{Name: "delete expired reset codes", Interval: time.Hour, Run: h.Accounts.DeleteExpiredResetCodes},
		{Name: "delete expired rate limits", Interval: time.Hour, Run: h.Limiter.DeleteExpired},
		{Name: "delete expired reward tokens", Interval: time.Hour, Run: h.Rewards.DeleteExpiredTokens},
		{Name: "delete expired imports", Interval: time.Hour, Run: h.Articles.DeleteExpiredImports},
		{Name: "delete expired AI requests", Interval: time.Hour, Run: h.Companion.DeleteExpiredRequests},
		{Name: "delete past days' usage", Interval: time.Hour, Run: func(ctx context.Context) error {
			return allowance.DeletePastDays(ctx, h.Pool, h.Clock.Now())
		}},
		{Name: "delete old reports", Interval: day, Run: func(ctx context.Context) error {
			return report.DeleteOld(ctx, h.Pool, h.Clock.Now())
		}},
		{Name: "delete idle guests", Interval: day, Run: h.Accounts.DeleteIdleGuests},
		{Name: "delete unused blobs", Interval: day, Run: h.Sync.DeleteUnusedBlobs},
		{Name: "prune billing records", Interval: day, Run: h.Billing.PruneRecords},
	}
}
