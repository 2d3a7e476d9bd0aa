package retrieval

import (
	"math"
	"strings"
)

const (
	// sectionShare is the part of a sentence's centrality that is measured against its section, not the whole text.
	sectionShare = 0.5
	// maxRedundancy is the cosine similarity above which a sentence repeats one that is already in the summary.
	maxRedundancy = 0.6
	// A sentence outside these lengths, in bytes, says too little alone or is slow to read.
	minSummarySentenceBytes = 50
	maxSummarySentenceBytes = 320
	// openingBonus favours the first sentence of a paragraph, which usually states its topic.
	openingBonus = 1.15
	// dependentPenalty applies for each sign that a sentence does not stand alone.
	dependentPenalty = 0.6
)

// A vector maps terms to weights, and has unit length.
type vector map[string]float64

// SentenceCount returns the number of sentences in the text.
func (index *Index) SentenceCount() int {
	return len(index.sentences)
}

// Summarise divides the text into sectionCount sections of equal length and returns, in order, the most central sentence
// of each. A section that only repeats earlier ones contributes nothing.
func (index *Index) Summarise(sectionCount int) []Span {
	var spans []Span
	var selected []vector
	centralities, vectors := index.computeCentralities(sectionCount)
	for _, section := range index.splitSections(sectionCount) {
		bestIndex, bestScore := -1, 0.0
		for _, sentenceIndex := range section {
			redundancy := 0.0
			for _, previous := range selected {
				redundancy = max(redundancy, computeCosine(vectors[sentenceIndex], previous))
			}
			if score := centralities[sentenceIndex] * (1 - redundancy); redundancy < maxRedundancy && score > bestScore {
				bestIndex, bestScore = sentenceIndex, score
			}
		}
		if bestIndex >= 0 {
			spans = append(spans, index.sentences[bestIndex].Span)
			selected = append(selected, vectors[bestIndex])
		}
	}
	return spans
}

// splitSections returns the sentence indexes in each of sectionCount equal byte ranges.
func (index *Index) splitSections(sectionCount int) [][]int {
	sections := make([][]int, sectionCount)
	for sentenceIndex, current := range index.sentences {
		sectionIndex := (current.Start + current.End) / 2 * sectionCount / len(index.text)
		sections[sectionIndex] = append(sections[sectionIndex], sentenceIndex)
	}
	return sections
}

// computeCentralities compares each sentence with two centroids, which is linear where comparing pairs is quadratic.
func (index *Index) computeCentralities(sectionCount int) ([]float64, []vector) {
	vectors := make([]vector, len(index.sentences))
	for sentenceIndex, current := range index.sentences {
		vectors[sentenceIndex] = index.newVector(current)
	}
	centralities := make([]float64, len(vectors))
	textCentroid := computeCentroid(vectors)
	for _, section := range index.splitSections(sectionCount) {
		if len(section) == 0 {
			continue
		}
		sectionCentroid := computeCentroid(vectors[section[0] : section[0]+len(section)])
		for _, sentenceIndex := range section {
			similarity := sectionShare*computeCosine(vectors[sentenceIndex], sectionCentroid) +
				(1-sectionShare)*computeCosine(vectors[sentenceIndex], textCentroid)
			centralities[sentenceIndex] = similarity * index.rateSelfSufficiency(sentenceIndex)
		}
	}
	return centralities, vectors
}

func (index *Index) newVector(current sentence) vector {
	weights := vector{}
	for _, token := range current.tokens {
		if token.isStopWord {
			continue
		}
		// A term that occurs once links its sentence to nothing.
		sentenceCount := len(index.postings[token.term])
		weights[token.term] = index.computeIDF(sentenceCount) * float64(sentenceCount) / float64(sentenceCount+1)
	}
	return weights.normalise()
}

// rateSelfSufficiency estimates how well a sentence reads without its neighbours.
func (index *Index) rateSelfSufficiency(sentenceIndex int) float64 {
	current, text := index.sentences[sentenceIndex], index.getText(sentenceIndex)
	rating := min(1, float64(len(text))/minSummarySentenceBytes, maxSummarySentenceBytes/float64(len(text)))
	if !index.isInParagraph(sentenceIndex-1, current.paragraphIndex) {
		rating *= openingBonus
	}
	signs := []bool{
		current.isFragment,
		!IsCompleteSentence(text),
		anaphors[current.tokens[0].word],
		strings.ContainsAny(text, "?？"),
		strings.ContainsAny(text, `"“”`),
	}
	for _, sign := range signs {
		if sign {
			rating *= dependentPenalty
		}
	}
	return rating
}

func computeCentroid(vectors []vector) vector {
	centroid := vector{}
	for _, current := range vectors {
		for term, weight := range current {
			centroid[term] += weight
		}
	}
	return centroid.normalise()
}

func (weights vector) normalise() vector {
	squareSum := 0.0
	for _, weight := range weights {
		squareSum += weight * weight
	}
	length := math.Sqrt(squareSum)
	for term := range weights {
		weights[term] /= length
	}
	return weights
}

// computeCosine iterates over first, which must be the shorter vector. It rounds, because the order of a map changes
// the last bits of a sum and would break ties at random.
func computeCosine(first, second vector) float64 {
	product := 0.0
	for term, weight := range first {
		product += weight * second[term]
	}
	return math.Round(product*1e9) / 1e9
}
