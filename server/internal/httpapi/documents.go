package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
)

func (h *handlers) uploadInvoice(c *gin.Context) {
	if input, upload, ok := bindUpload[parcel.InvoiceInput](c); ok {
		invoice, err := h.Parcels.UploadInvoice(c.Request.Context(), getUser(c), getPathID(c), upload, input)
		respond(c, http.StatusCreated, invoice, err)
	}
}

func (h *handlers) listInvoicesToReview(c *gin.Context) {
	if request, ok := bindQuery[database.PageRequest](c); ok {
		page, err := h.Parcels.ListAwaitingReview(c.Request.Context(), getUser(c), request)
		respond(c, http.StatusOK, page, err)
	}
}

func (h *handlers) downloadInvoice(c *gin.Context) {
	invoice, err := h.Parcels.GetDocument(c.Request.Context(), getUser(c), parcel.KindInvoice, getPathID(c))
	h.respondFile(c, invoice.FileName, err)
}

func (h *handlers) reviewInvoice(c *gin.Context) {
	if input, ok := bindJSON[parcel.ReviewInput](c); ok {
		view, err := h.Parcels.ReviewInvoice(c.Request.Context(), getUser(c), getPathID(c), input)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) uploadDocument(c *gin.Context) {
	if upload, ok := bindFile(c); ok {
		document, err := h.Parcels.UploadDocument(c.Request.Context(), getUser(c), getPathID(c), upload)
		respond(c, http.StatusCreated, document, err)
	}
}

func (h *handlers) downloadDocument(c *gin.Context) {
	document, err := h.Parcels.GetDocument(c.Request.Context(), getUser(c), parcel.KindCommercial, getPathID(c))
	h.respondFile(c, document.FileName, err)
}

func (h *handlers) deleteDocument(c *gin.Context) {
	respondEmpty(c, h.Parcels.DeleteDocument(c.Request.Context(), getUser(c), getPathID(c)))
}
