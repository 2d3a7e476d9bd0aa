package httpapi

import (
	"context"
	"errors"
	"time"

	"pagelark/server/internal/billing"
	"pagelark/server/internal/ratelimit"
)

// purchaseSubmissionRule protects the quota of the Google Play Developer API, which every Google upload spends.
var purchaseSubmissionRule = ratelimit.Rule{Name: "purchase submission", Limit: 120, Window: time.Hour}

// ListStores implements GET /billing/stores.
func (h *Handlers) ListStores(context.Context, ListStoresRequestObject) (ListStoresResponseObject, error) {
	return ListStores200JSONResponse{Stores: h.Billing.ListStores()}, nil
}

// SubmitPurchase implements POST /billing/purchases.
func (h *Handlers) SubmitPurchase(ctx context.Context, request SubmitPurchaseRequestObject) (SubmitPurchaseResponseObject, error) {
	userID := getUser(ctx).ID
	if err := h.Limiter.CountRequest(ctx, purchaseSubmissionRule, userID.String()); err != nil {
		return nil, err
	}
	if err := h.Billing.SubmitPurchase(ctx, userID, billing.Store(request.Body.Store), request.Body.Proof); err != nil {
		h.logBillingRefusal(ctx, err)
		return nil, err
	}
	return SubmitPurchase204Response{}, nil
}

// ReceiveAppleNotification implements POST /billing/apple/notifications.
func (h *Handlers) ReceiveAppleNotification(ctx context.Context, request ReceiveAppleNotificationRequestObject) (ReceiveAppleNotificationResponseObject, error) {
	if err := h.Billing.ApplyAppleNotification(ctx, request.Body.SignedPayload); err != nil {
		h.logBillingRefusal(ctx, err)
		return nil, err
	}
	return ReceiveAppleNotification204Response{}, nil
}

// logBillingRefusal records the cause, which the client does not see and which is often a wrong setting.
func (h *Handlers) logBillingRefusal(ctx context.Context, err error) {
	if errors.Is(err, billing.ErrPurchaseInvalid) || errors.Is(err, billing.ErrStoreUnavailable) {
		h.Logger.WarnContext(ctx, "purchase refused", "error", err)
	}
}
