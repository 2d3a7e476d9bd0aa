package extract

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// ideographWeight makes a length in Chinese or Japanese comparable with one in an alphabetic script.
const ideographWeight = 3

// dropInvisibleRune is a strings.Map function. It keeps the joiners, which shape Indic and Arabic text and emoji.
func dropInvisibleRune(r rune) rune {
	switch {
	case r == '\u00ad', r == '\u200b', r == '\u2060', r == '\ufeff', r == utf8.RuneError:
		return -1
	case unicode.IsControl(r) && !unicode.IsSpace(r):
		return -1
	}
	return r
}

// normalizeText collapses white space and drops invisible characters.
func normalizeText(text string) string {
	return strings.Join(strings.Fields(strings.Map(dropInvisibleRune, text)), " ")
}

// measureText returns the weighted count of the characters that are not white space.
func measureText(text string) int {
	length := 0
	for _, r := range text {
		switch {
		case unicode.IsSpace(r):
		case r >= 0x3040 && r <= 0xd7af: // Kana, Han and Hangul.
			length += ideographWeight
		default:
			length++
		}
	}
	return length
}

// foldText keeps only letters and digits, in lower case, so that two spellings of a title compare equal.
func foldText(text string) string {
	return strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, text)
}

// endsSentence reports whether text ends with terminal punctuation, ignoring closing quotes and brackets.
func endsSentence(text string) bool {
	last, _ := utf8.DecodeLastRuneInString(strings.TrimRight(text, `"'”’»«“)]」』） *`))
	return unicode.Is(unicode.Sentence_Terminal, last) || last == '…'
}
