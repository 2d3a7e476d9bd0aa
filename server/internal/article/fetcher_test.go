package article

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/article/articletest"
)

type routes = map[string]http.HandlerFunc

var serveArticle = articletest.ServeHTML(articletest.CreateNewsPage(3))

func fetchFromLoopback(t *testing.T, rawURL string) (Fetched, error) {
	return NewFetcher(netip.Addr.IsLoopback).FetchArticle(t.Context(), rawURL)
}

func serveRedirect(location string) http.HandlerFunc {
	return http.RedirectHandler(location, http.StatusFound).ServeHTTP
}

func TestFetchFollowsRedirects(t *testing.T) {
	for name, redirect := range (routes{
		"short link":          serveRedirect("/story"),
		"meta refresh":        articletest.ServeHTML(`<meta http-equiv="Refresh" content="0; URL='/story'">`),
		"refresh without url": articletest.ServeHTML(`<meta http-equiv="refresh" content="2,story">`),
	}) {
		t.Run(name, func(t *testing.T) {
			origin := articletest.StartSite(t, routes{"/s": redirect, "/story": serveArticle})
			actual, err := fetchFromLoopback(t, origin+"/s")
			require.NoError(t, err)
			assert.Equal(t, origin+"/story", actual.URL.String())
			assert.Equal(t, articletest.Title, actual.Title)
		})
	}
}

func TestFetchIgnoresRefreshThatIsNoRedirect(t *testing.T) {
	for name, meta := range map[string]string{
		"periodic reload":       `<meta http-equiv="refresh" content="300">`,
		"late move":             `<meta http-equiv="refresh" content="600; url=/missing">`,
		"same page":             `<meta http-equiv="refresh" content="5; url=/story">`,
		"no-script alternative": `<noscript><meta http-equiv="refresh" content="0; url=/missing"></noscript>`,
	} {
		t.Run(name, func(t *testing.T) {
			origin := articletest.StartSite(t, routes{"/story": articletest.ServeHTML(meta + articletest.CreateNewsPage(3))})
			actual, err := fetchFromLoopback(t, origin+"/story")
			require.NoError(t, err)
			assert.Equal(t, articletest.Title, actual.Title)
		})
	}
}

func TestFetchFollowsAtMostTenRedirects(t *testing.T) {
	origin := articletest.StartSite(t, routes{"/0": serveArticle, "/{count}": func(w http.ResponseWriter, r *http.Request) {
		count, _ := strconv.Atoi(r.PathValue("count"))
		serveRedirect(fmt.Sprintf("/%d", count-1))(w, r)
	}})
	_, err := fetchFromLoopback(t, origin+"/10")
	require.NoError(t, err)
	_, err = fetchFromLoopback(t, origin+"/11")
	assert.ErrorIs(t, err, ErrTooManyRedirects)
}

func TestFetchRefusesRedirectToAnotherScheme(t *testing.T) {
	origin := articletest.StartSite(t, routes{"/": serveRedirect("mailto:desk@example.org")})
	_, err := fetchFromLoopback(t, origin)
	assert.ErrorIs(t, err, ErrInvalidURL)
}

func TestFetchSendsNoCookieCredentialOrReferrer(t *testing.T) {
	headers := make(chan http.Header, 1)
	origin := articletest.StartSite(t, routes{
		"/s": func(w http.ResponseWriter, r *http.Request) {
			w.Header().Set("Set-Cookie", "session=1")
			serveRedirect("http://name:secret@"+r.Host+"/story")(w, r)
		},
		"/story": func(w http.ResponseWriter, r *http.Request) {
			headers <- r.Header
			serveArticle(w, r)
		},
	})
	_, err := fetchFromLoopback(t, strings.Replace(origin, "//", "//name:secret@", 1)+"/s")
	require.NoError(t, err)
	assert.Equal(t, http.Header{
		"Accept":          {"text/html,application/xhtml+xml;q=0.9,*/*;q=0.1"},
		"Accept-Encoding": {"gzip"},
		"Connection":      {"close"},
		"User-Agent":      {"Pagelark/1.0 (reading app; fetches one page at a user's request)"},
	}, <-headers)
}

func TestFetchAppliesAddressPolicyToEveryHop(t *testing.T) {
	var storyRequestCount, connectionCount atomic.Int32
	storyOrigin := articletest.StartSite(t, routes{"/": func(http.ResponseWriter, *http.Request) { storyRequestCount.Add(1) }})
	shortOrigin := articletest.StartSite(t, routes{"/": serveRedirect(storyOrigin)})
	allowFirstConnection := func(address netip.Addr) bool { return address.IsLoopback() && connectionCount.Add(1) == 1 }

	_, err := NewFetcher(allowFirstConnection).FetchArticle(t.Context(), shortOrigin)

	assert.ErrorIs(t, err, ErrNonPublicAddress)
	assert.EqualValues(t, 2, connectionCount.Load())
	assert.Zero(t, storyRequestCount.Load())
}

func TestFetchRefusesRedirectToSignInForm(t *testing.T) {
	// The page has enough text to pass for an article, and asks for no password yet.
	signInPage := strings.Replace(articletest.CreateNewsPage(5), "<main>", `<main><input autocomplete="username">`, 1)
	origin := articletest.StartSite(t, routes{"/story": serveRedirect("/account/sign-in?next=/story"), "/account/sign-in": articletest.ServeHTML(signInPage)})
	_, err := fetchFromLoopback(t, origin+"/story")
	assert.ErrorIs(t, err, ErrAccessControlled)
}

func TestFetchAcceptsRedirectToArticleAboutSigningIn(t *testing.T) {
	origin := articletest.StartSite(t, routes{"/s": serveRedirect("/guides/login"), "/guides/login": serveArticle})
	_, err := fetchFromLoopback(t, origin+"/s")
	assert.NoError(t, err)
}

func TestFetchReportsTimeoutOfSilentServer(t *testing.T) {
	origin := articletest.StartSite(t, routes{"/": func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() }})
	ctx, cancel := context.WithTimeout(t.Context(), fetchTimeout/1000)
	defer cancel()
	_, err := NewFetcher(netip.Addr.IsLoopback).FetchArticle(ctx, origin)
	assert.ErrorIs(t, err, ErrTimeout)
}
