package delivery_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/parcel"
)

func TestBatchRefusesToMoveADispatchedPackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := server.BookDelivery(server.RegisterCustomer())
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch)

	for _, status := range []parcel.Status{parcel.StatusOutForDelivery, parcel.StatusDelivered} {
		result := server.Staff.ChangeStatus(request.PackageIDs[0], status, apptest.Fields{"recipientName": "M. Grant"})

		assert.Equal(t, "on_dispatched_delivery", lo.FirstOrEmpty(result.Failures).Code, "status %s", status)
	}
}

func TestHeldOrCollectedPackageLeavesItsRequest(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	for _, status := range []parcel.Status{parcel.StatusOnHold, parcel.StatusException, parcel.StatusDelivered} {
		request := bookTwoPackages(server, customer)

		server.AdvancePackage(request.PackageIDs[0], status)

		updated := customer.GetDelivery(request.ID)
		assert.Equal(t, request.PackageIDs[1:], updated.PackageIDs, "status %s", status)
		assert.Equal(t, delivery.StatusRequested, updated.Status, "status %s", status)
	}
}

func TestRequestIsCancelledWhenItsLastPackageIsCollected(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)

	server.AdvancePackage(request.PackageIDs[0], parcel.StatusDelivered)

	assert.Equal(t, delivery.StatusCancelled, customer.GetDelivery(request.ID).Status)
}

func TestRequestIsCancelledWhenSimultaneousBatchesEmptyIt(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := bookTwoPackages(server, customer)

	apptest.SendConcurrently(2, func(index int) apptest.Response {
		return server.Staff.Post("/packages/batch-status", apptest.Fields{"packageIds": request.PackageIDs[index : index+1], "status": "on_hold"})
	})

	assert.Equal(t, delivery.StatusCancelled, customer.GetDelivery(request.ID).Status)
}

func TestPackageLostOnTheRoadIsNotDeliveredWithItsRequest(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := bookTwoPackages(server, customer)
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch)
	server.AdvancePackage(request.PackageIDs[0], parcel.StatusException)

	server.AdvanceDelivery(request.ID, delivery.ActionDeliver)

	assert.Equal(t, parcel.StatusException, customer.GetPackage(request.PackageIDs[0]).Status)
	assert.Equal(t, parcel.StatusDelivered, customer.GetPackage(request.PackageIDs[1]).Status)
}

func TestPackageOfAFailedDeliveryCanBeCollectedAtTheBranch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch, delivery.ActionFail)

	server.AdvancePackage(request.PackageIDs[0], parcel.StatusDelivered)
	server.AdvanceDelivery(request.ID, delivery.ActionReturn)

	assert.Equal(t, parcel.StatusDelivered, customer.GetPackage(request.PackageIDs[0]).Status)
}
