package extract

import (
	"strconv"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// cellSeparator stands between the cells of a table row.
const cellSeparator = " | "

// textContext is what the ancestors of a text node say about it.
type textContext struct {
	region                       *region
	kind                         BlockKind
	level, listDepth             int
	isLink, isExternalLink       bool
	isEmphasis, isBold, isHinted bool
	// nextOrdinal is the counter of the enclosing ordered list, or nil.
	nextOrdinal *int
}

type segmenter struct {
	siteDomain string
	layout     layout
	current    *segment
	text       strings.Builder
	// breakCount is the number of <br> elements since the last visible character.
	breakCount     int
	pendingOrdinal int
	hasSeenImage   bool
}

func segmentDocument(document *html.Node, siteDomain string) *layout {
	root := &region{}
	s := &segmenter{siteDomain: siteDomain, layout: layout{regions: []*region{root}}}
	s.visitChildren(document, textContext{region: root, kind: Paragraph})
	s.endSegment()
	root.end = len(s.layout.segments)
	s.layout.markProse()
	return &s.layout
}

func (s *segmenter) visitChildren(parent *html.Node, context textContext) {
	for node := range parent.ChildNodes() {
		switch {
		case node.Type == html.TextNode:
			s.appendText(node.Data, context)
		case node.DataAtom == atom.Br:
			s.appendLineBreak(context)
		case node.DataAtom == atom.Img:
			s.hasSeenImage, context.region.hasImage = true, true
		case controlElements[node.DataAtom]:
		case context.kind == Code:
			s.visitChildren(node, context)
			if blockElements[node.DataAtom] && !strings.HasSuffix(s.text.String(), "\n") {
				s.appendLineBreak(context)
			}
		case context.kind == TableRow:
			s.visitRowContent(node, context)
		case isBlockElement(node):
			s.visitBlock(node, s.applyInlineStyle(node, context))
		default:
			inner := s.applyInlineStyle(node, context)
			inner.isHinted = inner.isHinted || classifyElement(node) != noHint
			s.visitChildren(node, inner)
		}
	}
}

func (s *segmenter) applyInlineStyle(element *html.Node, context textContext) textContext {
	switch element.DataAtom {
	case atom.A:
		// A heading often links to itself.
		href := getAttribute(element, "href")
		context.isLink = href != "" && (context.kind != Heading || !strings.HasPrefix(href, "#"))
		context.isExternalLink = isExternalReference(href, s.siteDomain)
	case atom.Em, atom.I, atom.Small:
		context.isEmphasis = true
	case atom.Strong, atom.B:
		context.isBold = true
	}
	return context
}

func (s *segmenter) visitBlock(element *html.Node, context textContext) {
	s.endSegment()
	r := newRegion(element, context.region, len(s.layout.segments))
	firstDescendantIndex := len(s.layout.regions) + 1
	s.layout.regions = append(s.layout.regions, r)
	context.region, context.isHinted = r, false

	switch tag := element.DataAtom; {
	case headingLevels[tag] > 0:
		context.kind, context.level = Heading, headingLevels[tag]
	case tag == atom.Pre:
		context.kind, context.level = Code, 0
	case tag == atom.Blockquote:
		context.kind, context.level = Quotation, 0
	case tag == atom.Tr && isDataRow(element):
		context.kind, context.level = TableRow, 0
	case tag == atom.Ul:
		context.listDepth, context.nextOrdinal = context.listDepth+1, nil
	case tag == atom.Ol:
		start, _ := strconv.ParseInt(getAttribute(element, "start"), 10, 24)
		context.listDepth, context.nextOrdinal = context.listDepth+1, new(max(1, int(start)))
	case tag == atom.Li:
		context.kind, context.level = ListItem, max(1, context.listDepth)
		if context.nextOrdinal != nil {
			s.pendingOrdinal = *context.nextOrdinal
			*context.nextOrdinal++
		}
	}
	s.visitChildren(element, context)
	s.endSegment()
	if element.DataAtom == atom.Li {
		s.pendingOrdinal = 0
	}
	r.end, r.descendantCount = len(s.layout.segments), len(s.layout.regions)-firstDescendantIndex
	r.parent.hasImage = r.parent.hasImage || r.hasImage
	r.parent.hasLandmark = r.parent.hasLandmark || r.hasLandmark
}

func (s *segmenter) visitRowContent(element *html.Node, context textContext) {
	isCell := element.DataAtom == atom.Td || element.DataAtom == atom.Th
	if isCell && s.current != nil && measureText(getTextContent(element)) > 0 {
		s.text.WriteString(cellSeparator)
	} else if blockElements[element.DataAtom] {
		s.text.WriteByte(' ')
	}
	s.visitChildren(element, s.applyInlineStyle(element, context))
}

// appendLineBreak keeps one <br> as a line feed, as in verse, and treats two as a paragraph break.
func (s *segmenter) appendLineBreak(context textContext) {
	s.breakCount++
	switch {
	case context.kind == TableRow, context.kind == Heading:
		s.text.WriteByte(' ')
	case context.kind != Code && s.breakCount > 1:
		s.endSegment()
	default:
		s.text.WriteByte('\n')
	}
}

func (s *segmenter) appendText(text string, context textContext) {
	if context.kind == Code {
		s.text.WriteString(text)
	} else {
		s.text.WriteString(strings.ReplaceAll(text, "\n", " "))
	}
	length := measureText(text)
	if length == 0 {
		return
	}
	if s.current == nil {
		s.current = &segment{Block: Block{Kind: context.kind, Level: context.level}, region: context.region, followsImage: s.hasSeenImage}
		if context.kind == ListItem {
			s.current.Ordinal, s.pendingOrdinal = s.pendingOrdinal, 0
		}
	}
	s.breakCount, s.hasSeenImage = 0, false
	s.current.length += length
	if context.isLink {
		s.current.linkLength += length
	}
	if context.isExternalLink {
		s.current.externalLinkLength += length
	}
	if context.isEmphasis {
		s.current.emphasisLength += length
	}
	if context.isBold {
		s.current.boldLength += length
	}
	if context.isHinted {
		s.current.hintedLength += length
	}
	if run := strings.TrimSpace(text); len(run) > len(s.current.longestRun) {
		s.current.longestRun = run
	}
}

func (s *segmenter) endSegment() {
	if s.current != nil {
		if s.current.Text = normalizeBlockText(s.text.String(), s.current.Kind); s.current.Text != "" {
			s.layout.segments = append(s.layout.segments, s.current)
		}
	}
	s.current, s.breakCount = nil, 0
	s.text.Reset()
}
