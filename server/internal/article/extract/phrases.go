package extract

import (
	"regexp"
	"strings"
)

// compilePhrases matches any one of the alternatives within template, against text in lower case.
func compilePhrases(template string, alternatives ...string) *regexp.Regexp {
	return regexp.MustCompile(strings.Replace(template, "…", "(?:"+strings.Join(alternatives, "|")+")", 1))
}

// labelPattern matches a whole segment that labels an advertisement, a player or a control.
var labelPattern = compilePhrases(`^[^\pL\pN]*…[^\pL\pN]*$`,
	`ads?|advert(isement|ising)?s?|sponsored( content| links?)?|anzeige|werbung|publicit[ée]|publicidade?|pubblicità|реклама|reklama|iklan|广告|広告|スポンサーリンク`,
	`(story|article|content) continues.{0,30}|continue reading.{0,25}|scroll (down )?(to continue|for).{0,25}|skip (to|ad).{0,20}|back to top`,
	`loading|(show|read|load|see) (more|less)|(click|tap) (\w+ ){0,2}to (enlarge|expand|zoom|play)|(view|open|enlarge) (this )?(gallery|slideshow|image|photos?)`,
	`share|tweet|report|pin it|print|e-?mail|copy( link)?|link copied|teilen|drucken|partager|compartir|compartilhar|condividi|поделиться`,
	`media playback is (unsupported|not supported).{0,30}|your browser does(n.t| not) support.{0,50}`,
	`\d+[ -]min(ute)?s?\.? read|(estimated )?(read(ing)? time|lesezeit|lesedauer|temps de lecture|tempo de leitura|tiempo de lectura|tempo di lettura).{0,20}`,
	`\d+ (comments?|shares?|views?|likes?|kommentare?)`,
)

// crossReferencePattern matches the opening of a pointer to another page.
var crossReferencePattern = compilePhrases(`^[^\pL\pN]*…\s*([:：|»>–—…-]|\.\.\.|\n)`,
	`related( \w+){0,2}|(read|see|watch|check out|click|learn|find out)( (more|also|next|this|too|here|now))*( (about|on|from) .{0,30})?|also( (read|see|watch|on .{0,30}))?`,
	`more( (news|stories|coverage|info(rmation)?|(from|on) .{0,40}))?|(must|further|recommended)([ -](read(ing)?|see|watch))?|don.t miss|up next|next|previous(ly)?|earlier|icymi|trending|video|photos|gallery|listen`,
	`lesen sie (auch|mehr|hier)|(lies|siehe) auch|auch (interessant|lesen)|mehr (zum thema|dazu|lesen)|(à |a )?(lire|voir) (aussi|également)`,
	`(lee|lea|leer|ver|vea|leia|veja|saiba) (también|más|também|mais)|te (puede|podría) interesar|leggi anche|lees ook|(czytaj|zobacz) (też|także|również)|(читайте|смотрите) также|baca juga|関連記事|相关阅读`,
)

// metadataLinePattern matches the opening of a credit, a tag list or a timestamp.
var metadataLinePattern = compilePhrases(`^[^\pL\pN©]*…`,
	`((featured?|top|lead|header|cover|main) )?(photo(graph)?s?|images?|pictures?|illustrations?|fotos?|bild(er|quelle)?|фото)( (credits?|source))?( ?[:：]| (by|via|courtesy) )`,
	`(tags?|tagged|topics|keywords|categor(y|ies|ía|ia)|filed (under|in|to)|schlagw[öo]rter?|kategorien?|mots[ -]clés|etiquetas|теги|метки|credit) ?[:：]`,
	`this entry was posted |posted (in|on|by) [^.]{0,70}$|filed under |tagged with |(first |last |originally )?(published|updated|modified)( on| at|:)? *(\d|\w+\.?,? (\w+\.? )?\d)`,
	`©|copyright ?(©|\(c\)|\d{4})|\(c\) ?\d{4}`,
)

