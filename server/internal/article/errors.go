package article

import (
	"errors"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/article/extract"
)

// None of these errors holds the URL or its host, so logging one reveals nothing about what a user reads.
var (
	ErrInvalidURL       = apperr.New(apperr.InvalidURL, "url or a redirect is not an absolute http or https URL")
	ErrNonPublicAddress = apperr.New(apperr.NonPublicAddress, "the host resolves to a non-public address")
	ErrUnreachable      = apperr.New(apperr.UpstreamFailed, "the upstream server is unreachable or returned an error")
	ErrTimeout          = apperr.New(apperr.Timeout, "the fetch exceeded its timeout of %s", fetchTimeout)
	ErrPageNotFound     = apperr.New(apperr.PageNotFound, "the upstream server has no such page")
	ErrTooManyRedirects = apperr.New(apperr.TooManyRedirects, "the page redirects more than %d times", maxRedirectCount)
	ErrPageTooLarge     = apperr.New(apperr.PageTooLarge, "the page exceeds %d bytes after decompression", extract.MaxPageBytes)
	ErrPageTooComplex   = apperr.New(apperr.PageTooComplex, "the page exceeds the limit on nesting or node count")
	ErrPDF              = apperr.New(apperr.ContentIsPDF, "the content is a PDF")
	ErrNotHTML          = apperr.New(apperr.UnsupportedContent, "the content is not HTML")
	ErrScriptsRequired  = apperr.New(apperr.ScriptsRequired, "the page needs scripts to show its text")
	ErrNoArticle        = apperr.New(apperr.NoArticle, "the page has no article text")
	ErrAccessControlled = apperr.New(apperr.Paywall, "the page is behind an access control")
	ErrImportNotFound   = apperr.New(apperr.NotFound, "importId is unknown or has expired")
)

func convertExtractionError(err error) error {
	switch {
	case errors.Is(err, extract.ErrAccessControlled):
		return ErrAccessControlled
	case errors.Is(err, extract.ErrScriptsRequired):
		return ErrScriptsRequired
	case errors.Is(err, extract.ErrNoArticle):
		return ErrNoArticle
	case errors.Is(err, extract.ErrTooComplex):
		return ErrPageTooComplex
	}
	return err
}
