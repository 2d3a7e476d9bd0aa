package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"net/url"
	"os"

	"pagelark/server/internal/apperr"
)

var statusByCode = map[apperr.Code]int{
	apperr.InvalidRequest:     http.StatusBadRequest,
	apperr.Unauthorized:       http.StatusUnauthorized,
	apperr.InvalidCredentials: http.StatusForbidden,
	apperr.AccountRequired:    http.StatusForbidden,
	apperr.PremiumRequired:    http.StatusForbidden,
	apperr.NotFound:           http.StatusNotFound,
	apperr.MethodNotAllowed:   http.StatusMethodNotAllowed,
	apperr.RequestTimeout:     http.StatusRequestTimeout,
	apperr.Conflict:           http.StatusConflict,
	apperr.TooLarge:           http.StatusRequestEntityTooLarge,
	apperr.RateLimited:        http.StatusTooManyRequests,
	apperr.Internal:           http.StatusInternalServerError,
	apperr.UpstreamFailed:     http.StatusBadGateway,
	apperr.Unavailable:        http.StatusServiceUnavailable,
	apperr.Timeout:            http.StatusGatewayTimeout,

	// Sync
	apperr.QuotaExceeded: http.StatusRequestEntityTooLarge,

	// Allowances and rewards
	apperr.LimitReached:         http.StatusPaymentRequired,
	apperr.GuestBudgetExhausted: http.StatusTooManyRequests,
	apperr.RewardCapReached:     http.StatusTooManyRequests,
	apperr.InvalidRewardToken:   http.StatusUnprocessableEntity,

	// Articles
	apperr.Paywall:            http.StatusUnprocessableEntity,
	apperr.UnsupportedContent: http.StatusUnprocessableEntity,
	apperr.InvalidURL:         http.StatusUnprocessableEntity,
	apperr.NonPublicAddress:   http.StatusUnprocessableEntity,
	apperr.PageNotFound:       http.StatusUnprocessableEntity,
	apperr.TooManyRedirects:   http.StatusUnprocessableEntity,
	apperr.PageTooLarge:       http.StatusUnprocessableEntity,
	apperr.PageTooComplex:     http.StatusUnprocessableEntity,
	apperr.ContentIsPDF:       http.StatusUnprocessableEntity,
	apperr.ScriptsRequired:    http.StatusUnprocessableEntity,
	apperr.NoArticle:          http.StatusUnprocessableEntity,

	// Billing
	apperr.InvalidPurchase: http.StatusUnprocessableEntity,
}

// writeError sends err as {code, message}. The text of an unexpected error goes to the log, not to the client.
func (h *Handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	failure := classifyError(r, err)
	if failure.Code == apperr.Internal {
		// The text of a url.Error includes the URL, which the log must not hold.
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		h.Logger.ErrorContext(r.Context(), "request failed", "route", getRoutePattern(r), "error", err)
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusByCode[failure.Code])
	_ = json.NewEncoder(w).Encode(Error{Code: string(failure.Code), Message: failure.Message})
}

func (h *Handlers) writeBindingError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, apperr.New(apperr.InvalidRequest, "%v", err))
}

func classifyError(r *http.Request, err error) *apperr.Error {
	if failure, ok := errors.AsType[*apperr.Error](err); ok {
		return failure
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperr.New(apperr.TooLarge, "the request body exceeds %d bytes", tooLarge.Limit)
	}
	switch {
	case errors.Is(err, context.DeadlineExceeded):
		return apperr.New(apperr.Timeout, "the operation exceeded its timeout")
	case errors.Is(err, os.ErrDeadlineExceeded), r.Context().Err() != nil:
		return apperr.New(apperr.RequestTimeout, "the client was too slow, or closed the connection")
	default:
		return apperr.New(apperr.Internal, "internal server error")
	}
}
