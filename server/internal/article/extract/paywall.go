package extract

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// paidContentPattern matches the JSON text rather than a decoded value, so that depth and syntax errors do not matter.
var paidContentPattern = regexp.MustCompile(
	`(?i)isAccessibleForFree(?:\\?["']|&quot;)?\s*:\s*(?:\[\s*|\{\s*"@value"\s*:\s*)?(?:\\?["']|&quot;)?\s*(?:https?:\\?/\\?/schema\.org\\?/)?false`)

// hasPaywallMarker reports whether the publisher declares the content as paid. Class and script names are no marker.
func hasPaywallMarker(document *html.Node) bool {
	for node := range document.Descendants() {
		if node.Type == html.ElementNode && isPaywallMarker(node) {
			return true
		}
	}
	return false
}

func isPaywallMarker(element *html.Node) bool {
	switch {
	case element.DataAtom == atom.Script:
		isJSONLD := strings.Contains(strings.ToLower(getAttribute(element, "type")), "ld+json")
		return isJSONLD && paidContentPattern.MatchString(getTextContent(element))
	case element.DataAtom == atom.Meta && getMetaName(element) == "article:content_tier":
		tier := strings.ToLower(strings.TrimSpace(getAttribute(element, "content")))
		return tier == "locked" || tier == "metered"
	case slices.Contains(strings.Fields(strings.ToLower(getAttribute(element, "itemprop"))), "isaccessibleforfree"):
		return strings.HasSuffix(strings.ToLower(strings.TrimSpace(getMicrodataValue(element))), "false")
	default:
		return strings.EqualFold(getAttribute(element, "subscriptions-section"), "content")
	}
}

func getMicrodataValue(element *html.Node) string {
	for _, name := range []string{"content", "href", "value"} {
		if hasAttribute(element, name) {
			return getAttribute(element, name)
		}
	}
	if element.FirstChild == nil {
		return ""
	}
	return element.FirstChild.Data
}
