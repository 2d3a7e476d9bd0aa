package app_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/httpapi"
)

var (
	credentials = httpapi.Credentials{Email: "reader@example.org", Password: "correct horse"}
	pdfContent  = []byte("%PDF-1.7 tide tables")
)

func runAllJobs(t *testing.T, server *apitest.Server) {
	for _, job := range app.ListJobs(server.Handlers) {
		require.NoError(t, job.Run(t.Context()), job.Name)
	}
}

func addPDF(t *testing.T, client *apitest.Client) {
	client.Push("a", apitest.NewRecord("document", "d1", ""))
	require.Equal(t, http.StatusNoContent, client.UploadPDF("d1", pdfContent).Status)
}

// findTablesWith returns the tables in which any column of any row contains id.
func findTablesWith(t *testing.T, server *apitest.Server, id uuid.UUID) []string {
	rows, _ := server.Pool.Query(t.Context(), `
		SELECT tablename FROM pg_tables WHERE schemaname = 'public'
		AND strpos(table_to_xml(quote_ident(tablename)::regclass, true, false, '')::text, $1) > 0`, id.String())
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return tables
}

func TestPurgeLeavesNoRowOrFileOfADeletedAccount(t *testing.T) {
	server := apitest.StartServer(t)
	signUp := credentials
	signUp.GuestToken = &server.NewGuest().Token
	session := apitest.Decode[httpapi.AccountSession](t, server.NewClient("").Send(http.MethodPost, "/auth/register", signUp))
	deleted, kept := server.NewClient(session.Token), server.NewAccount()
	addPDF(t, deleted)
	addPDF(t, kept)
	_, err := server.Handlers.Accounts.CreateResetCode(t.Context(), credentials.Email)
	require.NoError(t, err)
	deleted.Send(http.MethodDelete, "/account", httpapi.AccountDeletion{Password: credentials.Password})
	require.Subset(t, findTablesWith(t, server, session.AccountID), []string{"users", "sync_records", "password_reset_codes"})

	runAllJobs(t, server)

	require.Empty(t, findTablesWith(t, server, session.AccountID))
	require.NoDirExists(t, filepath.Join(server.Config.Blob.Directory, session.AccountID.String()))
	require.Equal(t, pdfContent, kept.Send(http.MethodGet, "/files/d1/pdf", nil).Body)
}

func TestDeletingAnAccountRefillsNoAllowance(t *testing.T) {
	server := apitest.StartServer(t)
	guest, signUp := server.NewGuest(), credentials
	signUp.GuestToken = &guest.Token
	session := apitest.Decode[httpapi.AccountSession](t, server.NewClient("").Send(http.MethodPost, "/auth/register", signUp))
	caller := allowance.Caller{UserID: session.AccountID, TimeZone: time.UTC}
	_, err := server.Handlers.Allowances.Reserve(t.Context(), server.Pool, caller, allowance.ArticleImports)
	require.NoError(t, err)
	server.NewClient(session.Token).Send(http.MethodDelete, "/account", httpapi.AccountDeletion{Password: credentials.Password})

	runAllJobs(t, server)

	require.Empty(t, findTablesWith(t, server, session.AccountID))
	require.Equal(t, 1, apitest.Decode[httpapi.AllowanceStatus](t, guest.Send(http.MethodGet, "/allowances", nil)).LifetimeImports)
}

func TestShortLivedRowsAreDeletedOnlyOnceTheyExpire(t *testing.T) {
	server := apitest.StartServer(t)
	rowID := uuid.New()
	_, err := server.Pool.Exec(t.Context(), `
		WITH request AS (INSERT INTO ai_requests VALUES ($2, $1, '', 1, 0, NULL, $3)),
			import AS (INSERT INTO article_imports VALUES ($1, false, $3::timestamptz + interval '7 days'))
		INSERT INTO reports VALUES ($1, $2, 'aiAnswer', 'Herring.', 'other', $3)`,
		rowID, server.NewAccount().UserID, apitest.StartTime)
	require.NoError(t, err)

	runAllJobs(t, server)
	require.ElementsMatch(t, []string{"ai_requests", "article_imports", "reports"}, findTablesWith(t, server, rowID))

	server.Clock.Advance(90 * 24 * time.Hour)
	runAllJobs(t, server)
	require.Empty(t, findTablesWith(t, server, rowID))
}

func TestOnlyGuestsIdleForAYearAreDeleted(t *testing.T) {
	server := apitest.StartServer(t)
	server.Clock.Set(time.Now())
	idleGuest, activeGuest, account := server.NewGuest(), server.NewGuest(), server.NewAccount()
	server.Clock.Advance(300 * 24 * time.Hour)
	_, _, err := server.Handlers.Accounts.Authenticate(t.Context(), activeGuest.Token)
	require.NoError(t, err)
	server.Clock.Advance(66 * 24 * time.Hour)

	runAllJobs(t, server)

	require.Empty(t, findTablesWith(t, server, idleGuest.UserID))
	require.Contains(t, findTablesWith(t, server, activeGuest.UserID), "users")
	require.Contains(t, findTablesWith(t, server, account.UserID), "users")
}

func TestOnlyOldUnreferencedBlobsOfKnownAccountsAreDeleted(t *testing.T) {
	server := apitest.StartServer(t)
	server.Clock.Set(time.Now().Add(25 * time.Hour))
	client := server.NewAccount()
	addPDF(t, client)
	writeBlob := func(accountID uuid.UUID, writtenAt time.Time) string {
		path := filepath.Join(server.Config.Blob.Directory, accountID.String(), uuid.NewString())
		require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o700))
		require.NoError(t, os.WriteFile(path, nil, 0o600))
		require.NoError(t, os.Chtimes(path, writtenAt, writtenAt))
		return path
	}
	abandoned := writeBlob(client.UserID, time.Now())
	inProgress := writeBlob(client.UserID, server.Clock.Now())
	ofUnknownAccount := writeBlob(uuid.New(), time.Now())

	runAllJobs(t, server)

	require.NoFileExists(t, abandoned)
	require.FileExists(t, inProgress)
	require.FileExists(t, ofUnknownAccount)
	require.Equal(t, pdfContent, client.Send(http.MethodGet, "/files/d1/pdf", nil).Body)
}

func TestWeakTokenSecretsAreRefused(t *testing.T) {
	for _, secret := range []string{"", "changeme", strings.Repeat("ab", 32)} {
		config, err := app.ParseConfig(map[string]string{"DATABASE_URL": "unused", "FILE_DIRECTORY": t.TempDir(), "TOKEN_SECRET": secret})
		require.NoError(t, err)
		_, err = app.NewHandlers(nil, config, app.Dependencies{})
		require.ErrorContains(t, err, "TOKEN_SECRET must be at least 32 random bytes")
	}
}
