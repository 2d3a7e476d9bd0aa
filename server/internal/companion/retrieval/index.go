// Package retrieval finds the sentences of a text that answer a question or summarise it. It needs no model and no
// network, and its cost is linear in the length of the text.
package retrieval

import (
	"math"
	"strings"
)

const maxFragmentBytes = 80

// An Index holds the analysed sentences of one text. It is not safe for concurrent use.
type Index struct {
	text      string
	sentences []sentence
	// postings lists, for each term, the ascending indexes of the sentences that contain it.
	postings       map[string][]int
	paragraphCount int
	tokenizer      tokenizer
}

type sentence struct {
	Span
	paragraphIndex int
	tokens         []token
	// isFragment marks a heading or a label: a short paragraph with no sentence punctuation.
	isFragment bool
}

// NewIndex analyses text, in which a line break separates paragraphs.
func NewIndex(text string) *Index {
	index := &Index{text: text, postings: map[string][]int{}, tokenizer: tokenizer{}}
	previousEnd := 0
	for _, span := range SplitSentences(text) {
		tokens := index.tokenizer.tokenize(text[span.Start:span.End])
		if len(tokens) == 0 {
			continue
		}
		isParagraphStart := index.paragraphCount == 0 || strings.Contains(text[previousEnd:span.Start], "\n")
		if isParagraphStart {
			index.paragraphCount++
		}
		previousEnd = span.End
		index.addSentence(sentence{Span: span, paragraphIndex: index.paragraphCount - 1, tokens: tokens,
			isFragment: isParagraphStart && span.End-span.Start <= maxFragmentBytes && !IsCompleteSentence(text[span.Start:span.End])})
	}
	return index
}

func (index *Index) addSentence(added sentence) {
	sentenceIndex := len(index.sentences)
	index.sentences = append(index.sentences, added)
	for _, token := range added.tokens {
		posting := index.postings[token.term]
		if !token.isStopWord && (len(posting) == 0 || posting[len(posting)-1] != sentenceIndex) {
			index.postings[token.term] = append(posting, sentenceIndex)
		}
	}
}

// computeIDF returns BM25's inverse document frequency of a term that occurs in sentenceCount sentences.
func (index *Index) computeIDF(sentenceCount int) float64 {
	return math.Log(1 + (float64(len(index.sentences)-sentenceCount)+0.5)/(float64(sentenceCount)+0.5))
}

func (index *Index) getText(sentenceIndex int) string {
	span := index.sentences[sentenceIndex].Span
	return index.text[span.Start:span.End]
}
