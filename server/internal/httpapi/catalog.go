package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/catalog"
)

func (h *handlers) listBranches(c *gin.Context) {
	if filter, ok := bindQuery[catalog.BranchFilter](c); ok {
		branches, err := h.Catalog.ListBranches(c.Request.Context(), filter)
		respondList(c, branches, err)
	}
}

func (h *handlers) createBranch(c *gin.Context) {
	if input, ok := bindJSON[catalog.BranchInput](c); ok {
		branch, err := h.Catalog.CreateBranch(c.Request.Context(), input)
		respond(c, http.StatusCreated, branch, err)
	}
}

func (h *handlers) updateBranch(c *gin.Context) {
	if input, ok := bindJSON[catalog.BranchInput](c); ok {
		branch, err := h.Catalog.UpdateBranch(c.Request.Context(), getPathID(c), input)
		respond(c, http.StatusOK, branch, err)
	}
}

func (h *handlers) listWarehouseAddresses(c *gin.Context) {
	addresses, err := h.Catalog.ListWarehouseAddresses(c.Request.Context(), getUser(c))
	respondList(c, addresses, err)
}

func (h *handlers) updateWarehouseAddress(c *gin.Context) {
	if input, ok := bindJSON[catalog.WarehouseAddressInput](c); ok {
		address, err := h.Catalog.UpdateWarehouseAddress(c.Request.Context(), c.Param("warehouse"), input)
		respond(c, http.StatusOK, address, err)
	}
}

func (h *handlers) getCertificate(c *gin.Context) {
	certificate, err := h.Catalog.GetCertificate(c.Request.Context())
	respond(c, http.StatusOK, certificate, err)
}

func (h *handlers) uploadCertificate(c *gin.Context) {
	if input, upload, ok := bindUpload[catalog.CertificateInput](c); ok {
		certificate, err := h.Catalog.UploadCertificate(c.Request.Context(), upload, input)
		respond(c, http.StatusCreated, certificate, err)
	}
}

func (h *handlers) downloadCertificate(c *gin.Context) {
	certificate, err := h.Catalog.GetCertificate(c.Request.Context())
	h.respondFile(c, certificate.FileName, err)
}
