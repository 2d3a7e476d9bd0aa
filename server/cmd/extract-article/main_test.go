package main

import (
	"bytes"
	"compress/gzip"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/article/articletest"
)

func writePage(t *testing.T, directory, name, markup string) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write([]byte(markup))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	require.NoError(t, os.WriteFile(filepath.Join(directory, name+inputSuffix), compressed.Bytes(), 0o644))
}

func readOutputs(t *testing.T, directory string) map[string]string {
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	outputs := map[string]string{}
	for _, entry := range entries {
		content, err := os.ReadFile(filepath.Join(directory, entry.Name()))
		require.NoError(t, err)
		outputs[entry.Name()] = string(content)
	}
	return outputs
}

func TestExtractDirectoryWritesTextOrOutcome(t *testing.T) {
	inputDirectory, outputDirectory := t.TempDir(), t.TempDir()
	paragraph := articletest.CreateParagraphs(1)[0]
	writePage(t, inputDirectory, "free", "<p>"+paragraph)
	writePage(t, inputDirectory, "paid", `<meta property="article:content_tier" content="locked"><p>`+paragraph)
	writePage(t, inputDirectory, "empty", "")

	require.NoError(t, extractDirectory(inputDirectory, outputDirectory))

	expected := map[string]string{"free.txt": paragraph + "\n", "paid.outcome": "paywall\n", "empty.outcome": "unsupported\n"}
	assert.Equal(t, expected, readOutputs(t, outputDirectory))
}

func TestExtractDirectoryContinuesPastUnreadableFile(t *testing.T) {
	inputDirectory, outputDirectory := t.TempDir(), t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(inputDirectory, "a.html.gz"), []byte("<p>not compressed</p>"), 0o644))
	writePage(t, inputDirectory, "b", "")

	assert.ErrorContains(t, extractDirectory(inputDirectory, outputDirectory), "a.html.gz: gzip: invalid header")
	assert.Contains(t, readOutputs(t, outputDirectory), "b.outcome")
}
