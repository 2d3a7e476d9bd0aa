// Package apperr defines the errors that a client may see. Any other error is logged and reported as Internal.
package apperr

import (
	"errors"
	"fmt"
)

// Code identifies a kind of failure. Package httpapi maps each code to an HTTP status.
type Code string

// The codes that the API returns.
const (
	InvalidRequest     Code = "invalid_request"
	Unauthorized       Code = "unauthorized"
	InvalidCredentials Code = "invalid_credentials"
	AccountRequired    Code = "account_required"
	PremiumRequired    Code = "premium_required"
	NotFound           Code = "not_found"
	MethodNotAllowed   Code = "method_not_allowed"
	RequestTimeout     Code = "request_timeout"
	Conflict           Code = "conflict"
	TooLarge           Code = "too_large"
	RateLimited        Code = "rate_limited"
	Internal           Code = "internal"
	UpstreamFailed     Code = "upstream_failed"
	Unavailable        Code = "unavailable"
	Timeout            Code = "timeout"

	// Sync

	QuotaExceeded Code = "quota_exceeded"

	// Allowances and rewards

	LimitReached         Code = "limit_reached"
	GuestBudgetExhausted Code = "guest_budget_exhausted"
	RewardCapReached     Code = "reward_cap_reached"
	InvalidRewardToken   Code = "invalid_reward_token"

	// Articles

	Paywall            Code = "paywall"
	UnsupportedContent Code = "unsupported_content"
	InvalidURL         Code = "invalid_url"
	NonPublicAddress   Code = "non_public_address"
	PageNotFound       Code = "page_not_found"
	TooManyRedirects   Code = "too_many_redirects"
	PageTooLarge       Code = "page_too_large"
	PageTooComplex     Code = "page_too_complex"
	ContentIsPDF       Code = "content_is_pdf"
	ScriptsRequired    Code = "scripts_required"
	NoArticle          Code = "no_article"

	// Billing

	InvalidPurchase Code = "invalid_purchase"
)

// Error is a failure whose code and message are sent to the client.
type Error struct {
	Code    Code
	Message string
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string { return string(e.Code) + ": " + e.Message }

// GetCode returns the code in err's chain: Internal when there is none, and "" when err is nil.
func GetCode(err error) Code {
	if err == nil {
		return ""
	}
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded.Code
	}
	return Internal
}
