package extract

import (
	"golang.org/x/net/html/atom"
)

// maxPreambleLength is the most prose that can stand between the title and the body, as a standfirst does.
const maxPreambleLength = 400

// removeBoilerplate removes from the page and its document the parts that could be mistaken for the article's body.
// A name alone is weak evidence ("content-sidebar-wrap" holds a whole article), so a region stays when it holds a
// landmark, or when its text and position are those of a body.
func removeBoilerplate(page *layout, titleIndex int) {
	prose := page.accumulate(func(s *segment) int { return measureIf(s, s.isProse && !s.region.isInDiscussion) })
	flow := page.accumulate(func(s *segment) int { return measureIf(s, s.isFlow() && !s.region.isInDiscussion) })
	proseByClass, flowByClass := sumByClass(page.regions, prose), sumByClass(page.regions, flow)
	root := page.regions[0]

	var removedRegions []*region
	preambleLength, nextSegmentIndex := 0, titleIndex+1
	for index := 0; index < len(page.regions); index++ {
		r := page.regions[index]
		for ; nextSegmentIndex < r.start; nextSegmentIndex++ {
			preambleLength += measureProse(page.segments[nextSegmentIndex])
		}
		if r.hint == noHint || r.hasLandmark || (r.start <= titleIndex && titleIndex < r.end) {
			continue
		}
		followsTitle := preambleLength < maxPreambleLength && r.start > titleIndex
		holdsMainFlow := (followsTitle && flow.getTotal(r) > 0) || (prose.getTotal(r) > 0 && 2*flowByClass(r) > flow.getTotal(root))
		holdsMainProse := prose.getTotal(r) > 0 && followsTitle && 2*proseByClass(r) >= prose.getTotal(root)
		if !holdsMainFlow && !holdsMainProse {
			removedRegions = append(removedRegions, r)
			index += r.descendantCount
			nextSegmentIndex = max(nextSegmentIndex, r.end)
		}
	}
	page.removeRegions(removedRegions)
}

// sumByClass returns a function that totals sums over the regions that share a region's tag and class,
// because templates often split a body into several such wrappers.
func sumByClass(regions []*region, sums sumsByIndex) func(*region) int {
	type classKey struct {
		tag   atom.Atom
		class string
	}
	totals, ends := map[classKey]int{}, map[classKey]int{}
	for _, r := range regions {
		if key := (classKey{r.tag, r.class}); r.hint != noHint && r.start >= ends[key] {
			totals[key] += sums.getTotal(r)
			ends[key] = r.end
		}
	}
	return func(r *region) int { return max(sums.getTotal(r), totals[classKey{r.tag, r.class}]) }
}
