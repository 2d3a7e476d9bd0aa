package httpapi_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/companion"
	"pagelark/server/internal/httpapi"
)

const companionPassage = "The lighthouse stands on granite. The lamp burns paraffin.\n\nThe fleet lands herring."

type engineFunc func(context.Context) (companion.Answer, error)

func (engine engineFunc) Answer(ctx context.Context, _ companion.Prompt) (companion.Answer, error) {
	return engine(ctx)
}

func generateAnswer(context.Context) (companion.Answer, error) {
	return companion.Answer{Source: companion.Generated, Text: "Herring."}, nil
}

func failAnswer(context.Context) (companion.Answer, error) {
	return companion.Answer{}, errors.New("connection refused")
}

// withEngineCalls answers the first request with the first call, the second with the second, and so on.
func withEngineCalls(calls ...engineFunc) apitest.Option {
	queue := make(chan engineFunc, len(calls))
	for _, call := range calls {
		queue <- call
	}
	close(queue)
	return func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.CompanionEngine = engineFunc(func(ctx context.Context) (companion.Answer, error) { return (<-queue)(ctx) })
	}
}

func newQuestionBody() map[string]any {
	return map[string]any{
		"requestId": uuid.New(), "documentId": "document", "kind": "question",
		"passage": companionPassage, "question": "What does the fleet land?",
	}
}

func newSummaryBody() map[string]any {
	return map[string]any{"requestId": uuid.New(), "documentId": "document", "kind": "summary", "passage": companionPassage}
}

func askCompanion(client *apitest.Client, body map[string]any) apitest.Response {
	return client.Send(http.MethodPost, "/ai", body)
}

// newAIRequest returns a request that ends with ctx.
func newAIRequest(ctx context.Context, server *apitest.Server, client *apitest.Client, body map[string]any) *http.Request {
	encoded, _ := json.Marshal(body)
	request, _ := http.NewRequestWithContext(ctx, http.MethodPost, server.URL+"/ai", bytes.NewReader(encoded))
	request.Header = http.Header{"Authorization": {"Bearer " + client.Token}, "Content-Type": {"application/json"}}
	return request
}

func readAIUsage(t testing.TB, client *apitest.Client) httpapi.DailyUsage {
	return apitest.Decode[httpapi.AllowanceStatus](t, client.Send(http.MethodGet, "/allowances", nil)).UsedToday
}

func newPremiumAIClient(t testing.TB, server *apitest.Server) *apitest.Client {
	client := server.NewAccount()
	require.NoError(t, allowance.SetEntitlement(t.Context(), server.Pool, client.UserID, apitest.StartTime.AddDate(100, 0, 0), "test"))
	return client
}

func TestAIAnswersWithQuotationsAndChargesOneMessage(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewGuest()
	actual := apitest.Decode[httpapi.CompanionAnswer](t, askCompanion(client, newQuestionBody()))
	require.Equal(t, []httpapi.CompanionQuotation{{Text: "The fleet lands herring.", Offset: 60}}, actual.Quotations)
	require.Equal(t, httpapi.DailyUsage{AiMessages: 1}, readAIUsage(t, client))
}

func TestAISummaryUsesOnlyTheSummaryCounter(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	require.Equal(t, apperr.LimitReached, askCompanion(server.NewGuest(), newSummaryBody()).GetErrorCode())
	client := newPremiumAIClient(t, server)
	require.Equal(t, http.StatusOK, askCompanion(client, newSummaryBody()).Status)
	require.Equal(t, httpapi.DailyUsage{AiSummaries: 1}, readAIUsage(t, client))
}

func TestAIGivesOneAnswerToTwentyRequestsForTheLastMessage(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewGuest()
	var mutex sync.Mutex
	var group sync.WaitGroup
	actual := map[int]int{}
	for range 20 {
		group.Go(func() {
			status := askCompanion(client, newQuestionBody()).Status
			mutex.Lock()
			defer mutex.Unlock()
			actual[status]++
		})
	}
	group.Wait()
	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPaymentRequired: 19}, actual)
}

