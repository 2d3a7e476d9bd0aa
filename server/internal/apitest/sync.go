package apitest

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/httpapi"
)

// NewRecord returns a live record, written at StartTime, whose data is {"text": text}.
func NewRecord(collection, id, text string) cloudsync.Record {
	data, _ := json.Marshal(map[string]string{"text": text})
	return cloudsync.Record{Collection: collection, ID: id, UpdatedAt: StartTime.UnixMilli(), Data: string(data)}
}

// Push sends records as deviceID and requires success.
func (c *Client) Push(deviceID string, records ...cloudsync.Record) httpapi.PushResult {
	response := c.Send(http.MethodPost, "/sync/push", httpapi.PushRequest{DeviceID: deviceID, Records: records})
	return Decode[httpapi.PushResult](c.server.t, response)
}

// Pull returns the page after since and requires success.
func (c *Client) Pull(since string) httpapi.PullPage {
	path := "/sync/pull"
	if since != "" {
		path += "?since=" + since
	}
	return Decode[httpapi.PullPage](c.server.t, c.Send(http.MethodGet, path, nil))
}

// PullAll returns the records of every page after since, and the last cursor.
func (c *Client) PullAll(since string) (records []cloudsync.Record, cursor string) {
	for {
		page := c.Pull(since)
		records, since = append(records, page.Records...), page.Cursor
		if !page.HasMore {
			return records, since
		}
	}
}

// GetUploadPath returns the path that uploads content as a document's PDF.
func GetUploadPath(documentID string, content []byte) string {
	return fmt.Sprintf("/files/%s/pdf?sha256=%x", documentID, sha256.Sum256(content))
}

// UploadPDF uploads content as a document's PDF.
func (c *Client) UploadPDF(documentID string, content []byte) Response {
	return c.Send(http.MethodPut, GetUploadPath(documentID, content), bytes.NewReader(content))
}

// OpenChangeSocket connects to /sync/changes as the app does, and reads the first message.
func (c *Client) OpenChangeSocket() *websocket.Conn {
	t := c.server.t
	address := strings.Replace(c.server.URL, "http", "ws", 1) + "/sync/changes"
	options := &websocket.DialOptions{Subprotocols: []string{"pagelark.changes", c.Token}}
	socket, _, err := websocket.Dial(t.Context(), address, options) //nolint:bodyclose // The library closes it.
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.CloseNow() })
	_, _, err = socket.Read(t.Context())
	require.NoError(t, err)
	return socket
}
