package extract

import (
	"slices"
	"strings"

	"golang.org/x/net/html"
)

func newSet[T comparable](members ...T) map[T]bool {
	set := make(map[T]bool, len(members))
	for _, member := range members {
		set[member] = true
	}
	return set
}

func newWordSet(words string) map[string]bool {
	return newSet(strings.Fields(words)...)
}

func getAttribute(node *html.Node, name string) string {
	for _, attribute := range node.Attr {
		if attribute.Key == name {
			return attribute.Val
		}
	}
	return ""
}

func hasAttribute(node *html.Node, name string) bool {
	return slices.ContainsFunc(node.Attr, func(attribute html.Attribute) bool { return attribute.Key == name })
}

func getTextContent(node *html.Node) string {
	var text strings.Builder
	for descendant := range node.Descendants() {
		if descendant.Type == html.TextNode {
			text.WriteString(descendant.Data)
		}
	}
	return text.String()
}

// removeNodes detaches each descendant of parent that matches, without visiting that descendant's subtree.
func removeNodes(parent *html.Node, matches func(*html.Node) bool) {
	for child := parent.FirstChild; child != nil; {
		next := child.NextSibling
		if matches(child) {
			parent.RemoveChild(child)
		} else {
			removeNodes(child, matches)
		}
		child = next
	}
}
