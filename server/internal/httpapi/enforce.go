package httpapi

import (
	"context"
	"errors"
	"net/http"
	"os"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"pagelark/server/internal/apperr"
)

// errorWriteTimeout leaves time to send the error after an operation's deadline.
const errorWriteTimeout = 5 * time.Second

// enforceContract applies the matched operation's timeout, security, body limit and schemas, in that order.
func (h *Handlers) enforceContract(operations map[string]Operation) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			operation := operations[r.Method+" "+getRoutePattern(r)]
			if operation.timeout > 0 {
				ctx, cancel := context.WithTimeout(r.Context(), operation.timeout)
				defer cancel()
				r = r.WithContext(ctx)
				setConnectionDeadlines(w, r, time.Now().Add(operation.timeout))
			}
			ctx, err := h.authorize(w, r, operation.Access)
			if err == nil {
				r = r.WithContext(ctx)
				err = validateRequest(w, r, operation)
			}
			if err != nil {
				h.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// setConnectionDeadlines ignores errors: they mean that the connection is closed, which the next read reports.
func setConnectionDeadlines(w http.ResponseWriter, r *http.Request, deadline time.Time) {
	controller := http.NewResponseController(w)
	if r.ContentLength != 0 {
		_ = controller.SetReadDeadline(deadline)
	}
	_ = controller.SetWriteDeadline(deadline.Add(errorWriteTimeout))
}

// authorize returns the request's context with its user, when access needs one.
func (h *Handlers) authorize(w http.ResponseWriter, r *http.Request, access Access) (context.Context, error) {
	if access == AccessPublic {
		return r.Context(), nil
	}
	user, renewedToken, err := h.Accounts.Authenticate(r.Context(), getBearerToken(r))
	if err != nil {
		return nil, err
	}
	if access == AccessAccount && user.IsGuest {
		return nil, apperr.New(apperr.AccountRequired, "the operation needs an account, and the token is a guest's")
	}
	if renewedToken != "" {
		w.Header().Set(renewedTokenHeader, renewedToken)
	}
	return context.WithValue(r.Context(), userKey{}, user), nil
}

// getBearerToken also reads a WebSocket's subprotocols, the only header that the standard WebSocket API can set.
func getBearerToken(r *http.Request) string {
	if token, ok := strings.CutPrefix(r.Header.Get("Sec-WebSocket-Protocol"), changesProtocol+","); ok {
		return strings.TrimSpace(token)
	}
	return strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
}

func validateRequest(w http.ResponseWriter, r *http.Request, operation Operation) error {
	if r.ContentLength > operation.maxBodyBytes {
		return &http.MaxBytesError{Limit: operation.maxBodyBytes}
	}
	r.Body = http.MaxBytesReader(w, r.Body, operation.maxBodyBytes)

	pathParameters := map[string]string{}
	matched := chi.RouteContext(r.Context()).URLParams
	for index, name := range matched.Keys {
		pathParameters[name] = matched.Values[index]
	}
	// KeepValidatedValue binds the request from the value that was validated, without parsing the body again.
	options := &openapi3filter.Options{ExcludeRequestBody: operation.isUpload, KeepValidatedValue: true}
	options.WithCustomSchemaErrorFunc(describeSchemaError)
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, PathParams: pathParameters, Route: operation.Route, Options: options,
	})
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err == nil || isTooLarge || errors.Is(err, os.ErrDeadlineExceeded) {
		return err
	}
	return apperr.New(apperr.InvalidRequest, "%v", err)
}

// describeSchemaError omits the value and the schema, which the default message prints in full.
func describeSchemaError(err *openapi3.SchemaError) string {
	return "/" + strings.Join(err.JSONPointer(), "/") + ": " + err.Reason
}
