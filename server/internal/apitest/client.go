package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/account"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/dbtest"
	"pagelark/server/internal/httpapi"
)

// Client sends requests as one user.
type Client struct {
	UserID uuid.UUID
	Token  string
	// Header is sent with every request, for example X-Time-Zone.
	Header http.Header

	server *Server
}

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client that sends token, or no Authorization header when token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, Header: http.Header{}, server: s}
}

// NewGuest returns a client for a new guest.
func (s *Server) NewGuest() *Client {
	return s.newUserClient(account.User{ID: dbtest.InsertGuest(s.t, s.Pool), IsGuest: true})
}

// NewAccount returns a client for a new account.
func (s *Server) NewAccount() *Client {
	return s.newUserClient(account.User{ID: dbtest.InsertAccount(s.t, s.Pool)})
}

func (s *Server) newUserClient(user account.User) *Client {
	token, err := s.Handlers.Accounts.IssueToken(user, 0)
	require.NoError(s.t, err)
	client := s.NewClient(token)
	client.UserID = user.ID
	return client
}

// Send makes a request. A nil body sends none, an io.Reader is sent as it is, and any other value is sent as JSON.
func (c *Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, reader)
	require.NoError(t, err)
	request.Header = c.Header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content}
}

// GetErrorCode returns the code of an error response, or "" for any other response.
func (r Response) GetErrorCode() apperr.Code {
	var failure httpapi.Error
	if r.Status < http.StatusBadRequest || json.Unmarshal(r.Body, &failure) != nil {
		return ""
	}
	return apperr.Code(failure.Code)
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[T any](t testing.TB, response Response) T {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}
