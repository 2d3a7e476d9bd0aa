package retrieval

import (
	"cmp"
	"slices"
)

// The credit that a sentence gets for a query term, by the distance to the term's nearest occurrence. Prose names its
// subject once and then refers back, so a term in the preceding sentence counts almost in full.
const (
	exactCredit     = 1.0
	variantCredit   = 0.85
	precedingCredit = 0.75
	followingCredit = 0.7
	paragraphCredit = 0.55
)

// The bonuses are fractions of the score of a sentence that contains every query term.
const (
	// distinctiveBonus is shared between the sentences of a paragraph that contain the term.
	distinctiveBonus = 0.2
	// topicBonus rewards a term that recurs within topicRadius paragraphs.
	topicBonus  = 0.4
	topicRadius = 2
	// wordOrderBonus rewards adjacent words in the question's order.
	wordOrderBonus = 0.08
	// answerKindBonus rewards a date for "when", a number for "how many", and so on.
	answerKindBonus = 0.23
	// fragmentPenalty puts a heading behind the prose that follows it.
	fragmentPenalty = 0.5
)

const (
	// minTermScore is about a third of the question's weight in one sentence. Below it the text does not cover the
	// question. Wording does not count towards it, since any text has a date or a name to offer.
	minTermScore = 0.45
	// missingNamePenalty raises minTermScore by this part of the weight of the names that the text never mentions: unlike
	// another word, a name has no synonym.
	missingNamePenalty = 0.5
	// minRelativeScore omits an answer that scores far below the best one.
	minRelativeScore = 0.6
)

type candidate struct {
	sentenceIndex int
	// score is termScore plus the score for wording.
	score, termScore float64
	// coverage is the share of the question's weight that occurs in the sentence's paragraph or heading.
	coverage float64
}

// An Answer is a sentence that matches a question.
type Answer struct {
	Sentence Span
	// Context is Sentence, preceded by its antecedent when it opens with a word such as "He" or "This".
	Context Span
}

// FindAnswers returns at most maxCount answers to question, best first, or none when the text does not cover it.
func (index *Index) FindAnswers(question string, maxCount int) []Answer {
	var answers []Answer
	seenTexts := map[string]bool{}
	query := index.parseQuery(question)
	candidates := index.rankSentences(query)
	if len(candidates) == 0 || candidates[0].termScore < minTermScore+missingNamePenalty*query.computeMissingNameShare() {
		return nil
	}
	for _, current := range candidates {
		if len(answers) == maxCount || current.score < minRelativeScore*candidates[0].score {
			break
		}
		if text := index.getText(current.sentenceIndex); !seenTexts[text] {
			seenTexts[text] = true
			answers = append(answers, index.newAnswer(current.sentenceIndex))
		}
	}
	return answers
}

func (index *Index) newAnswer(sentenceIndex int) Answer {
	current := index.sentences[sentenceIndex]
	answer := Answer{Sentence: current.Span, Context: current.Span}
	if anaphors[current.tokens[0].word] && index.isInParagraph(sentenceIndex-1, current.paragraphIndex) {
		answer.Context.Start = index.sentences[sentenceIndex-1].Start
	}
	return answer
}

// rankSentences returns the sentences that match some term of query, best first.
func (index *Index) rankSentences(query query) []candidate {
	candidates := make([]candidate, len(index.sentences))
	for sentenceIndex := range candidates {
		candidates[sentenceIndex].sentenceIndex = sentenceIndex
	}
	for _, term := range query.terms {
		index.scoreTerm(term, term.weight/query.totalWeight, candidates)
	}
	candidates = slices.DeleteFunc(candidates, func(current candidate) bool { return current.coverage == 0 })
	for candidateIndex, current := range candidates {
		candidates[candidateIndex].score = current.termScore + index.scoreWording(query, current.sentenceIndex)*min(1, 2*current.coverage)
	}
	slices.SortStableFunc(candidates, func(first, second candidate) int { return cmp.Compare(second.score, first.score) })
	return candidates
}

// scoreTerm adds the credit for term, which has share of the question's weight, to every candidate.
func (index *Index) scoreTerm(term queryTerm, share float64, candidates []candidate) {
	credits := make([]float64, len(index.sentences))
	for _, sentenceIndex := range term.relatedSentences {
		// Where the text also has the exact term, a variant is more likely to be another word.
		credits[sentenceIndex] = variantCredit
		if len(term.exactSentences) > 0 {
			credits[sentenceIndex] = paragraphCredit
		}
	}
	for _, sentenceIndex := range term.exactSentences {
		credits[sentenceIndex] = exactCredit
	}
	paragraphMatchCounts := make([]float64, index.paragraphCount)
	for sentenceIndex, credit := range credits {
		if credit > 0 {
			paragraphMatchCounts[index.sentences[sentenceIndex].paragraphIndex]++
		}
	}
	for sentenceIndex, credit := range credits {
		paragraphIndex := index.sentences[sentenceIndex].paragraphIndex
		switch {
		case credit > 0:
			credit += distinctiveBonus / paragraphMatchCounts[paragraphIndex]
		case index.hasPrecedingContext(sentenceIndex) && credits[sentenceIndex-1] > 0:
			credit = precedingCredit
		case index.isInParagraph(sentenceIndex+1, paragraphIndex) && credits[sentenceIndex+1] > 0:
			credit = followingCredit
		case paragraphMatchCounts[paragraphIndex] > 0:
			credit = paragraphCredit
		}
		nearbyCount := 0.0
		for _, count := range paragraphMatchCounts[max(0, paragraphIndex-topicRadius):min(index.paragraphCount, paragraphIndex+topicRadius+1)] {
			nearbyCount += count
		}
		candidates[sentenceIndex].termScore += share * (credit + topicBonus*nearbyCount/(nearbyCount+2))
		if credit > 0 {
			candidates[sentenceIndex].coverage += share
		}
	}
}

// hasPrecedingContext reports whether the previous sentence is this one's context: it shares its paragraph, or is a heading.
func (index *Index) hasPrecedingContext(sentenceIndex int) bool {
	return index.isInParagraph(sentenceIndex-1, index.sentences[sentenceIndex].paragraphIndex) ||
		sentenceIndex > 0 && index.sentences[sentenceIndex-1].isFragment
}

func (index *Index) isInParagraph(sentenceIndex, paragraphIndex int) bool {
	return sentenceIndex >= 0 && sentenceIndex < len(index.sentences) &&
		index.sentences[sentenceIndex].paragraphIndex == paragraphIndex
}

func (index *Index) scoreWording(query query, sentenceIndex int) float64 {
	current := index.sentences[sentenceIndex]
	var matchedPairs [][2]string
	hasAnswerToken := false
	for tokenIndex, token := range current.tokens {
		if !query.termSet[token.term] {
			// A capital says nothing about the first word of a sentence.
			token.isCapitalised = token.isCapitalised && tokenIndex > 0
			hasAnswerToken = hasAnswerToken || query.isAnswerToken != nil && query.isAnswerToken(token)
		} else if tokenIndex > 0 {
			previous := current.tokens[tokenIndex-1]
			pair := [2]string{previous.term, token.term}
			if query.termPairs[pair] && (!previous.isStopWord || !token.isStopWord) && !slices.Contains(matchedPairs, pair) {
				matchedPairs = append(matchedPairs, pair)
			}
		}
	}
	score := wordOrderBonus * float64(len(matchedPairs)) / float64(len(query.terms))
	if hasAnswerToken {
		score += answerKindBonus
	}
	if current.isFragment {
		score -= fragmentPenalty
	}
	return score
}
