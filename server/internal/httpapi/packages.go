package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/parcel"
)

func (h *handlers) listPackages(c *gin.Context) {
	if filter, ok := bindQuery[parcel.ListFilter](c); ok {
		page, err := h.Parcels.List(c.Request.Context(), getUser(c), filter)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) getPackageSummary(c *gin.Context) {
	if filter, ok := bindQuery[parcel.SearchFilter](c); ok {
		summary, err := h.Parcels.GetSummary(c.Request.Context(), getUser(c).ID, filter)
		respond(c, http.StatusOK, summary, err)
	}
}

func (h *handlers) getPackage(c *gin.Context) {
	view, err := h.Parcels.Get(c.Request.Context(), getUser(c), getPathID(c))
	respond(c, http.StatusOK, view, err)
}

func (h *handlers) annotatePackage(c *gin.Context) {
	if input, ok := bindJSON[parcel.AnnotationInput](c); ok {
		view, err := h.Parcels.Annotate(c.Request.Context(), getUser(c), getPathID(c), input)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) pinPackage(c *gin.Context) {
	view, err := h.Parcels.Pin(c.Request.Context(), getUser(c), getPathID(c))
	respond(c, http.StatusOK, view, err)
}

func (h *handlers) unpinPackage(c *gin.Context) {
	view, err := h.Parcels.Unpin(c.Request.Context(), getUser(c), getPathID(c))
	respond(c, http.StatusOK, view, err)
}

func (h *handlers) reorderPinnedPackages(c *gin.Context) {
	if input, ok := bindJSON[parcel.PinnedOrderInput](c); ok {
		respondEmpty(c, h.Parcels.ReorderPinned(c.Request.Context(), getUser(c), input))
	}
}

func (h *handlers) createPreAlert(c *gin.Context) {
	if input, ok := bindJSON[parcel.PreAlertInput](c); ok {
		view, err := h.Parcels.CreatePreAlert(c.Request.Context(), getUser(c), input)
		respond(c, http.StatusCreated, view, err)
	}
}

func (h *handlers) updatePreAlert(c *gin.Context) {
	if input, ok := bindJSON[parcel.PreAlertInput](c); ok {
		view, err := h.Parcels.UpdatePreAlert(c.Request.Context(), getUser(c), getPathID(c), input)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) deletePreAlert(c *gin.Context) {
	respondEmpty(c, h.Parcels.DeletePreAlert(c.Request.Context(), getUser(c), getPathID(c)))
}
