package httpapi_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/apperr"
)

// sendRaw writes request, keeps the connection open, and returns the response's status.
func sendRaw(t *testing.T, server *apitest.Server, request string) int {
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	_, err = io.WriteString(connection, request)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestMalformedRequestsGetAClientError(t *testing.T) {
	client := apitest.StartServer(t).NewAccount()
	cases := []struct {
		name, method, path, body string
		expected                 apperr.Code
	}{
		{"truncated JSON", http.MethodPost, "/sync/push", `{"deviceId":`, apperr.InvalidRequest},
		{"no body", http.MethodPost, "/sync/push", ``, apperr.InvalidRequest},
		{"a wrong type", http.MethodPost, "/sync/push", `{"deviceId":1,"records":[]}`, apperr.InvalidRequest},
		{"deep nesting", http.MethodPost, "/sync/push", strings.Repeat("[", 100_000), apperr.InvalidRequest},
		{"a NUL in data", http.MethodPost, "/sync/push", `{"deviceId":"a","records":[
			{"collection":"goal","id":"g","updatedAt":0,"deleted":false,"data":"\u0000"}]}`, apperr.InvalidRequest},
		{"a time past 64 bits", http.MethodPost, "/sync/push", `{"deviceId":"a","records":[
			{"collection":"goal","id":"g","updatedAt":1e30,"deleted":false,"data":"{}"}]}`, apperr.InvalidRequest},
		{"a document id with dots", http.MethodGet, "/files/..%2Fother/pdf", ``, apperr.InvalidRequest},
		{"an unknown path", http.MethodGet, "/unknown", ``, apperr.NotFound},
		{"an unknown method", http.MethodPut, "/sync/push", ``, apperr.MethodNotAllowed},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			require.Equal(t, c.expected, client.Send(c.method, c.path, strings.NewReader(c.body)).GetErrorCode())
		})
	}
}

func TestOversizedRequestsAreRefusedBeforeTheyEnd(t *testing.T) {
	server := apitest.StartServer(t)
	headers := fmt.Sprintf("HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\n", server.NewAccount().Token)
	const jsonLimit, fileLimit = 2 << 20, 250 << 20
	cases := []struct {
		name, request string
		expected      int
	}{
		{"JSON", fmt.Sprintf("POST /sync/push %sContent-Length: %d\r\n\r\n", headers, jsonLimit+1), 413},
		{"a file", fmt.Sprintf("PUT /files/d1/pdf %sContent-Length: %d\r\n\r\n", headers, fileLimit+1), 413},
		{"JSON in chunks", fmt.Sprintf("POST /sync/push %sTransfer-Encoding: chunked\r\n\r\n%x\r\n%s\r\n0\r\n\r\n",
			headers, jsonLimit+1, strings.Repeat(" ", jsonLimit+1)), 413},
		{"headers", "GET /healthz " + headers + "X-Padding: " + strings.Repeat("x", 32<<10), 431},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) { require.Equal(t, c.expected, sendRaw(t, server, c.request)) })
	}
}
