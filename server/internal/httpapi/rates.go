package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/pricing"
)

func (h *handlers) listRateCards(c *gin.Context) {
	cards, err := h.Pricing.ListCurrentCards(c.Request.Context())
	respondList(c, cards, err)
}

func (h *handlers) saveRateCard(c *gin.Context) {
	if input, ok := bindJSON[pricing.RateCardInput](c); ok {
		card, err := h.Pricing.SaveCard(c.Request.Context(), input)
		respond(c, http.StatusCreated, card, err)
	}
}

func (h *handlers) deleteRateCard(c *gin.Context) {
	respondEmpty(c, h.Pricing.DeleteScheduledCard(c.Request.Context(), getPathID(c)))
}

func (h *handlers) listRateCardHistory(c *gin.Context) {
	if filter, ok := bindQuery[pricing.HistoryFilter](c); ok {
		page, err := h.Pricing.ListCardHistory(c.Request.Context(), filter)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) estimateSample(c *gin.Context) {
	if input, ok := bindJSON[pricing.RateCardInput](c); ok {
		c.JSON(http.StatusOK, pricing.EstimateSample(input))
	}
}

func (h *handlers) getEstimate(c *gin.Context) {
	if input, ok := bindQuery[pricing.EstimateInput](c); ok {
		estimate, err := h.Pricing.Estimate(c.Request.Context(), input)
		respond(c, http.StatusOK, estimate, err)
	}
}
