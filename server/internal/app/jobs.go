package app

import (
	"context"
	"time"

	"pagelark/server/internal/httpapi"
	"pagelark/server/internal/reward"
	"pagelark/server/internal/worker"
)

// ListJobs returns the worker's periodic jobs.
func ListJobs(h *httpapi.Handlers) []worker.Job {
	return []worker.Job{
		{Name: "purge deleted accounts", Interval: 10 * time.Minute, Run: func(ctx context.Context) error {
			return h.Accounts.PurgeDeletedAccounts(ctx, h.Sync.DeleteAccountFiles)
		}},
		{Name: "delete expired reset codes", Interval: time.Hour, Run: h.Accounts.DeleteExpiredResetCodes},
		{Name: "delete expired rate limits", Interval: time.Hour, Run: h.Limiter.DeleteExpired},
		{Name: "delete idle guests", Interval: 24 * time.Hour, Run: h.Accounts.DeleteIdleGuests},
		{Name: "delete unused blobs", Interval: 24 * time.Hour, Run: h.Sync.DeleteUnusedBlobs},
		{Name: "sweep rewards", Interval: time.Hour, Run: func(ctx context.Context) error {
			return reward.Sweep(ctx, h.Pool, h.Clock.Now())
		}},
		{Name: "recheck Google purchases", Interval: time.Minute, Run: h.Billing.RecheckGooglePurchases},
		{Name: "prune billing records", Interval: 24 * time.Hour, Run: h.Billing.PruneRecords},
	}
}
