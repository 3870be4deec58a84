package parcel_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

var approval = apptest.Fields{"decision": "approved"}

func TestUploadSubmitsTheInvoiceWithItsDescriptionAndValue(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	form := apptest.Fields{"file": apptest.PDF, "description": "Lamp", "declaredValueUsd": 42.5}

	customer.PostMultipart(apptest.BuildPackagePath(pkg.ID, "/invoice"), form).RequireSuccess()

	pkg = customer.GetPackage(pkg.ID)
	assert.Equal(t, parcel.InvoiceSubmitted, pkg.InvoiceStatus)
	assert.False(t, pkg.NeedsInvoice)
	assert.Equal(t, "Lamp", pkg.Description)
	assert.Equal(t, new(42.5), pkg.DeclaredValueUSD)
}

func TestInvoiceIsServedWithTheTypeOfItsBytes(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	invoice := apptest.Decode[parcel.Document](sendFile(customer, server.ReceivePackage(customer).ID, "/invoice", apptest.JPEG))

	response := customer.Get(invoice.FileURL)

	assert.Equal(t, apptest.JPEG, response.Body)
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
}

func TestReplacingAnApprovedInvoiceNeedsANewReview(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	server.UploadApprovedInvoice(pkg.ID)

	replacement := customer.UploadInvoice(pkg.ID)

	pkg = customer.GetPackage(pkg.ID)
	assert.Equal(t, parcel.InvoiceSubmitted, pkg.InvoiceStatus)
	assert.Equal(t, replacement.ID, pkg.Invoice.ID)
	assert.Equal(t, 1, countStoredFiles(server))
}

func TestBadFileGetsItsOwnMessageAndKeepsThePreviousInvoice(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := customer.GetPackage(customer.UploadInvoice(server.ReceivePackage(customer).ID).PackageID)
	for _, testCase := range []struct {
		content         []byte
		expectedStatus  int
		expectedMessage string
	}{
		{slices.Concat(apptest.PDF, make([]byte, 12<<20)), http.StatusRequestEntityTooLarge, "This file is larger than 10 MB."},
		{[]byte{}, http.StatusUnprocessableEntity, "This file is empty."},
		{[]byte("<html>named upload.pdf</html>"), http.StatusUnsupportedMediaType, "This file isn’t a JPEG, PNG or PDF."},
	} {
		refusal := sendFile(customer, pkg.ID, "/invoice", testCase.content).RequireRefusal(testCase.expectedStatus)

		assert.Contains(t, refusal.Message, testCase.expectedMessage)
		assertInvoiceIntact(t, server, customer, pkg)
	}
}

func TestInterruptedUploadKeepsThePreviousInvoice(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := customer.GetPackage(customer.UploadInvoice(server.ReceivePackage(customer).ID).PackageID)
	truncatedBody := strings.NewReader("--end\r\nContent-Disposition: form-data; name=file; filename=new.pdf\r\n\r\n%PDF-1.7\nfirst half")

	response := customer.SendRequest(http.MethodPost, apptest.BuildPackagePath(pkg.ID, "/invoice"), "multipart/form-data; boundary=end", truncatedBody)

	assert.Equal(t, "The upload was interrupted. Try again.", response.RequireRefusal(http.StatusBadRequest).Message)
	assertInvoiceIntact(t, server, customer, pkg)
}

func assertInvoiceIntact(t *testing.T, server *apptest.Server, customer *apptest.Client, expected parcel.View) {
	t.Helper()
	assert.Equal(t, expected, customer.GetPackage(expected.ID))
	assert.Equal(t, apptest.PDF, customer.Get(expected.Invoice.FileURL).Body)
	assert.Equal(t, 1, countStoredFiles(server))
}

func TestUploadIsRefusedWithItsCauseAndStoresNothing(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	closed := server.ReceivePackage(customer)
	closePackage(server, closed.ID)
	for expectedCode, pkg := range map[string]parcel.View{
		"uploads_closed": server.CreateReadyPackage(customer), "package_closed": closed, "unmatched": receiveUnlabeled(server),
	} {
		fileCount := countStoredFiles(server)

		refusal := sendFile(server.Staff, pkg.ID, "/invoice", apptest.PDF).RequireRefusal(http.StatusConflict)

		assert.Equal(t, expectedCode, refusal.Code)
		assert.False(t, server.Staff.GetPackage(pkg.ID).AcceptsUploads)
		assert.Equal(t, fileCount, countStoredFiles(server))
	}
}

func TestReviewerCanCorrectTheDeclaredValue(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	invoice := customer.UploadInvoice(receivePreAlerted(server, customer).ID)

	pkg := apptest.Decode[parcel.View](server.ReviewInvoice(invoice.ID, apptest.Fields{"decision": "approved", "declaredValueUsd": 120}))

	assert.Equal(t, parcel.InvoiceApproved, pkg.InvoiceStatus)
	assert.Equal(t, new(120.0), pkg.DeclaredValueUSD)
}

func TestRejectionRequiresAReason(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	invoice := customer.UploadInvoice(server.ReceivePackage(customer).ID)

	response := server.ReviewInvoice(invoice.ID, apptest.Fields{"decision": "rejected", "reason": " "})

	assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, "reason")
}

func TestRejectionTellsTheCustomerWhy(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	uploadRejectedInvoice(server, pkg.ID)

	pkg = customer.GetPackage(pkg.ID)
	assert.True(t, pkg.NeedsInvoice)
	assert.Equal(t, "Too blurry", pkg.InvoiceRejectReason)
	assert.Equal(t, "Invoice needed", listNotificationTitles(customer)[0])
}

func TestUploadAfterARejectionClearsItsReason(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	uploadRejectedInvoice(server, pkg.ID)

	customer.UploadInvoice(pkg.ID)

	assert.Equal(t, parcel.InvoiceState{InvoiceStatus: parcel.InvoiceSubmitted}, customer.GetPackage(pkg.ID).InvoiceState)
}

func TestOnlyTheCurrentSubmittedInvoiceOfAnOpenPackageCanBeReviewed(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg, closed := server.ReceivePackage(customer), server.ReceivePackage(customer)
	replaced, reviewed, ofClosed := customer.UploadInvoice(pkg.ID), customer.UploadInvoice(pkg.ID), customer.UploadInvoice(closed.ID)
	server.ReviewInvoice(reviewed.ID, approval).RequireSuccess()
	closePackage(server, closed.ID)

	for expectedCode, invoice := range map[string]parcel.Document{
		"invoice_replaced": replaced, "invoice_reviewed": reviewed, "package_closed": ofClosed,
	} {
		assert.Equal(t, expectedCode, server.ReviewInvoice(invoice.ID, approval).RequireRefusal(http.StatusConflict).Code)
	}
}

func TestReviewQueuePagesOldestInvoiceFirst(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	first, second, third := server.ReceivePackage(customer), server.ReceivePackage(customer), server.ReceivePackage(customer)
	server.UploadApprovedInvoice(server.ReceivePackage(customer).ID)
	for _, packageID := range getIDs(first, third, second, first) {
		server.Clock.AdvanceTime(time.Minute)
		customer.UploadInvoice(packageID)
	}

	queue := apptest.ListAllPages[parcel.View](server.Staff, "/invoices")

	assert.Equal(t, getIDs(third, second, first), getIDs(queue...))
}
