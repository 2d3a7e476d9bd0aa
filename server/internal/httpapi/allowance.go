package httpapi

import (
	"context"

	"pagelark/server/internal/allowance"
)

// getCaller returns the authenticated user with their device's time zone.
func getCaller(ctx context.Context) allowance.Caller {
	user := getUser(ctx)
	return allowance.Caller{UserID: user.ID, IsGuest: user.IsGuest, TimeZone: getTimeZone(ctx)}
}

// GetEntitlement implements GET /entitlement.
func (h *Handlers) GetEntitlement(ctx context.Context, _ GetEntitlementRequestObject) (GetEntitlementResponseObject, error) {
	entitlement, err := allowance.ReadEntitlement(ctx, h.Pool, getUser(ctx).ID, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	return GetEntitlement200JSONResponse(encodeEntitlement(entitlement)), nil
}

// GetAllowances implements GET /allowances.
func (h *Handlers) GetAllowances(ctx context.Context, _ GetAllowancesRequestObject) (GetAllowancesResponseObject, error) {
	status, err := h.Allowances.ReadStatus(ctx, h.Pool, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return GetAllowances200JSONResponse(encodeAllowanceStatus(status)), nil
}

func encodeEntitlement(entitlement allowance.Entitlement) Entitlement {
	return Entitlement{Tier: EntitlementTier(entitlement.Tier), ValidUntil: entitlement.ValidUntil, Source: entitlement.Source}
}

func encodeAllowanceStatus(status allowance.Status) AllowanceStatus {
	return AllowanceStatus{
		Entitlement: encodeEntitlement(status.Entitlement),
		ServerTime:  status.ReadAt,
		ResetsAt:    status.ResetsAt,
		UsedToday: DailyUsage{
			AiMessages:     status.UsedToday[allowance.AIMessages],
			AiSummaries:    status.UsedToday[allowance.AISummaries],
			ArticleImports: status.UsedToday[allowance.ArticleImports],
		},
		LifetimeImports: status.LifetimeImports,
		Granted: GrantTotals{
			SpeedMinutes:   status.Granted[allowance.SpeedMinutes],
			TtsMinutes:     status.Granted[allowance.TTSMinutes],
			AiMessages:     status.Granted[allowance.AIMessages],
			AiSummaries:    status.Granted[allowance.AISummaries],
			ArticleImports: status.Granted[allowance.ArticleImports],
			SpeedBooks:     status.Granted[allowance.SpeedBooks],
		},
		AdFreeUntil:      status.AdFreeUntil,
		RewardsRemaining: status.RewardsRemaining,
	}
}
