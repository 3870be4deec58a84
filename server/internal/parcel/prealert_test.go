package parcel_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func updatePreAlert(customer *apptest.Client, packageID uuid.UUID, overrides ...apptest.Fields) apptest.Response {
	return customer.Put("/pre-alerts/"+packageID.String(), apptest.BuildPreAlert(overrides...))
}

func TestPreAlertStoresTheNormalizedNumberAndItsCourier(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)

	preAlert := customer.CreatePreAlert(apptest.Fields{"trackingNumber": "1z 999 aa1 01 2345 6784"})

	assert.Equal(t, "1Z999AA10123456784", preAlert.TrackingNumber)
	assert.Equal(t, "UPS", preAlert.Courier)
	assert.Equal(t, []parcel.Status{parcel.StatusPreAlerted}, getEventStatuses(preAlert))
	assert.False(t, preAlert.NeedsInvoice)
}

func TestInvalidPreAlertNamesItsField(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	for field, value := range (apptest.Fields{
		"trackingNumber": "9.40011E+21", "store": " ", "description": "", "declaredValueUsd": 0, "origin": "UK",
	}) {
		response := customer.Post("/pre-alerts", apptest.BuildPreAlert(apptest.Fields{field: value}))

		assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, field)
	}
}

func TestRepeatedPreAlertLinksToTheFirstAndOverwritesNothing(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	for _, first := range []parcel.View{customer.CreatePreAlert(), receivePreAlerted(server, customer)} {
		response := customer.Post("/pre-alerts", apptest.BuildPreAlert(withNumberOf(first), apptest.Fields{"description": "Lamp"}))

		assert.Equal(t, first.ID.String(), response.RequireRefusal(http.StatusConflict).Details["packageId"])
		assert.Equal(t, first.Description, customer.GetPackage(first.ID).Description)
	}
}

func TestPreAlertCanBeEdited(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	preAlert := customer.CreatePreAlert()

	updatePreAlert(customer, preAlert.ID, withNumberOf(preAlert), apptest.Fields{"description": "Lamp"}).RequireSuccess()

	edited := customer.GetPackage(preAlert.ID)
	assert.Equal(t, "Lamp", edited.Description)
	assert.Len(t, edited.Events, 1)
}

func TestDeletingAPreAlertRemovesItsFiles(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	preAlert := customer.CreatePreAlert()
	customer.UploadInvoice(preAlert.ID)

	customer.Delete("/pre-alerts/" + preAlert.ID.String()).RequireSuccess()

	assert.Empty(t, listPackages(customer, ""))
	assert.Zero(t, countStoredFiles(server))
}

func TestReceivedPreAlertCannotBeEditedOrDeleted(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := receivePreAlerted(server, customer)

	for _, response := range []apptest.Response{updatePreAlert(customer, pkg.ID), customer.Delete("/pre-alerts/" + pkg.ID.String())} {
		assert.Equal(t, "pre_alert_received", response.RequireRefusal(http.StatusConflict).Code)
	}
}

func TestApprovalLocksTheValueOfAPreAlert(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	preAlert := customer.CreatePreAlert()
	server.UploadApprovedInvoice(preAlert.ID)

	response := updatePreAlert(customer, preAlert.ID, withNumberOf(preAlert), apptest.Fields{"declaredValueUsd": 5})

	assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, "declaredValueUsd")
}

func TestApprovalDoesNotFollowAPreAlertToAnotherNumber(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	preAlert := customer.CreatePreAlert()
	server.UploadApprovedInvoice(preAlert.ID)

	updatePreAlert(customer, preAlert.ID, apptest.Fields{"trackingNumber": "ZX1"}).RequireSuccess()

	assert.Equal(t, parcel.InvoiceSubmitted, customer.GetPackage(preAlert.ID).InvoiceStatus)
}

func TestLatePreAlertMergesAndKeepsTheStatusAndApprovedValue(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	server.ReviewInvoice(customer.UploadInvoice(pkg.ID).ID, apptest.Fields{"decision": "approved", "declaredValueUsd": 250}).RequireSuccess()
	server.AdvancePackage(pkg.ID, parcel.StatusInTransit)

	merged := customer.CreatePreAlert(withNumberOf(pkg), apptest.Fields{"description": "Lamp", "declaredValueUsd": 5})

	assert.Equal(t, getIDs(pkg), listPackageIDs(customer, ""))
	assert.Equal(t, "Lamp", merged.Description)
	assert.Equal(t, new(250.0), merged.DeclaredValueUSD)
	assert.Equal(t, []parcel.Status{parcel.StatusReceived, parcel.StatusInTransit}, getEventStatuses(merged))
}

func TestLatePreAlertClaimsAnUnmatchedPackage(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	unmatched := receiveUnlabeled(server)

	claimed := customer.CreatePreAlert(withNumberOf(unmatched))

	assert.Equal(t, unmatched.ID, claimed.ID)
	assert.Equal(t, *customer.User.AccountNumber, claimed.AccountNumber)
	assert.True(t, claimed.MatchedByPreAlert)
}

func TestFixingATypoMergesThePreAlertWithItsInvoice(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	mistyped := customer.CreatePreAlert()
	invoice, pkg := customer.UploadInvoice(mistyped.ID), server.ReceivePackage(customer)

	merged := apptest.Decode[parcel.View](updatePreAlert(customer, mistyped.ID, withNumberOf(pkg)))

	assert.Equal(t, getIDs(pkg), listPackageIDs(customer, ""))
	assert.Equal(t, invoice.ID, merged.Invoice.ID)
	assert.Equal(t, parcel.InvoiceSubmitted, merged.InvoiceStatus)
}

func TestMergeKeepsASecondInvoiceAsADocument(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	mistyped, pkg := customer.CreatePreAlert(), server.ReceivePackage(customer)
	preAlertInvoice, packageInvoice := customer.UploadInvoice(mistyped.ID), customer.UploadInvoice(pkg.ID)

	merged := apptest.Decode[parcel.View](updatePreAlert(customer, mistyped.ID, withNumberOf(pkg)))

	assert.Equal(t, packageInvoice.ID, merged.Invoice.ID)
	require.Len(t, merged.Documents, 1)
	assert.Equal(t, preAlertInvoice.ID, merged.Documents[0].ID)
}

func TestPreAlertNeitherGainsNorRevealsAnotherCustomersPackage(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)
	pkg := receivePreAlerted(server, owner)

	preAlert := server.RegisterCustomer().CreatePreAlert(withNumberOf(pkg))

	assert.Equal(t, parcel.StatusPreAlerted, preAlert.Status)
	assert.Equal(t, pkg, server.Staff.GetPackage(pkg.ID))
}

func TestPreAlertDoesNotClaimTheSecondBoxOfAnotherCustomer(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)
	secondBox := receiveUnlabeled(server, asAdditionalBoxOf(server.ReceivePackage(owner)))

	server.RegisterCustomer().CreatePreAlert(withNumberOf(secondBox))

	assert.Nil(t, server.Staff.GetPackage(secondBox.ID).UserID)
}

func TestPreAlertOfAReusedNumberLeavesTheDeliveredPackageAlone(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	delivered := createDeliveredPackage(server, customer)

	preAlert := customer.CreatePreAlert(withNumberOf(delivered))

	assert.Equal(t, getIDs(preAlert, delivered), listPackageIDs(customer, ""))
}
