package manifest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/manifest"
	"swallowtail/server/internal/parcel"
)

func listManifestIDs(server *apptest.Server, query string) []uuid.UUID {
	views := apptest.ListAllPages[manifest.View](server.Staff, "/manifests?"+query)
	return lo.Map(views, func(view manifest.View, _ int) uuid.UUID { return view.ID })
}

func TestInvalidManifestNamesItsField(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	createManifest(server, apptest.Fields{"reference": "AIR-0108"})
	for field, value := range (apptest.Fields{"reference": "air-0108", "expectedArrivalDate": "2027-01-07", "mode": "rail"}) {
		response := server.Staff.Post("/manifests", buildManifest(apptest.Fields{field: value}))

		assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, field)
	}
}

func TestManifestTotalsItsPackages(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID, packageIDs := createLoadedManifest(server, 3)
	invoice := server.Staff.UploadInvoice(packageIDs[0])
	server.ReviewInvoice(invoice.ID, apptest.Fields{"decision": "approved", "declaredValueUsd": 45.5}).RequireSuccess()

	view := getManifest(server, manifestID)

	assert.Equal(t, 3, view.PackageCount)
	assert.Equal(t, 2, view.UnapprovedInvoiceCount)
	assert.InDelta(t, 9.6, view.TotalWeightLb, 0)
	assert.InDelta(t, 45.5, view.TotalValueUSD, 0)
}

func TestCustomerSeesTheCurrentExpectedArrivalUntilArrival(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	pkg, manifestID := server.ReceivePackage(customer), createManifest(server)
	addPackages(server, manifestID, apptest.Fields{"allWaiting": true})

	server.Staff.Put(buildPath(manifestID, ""), buildManifest(apptest.Fields{"expectedArrivalDate": "2027-01-12"})).RequireSuccess()
	assert.Equal(t, new(calendar.Date("2027-01-12")), customer.GetPackage(pkg.ID).ExpectedArrivalDate)

	changeManifestStatus(server, manifestID, parcel.StatusArrived)
	assert.Nil(t, customer.GetPackage(pkg.ID).ExpectedArrivalDate)
}

func TestRouteOfALoadedManifestIsFixed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID, _ := createLoadedManifest(server, 1)

	response := server.Staff.Put(buildPath(manifestID, ""), buildManifest(apptest.Fields{"mode": "sea"}))

	assert.Equal(t, "manifest_not_empty", response.RequireRefusal(http.StatusConflict).Code)
}

func TestOnlyAnEmptyManifestCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	loadedID, _ := createLoadedManifest(server, 1)

	server.Staff.Delete(buildPath(createManifest(server), "")).RequireSuccess()
	server.Staff.Delete(buildPath(loadedID, "")).RequireRefusal(http.StatusConflict)

	assert.Equal(t, []uuid.UUID{loadedID}, listManifestIDs(server, "open=false"))
}

func TestManifestsPageNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	first, second, third := createManifest(server), createManifest(server), createManifest(server)

	assert.Equal(t, []uuid.UUID{third, second, first}, listManifestIDs(server, "open=false"))
	assert.Equal(t, []uuid.UUID{third, second, first}, listManifestIDs(server, "open=true"))
}

func TestManifestIsOpenUntilItsPackagesAreReady(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	openID, _ := createLoadedManifest(server, 1)
	clearedID, packageIDs := createLoadedManifest(server, 1)
	server.UploadApprovedInvoice(packageIDs[0])

	changeManifestStatus(server, clearedID, parcel.StatusReady)

	assert.Equal(t, []uuid.UUID{openID}, listManifestIDs(server, "open=true"))
}

func TestBatchByManifestReportsHeldPackagesAndLeavesThem(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID, packageIDs := createLoadedManifest(server, 2)
	server.AdvancePackage(packageIDs[0], parcel.StatusOnHold)

	result := changeManifestStatus(server, manifestID, parcel.StatusInTransit)

	assert.Equal(t, packageIDs[1:], result.UpdatedIDs)
	assert.Equal(t, map[uuid.UUID]string{packageIDs[0]: "side_state"}, getFailureCodes(result))
	assert.Equal(t, parcel.StatusOnHold, server.Staff.GetPackage(packageIDs[0]).Status)
}

func TestManifestDepartsEvenIfMostOfItsPackagesAreHeld(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID, packageIDs := createLoadedManifest(server, 3)
	server.AdvancePackage(packageIDs[0], parcel.StatusOnHold)
	server.AdvancePackage(packageIDs[1], parcel.StatusException)

	changeManifestStatus(server, manifestID, parcel.StatusInTransit)

	view := getManifest(server, manifestID)
	assert.Equal(t, parcel.StatusInTransit, view.Status)
	assert.True(t, view.HasDeparted)
}

func TestManifestThatIsHeldWholeKeepsItsStatus(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID, _ := createLoadedManifest(server, 1)
	changeManifestStatus(server, manifestID, parcel.StatusCustoms)

	changeManifestStatus(server, manifestID, parcel.StatusOnHold)

	assert.Equal(t, parcel.StatusCustoms, getManifest(server, manifestID).Status)
}
