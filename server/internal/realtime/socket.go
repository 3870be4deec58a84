package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"swallowtail/server/internal/apperror"
)

// CloseInvalidSession is the close code after which the app signs out.
const CloseInvalidSession = 4401

const (
	maxMessageBytes = 4096
	tokenTimeout    = 10 * time.Second
	writeTimeout    = 10 * time.Second
	pingInterval    = 25 * time.Second
	pongTimeout     = 60 * time.Second
)

// Identity is the user behind a socket.
type Identity struct {
	UserID  uuid.UUID
	IsStaff bool
}

// Authenticator resolves a session token. It returns an *apperror.Error for an invalid session.
type Authenticator func(ctx context.Context, token string) (Identity, error)

// ServeSocket reads the token from connection, then sends it updates until either side closes.
func (h *Hub) ServeSocket(ctx context.Context, connection *websocket.Conn, authenticate Authenticator) {
	closeCode := websocket.CloseTryAgainLater
	if err := h.streamUpdates(ctx, connection, authenticate); apperror.IsRefusal(err) {
		closeCode = CloseInvalidSession
	}
	// Both calls fail only when the peer is already gone.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	_ = connection.Close()
}

func (h *Hub) streamUpdates(ctx context.Context, connection *websocket.Conn, authenticate Authenticator) error {
	token, err := readToken(connection)
	if err != nil {
		return err
	}
	identity, err := authenticate(ctx, token)
	if err != nil {
		return err
	}
	ctx, disconnect := context.WithCancel(ctx)
	defer disconnect()
	s := &subscriber{audiences: listAudiences(identity), updates: make(chan Update, subscriberQueueSize), disconnect: disconnect}
	h.subscribe(s)
	defer h.unsubscribe(s)
	go readUntilClosed(connection, disconnect)

	return writeUpdates(ctx, connection, s.updates, func() error {
		_, err := authenticate(ctx, token)
		return err
	})
}

func listAudiences(identity Identity) []string {
	audiences := []string{everyoneAudience, identity.UserID.String()}
	if identity.IsStaff {
		return append(audiences, staffAudience)
	}
	return audiences
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(tokenTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := connection.ReadJSON(&message)
	return message.Token, err
}

// readUntilClosed discards messages. Reading is what processes pongs and detects a closed peer.
func readUntilClosed(connection *websocket.Conn, disconnect context.CancelFunc) {
	defer disconnect()
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
}

func writeUpdates(ctx context.Context, connection *websocket.Conn, updates <-chan Update, checkSession func() error) error {
	// A revocation between authentication and subscription was not delivered.
	if err := checkSession(); err != nil {
		return err
	}
	pings := time.Tick(pingInterval)
	err := writePing(connection)
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-pings:
			err = writePing(connection)
		case update := <-updates:
			if update.Resource == Session {
				err = checkSession()
			} else {
				err = writeUpdate(connection, update)
			}
		}
	}
	return err
}

func writePing(connection *websocket.Conn) error {
	return connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
}

func writeUpdate(connection *websocket.Conn, update Update) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(update)
}
