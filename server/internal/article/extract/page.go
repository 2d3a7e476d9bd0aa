package extract

import (
	"bytes"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const (
	// MaxPageBytes is the largest page that a caller may read, after decompression.
	MaxPageBytes = 10 << 20
	// maxNodeCount is about 20 times the node count of a heavy news page.
	maxNodeCount = 500_000
	// maxImpliedNodeCount bounds the copies of unclosed formatting elements that the HTML parser may create.
	maxImpliedNodeCount = 3_000_000
	// maxRefreshDelaySeconds separates a redirect from a page that reloads or moves on after being read.
	maxRefreshDelaySeconds = 10
)

// formattingElements are reopened by the HTML parser in every later block until they are closed.
var formattingElements = newSet(atom.B, atom.Big, atom.Code, atom.Em, atom.Font, atom.I, atom.S, atom.Small,
	atom.Strike, atom.Strong, atom.Tt, atom.U)

var refreshPattern = regexp.MustCompile(`(?is)^\s*(\d+)[\d.]*\s*[;,\s]\s*(?:url\s*=\s*)?['"]?([^'"]+)`)

// Page is a parsed HTML document.
type Page struct {
	document *html.Node
}

// ParsePage parses UTF-8 markup. It returns ErrTooComplex for markup past the node limits or nested over 512 deep.
func ParsePage(markup []byte) (*Page, error) {
	if err := checkNodeCount(markup); err != nil {
		return nil, err
	}
	document, err := html.Parse(bytes.NewReader(markup))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrTooComplex, err)
	}
	return &Page{document: document}, nil
}

// checkNodeCount bounds the tree's size before the parser allocates it.
func checkNodeCount(markup []byte) error {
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

// FindRefreshTarget returns the URL reference of a meta refresh that acts as a redirect, or "".
func (p *Page) FindRefreshTarget() string {
	for node := range p.document.Descendants() {
		if node.DataAtom != atom.Meta || !strings.EqualFold(getAttribute(node, "http-equiv"), "refresh") {
			continue
		}
		match := refreshPattern.FindStringSubmatch(getAttribute(node, "content"))
		if match == nil {
			continue
		}
		if delaySeconds, err := strconv.Atoi(match[1]); err == nil && delaySeconds <= maxRefreshDelaySeconds {
			return strings.TrimSpace(match[2])
		}
	}
	return ""
}
