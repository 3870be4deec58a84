package delivery_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
)

func listRequestIDs(client *apptest.Client, path string) []uuid.UUID {
	return lo.Map(apptest.ListAllPages[delivery.View](client, path), func(request delivery.View, _ int) uuid.UUID { return request.ID })
}

func bookTwoPackages(server *apptest.Server, customer *apptest.Client) delivery.View {
	packageIDs := []uuid.UUID{server.CreateReadyPackage(customer).ID, server.CreateReadyPackage(customer).ID}
	return server.BookDelivery(customer, apptest.Fields{"packageIds": packageIDs})
}

func TestTwoReadyPackagesMakeOneRequestOnTheBoard(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	request := bookTwoPackages(server, customer)

	assert.Equal(t, delivery.StatusRequested, request.Status)
	assert.Len(t, request.Packages, 2)
	assert.EqualValues(t, apptest.DeliveryFeeJMD, request.FeeJMD)
	assert.Equal(t, []uuid.UUID{request.ID}, listRequestIDs(server.Staff, "/delivery-board?view=upcoming"))
}

func TestDay14CanBeBooked(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	request := server.BookDelivery(customer, apptest.Fields{"slotDate": "2027-01-20"})

	assert.EqualValues(t, "2027-01-20", request.SlotDate)
}

func TestTodayAWeekendAndDay15AreRefusedByName(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	booking := server.BuildBooking(customer)

	for slotDate, expected := range map[string]string{"2027-01-06": "Wed 6 Jan", "2027-01-09": "Sat 9 Jan", "2027-01-21": "Thu 21 Jan"} {
		booking["slotDate"] = slotDate
		refusal := customer.Post("/delivery-requests", booking).RequireRefusal(http.StatusUnprocessableEntity)

		assert.Contains(t, refusal.Fields["slotDate"], expected)
	}
}

func TestPackageThatIsNotReadyIsRefusedByName(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	pkg := server.ReceivePackage(customer)
	booking := server.BuildBooking(customer, apptest.Fields{"packageIds": []uuid.UUID{pkg.ID}})

	refusal := customer.Post("/delivery-requests", booking).RequireRefusal(http.StatusConflict)

	assert.Equal(t, pkg.TrackingNumber+" isn’t ready for delivery.", refusal.Message)
}

func TestPackageThatIsAlreadyBookedIsRefusedByName(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	first := server.BookDelivery(customer)
	packageIDs := []uuid.UUID{server.CreateReadyPackage(customer).ID, first.PackageIDs[0]}

	response := customer.Post("/delivery-requests", server.BuildBooking(customer, apptest.Fields{"packageIds": packageIDs}))

	assert.Equal(t, first.Packages[0].TrackingNumber+" is already booked for delivery.", response.RequireRefusal(http.StatusConflict).Message)
	assert.Equal(t, []uuid.UUID{first.ID}, listRequestIDs(customer, "/delivery-requests"))
}

func TestTwentySimultaneousBookingsOfOnePackageMakeOneRequest(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	booking := server.BuildBooking(customer)

	countByStatus := apptest.SendConcurrently(20, func(int) apptest.Response { return customer.Post("/delivery-requests", booking) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, countByStatus)
	assert.Len(t, listRequestIDs(customer, "/delivery-requests"), 1)
}

func TestUniqueIndexAllowsOneActiveRequestPerPackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	first, second := server.BookDelivery(customer), server.BookDelivery(customer)

	err := server.App.DB.Exec("INSERT INTO delivery_items VALUES (?, ?, true)", second.ID, first.PackageIDs[0]).Error

	assert.ErrorContains(t, err, "delivery_items_active_package_key")
}

func TestPackageListedTwiceIsBookedOnce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	packageID := server.CreateReadyPackage(customer).ID

	request := server.BookDelivery(customer, apptest.Fields{"packageIds": []uuid.UUID{packageID, packageID}})

	assert.Equal(t, []uuid.UUID{packageID}, request.PackageIDs)
}

func TestBookingAnotherCustomersPackageIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	packageID := server.CreateReadyPackage(server.RegisterCustomer()).ID
	booking := server.BuildBooking(customer, apptest.Fields{"packageIds": []uuid.UUID{packageID}})

	customer.Post("/delivery-requests", booking).RequireRefusal(http.StatusNotFound)
}

func TestBookingToAnotherCustomersAddressIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	booking := server.BuildBooking(customer, apptest.Fields{"addressId": server.RegisterCustomer().CreateAddress().ID})

	customer.Post("/delivery-requests", booking).RequireRefusal(http.StatusNotFound)
}
