package httpapi

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/require"
)

func TestAStalledBodyIsRefusedAtTheOperationsTimeout(t *testing.T) {
	operations, err := LoadOperations()
	require.NoError(t, err)
	operation := operations["POST /auth/login"]
	operation.timeout = 50 * time.Millisecond
	router := chi.NewRouter()
	router.With(new(Handlers).enforceContract(map[string]Operation{"POST /auth/login": operation})).
		Post("/auth/login", func(http.ResponseWriter, *http.Request) {})
	server := httptest.NewServer(router)
	defer server.Close()
	body, bodyWriter := io.Pipe()
	defer bodyWriter.Close()
	go io.WriteString(bodyWriter, "{") //nolint:errcheck // The pipe closes when the test ends.

	response, err := http.Post(server.URL+"/auth/login", "application/json", body)

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusRequestTimeout, response.StatusCode)
}
