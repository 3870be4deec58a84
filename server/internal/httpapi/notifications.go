package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/notification"
)

func (h *handlers) listNotifications(c *gin.Context) {
	if request, ok := bindQuery[database.PageRequest](c); ok {
		page, err := h.Notifications.List(c.Request.Context(), getUser(c).ID, request)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) markNotificationsRead(c *gin.Context) {
	if input, ok := bindJSON[notification.ReadInput](c); ok {
		respondEmpty(c, h.Notifications.MarkRead(c.Request.Context(), getUser(c).ID, input))
	}
}
