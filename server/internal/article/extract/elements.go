package extract

import (
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var headingLevels = map[atom.Atom]int{atom.H1: 1, atom.H2: 2, atom.H3: 3, atom.H4: 4, atom.H5: 5, atom.H6: 6}

var controlElements = newSet(atom.Button, atom.Select, atom.Textarea)

var blockElements = newSet(atom.Address, atom.Article, atom.Aside, atom.Blockquote, atom.Body, atom.Caption, atom.Center,
	atom.Dd, atom.Details, atom.Dialog, atom.Div, atom.Dl, atom.Dt, atom.Fieldset, atom.Figcaption, atom.Figure,
	atom.Footer, atom.Form, atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6, atom.Header, atom.Hgroup, atom.Hr,
	atom.Html, atom.Legend, atom.Li, atom.Main, atom.Menu, atom.Nav, atom.Ol, atom.P, atom.Pre, atom.Section,
	atom.Summary, atom.Table, atom.Tbody, atom.Td, atom.Tfoot, atom.Th, atom.Thead, atom.Tr, atom.Ul)

// isBlockElement also accepts an inline or custom element that directly wraps a block.
func isBlockElement(node *html.Node) bool {
	if blockElements[node.DataAtom] {
		return true
	}
	for child := range node.ChildNodes() {
		if blockElements[child.DataAtom] {
			return node.Type == html.ElementNode
		}
	}
	return false
}

// isDataRow distinguishes a row of short cells from a row that lays out the page.
func isDataRow(row *html.Node) bool {
	const maxRowLength = 600
	cellCount, length := 0, 0
	for node := range row.Descendants() {
		switch {
		case node.Type == html.TextNode:
			length += measureText(node.Data)
		case node.DataAtom == atom.Td, node.DataAtom == atom.Th:
			cellCount++
		}
		if length > maxRowLength || node.DataAtom == atom.Table || node.DataAtom == atom.Pre || headingLevels[node.DataAtom] > 0 {
			return false
		}
	}
	return cellCount > 1
}
