package extract

import (
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// hint is what an element's tag, role and names suggest about its content. A greater value is stronger evidence.
type hint int

const (
	noHint hint = iota
	// accessoryHint marks a small part around the body, such as a caption or byline. Its words also name wrappers.
	accessoryHint
	// peripheralHint marks a part of the page outside the article, such as a menu or related links.
	peripheralHint
	// discussionHint marks readers' comments, which may be longer than the article.
	discussionHint
)

var hintsByElement = map[atom.Atom]hint{
	atom.Nav: peripheralHint, atom.Footer: peripheralHint, atom.Aside: peripheralHint, atom.Dialog: peripheralHint,
	atom.Menu: peripheralHint, atom.Figcaption: accessoryHint, atom.Header: accessoryHint, atom.Form: accessoryHint,
	atom.Time: accessoryHint, atom.Label: accessoryHint,
}

var peripheralRoles = newWordSet(`navigation complementary contentinfo banner dialog alertdialog menu menubar search toolbar tooltip`)

var hintsByWord = indexHints(map[hint]string{
	discussionHint: `comments comment commentlist disqus respond replies kommentare commentaires comentarios commenti`,
	peripheralHint: `related relatedposts relacionadas relacionados recommended recommendations recirc recirculation
		trending popular mostread mostpopular readmore readnext morestories moreon alsoread seealso upnext
		outbrain taboola yarpp sidebar rail footer nav navbar navigation menu breadcrumb breadcrumbs pagination pager
		share shares sharing sharebar sharedaddy addthis sociable newsletter newsletters signup subscribe subscription optin
		promo promos promotion cta donate donation sponsor sponsored advert adverts advertisement advertising ad ads
		adsense adunit dfp cookie cookies consent gdpr modal popup masthead toolbar toc`,
	accessoryHint: `caption captions credit credits copyright byline author authors bio dateline date timestamp published
		updated posted meta metadata postmeta tags taglist topics categories social follow print vote likes
		gallery slideshow slider carousel teaser teasers banner disclaimer disclosure feedback pullquote kicker eyebrow
		readingtime readtime editsection nocontent noprint widget`,
})

// modifierPrefixes start a class that describes a state, a taxonomy term or a page builder's part, and not the element's own purpose.
var modifierPrefixes = newWordSet(`has with without no not is tag category format type status enable enabled show elementor`)

// bodyClasses are the conventional names of a post or its text. They outweigh the element's other classes.
var bodyClasses = newWordSet(`hentry h-entry entry-content e-content post-content post-body article-body article-content story-body`)

// quotedPostWords name an embedded social media post, which the article quotes.
var quotedPostWords = newWordSet(`embed embedded oembed tweet`)

func indexHints(wordsByHint map[hint]string) map[string]hint {
	index := map[string]hint{}
	for value, words := range wordsByHint {
		for word := range strings.FieldsSeq(words) {
			index[word] = value
		}
	}
	return index
}

// isLandmark reports whether element is the page's main heading, or declares itself the page or the article's body.
func isLandmark(element *html.Node) bool {
	switch element.DataAtom {
	case atom.Html, atom.Body, atom.Main, atom.H1:
		return true
	}
	return strings.Contains(getAttribute(element, "itemprop"), "articleBody")
}

func classifyElement(element *html.Node) hint {
	result := hintsByElement[element.DataAtom]
	for _, attribute := range element.Attr {
		switch attribute.Key {
		case "role":
			if peripheralRoles[attribute.Val] {
				result = max(result, peripheralHint)
			}
		case "id":
			if idHint := classifyName(attribute.Val); idHint == discussionHint || (idHint > result && !isSlug(element, attribute.Val)) {
				result = idHint
			}
		case "class", "itemprop", "data-testid", "data-component":
			for name := range strings.FieldsSeq(attribute.Val) {
				if bodyClasses[name] {
					return hintsByElement[element.DataAtom]
				}
				result = max(result, classifyName(name))
			}
		}
	}
	return result
}

// isSlug reports whether id is generated from a heading's words, as in <section id="sharing-state">.
func isSlug(element *html.Node, id string) bool {
	heading := element
	if element.DataAtom != atom.Span && element.DataAtom != atom.Dt && headingLevels[element.DataAtom] == 0 {
		heading = findFirstChildHeading(element)
	}
	if heading == nil {
		return false
	}
	foldedHeading, foldedID := foldText(getTextContent(heading)), foldText(id)
	return foldedHeading != "" && (strings.Contains(foldedHeading, foldedID) || strings.HasSuffix(foldedID, foldedHeading))
}

func findFirstChildHeading(element *html.Node) *html.Node {
	for child := range element.ChildNodes() {
		if headingLevels[child.DataAtom] > 0 {
			return child
		}
	}
	return nil
}

// classifyName classifies one class or id by its words and by each pair of adjacent words.
func classifyName(name string) hint {
	words := splitName(name)
	result := noHint
	for index, word := range words {
		if modifierPrefixes[word] && index < len(words)-1 {
			break
		}
		if quotedPostWords[word] && result == accessoryHint {
			return noHint
		}
		result = max(result, hintsByWord[word])
		if index > 0 {
			result = max(result, hintsByWord[words[index-1]+word])
		}
	}
	return result
}

// splitName splits kebab, snake and camel case into lower-case ASCII words.
func splitName(name string) []string {
	var words []string
	lowerName := strings.Map(func(r rune) rune {
		if r >= 'A' && r <= 'Z' {
			return r + 'a' - 'A'
		}
		return r
	}, name)
	if len(lowerName) != len(name) {
		return nil
	}
	start := 0
	for index := 0; index <= len(name); index++ {
		isLetter := index < len(name) && lowerName[index] >= 'a' && lowerName[index] <= 'z'
		startsCamelWord := isLetter && index > start && name[index] != lowerName[index] && name[index-1] == lowerName[index-1]
		if isLetter && !startsCamelWord {
			continue
		}
		if index > start {
			words = append(words, lowerName[start:index])
		}
		start = index
		if !isLetter {
			start++
		}
	}
	return words
}
