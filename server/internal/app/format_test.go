package app_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/database"
	"pagelark/server/internal/httpapi"
)

func TestADatabaseOfFormatVersion6Opens(t *testing.T) {
	server := apitest.StartServer(t)
	sample, err := os.ReadFile("testdata/format-6.sql")
	require.NoError(t, err)
	_, err = server.Pool.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public;\n"+string(sample))
	require.NoError(t, err)

	migrated, err := database.Open(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	migrated.Close()

	session := apitest.Decode[httpapi.AccountSession](t, server.NewClient("").Send(http.MethodPost, "/auth/login", credentials))
	expected := []cloudsync.Record{apitest.NewRecord("document", "d1", "Tide Tables")}
	require.Equal(t, expected, server.NewClient(session.Token).Pull("").Records)
}

func TestADatabaseOfANewerFormatIsRefused(t *testing.T) {
	server := apitest.StartServer(t)
	_, err := server.Pool.Exec(t.Context(), `UPDATE schema_migrations SET version = 9999`)
	require.NoError(t, err)

	_, err = database.Open(t.Context(), server.Config.DatabaseURL)

	require.ErrorContains(t, err, "no migration found for version 9999")
}
