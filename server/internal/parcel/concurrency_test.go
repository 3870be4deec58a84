package parcel_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

// Each race is repeated so that both orders, and their overlap, are likely to occur.
const raceRoundCount = 10

// raceRequests sends its requests at once, and counts the responses by status.
func raceRequests(requests ...func() apptest.Response) map[int]int {
	return apptest.SendConcurrently(len(requests), func(index int) apptest.Response { return requests[index]() })
}

func TestTwoClerksScanningOneBoxMakeOnePackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for range raceRoundCount {
		label := apptest.Fields{"trackingNumber": apptest.NewTrackingNumber()}

		countByStatus := raceRequests(
			func() apptest.Response { return sendReceipt(server.Staff, label) },
			func() apptest.Response { return sendReceipt(server.Admin, label) },
		)

		require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, countByStatus)
	}
	assert.Len(t, listPackages(server.Staff, ""), raceRoundCount)
}

func TestPreAlertRacingItsReceiptMakesOnePackage(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	for range raceRoundCount {
		trackingNumber := apptest.NewTrackingNumber()
		label := apptest.Fields{"trackingNumber": trackingNumber}

		countByStatus := raceRequests(
			func() apptest.Response { return customer.Post("/pre-alerts", apptest.BuildPreAlert(label)) },
			func() apptest.Response { return sendReceipt(server.Staff, label) },
		)

		require.Equal(t, map[int]int{http.StatusCreated: 2}, countByStatus)
		packages := listPackages(server.Staff, "trackingNumber="+trackingNumber)
		require.Len(t, packages, 1)
		assert.Equal(t, parcel.StatusReceived, packages[0].Status)
		assert.Equal(t, "Running shoes", packages[0].Description)
	}
}

func TestPreAlertRacingAnAssignmentDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	for range raceRoundCount {
		pkg := receiveUnlabeled(server)

		countByStatus := raceRequests(
			func() apptest.Response { return sendCorrection(server, pkg.ID, withOwner(customer)) },
			func() apptest.Response { return customer.Post("/pre-alerts", apptest.BuildPreAlert(withNumberOf(pkg))) },
		)

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusCreated: 1}, countByStatus)
		assert.Equal(t, "Running shoes", customer.GetPackage(pkg.ID).Description)
	}
}

func TestPreAlertsThatSwapNumbersDoNotDeadlock(t *testing.T) {
	t.Parallel()
	server, first := startServer(t)
	second := server.RegisterCustomer()
	for range raceRoundCount {
		firstPreAlert, secondPreAlert := first.CreatePreAlert(), second.CreatePreAlert()

		countByStatus := raceRequests(
			func() apptest.Response { return updatePreAlert(first, firstPreAlert.ID, withNumberOf(secondPreAlert)) },
			func() apptest.Response { return updatePreAlert(second, secondPreAlert.ID, withNumberOf(firstPreAlert)) },
		)

		require.Equal(t, map[int]int{http.StatusOK: 2}, countByStatus)
	}
}

func TestReviewRacingAReplacementNeverApprovesTheUnseenFile(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	for range raceRoundCount {
		seenInvoice := customer.UploadInvoice(pkg.ID)

		raceRequests(
			func() apptest.Response { return server.ReviewInvoice(seenInvoice.ID, approval) },
			func() apptest.Response { return sendFile(customer, pkg.ID, "/invoice", apptest.JPEG) },
		)

		current := customer.GetPackage(pkg.ID)
		require.NotEqual(t, seenInvoice.ID, current.Invoice.ID)
		require.Equal(t, parcel.InvoiceSubmitted, current.InvoiceStatus)
	}
}

func TestConcurrentBatchesWriteOneEvent(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	batch := apptest.Fields{"packageIds": getIDs(pkg), "status": parcel.StatusInTransit}

	countByStatus := apptest.SendConcurrently(4, func(int) apptest.Response { return server.Staff.Post("/packages/batch-status", batch) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, countByStatus)
	assert.Equal(t, []parcel.Status{parcel.StatusReceived, parcel.StatusInTransit}, getEventStatuses(customer.GetPackage(pkg.ID)))
}

func TestReceiptRacingADeletionEitherBlocksItOrIsUnmatched(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for range raceRoundCount {
		customer := server.RegisterCustomer()
		customer.Post("/me/deletion-request", nil).RequireSuccess()
		trackingNumber := apptest.NewTrackingNumber()
		label := apptest.Fields{"trackingNumber": trackingNumber, "accountNumber": customer.User.AccountNumber}
		completionPath := "/deletion-requests/" + customer.User.ID.String() + "/complete"

		countByStatus := raceRequests(
			func() apptest.Response { return sendReceipt(server.Staff, label) },
			func() apptest.Response { return server.Admin.Post(completionPath, nil) },
		)

		require.Equal(t, 1, countByStatus[http.StatusCreated])
		deletionCount := countByStatus[http.StatusNoContent]
		assert.Len(t, listPackages(server.Staff, "queue=unmatched&trackingNumber="+trackingNumber), deletionCount)
	}
}
