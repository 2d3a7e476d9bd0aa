package article

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestResolveURLRefusesOtherURLs(t *testing.T) {
	for _, reference := range []string{"", "example.org/a", "ftp://example.org/a", "file:///a", "javascript:void(0)", "https://", "https://:80/",
		"https://example.org/" + strings.Repeat("a", maxURLBytes)} {
		_, err := resolveURL(&url.URL{}, reference)
		assert.ErrorIs(t, err, ErrInvalidURL, "reference=%.40q", reference)
	}
}

func TestResolveURLNormalizesReference(t *testing.T) {
	base := &url.URL{Scheme: "https", Host: "example.org", Path: "/news/today"}
	for reference, expected := range map[string]string{
		" HTTPS://example.org/a#part ":    "https://example.org/a",
		"https://name:secret@example.org": "https://example.org",
		"tides?q=high water":              "https://example.org/news/tides?q=high%20water",
		"/marée":                          "https://example.org/mar%C3%A9e",
	} {
		actual, err := resolveURL(base, reference)
		require.NoError(t, err)
		assert.Equal(t, expected, actual.String())
	}
}

func FuzzResolveURL(f *testing.F) {
	for _, seed := range []string{"https://a:b@example.org/a?b c#d", "//example.org", "../a", "http://[::1]:80/%zz", "mailto:a@example.org"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, reference string) {
		if target, err := resolveURL(&url.URL{Scheme: "https", Host: "example.org"}, reference); err == nil {
			assert.Contains(t, []string{"http", "https"}, target.Scheme)
			assert.NotEmpty(t, target.Hostname())
			assert.Nil(t, target.User)
		}
	})
}
