package httpapi_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/apperr"
)

func readMessage(t *testing.T, socket *websocket.Conn) (string, error) {
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	_, message, err := socket.Read(ctx)
	require.NoError(t, ctx.Err())
	return string(message), err
}

func TestSocketReportsAPush(t *testing.T) {
	client := apitest.StartServer(t).NewAccount()
	socket := client.OpenChangeSocket()

	client.Push("a", apitest.NewRecord("highlight", "h1", ""))

	message, err := readMessage(t, socket)
	require.NoError(t, err)
	require.Equal(t, "changed", message)
}

func TestSocketReportsAChangeAfterTheListenerReconnects(t *testing.T) {
	server := apitest.StartServer(t)
	socket := server.NewAccount().OpenChangeSocket()

	_, err := server.Pool.Exec(t.Context(),
		`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)
	require.NoError(t, err)

	message, err := readMessage(t, socket)
	require.NoError(t, err)
	require.Equal(t, "changed", message)
}

func TestSocketClosesWhenTheAccountIsDeleted(t *testing.T) {
	reader := registerReader(t, apitest.StartServer(t))
	socket := reader.OpenChangeSocket()

	deleteAccount(reader, readerPassword)

	var err error
	for err == nil {
		_, err = readMessage(t, socket)
	}
	require.ErrorContains(t, err, "EOF")
}

func TestAnAccountIsLimitedToTwentySockets(t *testing.T) {
	client := apitest.StartServer(t).NewAccount()
	for range 20 {
		client.OpenChangeSocket()
	}

	require.Equal(t, apperr.RateLimited, client.Send(http.MethodGet, "/sync/changes", nil).GetErrorCode())
}
