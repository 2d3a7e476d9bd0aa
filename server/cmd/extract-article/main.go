// Command extract-article runs the production access check and extractor on saved pages.
//
// For each INPUT_DIRECTORY/NAME.html.gz (UTF-8) it writes OUTPUT_DIRECTORY/NAME.txt with the body,
// or OUTPUT_DIRECTORY/NAME.outcome with "paywall" or "unsupported".
package main

import (
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"pagelark/server/internal/article/extract"
)

const inputSuffix = ".html.gz"

func main() {
	if len(os.Args) != 3 {
		fmt.Fprintln(os.Stderr, "usage: extract-article INPUT_DIRECTORY OUTPUT_DIRECTORY")
		os.Exit(2)
	}
	if err := extractDirectory(os.Args[1], os.Args[2]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// extractDirectory continues past an unreadable file and returns every such error.
func extractDirectory(inputDirectory, outputDirectory string) error {
	inputNames, err := fs.Glob(os.DirFS(inputDirectory), "*"+inputSuffix)
	if err != nil || len(inputNames) == 0 {
		return fmt.Errorf("INPUT_DIRECTORY %q contains no *%s file", inputDirectory, inputSuffix)
	}
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return err
	}
	var failures []error
	for _, inputName := range inputNames {
		outputStem := filepath.Join(outputDirectory, strings.TrimSuffix(inputName, inputSuffix))
		if err := extractFile(filepath.Join(inputDirectory, inputName), outputStem); err != nil {
			failures = append(failures, fmt.Errorf("%s: %w", inputName, err))
		}
	}
	return errors.Join(failures...)
}

func extractFile(inputPath, outputStem string) error {
	markup, err := readGzipFile(inputPath)
	if err != nil {
		return err
	}
	text, err := extractText(markup)
	content, suffix, staleSuffix := text, ".txt", ".outcome"
	if err != nil {
		content, suffix, staleSuffix = "unsupported", ".outcome", ".txt"
		if errors.Is(err, extract.ErrAccessControlled) {
			content = "paywall"
		}
	}
	if err := os.Remove(outputStem + staleSuffix); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return os.WriteFile(outputStem+suffix, []byte(content+"\n"), 0o644)
}

// readGzipFile reads one byte past the page limit at most, which is enough to refuse the page.
func readGzipFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	reader, err := gzip.NewReader(file)
	if err != nil {
		return nil, err
	}
	return io.ReadAll(io.LimitReader(reader, extract.MaxPageBytes+1))
}

func extractText(markup []byte) (string, error) {
	if len(markup) > extract.MaxPageBytes {
		return "", extract.ErrTooComplex
	}
	page, err := extract.ParsePage(markup)
	if err != nil {
		return "", err
	}
	article, err := page.ExtractArticle()
	return article.Text(), err
}
