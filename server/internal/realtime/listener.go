package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	everyoneAudience = "everyone"
	reconnectDelay   = 500 * time.Millisecond
	connectTimeout   = 5 * time.Second
)

// Listen forwards published updates to the hub's sockets until ctx ends, then closes the sockets.
// It reconnects to databaseURL by itself.
func (h *Hub) Listen(ctx context.Context, databaseURL string, logger *slog.Logger) {
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			ctx, cancel := context.WithTimeout(ctx, connectTimeout)
			defer cancel()
			return pgx.Connect(ctx, databaseURL)
		},
		ReconnectDelay: reconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.Error("listen for live updates", "error", err)
			}
		},
	}
	listener.Handle(channelName, channelHandler{hub: h})
	_ = listener.Listen(ctx) // Only the error of ctx ends it.
	h.forEachSubscriber(everyoneAudience, func(s *subscriber) { s.disconnect() })
}

type channelHandler struct {
	hub *Hub
}

func (c channelHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var received signal
	if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
		return err
	}
	c.hub.broadcast(received.Audience, received.Update)
	return nil
}

// HandleBacklog runs after each LISTEN. Updates published while the connection was down are lost,
// so every app is told to refetch everything.
func (c channelHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	for _, resource := range allResources {
		c.hub.broadcast(everyoneAudience, Update{Resource: resource})
	}
	c.hub.markListening()
	return nil
}
