package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apitest"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/httpapi"
)

const (
	readerEmail    = "reader@example.org"
	readerPassword = "correct horse"
)

func sendCredentials(server *apitest.Server, path, email, password string) apitest.Response {
	return server.NewClient("").Send(http.MethodPost, path, httpapi.Credentials{Email: email, Password: password})
}

func registerReader(t *testing.T, server *apitest.Server) *apitest.Client {
	session := apitest.Decode[httpapi.AccountSession](t, sendCredentials(server, "/auth/register", readerEmail, readerPassword))
	client := server.NewClient(session.Token)
	client.UserID = session.AccountID
	return client
}

func deleteAccount(client *apitest.Client, password string) apitest.Response {
	return client.Send(http.MethodDelete, "/account", httpapi.AccountDeletion{Password: password})
}

func getPullStatus(client *apitest.Client) int {
	return client.Send(http.MethodGet, "/sync/pull", nil).Status
}

func TestRegisterRefusesInvalidCredentials(t *testing.T) {
	server := apitest.StartServer(t)
	registerReader(t, server)
	cases := []struct {
		name, email, password string
		expected              string
	}{
		{"an email in use, in another case", " Reader@Example.ORG ", readerPassword, "an account with this email exists"},
		{"a name beside the address", "Reader <a@example.org>", readerPassword, "email is not an email address"},
		{"a NUL in the email", "a\x00@example.org", readerPassword, "email is not an email address"},
		{"a short password", "a@example.org", "1234567", "password has fewer than 8 characters"},
		{"37 two-byte letters", "a@example.org", strings.Repeat("é", 37), "password exceeds 72 bytes"},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			require.Contains(t, string(sendCredentials(server, "/auth/register", c.email, c.password).Body), c.expected)
		})
	}
}

func TestSignIn(t *testing.T) {
	server := apitest.StartServer(t)
	reader := registerReader(t, server)

	t.Run("ignores the email's case and surrounding spaces", func(t *testing.T) {
		actual := apitest.Decode[httpapi.AccountSession](t, sendCredentials(server, "/auth/login", " READER@example.org\n", readerPassword))
		require.Equal(t, reader.UserID, actual.AccountID)
	})
	t.Run("answers an unknown email as it does a wrong password", func(t *testing.T) {
		wrongPassword := sendCredentials(server, "/auth/login", readerEmail, "incorrect horse")
		unknownEmail := sendCredentials(server, "/auth/login", "nobody@example.org", readerPassword)
		require.Equal(t, apperr.InvalidCredentials, wrongPassword.GetErrorCode())
		require.Equal(t, wrongPassword.Body, unknownEmail.Body)
	})
	t.Run("accepts an accent in either Unicode form", func(t *testing.T) {
		sendCredentials(server, "/auth/register", "accent@example.org", "caf\u00e9 au lait")
		require.Equal(t, http.StatusOK, sendCredentials(server, "/auth/login", "accent@example.org", "cafe\u0301 au lait").Status)
	})
	t.Run("refuses a 72-byte password with more appended", func(t *testing.T) {
		password := strings.Repeat("p", 72)
		sendCredentials(server, "/auth/register", "long@example.org", password)
		require.Equal(t, apperr.InvalidRequest, sendCredentials(server, "/auth/login", "long@example.org", password+"x").GetErrorCode())
	})
	t.Run("ignores an invalid guest token", func(t *testing.T) {
		body := httpapi.Credentials{Email: readerEmail, Password: readerPassword, GuestToken: new("expired")}
		require.Equal(t, http.StatusOK, server.NewClient("").Send(http.MethodPost, "/auth/login", body).Status)
	})
	t.Run("logs no credential", func(t *testing.T) {
		for _, secret := range []string{readerEmail, readerPassword, reader.Token} {
			require.NotContains(t, server.GetLog(), secret)
		}
	})
}

func TestSignInIsLimitedToTenAttemptsForOneEmail(t *testing.T) {
	server := apitest.StartServer(t)
	registerReader(t, server)
	for range 10 {
		sendCredentials(server, "/auth/login", readerEmail, "incorrect horse")
	}

	require.Equal(t, apperr.RateLimited, sendCredentials(server, "/auth/login", readerEmail, readerPassword).GetErrorCode())
}

func TestTokenInUseIsRenewedBeforeItExpires(t *testing.T) {
	server := apitest.StartServer(t)
	reader := registerReader(t, server)
	server.Clock.Advance(89 * 24 * time.Hour)
	renewed := server.NewClient(reader.Send(http.MethodGet, "/sync/pull", nil).Header.Get("X-Renewed-Token"))

	server.Clock.Advance(2 * 24 * time.Hour)

	require.Equal(t, http.StatusUnauthorized, getPullStatus(reader))
	require.Equal(t, http.StatusOK, getPullStatus(renewed))
}

func TestDeleteAccount(t *testing.T) {
	server := apitest.StartServer(t)
	reader := registerReader(t, server)

	t.Run("keeps the account when the password is wrong", func(t *testing.T) {
		require.Equal(t, apperr.InvalidCredentials, deleteAccount(reader, "incorrect horse").GetErrorCode())
		require.Equal(t, http.StatusOK, getPullStatus(reader))
	})
	t.Run("rejects the token and the password at once", func(t *testing.T) {
		require.Equal(t, http.StatusNoContent, deleteAccount(reader, readerPassword).Status)
		require.Equal(t, http.StatusUnauthorized, getPullStatus(reader))
		require.Equal(t, apperr.InvalidCredentials, sendCredentials(server, "/auth/login", readerEmail, readerPassword).GetErrorCode())
	})
	t.Run("frees the email for a new account", func(t *testing.T) {
		require.NotEqual(t, reader.UserID, registerReader(t, server).UserID)
	})
}

func TestSigningInAndOutRefillsNoAllowance(t *testing.T) {
	server := apitest.StartServer(t)
	guest, reader := server.NewGuest(), registerReader(t, server)
	reserve := func(client *apitest.Client, kind allowance.Kind) error {
		caller := allowance.Caller{UserID: client.UserID, IsGuest: client == guest, TimeZone: time.UTC}
		_, err := server.Handlers.Allowances.Reserve(t.Context(), server.Pool, caller, kind)
		return err
	}
	require.NoError(t, reserve(guest, allowance.ArticleImports))

	body := httpapi.Credentials{Email: readerEmail, Password: readerPassword, GuestToken: &guest.Token}
	require.Equal(t, http.StatusOK, server.NewClient("").Send(http.MethodPost, "/auth/login", body).Status)

	require.NoError(t, reserve(reader, allowance.ArticleImports))
	require.ErrorIs(t, reserve(reader, allowance.ArticleImports), allowance.ErrLimitReached)
	require.ErrorIs(t, reserve(guest, allowance.ArticleImports), allowance.ErrLimitReached)
}
