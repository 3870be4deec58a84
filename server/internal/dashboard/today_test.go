package dashboard_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/dashboard"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/parcel"
	"swallowtail/server/internal/support"
)

func getToday(server *apptest.Server) dashboard.Today {
	return apptest.Decode[dashboard.Today](server.Staff.Get("/today"))
}

func TestNewInstallationHasNoWorkWaiting(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	assert.Equal(t, dashboard.Today{Date: "2027-01-06"}, getToday(server))
}

func TestReceivedCountResetsAtMidnightInJamaica(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ReceivePackage(server.RegisterCustomer())

	server.Clock.SetTime("2027-01-06T23:59:00-05:00")
	assert.Equal(t, 1, getToday(server).ReceivedTodayCount)

	server.Clock.SetTime("2027-01-07T00:00:00-05:00")
	assert.Zero(t, getToday(server).ReceivedTodayCount)
}

func TestTodayCountsSubmittedInvoicesWithTheOldestTime(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.CreateReadyPackage(customer)
	server.Clock.AdvanceTime(time.Hour)
	oldest := customer.UploadInvoice(server.ReceivePackage(customer).ID)
	server.Clock.AdvanceTime(time.Hour)
	customer.UploadInvoice(server.ReceivePackage(customer).ID)

	today := getToday(server)

	assert.Equal(t, 2, today.InvoiceReviewCount)
	assert.WithinDuration(t, oldest.UploadedAt, *today.OldestInvoiceAt, 0)
}

func TestTodayCountsUnmatchedPackagesAndThoseWithASuggestion(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	contested := apptest.Fields{"trackingNumber": apptest.NewTrackingNumber()}
	server.RegisterCustomer().CreatePreAlert(contested)
	server.RegisterCustomer().CreatePreAlert(contested)
	server.Staff.Post("/packages/receive", apptest.BuildReceipt(contested)).RequireSuccess()
	server.Staff.Post("/packages/receive", apptest.BuildReceipt()).RequireSuccess()

	today := getToday(server)

	assert.Equal(t, 2, today.UnmatchedCount)
	assert.Equal(t, 1, today.UnmatchedWithSuggestionCount)
}

func TestTodayCountsBothSideStatesAsHeld(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	for _, status := range []parcel.Status{parcel.StatusInTransit, parcel.StatusOnHold, parcel.StatusException} {
		server.AdvancePackage(server.ReceivePackage(customer).ID, status)
	}

	assert.Equal(t, 2, getToday(server).HeldCount)
}

func TestTodayCountsDeliveriesByState(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	friday := apptest.Fields{"slotDate": "2027-01-08"}
	server.BookDelivery(customer)
	server.BookDelivery(customer, friday)
	server.AdvanceDelivery(server.BookDelivery(customer, friday).ID, delivery.ActionCancel)
	server.AdvanceDelivery(server.BookDelivery(customer, friday).ID, delivery.ActionDispatch)
	server.AdvanceDelivery(server.BookDelivery(customer, friday).ID, delivery.ActionDispatch, delivery.ActionDeliver)

	server.Clock.SetTime("2027-01-08T15:00:00-05:00")

	assert.Equal(t, dashboard.Today{
		Date: "2027-01-08", DeliveryCount: 3, DeliveryOutCount: 1, DeliveryDoneCount: 1, DeliveryOverdueCount: 1,
	}, getToday(server))
}

func TestTodayCountsUnreadMessagesWithTheOldestTime(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	oldest := apptest.Decode[support.Message](customer.SendMessage(customer))
	server.Clock.AdvanceTime(time.Hour)
	customer.SendMessage(customer).RequireSuccess()

	today := getToday(server)

	assert.Equal(t, 2, today.UnreadMessageCount)
	assert.WithinDuration(t, oldest.At, *today.OldestUnreadMessageAt, 0)
}

func TestTodayCountsDeletionRequests(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.RegisterCustomer().Post("/me/deletion-request", nil).RequireSuccess()

	assert.Equal(t, 1, getToday(server).DeletionRequestCount)
}
