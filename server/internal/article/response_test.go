package article

import (
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/simplifiedchinese"
	"golang.org/x/text/encoding/unicode"

	"pagelark/server/internal/article/articletest"
)

func serveWithHeader(name, value string, handler http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set(name, value)
		handler(w, r)
	}
}

// serveEndlessGzip writes compressed spaces until the client disconnects.
func serveEndlessGzip(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Type", "text/html")
	w.Header().Set("Content-Encoding", "gzip")
	writer, _ := gzip.NewWriterLevel(w, gzip.BestSpeed)
	for chunk := strings.Repeat(" ", 1<<20); ; {
		if _, err := io.WriteString(writer, chunk); err != nil || http.NewResponseController(w).Flush() != nil {
			return
		}
	}
}

func TestFetchRefusesResponse(t *testing.T) {
	for name, testCase := range map[string]struct {
		handler  http.HandlerFunc
		expected error
	}{
		"status 401":            {articletest.ServeStatus(401), ErrAccessControlled},
		"status 402":            {articletest.ServeStatus(402), ErrAccessControlled},
		"status 403":            {articletest.ServeStatus(403), ErrAccessControlled},
		"labelled challenge":    {serveWithHeader("Cf-Mitigated", "challenge", articletest.ServeStatus(503)), ErrAccessControlled},
		"status 404":            {articletest.ServeStatus(404), ErrPageNotFound},
		"status 500":            {articletest.ServeStatus(500), ErrUnreachable},
		"truncated body":        {serveWithHeader("Content-Length", "999999", serveArticle), ErrUnreachable},
		"PDF":                   {articletest.ServeContent("application/pdf", "%PDF-1.7"), ErrPDF},
		"PDF as a download":     {articletest.ServeContent("application/octet-stream", "%PDF-1.7"), ErrPDF},
		"image":                 {articletest.ServeContent("image/png", "\x89PNG"), ErrNotHTML},
		"unrequested coding":    {serveWithHeader("Content-Encoding", "br", serveArticle), ErrNotHTML},
		"empty page":            {articletest.ServeHTML(""), ErrNoArticle},
		"page drawn by scripts": {articletest.ServeHTML(`<div id="root"></div><script src="/app.js"></script>`), ErrScriptsRequired},
		"declared size":         {serveWithHeader("Content-Length", "10485761", serveArticle), ErrPageTooLarge},
		"decompressed size":     {serveEndlessGzip, ErrPageTooLarge},
		"deep nesting":          {articletest.ServeHTML(strings.Repeat("<div>", 600)), ErrPageTooComplex},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := fetchFromLoopback(t, articletest.StartSite(t, routes{"/": testCase.handler}))
			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestFetchDecodesCharacterSet(t *testing.T) {
	const (
		chineseText  = "灯塔看守人每天晚上爬上塔楼，擦亮每一块棱镜，让灯光照到远方的船只。"
		japaneseText = "灯台守は毎晩塔に登り、プリズムを一枚ずつ磨いて、遠くの船まで光を届けた。"
		russianText  = "Смотритель маяка каждую ночь поднимался на башню и протирал каждую призму по очереди."
	)
	for name, testCase := range map[string]struct {
		encoding                    encoding.Encoding
		contentType, head, expected string
	}{
		"GB2312 in http-equiv":       {simplifiedchinese.GBK, "text/html", `<meta http-equiv="Content-Type" content="text/html; charset=gb2312">`, chineseText},
		"Shift_JIS in meta":          {japanese.ShiftJIS, "text/html", `<meta charset="Shift_JIS">`, japaneseText},
		"windows-1251 in the header": {charmap.Windows1251, "text/html; charset=windows-1251", "", russianText},
		"header over meta":           {unicode.UTF8, "text/html; charset=utf-8", `<meta charset="windows-1251">`, russianText},
		"UTF-8 BOM over the header":  {unicode.UTF8BOM, "text/html; charset=iso-8859-1", "", russianText},
		"UTF-16 BOM":                 {unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), "text/html", "", japaneseText},
	} {
		t.Run(name, func(t *testing.T) {
			content, err := testCase.encoding.NewEncoder().String("<!doctype html><head>" + testCase.head + "<title>Lens</title></head><p>" + testCase.expected)
			require.NoError(t, err)
			actual, err := fetchFromLoopback(t, articletest.StartSite(t, routes{"/": articletest.ServeContent(testCase.contentType, content)}))
			require.NoError(t, err)
			assert.Equal(t, "Lens", actual.Title)
			assert.Equal(t, testCase.expected, actual.Text())
		})
	}
}
