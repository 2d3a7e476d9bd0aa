package extract

import (
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// Lengths are in the units of measureText.
const (
	minProseLength             = 40
	minUnpunctuatedProseLength = 150
	maxProseLinkDensity        = 0.6
	// minFlowCount is the number of sibling paragraphs that distinguishes a body from teasers and captions.
	minFlowCount = 3
)

// layout is a page as a sequence of text segments, with the tree of block elements that contain them.
type layout struct {
	segments []*segment
	// regions are in document order. The first is the whole document.
	regions []*region
}

// span is the range layout.segments[start:end].
type span struct {
	start, end int
}

// region is a block element.
type region struct {
	span
	element *html.Node
	parent  *region
	// article is the nearest <article> at or above the region, or nil.
	article *region
	tag     atom.Atom
	class   string
	hint    hint
	depth   int
	// descendantCount is the number of regions within this one, before any is removed.
	descendantCount int
	// proseCount is the number of prose segments whose flowParent is this region.
	proseCount     int
	hasImage       bool
	hasLandmark    bool
	isInDiscussion bool
}

// segment is a block of text with the evidence for keeping or dropping it.
type segment struct {
	Block
	region     *region
	length     int
	linkLength int
	// externalLinkLength counts the links to other sites, which are references rather than navigation.
	externalLinkLength int
	emphasisLength     int
	boldLength         int
	// hintedLength counts the text in inline elements that have a hint.
	hintedLength int
	// longestRun is the data of the longest text node. It identifies the segment in Readability's copy of the tree.
	longestRun string
	// followsImage is true when an image lies between the previous segment and this one's first character.
	followsImage bool
	// isProse is true when the segment reads as running text.
	isProse bool
	// isReadable is true when Readability keeps the segment.
	isReadable bool
}

func newRegion(element *html.Node, parent *region, start int) *region {
	r := &region{
		span: span{start: start}, element: element, parent: parent, article: parent.article, depth: parent.depth + 1,
		tag: element.DataAtom, class: getAttribute(element, "class"), hasLandmark: isLandmark(element),
	}
	if !r.hasLandmark {
		r.hint = classifyElement(element)
	}
	if r.tag == atom.Article {
		r.article = r
	}
	return r
}

// markProse classifies the segments, once the regions are complete.
func (l *layout) markProse() {
	for _, r := range l.regions[1:] {
		r.isInDiscussion = r.parent.isInDiscussion || (r.hint == discussionHint && !r.hasLandmark)
	}
	for _, s := range l.segments {
		s.isProse = s.Kind != Heading && s.getLinkDensity() <= maxProseLinkDensity &&
			(s.length >= minUnpunctuatedProseLength || (s.length >= minProseLength && endsSentence(s.Text)))
		if s.isProse && s.Kind != ListItem && s.Kind != TableRow {
			s.getFlowParent().proseCount++
		}
	}
}

// removeRegions detaches regions, which are disjoint and in document order, and renumbers what remains.
func (l *layout) removeRegions(removed []*region) {
	isRemoved := make([]bool, len(l.segments))
	for _, r := range removed {
		r.element.Parent.RemoveChild(r.element)
		for index := r.start; index < r.end; index++ {
			isRemoved[index] = true
		}
	}
	var segments []*segment
	newIndexes := make([]int, len(l.segments)+1)
	for index, s := range l.segments {
		if !isRemoved[index] {
			segments = append(segments, s)
		}
		newIndexes[index+1] = len(segments)
	}
	var regions []*region
	for index := 0; index < len(l.regions); index++ {
		if r := l.regions[index]; len(removed) > 0 && r == removed[0] {
			index, removed = index+r.descendantCount, removed[1:]
		} else {
			r.span, r.proseCount = span{newIndexes[r.start], newIndexes[r.end]}, 0
			regions = append(regions, r)
		}
	}
	l.segments, l.regions = segments, regions
	l.markProse()
}

// estimateNestingCost estimates Readability's work, which reads each text once for every ancestor.
func (l *layout) estimateNestingCost() int {
	const elementCost = 20
	cost := 0
	for _, segment := range l.segments {
		cost += segment.length * segment.region.depth
	}
	for _, region := range l.regions {
		cost += elementCost * region.depth
	}
	return cost
}

func (s span) contains(other span) bool {
	return s.start <= other.start && other.end <= s.end
}

func (r *region) getSegmentCount() int {
	return r.end - r.start
}

// getFlowParent returns the region in which the segment stands beside its fellow paragraphs.
func (s *segment) getFlowParent() *region {
	if s.region.getSegmentCount() > 1 || s.region.parent == nil {
		return s.region
	}
	return s.region.parent
}

// isFlow reports whether the segment is one of a run of sibling paragraphs.
func (s *segment) isFlow() bool {
	return s.isProse && s.getFlowParent().proseCount >= minFlowCount
}

func (s *segment) getLinkDensity() float64 {
	return float64(s.linkLength) / float64(s.length)
}

func (s *segment) getInternalLinkLength() int {
	return s.linkLength - s.externalLinkLength
}

func (s *segment) isInternalLink() bool {
	return float64(s.getInternalLinkLength()) >= minLinkDensity*float64(s.length)
}

// isStyled reports whether nearly all of the segment is italic or bold, as an editor's insertion is.
func (s *segment) isStyled() bool {
	return s.Kind == Heading || 10*max(s.emphasisLength, s.boldLength) >= 8*s.length
}

// isStructured reports whether the segment is quoted or tabulated content, which wording rules do not apply to.
func (s *segment) isStructured() bool {
	return s.Kind == Quotation || s.Kind == Code || s.Kind == TableRow
}
