package httpapi_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/article/articletest"
	"pagelark/server/internal/httpapi"
)

func allowLoopbackArticles(_ *app.Config, dependencies *app.Dependencies) {
	dependencies.ArticleAddressPolicy = netip.Addr.IsLoopback
}

func startArticleSite(t testing.TB, handler http.HandlerFunc) string {
	return articletest.StartSite(t, map[string]http.HandlerFunc{"/": handler}) + "/lighthouse-lenses"
}

// startImportFixture returns an API, a guest, and the URL of an article.
func startImportFixture(t *testing.T) (*apitest.Server, *apitest.Client, string) {
	server := apitest.StartServer(t, allowLoopbackArticles)
	return server, server.NewGuest(), startArticleSite(t, articletest.ServeHTML(articletest.CreateNewsPage(3)))
}

func sendArticleFetch(client *apitest.Client, url string) apitest.Response {
	return client.Send(http.MethodPost, "/articles/fetch", map[string]string{"url": url})
}

func fetchImportID(t testing.TB, client *apitest.Client, url string) uuid.UUID {
	return apitest.Decode[httpapi.FetchedArticle](t, sendArticleFetch(client, url)).ImportID
}

func sendImportCommit(client *apitest.Client, importID uuid.UUID) apitest.Response {
	return client.Send(http.MethodPost, fmt.Sprintf("/articles/imports/%s/commit", importID), nil)
}

func readImportCount(t *testing.T, client *apitest.Client) int {
	return apitest.Decode[httpapi.AllowanceStatus](t, client.Send(http.MethodGet, "/allowances", nil)).LifetimeImports
}

// commitConcurrently returns the status of each commit.
func commitConcurrently(client *apitest.Client, importIDs ...uuid.UUID) []int {
	statuses := make([]int, len(importIDs))
	var group sync.WaitGroup
	for index, importID := range importIDs {
		group.Go(func() { statuses[index] = sendImportCommit(client, importID).Status })
	}
	group.Wait()
	return statuses
}

func TestFetchArticleReturnsBlocksInUTF16Offsets(t *testing.T) {
	const paragraph = "The 🌊 rose over the harbour wall twice in one night, and the keeper wrote both times in the log."
	url := startArticleSite(t, articletest.ServeHTML("<title>Tides</title><article><p>"+paragraph+"</p><ol><li>Noon</li></ol></article>"))

	actual := apitest.Decode[httpapi.FetchedArticle](t, sendArticleFetch(apitest.StartServer(t, allowLoopbackArticles).NewGuest(), url))

	assert.Equal(t, httpapi.FetchedArticle{
		ImportID: actual.ImportID, URL: url, Title: "Tides", SiteName: "127.0.0.1", Text: paragraph + "\n\nNoon",
		Blocks: []httpapi.ArticleBlock{{Kind: "paragraph", Start: 0, End: 97}, {Kind: "listItem", Start: 99, End: 103, Level: new(1), Ordinal: new(1)}},
	}, actual)
}

func TestFetchArticleRefuses403WithoutCounting(t *testing.T) {
	guest := apitest.StartServer(t, allowLoopbackArticles).NewGuest()
	response := sendArticleFetch(guest, startArticleSite(t, articletest.ServeStatus(http.StatusForbidden)))
	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Equal(t, apperr.Paywall, response.GetErrorCode())
	assert.Zero(t, readImportCount(t, guest))
}

func TestFetchArticleRefusesLoopbackByDefault(t *testing.T) {
	url := startArticleSite(t, func(http.ResponseWriter, *http.Request) { t.Error("the site received a request") })
	assert.Equal(t, apperr.NonPublicAddress, sendArticleFetch(apitest.StartServer(t).NewGuest(), url).GetErrorCode())
}

func TestFetchArticleLogsNoURL(t *testing.T) {
	server, guest, url := startImportFixture(t)
	fetchImportID(t, guest, url)
	require.Equal(t, apperr.UpstreamFailed, sendArticleFetch(guest, strings.Replace(url, "http:", "https:", 1)).GetErrorCode())
	assert.NotContains(t, server.GetLog(), "lighthouse")
	assert.NotContains(t, server.GetLog(), strings.Split(url, "/")[2])
}

func TestFetchArticleLimitsUnsavedFetches(t *testing.T) {
	server, guest, url := startImportFixture(t)
	for range 30 {
		fetchImportID(t, guest, url)
	}
	assert.Equal(t, apperr.RateLimited, sendArticleFetch(guest, url).GetErrorCode())
	server.Clock.Advance(time.Hour)
	assert.Equal(t, http.StatusOK, sendArticleFetch(guest, url).Status)
}

func TestFetchArticleRefusesThirdStandardImport(t *testing.T) {
	_, guest, url := startImportFixture(t)
	commitConcurrently(guest, fetchImportID(t, guest, url), fetchImportID(t, guest, url))
	assert.Equal(t, apperr.LimitReached, sendArticleFetch(guest, url).GetErrorCode())
}

func TestImportCountsOnlyWhenCommitted(t *testing.T) {
	_, guest, url := startImportFixture(t)
	importID := fetchImportID(t, guest, url)
	require.Zero(t, readImportCount(t, guest))
	require.Equal(t, http.StatusNoContent, sendImportCommit(guest, importID).Status)
	assert.Equal(t, 1, readImportCount(t, guest))
}

func TestRepeatedCommitCountsOnce(t *testing.T) {
	_, guest, url := startImportFixture(t)
	importID := fetchImportID(t, guest, url)
	assert.Equal(t, []int{204, 204, 204}, commitConcurrently(guest, importID, importID, importID))
	assert.Equal(t, 1, readImportCount(t, guest))
}

func TestTwoCommitsWithOneImportLeftAcceptOne(t *testing.T) {
	_, guest, url := startImportFixture(t)
	sendImportCommit(guest, fetchImportID(t, guest, url))
	assert.ElementsMatch(t, []int{204, 402}, commitConcurrently(guest, fetchImportID(t, guest, url), fetchImportID(t, guest, url)))
	assert.Equal(t, 2, readImportCount(t, guest))
}

func TestCommitAfterSignInCountsForAccount(t *testing.T) {
	server, guest, url := startImportFixture(t)
	account := server.NewAccount()
	sendImportCommit(account, fetchImportID(t, guest, url))
	assert.Equal(t, 1, readImportCount(t, account))
}

func TestCommitRefusesExpiredImport(t *testing.T) {
	server, guest, url := startImportFixture(t)
	importID := fetchImportID(t, guest, url)
	server.Clock.Advance(7 * 24 * time.Hour)
	assert.Equal(t, apperr.NotFound, sendImportCommit(guest, importID).GetErrorCode())
}

// BenchmarkImportArticle measures a fetch and its commit through the API, for a usual page and one ten times its size.
func BenchmarkImportArticle(b *testing.B) {
	for _, paragraphCount := range []int{20, 200} {
		b.Run(fmt.Sprintf("paragraphs=%d", paragraphCount), func(b *testing.B) {
			server := apitest.StartServer(b, allowLoopbackArticles)
			page := articletest.CreateNewsPage(paragraphCount)
			url := startArticleSite(b, articletest.ServeHTML(page))
			b.SetBytes(int64(len(page)))
			for b.Loop() {
				b.StopTimer()
				account := server.NewAccount()
				b.StartTimer()
				require.Equal(b, http.StatusNoContent, sendImportCommit(account, fetchImportID(b, account, url)).Status)
			}
		})
	}
}
