package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/realtime"
)

func (h *handlers) checkHealth(c *gin.Context) {
	respond(c, http.StatusOK, gin.H{"status": "ok"}, database.Ping(c.Request.Context(), h.DB))
}

func (h *handlers) openSocket(c *gin.Context) {
	upgrader := websocket.Upgrader{
		// A token authenticates the socket, not a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(http.ResponseWriter, *http.Request, int, error) { abortWithError(c, errMalformed) },
	}
	if connection, err := upgrader.Upgrade(c.Writer, c.Request, nil); err == nil {
		// The socket outlives the request timeout.
		h.Hub.ServeSocket(context.WithoutCancel(c.Request.Context()), connection, h.authenticateSocket)
	}
}

func (h *handlers) authenticateSocket(ctx context.Context, token string) (realtime.Identity, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	principal, err := h.Accounts.Authenticate(ctx, token)
	return realtime.Identity{UserID: principal.ID, IsStaff: principal.IsStaff()}, err
}
