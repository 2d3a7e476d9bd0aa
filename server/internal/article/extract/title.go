package extract

import (
	"cmp"
	"math"
	"regexp"
	"strings"
)

var titleSeparatorPattern = regexp.MustCompile(`\s+(?:[|–—·•»/-]|::)\s+|\s*[｜|]\s*`)

// chooseTitle prefers the visible heading that the metadata confirms, since it has no site name attached.
func chooseTitle(metadata metadata, page *layout) string {
	title := removeSiteName(cmp.Or(metadata.sharedTitle, metadata.documentTitle), metadata.siteName)
	foldedTitle, foldedSiteName := foldText(title), foldText(metadata.siteName)
	foldedTitles := foldText(metadata.sharedTitle) + " " + foldText(metadata.documentTitle)
	confirmedHeading, confirmedLevel := "", math.MaxInt
	for _, s := range page.segments {
		if s.Kind != Heading || s.Level > confirmedLevel || (s.Level == confirmedLevel && len(s.Text) <= len(confirmedHeading)) {
			continue
		}
		if title == "" {
			return normalizeTitle(s.Text)
		}
		folded := foldText(s.Text)
		if folded == "" || folded == foldedSiteName || !strings.Contains(foldedTitles, folded) {
			continue
		}
		// A linked <h1> is often the site's logo.
		if 2*len(folded) > len(foldedTitle) || (s.Level == 1 && s.linkLength == 0 && strings.HasPrefix(foldedTitle, folded)) {
			confirmedHeading, confirmedLevel = s.Text, s.Level
		}
	}
	return cmp.Or(normalizeTitle(confirmedHeading), title)
}

// removeSiteName drops the first or last part of title when it is siteName, and otherwise a short last part after a bar.
func removeSiteName(title, siteName string) string {
	separators := titleSeparatorPattern.FindAllStringIndex(title, -1)
	if len(separators) == 0 {
		return title
	}
	first, last := separators[0], separators[len(separators)-1]
	head, tail := title[:last[0]], title[last[1]:]
	switch {
	case siteName != "" && foldText(title[:first[0]]) == foldText(siteName):
		return cmp.Or(title[first[1]:], title)
	case foldText(tail) == foldText(siteName), strings.ContainsAny(title[last[0]:last[1]], "|｜") && len(tail) < len(head):
		return cmp.Or(head, title)
	}
	return title
}

// titleMatcher recognises the title among a page's segments.
type titleMatcher struct {
	foldedTitle string
}

func newTitleMatcher(title string) titleMatcher {
	return titleMatcher{foldedTitle: foldText(title)}
}

func (m titleMatcher) matches(s *segment) bool {
	isComparable := m.foldedTitle != "" && len(s.Text) >= len(m.foldedTitle) && len(s.Text) <= 2*len(m.foldedTitle)+maxLabelLength
	return isComparable && s.Kind != Code && foldText(s.Text) == m.foldedTitle
}

// findIndex returns the index of the highest-ranking heading with the title, else of the only <h1>, else -1.
func (m titleMatcher) findIndex(page *layout) int {
	titleIndex, mainHeadingIndex, mainHeadingCount, flowLength := -1, -1, 0, 0
	for index, s := range page.segments {
		if s.Kind != Heading {
			flowLength += measureFlow(s)
			continue
		}
		// After running text, a lesser heading with the title is a section or a teaser.
		if (s.Level == 1 || flowLength < minOpeningLength) && m.matches(s) && (titleIndex < 0 || s.Level < page.segments[titleIndex].Level) {
			titleIndex = index
		}
		if s.Level == 1 && s.linkLength == 0 {
			mainHeadingIndex = index
			mainHeadingCount++
		}
	}
	if titleIndex < 0 && mainHeadingCount == 1 {
		return mainHeadingIndex
	}
	return titleIndex
}
