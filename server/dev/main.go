// Command dev serves the API with stand-ins, for development and browser tests. It is not part of a release.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/cors"

	"pagelark/server/internal/app"
	"pagelark/server/internal/database"
	"pagelark/server/internal/httpapi"
)

// allowPreview lets the browser preview call the API from its own origin. Phones need no CORS.
var allowPreview = cors.Handler(cors.Options{
	AllowedOrigins: []string{"*"},
	AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
	AllowedHeaders: []string{"*"},
	ExposedHeaders: []string{"X-Renewed-Token", "Content-Range"},
	MaxAge:         3600,
})

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger := slog.New(slog.NewTextHandler(os.Stdout, nil))

	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	config, err := app.ParseConfig(environment)
	if err != nil {
		return err
	}
	dependencies, err := app.NewDependencies(config, logger)
	if err != nil {
		return err
	}
	applyStandIns(&dependencies)

	if err := createDatabase(ctx, config.DatabaseURL); err != nil {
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
	return app.Serve(ctx, config.HTTP.Port, allowPreview(router), logger)
}
