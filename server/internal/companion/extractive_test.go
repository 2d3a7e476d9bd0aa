package companion_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/companion"
)

const passage = "The lighthouse 🗼 stands on a granite ledge. Its lamp burns paraffin all night.\n\nThe fleet lands herring in the autumn."

var questionPrompt = companion.Prompt{Kind: companion.Question, Passage: passage, Question: "What does the fleet land?"}

func TestExtractiveEngine(t *testing.T) {
	cases := []struct {
		name     string
		prompt   companion.Prompt
		expected companion.Answer
	}{
		{"quotes the answer at its UTF-16 offset", questionPrompt, companion.Answer{
			Source: companion.Extracted, Text: "The fleet lands herring in the autumn.",
			Quotations: []companion.Quotation{{Text: "The fleet lands herring in the autumn.", Offset: 81}},
		}},
		{"merges an answer with its antecedent", companion.Prompt{Kind: companion.Question, Passage: passage, Question: "lighthouse lamp"}, companion.Answer{
			Source: companion.Extracted, Text: passage[:81], Quotations: []companion.Quotation{{Text: passage[:81]}},
		}},
		{"says when nothing matches", companion.Prompt{Kind: companion.Question, Passage: passage, Question: "Who won the cup?"},
			companion.Answer{Source: companion.NoMatch, Text: "Nothing in this text matches your question. Try words that the text would use."}},
		{"does not answer with the selection itself", companion.Prompt{Kind: companion.Question, Passage: "Tides rise.", Question: "Why do tides rise?", IsSelection: true},
			companion.Answer{Source: companion.NoMatch, Text: "This selection is too short to search on its own."}},
		{"says when the passage is too short to summarise", companion.Prompt{Kind: companion.Summary, Passage: "Tides rise."},
			companion.Answer{Source: companion.NoMatch, Text: "This text is too short to summarise."}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := companion.ExtractiveEngine{}.Answer(t.Context(), testCase.prompt)
			require.NoError(t, err)
			require.Equal(t, testCase.expected, actual)
		})
	}
}
