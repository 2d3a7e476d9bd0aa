package retrieval

import (
	"cmp"
	"slices"
	"strings"
)

// GapMarker stands for the sentences that an excerpt omits.
const GapMarker = "\n[…]\n"

// excerptSectionCount is the number of sections that take turns to fill an excerpt.
const excerptSectionCount = 12

// SelectExcerpt returns sentences of the text, in their order, whose total cost is at most budget. Those that match
// question come first, with their neighbours, and central sentences from across the text fill the rest.
func (index *Index) SelectExcerpt(question string, budget int, computeCost func(string) int) string {
	isSelected := make([]bool, len(index.sentences))
	gapCost := computeCost(GapMarker)
	selectSentence := func(sentenceIndex int) {
		if sentenceIndex < 0 || sentenceIndex >= len(isSelected) || isSelected[sentenceIndex] {
			return
		}
		if cost := computeCost(index.getText(sentenceIndex)) + gapCost; cost <= budget {
			isSelected[sentenceIndex] = true
			budget -= cost
		}
	}
	for _, current := range index.rankSentences(index.parseQuery(question)) {
		selectSentence(current.sentenceIndex)
		selectSentence(current.sentenceIndex - 1)
		selectSentence(current.sentenceIndex + 1)
	}
	for _, sentenceIndex := range index.rankByCentrality() {
		selectSentence(sentenceIndex)
	}
	return index.joinSentences(isSelected)
}

// rankByCentrality returns the best sentence of each section, then the second best of each, and so on.
func (index *Index) rankByCentrality() []int {
	centralities, _ := index.computeCentralities(excerptSectionCount)
	sectionRanks := make([]int, len(centralities))
	var ranking []int
	for _, section := range index.splitSections(excerptSectionCount) {
		slices.SortStableFunc(section, func(first, second int) int { return cmp.Compare(centralities[second], centralities[first]) })
		for rank, sentenceIndex := range section {
			sectionRanks[sentenceIndex] = rank
		}
		ranking = append(ranking, section...)
	}
	slices.SortStableFunc(ranking, func(first, second int) int { return cmp.Compare(sectionRanks[first], sectionRanks[second]) })
	return ranking
}

func (index *Index) joinSentences(isSelected []bool) string {
	var excerpt strings.Builder
	for sentenceIndex, current := range index.sentences {
		switch {
		case !isSelected[sentenceIndex]:
			continue
		case excerpt.Len() == 0:
		case !isSelected[sentenceIndex-1]:
			excerpt.WriteString(GapMarker)
		case index.isInParagraph(sentenceIndex-1, current.paragraphIndex):
			excerpt.WriteString(" ")
		default:
			excerpt.WriteString("\n\n")
		}
		excerpt.WriteString(index.getText(sentenceIndex))
	}
	return excerpt.String()
}
