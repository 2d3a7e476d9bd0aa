package retrieval_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/companion/retrieval"
)

func TestSummariseTakesTheCentralSentenceOfEachSection(t *testing.T) {
	text := `A postcard arrived on a wet Tuesday with no stamp on it at all. The moon pulls the ocean and raises two tides along the coast each day. Spring tides follow a full moon. The ocean lags behind the moon.

Somebody left an umbrella on the bus that goes past the old school. Herring shoals feed on plankton and the fleet follows the herring north. The fleet salts its herring. Plankton draws the shoals.`
	expected := []string{
		"The moon pulls the ocean and raises two tides along the coast each day.",
		"Herring shoals feed on plankton and the fleet follows the herring north.",
	}
	require.Equal(t, expected, getTexts(text, retrieval.NewIndex(text).Summarise(2)))
}

func TestSummariseOmitsRepetition(t *testing.T) {
	text := strings.Repeat("The moon pulls the ocean and raises two tides each day. ", 30)
	require.Len(t, retrieval.NewIndex(text).Summarise(5), 1)
}

func createLogText() string {
	var text strings.Builder
	for day := range 300 {
		fmt.Fprintf(&text, "The keeper trimmed the wick on day %d.\n", day)
		if day == 280 {
			text.WriteString("A whale surfaced beside the ledge.\n")
		}
	}
	return text.String()
}

func countBytes(text string) int { return len(text) }

func TestSelectExcerptKeepsTheAnswerAndItsNeighboursWithinTheBudget(t *testing.T) {
	actual := retrieval.NewIndex(createLogText()).SelectExcerpt("Where did the whale surface?", 600, countBytes)
	require.LessOrEqual(t, len(actual), 600)
	require.Contains(t, actual, "day 280.\n\nA whale surfaced beside the ledge.\n\nThe keeper trimmed the wick on day 281.")
}

func TestSelectExcerptWithoutAQuestionSpansTheText(t *testing.T) {
	actual := retrieval.NewIndex(createLogText()).SelectExcerpt("", 600, countBytes)
	require.Regexp(t, `day [12]?\d\.`, actual)
	require.Regexp(t, `day 2[789]\d\.|whale`, actual)
}
