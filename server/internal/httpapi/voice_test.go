package httpapi_test

import (
	"net/http"
	"os"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/httpapi"
)

func startVoiceServer(t *testing.T) *apitest.Server {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"slt.json":           {Data: []byte(`{"name": "Clara", "language": "en-US", "engine": "flite", "licence": "BSD"}`)},
		"slt.voice":          {Data: []byte("0123456789")},
		"slt.wav":            {Data: []byte("sample")},
		"engines/flite.wasm": {Data: []byte("engine")},
	}))
	return apitest.StartServer(t, func(config *app.Config, _ *app.Dependencies) { config.Voice.Directory = directory })
}

func newVoiceSubscriber(t *testing.T, server *apitest.Server) *apitest.Client {
	client := server.NewAccount()
	require.NoError(t, allowance.SetEntitlement(t.Context(), server.Pool, client.UserID, apitest.StartTime.Add(time.Hour), "apple"))
	return client
}

func TestVoiceCatalogIsPublic(t *testing.T) {
	response := startVoiceServer(t).NewClient("").Send(http.MethodGet, "/voices", nil)

	expected := []httpapi.Voice{{
		ID: "slt", Name: "Clara", Language: "en-US", Engine: "flite", Licence: "BSD", SizeBytes: 10, HasSample: true,
		Sha256: "84d89877f0d4041efb6bf91a16f0248f2fd573e6af05c19f96bedb9f882f7882",
	}}
	require.Equal(t, expected, apitest.Decode[httpapi.VoiceCatalog](t, response).Voices)
}

func TestVoiceSampleIsPublicAudio(t *testing.T) {
	response := startVoiceServer(t).NewClient("").Send(http.MethodGet, "/voices/slt/sample", nil)

	require.Equal(t, "audio/wav", response.Header.Get("Content-Type"))
	require.Equal(t, "sample", string(response.Body))
}

func TestVoiceCatalogIsEmptyWithoutDirectory(t *testing.T) {
	response := apitest.StartServer(t).NewClient("").Send(http.MethodGet, "/voices", nil)

	require.JSONEq(t, `{"voices": []}`, string(response.Body))
}

func TestPremiumUserDownloadsVoiceAndEngine(t *testing.T) {
	client := newVoiceSubscriber(t, startVoiceServer(t))

	require.Equal(t, "0123456789", string(client.Send(http.MethodGet, "/voices/slt/file", nil).Body))
	require.Equal(t, "engine", string(client.Send(http.MethodGet, "/voice-engines/flite/file", nil).Body))
}

func TestVoiceDownloadResumesFromRange(t *testing.T) {
	client := newVoiceSubscriber(t, startVoiceServer(t))
	client.Header.Set("If-Range", client.Send(http.MethodGet, "/voices/slt/file", nil).Header.Get("ETag"))
	client.Header.Set("Range", "bytes=7-")

	response := client.Send(http.MethodGet, "/voices/slt/file", nil)

	require.Equal(t, http.StatusPartialContent, response.Status)
	require.Equal(t, "789", string(response.Body))
}

func TestVoiceFilesNeedCurrentPremium(t *testing.T) {
	server := startVoiceServer(t)
	expired := newVoiceSubscriber(t, server)
	server.Clock.Advance(time.Hour)

	for _, client := range []*apitest.Client{server.NewAccount(), expired} {
		for _, path := range []string{"/voices/slt/file", "/voice-engines/flite/file"} {
			require.Equal(t, apperr.PremiumRequired, client.Send(http.MethodGet, path, nil).GetErrorCode(), path)
		}
	}
}

func TestUnlistedVoiceFileIsNotFound(t *testing.T) {
	client := newVoiceSubscriber(t, startVoiceServer(t))

	for _, path := range []string{"/voices/rms/file", "/voices/slt.json/file", "/voice-engines/piper/file"} {
		require.Equal(t, apperr.NotFound, client.Send(http.MethodGet, path, nil).GetErrorCode(), path)
	}
}
