package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h *handlers) getHome(c *gin.Context) {
	home, err := h.Dashboards.GetHome(c.Request.Context(), getUser(c).ID)
	respond(c, http.StatusOK, home, err)
}

func (h *handlers) getToday(c *gin.Context) {
	today, err := h.Dashboards.GetToday(c.Request.Context())
	respond(c, http.StatusOK, today, err)
}

func (h *handlers) getSetupStatus(c *gin.Context) {
	status, err := h.Dashboards.GetSetupStatus(c.Request.Context())
	respond(c, http.StatusOK, status, err)
}
