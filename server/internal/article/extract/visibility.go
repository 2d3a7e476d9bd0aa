package extract

import (
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// unrenderedElements never show their text to a visitor whose browser runs scripts and plays media.
var unrenderedElements = newSet(atom.Head, atom.Title, atom.Script, atom.Style, atom.Noscript, atom.Template, atom.Svg,
	atom.Canvas, atom.Iframe, atom.Object, atom.Embed, atom.Video, atom.Audio, atom.Map, atom.Datalist, atom.Meta,
	atom.Link, atom.Source, atom.Noembed, atom.Noframes, atom.Rt, atom.Rp, atom.Annotation, atom.AnnotationXml)

// hidingClasses are the CSS frameworks' conventional names for content that is not drawn.
var hidingClasses = newWordSet(`hidden hide is-hidden u-hidden d-none sr-only visually-hidden visuallyhidden invisible
	screen-reader-text screen-reader-only element-invisible offscreen show-for-sr visible-print print-only`)

var hoverWords = []string{"tooltip", "popover", "popup", "hovercard", "rollover"}

var (
	hidingStylePattern = regexp.MustCompile(`(?i)(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*(?:hidden|collapse))`)
	// breakpointClassPattern matches the classes that show a hidden element again at some screen width.
	breakpointClassPattern = regexp.MustCompile(`\b(?:sm|md|lg|xl)[:-](?:block|flex|grid|inline|table)`)
)

// removeInvisibleNodes leaves only what a visitor can see, so that text hidden by an access control is never read.
func removeInvisibleNodes(document *html.Node) {
	hidingSelectors := findHidingSelectors(document)
	removeNodes(document, func(node *html.Node) bool {
		return node.Type == html.CommentNode || (node.Type == html.ElementNode && (isInvisible(node, hidingSelectors) || isHoverCard(node)))
	})
}

func isInvisible(element *html.Node, hidingSelectors map[string]bool) bool {
	if unrenderedElements[element.DataAtom] || (element.DataAtom == atom.Dialog && !hasAttribute(element, "open")) {
		return true
	}
	// Pages hide their root until fonts or scripts load, which controls no access.
	if element.DataAtom == atom.Html || element.DataAtom == atom.Body {
		return false
	}
	// The MathML twin of a formula's picture is hidden, and is the only text that the formula has.
	if element.FirstChild != nil && element.FirstChild.DataAtom == atom.Math && element.FirstChild == element.LastChild {
		return false
	}
	for _, attribute := range element.Attr {
		switch attribute.Key {
		case "hidden", "amp-access-hide":
			return true
		case "aria-hidden":
			// A drop capital is drawn, and hidden from screen readers only.
			if attribute.Val == "true" && (element.FirstChild == nil || !isSingleLetter(element.FirstChild)) {
				return true
			}
		case "style":
			if hidingStylePattern.MatchString(attribute.Val) {
				return true
			}
		case "class":
			if hasHidingClass(attribute.Val) {
				return true
			}
		}
	}
	return matchesAnySelector(element, hidingSelectors)
}

func hasHidingClass(classList string) bool {
	for class := range strings.FieldsSeq(classList) {
		if hidingClasses[class] {
			return !breakpointClassPattern.MatchString(classList)
		}
	}
	return false
}

// isHoverCard recognises the pop-up that follows its trigger inside a wrapper, as in
// <span class="tooltip">term<span class="tooltip-text">definition</span></span>.
func isHoverCard(element *html.Node) bool {
	if element.DataAtom != atom.Span || element.PrevSibling == nil || !hasHoverClass(element) || !hasHoverClass(element.Parent) {
		return false
	}
	for sibling := element.PrevSibling; sibling != nil; sibling = sibling.PrevSibling {
		if sibling.Type == html.ElementNode || measureText(sibling.Data) > 0 {
			return true
		}
	}
	return false
}

func hasHoverClass(element *html.Node) bool {
	return containsAny(getAttribute(element, "class"), hoverWords)
}

func isSingleLetter(node *html.Node) bool {
	return node.Type == html.TextNode && isCapitalLetter(node.Data) && node.Parent.NextSibling != nil
}
