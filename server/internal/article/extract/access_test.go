package extract

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/net/html"
)

func renderJSONLD(content string) string {
	return `<script type="application/ld+json">` + content + `</script>`
}

func TestExtractRefusesPaywallMarker(t *testing.T) {
	for name, marker := range map[string]string{
		"JSON-LD boolean":      renderJSONLD(`{"isAccessibleForFree":false}`),
		"JSON-LD string":       renderJSONLD(`{"isAccessibleForFree" : "False"}`),
		"JSON-LD URL":          renderJSONLD(`{"isAccessibleForFree":"https:\/\/schema.org\/False"}`),
		"nested JSON-LD":       renderJSONLD(`{"@graph":[{"isAccessibleForFree":true,"hasPart":[{"isAccessibleForFree":false}]}]}`),
		"malformed JSON-LD":    renderJSONLD(`{"headline":"A "free" gift", 'isAccessibleForFree': 'false',`),
		"microdata":            `<meta itemprop="isAccessibleForFree" content="false">`,
		"microdata link":       `<link itemprop="isAccessibleForFree" href="https://schema.org/False">`,
		"locked content tier":  `<meta property="article:content_tier" content="locked">`,
		"metered content tier": `<meta name="article:content_tier" content="Metered">`,
		"AMP section":          `<section subscriptions-section="content"></section>`,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := extractMarkup(renderArticle("", marker, ""))
			assert.ErrorIs(t, err, ErrAccessControlled)
		})
	}
}

func TestExtractAcceptsFreePage(t *testing.T) {
	for name, markup := range map[string]string{
		"declared free":          renderJSONLD(`{"isAccessibleForFree":true,"isFamilyFriendly":false}`),
		"free content tier":      `<meta property="article:content_tier" content="free">`,
		"class and script names": `<div class="paywall">Subscribe</div><script src="/paywall.js"></script>`,
		"marker quoted in code":  `<pre>"isAccessibleForFree": false</pre>`,
		"sign-in box":            `<form><input type="password"></form>`,
		"cookie banner":          `<div>We use cookies to measure visits. <button>Accept</button></div>`,
		"report about bots":      `<p>Sites now ask you to verify that you are human before they show a page.</p>`,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, requireArticle(t, renderArticle("", markup, "")).Text(), paragraphs[5])
		})
	}
}

func TestExtractNeverReadsHiddenText(t *testing.T) {
	const secret = "Only subscribers may read what the keeper saw from the tower on the last night of the storm."
	for name, markup := range map[string]string{
		"JSON-LD body":    renderJSONLD(`{"@context":"https://schema.org","@type":"NewsArticle","articleBody":"` + secret + `"}`),
		"hidden":          `<p hidden>` + secret + `</p>`,
		"inline style":    `<div style="color:red; DISPLAY : none"><p>` + secret + `</p></div>`,
		"aria-hidden":     `<p aria-hidden="true">` + secret + `</p>`,
		"framework class": `<p class="text d-none">` + secret + `</p>`,
		"style sheet":     `<style>p{margin:0} .rest, #other { display: none !important }</style><p class="rest">` + secret + `</p>`,
		"gated class":     `<link rel=stylesheet href=/a.css><style>.paid-text{display:none}</style><p class="paid-text">` + secret + `</p>`,
		"AMP access":      `<div amp-access="subscriber" amp-access-hide><p>` + secret + `</p></div>`,
		"template":        `<template><p>` + secret + `</p></template>`,
		"noscript":        `<noscript><p>` + secret + `</p></noscript>`,
		"comment":         `<!-- ` + secret + ` -->`,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, joinParagraphs(0, 6), requireArticle(t, renderArticle("", markup, "")).Text())
		})
	}
}

func TestExtractReadsTextThatSomeScreenShows(t *testing.T) {
	for name, markup := range map[string]string{
		"breakpoint class":          `<p class="hidden md:block">Visible.</p>`,
		"rule that a link may undo": `<link rel=stylesheet href=/a.css><style>.note{display:none}</style><p class="note">Visible.</p>`,
		"print rule":                `<style>@media print { p{color:red} .note { display: none } }</style><p class="note">Visible.</p>`,
		"rule with an override":     `<style>.note{display:none} @media (min-width:40em){.note{display:block}}</style><p class="note">Visible.</p>`,
		"rule for a descendant":     `<style>.menu .note{display:none}</style><p class="note">Visible.</p>`,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "Visible.", requireArticle(t, renderArticle("", markup, "")).Blocks[3].Text)
		})
	}
}

func TestExtractRefusesPageWithoutArticle(t *testing.T) {
	for name, testCase := range map[string]struct {
		markup   string
		expected error
	}{
		"password form":   {`<p>This post is protected. To read the rest of it, enter the password that the author sent you.</p><form><input type=PASSWORD></form>`, ErrAccessControlled},
		"sign-in notice":  {`<p>This story is for members of the society. Please log in to continue reading it.</p>`, ErrAccessControlled},
		"challenge title": {`<title>Just a moment...</title><script src="/c.js"></script><p>This will take a few seconds.</p>`, ErrAccessControlled},
		"challenge text":  {`<title>example.org</title><p>To carry on, please verify you are a human by ticking the box below. It helps us keep the site safe.</p>`, ErrAccessControlled},
		"consent wall": {`<h1>Before you continue</h1><div class="consent"><p>We and our 842 partners use cookies and personal data to choose adverts and measure them.</p>
			<p>You can withdraw your consent at any time from the privacy page of this site.</p><button>Accept all</button></div>`, ErrAccessControlled},
		"script shell":   {`<title>Coast</title><nav><a href="/">Home</a></nav><div id="app">Loading…</div><script src="/app.js"></script>`, ErrScriptsRequired},
		"script notice":  {`<p>Sorry, this site does not work properly in your browser. Please enable JavaScript and reload the page.</p>`, ErrScriptsRequired},
		"index of links": {`<ul><li><a href="/fog">Why fog horns fell silent along the coast</a><li><a href="/oil">The long years of the oil lamp and its keepers</a></ul>`, ErrNoArticle},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := extractMarkup(testCase.markup)
			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func FuzzPaywallMarkerSurvivesAnyJSON(f *testing.F) {
	f.Add(`{"@graph":[{`, `}]}`)
	f.Add(`{"a":"unterminated`, `,,`)
	f.Fuzz(func(t *testing.T, before, after string) {
		marker := renderJSONLD(html.EscapeString(before) + `"isAccessibleForFree":false` + html.EscapeString(after))
		_, err := extractMarkup(marker)
		assert.ErrorIs(t, err, ErrAccessControlled)
	})
}
