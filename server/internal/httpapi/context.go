package httpapi

import (
	"context"
	"net/http"
	"time"
	_ "time/tzdata" // Zones must not depend on the host's files.

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"pagelark/server/internal/account"
)

const (
	timeZoneHeader     = "X-Time-Zone"
	renewedTokenHeader = "X-Renewed-Token"
)

type (
	userKey    struct{}
	requestKey struct{}
)

// getUser returns the authenticated user. It panics in an operation whose security is empty.
func getUser(ctx context.Context) account.User {
	return ctx.Value(userKey{}).(account.User)
}

// getHTTPRequest returns the underlying request, for responses that need it, such as ranges and upgrades.
func getHTTPRequest(ctx context.Context) *http.Request {
	return ctx.Value(requestKey{}).(*http.Request)
}

// getTimeZone returns the device's time zone, or UTC when the header is absent or unknown.
func getTimeZone(ctx context.Context) *time.Location {
	location, err := time.LoadLocation(getHTTPRequest(ctx).Header.Get(timeZoneHeader))
	if err != nil || location == time.Local {
		return time.UTC
	}
	return location
}

// getClientAddress returns the client's IPv4 address or IPv6 /64 prefix, as a rate-limit key.
func getClientAddress(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

func exposeRequest(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		return next(context.WithValue(ctx, requestKey{}, r), w, r, request)
	}
}
