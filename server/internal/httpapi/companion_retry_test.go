package httpapi_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/companion"
)

// startAbandonedRequest sends body, and leaves its attempt neither completed nor failed, as a crash does.
func startAbandonedRequest(t *testing.T, body map[string]any, laterCalls ...engineFunc) (*apitest.Server, *apitest.Client) {
	started := make(chan struct{})
	stall := func(ctx context.Context) (companion.Answer, error) {
		close(started)
		<-t.Context().Done()
		return failAnswer(ctx)
	}
	server := apitest.StartServer(t, withEngineCalls(append([]engineFunc{stall}, laterCalls...)...))
	client := server.NewGuest()
	request := newAIRequest(t.Context(), server, client, body)
	go http.DefaultClient.Do(request) //nolint:errcheck,bodyclose // The request fails when the test ends.
	<-started
	return server, client
}

func TestAIRefundsAnAttemptThatNeverEnds(t *testing.T) {
	t.Parallel()
	server, client := startAbandonedRequest(t, newQuestionBody())
	require.Equal(t, 1, readAIUsage(t, client).AiMessages)
	server.Clock.Advance(35 * time.Second)
	require.Zero(t, readAIUsage(t, client).AiMessages)
}

func TestAIChargesTheAnsweredRetryOfAnAttemptThatNeverEnds(t *testing.T) {
	t.Parallel()
	for _, retryDelay := range []time.Duration{time.Second, time.Minute} {
		t.Run(retryDelay.String(), func(t *testing.T) {
			body := newQuestionBody()
			server, client := startAbandonedRequest(t, body, generateAnswer)
			server.Clock.Advance(retryDelay)
			require.Equal(t, http.StatusOK, askCompanion(client, body).Status)
			server.Clock.Advance(time.Hour)
			require.Equal(t, 1, readAIUsage(t, client).AiMessages)
		})
	}
}

func TestAIKeepsTheChargeForAnAnswerWhoseRetryFails(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, withEngineCalls(generateAnswer, failAnswer))
	client, body := server.NewGuest(), newQuestionBody()
	askCompanion(client, body)
	askCompanion(client, body)
	server.Clock.Advance(time.Hour)
	require.Equal(t, 1, readAIUsage(t, client).AiMessages)
}

func TestAIChargesARetriedRequestAtMostOnce(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name          string
		first, retry  engineFunc
		expectedUsage int
	}{
		{"answered twice", generateAnswer, generateAnswer, 1},
		{"failed, then answered", failAnswer, generateAnswer, 1},
		{"failed twice", failAnswer, failAnswer, 0},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			client, body := apitest.StartServer(t, withEngineCalls(testCase.first, testCase.retry)).NewGuest(), newQuestionBody()
			askCompanion(client, body)
			require.Contains(t, []int{http.StatusOK, http.StatusBadGateway}, askCompanion(client, body).Status)
			require.Equal(t, testCase.expectedUsage, readAIUsage(t, client).AiMessages)
		})
	}
}

func TestAIKeepsTheChargeWhenTheFirstAttemptFailsAfterItsRetryIsAnswered(t *testing.T) {
	t.Parallel()
	var client *apitest.Client
	body := newQuestionBody()
	retryStatus := make(chan int, 1)
	client = apitest.StartServer(t, withEngineCalls(func(ctx context.Context) (companion.Answer, error) {
		retryStatus <- askCompanion(client, body).Status
		return failAnswer(ctx)
	}, generateAnswer)).NewGuest()
	askCompanion(client, body)
	require.Equal(t, http.StatusOK, <-retryStatus)
	require.Equal(t, 1, readAIUsage(t, client).AiMessages)
}

func TestAIRefusesASecondRetry(t *testing.T) {
	t.Parallel()
	client, body := apitest.StartServer(t).NewGuest(), newQuestionBody()
	askCompanion(client, body)
	askCompanion(client, body)
	require.Equal(t, apperr.Conflict, askCompanion(client, body).GetErrorCode())
}

func TestAIRefusesARequestIDWithAnotherRequest(t *testing.T) {
	t.Parallel()
	client := newPremiumAIClient(t, apitest.StartServer(t))
	for _, field := range []string{"question", "passage", "documentId"} {
		body := newQuestionBody()
		require.Equal(t, http.StatusOK, askCompanion(client, body).Status)
		body[field] = "changed"
		require.Equal(t, apperr.Conflict, askCompanion(client, body).GetErrorCode(), field)
	}
}

func TestAIChargesARequestIDAgainAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, body := server.NewGuest(), newQuestionBody()
	askCompanion(client, body)
	server.Clock.Advance(24 * time.Hour)
	askCompanion(client, body)
	require.Equal(t, 1, readAIUsage(t, client).AiMessages)
}
