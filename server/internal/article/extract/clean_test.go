package extract

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExtractDropsClutterWithinBody(t *testing.T) {
	for name, markup := range map[string]string{
		"share bar":            `<div class="shareBar"><span>Pass it on</span></div>`,
		"newsletter box":       `<div class="inline-newsletter"><p>Our editors pick the best of the coast every Friday morning.</p></div>`,
		"newsletter prompt":    `<p><em>Sign up for the Coast Review newsletter.</em></p>`,
		"figure caption":       `<figure><img src=a.jpg><div>The tower at dusk, seen from the reef.</div></figure>`,
		"unmarked caption":     `<div class="x7"><img src=a.jpg><p>The tower at dusk, seen from the reef.</p></div>`,
		"italic caption":       `<p><img src=a.jpg></p><p><em>The tower at dusk.</em></p>`,
		"credit":               `<p>Photo: the harbour board</p>`,
		"cross reference":      `<p><b>Read more:</b> <a href="/fog">Why fog horns fell silent</a></p>`,
		"translated reference": `<p>Lesen Sie auch: <a href="/nebel">Warum Nebelhörner schweigen</a></p>`,
		"headline link":        `<p><a href="https://news.example.org/fog">Why fog horns fell silent</a></p>`,
		"list of links":        `<div><h4>In this series</h4><ul><li><a href="/fog">Why fog horns fell silent</a><li><a href="/oil">The oil years</a></ul></div>`,
		"advertisement label":  `<p>— Advertisement —</p>`,
		"repeated title":       `<h2>Lenses of the Coast</h2>`,
		"button":               `<button>Listen to this story</button>`,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, joinParagraphs(0, 6), requireArticle(t, renderArticle("", markup, "")).Text())
		})
	}
}

func TestExtractDropsClutterAfterBody(t *testing.T) {
	for name, markup := range map[string]string{
		"plain prompt":       `<p>Follow us on Facebook and Instagram for more from the coast.</p>`,
		"legal notice":       `<p>This material may not be published, broadcast or rewritten.</p>`,
		"biography box":      `<div class="x7"><p>The writer lives by the sea, and has written four books about its lights.</p></div>`,
		"unmarked responses": `<h3>2 responses</h3><ul><li>My grandfather kept a light, and he always said that the fog was the worst.</ul>`,
		"heading of nothing": `<h3>Pictures from the night</h3>`,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, joinParagraphs(0, 6), requireArticle(t, renderArticle("", "", markup)).Text())
		})
	}
}

func TestExtractDropsClutterBeforeBody(t *testing.T) {
	for _, text := range []string{"By The Coast Desk", "January 22, 2014", "Published: 3 March 2026, 10:15", "4 min read", "* * *"} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, joinParagraphs(0, 6), requireArticle(t, renderArticle("<p>"+text+"</p>", "", "")).Text())
		})
	}
}

func TestExtractKeepsTextThatResemblesClutter(t *testing.T) {
	for name, testCase := range map[string]struct{ markup, expected string }{
		"report of subscribing":     {`<p>Few keepers could <a href="/a">afford</a> to subscribe to a newsletter.</p>`, "Few keepers could afford to subscribe to a newsletter."},
		"sentence that starts so":   {`<p>Posted on the door by the keeper, the notice stayed there for a year.</p>`, "Posted on the door by the keeper, the notice stayed there for a year."},
		"paragraph with many links": {`<div><a href="/a">Fresnel</a> and <a href="/b">Arago</a> disagreed.</div>`, "Fresnel and Arago disagreed."},
		"link to a source":          {`<p><a href="https://example.com/report">The board’s report</a></p>`, "The board’s report"},
		"date within a sentence":    {`<p>The lamp was first lit on <time>25 July</time> that year.</p>`, "The lamp was first lit on 25 July that year."},
		"term with a hover card":    {`<p>A <span class="tooltip">prism<span class="tooltip-text">See the glossary</span></span> bends it.</p>`, "A prism bends it."},
		"drop capital as a block":   {`<div>T</div><p>he lamp was first lit in the summer of that year, after a long delay.</p>`, "The lamp was first lit in the summer of that year, after a long delay."},
		"drop capital with a twin":  {`<p><span aria-hidden="true">T</span><span class="sr-only">T</span>he lamp was lit.</p>`, "The lamp was lit."},
		"embedded post":             {`<div class="social-embed"><blockquote>The light is back on.</blockquote></div>`, "The light is back on."},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, requireArticle(t, renderArticle("", testCase.markup, "")).Blocks[3].Text)
		})
	}
}

func TestExtractLocatesBody(t *testing.T) {
	const heading = "<h1>Lenses of the coast</h1>"
	longText := strings.Repeat("<p>"+strings.Repeat("The board met, talked, argued, voted, and went home. ", 8)+"</p>", 12)
	longList := "<ol>" + strings.ReplaceAll(strings.ReplaceAll(longText, "<p>", "<li>"), "</p>", "") + "</ol>"
	renderPart := func(start, end int) string {
		return `<div class="row"><div class="cell"><div class="text">` + renderParagraphs(start, end) + `</div></div></div>`
	}
	for name, markup := range map[string]string{
		"wrapper named like a sidebar":  heading + `<div class="content-sidebar-wrap">` + renderParagraphs(0, 8) + `</div>`,
		"split by an advertisement":     heading + renderPart(0, 1) + `<div class="ad">Buy a boat</div>` + renderPart(1, 7) + renderPart(7, 8),
		"longer comments":               heading + `<div>` + renderParagraphs(0, 8) + `</div><div id="comments">` + longText + `</div>`,
		"longer next article":           heading + `<div><article>` + renderParagraphs(0, 8) + `</article></div><div><article><h1>The board</h1>` + longText + `</article></div>`,
		"longer list after the article": `<article>` + heading + `<div>` + renderParagraphs(0, 8) + `</div></article><section><div>` + longList + `</div></section>`,
		"sections as articles":          `<div><article>` + heading + `<div class="text">` + renderParagraphs(0, 4) + `</div></article><article><div class="text">` + renderParagraphs(4, 8) + `</div></article></div>`,
		"layout table":                  heading + `<table><tr><td><a href="/">Home</a><td>` + strings.Join(paragraphs, "<br><br>") + `</table>`,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, joinParagraphs(0, 8), requireArticle(t, "<title>Lenses of the coast</title>"+markup).Text())
		})
	}
}
