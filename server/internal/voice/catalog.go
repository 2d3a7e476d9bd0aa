// Package voice lists the downloadable voices in VOICE_DIRECTORY and opens their files.
package voice

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"regexp"

	"golang.org/x/text/language"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/manifest"
)

// identifierPattern restricts voice ids and engine names, which become parts of URLs and of file names on phones.
var identifierPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9_-]{0,63}$`)

// Config holds the catalogue's settings.
type Config struct {
	// Directory holds ID.json, ID.voice and optionally ID.wav for each voice, and engines/ENGINE.wasm. Without it the
	// catalogue is empty.
	Directory string `env:"VOICE_DIRECTORY"`
}

// Manifest is the content of a voice's JSON file.
type Manifest struct {
	Name        string `json:"name"`
	Description string `json:"description"`
	Language    string `json:"language"`
	Engine      string `json:"engine"`
	Licence     string `json:"licence"`
}

// File is a downloadable file, as it was when the catalogue was loaded.
type File struct {
	Path      string
	SizeBytes int64
	SHA256    string
}

// Voice is one entry of the catalogue.
type Voice struct {
	Manifest
	ID   string
	File File
	// Sample is a WAV recording of the voice, or nil.
	Sample *File
}

// Catalog is immutable after LoadCatalog.
type Catalog struct {
	// Voices is ordered by id.
	Voices  []Voice
	engines map[string]File
}

// LoadCatalog reads and hashes every voice. A faulty voice is an error, so that the server does not start with it.
func LoadCatalog(config Config) (*Catalog, error) {
	catalog := &Catalog{engines: map[string]File{}}
	err := manifest.ForEach(config.Directory, func(voiceID string, description Manifest) error {
		return catalog.addVoice(config.Directory, voiceID, description)
	})
	if err != nil {
		return nil, fmt.Errorf("VOICE_DIRECTORY: %w", err)
	}
	return catalog, nil
}

// FindVoice returns the voice with voiceID.
func (c *Catalog) FindVoice(voiceID string) (Voice, error) {
	for _, voice := range c.Voices {
		if voice.ID == voiceID {
			return voice, nil
		}
	}
	return Voice{}, apperr.New(apperr.NotFound, "no voice has the id %q", voiceID)
}

// FindEngineFile returns the file of an engine that a listed voice uses.
func (c *Catalog) FindEngineFile(engine string) (File, error) {
	file, isFound := c.engines[engine]
	if !isFound {
		return File{}, apperr.New(apperr.NotFound, "no voice uses the engine %q", engine)
	}
	return file, nil
}

func (c *Catalog) addVoice(directory, voiceID string, description Manifest) error {
	if !identifierPattern.MatchString(voiceID) {
		return fmt.Errorf("id %q does not match %s", voiceID, identifierPattern)
	}
	if err := description.normalize(); err != nil {
		return err
	}
	file, err := hashFile(filepath.Join(directory, voiceID+".voice"))
	if err != nil {
		return err
	}
	if _, isLoaded := c.engines[description.Engine]; !isLoaded {
		if c.engines[description.Engine], err = hashFile(filepath.Join(directory, "engines", description.Engine+".wasm")); err != nil {
			return err
		}
	}
	voice := Voice{Manifest: description, ID: voiceID, File: file}
	if sample, err := hashFile(filepath.Join(directory, voiceID+".wav")); err == nil {
		voice.Sample = &sample
	} else if !errors.Is(err, os.ErrNotExist) {
		return err
	}
	c.Voices = append(c.Voices, voice)
	return nil
}

// normalize validates the fields, and puts Language in its canonical form.
func (m *Manifest) normalize() error {
	if m.Name == "" || m.Licence == "" {
		return errors.New("name and licence are required")
	}
	if !identifierPattern.MatchString(m.Engine) {
		return fmt.Errorf("engine %q does not match %s", m.Engine, identifierPattern)
	}
	tag, err := language.Parse(m.Language)
	if err != nil {
		return fmt.Errorf("language %q is not a BCP 47 tag", m.Language)
	}
	m.Language = tag.String()
	return nil
}

func hashFile(path string) (File, error) {
	content, err := os.Open(path)
	if err != nil {
		return File{}, err
	}
	defer content.Close()
	hash := sha256.New()
	sizeBytes, err := io.Copy(hash, content)
	if err != nil {
		return File{}, err
	}
	if sizeBytes == 0 {
		return File{}, fmt.Errorf("%s is empty", path)
	}
	return File{Path: path, SizeBytes: sizeBytes, SHA256: hex.EncodeToString(hash.Sum(nil))}, nil
}
