package httpapi_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/httpapi"
)

// The operations that need no account. They are listed here so that opening a route is a decision made twice.
var (
	publicOperations = []string{
		"GET /healthz", "GET /readyz",
		"GET /ads/banner", "GET /ads/{creativeId}/image",
		"GET /billing/stores", "POST /billing/apple/notifications", "GET /voices", "GET /voices/{voiceId}/sample",
		"POST /auth/guest", "POST /auth/login", "POST /auth/register", "POST /auth/reset-code", "POST /auth/reset-password",
	}
	accountOnlyPaths = regexp.MustCompile(`^/(account|sync|files)\b`)
	pathParameters   = regexp.MustCompile(`\{\w+\}`)
)

func getRefusal(client *apitest.Client, operation httpapi.Operation) apperr.Code {
	code := client.Send(operation.Route.Method, pathParameters.ReplaceAllString(operation.Route.Path, "x"), nil).GetErrorCode()
	if code == apperr.Unauthorized || code == apperr.AccountRequired {
		return code
	}
	return ""
}

func TestEveryOperationAdmitsOnlyItsCallers(t *testing.T) {
	server := apitest.StartServer(t)
	operations, err := httpapi.LoadOperations()
	require.NoError(t, err)
	account, guest := server.NewAccount(), server.NewGuest()
	deleted := registerReader(t, server)
	deleteAccount(deleted, readerPassword)
	claims := jwt.MapClaims{"sub": account.UserID, "iat": apitest.StartTime.Unix(), "exp": apitest.StartTime.Unix() + 60}
	foreignToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another server's secret"))
	require.NoError(t, err)

	for _, name := range slices.Sorted(maps.Keys(operations)) {
		operation := operations[name]
		t.Run(name, func(t *testing.T) {
			var expectedForStranger, expectedForGuest apperr.Code
			if !slices.Contains(publicOperations, name) {
				expectedForStranger = apperr.Unauthorized
			}
			if operation.Access == httpapi.AccessAccount || accountOnlyPaths.MatchString(operation.Route.Path) {
				expectedForGuest = apperr.AccountRequired
			}
			require.Equal(t, expectedForStranger, getRefusal(server.NewClient(""), operation), "no token")
			require.Equal(t, expectedForStranger, getRefusal(server.NewClient(foreignToken), operation), "another secret")
			require.Equal(t, expectedForStranger, getRefusal(deleted, operation), "deleted account")
			require.Equal(t, expectedForGuest, getRefusal(guest, operation), "guest")
			require.Empty(t, getRefusal(account, operation), "account")
		})
	}
}

func TestAnotherAccountReachesNoRecordOrFile(t *testing.T) {
	server := apitest.StartServer(t)
	owner, other := newAccountWithPDF(t, server), server.NewAccount()
	expected := owner.Pull("")

	require.Empty(t, other.Pull("").Records)
	require.Equal(t, apperr.Conflict, other.Send(http.MethodGet, "/sync/pull?since="+expected.Cursor, nil).GetErrorCode())
	require.Equal(t, apperr.NotFound, downloadPDF(other).GetErrorCode())
	require.Equal(t, apperr.NotFound, other.UploadPDF("d1", []byte("replacement")).GetErrorCode())
	other.Push("z", newDocumentDelete(0))

	require.Equal(t, expected, owner.Pull(""))
	require.Equal(t, pdfContent, downloadPDF(owner).Body)
}