// promptPattern matches a request to subscribe, follow, share, comment or donate. It is applied to the start of a
// sentence, so that reporting about those acts does not match.
var promptPattern = compilePhrases(`^[^\pL\pN"“‘'«„]*(please |be sure to |make sure to |don.t forget to |you can (also )?)?…`,
	`(sign[ -]up|subscribe|register)\b.{0,80}(newsletter|inbox|e-?mail|updates|channel|podcast|alerts|today|now|here|free)`,
	`(get|receive|want) .{0,90}(your inbox|newsletter|delivered)|(join|follow|like|find|connect with) (us|me|our) .{0,40}(facebook|twitter|instagram|linkedin|youtube|telegram|newsletter|mailing list)`,
	`follow .{0,60}(on (facebook|twitter|instagram|x\b)|@\w)|follow (him|her|them|us)( on | at |:)|(click|tap) here (to|for) |download (the|our) .{0,30}app\b`,
	`(like|love|enjoy|enjoyed|liked) (this|what you) ?(story|article|post|read)|share (this|it with|your thoughts|on (facebook|twitter))|(tell|let) us (know )?what you think|let us know in the comments|leave a (comment|reply)`,
	`(have|got) a (news |story )?(tip|story)|support (our|independent|local) (journalism|work|news)|become a (member|subscriber|patron|supporter)`,
	`folgen sie uns|folge uns|abonnieren sie|(jetzt )?newsletter abonnieren|suivez-nous|abonnez-vous|inscrivez-vous|síguenos|suscríbete|siga-nos|inscreva-se|seguici su|iscriviti all|подписывайтесь|подпишитесь`,
)

// noticePattern matches a legal or contact notice anywhere in a segment.
var noticePattern = compilePhrases(`…`,
	`all rights reserved|alle rechte vorbehalten|tous droits réservés|todos los derechos reservados|todos os direitos reservados|riproduzione riservata`,
	`may not be published, broadcast|(may|might) (earn|receive|get) (a |an )?(small |affiliate )*(commission|share of)|(contains?|uses?) affiliate links|uses akismet`,
	`(can|may) be (reached|contacted) (at|by|via|on) |the post .{0,200} appeared first on`,
)

// endMarkerPattern matches a whole segment that opens what follows an article.
var endMarkerPattern = compilePhrases(`^[^\pL\pN]*…[^\pL\pN]*$`,
	`related( (articles?|stories|posts?|content|news|links|coverage|topics|videos?))?|you (may|might) (also )?(like|enjoy|be interested).{0,15}|recommended( for you| stories| articles)?`,
	`(most |more )?(popular|trending|latest|recent|top)( (stories|posts|articles|news|now|on .{0,25}))|most (read|popular|viewed)|more (from|on|in|stories|like this|articles|news).{0,30}|read (next|more)|up next`,
	`(\d+ |no |reader )?(comments?|responses?|replies)|(leave|post|add) a (comment|reply)|join the (conversation|discussion)|about the authors?|share this.{0,10}|like this`,
	`(\d+ )?kommentare?|schreibe einen kommentar|ähnliche (artikel|beiträge)|mehr zum thema|weitere artikel|das könnte (sie|dich|ihnen|dir) auch (interessieren|gefallen)`,
	`commentaires|sur le même (sujet|thème)|articles (similaires|liés)|coment[aá]rios|(artículos|noticias|notícias|posts) relacionad[oa]s|commenti|articoli correlati|комментарии|похожие (статьи|записи)|関連記事|相关文章`,
)

// bylinePattern matches a whole segment that gives only an author or a date. Unlike the rest, it is case-sensitive.
var bylinePattern = compilePhrases(`^…$`,
	`((Written|Posted|Words|Story|Text) )?([Bb]y|BY|[Vv]on|Par|Por):? \p{Lu}\S* \p{Lu}.{0,60}[^.!?]`,
	`(\pL+[.,:]* ){0,3}(\d{1,2}[./-]\d{1,2}[./-]\d{2,4}|\d{4}-\d\d-\d\d|\d{1,2}\.? (de )?\pL+\.?,? (de )?\d{4}|\d{1,2}(st|nd|rd|th)?,? \d{4})([.,]? .{0,4}\d{1,2}:\d\d.{0,12})?`,
)
