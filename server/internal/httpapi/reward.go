package httpapi

import (
	"bytes"
	"context"
	"net/http"
	"net/url"
	"time"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/ratelimit"
	"pagelark/server/internal/reward"
)

var rewardOfferRule = ratelimit.Rule{Name: "requesting a rewarded ad", Limit: 100, Window: time.Hour}

// GetBannerAd implements GET /ads/banner.
func (h *Handlers) GetBannerAd(context.Context, GetBannerAdRequestObject) (GetBannerAdResponseObject, error) {
	return GetBannerAd200JSONResponse(encodeCreative(h.AdCatalog.PickCreative())), nil
}

// GetAdImage implements GET /ads/{creativeId}/image.
func (h *Handlers) GetAdImage(_ context.Context, request GetAdImageRequestObject) (GetAdImageResponseObject, error) {
	image := h.AdCatalog.FindImage(request.CreativeID)
	if image == nil {
		return nil, apperr.New(apperr.NotFound, "creative %q has no image", request.CreativeID)
	}
	return GetAdImage200ImageResponse{
		Body: bytes.NewReader(image), ContentType: http.DetectContentType(image), ContentLength: int64(len(image)),
	}, nil
}

// CreateRewardOffer implements POST /rewards/offers.
func (h *Handlers) CreateRewardOffer(ctx context.Context, request CreateRewardOfferRequestObject) (CreateRewardOfferResponseObject, error) {
	caller := getCaller(ctx)
	if err := h.Limiter.CountRequest(ctx, rewardOfferRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	offer, err := h.Rewards.CreateOffer(ctx, caller, allowance.Kind(request.Body.Kind))
	if err != nil {
		return nil, err
	}
	return CreateRewardOffer200JSONResponse{
		Token: offer.Token, Creative: encodeCreative(offer.Creative), DurationSeconds: int(offer.Duration.Seconds()),
	}, nil
}

// RedeemReward implements POST /rewards/redeem.
func (h *Handlers) RedeemReward(ctx context.Context, request RedeemRewardRequestObject) (RedeemRewardResponseObject, error) {
	caller := getCaller(ctx)
	grant, err := h.Rewards.Redeem(ctx, caller, request.Body.Token, request.Body.Streak)
	if err != nil {
		return nil, err
	}
	status, err := h.Allowances.ReadStatus(ctx, h.Pool, caller)
	if err != nil {
		return nil, err
	}
	return RedeemReward200JSONResponse{
		Grant: RewardGrant{
			ID: grant.ID, Kind: RewardKind(grant.Kind), Amount: grant.Amount, ExpiresAt: grant.ExpiresAt, CreatedAt: grant.CreatedAt,
		},
		Allowances: encodeAllowanceStatus(status),
	}, nil
}

func encodeCreative(creative reward.Creative) AdCreative {
	encoded := AdCreative{
		ID: creative.ID, Advertiser: creative.Advertiser, Headline: creative.Headline, Body: creative.Body, Action: creative.Action,
	}
	if creative.URL != "" {
		encoded.URL = &creative.URL
	}
	if creative.Image != nil {
		encoded.ImagePath = new("/ads/" + url.PathEscape(creative.ID) + "/image")
	}
	return encoded
}
