package companion

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
)

const maxCompletionBytes = 1 << 20

var errContextOverflow = errors.New("the prompt exceeds the model's context: lower AI_CONTEXT_TOKENS")

// overflowPattern matches llama.cpp's and vLLM's errors, whether "error" is an object or a string.
var overflowPattern = regexp.MustCompile(`(?i)context[ _](size|length|window)|maximum model length|too many tokens`)

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

type chatRequest struct {
	Model       string        `json:"model"`
	Messages    []chatMessage `json:"messages"`
	MaxTokens   int           `json:"max_tokens"`
	Temperature float64       `json:"temperature"`
	Stream      bool          `json:"stream"`
}

// chatChoice leaves out "reasoning" and "reasoning_content", which are not part of the answer.
type chatChoice struct {
	Message      chatMessage `json:"message"`
	FinishReason string      `json:"finish_reason"`
}

// chatClient calls /chat/completions. Its errors never include the response body, which can echo the passage.
type chatClient struct {
	endpoint string
	apiKey   string
}

func (client chatClient) createCompletion(ctx context.Context, payload chatRequest) (chatChoice, error) {
	status, body, err := client.postJSON(ctx, payload)
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	if err != nil {
		return chatChoice{}, fmt.Errorf("call AI_BASE_URL: %w", err)
	}
	var completion struct {
		Choices []chatChoice `json:"choices"`
	}
	if status == http.StatusOK && json.Unmarshal(body, &completion) == nil && len(completion.Choices) > 0 {
		return completion.Choices[0], nil
	}
	if overflowPattern.Match(body) {
		return chatChoice{}, errContextOverflow
	}
	return chatChoice{}, fmt.Errorf("AI_BASE_URL returned status %d and no completion", status)
}

func (client chatClient) postJSON(ctx context.Context, payload chatRequest) (int, []byte, error) {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return 0, nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, client.endpoint, bytes.NewReader(encoded))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if client.apiKey != "" {
		request.Header.Set("Authorization", "Bearer "+client.apiKey)
	}
	response, err := noRedirectClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxCompletionBytes))
	return response.StatusCode, body, err
}

// noRedirectClient sends a passage to the configured address only.
var noRedirectClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}
