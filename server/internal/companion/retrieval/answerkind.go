package retrieval

import (
	"regexp"
	"strings"
	"unicode"
)

var answerKinds = []struct {
	question      *regexp.Regexp
	isAnswerToken func(token) bool
}{
	{regexp.MustCompile(`(?i)^\W*(\w+ )?when\b|\bwhen\W*$|\b(what|which) (year|date|day|month|decade|century)|何时|时候|哪.?年|いつ|何年`), isDateToken},
	{regexp.MustCompile(`(?i)\bhow (many|much|long|old|far|large|big|tall|high|often|fast)\b|\bwhat (percent|proportion|number)|多少|いくつ`), isNumberToken},
	{regexp.MustCompile(`(?i)\b(who|whom|whose|where)\b`), func(candidate token) bool { return candidate.isCapitalised }},
	{regexp.MustCompile(`(?i)\b(called|named|known as|(name|term|word) for)\b`), func(candidate token) bool { return namingWords[candidate.word] }},
	{regexp.MustCompile(`(?i)\bwhy\b`), func(candidate token) bool { return causeWords[candidate.word] }},
}

func findAnswerKind(question string) func(token) bool {
	for _, kind := range answerKinds {
		if kind.question.MatchString(question) {
			return kind.isAnswerToken
		}
	}
	return nil
}

func isNumberToken(candidate token) bool {
	return numberWords[candidate.word] || strings.ContainsFunc(candidate.word, unicode.IsDigit)
}

var yearPattern = regexp.MustCompile(`^\d{3,4}s?$`)

func isDateToken(candidate token) bool {
	return dateWords[candidate.word] || yearPattern.MatchString(candidate.word)
}
