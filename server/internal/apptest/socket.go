package apptest

import (
	"errors"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/realtime"
)

const (
	socketBufferSize                   = 1024
	markerResource   realtime.Resource = "marker"
)

// Socket is a client's connection for live updates.
type Socket struct {
	userID uuid.UUID
	// updates is closed with the connection, after readError is set.
	updates   chan realtime.Update
	readError error

	t *testing.T
}

// OpenSocket returns once the server has closed the socket or sent the first ping, after which no
// update is missed.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	connection, response, err := new(websocket.Dialer).DialContext(c.t.Context(), "ws"+strings.TrimPrefix(c.BaseURL, "http")+"/ws", c.header)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, response.Body.Close())
	require.NoError(c.t, connection.WriteJSON(Fields{"token": c.Token}))

	answered := make(chan struct{})
	signalAnswer := sync.OnceFunc(func() { close(answered) })
	sendPong := connection.PingHandler()
	connection.SetPingHandler(func(payload string) error {
		defer signalAnswer()
		return sendPong(payload)
	})
	socket := &Socket{userID: c.User.ID, updates: make(chan realtime.Update, socketBufferSize), t: c.t}
	go func() {
		defer signalAnswer()
		socket.readUntilClosed(connection)
	}()
	ReceiveValue(c.t, answered)
	return socket
}

// ReadUpdate waits for the next update, and fails the test if the socket closes first.
func (s *Socket) ReadUpdate() realtime.Update {
	s.t.Helper()
	update, isOpen := ReceiveValue(s.t, s.updates)
	if !isOpen {
		s.t.Fatalf("socket closed before the next update: %v", s.readError)
	}
	return update
}

// WaitForClose discards updates until the connection ends, and returns its close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for isOpen := true; isOpen; {
		_, isOpen = ReceiveValue(s.t, s.updates)
	}
	if closeError, ok := errors.AsType[*websocket.CloseError](s.readError); ok {
		return closeError.Code
	}
	return websocket.CloseAbnormalClosure
}

// DrainUpdates returns the unread updates of socket from every transaction committed so far. It
// publishes a marker and reads up to it, since PostgreSQL delivers notifications in commit order.
func (s *Server) DrainUpdates(socket *Socket) []realtime.Update {
	s.t.Helper()
	marker := realtime.Change{ID: uuid.New(), OwnerID: &socket.userID}
	require.NoError(s.t, realtime.Publish(s.App.DB, markerResource, marker))
	var updates []realtime.Update
	for {
		if update := socket.ReadUpdate(); update.Resource != markerResource {
			updates = append(updates, update)
		} else if *update.ID == marker.ID {
			return updates
		}
	}
}

func (s *Socket) readUntilClosed(connection *websocket.Conn) {
	defer close(s.updates)
	for {
		var update realtime.Update
		if s.readError = connection.ReadJSON(&update); s.readError != nil {
			return
		}
		s.updates <- update
	}
}
