package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
)

func TestCustomerCancelsAt2359OnTheDayBefore(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)
	server.Clock.SetTime("2027-01-06T23:59:59-05:00")

	customer.SendDeliveryAction(request.ID, delivery.ActionCancel).RequireSuccess()

	assert.Equal(t, delivery.StatusCancelled, customer.GetDelivery(request.ID).Status)
}

func TestCustomerCannotCancelFromMidnightOfTheSlotDate(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)
	server.Clock.SetTime("2027-01-07T00:00:00-05:00")

	refusal := customer.SendDeliveryAction(request.ID, delivery.ActionCancel).RequireRefusal(http.StatusConflict)

	assert.Equal(t, "cancel_deadline_passed", refusal.Code)
	assert.Empty(t, customer.GetDelivery(request.ID).AllowedActions)
}

func TestStaffCancelOnTheSlotDateAndTheCustomerIsToldWhy(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)
	server.Clock.SetTime("2027-01-07T09:00:00-05:00")

	server.Staff.SendDeliveryAction(request.ID, delivery.ActionCancel, apptest.Fields{"reason": "Road flooded"}).RequireSuccess()

	latest := customer.ListNotifications()[0]
	assert.Equal(t, "Delivery cancelled", latest.Title)
	assert.Contains(t, latest.Body, "Road flooded")
}

func TestNobodyCancelsAfterDispatch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch)

	customer.SendDeliveryAction(request.ID, delivery.ActionCancel).RequireRefusal(http.StatusConflict)
	server.Staff.SendDeliveryAction(request.ID, delivery.ActionCancel).RequireRefusal(http.StatusConflict)
}

func TestCancelledPackagesCanBeBookedAgain(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	first := server.BookDelivery(customer)
	customer.SendDeliveryAction(first.ID, delivery.ActionCancel).RequireSuccess()

	second := server.BookDelivery(customer, apptest.Fields{"packageIds": first.PackageIDs})

	assert.Equal(t, first.PackageIDs, second.PackageIDs)
}

func TestOnlyOneOfASimultaneousCancelAndDispatchSucceeds(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := server.BookDelivery(server.RegisterCustomer())
	actions := []delivery.Action{delivery.ActionCancel, delivery.ActionDispatch}

	countByStatus := apptest.SendConcurrently(len(actions), func(index int) apptest.Response {
		return server.Staff.SendDeliveryAction(request.ID, actions[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countByStatus)
}
