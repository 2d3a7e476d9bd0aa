package extract

import (
	"bytes"
	"fmt"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const (
	// maxNodeCount is about 20 times the node count of a heavy news page.
	maxNodeCount = 500_000
	// maxImpliedNodeCount bounds the copies of unclosed formatting elements that the HTML parser may create.
	maxImpliedNodeCount = 3_000_000
)

// formattingElements are reopened by the HTML parser in every later block until they are closed.
var formattingElements = newSet(atom.B, atom.Big, atom.Code, atom.Em, atom.Font, atom.I, atom.S, atom.Small,
	atom.Strike, atom.Strong, atom.Tt, atom.U)

// checkNodeCount bounds the tree's size before the parser allocates it.
func checkNodeCount(markup []byte) error {
	if isPlainlySmall(markup) {
		return nil
	}
	tokenizer := html.NewTokenizer(bytes.NewReader(markup))
	openCounts := map[atom.Atom]int{}
	nodeCount, impliedNodeCount, openCount := 0, 0, 0
	for {
		switch tokenType := tokenizer.Next(); tokenType {
		case html.ErrorToken:
			return nil
		case html.EndTagToken:
			name, _ := tokenizer.TagName()
			if tag := atom.Lookup(name); openCounts[tag] > 0 {
				openCounts[tag]--
				openCount--
			}
			continue
		case html.StartTagToken, html.SelfClosingTagToken:
			name, _ := tokenizer.TagName()
			if tag := atom.Lookup(name); formattingElements[tag] {
				openCounts[tag]++
				openCount++
			}
		}
		nodeCount++
		impliedNodeCount += openCount
		if nodeCount > maxNodeCount || impliedNodeCount > maxImpliedNodeCount {
			return fmt.Errorf("%w: nodeCount=%d impliedNodeCount=%d", ErrTooComplex, nodeCount, impliedNodeCount)
		}
	}
}

// isPlainlySmall bounds both counts from above by the page's "<" characters, which spares most pages a tokenizer pass.
func isPlainlySmall(markup []byte) bool {
	const maxNameLength = len("strong") + 1
	nodeCount, formattingCount := 0, 0
	var openName []byte
	for text := range bytes.SplitSeq(markup, []byte("<")) {
		nodeCount += 2 // A tag, and the text after it.
		if openName != nil && len(text) > len(openName)+1 && text[0] == '/' && bytes.HasPrefix(text[1:], openName) && text[1+len(openName)] == '>' {
			formattingCount-- // The element is closed at once.
		}
		openName = nil
		name := text[:min(len(text), maxNameLength)]
		if end := bytes.IndexAny(name, " \t\n\r\f/>"); end > 0 && formattingElements[atom.Lookup(bytes.ToLower(name[:end]))] {
			formattingCount++
			openName = name[:end]
		}
	}
	return nodeCount <= maxNodeCount && nodeCount*formattingCount <= maxImpliedNodeCount
}
