package extract

import "golang.org/x/net/html/atom"

// signature identifies a paragraph's markup by its own tag and class, and by the nearest class above it.
type signature struct {
	tag                  atom.Atom
	class, ancestorClass string
	ancestorDistance     int
}

func getSignature(s *segment) signature {
	result := signature{tag: s.region.tag, class: s.region.class}
	for r := s.region.parent; r != nil && result.class == "" && result.ancestorClass == ""; r = r.parent {
		result.ancestorClass = r.class
		result.ancestorDistance++
	}
	return result
}

// findMainSegment returns a prose segment with the signature that has the most prose, or nil.
func findMainSegment(segments []*segment) *segment {
	lengths := map[signature]int{}
	var mainSegment *segment
	maxLength := 0
	for _, s := range segments {
		if s.isProse {
			key := getSignature(s)
			if lengths[key] += s.length; lengths[key] > maxLength {
				mainSegment, maxLength = s, lengths[key]
			}
		}
	}
	return mainSegment
}
