package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
)

func listAddresses(customer *apptest.Client) []delivery.Address {
	return apptest.DecodeItems[delivery.Address](customer.Get("/addresses"))
}

func TestAddressIsSavedWithDirectionsAndNoPin(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.CreateAddress(apptest.Fields{"directions": "Blue gate past the church"})

	address := listAddresses(customer)[0]
	assert.Equal(t, "Blue gate past the church", address.Directions)
	assert.Nil(t, address.Lat)
}

func TestAddressKeepsItsPin(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.CreateAddress(apptest.Fields{"lat": 18.017874, "lng": -76.809904})

	address := listAddresses(customer)[0]
	assert.Equal(t, []float64{18.017874, -76.809904}, []float64{*address.Lat, *address.Lng})
}

func TestPinNeedsBothCoordinates(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	refusal := customer.Post("/addresses", apptest.BuildAddress(apptest.Fields{"lat": 18.0})).RequireRefusal(http.StatusUnprocessableEntity)

	assert.Contains(t, refusal.Fields, "lng")
}

func TestEditCanClearThePinAndTheDirections(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	addressID := customer.CreateAddress(apptest.Fields{"lat": 18.0, "lng": -76.8, "directions": "Blue gate"}).ID

	customer.Put("/addresses/"+addressID.String(), apptest.BuildAddress()).RequireSuccess()

	address := listAddresses(customer)[0]
	assert.Nil(t, address.Lat)
	assert.Empty(t, address.Directions)
}

func TestAnotherCustomersAddressIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	owner, other := server.RegisterCustomer(), server.RegisterCustomer()
	address := owner.CreateAddress()

	other.Put("/addresses/"+address.ID.String(), apptest.BuildAddress(apptest.Fields{"label": "Mine"})).RequireRefusal(http.StatusNotFound)
	other.Delete("/addresses/" + address.ID.String()).RequireRefusal(http.StatusNotFound)
	other.Get("/delivery-options?addressId=" + address.ID.String()).RequireRefusal(http.StatusNotFound)

	assert.Empty(t, listAddresses(other))
	assert.Equal(t, []delivery.Address{address}, listAddresses(owner))
}

func TestCustomerSavesAtMost100Addresses(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	for range 100 {
		customer.CreateAddress()
	}

	refusal := customer.Post("/addresses", apptest.BuildAddress()).RequireRefusal(http.StatusConflict)

	assert.Equal(t, "too_many_addresses", refusal.Code)
}

func TestEditingAnAddressLeavesItsBookingIntact(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)

	customer.Put("/addresses/"+request.AddressID.String(), apptest.BuildAddress(apptest.Fields{"parish": "Hanover"})).RequireSuccess()

	assert.Equal(t, request, customer.GetDelivery(request.ID))
}

func TestDeletingAnAddressLeavesItsBookingIntact(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)

	customer.Delete("/addresses/" + request.AddressID.String()).RequireSuccess()

	request.AddressID = nil
	assert.Empty(t, listAddresses(customer))
	assert.Equal(t, request, customer.GetDelivery(request.ID))
}
