package httpapi

import (
	"context"
	"time"

	"pagelark/server/internal/ratelimit"
	"pagelark/server/internal/report"
)

var reportRule = ratelimit.Rule{Name: "reporting", Limit: 20, Window: 24 * time.Hour}

// CreateReport implements POST /reports.
func (h *Handlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	userID := getUser(ctx).ID
	if err := h.Limiter.CountRequest(ctx, reportRule, userID.String()); err != nil {
		return nil, err
	}
	err := report.Insert(ctx, h.Pool, report.Report{
		UserID:    userID,
		Kind:      string(request.Body.Kind),
		Content:   request.Body.Content,
		Reason:    string(request.Body.Reason),
		CreatedAt: h.Clock.Now(),
	})
	if err != nil {
		return nil, err
	}
	return CreateReport204Response{}, nil
}
