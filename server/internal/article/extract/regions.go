package extract

import (
	"golang.org/x/net/html/atom"
)

// minHeadlineLength separates a link to another article from a linked name.
const minHeadlineLength = 25

// regionFilter drops the regions inside a body that are not part of its text.
type regionFilter struct {
	page                                                 *layout
	length, prose, internalLinks, structured, unreadable sumsByIndex
	// mainText totals the segments that have the markup of the body's paragraphs.
	mainText sumsByIndex
}

// dropAccessoryRegions returns the segments of body outside accessory regions. A region that holds half of the prose,
// alone or with others of its class, is never an accessory.
func dropAccessoryRegions(page *layout, body span) []*segment {
	filter := regionFilter{
		page:          page,
		length:        page.accumulate(measureLength),
		prose:         page.accumulate(measureProse),
		internalLinks: page.accumulate((*segment).getInternalLinkLength),
		structured:    page.accumulate(func(s *segment) int { return measureIf(s, s.isStructured()) }),
		unreadable:    page.accumulate(func(s *segment) int { return measureIf(s, !s.isReadable) }),
	}
	mainSegment := findMainSegment(page.segments[body.start:body.end])
	filter.mainText = page.accumulate(func(s *segment) int {
		return measureIf(s, mainSegment != nil && getSignature(s) == getSignature(mainSegment))
	})
	var regions []*region
	for _, r := range page.regions {
		if r.getSegmentCount() > 0 && body.contains(r.span) && r.span != body {
			regions = append(regions, r)
		}
	}
	proseByClass, bodyProse := sumByClass(regions, filter.prose), max(1, filter.prose.getSpanTotal(body))

	var segments []*segment
	next := body.start
	for _, r := range regions {
		if r.start >= next && 2*proseByClass(r) < bodyProse && filter.isAccessory(r) {
			segments = append(segments, page.segments[next:r.start]...)
			next = r.end
		}
	}
	return append(segments, page.segments[next:body.end]...)
}

func (f regionFilter) isAccessory(r *region) bool {
	if r.hint != noHint {
		return true
	}
	return f.structured.getTotal(r) == 0 && (f.isCaptionedImage(r) || f.isLinkList(r) || f.isTeaser(r))
}

// isCaptionedImage accepts a <figure>, or a wrapper of an image and a short text that is not a plain paragraph.
func (f regionFilter) isCaptionedImage(r *region) bool {
	if !r.hasImage {
		return false
	}
	first := f.page.segments[r.start]
	if r.tag == atom.Figure {
		return f.prose.getTotal(r) <= 3*maxCaptionLength
	}
	return r.tag != atom.P && first.Kind == Paragraph && first.followsImage && f.mainText.getTotal(r) == 0 &&
		r.getSegmentCount() <= 2 && f.length.getTotal(r) <= maxCaptionLength
}

func (f regionFilter) isLinkList(r *region) bool {
	return r.getSegmentCount() > 1 && f.prose.getTotal(r) == 0 && 2*f.internalLinks.getTotal(r) > f.length.getTotal(r)
}

// isTeaser accepts a box that Readability rejects and that is largely links within the site, or a small box that opens
// with such a link and has none of the body's own markup.
func (f regionFilter) isTeaser(r *region) bool {
	length, first := f.length.getTotal(r), f.page.segments[r.start]
	if r.getSegmentCount() < 2 || first.Kind == ListItem {
		return false
	}
	if f.unreadable.getTotal(r) == length && 4*f.internalLinks.getTotal(r) > length {
		return true
	}
	return length <= maxPromptLength && first.length >= minHeadlineLength && first.isInternalLink() && f.mainText.getTotal(r) == 0
}
