package companion

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/clock"
)

// The limits on a passage. The contract limits the question.
const (
	MaxPassageWords = 12_000
	MaxPassageBytes = 200_000
)

// A Request is one question or summary. A retry repeats it with the same ID.
type Request struct {
	ID         uuid.UUID
	DocumentID string
	Prompt     Prompt
}

// Service charges the caller's allowance for each answer that it delivers.
type Service struct {
	pool       *pgxpool.Pool
	clock      clock.Clock
	logger     *slog.Logger
	allowances *allowance.Service
	engine     Engine
}

// NewService returns a Service that answers with engine.
func NewService(pool *pgxpool.Pool, clock clock.Clock, logger *slog.Logger, allowances *allowance.Service, engine Engine) *Service {
	return &Service{pool: pool, clock: clock, logger: logger, allowances: allowances, engine: engine}
}

// Answer reserves the allowance, runs the engine, and refunds the allowance unless the caller gets an answer.
func (s *Service) Answer(ctx context.Context, caller allowance.Caller, request Request) (Answer, error) {
	if err := validatePrompt(request.Prompt); err != nil {
		return Answer{}, err
	}
	reservationID, err := s.beginAttempt(ctx, caller, request)
	if err != nil {
		return Answer{}, err
	}
	isCharged := false
	defer func() {
		var err error
		if isCharged {
			err = s.completeAttempt(ctx, reservationID)
		} else {
			err = s.failAttempt(ctx, caller.UserID, request.ID)
		}
		if err != nil {
			s.logger.ErrorContext(ctx, "AI reservation is left to expire", "request_id", request.ID, "error", err)
		}
	}()
	answer, err := s.engine.Answer(ctx, request.Prompt)
	if ctx.Err() != nil {
		return Answer{}, ctx.Err()
	}
	if err != nil {
		return Answer{}, s.convertEngineError(ctx, err)
	}
	isCharged = answer.Source != NoMatch
	return answer, nil
}

// convertEngineError logs the cause for the operator, and keeps the model's address from the client.
func (s *Service) convertEngineError(ctx context.Context, err error) error {
	if apperr.GetCode(err) != apperr.Internal {
		return err
	}
	s.logger.WarnContext(ctx, "AI engine failed", "error", err)
	if errors.Is(err, context.DeadlineExceeded) {
		return apperr.New(apperr.Timeout, "the model did not answer in time")
	}
	return apperr.New(apperr.UpstreamFailed, "the model returned no answer")
}

func validatePrompt(prompt Prompt) error {
	if len(prompt.Passage) > MaxPassageBytes {
		return apperr.New(apperr.TooLarge, "passage has %d bytes, and the limit is %d", len(prompt.Passage), MaxPassageBytes)
	}
	wordCount := countWords(prompt.Passage)
	switch {
	case wordCount > MaxPassageWords:
		return apperr.New(apperr.TooLarge, "passage has %d words, and the limit is %d", wordCount, MaxPassageWords)
	case strings.TrimSpace(prompt.Passage) == "":
		return apperr.New(apperr.InvalidRequest, "passage is blank")
	case prompt.Kind == Question && strings.TrimSpace(prompt.Question) == "":
		return apperr.New(apperr.InvalidRequest, "question is required when kind is %q", Question)
	case prompt.Kind == Summary && prompt.Question != "":
		return apperr.New(apperr.InvalidRequest, "question is not allowed when kind is %q", Summary)
	}
	return nil
}

// countWords ignores free-standing punctuation, so it never counts more words than the app does.
func countWords(passage string) int {
	wordCount := 0
	for field := range strings.FieldsSeq(passage) {
		if strings.ContainsFunc(field, func(character rune) bool { return unicode.In(character, unicode.Letter, unicode.Number) }) {
			wordCount++
		}
	}
	return wordCount
}
