package retrieval

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/arabic"
	"github.com/blevesearch/snowballstem/english"
	"github.com/blevesearch/snowballstem/russian"
	"github.com/clipperhouse/uax29/v2/graphemes"
	"github.com/clipperhouse/uax29/v2/words"
	"golang.org/x/text/unicode/norm"
)

// maxStemmedBytes keeps identifiers and encoded data away from the stemmer.
const maxStemmedBytes = 64

// Hangul has spaces, but its particles attach to words, so it is also matched by character pairs.
var unspacedScripts = []*unicode.RangeTable{
	unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul, unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar,
}

// A token is a word, a Han character, or a pair of adjacent characters in an unspaced script.
type token struct {
	// word is the token in lower case, without accents.
	word string
	// term is the stem by which the token is matched.
	term            string
	isStopWord      bool
	isCapitalised   bool
	isCharacterPair bool
}

// A tokenizer caches the analysis of each distinct word. It is not safe for concurrent use.
type tokenizer map[string]token

func (cache tokenizer) tokenize(text string) []token {
	var tokens []token
	previousCharacter := ""
	for segments := words.FromString(text); segments.Next(); {
		segment := segments.Value()
		firstRune, _ := utf8.DecodeRuneInString(segment)
		if !IsUnspaced(firstRune) {
			previousCharacter = ""
			if isWordCharacter(firstRune) {
				tokens = append(tokens, cache.analyzeWord(segment))
			}
			continue
		}
		for characters := graphemes.FromString(norm.NFKC.String(segment)); characters.Next(); {
			character := characters.Value()
			if previousCharacter != "" {
				pair := previousCharacter + character
				tokens = append(tokens, token{word: pair, term: pair, isCharacterPair: true})
			}
			if unicode.Is(unicode.Han, firstRune) {
				tokens = append(tokens, token{word: character, term: character, isStopWord: stopCharacters[character]})
			}
			previousCharacter = character
		}
	}
	return tokens
}

var stopCharacters = newWordSet(`的 了 是 在 有 和 与 與 我 你 他 她 它 们 們 这 這 那 个 個 吗 嗎 呢 什 么 麼 谁 誰 哪 为 為 何 怎 多 少 不 也 就 都`)

// questionWords are the interrogatives of Russian, Arabic, German, French, Spanish, Portuguese and Italian that are not
// English words. A text rarely has them, so they would otherwise weigh as much as the question's subject.
var questionWords = newWordSet(foldWord(`кто что где куда откуда когда почему зачем как какой какая какое какие сколько
	ما ماذا من أين متى لماذا كيف كم هل wer wen wem wo wann warum wie welche welcher welches
	qui que quoi où quand pourquoi combien quel quelle quels quelles quién quiénes dónde cuándo cómo cuál cuáles cuánto
	cuánta cuántos cuántas quem onde quando qual quais quanto quantos quantas che cosa perché quale quali quanti quante`))

// IsUnspaced reports whether character belongs to a script whose words cannot be found by white space.
func IsUnspaced(character rune) bool {
	return character >= utf8.RuneSelf && (character == 'ー' || unicode.In(character, unspacedScripts...))
}

func (cache tokenizer) analyzeWord(segment string) token {
	if cached, isCached := cache[segment]; isCached {
		return cached
	}
	firstRune, _ := utf8.DecodeRuneInString(segment)
	word := strings.TrimSuffix(foldWord(segment), "'s")
	// "US" and "WHO" are names, though "us" and "who" are stop words.
	isAcronym := len(segment) > 1 && segment == strings.ToUpper(segment)
	analyzed := token{
		word:          word,
		term:          stemWord(word),
		isStopWord:    (stopWords[word] || questionWords[word]) && !isAcronym,
		isCapitalised: unicode.IsUpper(firstRune),
	}
	cache[segment] = analyzed
	return analyzed
}

// foldWord removes what people do not type: case, accents, vowel points, ligatures, and the marks in "U.S" and "1,000".
func foldWord(word string) string {
	hasLetter := strings.ContainsFunc(word, unicode.IsLetter)
	return strings.Map(func(character rune) rune {
		switch {
		case character == '’':
			return '\''
		case character == ',', character == '.' && hasLetter, unicode.Is(unicode.Cf, character):
			return -1
		case unicode.Is(unicode.Mn, character) && unicode.In(character, unicode.Inherited, unicode.Hebrew):
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(word))
}

func stemWord(word string) string {
	if len(word) > maxStemmedBytes {
		return word
	}
	if base, isIrregular := baseForms[word]; isIrregular {
		word = base
	}
	environment := snowballstem.NewEnv(word)
	switch firstRune, _ := utf8.DecodeRuneInString(word); {
	case unicode.Is(unicode.Latin, firstRune):
		english.Stem(environment)
	case unicode.Is(unicode.Cyrillic, firstRune):
		russian.Stem(environment)
	case unicode.Is(unicode.Arabic, firstRune):
		arabic.Stem(environment)
	}
	return environment.Current()
}

// areTermsRelated reports whether two different terms are probably one word: an inflection that the stemmers miss, a
// regional spelling or a typing error.
func areTermsRelated(first, second []rune) bool {
	const minRuneCount = 4
	shorter, longer := min(len(first), len(second)), max(len(first), len(second))
	if shorter < minRuneCount || !unicode.IsLetter(first[0]) {
		return false
	}
	prefix := 0
	for prefix < shorter && first[prefix] == second[prefix] {
		prefix++
	}
	if prefix >= minRuneCount && 3*prefix >= 2*shorter && 2*prefix >= longer {
		return true
	}
	suffix := 0
	for prefix+suffix < shorter && first[len(first)-1-suffix] == second[len(second)-1-suffix] {
		suffix++
	}
	differenceCount := longer - prefix - suffix
	return longer > minRuneCount && differenceCount == 1 && prefix > 0 || longer > 6 && differenceCount == 2
}
