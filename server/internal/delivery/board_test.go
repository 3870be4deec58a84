package delivery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
)

func TestBoardSplitsRequestsByTheDateInJamaica(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	overdue := server.BookDelivery(customer, apptest.Fields{"slotDate": "2027-01-07"})
	today := server.BookDelivery(customer, apptest.Fields{"slotDate": "2027-01-08"})
	upcoming := server.BookDelivery(customer, apptest.Fields{"slotDate": "2027-01-11"})

	server.Clock.SetTime("2027-01-08T23:59:00-05:00")

	assert.Equal(t, []uuid.UUID{overdue.ID}, listRequestIDs(server.Staff, "/delivery-board?view=overdue"))
	assert.Equal(t, []uuid.UUID{today.ID}, listRequestIDs(server.Staff, "/delivery-board"))
	assert.Equal(t, []uuid.UUID{upcoming.ID}, listRequestIDs(server.Staff, "/delivery-board?view=upcoming"))
}

func TestBoardCountsEveryTabWithoutCancelledRequests(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.BookDelivery(customer)
	server.AdvanceDelivery(server.BookDelivery(customer).ID, delivery.ActionCancel)

	board := apptest.Decode[delivery.Board](server.Staff.Get("/delivery-board"))

	assert.Equal(t, delivery.BoardCounts{Upcoming: 1}, board.Counts)
}

func TestBoardIsPagedByWindowThenParish(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	kingstonAddressID := customer.CreateAddress(apptest.Fields{"parish": "Kingston"}).ID
	third := server.BookDelivery(customer, apptest.Fields{"slotWindow": "pm", "addressId": kingstonAddressID})
	second := server.BookDelivery(customer, apptest.Fields{"slotWindow": "am"})
	first := server.BookDelivery(customer, apptest.Fields{"slotWindow": "am", "addressId": kingstonAddressID})

	requestIDs := listRequestIDs(server.Staff, "/delivery-board?view=upcoming")

	assert.Equal(t, []uuid.UUID{first.ID, second.ID, third.ID}, requestIDs)
}

func TestFailedRequestIsOverdueUntilItIsBackAtTheBranch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	failed := server.BookDelivery(customer)
	server.AdvanceDelivery(failed.ID, delivery.ActionDispatch, delivery.ActionFail)
	server.AdvanceDelivery(server.BookDelivery(customer).ID, delivery.ActionDispatch, delivery.ActionFail, delivery.ActionReturn)
	server.AdvanceDelivery(server.BookDelivery(customer).ID, delivery.ActionDispatch, delivery.ActionDeliver)

	server.Clock.SetTime("2027-01-08T00:00:00-05:00")

	assert.Equal(t, []uuid.UUID{failed.ID}, listRequestIDs(server.Staff, "/delivery-board?view=overdue"))
}
