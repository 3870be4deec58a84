package delivery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/parcel"
)

func TestConfirmSchedulesTheRequestAndNotifiesTheCustomer(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)

	server.AdvanceDelivery(request.ID, delivery.ActionConfirm)

	assert.Equal(t, delivery.StatusScheduled, customer.GetDelivery(request.ID).Status)
	assert.Equal(t, "Thu 7 Jan, afternoon · Home", customer.ListNotifications()[0].Body)
}

func TestDispatchMovesEveryPackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := bookTwoPackages(server, customer)

	server.AdvanceDelivery(request.ID, delivery.ActionDispatch)

	for _, packageID := range request.PackageIDs {
		assert.Equal(t, parcel.StatusOutForDelivery, customer.GetPackage(packageID).Status)
	}
}

func TestDeliverRecordsTheRecipientOnTheRequestAndThePackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch)

	server.Staff.SendDeliveryAction(request.ID, delivery.ActionDeliver, apptest.Fields{"recipientName": "Miss Pat"}).RequireSuccess()

	assert.Equal(t, "Miss Pat", customer.GetDelivery(request.ID).RecipientName)
	assert.Equal(t, "Miss Pat", customer.GetPackage(request.PackageIDs[0]).RecipientName)
}

func TestDeliverNeedsARecipientAndFailNeedsAReason(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := server.BookDelivery(server.RegisterCustomer())
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch)

	for action, field := range map[delivery.Action]string{delivery.ActionDeliver: "recipientName", delivery.ActionFail: "reason"} {
		response := server.Staff.SendDeliveryAction(request.ID, action, apptest.Fields{field: " "})

		assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, field)
	}
}

func TestFailHoldsThePackageWithTheReason(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)

	server.AdvanceDelivery(request.ID, delivery.ActionDispatch, delivery.ActionFail)

	pkg := customer.GetPackage(request.PackageIDs[0])
	assert.Equal(t, parcel.StatusOnHold, pkg.Status)
	assert.Equal(t, parcel.StatusReady, pkg.MainStatus)
	assert.Equal(t, "Delivery failed: Nobody home", lo.LastOrEmpty(pkg.Events).Note)
}

func TestFailedThenBackAtBranchThenBookedAgainThenDelivered(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	first := server.BookDelivery(customer)
	server.AdvanceDelivery(first.ID, delivery.ActionDispatch, delivery.ActionFail, delivery.ActionReturn)

	second := server.BookDelivery(customer, apptest.Fields{"packageIds": first.PackageIDs})
	server.AdvanceDelivery(second.ID, delivery.ActionConfirm, delivery.ActionDispatch, delivery.ActionDeliver)

	assert.Equal(t, delivery.StatusFailed, customer.GetDelivery(first.ID).Status)
	assert.Equal(t, delivery.StatusDelivered, customer.GetDelivery(second.ID).Status)
	assert.Equal(t, parcel.StatusDelivered, customer.GetPackage(first.PackageIDs[0]).Status)
}

func TestBackAtBranchLeavesALaterHoldInPlace(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch, delivery.ActionFail)
	server.Clock.AdvanceTime(time.Hour)
	server.AdvancePackage(request.PackageIDs[0], parcel.StatusReady, parcel.StatusOnHold)

	server.AdvanceDelivery(request.ID, delivery.ActionReturn)

	assert.Equal(t, parcel.StatusOnHold, customer.GetPackage(request.PackageIDs[0]).Status)
}

func TestStaffAreOfferedTheActionsOfEachState(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := server.BookDelivery(server.RegisterCustomer())
	steps := []struct {
		action   delivery.Action
		expected []delivery.Action
	}{
		{delivery.ActionConfirm, []delivery.Action{delivery.ActionDispatch, delivery.ActionCancel}},
		{delivery.ActionDispatch, []delivery.Action{delivery.ActionDeliver, delivery.ActionFail}},
		{delivery.ActionFail, []delivery.Action{delivery.ActionReturn}},
		{delivery.ActionReturn, []delivery.Action{}},
	}

	for _, step := range steps {
		server.AdvanceDelivery(request.ID, step.action)

		assert.Equal(t, step.expected, server.Staff.GetDelivery(request.ID).AllowedActions, "after %s", step.action)
	}
}

func TestRepeatedActionIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := server.BookDelivery(server.RegisterCustomer())

	for _, action := range []delivery.Action{delivery.ActionConfirm, delivery.ActionDispatch, delivery.ActionFail, delivery.ActionReturn} {
		server.AdvanceDelivery(request.ID, action)

		server.Staff.SendDeliveryAction(request.ID, action).RequireRefusal(http.StatusConflict)
	}
}

func TestCustomerCanOnlyCancel(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	request := server.BookDelivery(customer)

	assert.Equal(t, []delivery.Action{delivery.ActionCancel}, request.AllowedActions)
	customer.SendDeliveryAction(request.ID, delivery.ActionDispatch).RequireRefusal(http.StatusForbidden)
}
