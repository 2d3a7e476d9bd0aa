package extract

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// ideographWeight makes a length in Chinese or Japanese comparable with one in an alphabetic script.
const ideographWeight = 3

// dropInvisibleRune is a strings.Map function. It keeps the joiners, which shape Indic and Arabic text and emoji.
func dropInvisibleRune(r rune) rune {
	switch {
	case r >= ' ' && r <= '~':
	case r == '\u00ad', r == '\u200b', r == '\u2060', r == '\ufeff', r == utf8.RuneError:
		return -1
	case unicode.IsControl(r) && !unicode.IsSpace(r):
		return -1
	}
	return r
}

// normalizeText collapses white space and drops invisible characters.
func normalizeText(text string) string {
	var normalized strings.Builder
	normalized.Grow(len(text))
	for word := range strings.FieldsSeq(strings.Map(dropInvisibleRune, text)) {
		if normalized.Len() > 0 {
			normalized.WriteByte(' ')
		}
		normalized.WriteString(word)
	}
	return normalized.String()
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

func containsAny(text string, fragments []string) bool {
	return slices.ContainsFunc(fragments, func(fragment string) bool { return strings.Contains(text, fragment) })
}

func isCapitalLetter(text string) bool {
	letter, size := utf8.DecodeRuneInString(text)
	return size == len(text) && unicode.IsUpper(letter)
}

func normalizeBlockText(text string, kind BlockKind) string {
	if kind == Code {
		return strings.TrimRight(strings.TrimLeft(strings.Map(dropInvisibleRune, text), "\n"), " \t\n")
	}
	var lines []string
	for line := range strings.SplitSeq(text, "\n") {
		if line = normalizeText(line); line != "" {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n")
}
