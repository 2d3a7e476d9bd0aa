package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"pagelark/server/internal/httpapi"
)

const (
	readHeaderTimeout = 5 * time.Second
	// connectionTimeout bounds a request that matches no operation; each operation sets its own deadlines.
	connectionTimeout = 20 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// shutdownTimeout lets the longest JSON operation finish. A file transfer is cut, and the app retries it.
	shutdownTimeout = 30 * time.Second
)

// NewHTTPServer returns a server with the limits on slow and oversized requests.
func NewHTTPServer(handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       connectionTimeout,
		WriteTimeout:      connectionTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
}

// Serve listens on every interface until ctx ends, then waits for the requests in progress.
func Serve(ctx context.Context, handlers *httpapi.Handlers, port int, router http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", port))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", port, err)
	}
	handlers.Logger.InfoContext(ctx, "listening", "port", listener.Addr().(*net.TCPAddr).Port)

	go handlers.Changes.Listen(ctx)
	server := NewHTTPServer(router, handlers.Logger)
	failed := make(chan error, 1)
	go func() { failed <- server.Serve(listener) }()
	select {
	case err := <-failed:
		return err
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return server.Close()
	}
	return nil
}
