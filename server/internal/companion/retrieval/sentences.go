package retrieval

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/clipperhouse/uax29/v2/sentences"
)

// maxSentenceBytes bounds a quotation from text that has no sentence punctuation, such as Thai or a transcript.
const maxSentenceBytes = 700

var citationMarkers = regexp.MustCompile(`[.!?"](\[[^\[\]\n]{1,30}\])+`)

// Span is the half-open byte range Start..End of a text.
type Span struct {
	Start int
	End   int
}

// SplitSentences returns the sentences of text without the white space around them. A line break ends a sentence.
func SplitSentences(text string) []Span {
	var spans []Span
	start := 0
	for segments := sentences.FromString(maskCitationMarkers(text)); segments.Next(); {
		if segments.End() < len(text) && endsWithAbbreviation(segments.Value()) {
			continue
		}
		spans = appendSentence(spans, text, Span{start, segments.End()})
		start = segments.End()
	}
	return spans
}

// maskCitationMarkers turns a marker such as the "[12]" in "tide.[12]" into closing brackets, which UAX #29 keeps with
// their sentence. Offsets do not change.
func maskCitationMarkers(text string) string {
	if !strings.Contains(text, "[") {
		return text
	}
	return citationMarkers.ReplaceAllStringFunc(text, func(markers string) string {
		return markers[:1] + strings.Repeat(")", len(markers)-1)
	})
}

// endsWithAbbreviation finds the false boundaries of UAX #29, which breaks after "Dr. " and "A. B. ".
func endsWithAbbreviation(segment string) bool {
	body, hasFullStop := strings.CutSuffix(strings.TrimRight(segment, " \u00a0"), ".")
	if !hasFullStop {
		return false
	}
	lastWord := body[len(strings.TrimRightFunc(body, isWordCharacter)):]
	firstRune, size := utf8.DecodeRuneInString(lastWord)
	isInitial := size == len(lastWord) && unicode.IsUpper(firstRune) && lastWord != "I"
	isDotted := size == len(lastWord) && unicode.IsLetter(firstRune) && strings.HasSuffix(body, "."+lastWord)
	return isInitial || isDotted || abbreviations[lastWord]
}

func appendSentence(spans []Span, text string, span Span) []Span {
	for {
		span = trimSpan(text, span)
		if span.Start == span.End {
			return spans
		}
		end := span.Start + findSplitOffset(text[span.Start:span.End])
		spans = append(spans, trimSpan(text, Span{span.Start, end}))
		span.Start = end
	}
}

// findSplitOffset returns the length of the first part of sentence: all of it, or up to a clause, word or character
// boundary when it exceeds maxSentenceBytes.
func findSplitOffset(sentence string) int {
	if len(sentence) <= maxSentenceBytes {
		return len(sentence)
	}
	const minimum = maxSentenceBytes / 3
	for _, separator := range []string{"; ", "；", ", ", "，", "、", " "} {
		if offset := strings.LastIndex(sentence[minimum:maxSentenceBytes], separator); offset >= 0 {
			return minimum + offset + len(separator)
		}
	}
	offset := maxSentenceBytes
	for ; offset > minimum; offset-- {
		character, _ := utf8.DecodeRuneInString(sentence[offset:])
		if utf8.RuneStart(sentence[offset]) && !unicode.IsMark(character) {
			return offset
		}
	}
	for !utf8.RuneStart(sentence[offset]) && offset < maxSentenceBytes {
		offset++
	}
	return offset
}

func trimSpan(text string, span Span) Span {
	content := strings.TrimLeftFunc(text[span.Start:span.End], unicode.IsSpace)
	start := span.End - len(content)
	return Span{start, start + len(strings.TrimRightFunc(content, unicode.IsSpace))}
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character)
}

// IsCompleteSentence tells prose from a heading, a caption or a table row by its final punctuation.
func IsCompleteSentence(sentence string) bool {
	body := strings.TrimRightFunc(maskCitationMarkers(sentence), func(character rune) bool {
		return unicode.In(character, unicode.Quotation_Mark, unicode.Pe)
	})
	lastRune, _ := utf8.DecodeLastRuneInString(body)
	return unicode.Is(unicode.Sentence_Terminal, lastRune)
}
