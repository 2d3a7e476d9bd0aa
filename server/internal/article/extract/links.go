package extract

import (
	"net/url"
	"regexp"
	"strings"

	"golang.org/x/net/publicsuffix"
)

// sharingURLPattern matches the endpoints behind share buttons.
var sharingURLPattern = regexp.MustCompile(`(?i)/(sharer?|shareArticle|intent|submit|pin/create)\b`)

// getDomain returns the registrable domain of an absolute URL, or "".
func getDomain(rawURL string) string {
	parsed, err := url.Parse(strings.TrimSpace(rawURL))
	if err != nil {
		return ""
	}
	domain, _ := publicsuffix.EffectiveTLDPlusOne(strings.ToLower(parsed.Hostname()))
	return domain
}

// isExternalReference reports whether href cites another site. It is false when siteDomain is unknown.
func isExternalReference(href, siteDomain string) bool {
	if siteDomain == "" || !strings.HasPrefix(href, "http") {
		return false
	}
	return getDomain(href) != siteDomain && !sharingURLPattern.MatchString(href)
}
