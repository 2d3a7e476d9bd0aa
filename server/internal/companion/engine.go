// Package companion answers questions about a passage and summarises it. It stores and logs none of the passage, the
// question or the answer.
package companion

import (
	"context"
	"errors"
	"net/url"
	"time"
)

// Kind is what a request asks for.
type Kind string

// The kinds of request.
const (
	Question Kind = "question"
	Summary  Kind = "summary"
)

// Source says how an answer was produced.
type Source string

// The sources of an answer.
const (
	// Generated text was written by a language model.
	Generated Source = "generated"
	// Extracted text consists of the answer's quotations.
	Extracted Source = "extracted"
	// NoMatch means that the built-in engine found nothing. Such an answer is not charged.
	NoMatch Source = "noMatch"
)

// A Prompt is what an engine reads. Question is empty for a summary.
type Prompt struct {
	Kind     Kind
	Passage  string
	Question string
	// IsSelection is set when the user selected the passage.
	IsSelection bool
}

// An Answer is what an engine returns.
type Answer struct {
	Source     Source
	Text       string
	Quotations []Quotation
	// IsTruncated is set when the model reached its output limit.
	IsTruncated bool
}

// A Quotation is an exact part of the passage, which starts Offset UTF-16 code units into it.
type Quotation struct {
	Text   string
	Offset int
}

// An Engine produces answers.
type Engine interface {
	Answer(ctx context.Context, prompt Prompt) (Answer, error)
}

// Config selects the engine.
type Config struct {
	// BaseURL is the root of an OpenAI-compatible API, such as http://localhost:11434/v1.
	BaseURL string `env:"AI_BASE_URL"`
	Model   string `env:"AI_MODEL"`
	APIKey  string `env:"AI_API_KEY"`
	// ContextTokens defaults to Ollama's context, because Ollama truncates a longer prompt without an error.
	ContextTokens int `env:"AI_CONTEXT_TOKENS" envDefault:"4096"`
	// Timeout limits the wait for the model. The operation's own 25-second limit applies as well.
	Timeout time.Duration `env:"AI_TIMEOUT" envDefault:"25s"`
}

// NewEngine returns the model engine when config names a model, and the built-in engine otherwise.
func NewEngine(config Config) (Engine, error) {
	if config.BaseURL == "" && config.Model == "" {
		return ExtractiveEngine{}, nil
	}
	if config.BaseURL == "" || config.Model == "" {
		return nil, errors.New("AI_BASE_URL and AI_MODEL must be set together")
	}
	baseURL, err := url.Parse(config.BaseURL)
	if err != nil || baseURL.Host == "" || baseURL.Scheme != "http" && baseURL.Scheme != "https" {
		return nil, errors.New("AI_BASE_URL must be an http or https URL, such as http://localhost:11434/v1")
	}
	return newModelEngine(baseURL, config)
}
