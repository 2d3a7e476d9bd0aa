// Command dev serves the API with stand-ins, for development and browser tests. With the argument "worker", it runs
// the periodic jobs. It is not part of a release.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"os"
	"slices"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/cors"

	"pagelark/server/internal/app"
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

var devMailbox = &mailbox{}

func main() {
	command := runDevAPI
	if slices.Contains(os.Args[1:], "worker") {
		command = app.RunWorker
	}
	if err := runWithStandIns(command); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithStandIns(command app.Command) error {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	config, err := app.ParseConfig(environment)
	if err != nil {
		return err
	}
	dependencies, err := app.NewDependencies(config, slog.New(slog.NewTextHandler(os.Stdout, nil)))
	if err != nil {
		return err
	}
	applyStandIns(&dependencies)
	if err := createDatabase(context.Background(), config.DatabaseURL); err != nil {
		return err
	}
	return app.RunCommand(command, config, dependencies)
}

func runDevAPI(ctx context.Context, handlers *httpapi.Handlers, config app.Config) error {
	if err := createTestLogins(ctx, handlers.Accounts); err != nil {
		return err
	}
	router, err := httpapi.NewRouter(handlers, config.HTTP)
	if err != nil {
		return err
	}
	routes := http.NewServeMux()
	routes.Handle("/", router)
	routes.Handle("GET /dev/mail", devMailbox)
	return app.Serve(ctx, handlers, config.HTTP.Port, allowPreview(routes))
}
