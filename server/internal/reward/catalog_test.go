package reward

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

const validFields = `"advertiser": "Harbour Books", "headline": "Spring list", "body": "Twelve new titles.", "action": "Browse"`

func writeDirectory(t *testing.T, files map[string]string) string {
	directory := t.TempDir()
	for name, content := range files {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), []byte(content), 0o600))
	}
	return directory
}

func TestEmptyDirectoryServesThePremiumPromotion(t *testing.T) {
	catalog, err := LoadCatalog(t.TempDir())
	require.NoError(t, err)
	require.Equal(t, "pagelark-premium", catalog.PickCreative().ID)
}

func TestCreativeMayStartWithAByteOrderMark(t *testing.T) {
	catalog, err := LoadCatalog(writeDirectory(t, map[string]string{"spring.json": "\uFEFF{" + validFields + "}"}))
	require.NoError(t, err)
	require.Equal(t, "Spring list", catalog.PickCreative().Headline)
}

func TestMissingDirectoryIsAnError(t *testing.T) {
	_, err := LoadCatalog(filepath.Join(t.TempDir(), "missing"))
	require.ErrorIs(t, err, os.ErrNotExist)
}

func TestInvalidCreativeNamesItsFileAndCause(t *testing.T) {
	for _, testCase := range []struct{ name, content, expected string }{
		{"a missing field", `{"advertiser": "Harbour Books"}`, "headline has 0 characters"},
		{"a misspelt field", `{` + validFields + `, "link": "https://example.org"}`, `unknown field "link"`},
		{"a URL without https", `{` + validFields + `, "url": "example.org"}`, "is not an https URL"},
		{"a missing image", `{` + validFields + `, "image": "missing.png"}`, "missing.png"},
		{"a file that is not an image", `{` + validFields + `, "image": "spring.json"}`, "is text/plain"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := LoadCatalog(writeDirectory(t, map[string]string{"spring.json": testCase.content}))
			require.ErrorContains(t, err, "spring.json")
			require.ErrorContains(t, err, testCase.expected)
		})
	}
}
