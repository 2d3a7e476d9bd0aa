package companion

import (
	"unicode/utf16"

	"pagelark/server/internal/companion/retrieval"
)

func newQuotations(passage string, spans []retrieval.Span) []Quotation {
	quotations := make([]Quotation, len(spans))
	for index, span := range spans {
		offset := 0
		for _, character := range passage[:span.Start] {
			offset += utf16.RuneLen(character)
		}
		quotations[index] = Quotation{Text: passage[span.Start:span.End], Offset: offset}
	}
	return quotations
}

// appendSpan adds span to spans, merging it into the first one that it overlaps.
func appendSpan(spans []retrieval.Span, span retrieval.Span) []retrieval.Span {
	for index, existing := range spans {
		if span.Start < existing.End && existing.Start < span.End {
			merged := retrieval.Span{Start: min(span.Start, existing.Start), End: max(span.End, existing.End)}
			result := append(spans[:index:index], merged)
			for _, later := range spans[index+1:] {
				result = appendSpan(result, later)
			}
			return result
		}
	}
	return append(spans, span)
}