func TestAIRefundsAQuestionThatMatchesNothing(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewGuest()
	body := newQuestionBody()
	body["question"] = "Who won the cup?"
	require.EqualValues(t, companion.NoMatch, apitest.Decode[httpapi.CompanionAnswer](t, askCompanion(client, body)).Source)
	require.Zero(t, readAIUsage(t, client).AiMessages)
}

func TestAIRefundsAFailure(t *testing.T) {
	t.Parallel()
	expectedCodes := []apperr.Code{apperr.UpstreamFailed, apperr.Timeout, apperr.Internal}
	client := apitest.StartServer(t, withEngineCalls(
		failAnswer,
		func(context.Context) (companion.Answer, error) { return companion.Answer{}, context.DeadlineExceeded },
		func(context.Context) (companion.Answer, error) { panic("engine fault") },
	)).NewGuest()
	for _, expected := range expectedCodes {
		require.Equal(t, expected, askCompanion(client, newQuestionBody()).GetErrorCode())
		require.Zero(t, readAIUsage(t, client).AiMessages)
	}
}

func TestAIRefundsADroppedConnection(t *testing.T) {
	t.Parallel()
	requestContext, disconnect := context.WithCancel(t.Context())
	server := apitest.StartServer(t, withEngineCalls(func(ctx context.Context) (companion.Answer, error) {
		disconnect()
		<-ctx.Done()
		return generateAnswer(ctx)
	}))
	client := server.NewGuest()
	_, err := http.DefaultClient.Do(newAIRequest(requestContext, server, client, newQuestionBody())) //nolint:bodyclose // The request fails.
	require.ErrorIs(t, err, context.Canceled)
	require.Eventually(t, func() bool { return readAIUsage(t, client).AiMessages == 0 }, time.Minute, 10*time.Millisecond)
}

func TestAIChargesNothingWhenTheGuestBudgetIsSpent(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t, func(config *app.Config, _ *app.Dependencies) { config.Allowance.GuestDailyBudget = 0 }).NewGuest()
	require.Equal(t, apperr.GuestBudgetExhausted, askCompanion(client, newQuestionBody()).GetErrorCode())
	require.Zero(t, readAIUsage(t, client).AiMessages)
}

func TestAIValidatesTheRequest(t *testing.T) {
	t.Parallel()
	client := newPremiumAIClient(t, apitest.StartServer(t))
	cases := []struct {
		name, field, value string
		expected           apperr.Code
	}{
		{"12,000 words", "passage", strings.Repeat("tide – ", 12_000), ""},
		{"12,001 words", "passage", strings.Repeat("tide ", 12_001), apperr.TooLarge},
		{"over 200 KB", "passage", strings.Repeat("潮", 67_000), apperr.TooLarge},
		{"blank passage", "passage", " \n", apperr.InvalidRequest},
		{"blank question", "question", " ", apperr.InvalidRequest},
		{"2,000 characters", "question", strings.Repeat("潮", 2000), ""},
		{"2,001 characters", "question", strings.Repeat("a", 2001), apperr.InvalidRequest},
		{"summary with a question", "kind", "summary", apperr.InvalidRequest},
		{"unknown kind", "kind", "poem", apperr.InvalidRequest},
		{"malformed requestId", "requestId", "1", apperr.InvalidRequest},
	}
	for _, testCase := range cases {
		body := newQuestionBody()
		body[testCase.field] = testCase.value
		require.Equal(t, testCase.expected, askCompanion(client, body).GetErrorCode(), testCase.name)
	}
}

func TestAIStoresAndLogsNoText(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, withEngineCalls(failAnswer, generateAnswer))
	client := server.NewGuest()
	askCompanion(client, newQuestionBody())
	askCompanion(client, newQuestionBody())
	var rows string
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT json_agg(ai_requests)::text FROM ai_requests`).Scan(&rows))
	require.NotRegexp(t, `(?i)fleet|herring|document`, rows+server.GetLog())
}
