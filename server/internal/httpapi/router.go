package httpapi

import (
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"pagelark/server/internal/apperr"
)

// Config holds the HTTP layer's settings.
type Config struct {
	Port int `env:"PORT" envDefault:"8080"`
	// TrustedProxies lists the peers whose X-Forwarded-For header names the client.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
}

// NewRouter returns the handler for every operation in the contract.
func NewRouter(h *Handlers, config Config) (http.Handler, error) {
	operations, err := LoadOperations()
	if err != nil {
		return nil, err
	}
	router := chi.NewRouter()
	router.Use(h.logRequests, h.recoverPanics, resolveClientAddress(config.TrustedProxies),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"), middleware.SetHeader("Cache-Control", "no-store"))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, apperr.New(apperr.NotFound, "no operation has this path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, apperr.New(apperr.MethodNotAllowed, "no operation has this path and method"))
	})
	strictHandler := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{exposeRequest}, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeBindingError,
		ResponseErrorHandlerFunc: h.writeError,
	})
	HandlerWithOptions(strictHandler, ChiServerOptions{
		BaseRouter:       router.With(h.enforceContract(operations)),
		ErrorHandlerFunc: h.writeBindingError,
	})
	return router, nil
}
