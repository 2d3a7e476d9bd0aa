package article

import (
	"net/url"
	"regexp"
	"strings"
)

const maxURLBytes = 8192

var (
	gateHostPattern = regexp.MustCompile(`(?i)^(login|signin|auth|sso|id|idp|accounts?|myaccount|consent)\.`)
	gatePathPattern = regexp.MustCompile(`(?i)/(\w+-)?(log[-_]?[io]n|sign[-_]?in|sso|authorize|authwall|sessions?/new|consent)(\.\w+)?(/|$)`)
)

// resolveURL resolves reference against base and accepts only http and https. It drops credentials, which net/http
// would send as an Authorization header.
func resolveURL(base *url.URL, reference string) (*url.URL, error) {
	if len(reference) > maxURLBytes {
		return nil, ErrInvalidURL
	}
	target, err := base.Parse(strings.TrimSpace(reference))
	if err != nil || (target.Scheme != "http" && target.Scheme != "https") || target.Hostname() == "" {
		return nil, ErrInvalidURL
	}
	target.User, target.Fragment, target.RawFragment = nil, "", ""
	// net/url leaves the query as written, and a space would end the request line.
	target.RawQuery = strings.ReplaceAll(target.RawQuery, " ", "%20")
	return target, nil
}

// isGateURL reports whether target is named like a sign-in or consent page.
func isGateURL(target *url.URL) bool {
	return gateHostPattern.MatchString(target.Hostname()) || gatePathPattern.MatchString(target.Path)
}
