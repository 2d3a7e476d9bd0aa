package app

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"pagelark/server/internal/database"
	"pagelark/server/internal/httpapi"
	"pagelark/server/internal/worker"
)

// Command is the work of a process. It returns when ctx ends.
type Command func(ctx context.Context, handlers *httpapi.Handlers, config Config) error

// RunProduction runs command with the environment's settings and the production dependencies, and exits on failure.
func RunProduction(command Command) {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runProduction(command, logger); err != nil {
		logger.Error("the process failed", "error", err)
		os.Exit(1)
	}
}

func runProduction(command Command, logger *slog.Logger) error {
	config, err := ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, err := NewDependencies(config, logger)
	if err != nil {
		return err
	}
	return RunCommand(command, config, dependencies)
}

// RunCommand opens the database, creates the services and runs command until SIGINT or SIGTERM.
func RunCommand(command Command, config Config, dependencies Dependencies) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	pool, err := database.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	handlers, err := NewHandlers(pool, config, dependencies)
	if err != nil {
		return err
	}
	return command(ctx, handlers, config)
}

// RunAPI is the Command that serves HTTP.
func RunAPI(ctx context.Context, handlers *httpapi.Handlers, config Config) error {
	router, err := httpapi.NewRouter(handlers, config.HTTP)
	if err != nil {
		return err
	}
	return Serve(ctx, handlers, config.HTTP.Port, router)
}

// RunWorker is the Command that runs the periodic jobs.
func RunWorker(ctx context.Context, handlers *httpapi.Handlers, config Config) error {
	return worker.RunJobs(ctx, config.Worker, ListJobs(handlers), handlers.Logger)
}
