package retrieval

import (
	"cmp"
	"slices"
	"strings"
)

// maxQueryTermCount bounds the cost of a long question.
const maxQueryTermCount = 64

type queryTerm struct {
	token
	weight float64
	// exactSentences contain the term, and relatedSentences a variant of it.
	exactSentences   []int
	relatedSentences []int
}

type query struct {
	terms []queryTerm
	// termSet has every term of the question, and termPairs every two adjacent ones, stop words included.
	termSet     map[string]bool
	termPairs   map[[2]string]bool
	totalWeight float64
	// isAnswerToken recognises the kind of answer that the question asks for. It is nil when the kind is unknown.
	isAnswerToken func(token) bool
}

func (index *Index) parseQuery(question string) query {
	// Lower case keeps the stop words of a question that is typed in capitals.
	if question == strings.ToUpper(question) {
		question = strings.ToLower(question)
	}
	tokens := index.tokenizer.tokenize(question)
	parsed := query{termSet: map[string]bool{}, termPairs: map[[2]string]bool{}, isAnswerToken: findAnswerKind(question)}
	var contentTokens []token
	for tokenIndex, current := range tokens {
		// A capital says nothing about the first word of a question.
		current.isCapitalised = current.isCapitalised && tokenIndex > 0
		if tokenIndex > 0 {
			parsed.termPairs[[2]string{tokens[tokenIndex-1].term, current.term}] = true
		}
		if !current.isStopWord && !parsed.termSet[current.term] {
			contentTokens = append(contentTokens, current)
		}
		parsed.termSet[current.term] = true
	}
	// "What does this mean?" names no subject, and a sentence that happens to contain "mean" does not answer it.
	if !slices.ContainsFunc(contentTokens, func(current token) bool { return !framingWords[current.word] && !vagueWords[current.word] }) {
		return parsed
	}
	if len(contentTokens) > maxQueryTermCount {
		slices.SortStableFunc(contentTokens, func(first, second token) int {
			return cmp.Compare(index.computeRarity(second.term), index.computeRarity(first.term))
		})
		contentTokens = contentTokens[:maxQueryTermCount]
	}
	parsed.terms = index.findQueryTerms(contentTokens)
	for _, term := range parsed.terms {
		parsed.totalWeight += term.weight
	}
	return parsed
}

// computeMissingNameShare returns the share of the query's weight in capitalised terms that the text lacks.
func (parsed query) computeMissingNameShare() float64 {
	share := 0.0
	for _, term := range parsed.terms {
		if term.isCapitalised && len(term.exactSentences) == 0 && len(term.relatedSentences) == 0 {
			share += term.weight / parsed.totalWeight
		}
	}
	return share
}

// computeRarity is highest for a term that occurs once, and zero for one that does not occur.
func (index *Index) computeRarity(term string) float64 {
	if len(index.postings[term]) == 0 {
		return 0
	}
	return index.computeIDF(len(index.postings[term]))
}

func (index *Index) findQueryTerms(tokens []token) []queryTerm {
	terms := make([]queryTerm, len(tokens))
	termRunes := make([][]rune, len(tokens))
	for termIndex, token := range tokens {
		terms[termIndex] = queryTerm{token: token, exactSentences: index.postings[token.term]}
		termRunes[termIndex] = []rune(token.term)
	}
	for candidate, posting := range index.postings {
		candidateRunes := []rune(candidate)
		for termIndex := range terms {
			term := &terms[termIndex]
			if !term.isCharacterPair && candidate != term.term && areTermsRelated(termRunes[termIndex], candidateRunes) {
				term.relatedSentences = append(term.relatedSentences, posting...)
			}
		}
	}
	for termIndex := range terms {
		terms[termIndex].weight = index.computeTermWeight(terms[termIndex])
	}
	return terms
}

func (index *Index) computeTermWeight(term queryTerm) float64 {
	sentenceCount := len(term.exactSentences)
	if sentenceCount == 0 {
		sentenceCount = min(len(term.relatedSentences), len(index.sentences))
	}
	weight := index.computeIDF(max(sentenceCount, 1))
	// A character pair that the text lacks usually straddles two words, so it says little about the subject.
	if framingWords[term.word] || term.isCharacterPair && sentenceCount == 0 {
		return weight * 0.25
	}
	return weight
}
