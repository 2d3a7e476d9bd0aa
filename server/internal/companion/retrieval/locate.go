package retrieval

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// A Locator finds quotations in a text, whatever their case, spacing and punctuation. Every word must match.
type Locator struct {
	// words holds the text's words in lower case, each between two spaces.
	words string
	// sourceSpans maps each byte of words to the character of the text that produced it.
	sourceSpans []Span
}

// NewLocator prepares text for searching.
func NewLocator(text string) *Locator {
	words := []byte{' '}
	sourceSpans := make([]Span, 1, len(text)+2)
	var characters norm.Iter
	for characters.InitString(norm.NFKC, text); !characters.Done(); {
		start := characters.Pos()
		normalised := string(characters.Next())
		// The iterator returns a ligature's letters one at a time, and advances only with the last of them.
		_, size := utf8.DecodeRuneInString(text[start:])
		span := Span{start, max(characters.Pos(), start+size)}
		firstRune, _ := utf8.DecodeRuneInString(normalised)
		isSeparator := !isWordCharacter(firstRune) && !unicode.IsMark(firstRune)
		if (isSeparator || IsUnspaced(firstRune)) && words[len(words)-1] != ' ' {
			words = append(words, ' ')
		}
		if !isSeparator {
			words = append(words, strings.ToLower(normalised)...)
		}
		if IsUnspaced(firstRune) {
			words = append(words, ' ')
		}
		for len(sourceSpans) < len(words) {
			sourceSpans = append(sourceSpans, span)
		}
	}
	return &Locator{words: strings.TrimRight(string(words), " ") + " ", sourceSpans: sourceSpans}
}

// CountWords returns the number of words in the text. Each character of an unspaced script is a word.
func (locator *Locator) CountWords() int {
	return strings.Count(locator.words, " ") - 1
}

// Find returns the first span of the text that has the words of quotation.
func (locator *Locator) Find(quotation string) (Span, bool) {
	needle := NewLocator(quotation).words
	offset := strings.Index(locator.words, needle)
	if offset < 0 || needle == " " {
		return Span{}, false
	}
	return Span{locator.sourceSpans[offset+1].Start, locator.sourceSpans[offset+len(needle)-2].End}, true
}
