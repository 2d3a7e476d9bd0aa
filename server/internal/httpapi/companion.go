package httpapi

import (
	"context"
	"time"

	"pagelark/server/internal/companion"
	"pagelark/server/internal/ratelimit"
)

// Refunded requests cost the caller nothing, so the allowance alone does not bound them.
var askCompanionRule = ratelimit.Rule{Name: "asking the companion", Limit: 60, Window: 10 * time.Minute}

// AskCompanion implements POST /ai.
func (h *Handlers) AskCompanion(ctx context.Context, request AskCompanionRequestObject) (AskCompanionResponseObject, error) {
	caller, body := getCaller(ctx), request.Body
	if err := h.Limiter.CountRequest(ctx, askCompanionRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	prompt := companion.Prompt{Kind: companion.Kind(body.Kind), Passage: body.Passage}
	prompt.IsSelection = body.IsSelection != nil && *body.IsSelection
	if body.Question != nil {
		prompt.Question = *body.Question
	}
	answer, err := h.Companion.Answer(ctx, caller, companion.Request{ID: body.RequestID, DocumentID: body.DocumentID, Prompt: prompt})
	if err != nil {
		return nil, err
	}
	quotations := make([]CompanionQuotation, len(answer.Quotations))
	for index, quotation := range answer.Quotations {
		quotations[index] = CompanionQuotation{Text: quotation.Text, Offset: quotation.Offset}
	}
	return AskCompanion200JSONResponse{
		Source: CompanionAnswerSource(answer.Source), Text: answer.Text, Quotations: quotations, IsTruncated: answer.IsTruncated,
	}, nil
}
