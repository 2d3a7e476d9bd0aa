package httpapi

import (
	"context"

	"pagelark/server/internal/apperr"
)

// GetHealth implements GET /healthz.
func (h *Handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

// GetReadiness implements GET /readyz.
func (h *Handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, apperr.New(apperr.Unavailable, "the database is unreachable")
	}
	return GetReadiness204Response{}, nil
}
