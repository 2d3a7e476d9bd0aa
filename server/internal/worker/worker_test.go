package worker_test

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/worker"
)

var logger = slog.New(slog.DiscardHandler)

func TestAJobRunsAgainAfterItFails(t *testing.T) {
	config := worker.Config{RedisURL: cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"), Queue: "test-" + uuid.NewString()}
	redis, err := asynq.ParseRedisURI(config.RedisURL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(redis)
	defer inspector.Close()
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	var runCount atomic.Int32
	job := worker.Job{Name: "failing job", Interval: time.Second, Run: func(context.Context) error {
		if runCount.Add(1) == 1 {
			return errors.New("first run")
		}
		stop()
		return nil
	}}

	require.NoError(t, worker.RunJobs(ctx, config, []worker.Job{job}, logger))

	require.GreaterOrEqual(t, runCount.Load(), int32(2))
	require.NoError(t, inspector.DeleteQueue(config.Queue, true))
}

func TestAnInvalidRedisURLIsReportedWithoutItsPassword(t *testing.T) {
	err := worker.RunJobs(t.Context(), worker.Config{RedisURL: "redis://:hunter2@localhost:port"}, nil, logger)

	require.EqualError(t, err, "REDIS_URL must have the form redis://[:password@]host:port[/database]")
}
