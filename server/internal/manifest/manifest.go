// Package manifest reads the NAME.json files with which an operator describes ads and voices.
package manifest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strings"
)

// ForEach decodes each NAME.json in directory, in name order, and passes it to visit. It skips hidden files, and does
// nothing when directory is "". An unknown field is an error, and every error names its file.
func ForEach[T any](directory string, visit func(name string, value T) error) error {
	if directory == "" {
		return nil
	}
	entries, err := os.ReadDir(directory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		name, isJSON := strings.CutSuffix(entry.Name(), ".json")
		if !isJSON || strings.HasPrefix(name, ".") {
			continue
		}
		var value T
		err := decodeFile(filepath.Join(directory, entry.Name()), &value)
		if err == nil {
			err = visit(name, value)
		}
		if err != nil {
			return fmt.Errorf("%s: %w", entry.Name(), err)
		}
	}
	return nil
}

func decodeFile(path string, value any) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	// Some editors start a UTF-8 file with a byte order mark, which encoding/json rejects.
	decoder := json.NewDecoder(bytes.NewReader(bytes.TrimPrefix(content, []byte("\ufeff"))))
	decoder.DisallowUnknownFields()
	return decoder.Decode(value)
}
