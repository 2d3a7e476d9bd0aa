package article

import (
	"bytes"
	"io"
	"net/http"
	"strings"

	"golang.org/x/net/html/charset"

	"pagelark/server/internal/article/extract"
)

func checkStatus(response *http.Response) error {
	switch status := response.StatusCode; {
	case status == http.StatusUnauthorized, status == http.StatusPaymentRequired, status == http.StatusForbidden,
		status == http.StatusProxyAuthRequired, status == http.StatusUnavailableForLegalReasons:
		return ErrAccessControlled
	// Cloudflare and AWS WAF label their bot challenges, which come with various statuses.
	case response.Header.Get("Cf-Mitigated") == "challenge", response.Header.Get("X-Amzn-Waf-Action") != "":
		return ErrAccessControlled
	case status == http.StatusNotFound, status == http.StatusGone:
		return ErrPageNotFound
	case status < 200 || status > 299:
		return ErrUnreachable
	}
	return nil
}

func checkMediaType(contentType string) error {
	mediaType, _, _ := strings.Cut(strings.ToLower(contentType), ";")
	switch strings.TrimSpace(mediaType) {
	case "text/html", "application/xhtml+xml":
		return nil
	case "application/pdf", "application/x-pdf":
		return ErrPDF
	}
	return ErrNotHTML
}

// readMarkup returns the response's HTML as UTF-8. It refuses other content after the first bytes.
func readMarkup(response *http.Response) ([]byte, error) {
	const sniffBytes = 512
	body := io.LimitReader(response.Body, extract.MaxPageBytes+1)
	var content bytes.Buffer
	if _, err := content.ReadFrom(io.LimitReader(body, sniffBytes)); err != nil {
		return nil, describeTransportError(err)
	}
	contentType := response.Header.Get("Content-Type")
	mediaType := contentType
	if sniffedType := http.DetectContentType(content.Bytes()); contentType == "" || sniffedType == "application/pdf" {
		mediaType = sniffedType
	}
	if err := checkMediaType(mediaType); err != nil {
		return nil, err
	}
	// net/http removes this header when it decodes gzip, the only coding that it asks for.
	if coding := strings.ToLower(response.Header.Get("Content-Encoding")); coding == "br" || coding == "zstd" || coding == "deflate" {
		return nil, ErrNotHTML
	}
	if response.ContentLength > extract.MaxPageBytes {
		return nil, ErrPageTooLarge
	}
	if _, err := content.ReadFrom(body); err != nil {
		return nil, describeTransportError(err)
	}
	if content.Len() > extract.MaxPageBytes {
		return nil, ErrPageTooLarge
	}
	encoding, _, _ := charset.DetermineEncoding(content.Bytes(), contentType)
	return encoding.NewDecoder().Bytes(content.Bytes())
}
