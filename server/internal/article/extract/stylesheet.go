package extract

import (
	"maps"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// gateWords name content that is withheld on purpose.
var gateWords = []string{"pay", "paid", "premium", "subscri", "member", "locked", "gated", "restricted"}

// findHidingSelectors returns the selectors, of the forms ".class" and "#id", that the page's own style sheets hide at
// every screen size and that no other rule displays. A linked style sheet, which is never fetched, often undoes such
// a rule once it loads; on a page with one, only selectors with a gate word count.
func findHidingSelectors(document *html.Node) map[string]bool {
	hidden := map[string]bool{}
	var displayedSelectors []string
	hasLinkedStyleSheet := false
	for node := range document.Descendants() {
		hasLinkedStyleSheet = hasLinkedStyleSheet || (node.DataAtom == atom.Link && (strings.Contains(getAttribute(node, "rel"), "stylesheet") || getAttribute(node, "as") == "style"))
		if node.DataAtom != atom.Style || node.FirstChild == nil {
			continue
		}
		media := getAttribute(node, "media")
		visitDisplayRules(node.FirstChild.Data, func(selectors string, isHiding, isNested bool) {
			if !isHiding {
				displayedSelectors = append(displayedSelectors, selectors)
			} else if !isNested && (media == "" || media == "all" || media == "screen") {
				for selector := range strings.SplitSeq(selectors, ",") {
					hidden[strings.TrimSpace(selector)] = true
				}
			}
		})
	}
	for _, selectors := range displayedSelectors {
		for start := strings.IndexAny(selectors, ".#"); start >= 0; start = strings.IndexAny(selectors, ".#") {
			length := 1 + strings.IndexAny(selectors[start+1:], ".#,:[>+~) \t\n")
			if length == 0 {
				length = len(selectors) - start
			}
			delete(hidden, selectors[start:start+length])
			selectors = selectors[start+length:]
		}
	}
	maps.DeleteFunc(hidden, func(selector string, _ bool) bool {
		return hasLinkedStyleSheet && !containsAny(strings.ToLower(selector), gateWords)
	})
	return hidden
}

// visitDisplayRules calls visit for each innermost rule that sets `display`. isNested is true inside an at-rule.
func visitDisplayRules(styleSheet string, visit func(selectors string, isHiding, isNested bool)) {
	depth, selectors := 0, ""
	for {
		index := strings.IndexAny(styleSheet, "{}")
		if index < 0 {
			return
		}
		text := styleSheet[:index]
		if styleSheet[index] == '{' {
			depth, selectors = depth+1, text
		} else {
			if _, value, found := strings.Cut(text, "display"); found && selectors != "" {
				visit(selectors, strings.HasPrefix(strings.TrimLeft(value, ": "), "none"), depth > 1)
			}
			depth, selectors = max(0, depth-1), ""
		}
		styleSheet = styleSheet[index+1:]
	}
}

func matchesAnySelector(element *html.Node, selectors map[string]bool) bool {
	if len(selectors) == 0 {
		return false
	}
	for class := range strings.FieldsSeq(getAttribute(element, "class")) {
		if selectors["."+class] {
			return true
		}
	}
	id := getAttribute(element, "id")
	return id != "" && selectors["#"+id]
}
