package extract

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	// maxLabelLength, maxCaptionLength and maxPromptLength bound the segments that each kind of rule may drop.
	maxLabelLength   = 90
	maxCaptionLength = 200
	maxPromptLength  = 320
	// maxBoxLength separates a biography or an appeal from a closing section of the article.
	maxBoxLength = 700
	// maxPromptOffset is how many bytes of a segment may precede its prompt. With more, it is the author's own paragraph.
	maxPromptOffset = 120
	// minLinkDensity is the share of link text that makes a segment a link rather than a sentence with links.
	minLinkDensity = 0.85
	// minPromptLinkDensity is the least link text of a plain prompt amid the body: about one word in twenty.
	minPromptLinkDensity = 0.05
	// minHintedShare is the share of a segment that inline hints must cover for it to be a caption or byline.
	minHintedShare = 0.7
)

// cleanBody returns the segments of body that belong to the article.
func cleanBody(page *layout, body span, title titleMatcher) []*segment {
	segments := joinDropCapitals(dropAccessoryRegions(page, body))
	if index := slices.IndexFunc(segments, title.matches); index >= 0 {
		// What precedes the title is a kicker or navigation, unless the title is repeated further down.
		if sumSegments(segments[:index], measureFlow) == 0 && 5*sumSegments(segments[:index], measureProse) <= sumSegments(segments, measureProse) {
			segments = segments[index+1:]
		}
	}
	segments = cutAtEndMarker(segments)
	segments = slices.DeleteFunc(segments, func(s *segment) bool { return title.matches(s) || isBoilerplateSegment(s) })
	if sumSegments(segments, measureProse) == 0 {
		return segments
	}
	return trimEdges(dropTrailingBoxes(segments, page.accumulate(measureLength)))
}

// joinDropCapitals returns a capital letter that is a block of its own to the paragraph that it starts.
func joinDropCapitals(segments []*segment) []*segment {
	var joined []*segment
	for index, s := range segments {
		if isCapitalLetter(s.Text) && s.Kind == Paragraph && index+1 < len(segments) {
			next := segments[index+1]
			if first, _ := utf8.DecodeRuneInString(next.Text); next.isProse && unicode.IsLower(first) {
				next.Text = s.Text + next.Text
				continue
			}
		}
		joined = append(joined, s)
	}
	return joined
}

func isBoilerplateSegment(s *segment) bool {
	if s.length > maxPromptLength || (s.isStructured() && (s.Kind != Quotation || s.getInternalLinkLength() == 0)) {
		return false
	}
	text := strings.ToLower(s.Text)
	if s.getLinkDensity() > 0.3 && crossReferencePattern.MatchString(text) {
		return true
	}
	if s.Kind == Quotation {
		return false
	}
	switch {
	case float64(s.hintedLength) > minHintedShare*float64(s.length),
		s.isInternalLink(),
		s.length <= maxLabelLength && s.Kind != ListItem && (labelPattern.MatchString(text) || endMarkerPattern.MatchString(text)),
		s.length <= maxCaptionLength && metadataLinePattern.MatchString(text),
		s.length <= maxCaptionLength && s.followsImage && s.Kind == Paragraph && (s.emphasisLength == s.length || strings.Contains(text, "©")):
		return true
	}
	return (s.getLinkDensity() >= minPromptLinkDensity || s.isStyled()) && isPrompt(text)
}

// isPrompt reports whether one of the opening sentences of lowerText is a prompt.
func isPrompt(lowerText string) bool {
	for offset := 0; offset <= maxPromptOffset; {
		if promptPattern.MatchString(lowerText[offset:]) {
			return true
		}
		sentenceLength := strings.IndexAny(lowerText[offset:], ".!?")
		if sentenceLength < 0 {
			break
		}
		offset += sentenceLength + 1
	}
	return false
}
