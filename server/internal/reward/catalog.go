package reward

import (
	"errors"
	"fmt"
	"io/fs"
	"math/rand/v2"
	"net/http"
	"net/url"
	"os"
	"slices"
	"strings"
	"unicode/utf8"

	"pagelark/server/internal/manifest"
)

// maxImageBytes bounds what a phone downloads for one ad.
const maxImageBytes = 1 << 20

var imageContentTypes = []string{"image/png", "image/jpeg", "image/webp"}

// Creative is the content of one ad. An empty URL leads to the app's Premium screen.
type Creative struct {
	ID         string `json:"-"`
	Advertiser string `json:"advertiser"`
	Headline   string `json:"headline"`
	Body       string `json:"body"`
	Action     string `json:"action"`
	URL        string `json:"url"`
	ImageName  string `json:"image"`
	Image      []byte `json:"-"`
}

var premiumPromotion = Creative{
	ID:         "pagelark-premium",
	Advertiser: "Pagelark",
	Headline:   "More reading, no ads",
	Body:       "Premium has unlimited speed books and goals, hours of listening and 50 AI messages a day.",
	Action:     "See Premium",
}

// Catalog is the set of creatives, read once at start-up.
type Catalog struct {
	creatives []Creative
}

// LoadCatalog reads every NAME.json in directory. When directory is "" or holds none, the catalog contains the
// built-in Premium promotion. An invalid creative is an error, so that it is noticed at start-up.
func LoadCatalog(directory string) (*Catalog, error) {
	var creatives []Creative
	err := manifest.ForEach(directory, func(id string, creative Creative) (err error) {
		if err = validateCreative(creative); err == nil && creative.ImageName != "" {
			creative.Image, err = loadImage(os.DirFS(directory), creative.ImageName)
		}
		creative.ID = id
		creatives = append(creatives, creative)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("AD_DIRECTORY: %w", err)
	}
	if len(creatives) == 0 {
		creatives = []Creative{premiumPromotion}
	}
	return &Catalog{creatives: creatives}, nil
}

// PickCreative returns a creative at random.
func (c *Catalog) PickCreative() Creative {
	return c.creatives[rand.IntN(len(c.creatives))]
}

// FindImage returns the image of the creative with creativeID, or nil.
func (c *Catalog) FindImage(creativeID string) []byte {
	for _, creative := range c.creatives {
		if creative.ID == creativeID {
			return creative.Image
		}
	}
	return nil
}

func validateCreative(creative Creative) error {
	return errors.Join(
		checkLength("advertiser", creative.Advertiser, 40),
		checkLength("headline", creative.Headline, 60),
		checkLength("body", creative.Body, 160),
		checkLength("action", creative.Action, 24),
		checkURL(creative.URL),
	)
}

func checkLength(field, value string, maxLength int) error {
	if length := utf8.RuneCountInString(strings.TrimSpace(value)); length == 0 || length > maxLength {
		return fmt.Errorf("%s has %d characters, expected 1..%d", field, length, maxLength)
	}
	return nil
}

func checkURL(rawURL string) error {
	if rawURL == "" {
		return nil
	}
	if parsed, err := url.Parse(rawURL); err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return fmt.Errorf("url %q is not an https URL", rawURL)
	}
	return nil
}

func loadImage(directory fs.FS, name string) ([]byte, error) {
	image, err := fs.ReadFile(directory, name)
	if err != nil {
		return nil, err
	}
	if len(image) > maxImageBytes {
		return nil, fmt.Errorf("image %s has %d bytes, expected at most %d", name, len(image), maxImageBytes)
	}
	if contentType := http.DetectContentType(image); !slices.Contains(imageContentTypes, contentType) {
		return nil, fmt.Errorf("image %s is %s, expected one of %v", name, contentType, imageContentTypes)
	}
	return image, nil
}
