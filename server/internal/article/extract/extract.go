// Package extract turns an HTML page into an article's title and blocks of plain text.
// It performs no I/O and reads only what an anonymous visitor would see.
package extract

import (
	"errors"
	"strings"
)

var (
	// ErrAccessControlled means that the page has a paywall marker, or is a sign-in form, bot challenge or consent wall.
	ErrAccessControlled = errors.New("page is behind an access control")
	// ErrScriptsRequired means that the page has no article text and is rendered by its scripts.
	ErrScriptsRequired = errors.New("page needs scripts to show its text")
	// ErrNoArticle means that the page has no article text.
	ErrNoArticle = errors.New("page has no article text")
	// ErrTooComplex means that the markup exceeds a nesting or node limit.
	ErrTooComplex = errors.New("page markup is too complex")
)

// BlockKind is the role of a block in the article.
type BlockKind string

const (
	Heading   BlockKind = "heading"
	Paragraph BlockKind = "paragraph"
	ListItem  BlockKind = "listItem"
	Quotation BlockKind = "quotation"
	Code      BlockKind = "code"
	TableRow  BlockKind = "table"
)

// Block is one run of plain text.
type Block struct {
	Kind BlockKind
	Text string
	// Level is a heading's rank (1 to 6) or a list item's nesting depth (from 1), and otherwise 0.
	Level int
	// Ordinal is the item's number in an ordered list, and otherwise 0.
	Ordinal int
}

// Article is the readable content of a page. Title and SiteName are empty when the page declares none.
type Article struct {
	Title    string
	SiteName string
	Blocks   []Block
}

// BlockSeparator joins the blocks in Article.Text.
const BlockSeparator = "\n\n"

// Text returns the body, without the title.
func (a Article) Text() string {
	texts := make([]string, len(a.Blocks))
	for index, block := range a.Blocks {
		texts[index] = block.Text
	}
	return strings.Join(texts, BlockSeparator)
}

// ExtractArticle checks the page for access controls and returns its article. It consumes the page.
func (p *Page) ExtractArticle() (Article, error) {
	if hasPaywallMarker(p.document) {
		return Article{}, ErrAccessControlled
	}
	signals := readWallSignals(p.document)
	metadata := readMetadata(p.document)

	removeInvisibleNodes(p.document)
	signals.readPasswordFields(p.document)
	page := segmentDocument(p.document, metadata.siteDomain)
	title := chooseTitle(metadata, page)
	matcher := newTitleMatcher(title)

	removeBoilerplate(page, matcher.findIndex(page))
	if page.estimateNestingCost() > maxNestingCost {
		return Article{}, ErrTooComplex
	}
	bodySpan, err := locateBody(p.document, page, matcher.findIndex(page))
	if err != nil {
		return Article{}, err
	}
	body := cleanBody(page, bodySpan, matcher)
	if err := checkBody(body, metadata.documentTitle, signals); err != nil {
		return Article{}, err
	}

	article := Article{Title: title, SiteName: metadata.siteName}
	for _, segment := range body {
		article.Blocks = append(article.Blocks, segment.Block)
	}
	return article, nil
}
