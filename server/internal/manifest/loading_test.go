package manifest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func TestAllWaitingAddsOnlyFreePackagesOfTheRoute(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	createLoadedManifest(server, 1)
	waiting, manifestID := server.ReceivePackage(customer), createManifest(server)
	server.ReceivePackage(customer, apptest.Fields{"origin": "CN"})
	server.AdvancePackage(server.ReceivePackage(customer).ID, parcel.StatusOnHold)
	customer.CreatePreAlert()
	require.Equal(t, new(1), getManifest(server, manifestID).WaitingPackageCount)

	result := addPackages(server, manifestID, apptest.Fields{"allWaiting": true})

	assert.Equal(t, []uuid.UUID{waiting.ID}, result.UpdatedIDs)
	assert.Empty(t, result.Failures)
}

func TestScannedBarcodeAddsItsPackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	pkg := server.ReceivePackage(server.RegisterCustomer(), apptest.Fields{"trackingNumber": "779017972697"})

	result := addPackages(server, createManifest(server), apptest.Fields{"trackingNumber": "1001921334250001000300779017972697"})

	assert.Equal(t, []uuid.UUID{pkg.ID}, result.UpdatedIDs)
}

func TestScanOfANumberThatWasNotReceivedIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	preAlert := server.RegisterCustomer().CreatePreAlert()

	response := server.Staff.Post(buildPath(createManifest(server), "/packages"), apptest.Fields{"trackingNumber": preAlert.TrackingNumber})

	assert.Equal(t, "No package has been received under this number.", response.RequireRefusal(http.StatusNotFound).Message)
}

func TestAddingAPackageAgainChangesNothing(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID, packageIDs := createLoadedManifest(server, 1)

	assert.Equal(t, parcel.NewBatchResult(), addPackages(server, manifestID, apptest.Fields{"packageIds": packageIDs}))
}

func TestSelectionReportsWhyEachPackageWasNotAdded(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	_, loadedIDs := createLoadedManifest(server, 1)
	held, shipped := server.ReceivePackage(customer), server.ReceivePackage(customer)
	server.AdvancePackage(held.ID, parcel.StatusOnHold)
	server.AdvancePackage(shipped.ID, parcel.StatusInTransit)
	fromChina := server.ReceivePackage(customer, apptest.Fields{"origin": "CN"})
	expectedCodes := map[uuid.UUID]string{
		loadedIDs[0]: "on_other_manifest", held.ID: "side_state", shipped.ID: "left_warehouse",
		fromChina.ID: "other_route", customer.CreatePreAlert().ID: "not_received", uuid.New(): "not_found",
	}

	result := addPackages(server, createManifest(server), apptest.Fields{"packageIds": lo.Keys(expectedCodes)})

	assert.Equal(t, expectedCodes, getFailureCodes(result))
}

func TestRemovedPackageWaitsForAManifestAgain(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID, packageIDs := createLoadedManifest(server, 1)

	server.Staff.Delete(buildPath(manifestID, "/packages/"+packageIDs[0].String())).RequireSuccess()

	view := getManifest(server, manifestID)
	assert.Zero(t, view.PackageCount)
	assert.Equal(t, new(1), view.WaitingPackageCount)
}

func TestPackagesOfADepartedManifestAreFixed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	manifestID, packageIDs := createLoadedManifest(server, 1)
	changeManifestStatus(server, manifestID, parcel.StatusInTransit)

	addition := server.Staff.Post(buildPath(manifestID, "/packages"), apptest.Fields{"allWaiting": true})
	removal := server.Staff.Delete(buildPath(manifestID, "/packages/"+packageIDs[0].String()))

	assert.Equal(t, "manifest_departed", addition.RequireRefusal(http.StatusConflict).Code)
	assert.Equal(t, "left_warehouse", removal.RequireRefusal(http.StatusConflict).Code)
}

func TestRouteOfALoadedPackageCannotBeCorrected(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	_, packageIDs := createLoadedManifest(server, 1)

	response := server.Staff.Post(apptest.BuildPackagePath(packageIDs[0], "/corrections"), apptest.Fields{"origin": "CN"})

	assert.Equal(t, "on_manifest", response.RequireRefusal(http.StatusConflict).Code)
}
