package companion

import (
	"context"
	"math"
	"strings"

	"pagelark/server/internal/companion/retrieval"
)

// MaxAnswerCount is the number of passages with which the built-in engine answers a question.
const MaxAnswerCount = 3

const (
	// From fewer sentences than minSentenceCount, an extract only repeats what the user has just read.
	minSentenceCount        = 3
	maxSummarySentenceCount = 7
)

// ExtractiveEngine is the built-in engine. It answers with sentences of the passage.
type ExtractiveEngine struct{}

// Answer implements Engine.
func (ExtractiveEngine) Answer(_ context.Context, prompt Prompt) (Answer, error) {
	index := retrieval.NewIndex(prompt.Passage)
	if prompt.Kind == Summary {
		return newExtractedAnswer(prompt.Passage, summarise(index), "This text is too short to summarise."), nil
	}
	if prompt.IsSelection && index.SentenceCount() < minSentenceCount {
		return Answer{Source: NoMatch, Text: "This selection is too short to search on its own."}, nil
	}
	var spans []retrieval.Span
	for _, answer := range index.FindAnswers(prompt.Question, MaxAnswerCount) {
		spans = appendSpan(spans, answer.Context)
	}
	return newExtractedAnswer(prompt.Passage, spans, "Nothing in this text matches your question. Try words that the text would use."), nil
}

// summarise takes 1 sentence from 3, 3 from 20 and 7 from 110 or more.
func summarise(index *retrieval.Index) []retrieval.Span {
	if index.SentenceCount() < minSentenceCount {
		return nil
	}
	return index.Summarise(min(maxSummarySentenceCount, int(math.Sqrt(float64(index.SentenceCount())*0.45))))
}

func newExtractedAnswer(passage string, spans []retrieval.Span, noMatchText string) Answer {
	if len(spans) == 0 {
		return Answer{Source: NoMatch, Text: noMatchText}
	}
	texts := make([]string, len(spans))
	for index, span := range spans {
		texts[index] = passage[span.Start:span.End]
	}
	return Answer{Source: Extracted, Text: strings.Join(texts, "\n\n"), Quotations: newQuotations(passage, spans)}
}
