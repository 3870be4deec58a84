package parcel_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func getFailureCodes(result parcel.BatchResult) []string {
	return lo.Map(result.Failures, func(failure parcel.Failure, _ int) string { return failure.Code })
}

func sendBatch(server *apptest.Server, packageIDs []uuid.UUID, status parcel.Status) apptest.Response {
	return server.Staff.Post("/packages/batch-status", apptest.Fields{"packageIds": packageIDs, "status": status})
}

func TestBatchAppliesValidTransitionsAndReportsEachRefusal(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	approved, rejected := server.ReceivePackage(customer), server.ReceivePackage(customer)
	server.UploadApprovedInvoice(approved.ID)
	uploadRejectedInvoice(server, rejected.ID)
	packageIDs := append(getIDs(approved, approved, rejected, customer.CreatePreAlert()), uuid.New())

	result := apptest.Decode[parcel.BatchResult](sendBatch(server, packageIDs, parcel.StatusReady))

	assert.Equal(t, getIDs(approved), result.UpdatedIDs)
	assert.Equal(t, []string{"invoice_not_approved", "not_received", "not_found"}, getFailureCodes(result))
	assert.Equal(t, "Invoice not approved", result.Failures[0].Message)
}

func TestBatchSelectsEitherOneToFiveThousandPackagesOrAManifest(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for _, batch := range []apptest.Fields{
		{"status": "in_transit"},
		{"status": "in_transit", "packageIds": make([]uuid.UUID, 5001)},
		{"status": "in_transit", "packageIds": make([]uuid.UUID, 1), "manifestId": uuid.New()},
	} {
		response := server.Staff.Post("/packages/batch-status", batch)

		assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, "packageIds")
	}
}

func TestBatchOfAnUnknownManifestIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	response := server.Staff.Post("/packages/batch-status", apptest.Fields{"manifestId": uuid.New(), "status": "in_transit"})

	assert.Equal(t, "We couldn’t find this manifest.", response.RequireRefusal(http.StatusNotFound).Message)
}

func listStatusOptions(staff *apptest.Client, packages ...parcel.View) []parcel.StatusOption {
	response := staff.Post("/packages/status-options", apptest.Fields{"packageIds": getIDs(packages...)})
	return apptest.Decode[parcel.StatusOptions](response).Options
}

func TestStatusOptionsCountWhatWouldMoveAndWhatTheInvoiceHolds(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	inCustoms, ready := server.ReceivePackage(customer), server.CreateReadyPackage(customer)
	server.AdvancePackage(inCustoms.ID, parcel.StatusCustoms)

	assert.Equal(t, []parcel.StatusOption{
		{Status: parcel.StatusReady, InvoiceHoldCount: 1},
		{Status: parcel.StatusOutForDelivery, EligibleCount: 1},
		{Status: parcel.StatusDelivered, EligibleCount: 1, RequiresRecipientName: true},
		{Status: parcel.StatusOnHold, EligibleCount: 2},
		{Status: parcel.StatusException, EligibleCount: 2},
	}, listStatusOptions(server.Staff, inCustoms, ready))
}

func TestStatusOptionsOfferAnEarlierStatusOnlyToAdmins(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	server.AdvancePackage(pkg.ID, parcel.StatusInTransit, parcel.StatusOnHold)

	assert.Equal(t, parcel.StatusOption{Status: parcel.StatusInTransit, EligibleCount: 1}, listStatusOptions(server.Staff, pkg)[0])
	assert.Equal(t, parcel.StatusOption{Status: parcel.StatusReceived, EligibleCount: 1, RequiresNote: true}, listStatusOptions(server.Admin, pkg)[0])
}
