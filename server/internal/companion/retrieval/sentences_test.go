package retrieval_test

import (
	"math/rand/v2"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/companion/retrieval"
)

func getTexts(text string, spans []retrieval.Span) []string {
	var texts []string
	for _, span := range spans {
		texts = append(texts, text[span.Start:span.End])
	}
	return texts
}

func TestSplitSentences(t *testing.T) {
	cases := []struct {
		name, text string
		expected   []string
	}{
		{"titles and initials", "Dr. A. B. Cole paid 3.50. She left.", []string{"Dr. A. B. Cole paid 3.50.", "She left."}},
		{"dotted abbreviation", "The U.S. Navy sailed. It rained.", []string{"The U.S. Navy sailed.", "It rained."}},
		{"citation markers", "Tides rise.[12][13] Boats float.", []string{"Tides rise.[12][13]", "Boats float."}},
		{"closing quotation mark", "“Go now.” He went.", []string{"“Go now.”", "He went."}},
		{"heading", "Appendix A.\n\nTides rise.", []string{"Appendix A.", "Tides rise."}},
		{"ideographic full stop", "潮水上涨。船浮起来。", []string{"潮水上涨。", "船浮起来。"}},
		{"white space only", " \n\n ", nil},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := getTexts(testCase.text, retrieval.SplitSentences(testCase.text))
			require.Equal(t, testCase.expected, actual)
		})
	}
}

func TestSplitSentencesBoundsTextWithoutPunctuation(t *testing.T) {
	for _, unit := range []string{"tide ", "น้ำขึ้น", "潮", "\u0301"} {
		text := strings.Repeat(unit, 2000)
		sentences := getTexts(text, retrieval.SplitSentences(text))
		for _, sentence := range sentences {
			require.LessOrEqual(t, len(sentence), 700)
			require.True(t, utf8.ValidString(sentence))
		}
		require.Equal(t, strings.ReplaceAll(text, " ", ""), strings.ReplaceAll(strings.Join(sentences, ""), " ", ""))
	}
}

func TestEveryResultIsAValidSpanOfArbitraryText(t *testing.T) {
	pieces := []string{"tide", "The", "Dr", " ", " ", ". ", "\n", "?", "[1]", "“", "潮", "。", "น้ำ", "ﬁ", "½", "e\u0301", "👩‍🚀", "3.5", "ｶﾞ", "㈱"}
	random := rand.New(rand.NewPCG(8, 21))
	generateText := func(maxPieceCount int) string {
		var text strings.Builder
		for range random.IntN(maxPieceCount) {
			text.WriteString(pieces[random.IntN(len(pieces))])
		}
		return text.String()
	}
	for range 500 {
		text, question := generateText(80), generateText(5)
		index := retrieval.NewIndex(text)
		spans := index.Summarise(3)
		for _, answer := range index.FindAnswers(question, 3) {
			spans = append(spans, answer.Sentence, answer.Context)
		}
		if span, isFound := retrieval.NewLocator(text).Find(question); isFound {
			spans = append(spans, span)
		}
		for _, actual := range getTexts(text, spans) {
			require.True(t, actual != "" && utf8.ValidString(actual), "text %q, question %q", text, question)
		}
	}
}
