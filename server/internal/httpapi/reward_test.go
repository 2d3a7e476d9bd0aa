package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/httpapi"
)

func requestOffer(client *apitest.Client, kind string) apitest.Response {
	return client.Send(http.MethodPost, "/rewards/offers", map[string]string{"kind": kind})
}

func redeemToken(client *apitest.Client, token string) apitest.Response {
	return client.Send(http.MethodPost, "/rewards/redeem", httpapi.RedemptionRequest{Token: token, Streak: 6})
}

func readAllowances(t *testing.T, client *apitest.Client) httpapi.AllowanceStatus {
	return apitest.Decode[httpapi.AllowanceStatus](t, client.Send(http.MethodGet, "/allowances", nil))
}

// startOffer returns a guest that holds a token for speed minutes, issued elapsed ago.
func startOffer(t *testing.T, elapsed time.Duration) (*apitest.Server, *apitest.Client, string) {
	t.Parallel()
	server := apitest.StartServer(t)
	guest := server.NewGuest()
	offer := apitest.Decode[httpapi.RewardOffer](t, requestOffer(guest, "speedMinutes"))
	server.Clock.Advance(elapsed)
	return server, guest, offer.Token
}

func TestRedemptionGrantsMinutesUntilLocalMidnight(t *testing.T) {
	_, guest, token := startOffer(t, 15*time.Second)
	guest.Header.Set("X-Time-Zone", "Europe/Berlin")

	actual := apitest.Decode[httpapi.Redemption](t, redeemToken(guest, token))

	require.Equal(t, 16, actual.Grant.Amount)
	require.Equal(t, "2026-03-10T23:00:00Z", actual.Grant.ExpiresAt.UTC().Format(time.RFC3339))
	require.Equal(t, httpapi.GrantTotals{SpeedMinutes: 16}, actual.Allowances.Granted)
}

func TestEarlyRedemptionGrantsNothing(t *testing.T) {
	_, guest, token := startOffer(t, 14*time.Second)
	require.Equal(t, apperr.Conflict, redeemToken(guest, token).GetErrorCode())
	require.Zero(t, readAllowances(t, guest).Granted)
}

func TestLateRedemptionGrantsNothing(t *testing.T) {
	_, guest, token := startOffer(t, time.Hour+time.Second)
	require.Equal(t, apperr.InvalidRewardToken, redeemToken(guest, token).GetErrorCode())
	require.Zero(t, readAllowances(t, guest).Granted)
}

func TestAnotherUsersTokenGrantsNothing(t *testing.T) {
	server, _, token := startOffer(t, time.Minute)
	otherGuest := server.NewGuest()
	require.Equal(t, apperr.InvalidRewardToken, redeemToken(otherGuest, token).GetErrorCode())
	require.Zero(t, readAllowances(t, otherGuest).Granted)
}

func TestConcurrentRedemptionsGiveOneGrant(t *testing.T) {
	_, guest, token := startOffer(t, time.Minute)
	responses := make([]apitest.Response, 50)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = redeemToken(guest, token) })
	}
	group.Wait()

	expected := apitest.Decode[httpapi.Redemption](t, responses[0]).Grant
	for _, response := range responses {
		require.Equal(t, expected, apitest.Decode[httpapi.Redemption](t, response).Grant)
	}
	require.Equal(t, 16, readAllowances(t, guest).Granted.SpeedMinutes)
}

func TestRetryAfterExpiryReturnsTheSameGrant(t *testing.T) {
	server, guest, token := startOffer(t, time.Minute)
	expected := apitest.Decode[httpapi.Redemption](t, redeemToken(guest, token)).Grant
	server.Clock.Advance(2 * time.Hour)
	require.NoError(t, server.Handlers.Rewards.DeleteExpiredTokens(t.Context()))
	require.Equal(t, expected, apitest.Decode[httpapi.Redemption](t, redeemToken(guest, token)).Grant)
}

func TestExpiredRewardTokensAreDeleted(t *testing.T) {
	server, _, _ := startOffer(t, 26*time.Hour)
	require.NoError(t, server.Handlers.Rewards.DeleteExpiredTokens(t.Context()))
	var tokenCount int
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT count(*) FROM reward_tokens`).Scan(&tokenCount))
	require.Zero(t, tokenCount)
}

func TestRewardCapRefusesOffersAndOutstandingTokens(t *testing.T) {
	server, guest, token := startOffer(t, time.Minute)
	for range 20 {
		offer := apitest.Decode[httpapi.RewardOffer](t, requestOffer(guest, "speedBooks"))
		server.Clock.Advance(time.Minute)
		require.Equal(t, http.StatusOK, redeemToken(guest, offer.Token).Status)
	}
	require.Equal(t, apperr.RewardCapReached, requestOffer(guest, "speedBooks").GetErrorCode())
	require.Equal(t, apperr.RewardCapReached, redeemToken(guest, token).GetErrorCode())
}

func TestPremiumUserGetsNoRewardedAd(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	subscriber := server.NewAccount()
	require.NoError(t, allowance.SetEntitlement(t.Context(), server.Pool, subscriber.UserID, apitest.StartTime.Add(time.Hour), "apple"))
	require.Equal(t, apperr.NotFound, requestOffer(subscriber, "adFree").GetErrorCode())
}

func TestNewUserIsStandard(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t).NewGuest().Send(http.MethodGet, "/entitlement", nil)
	require.JSONEq(t, `{"tier": "standard", "validUntil": null, "source": ""}`, string(response.Body))
}

func TestBannerImageIsServedFromTheAdDirectory(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	image := []byte("\x89PNG\r\n\x1a\n")
	creative := `{"advertiser": "Harbour Books", "headline": "Spring list", "body": "New.", "action": "Browse", "image": "a.png"}`
	require.NoError(t, os.WriteFile(filepath.Join(directory, "spring list.json"), []byte(creative), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "a.png"), image, 0o600))
	client := apitest.StartServer(t, func(config *app.Config, _ *app.Dependencies) {
		config.Reward.AdDirectory = directory
	}).NewClient("")

	banner := apitest.Decode[httpapi.AdCreative](t, client.Send(http.MethodGet, "/ads/banner", nil))
	response := client.Send(http.MethodGet, *banner.ImagePath, nil)

	require.Equal(t, "image/png", response.Header.Get("Content-Type"))
	require.Equal(t, image, response.Body)
}

func TestReportIsStoredWithoutNULCharacters(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	response := server.NewGuest().Send(http.MethodPost, "/reports",
		httpapi.Report{Kind: "aiAnswer", Content: "It's\x00 wrong", Reason: "inaccurate"})
	require.Equal(t, http.StatusNoContent, response.Status)

	var actual string
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT content FROM reports`).Scan(&actual))
	require.Equal(t, "It's wrong", actual)
}
