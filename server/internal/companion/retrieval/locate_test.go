package retrieval_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/companion/retrieval"
)

func TestLocatorFind(t *testing.T) {
	const text = "The keeper’s ﬁrst lamp—lit in 1874—burned\u00a0all  night. Le cafe\u0301 ferme. 灯塔建于1874年。"
	cases := []struct{ name, quotation, expected string }{
		{"case, apostrophe and ligature", `"THE KEEPER'S first lamp"`, "The keeper’s ﬁrst lamp"},
		{"dashes and spaces", "in 1874 - burned all night.", "in 1874—burned\u00a0all  night"},
		{"composed accent", "le café", "Le cafe\u0301"},
		{"part of an unspaced sentence", "塔建于1874", "塔建于1874"},
		{"changed word", "burned all day", ""},
		{"changed number", "lit in 187", ""},
		{"part of a word", "urned all night", ""},
		{"punctuation only", "—", ""},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			span, isFound := retrieval.NewLocator(text).Find(testCase.quotation)
			require.Equal(t, testCase.expected != "", isFound)
			require.Equal(t, testCase.expected, text[span.Start:span.End])
		})
	}
}
