package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/delivery"
)

func (h *handlers) listAddresses(c *gin.Context) {
	addresses, err := h.Deliveries.ListAddresses(c.Request.Context(), getUser(c).ID)
	respondList(c, addresses, err)
}

func (h *handlers) createAddress(c *gin.Context) {
	if input, ok := bindJSON[delivery.AddressDetails](c); ok {
		address, err := h.Deliveries.CreateAddress(c.Request.Context(), getUser(c).ID, input)
		respond(c, http.StatusCreated, address, err)
	}
}

func (h *handlers) updateAddress(c *gin.Context) {
	if input, ok := bindJSON[delivery.AddressDetails](c); ok {
		address, err := h.Deliveries.UpdateAddress(c.Request.Context(), getUser(c).ID, getPathID(c), input)
		respond(c, http.StatusOK, address, err)
	}
}

func (h *handlers) deleteAddress(c *gin.Context) {
	respondEmpty(c, h.Deliveries.DeleteAddress(c.Request.Context(), getUser(c).ID, getPathID(c)))
}
