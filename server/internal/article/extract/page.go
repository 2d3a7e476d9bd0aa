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
	// maxRefreshDelaySeconds separates a redirect from a page that reloads or moves on after being read.
	maxRefreshDelaySeconds = 10
)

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
