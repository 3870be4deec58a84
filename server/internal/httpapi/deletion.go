package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/database"
)

func (h *handlers) requestDeletion(c *gin.Context) {
	respondEmpty(c, h.Deletions.RequestDeletion(c.Request.Context(), getUser(c).ID))
}

func (h *handlers) cancelDeletion(c *gin.Context) {
	respondEmpty(c, h.Deletions.CancelDeletion(c.Request.Context(), getUser(c).ID))
}

func (h *handlers) listDeletionRequests(c *gin.Context) {
	if request, ok := bindQuery[database.PageRequest](c); ok {
		page, err := h.Deletions.ListRequests(c.Request.Context(), request)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) completeDeletion(c *gin.Context) {
	respondEmpty(c, h.Deletions.CompleteDeletion(c.Request.Context(), getNamedPathID(c, "userId")))
}
