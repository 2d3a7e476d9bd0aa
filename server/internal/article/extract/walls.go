package extract

import (
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// Lengths are in the units of measureText.
const (
	// minBodyLength is about one sentence.
	minBodyLength = 60
	// maxNoticeLength is the longest body that counts as next to no text.
	maxNoticeLength = 400
	// maxChallengeLength and maxConsentLength are the longest bodies that can be such a wall.
	maxChallengeLength = 1000
	maxConsentLength   = 3000
)

var (
	consentSubjects = []string{"cookie", "personal data", "personenbezogene", "données personnelles", "datos personales", "dati personali"}
	consentActions  = []string{"accept", "agree", "consent", "allow all", "akzeptier", "zustimm", "einverstanden", "acept", "accett", "aceit", "akkoord"}
)

// These patterns match text in lower case.
var (
	challengeTitlePattern = regexp.MustCompile(`^(just a moment|one moment,? please|attention required|access (to this page has been )?denied|` +
		`are you (a )?(robot|human)|pardon our interruption|(human|bot) verification|security check(point)?|robot check|` +
		`checking your browser|making sure you.re not a bot|verifying (you are human|your connection)|captcha)\s*($|[.…!?|:–—-])`)
	challengePattern = regexp.MustCompile(`(verify|verifying|confirm|prove|make sure|making sure|let us know) (that )?you( are|.re) (a |not a )?(human|robot|bot)|` +
		`checking (if the site connection is secure|your browser before)|complete the (security check|captcha)|` +
		`(detected|noticed) unusual (traffic|activity) from your|think you (were|are|might be) a (ro)?bot|` +
		`enable javascript and cookies to continue|press (&|and) hold to confirm|incapsula incident id`)
	signInPattern = regexp.MustCompile(`(sign|log) ?in (or \w+( \w+){0,3} )?to (continue|read|view|see|access)|` +
		`you (must|need to) (be )?(log|sign)(ged|ed)? ?in to (continue|read|view|see|access)`)
	// consentVoicePattern is the site speaking of its own processing, which an article about cookies does not do.
	consentVoicePattern = regexp.MustCompile(`\bwe(,? and our (\d+ )?(\w+ )?partners,?)? (also )?(use|store|need your consent|process)|we value your privacy|` +
		`wir (und unsere|verwenden|nutzen)|nous (et nos|utilisons)|nosotros y nuestros|utilizamos|noi e i nostri|utilizziamo|(wij|we) gebruiken`)
	scriptNoticePattern = regexp.MustCompile(`(enable|turn on|requires?|needs?|activate) javascript|javascript (is|must be|seems to be) (required|disabled|enabled|not (available|enabled))`)
)

// wallSignals are the facts about a page that explain why it has little text.
type wallSignals struct {
	hasScripts       bool
	hasPasswordField bool
	// hasCentralPasswordField excludes the sign-in boxes that many sites put in the menu of every page.
	hasCentralPasswordField bool
	isDeclaredArticle       bool
	hasConsentButton        bool
}

func readWallSignals(document *html.Node) wallSignals {
	var signals wallSignals
	for node := range document.Descendants() {
		switch node.DataAtom {
		case atom.Script:
			signals.hasScripts = signals.hasScripts || !strings.Contains(getAttribute(node, "type"), "ld+json")
		case atom.Meta:
			signals.isDeclaredArticle = signals.isDeclaredArticle || (getMetaName(node) == "og:type" && getAttribute(node, "content") == "article")
		case atom.Button, atom.Input:
			label := getAttribute(node, "value") + getTextContent(node)
			signals.hasConsentButton = signals.hasConsentButton || (len(label) < maxNoticeLength && containsAny(strings.ToLower(label), consentActions))
		}
	}
	return signals
}

func (signals *wallSignals) readPasswordFields(document *html.Node) {
	const maxFieldCount = 10
	fieldCount := 0
	for node := range document.Descendants() {
		if isPasswordField(node) && fieldCount < maxFieldCount {
			fieldCount++
			signals.hasCentralPasswordField = signals.hasCentralPasswordField || !isPeripheral(node)
		}
	}
	signals.hasPasswordField = fieldCount > 0
}

func isPasswordField(node *html.Node) bool {
	return node.DataAtom == atom.Input && strings.EqualFold(getAttribute(node, "type"), "password")
}

func isPeripheral(node *html.Node) bool {
	for ancestor := range node.Ancestors() {
		if !isLandmark(ancestor) && classifyElement(ancestor) == peripheralHint {
			return true
		}
	}
	return false
}

// checkBody returns the reason why body is not an article, or nil. A long body is always an article.
func checkBody(body []*segment, documentTitle string, signals wallSignals) error {
	length := sumSegments(body, measureLength)
	if length > maxConsentLength {
		return nil
	}
	var text strings.Builder
	for _, segment := range body {
		text.WriteString(strings.ToLower(segment.Text) + "\n")
	}
	isNotice := length <= maxNoticeLength
	switch {
	case isNotice && (signals.hasCentralPasswordField || signInPattern.MatchString(text.String())),
		length <= 2*minBodyLength && signals.hasPasswordField,
		length <= maxChallengeLength && (challengeTitlePattern.MatchString(strings.ToLower(documentTitle)) || challengePattern.MatchString(text.String())),
		isConsentWall(body, signals):
		return ErrAccessControlled
	case isNotice && scriptNoticePattern.MatchString(text.String()), length < minBodyLength && signals.hasScripts:
		return ErrScriptsRequired
	case length < minBodyLength:
		return ErrNoArticle
	}
	return nil
}

// isConsentWall reports whether the body is a request for consent to cookies.
func isConsentWall(body []*segment, signals wallSignals) bool {
	hasSiteVoice, hasAction, subjectLength := false, signals.hasConsentButton, 0
	for _, segment := range body {
		text := strings.ToLower(segment.Text)
		isAction, isSubject := containsAny(text, consentActions), containsAny(text, consentSubjects)
		if isAction || isSubject {
			subjectLength += segment.length
		} else if segment.isProse && subjectLength == 0 && signals.isDeclaredArticle {
			return false // A short post above a cookie banner.
		}
		hasAction = hasAction || isAction
		hasSiteVoice = hasSiteVoice || (isSubject && consentVoicePattern.MatchString(text))
	}
	return hasSiteVoice && hasAction && 2*subjectLength > sumSegments(body, measureProse)
}

// HasSignInField reports whether the page asks for a password or, as the first step of a sign-in does, a user name.
func (p *Page) HasSignInField() bool {
	for node := range p.document.Descendants() {
		isUserNameField := node.DataAtom == atom.Input && strings.Contains(getAttribute(node, "autocomplete")+getAttribute(node, "name"), "username")
		if isUserNameField || isPasswordField(node) {
			return true
		}
	}
	return false
}
