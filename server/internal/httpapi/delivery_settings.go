package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/delivery"
)

func (h *handlers) listDeliveryFees(c *gin.Context) {
	fees, err := h.Deliveries.ListFees(c.Request.Context())
	respondList(c, fees, err)
}

func (h *handlers) saveDeliveryFees(c *gin.Context) {
	if input, ok := bindJSON[delivery.FeesInput](c); ok {
		fees, err := h.Deliveries.SaveFees(c.Request.Context(), input)
		respondList(c, fees, err)
	}
}

func (h *handlers) listClosureDates(c *gin.Context) {
	closures, err := h.Deliveries.ListClosureDates(c.Request.Context())
	respondList(c, closures, err)
}

func (h *handlers) saveClosureDate(c *gin.Context) {
	if input, ok := bindJSON[delivery.ClosureDate](c); ok {
		closure, err := h.Deliveries.SaveClosureDate(c.Request.Context(), input)
		respond(c, http.StatusCreated, closure, err)
	}
}

func (h *handlers) deleteClosureDate(c *gin.Context) {
	respondEmpty(c, h.Deliveries.DeleteClosureDate(c.Request.Context(), c.Param("date")))
}
