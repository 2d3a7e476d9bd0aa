package extract

import (
	"slices"
	"strings"

	"golang.org/x/net/html/atom"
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
	// minHintedShare is the share of a segment that inline hints must cover for it to be a caption or byline.
	minHintedShare = 0.7
)

// cleanBody returns the segments of body that belong to the article.
func cleanBody(page *layout, body span, title titleMatcher) []*segment {
	segments := dropAccessoryRegions(page, body)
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

// cutAtEndMarker drops everything from a heading such as "Related articles" that follows the body's last paragraph.
func cutAtEndMarker(segments []*segment) []*segment {
	lastIndex := findLastMainIndex(segments)
	for index := lastIndex + 1; lastIndex >= 0 && index < len(segments); index++ {
		if s := segments[index]; s.length <= maxLabelLength && !s.isStructured() && endMarkerPattern.MatchString(strings.ToLower(s.Text)) {
			return segments[:index]
		}
	}
	return segments
}

// findLastMainIndex returns the index of the last prose segment with the body's main markup, or -1.
func findLastMainIndex(segments []*segment) int {
	mainText := findMainSegment(segments)
	for index, s := range slices.Backward(segments) {
		if s.isProse && getSignature(s) == getSignature(mainText) {
			return index
		}
	}
	return -1
}

// dropTrailingBoxes drops the template's boxes, such as a biography or an appeal, after the body's last paragraph.
func dropTrailingBoxes(segments []*segment, lengths sumsByIndex) []*segment {
	lastIndex := findLastMainIndex(segments)
	last, tail := segments[lastIndex], segments[lastIndex+1:]
	if !last.isFlow() || 4*sumSegments(tail, measureLength) > sumSegments(segments, measureProse) {
		return segments
	}
	flowParent := last.getFlowParent()
	tail = slices.DeleteFunc(tail, func(s *segment) bool { return !s.isStructured() && isInBox(s, flowParent, lengths) })
	return segments[:lastIndex+1+len(tail)]
}

// isInBox reports whether s is in a small wrapper, with a class of its own, beside the paragraphs of flowParent.
func isInBox(s *segment, flowParent *region, lengths sumsByIndex) bool {
	box := s.region
	for box.parent != nil && !box.parent.contains(flowParent.span) {
		box = box.parent
	}
	isWrapper := (box.tag == atom.Div || box.tag == atom.Section) && !box.contains(flowParent.span)
	return isWrapper && box.class != "" && box.class != flowParent.class && lengths.getTotal(box) <= maxBoxLength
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
		float64(s.getInternalLinkLength()) >= minLinkDensity*float64(s.length),
		s.length <= maxLabelLength && s.Kind != ListItem && (labelPattern.MatchString(text) || endMarkerPattern.MatchString(text)),
		s.length <= maxCaptionLength && metadataLinePattern.MatchString(text),
		s.length <= maxCaptionLength && s.followsImage && s.Kind == Paragraph && (s.emphasisLength == s.length || strings.Contains(text, "©")):
		return true
	}
	return (s.linkLength > 0 || s.isStyled()) && isPrompt(text)
}

func isPrompt(lowerText string) bool {
	match := promptPattern.FindStringIndex(lowerText)
	return match != nil && match[0] <= maxPromptOffset
}

// trimEdges drops the labels before the article's first sentence, and the prompts and notices after its last.
func trimEdges(segments []*segment) []*segment {
	for len(segments) > 1 && isLeadingClutter(segments[0]) {
		segments = segments[1:]
	}
	for len(segments) > 1 && isTrailingClutter(segments[len(segments)-1]) {
		segments = segments[:len(segments)-1]
	}
	return segments
}

func isLeadingClutter(s *segment) bool {
	return !s.isProse && !s.isStructured() && s.length <= maxLabelLength && (!s.isReadable || s.getLinkDensity() > 0.5)
}

func isTrailingClutter(s *segment) bool {
	if s.isStructured() {
		return false
	}
	if s.Kind == Heading || foldText(s.Text) == "" || (!s.isProse && (!s.isReadable || strings.HasSuffix(s.Text, ":"))) {
		return true
	}
	text := strings.ToLower(s.Text)
	return s.length <= maxPromptLength && (isPrompt(text) || noticePattern.MatchString(text))
}
