package parcel_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func uploadDocument(customer *apptest.Client, packageID uuid.UUID) parcel.Document {
	return apptest.Decode[parcel.Document](sendFile(customer, packageID, "/documents", apptest.PDF))
}

func TestDocumentDoesNotAffectTheInvoiceHold(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	document := uploadDocument(customer, pkg.ID)

	assert.Equal(t, apptest.PDF, customer.Get(document.FileURL).Body)
	assert.Equal(t, parcel.InvoiceMissing, customer.GetPackage(pkg.ID).InvoiceStatus)
	server.ReviewInvoice(document.ID, approval).RequireRefusal(http.StatusConflict)
}

func TestPackageHoldsFiveDocumentsBesidesItsInvoice(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	customer.UploadInvoice(pkg.ID)

	countByStatus := apptest.SendConcurrently(6, func(int) apptest.Response { return sendFile(customer, pkg.ID, "/documents", apptest.PDF) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 1}, countByStatus)
	assert.Len(t, customer.GetPackage(pkg.ID).Documents, 5)
}

func TestDeletingADocumentRemovesItsFile(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	document := uploadDocument(customer, server.ReceivePackage(customer).ID)

	customer.Delete("/documents/" + document.ID.String()).RequireSuccess()

	assert.Empty(t, customer.GetPackage(document.PackageID).Documents)
	assert.Zero(t, countStoredFiles(server))
}

func TestDocumentOfAReadyPackageCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	document := uploadDocument(customer, server.ReceivePackage(customer).ID)
	server.UploadApprovedInvoice(document.PackageID)
	server.AdvancePackage(document.PackageID, parcel.StatusReady)

	response := customer.Delete("/documents/" + document.ID.String())

	assert.Equal(t, "uploads_closed", response.RequireRefusal(http.StatusConflict).Code)
}

func TestInvoiceCannotBeDeletedAsADocument(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	invoice := customer.UploadInvoice(server.ReceivePackage(customer).ID)

	customer.Delete("/documents/" + invoice.ID.String()).RequireRefusal(http.StatusNotFound)

	assert.Equal(t, apptest.PDF, customer.Get(invoice.FileURL).Body)
}
