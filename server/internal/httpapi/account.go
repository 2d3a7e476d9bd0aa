package httpapi

import (
	"context"
	"time"

	"pagelark/server/internal/ratelimit"
)

var guestCreationRule = ratelimit.Rule{Name: "guest creation", Limit: 20, Window: time.Hour}

// CreateGuest implements POST /auth/guest.
func (h *Handlers) CreateGuest(ctx context.Context, _ CreateGuestRequestObject) (CreateGuestResponseObject, error) {
	if err := h.Limiter.CountRequest(ctx, guestCreationRule, getClientAddress(ctx)); err != nil {
		return nil, err
	}
	token, err := h.Accounts.CreateGuest(ctx)
	if err != nil {
		return nil, err
	}
	return CreateGuest200JSONResponse{Token: token}, nil
}
