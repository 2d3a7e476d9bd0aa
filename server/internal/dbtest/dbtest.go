// Package dbtest gives each test its own migrated database, cloned from a template.
package dbtest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/database"
	"pagelark/server/migrations"
)

const defaultDatabaseURL = "postgres://postgres@localhost:5432/postgres?sslmode=disable"

// NewURL creates a database on the server at DATABASE_URL and returns its address. A passing test drops it.
func NewURL(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// NewPool creates a database and connects to it until the test ends.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := pgxpool.New(t.Context(), NewURL(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// InsertGuest adds a guest and returns its id.
func InsertGuest(t testing.TB, pool *pgxpool.Pool) uuid.UUID {
	t.Helper()
	return insertUser(t, pool, "guest")
}

// InsertAccount adds an account that has no credentials and returns its id.
func InsertAccount(t testing.TB, pool *pgxpool.Pool) uuid.UUID {
	t.Helper()
	return insertUser(t, pool, "account")
}

func insertUser(t testing.TB, pool *pgxpool.Pool, kind string) uuid.UUID {
	t.Helper()
	id := uuid.New()
	_, err := pool.Exec(t.Context(),
		`INSERT INTO users (id, kind, created_at, last_seen_at) VALUES ($1, $2, now(), now())`, id, kind)
	require.NoError(t, err)
	return id
}

type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	pool, err := database.Open(ctx, template.URL())
	if err != nil {
		return err
	}
	pool.Close()
	return nil
}
