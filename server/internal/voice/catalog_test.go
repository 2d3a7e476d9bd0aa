package voice_test

import (
	"maps"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/voice"
)

const validManifest = `{"name": "Clara", "language": "en-us", "engine": "flite", "licence": "BSD"}`

// loadCatalog loads a directory with one valid voice, after applying overrides. An empty content omits the file.
func loadCatalog(t *testing.T, overrides map[string]string) (*voice.Catalog, error) {
	contents := map[string]string{"slt.json": validManifest, "slt.voice": "abc", "engines/flite.wasm": "engine"}
	maps.Copy(contents, overrides)
	files := fstest.MapFS{}
	for name, content := range contents {
		if content != "" {
			files[name] = &fstest.MapFile{Data: []byte(content)}
		}
	}
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, files))
	return voice.LoadCatalog(voice.Config{Directory: directory})
}

func TestCatalogDescribesVoice(t *testing.T) {
	catalog, err := loadCatalog(t, nil)

	require.NoError(t, err)
	require.Len(t, catalog.Voices, 1)
	actual := catalog.Voices[0]
	require.Equal(t, "slt", actual.ID)
	require.Equal(t, voice.Manifest{Name: "Clara", Language: "en-US", Engine: "flite", Licence: "BSD"}, actual.Manifest)
	require.EqualValues(t, 3, actual.File.SizeBytes)
	require.Equal(t, "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad", actual.File.SHA256)
}

func TestCatalogToleratesWhatEditorsLeave(t *testing.T) {
	catalog, err := loadCatalog(t, map[string]string{"slt.json": "\ufeff" + validManifest + "\r\n", "._slt.json": "\x00", "notes.txt": "x"})

	require.NoError(t, err)
	require.Len(t, catalog.Voices, 1)
}

func TestCatalogNamesFault(t *testing.T) {
	cases := map[string]map[string]string{
		"slt.voice":               {"slt.voice": ""},
		"flite.wasm":              {"engines/flite.wasm": ""},
		`id "My voice"`:           {"My voice.json": validManifest},
		`unknown field "license"`: {"slt.json": `{"license": "BSD"}`},
		"licence are required":    {"slt.json": `{"name": "Clara"}`},
		`engine "../flite"`:       {"slt.json": `{"name": "Clara", "language": "en", "engine": "../flite", "licence": "BSD"}`},
		`language "US English"`:   {"slt.json": `{"name": "Clara", "language": "US English", "engine": "flite", "licence": "BSD"}`},
	}
	for expected, overrides := range cases {
		t.Run(expected, func(t *testing.T) {
			_, err := loadCatalog(t, overrides)
			require.ErrorContains(t, err, expected)
		})
	}
}

func TestMissingDirectoryIsAnError(t *testing.T) {
	_, err := voice.LoadCatalog(voice.Config{Directory: filepath.Join(t.TempDir(), "absent")})

	require.ErrorContains(t, err, "VOICE_DIRECTORY")
}
