package delivery_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
)

func TestUpcomingDeliveriesArePagedSoonestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	later := server.BookDelivery(customer, apptest.Fields{"slotDate": "2027-01-12"})
	sooner := server.BookDelivery(customer)
	server.AdvanceDelivery(server.BookDelivery(customer).ID, delivery.ActionCancel)

	requestIDs := listRequestIDs(customer, "/delivery-requests?period=upcoming")

	assert.Equal(t, []uuid.UUID{sooner.ID, later.ID}, requestIDs)
}

func TestPastDeliveriesArePagedLatestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	later := server.BookDelivery(customer, apptest.Fields{"slotDate": "2027-01-12"})
	sooner := server.BookDelivery(customer)
	server.AdvanceDelivery(later.ID, delivery.ActionCancel)
	server.AdvanceDelivery(sooner.ID, delivery.ActionDispatch, delivery.ActionDeliver)
	server.BookDelivery(customer)

	requestIDs := listRequestIDs(customer, "/delivery-requests?period=past")

	assert.Equal(t, []uuid.UUID{later.ID, sooner.ID}, requestIDs)
}

func TestStaffSeeWhomToCall(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	request := server.Staff.GetDelivery(server.BookDelivery(customer).ID)

	assert.Equal(t, customer.User.FullName, request.Customer.FullName)
	assert.Equal(t, customer.User.Phone, request.Customer.Phone)
}

func TestAnotherCustomersDeliveryIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(server.RegisterCustomer())

	customer.Get(apptest.BuildDeliveryPath(request.ID, "")).RequireRefusal(http.StatusNotFound)
	customer.SendDeliveryAction(request.ID, delivery.ActionCancel).RequireRefusal(http.StatusNotFound)

	assert.Empty(t, listRequestIDs(customer, "/delivery-requests"))
}
