package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/support"
)

func (h *handlers) listSupportThreads(c *gin.Context) {
	if request, ok := bindQuery[database.PageRequest](c); ok {
		page, err := h.Support.ListThreads(c.Request.Context(), request)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) getSupportThread(c *gin.Context) {
	thread, err := h.Support.GetThread(c.Request.Context(), getUser(c), getPathID(c))
	respond(c, http.StatusOK, thread, err)
}

func (h *handlers) markSupportThreadRead(c *gin.Context) {
	respondEmpty(c, h.Support.MarkRead(c.Request.Context(), getUser(c), getPathID(c)))
}

func (h *handlers) listMessages(c *gin.Context) {
	if request, ok := bindQuery[database.PageRequest](c); ok {
		page, err := h.Support.ListMessages(c.Request.Context(), getUser(c), getPathID(c), request)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) sendMessage(c *gin.Context) {
	if input, attachment, ok := bindMultipart[support.MessageInput](c); ok {
		message, err := h.Support.SendMessage(c.Request.Context(), getUser(c), getPathID(c), input, attachment)
		respond(c, http.StatusCreated, message, err)
	}
}

func (h *handlers) downloadAttachment(c *gin.Context) {
	fileName, err := h.Support.GetAttachmentFileName(c.Request.Context(), getUser(c), getPathID(c))
	h.respondFile(c, fileName, err)
}
