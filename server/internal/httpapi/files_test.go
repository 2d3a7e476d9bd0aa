package httpapi_test

import (
	"bytes"
	"io"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/cloudsync"
)

var pdfContent = []byte("%PDF-1.7 tide tables")

// newAccountWithPDF returns an account whose document d1 has pdfContent.
func newAccountWithPDF(t *testing.T, server *apitest.Server) *apitest.Client {
	client := server.NewAccount()
	client.Push("a", apitest.NewRecord("document", "d1", ""))
	require.Equal(t, http.StatusNoContent, client.UploadPDF("d1", pdfContent).Status)
	return client
}

func newDocumentDelete(offset time.Duration) cloudsync.Record {
	record := apitest.NewRecord("document", "d1", "")
	record.UpdatedAt += offset.Milliseconds()
	record.Deleted = true
	return record
}

func downloadPDF(client *apitest.Client) apitest.Response {
	return client.Send(http.MethodGet, "/files/d1/pdf", nil)
}

func countBlobs(t *testing.T, server *apitest.Server, client *apitest.Client) int {
	paths, err := filepath.Glob(filepath.Join(server.Config.Blob.Directory, client.UserID.String(), "*"))
	require.NoError(t, err)
	return len(paths)
}

func TestFiles(t *testing.T) {
	server := apitest.StartServer(t, func(config *app.Config, _ *app.Dependencies) { config.Sync.MaxAccountFileBytes = 30 })

	t.Run("a download returns the upload", func(t *testing.T) {
		require.Equal(t, pdfContent, downloadPDF(newAccountWithPDF(t, server)).Body)
	})
	t.Run("an upload is announced as a file record", func(t *testing.T) {
		actual := newAccountWithPDF(t, server).Pull("").Records[1]
		require.Equal(t, []string{"file", "d1:pdf"}, []string{actual.Collection, actual.ID})
		require.Contains(t, actual.Data, `"byteCount":20`)
	})
	t.Run("a second upload replaces the first", func(t *testing.T) {
		client := newAccountWithPDF(t, server)
		client.UploadPDF("d1", []byte("%PDF-1.7 second edition"))
		require.Equal(t, "%PDF-1.7 second edition", string(downloadPDF(client).Body))
		require.Equal(t, 1, countBlobs(t, server, client))
	})
	t.Run("content that does not match its hash is refused", func(t *testing.T) {
		client := newAccountWithPDF(t, server)
		response := client.Send(http.MethodPut, apitest.GetUploadPath("d1", pdfContent), bytes.NewReader([]byte("damaged")))
		require.Equal(t, apperr.InvalidRequest, response.GetErrorCode())
		require.Equal(t, pdfContent, downloadPDF(client).Body)
		require.Equal(t, 1, countBlobs(t, server, client))
	})
	t.Run("a file of an unknown document is refused", func(t *testing.T) {
		require.Equal(t, apperr.NotFound, server.NewAccount().UploadPDF("d1", pdfContent).GetErrorCode())
	})
	t.Run("a file past the quota is refused, also without a declared length", func(t *testing.T) {
		client := newAccountWithPDF(t, server)
		client.Push("a", apitest.NewRecord("document", "d2", ""))
		require.Equal(t, apperr.QuotaExceeded, client.UploadPDF("d2", pdfContent).GetErrorCode())
		chunked := io.MultiReader(bytes.NewReader(pdfContent))
		require.Equal(t, apperr.QuotaExceeded, client.Send(http.MethodPut, apitest.GetUploadPath("d2", pdfContent), chunked).GetErrorCode())
		require.Equal(t, 1, countBlobs(t, server, client))
	})
	t.Run("deleting the document removes its files and says so", func(t *testing.T) {
		client := newAccountWithPDF(t, server)
		cursor := client.Push("a", newDocumentDelete(time.Second)).Cursor
		require.Equal(t, apperr.NotFound, downloadPDF(client).GetErrorCode())
		require.Zero(t, countBlobs(t, server, client))
		expected := cloudsync.Record{Collection: "file", ID: "d1:pdf", UpdatedAt: apitest.StartTime.UnixMilli(), Deleted: true}
		require.Equal(t, []cloudsync.Record{expected}, client.Pull(cursor).Records)
	})
	t.Run("deleting a document frees its quota", func(t *testing.T) {
		client := newAccountWithPDF(t, server)
		client.Push("a", newDocumentDelete(time.Second), apitest.NewRecord("document", "d2", ""))
		require.Equal(t, http.StatusNoContent, client.UploadPDF("d2", pdfContent).Status)
	})
	t.Run("a delete that loses keeps the files", func(t *testing.T) {
		client := newAccountWithPDF(t, server)
		client.Push("a", newDocumentDelete(-time.Second), apitest.NewRecord("goal", "g1", ""))
		require.Equal(t, pdfContent, downloadPDF(client).Body)
	})
}
