package app_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/httpapi"
)

func TestMain(m *testing.M) { apitest.RunMain(m) }

// instances is two APIs on one database: one in this process, and one in a child that a test may kill.
type instances struct {
	local, child *apitest.Server
	childCommand *exec.Cmd
	client       *apitest.Client
}

var (
	acknowledged = apitest.NewRecord("document", "d1", "acknowledged")
	interrupted  = []cloudsync.Record{apitest.NewRecord("highlight", "h1", ""), apitest.NewRecord("highlight", "h2", "")}
)

func startInstances(t *testing.T) instances {
	t.Parallel()
	local := apitest.StartServer(t)
	local.Clock.Set(time.Now())
	child, childCommand := local.StartProcess()
	client := local.NewAccount()
	child.NewClient(client.Token).Push("a", acknowledged)
	return instances{local: local, child: child, childCommand: childCommand, client: client}
}

// startRequest sends a request to the child. The channel gets its status, or 0 when the connection fails.
func (i instances) startRequest(t *testing.T, method, path string, body io.Reader) <-chan int {
	request, err := http.NewRequest(method, i.child.URL+path, body)
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + i.client.Token}, "Content-Type": {"application/json"}}
	status := make(chan int, 1)
	go func() {
		defer close(status)
		if response, err := http.DefaultClient.Do(request); err == nil {
			status <- response.StatusCode
			response.Body.Close()
		}
	}()
	return status
}

// startBlockedPush returns when the child's push has written h1 and waits for a lock on h2, which release frees.
func (i instances) startBlockedPush(t *testing.T) (status <-chan int, backendID int, release func()) {
	tx, err := i.local.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), `INSERT INTO sync_records VALUES ($1, 'highlight', 'h2', -1, 0, 0, false, '', '{}')`, i.client.UserID)
	require.NoError(t, err)
	body, err := json.Marshal(httpapi.PushRequest{DeviceID: "a", Records: interrupted})
	require.NoError(t, err)
	status = i.startRequest(t, http.MethodPost, "/sync/push", bytes.NewReader(body))
	return status, i.local.WaitForBlockedBackend(), func() { require.NoError(t, tx.Rollback(t.Context())) }
}

func TestKillingTheAPIInMidPushLosesNothing(t *testing.T) {
	i := startInstances(t)
	status, _, release := i.startBlockedPush(t)

	require.NoError(t, i.childCommand.Process.Kill())
	require.Zero(t, <-status)
	release()

	page := i.client.Pull("")
	require.Equal(t, []cloudsync.Record{acknowledged}, page.Records)
	i.client.Push("a", interrupted...)
	require.Equal(t, interrupted, i.client.Pull(page.Cursor).Records)
}

func TestCuttingTheDatabaseConnectionInMidPushLosesNothing(t *testing.T) {
	i := startInstances(t)
	status, backendID, release := i.startBlockedPush(t)

	_, err := i.local.Pool.Exec(t.Context(), `SELECT pg_terminate_backend($1)`, backendID)
	require.NoError(t, err)
	require.Equal(t, http.StatusInternalServerError, <-status)
	release()

	childClient := i.child.NewClient(i.client.Token)
	childClient.Push("a", interrupted...)
	require.Equal(t, append([]cloudsync.Record{acknowledged}, interrupted...), childClient.Pull("").Records)
}

func TestKillingTheAPIInMidUploadExposesNoPartialFile(t *testing.T) {
	i := startInstances(t)
	body, bodyWriter := io.Pipe()
	status := i.startRequest(t, http.MethodPut, apitest.GetUploadPath("d1", pdfContent), body)
	_, err := bodyWriter.Write(pdfContent[:10])
	require.NoError(t, err)
	require.Eventually(t, func() bool {
		paths, _ := filepath.Glob(filepath.Join(i.local.Config.Blob.Directory, "*", "*"))
		return len(paths) == 1
	}, time.Minute, 5*time.Millisecond)

	require.NoError(t, i.childCommand.Process.Kill())
	bodyWriter.CloseWithError(io.ErrClosedPipe)
	require.Zero(t, <-status)

	require.Equal(t, apperr.NotFound, i.client.Send(http.MethodGet, "/files/d1/pdf", nil).GetErrorCode())
	i.client.UploadPDF("d1", pdfContent)
	require.Equal(t, pdfContent, i.client.Send(http.MethodGet, "/files/d1/pdf", nil).Body)
}

func TestShutdownFinishesThePushInProgress(t *testing.T) {
	i := startInstances(t)
	socket := i.child.NewClient(i.client.Token).OpenChangeSocket()
	status, _, release := i.startBlockedPush(t)

	require.NoError(t, i.childCommand.Process.Signal(syscall.SIGTERM))
	<-socket.CloseRead(t.Context()).Done()
	release()

	require.Equal(t, http.StatusOK, <-status)
	require.NoError(t, i.childCommand.Wait())
}

func TestAPushOnOneInstanceReachesASocketOnAnother(t *testing.T) {
	i := startInstances(t)
	socket := i.child.NewClient(i.client.Token).OpenChangeSocket()

	i.client.Push("a", interrupted...)

	_, message, err := socket.Read(t.Context())
	require.NoError(t, err)
	require.Equal(t, "changed", string(message))
}
