package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/clock"
	"pagelark/server/internal/dbtest"
	"pagelark/server/internal/ratelimit"
)

func TestCountRequest(t *testing.T) {
	now := clock.NewManual(time.Date(2026, 3, 1, 12, 0, 0, 0, time.UTC))
	limiter := ratelimit.NewLimiter(dbtest.NewPool(t), now, ratelimit.Config{Multiplier: 1})
	rule := ratelimit.Rule{Name: "test", Limit: 1, Window: time.Minute}

	t.Run("refuses a request past the limit", func(t *testing.T) {
		require.NoError(t, limiter.CountRequest(t.Context(), rule, "a"))
		require.Equal(t, apperr.RateLimited, apperr.GetCode(limiter.CountRequest(t.Context(), rule, "a")))
	})
	t.Run("counts each key separately", func(t *testing.T) {
		require.NoError(t, limiter.CountRequest(t.Context(), rule, "b"))
		require.NoError(t, limiter.CountRequest(t.Context(), rule, "c"))
	})
	t.Run("allows a request when the window has ended", func(t *testing.T) {
		require.NoError(t, limiter.CountRequest(t.Context(), rule, "d"))
		now.Advance(time.Minute)
		require.NoError(t, limiter.CountRequest(t.Context(), rule, "d"))
	})
}
