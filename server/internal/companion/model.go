package companion

import (
	"context"
	"errors"
	"fmt"
	"net/url"
)

const (
	minContextTokens = 2048
	maxOutputTokens  = 2048
	// A low temperature keeps quotations exact.
	temperature = 0.2
)

var errEmptyAnswer = errors.New("the model's answer is empty")

// modelEngine asks a language model, and keeps only the quotations that are in the passage.
type modelEngine struct {
	client chatClient
	config Config
}

func newModelEngine(baseURL *url.URL, config Config) (Engine, error) {
	if config.ContextTokens < minContextTokens {
		return nil, fmt.Errorf("AI_CONTEXT_TOKENS is %d, and must be at least %d", config.ContextTokens, minContextTokens)
	}
	client := chatClient{endpoint: baseURL.JoinPath("chat/completions").String(), apiKey: config.APIKey}
	return modelEngine{client: client, config: config}, nil
}

// Answer implements Engine.
func (engine modelEngine) Answer(ctx context.Context, prompt Prompt) (Answer, error) {
	ctx, cancel := context.WithTimeout(ctx, engine.config.Timeout)
	defer cancel()
	choice, err := engine.createCompletion(ctx, prompt, engine.config.ContextTokens)
	// Token counts are estimates, so one overflow is worth a second, smaller attempt.
	if errors.Is(err, errContextOverflow) {
		choice, err = engine.createCompletion(ctx, prompt, engine.config.ContextTokens/2)
	}
	if err != nil {
		return Answer{}, err
	}
	answer := parseCompletion(choice.Message.Content, choice.FinishReason == "length", prompt.Passage)
	if answer.Text == "" {
		return Answer{}, fmt.Errorf("%w (truncated: %t)", errEmptyAnswer, answer.IsTruncated)
	}
	return answer, nil
}

func (engine modelEngine) createCompletion(ctx context.Context, prompt Prompt, contextTokens int) (chatChoice, error) {
	outputTokens := min(contextTokens/4, maxOutputTokens)
	messages, err := buildMessages(prompt, contextTokens-outputTokens)
	if err != nil {
		return chatChoice{}, err
	}
	return engine.client.createCompletion(ctx, chatRequest{
		Model: engine.config.Model, Messages: messages, MaxTokens: outputTokens, Temperature: temperature,
	})
}
