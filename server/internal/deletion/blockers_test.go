package deletion_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func TestUndeliveredPackageBlocksTheRequestAndIsNamed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	pkg := server.ReceivePackage(customer)
	server.UploadApprovedInvoice(pkg.ID)

	for _, status := range []parcel.Status{
		parcel.StatusReceived, parcel.StatusInTransit, parcel.StatusArrived, parcel.StatusCustoms,
		parcel.StatusOnHold, parcel.StatusException, parcel.StatusReady, parcel.StatusOutForDelivery,
	} {
		server.AdvancePackage(pkg.ID, status)

		assert.Contains(t, requestDeletion(customer).RequireRefusal(http.StatusConflict).Message, pkg.TrackingNumber, "status %s", status)
	}
}

func TestPreAlertsAndDeliveredOrClosedPackagesDoNotBlock(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	customer.CreatePreAlert()
	server.AdvancePackage(server.CreateReadyPackage(customer).ID, parcel.StatusDelivered)
	createClosedPackage(server, customer)

	requestDeletion(customer).RequireSuccess()

	assert.Zero(t, listRequests(server)[0].BlockingPackageCount)
}

func TestRefusalNamesTenPackagesAndDetailsAll(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	for range 12 {
		server.ReceivePackage(customer)
	}

	refusal := requestDeletion(customer).RequireRefusal(http.StatusConflict)

	assert.Contains(t, refusal.Message, "and 2 more.")
	assert.Len(t, refusal.Details["packages"], 12)
}

func TestPackageReceivedAfterTheRequestBlocksCompletion(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	requestDeletion(customer).RequireSuccess()

	server.ReceivePackage(customer)

	completeDeletion(server, customer).RequireRefusal(http.StatusConflict)
	assert.Equal(t, 1, listRequests(server)[0].BlockingPackageCount)
}

func TestReceiptDuringCompletionIsNeverLost(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for range 10 {
		customer := server.RegisterCustomer()
		trackingNumber := customer.CreatePreAlert().TrackingNumber
		receipt := apptest.BuildReceipt(apptest.Fields{"trackingNumber": trackingNumber, "accountNumber": customer.User.AccountNumber})
		requestDeletion(customer).RequireSuccess()

		completionStatus := lo.Async(func() int { return completeDeletion(server, customer).Status })
		response := server.Admin.Post("/packages/receive", receipt)

		assert.Contains(t, []int{http.StatusNoContent, http.StatusConflict}, <-completionStatus)
		assert.Equal(t, trackingNumber, server.Staff.GetPackage(apptest.Decode[parcel.View](response).ID).TrackingNumber)
	}
}
