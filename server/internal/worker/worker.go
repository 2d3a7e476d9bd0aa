// Package worker runs periodic jobs through asynq. A job finds its work in PostgreSQL, so Redis holds only the schedule.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	concurrency = 2
	// minUniqueDuration is the least that asynq accepts.
	minUniqueDuration = time.Second
)

// Config holds the worker's settings.
type Config struct {
	RedisURL string `env:"REDIS_URL"`
	Queue    string `env:"WORKER_QUEUE" envDefault:"pagelark"`
}

// Job is idempotent work that runs at start-up and then every Interval. A failed run waits for the next one.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunJobs schedules and runs jobs until ctx ends.
func RunJobs(ctx context.Context, config Config, jobs []Job, logger *slog.Logger) error {
	redis, err := asynq.ParseRedisURI(config.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}
	client := asynq.NewClient(redis)
	defer client.Close()
	scheduler := asynq.NewScheduler(redis, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	handlers := asynq.NewServeMux()
	for _, job := range jobs {
		// Unique keeps several workers from queueing the same job twice.
		task := asynq.NewTask(job.Name, nil,
			asynq.Queue(config.Queue), asynq.MaxRetry(0), asynq.Unique(max(job.Interval/2, minUniqueDuration)))
		if _, err := client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue %s at REDIS_URL: %w", job.Name, err)
		}
		if _, err := scheduler.Register("@every "+job.Interval.String(), task); err != nil {
			return fmt.Errorf("schedule %s: %w", job.Name, err)
		}
		handlers.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return runJob(ctx, job, logger) })
	}

	server := asynq.NewServer(redis, asynq.Config{
		Concurrency: concurrency, Queues: map[string]int{config.Queue: 1}, LogLevel: asynq.WarnLevel,
	})
	if err := server.Start(handlers); err != nil {
		return err
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return err
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

func runJob(ctx context.Context, job Job, logger *slog.Logger) error {
	if err := job.Run(ctx); err != nil {
		logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
		return err
	}
	logger.InfoContext(ctx, "job finished", "job", job.Name)
	return nil
}
