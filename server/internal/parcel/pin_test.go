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

func sendPin(customer *apptest.Client, packageID uuid.UUID) apptest.Response {
	return customer.Put(apptest.BuildPackagePath(packageID, "/pin"), nil)
}

func createPinnedPackage(customer *apptest.Client) parcel.View {
	return apptest.Decode[parcel.View](sendPin(customer, customer.CreatePreAlert().ID))
}

func reorderPins(customer *apptest.Client, packages ...parcel.View) apptest.Response {
	return customer.Put("/packages/pinned-order", apptest.Fields{"packageIds": getIDs(packages...)})
}

func TestPinningAgainKeepsThePosition(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	first, second := createPinnedPackage(customer), createPinnedPackage(customer)

	sendPin(customer, first.ID).RequireSuccess()

	assert.Equal(t, getIDs(first, second), listPackageIDs(customer, "pinned=true"))
}

func TestUnpinnedPackageReturnsToTheUnpinnedList(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	first, second := createPinnedPackage(customer), createPinnedPackage(customer)

	customer.Delete(apptest.BuildPackagePath(first.ID, "/pin")).RequireSuccess()

	assert.Equal(t, getIDs(second), listPackageIDs(customer, "pinned=true"))
	assert.Equal(t, getIDs(first), listPackageIDs(customer, "pinned=false"))
}

func TestReorderingSomePinsLeavesTheOthersInPosition(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	first, second, third := createPinnedPackage(customer), createPinnedPackage(customer), createPinnedPackage(customer)

	reorderPins(customer, third, first).RequireSuccess()

	assert.Equal(t, getIDs(third, second, first), listPackageIDs(customer, "pinned=true"))
}

func TestReorderingWithAnUnpinnedPackageChangesNothing(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	first, second := createPinnedPackage(customer), createPinnedPackage(customer)

	reorderPins(customer, second, first, customer.CreatePreAlert()).RequireRefusal(http.StatusNotFound)

	assert.Equal(t, getIDs(first, second), listPackageIDs(customer, "pinned=true"))
}

func TestConcurrentPinsTakeDistinctPositions(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	packages := lo.Times(8, func(int) parcel.View { return customer.CreatePreAlert() })

	apptest.SendConcurrently(len(packages), func(index int) apptest.Response { return sendPin(customer, packages[index].ID) })

	positions := lo.Map(listPackages(customer, "pinned=true"), func(pkg parcel.View, _ int) int { return *pkg.PinnedOrder })
	assert.Equal(t, lo.RangeFrom(1, len(packages)), positions)
}
