package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/coder/websocket"
)

const (
	// changesProtocol is the subprotocol of the socket. The client offers it first, and its token second.
	changesProtocol = "pagelark.changes"
	changeMessage   = "changed"
	// socketPingInterval is below the 60 seconds after which proxies usually close an idle connection.
	socketPingInterval = 45 * time.Second
	socketWriteTimeout = 10 * time.Second
)

// WatchChanges implements GET /sync/changes.
func (h *Handlers) WatchChanges(ctx context.Context, _ WatchChangesRequestObject) (WatchChangesResponseObject, error) {
	return changeSocket{handlers: h, request: getHTTPRequest(ctx)}, nil
}

type changeSocket struct {
	handlers *Handlers
	request  *http.Request
}

func (s changeSocket) VisitWatchChangesResponse(w http.ResponseWriter) error {
	changes, unsubscribe, err := s.handlers.Changes.Subscribe(getUser(s.request.Context()).ID)
	if err != nil {
		return err
	}
	defer unsubscribe()
	// The token authorises the socket and no cookie does, so any origin is safe.
	options := &websocket.AcceptOptions{Subprotocols: []string{changesProtocol}, OriginPatterns: []string{"*"}}
	// Accept sends its own error response.
	if connection, err := websocket.Accept(w, s.request, options); err == nil {
		defer connection.CloseNow() //nolint:errcheck // The peer may have closed it first.
		s.forwardChanges(connection.CloseRead(s.request.Context()), connection, changes)
	}
	return nil
}

func (s changeSocket) forwardChanges(ctx context.Context, connection *websocket.Conn, changes <-chan struct{}) {
	pings := time.NewTicker(socketPingInterval)
	defer pings.Stop()
	for err := error(nil); err == nil; {
		select {
		case <-ctx.Done():
			return
		case <-s.handlers.Changes.Stopped():
			return
		case <-pings.C:
			err = sendPing(ctx, connection)
		case <-changes:
			err = s.sendChange(ctx, connection)
		}
	}
}

// sendChange checks the token after it writes: a revoked device gets one last message, syncs, and learns of the 401.
func (s changeSocket) sendChange(ctx context.Context, connection *websocket.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, socketWriteTimeout)
	defer cancel()
	if err := connection.Write(ctx, websocket.MessageText, []byte(changeMessage)); err != nil {
		return err
	}
	return s.handlers.Accounts.CheckToken(ctx, getBearerToken(s.request))
}

func sendPing(ctx context.Context, connection *websocket.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, socketWriteTimeout)
	defer cancel()
	return connection.Ping(ctx)
}
