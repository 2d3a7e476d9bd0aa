package companion

import (
	"regexp"
	"strings"

	"pagelark/server/internal/companion/retrieval"
)

const (
	maxQuotationCount = 5
	// minQuotationWordCount separates a quotation from a term in quotation marks.
	minQuotationWordCount = 4
	// droppedMarker replaces an invented quotation until its sentence is removed. It is a private-use character.
	droppedMarker = "\ue000"
)

var (
	// Some chat templates open <think> themselves, and a truncated answer never closes it.
	reasoningPattern = regexp.MustCompile(`(?s)^.*</think>|<think>.*$`)
	quotationLine    = regexp.MustCompile(`(?m)^[ \t]*(?:[-*•][ \t]*)?>[ \t]*(.*)$`)
	quotationLabel   = regexp.MustCompile(`(?im)^[ \t]*(supporting )?(quotations?|quotes?):?[ \t]*$`)
	markdownEmphasis = regexp.MustCompile(`(?m)\*\*|^#{1,6} `)
	// The closing mark of a single-quoted phrase is told from an apostrophe by the character after it.
	inlineQuotation = regexp.MustCompile(`"[^"\n]+"|“[^”\n]+”|„[^“”\n]+[“”]|«[^»\n]+»|「[^」\n]+」|\B['‘]\b(?:[^'‘’\n]|\b['’]\b)+['’]\B`)
	ellipsis        = regexp.MustCompile(`…|\. ?\. ?\.`)
	blankLines      = regexp.MustCompile(`\n\s*\n\s*`)
)

const quotationMarks = `"“”„«»「」'‘’`

// parseCompletion separates a model's reply from its quotations, and drops each quotation that passage does not contain.
func parseCompletion(content string, isTruncated bool, passage string) Answer {
	checker := quotationChecker{locator: retrieval.NewLocator(passage)}
	text := markdownEmphasis.ReplaceAllString(reasoningPattern.ReplaceAllString(content, ""), "")
	text = quotationLine.ReplaceAllStringFunc(text, checker.checkLine)
	if isTruncated {
		text = removeUnclosedQuotation(text)
	}
	text = inlineQuotation.ReplaceAllStringFunc(quotationLabel.ReplaceAllString(text, ""), checker.checkInline)
	spans := checker.spans[:min(len(checker.spans), maxQuotationCount)]
	text = removeUnusableSentences(text, isTruncated)
	if text == "" && len(spans) > 0 {
		return newExtractedAnswer(passage, spans, "")
	}
	return Answer{Source: Generated, Text: text, Quotations: newQuotations(passage, spans), IsTruncated: isTruncated}
}

// quotationChecker collects the spans of the quotations that it finds in the passage.
type quotationChecker struct {
	locator *retrieval.Locator
	spans   []retrieval.Span
}

// checkLine takes a "> " line out of the reply. A line may add an attribution after its quotation marks.
func (checker *quotationChecker) checkLine(line string) string {
	quotation := quotationLine.FindStringSubmatch(line)[1]
	if !checker.collect(quotation) {
		checker.collect(inlineQuotation.FindString(quotation))
	}
	return ""
}

// checkInline returns what the reply shows for a phrase in quotation marks.
func (checker *quotationChecker) checkInline(quotation string) string {
	if retrieval.NewLocator(quotation).CountWords() >= minQuotationWordCount {
		if checker.collect(quotation) {
			return quotation
		}
		return droppedMarker + quotation[len(strings.TrimRight(quotation, quotationMarks+".!?。")):]
	}
	if _, isFound := checker.locator.Find(quotation); isFound {
		return quotation
	}
	return strings.Trim(quotation, quotationMarks)
}

// collect reports whether the passage has every part of quotation, which an ellipsis may divide.
func (checker *quotationChecker) collect(quotation string) bool {
	var spans []retrieval.Span
	for _, part := range ellipsis.Split(quotation, -1) {
		span, isFound := checker.locator.Find(part)
		if isFound {
			spans = append(spans, span)
		} else if retrieval.NewLocator(part).CountWords() > 0 {
			return false
		}
	}
	for _, span := range spans {
		checker.spans = appendSpan(checker.spans, span)
	}
	return len(spans) > 0
}

// removeUnclosedQuotation cuts text at a quotation that truncation left open, which would escape the check.
func removeUnclosedQuotation(text string) string {
	tailStart := 0
	for _, match := range inlineQuotation.FindAllStringIndex(text, -1) {
		tailStart = match[1]
	}
	if offset := strings.IndexAny(text[tailStart:], `"“„«「`); offset >= 0 {
		return text[:tailStart+offset]
	}
	return text
}

// removeUnusableSentences removes each sentence that held an invented quotation, and one that truncation cut short.
func removeUnusableSentences(text string, isTruncated bool) string {
	var kept strings.Builder
	start := 0
	for _, span := range retrieval.SplitSentences(text) {
		sentence := text[span.Start:span.End]
		isCutShort := isTruncated && strings.TrimRight(text[span.End:], " ") == "" && !retrieval.IsCompleteSentence(sentence)
		if isCutShort || strings.Contains(sentence, droppedMarker) {
			kept.WriteString(text[start:span.Start])
			start = len(text) - len(strings.TrimLeft(text[span.End:], " "))
		}
	}
	kept.WriteString(text[start:])
	return strings.TrimSpace(blankLines.ReplaceAllString(kept.String(), "\n\n"))
}
