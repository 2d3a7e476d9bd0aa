package extract

import (
	"cmp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const maxTitleRuneCount = 300

type metadata struct {
	documentTitle string
	sharedTitle   string
	siteName      string
	siteDomain    string
}

func getMetaName(meta *html.Node) string {
	return strings.ToLower(cmp.Or(getAttribute(meta, "property"), getAttribute(meta, "name")))
}

func readMetadata(document *html.Node) metadata {
	var result metadata
	values := map[string]string{}
	for node := range document.Descendants() {
		switch {
		case node.DataAtom == atom.Title && node.Namespace == "" && result.documentTitle == "":
			result.documentTitle = normalizeTitle(getTextContent(node))
		case node.DataAtom == atom.Link && getAttribute(node, "rel") == "canonical":
			values["canonical"] = getAttribute(node, "href")
		case node.DataAtom == atom.Meta:
			name := getMetaName(node)
			values[name] = cmp.Or(values[name], getAttribute(node, "content"))
		}
	}
	// Many templates escape these attributes twice.
	result.sharedTitle = normalizeTitle(html.UnescapeString(cmp.Or(values["og:title"], values["twitter:title"])))
	result.siteName = normalizeTitle(html.UnescapeString(values["og:site_name"]))
	result.siteDomain = cmp.Or(getDomain(values["canonical"]), getDomain(values["og:url"]))
	return result
}

func normalizeTitle(text string) string {
	runes := []rune(normalizeText(text))
	return string(runes[:min(len(runes), maxTitleRuneCount)])
}
