// Package apitest runs the whole API on loopback, with its own database, for tests.
package apitest

import (
	"bytes"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/app"
	"pagelark/server/internal/clock"
	"pagelark/server/internal/dbtest"
	"pagelark/server/internal/httpapi"
)

// StartTime is the time at which every server's clock starts.
var StartTime = time.Date(2026, time.March, 10, 12, 0, 0, 0, time.UTC)

// Option changes the configuration or the dependencies before the server starts.
type Option func(*app.Config, *app.Dependencies)

// Server is a running API.
type Server struct {
	URL      string
	Pool     *pgxpool.Pool
	Clock    *clock.Manual
	Config   app.Config
	Handlers *httpapi.Handlers

	t   testing.TB
	log logBuffer
}

// StartServer starts an API with the production settings and a manual clock. It stops when the test ends.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{t: t, Pool: dbtest.NewPool(t), Clock: clock.NewManual(StartTime)}
	config, err := app.ParseConfig(map[string]string{
		"DATABASE_URL":   server.Pool.Config().ConnString(),
		"TOKEN_SECRET":   "pagelark-test-secret-0123456789-abcdef",
		"FILE_DIRECTORY": t.TempDir(),
		"BCRYPT_COST":    "4",
	})
	require.NoError(t, err)
	dependencies, err := app.NewDependencies(config, slog.New(slog.NewTextHandler(&server.log, nil)))
	require.NoError(t, err)
	dependencies.Clock = server.Clock
	for _, option := range options {
		option(&config, &dependencies)
	}
	server.Config = config
	server.Handlers, err = app.NewHandlers(server.Pool, config, dependencies)
	require.NoError(t, err)
	router, err := httpapi.NewRouter(server.Handlers, config.HTTP)
	require.NoError(t, err)

	go server.Handlers.Changes.Listen(t.Context())
	httpServer := httptest.NewUnstartedServer(nil)
	httpServer.Config = app.NewHTTPServer(router, dependencies.Logger)
	httpServer.Start()
	server.URL = httpServer.URL
	t.Cleanup(func() {
		httpServer.Close()
		if t.Failed() {
			t.Log("server log:\n" + server.GetLog())
		}
	})
	return server
}

// GetLog returns everything that the server has logged.
func (s *Server) GetLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

// WaitForBlockedBackend waits until a statement on the server's database waits for a lock, and returns its process id.
func (s *Server) WaitForBlockedBackend() (backendID int) {
	require.Eventually(s.t, func() bool {
		return s.Pool.QueryRow(s.t.Context(), `
			SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`).Scan(&backendID) == nil
	}, time.Minute, 5*time.Millisecond)
	return backendID
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(data)
}
