package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/httpapi"
)

func TestCreateGuestReturnsAGuestToken(t *testing.T) {
	server := apitest.StartServer(t)

	created := apitest.Decode[httpapi.GuestToken](t, server.NewClient("").Send(http.MethodPost, "/auth/guest", nil))

	user, _, err := server.Handlers.Accounts.Authenticate(t.Context(), created.Token)
	require.NoError(t, err)
	require.True(t, user.IsGuest)
}

func TestCreateGuestIsLimitedByAddress(t *testing.T) {
	client := apitest.StartServer(t).NewClient("")
	for range 20 {
		require.Equal(t, http.StatusOK, client.Send(http.MethodPost, "/auth/guest", nil).Status)
	}

	client.Header.Set("X-Forwarded-For", "203.0.113.9")

	require.Equal(t, apperr.RateLimited, client.Send(http.MethodPost, "/auth/guest", nil).GetErrorCode())
}
