package article

import (
	"context"
	"errors"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"runtime"
	"syscall"
	"time"

	"pagelark/server/internal/article/extract"
)

const (
	fetchTimeout           = 20 * time.Second
	maxRedirectCount       = 10
	maxResponseHeaderBytes = 256 << 10
	userAgent              = "Pagelark/1.0 (reading app; fetches one page at a user's request)"
)

// Fetched is an extracted article and the URL that served it, after redirects.
type Fetched struct {
	extract.Article
	URL *url.URL
}

// Fetcher downloads pages anonymously. It uses the transport directly, so no cookie, referrer or proxy is involved.
type Fetcher struct {
	transport *http.Transport
	// extractionSlots bounds the parsed pages in memory to the number that the CPUs can work on.
	extractionSlots chan struct{}
}

// NewFetcher returns a Fetcher that connects only to the addresses that isAllowed accepts.
func NewFetcher(isAllowed AddressPolicy) *Fetcher {
	dialer := &net.Dialer{
		// Control sees the resolved address of every connection, so a redirect or a changed DNS answer is checked too.
		Control: func(_, address string, _ syscall.RawConn) error {
			if resolved, err := netip.ParseAddrPort(address); err != nil || !isAllowed(resolved.Addr()) {
				return ErrNonPublicAddress
			}
			return nil
		},
	}
	return &Fetcher{
		transport: &http.Transport{
			DialContext:            dialer.DialContext,
			ForceAttemptHTTP2:      true,
			DisableKeepAlives:      true,
			TLSHandshakeTimeout:    fetchTimeout,
			MaxResponseHeaderBytes: maxResponseHeaderBytes,
		},
		extractionSlots: make(chan struct{}, runtime.GOMAXPROCS(0)),
	}
}

// FetchArticle follows HTTP redirects and meta refreshes from rawURL, and extracts the final page's article.
func (f *Fetcher) FetchArticle(ctx context.Context, rawURL string) (Fetched, error) {
	ctx, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()

	target, reference := &url.URL{}, rawURL
	for redirectCount := 0; redirectCount <= maxRedirectCount; redirectCount++ {
		var err error
		if target, err = resolveURL(target, reference); err != nil {
			return Fetched{}, err
		}
		var markup []byte
		if markup, reference, err = f.download(ctx, target); err != nil {
			return Fetched{}, err
		}
		if reference != "" {
			continue
		}
		var article extract.Article
		if article, reference, err = f.readPage(ctx, markup, target, redirectCount > 0); err != nil {
			return Fetched{}, convertExtractionError(err)
		}
		if reference == "" {
			return Fetched{Article: article, URL: target}, nil
		}
	}
	return Fetched{}, ErrTooManyRedirects
}

// download returns either the page's markup or the location of a redirect.
func (f *Fetcher) download(ctx context.Context, target *url.URL) (markup []byte, location string, err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, target.String(), nil)
	if err != nil {
		return nil, "", ErrInvalidURL
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", "text/html,application/xhtml+xml;q=0.9,*/*;q=0.1")
	response, err := f.transport.RoundTrip(request)
	if err != nil {
		return nil, "", describeTransportError(err)
	}
	defer response.Body.Close()

	if location := response.Header.Get("Location"); location != "" && response.StatusCode/100 == 3 {
		return nil, location, nil
	}
	if err := checkStatus(response); err != nil {
		return nil, "", err
	}
	markup, err = readMarkup(response)
	return markup, "", err
}

// readPage returns either the page's article or the location of its meta refresh.
func (f *Fetcher) readPage(ctx context.Context, markup []byte, pageURL *url.URL, wasRedirected bool) (article extract.Article, location string, err error) {
	select {
	case f.extractionSlots <- struct{}{}:
		defer func() { <-f.extractionSlots }()
	case <-ctx.Done():
		return article, "", describeTransportError(ctx.Err())
	}
	page, err := extract.ParsePage(markup)
	if err != nil {
		return article, "", err
	}
	if location := page.FindRefreshTarget(); location != "" {
		if target, err := resolveURL(pageURL, location); err == nil && target.String() != pageURL.String() {
			return article, location, nil
		}
	}
	isGate := wasRedirected && isGateURL(pageURL)
	if isGate && page.HasSignInField() {
		return article, "", ErrAccessControlled
	}
	article, err = page.ExtractArticle()
	if isGate && err != nil {
		return article, "", ErrAccessControlled
	}
	return article, "", err
}

// describeTransportError replaces err, whose text names the host, with one of this package's errors.
func describeTransportError(err error) error {
	var netError net.Error
	switch {
	case errors.Is(err, ErrNonPublicAddress):
		return ErrNonPublicAddress
	case errors.Is(err, context.Canceled):
		return context.Canceled
	case errors.Is(err, context.DeadlineExceeded), errors.As(err, &netError) && netError.Timeout():
		return ErrTimeout
	}
	return ErrUnreachable
}
