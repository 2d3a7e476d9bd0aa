package extract

// sumsByIndex holds running totals over layout.segments, so that the total of any span takes constant time.
type sumsByIndex []int

func (l *layout) accumulate(measure func(*segment) int) sumsByIndex {
	sums := make(sumsByIndex, len(l.segments)+1)
	for index, segment := range l.segments {
		sums[index+1] = sums[index] + measure(segment)
	}
	return sums
}

func (sums sumsByIndex) getTotal(r *region) int {
	return sums.getSpanTotal(r.span)
}

func (sums sumsByIndex) getSpanTotal(s span) int {
	return sums[s.end] - sums[s.start]
}

func sumSegments(segments []*segment, measure func(*segment) int) int {
	total := 0
	for _, segment := range segments {
		total += measure(segment)
	}
	return total
}

func measureIf(s *segment, condition bool) int {
	if condition {
		return s.length
	}
	return 0
}

func measureLength(s *segment) int { return s.length }

func measureProse(s *segment) int { return measureIf(s, s.isProse) }

func measureFlow(s *segment) int { return measureIf(s, s.isFlow()) }
