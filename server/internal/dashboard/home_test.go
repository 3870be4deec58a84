package dashboard_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/dashboard"
	"swallowtail/server/internal/parcel"
)

func getHome(customer *apptest.Client) dashboard.Home {
	return apptest.Decode[dashboard.Home](customer.Get("/home"))
}

func TestNewCustomersHomeHasNothingOfOtherCustomers(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	other := server.RegisterCustomer()
	server.ReceivePackage(other)
	server.CreateReadyPackage(other)
	server.Staff.SendMessage(other).RequireSuccess()

	home := getHome(server.RegisterCustomer())

	assert.Equal(t, dashboard.Home{LatestEvents: []dashboard.LatestEvent{}}, home)
}

func TestHomeCountsPackagesByStatusGroup(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.CreatePreAlert()
	server.AdvancePackage(server.CreateReadyPackage(customer).ID, parcel.StatusOnHold)
	server.AdvancePackage(server.CreateReadyPackage(customer).ID, parcel.StatusOutForDelivery)
	server.AdvancePackage(server.CreateReadyPackage(customer).ID, parcel.StatusDelivered)

	assert.Equal(t, parcel.StatusGroupCounts{InTransit: 2, Ready: 1, Delivered: 1, All: 4}, getHome(customer).Counts)
}

func TestHomeCountsMissingAndRejectedInvoicesOfReceivedPackages(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	customer.CreatePreAlert()
	customer.UploadInvoice(server.ReceivePackage(customer).ID)
	missing, rejected := server.ReceivePackage(customer), server.ReceivePackage(customer)
	server.ReviewInvoice(customer.UploadInvoice(rejected.ID).ID, apptest.Fields{"decision": "rejected", "reason": "Blurred"}).RequireSuccess()

	home := getHome(customer)

	assert.Equal(t, 2, home.InvoiceNeededCount)
	assert.Equal(t, &missing.ID, home.InvoiceNeededPackageID)
}

func TestBookedPackageIsNotBookable(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	server.CreateReadyPackage(customer)
	server.BookDelivery(customer)

	assert.Equal(t, 1, getHome(customer).BookableCount)
}

func TestHomeCountsUnreadNotificationsAndReplies(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.ReceivePackage(customer)
	server.Staff.SendMessage(customer).RequireSuccess()

	home := getHome(customer)

	assert.Equal(t, 2, home.UnreadNotificationCount)
	assert.Equal(t, 1, home.UnreadMessageCount)
}

func TestHomeShowsTheLatestThreeEventsAcrossPackages(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	packageIDs := lo.Times(5, func(int) uuid.UUID { return server.ReceivePackage(customer).ID })
	server.Clock.AdvanceTime(time.Hour)
	server.AdvancePackage(packageIDs[2], parcel.StatusOnHold)
	server.Clock.AdvanceTime(time.Hour)
	server.AdvancePackage(packageIDs[0], parcel.StatusInTransit, parcel.StatusArrived)

	statuses := lo.Map(getHome(customer).LatestEvents, func(event dashboard.LatestEvent, _ int) parcel.Status { return event.Status })

	assert.Equal(t, []parcel.Status{parcel.StatusArrived, parcel.StatusInTransit, parcel.StatusOnHold}, statuses)
}
