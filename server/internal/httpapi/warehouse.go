package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"swallowtail/server/internal/parcel"
)

func (h *handlers) lookUpReceipt(c *gin.Context) {
	if input, ok := bindQuery[parcel.LabelInput](c); ok {
		lookup, err := h.Parcels.LookUpReceipt(c.Request.Context(), getUser(c), input)
		respond(c, http.StatusOK, lookup, err)
	}
}

func (h *handlers) receivePackage(c *gin.Context) {
	if input, ok := bindJSON[parcel.ReceiptInput](c); ok {
		view, err := h.Parcels.Receive(c.Request.Context(), getUser(c), input)
		respond(c, http.StatusCreated, view, err)
	}
}

func (h *handlers) uploadPackagePhoto(c *gin.Context) {
	if upload, ok := bindFile(c); ok {
		view, err := h.Parcels.UploadPhoto(c.Request.Context(), getUser(c), getPathID(c), upload)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) downloadPackagePhoto(c *gin.Context) {
	fileName, err := h.Parcels.GetPhotoFileName(c.Request.Context(), getUser(c), getPathID(c))
	h.respondFile(c, fileName, err)
}

func (h *handlers) listCorrections(c *gin.Context) {
	corrections, err := h.Parcels.ListCorrections(c.Request.Context(), getUser(c), getPathID(c))
	respondList(c, corrections, err)
}

func (h *handlers) correctPackage(c *gin.Context) {
	if input, ok := bindJSON[parcel.CorrectionInput](c); ok {
		view, err := h.Parcels.Correct(c.Request.Context(), getUser(c), getPathID(c), input)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) closePackage(c *gin.Context) {
	if input, ok := bindJSON[parcel.ClosingInput](c); ok {
		view, err := h.Parcels.Close(c.Request.Context(), getUser(c), getPathID(c), input)
		respond(c, http.StatusOK, view, err)
	}
}

func (h *handlers) listStatusOptions(c *gin.Context) {
	if input, ok := bindJSON[parcel.Selection](c); ok {
		options, err := h.Parcels.ListStatusOptions(c.Request.Context(), getUser(c), input)
		respond(c, http.StatusOK, options, err)
	}
}

func (h *handlers) changeStatuses(c *gin.Context) {
	if input, ok := bindJSON[parcel.BatchStatusInput](c); ok {
		result, err := h.Parcels.ChangeStatuses(c.Request.Context(), getUser(c), input)
		respond(c, http.StatusOK, result, err)
	}
}
