package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/delivery"
)

func (h *handlers) getDeliveryOptions(c *gin.Context) {
	if input, ok := bindQuery[delivery.OptionsInput](c); ok {
		options, err := h.Deliveries.GetOptions(c.Request.Context(), getUser(c).ID, input)
		respond(c, http.StatusOK, options, err)
	}
}

func (h *handlers) listDeliveryRequests(c *gin.Context) {
	if filter, ok := bindQuery[delivery.ListFilter](c); ok {
		page, err := h.Deliveries.List(c.Request.Context(), getUser(c), filter)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) bookDelivery(c *gin.Context) {
	if input, ok := bindJSON[delivery.BookingInput](c); ok {
		view, err := h.Deliveries.Book(c.Request.Context(), getUser(c), input)
		respond(c, http.StatusCreated, view, err)
	}
}

func (h *handlers) getDeliveryRequest(c *gin.Context) {
	view, err := h.Deliveries.Get(c.Request.Context(), getUser(c), getPathID(c))
	respond(c, http.StatusOK, view, err)
}

func (h *handlers) applyDeliveryAction(c *gin.Context) {
	if input, ok := bindJSON[delivery.ActionInput](c); ok {
		view, err := h.Deliveries.ApplyAction(c.Request.Context(), getUser(c), getPathID(c), input)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) uploadDeliveryPhoto(c *gin.Context) {
	if upload, ok := bindFile(c); ok {
		view, err := h.Deliveries.UploadPhoto(c.Request.Context(), getUser(c), getPathID(c), upload)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) downloadDeliveryPhoto(c *gin.Context) {
	fileName, err := h.Deliveries.GetPhotoFileName(c.Request.Context(), getUser(c), getPathID(c))
	h.respondFile(c, fileName, err)
}

func (h *handlers) getDeliveryBoard(c *gin.Context) {
	if filter, ok := bindQuery[delivery.BoardFilter](c); ok {
		board, err := h.Deliveries.GetBoard(c.Request.Context(), getUser(c), filter)
		respond(c, http.StatusOK, board, err)
	}
}
