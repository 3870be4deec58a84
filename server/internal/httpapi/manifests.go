package httpapi

import (
	"mime"
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/manifest"
)

func (h *handlers) listManifests(c *gin.Context) {
	if filter, ok := bindQuery[manifest.Filter](c); ok {
		page, err := h.Manifests.List(c.Request.Context(), filter)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) createManifest(c *gin.Context) {
	if input, ok := bindJSON[manifest.Details](c); ok {
		view, err := h.Manifests.Create(c.Request.Context(), input)
		respond(c, http.StatusCreated, view, err)
	}
}

func (h *handlers) getManifest(c *gin.Context) {
	view, err := h.Manifests.Get(c.Request.Context(), getPathID(c))
	respond(c, http.StatusOK, view, err)
}

func (h *handlers) updateManifest(c *gin.Context) {
	if input, ok := bindJSON[manifest.Details](c); ok {
		view, err := h.Manifests.Update(c.Request.Context(), getPathID(c), input)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) deleteManifest(c *gin.Context) {
	respondEmpty(c, h.Manifests.Delete(c.Request.Context(), getPathID(c)))
}

func (h *handlers) addManifestPackages(c *gin.Context) {
	if input, ok := bindJSON[manifest.PackagesInput](c); ok {
		result, err := h.Manifests.AddPackages(c.Request.Context(), getPathID(c), input)
		respond(c, http.StatusOK, result, err)
	}
}

func (h *handlers) removeManifestPackage(c *gin.Context) {
	respondEmpty(c, h.Manifests.RemovePackage(c.Request.Context(), getPathID(c), getNamedPathID(c, "packageId")))
}

func (h *handlers) exportManifest(c *gin.Context) {
	fileName, workbook, err := h.Manifests.Export(c.Request.Context(), getPathID(c))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	c.Data(http.StatusOK, "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", workbook)
}
