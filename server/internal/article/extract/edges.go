package extract

import (
	"slices"
	"strings"

	"golang.org/x/net/html/atom"
)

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
	if s.isStructured() || s.length > maxLabelLength {
		return false
	}
	return foldText(s.Text) == "" || (s.Kind != Heading && bylinePattern.MatchString(s.Text)) ||
		(!s.isProse && (!s.isReadable || s.getLinkDensity() > 0.5))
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
