// Command api serves the Pagelark HTTP API.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"pagelark/server/internal/app"
	"pagelark/server/internal/database"
	"pagelark/server/internal/httpapi"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runAPI(logger); err != nil {
		logger.Error("the API stopped", "error", err)
		os.Exit(1)
	}
}

func runAPI(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	config, err := app.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, err := app.NewDependencies(config, logger)
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	handlers, err := app.NewHandlers(pool, config, dependencies)
	if err != nil {
		return err
	}
	router, err := httpapi.NewRouter(handlers, config.HTTP)
	if err != nil {
		return err
	}
	return app.Serve(ctx, config.HTTP.Port, router, logger)
}
