package httpapi_test

import (
	"context"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/httpapi"
	"pagelark/server/internal/mail"
)

const newPassword = "battery staple"

type mailQueue chan mail.Message

func (q mailQueue) Send(_ context.Context, message mail.Message) error {
	q <- message
	return nil
}

func requestResetCode(server *apitest.Server, email string) apitest.Response {
	return server.NewClient("").Send(http.MethodPost, "/auth/reset-code", httpapi.ResetCodeRequest{Email: email})
}

func resetPassword(server *apitest.Server, code string) apitest.Response {
	body := httpapi.PasswordReset{Email: readerEmail, Code: code, Password: newPassword}
	return server.NewClient("").Send(http.MethodPost, "/auth/reset-password", body)
}

// startReset registers the reader and returns the code that is mailed to them.
func startReset(t *testing.T) (server *apitest.Server, reader *apitest.Client, code string) {
	t.Parallel()
	queue := make(mailQueue, 1)
	server = apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) { dependencies.Mailer = queue })
	reader = registerReader(t, server)
	require.Equal(t, http.StatusNoContent, requestResetCode(server, readerEmail).Status)
	message := <-queue
	require.Equal(t, readerEmail, message.To)
	return server, reader, regexp.MustCompile(`\d{8}`).FindString(message.Text)
}

func TestResetReplacesThePasswordAndRevokesEarlierTokens(t *testing.T) {
	server, reader, code := startReset(t)

	session := apitest.Decode[httpapi.AccountSession](t, resetPassword(server, code))

	require.Equal(t, http.StatusOK, getPullStatus(server.NewClient(session.Token)))
	require.Equal(t, http.StatusUnauthorized, getPullStatus(reader))
	require.Equal(t, http.StatusOK, sendCredentials(server, "/auth/login", readerEmail, newPassword).Status)
	require.Equal(t, http.StatusForbidden, sendCredentials(server, "/auth/login", readerEmail, readerPassword).Status)
}

func TestResetCodeWorksOnce(t *testing.T) {
	server, _, code := startReset(t)
	require.Equal(t, http.StatusOK, resetPassword(server, code).Status)

	require.Equal(t, apperr.InvalidCredentials, resetPassword(server, code).GetErrorCode())
}

func TestResetCodeExpiresAfterFifteenMinutes(t *testing.T) {
	server, _, code := startReset(t)
	server.Clock.Advance(15 * time.Minute)

	require.Equal(t, apperr.InvalidCredentials, resetPassword(server, code).GetErrorCode())
}

func TestResetCodeIsVoidAfterFiveWrongAttempts(t *testing.T) {
	server, _, code := startReset(t)
	wrongCode := string(code[0]^1) + code[1:]
	for range 5 {
		require.Equal(t, apperr.InvalidCredentials, resetPassword(server, wrongCode).GetErrorCode())
	}

	require.Equal(t, apperr.InvalidCredentials, resetPassword(server, code).GetErrorCode())
}

func TestResetCodeRequestDoesNotRevealAnUnknownEmail(t *testing.T) {
	server, _, _ := startReset(t)

	require.Equal(t, http.StatusNoContent, requestResetCode(server, "nobody@example.org").Status)
}

func TestResetCodeRequestIsUnavailableWithoutSMTP(t *testing.T) {
	require.Equal(t, apperr.Unavailable, requestResetCode(apitest.StartServer(t), readerEmail).GetErrorCode())
}
