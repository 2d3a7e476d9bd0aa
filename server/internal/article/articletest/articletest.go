// Package articletest generates web pages and serves them on loopback, for tests and benchmarks.
package articletest

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
)

// Title is the title of every generated page.
const Title = "How lighthouses got their lenses"

// CreateParagraphs returns count distinct paragraphs of about 50 words.
func CreateParagraphs(count int) []string {
	paragraphs := make([]string, count)
	for index := range paragraphs {
		paragraphs[index] = fmt.Sprintf("On night %d the keeper climbed the tower, trimmed the wick and polished each prism in turn. "+
			"The lens gathered the light that had once been lost to the sky, bent it towards the horizon, "+
			"and carried it twenty miles out to the ships beyond the reef.", index+1)
	}
	return paragraphs
}

// CreateNewsPage returns a page whose article has CreateParagraphs(paragraphCount), among a news site's menus, scripts,
// pictures, teasers and comments. All of them grow with paragraphCount; 20 gives about 120 KB.
func CreateNewsPage(paragraphCount int) string {
	var body, menu, teasers, comments strings.Builder
	for index, paragraph := range CreateParagraphs(paragraphCount) {
		fmt.Fprintf(&body, "<p>%s</p>", strings.Replace(paragraph, "lens", `<a href="/topics/lens">lens</a>`, 1))
		if index%5 == 1 {
			fmt.Fprintf(&body, `<figure><img src="/%d.jpg"><figcaption>The tower at dusk.</figcaption></figure><div class="ad-slot">Advertisement</div>`, index)
		}
		for link := range 8 {
			fmt.Fprintf(&menu, `<li class="menu-item menu-item--level-2"><a href="/section/%d/%d"><span>Section %[1]d.%[2]d</span></a></li>`, index, link)
		}
		fmt.Fprintf(&teasers, `<div class="card"><div class="card__image"><img src="/t%d.jpg"></div><div class="card__text"><h3><a href="/story/%[1]d">Harbour story %[1]d</a></h3>`+
			`<p>The harbour board met again, and put off its decision on the dredging for another year.</p></div></div>`, index)
		fmt.Fprintf(&comments, `<li><div><b>Reader %d</b><p>My grandfather kept a light, and he always said that the fog was the worst of it.</p></div></li>`, index)
	}
	script := strings.Repeat(`window.queue.push({"event":"view","slot":17,"sizes":[[300,250],[728,90]]});`, 55*paragraphCount)
	return fmt.Sprintf(`<!doctype html><html lang="en"><head><meta charset="utf-8"><title>%s | Coast Review</title>
		<meta property="og:site_name" content="Coast Review"><script>%s</script></head>
		<body><div id="page"><header><nav><ul>%s</ul></nav></header><div class="columns"><main><article><h1>%[1]s</h1>
		<div class="byline">By the coast desk</div><div class="story">%[4]s</div></article><div class="grid">%[5]s</div>
		<ol id="comments">%[6]s</ol></main></div><footer>All rights reserved.</footer></div></body></html>`,
		Title, script, &menu, &body, &teasers, &comments)
}

// StartSite serves routes, keyed by path, until the test ends, and returns the site's origin.
func StartSite(t testing.TB, routes map[string]http.HandlerFunc) string {
	mux := http.NewServeMux()
	for path, handler := range routes {
		mux.Handle(path, handler)
	}
	site := httptest.NewServer(mux)
	t.Cleanup(site.Close)
	return site.URL
}

// ServeContent answers with status 200, contentType and content.
func ServeContent(contentType, content string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", contentType)
		_, _ = io.WriteString(w, content)
	}
}

// ServeHTML answers with status 200 and UTF-8 markup.
func ServeHTML(markup string) http.HandlerFunc {
	return ServeContent("text/html; charset=utf-8", markup)
}

// ServeStatus answers with status and no body.
func ServeStatus(status int) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(status) }
}
