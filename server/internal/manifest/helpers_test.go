package manifest_test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/manifest"
	"swallowtail/server/internal/parcel"
)

func buildManifest(overrides ...apptest.Fields) apptest.Fields {
	return apptest.MergeFields(apptest.Fields{
		"reference": uuid.NewString(), "origin": "USA", "mode": "air",
		"departureDate": "2027-01-08", "expectedArrivalDate": "2027-01-09",
	}, overrides)
}

func buildPath(manifestID uuid.UUID, suffix string) string {
	return "/manifests/" + manifestID.String() + suffix
}

func createManifest(server *apptest.Server, overrides ...apptest.Fields) uuid.UUID {
	return apptest.Decode[manifest.View](server.Staff.Post("/manifests", buildManifest(overrides...))).ID
}

func getManifest(server *apptest.Server, manifestID uuid.UUID) manifest.View {
	return apptest.Decode[manifest.View](server.Staff.Get(buildPath(manifestID, "")))
}

func addPackages(server *apptest.Server, manifestID uuid.UUID, selection apptest.Fields) parcel.BatchResult {
	return apptest.Decode[parcel.BatchResult](server.Staff.Post(buildPath(manifestID, "/packages"), selection))
}

// createLoadedManifest returns an air manifest with packageCount packages of one new customer.
func createLoadedManifest(server *apptest.Server, packageCount int) (manifestID uuid.UUID, packageIDs []uuid.UUID) {
	customer := server.RegisterCustomer()
	packageIDs = lo.Times(packageCount, func(int) uuid.UUID { return server.ReceivePackage(customer).ID })
	manifestID = createManifest(server)
	addPackages(server, manifestID, apptest.Fields{"packageIds": packageIDs})
	return manifestID, packageIDs
}

func changeManifestStatus(server *apptest.Server, manifestID uuid.UUID, status parcel.Status) parcel.BatchResult {
	batch := apptest.Fields{"manifestId": manifestID, "status": status}
	return apptest.Decode[parcel.BatchResult](server.Staff.Post("/packages/batch-status", batch))
}

func getFailureCodes(result parcel.BatchResult) map[uuid.UUID]string {
	return lo.SliceToMap(result.Failures, func(failure parcel.Failure) (uuid.UUID, string) { return failure.PackageID, failure.Code })
}
