package delivery_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
)

func saveFee(server *apptest.Server, parish string, feeJMD any) apptest.Response {
	return server.Admin.Put("/delivery-fees", apptest.Fields{"items": []apptest.Fields{{"parish": parish, "feeJmd": feeJMD}}})
}

func getFeeByParish(server *apptest.Server) map[string]*int64 {
	fees := apptest.DecodeItems[delivery.Fee](server.Admin.Get("/delivery-fees"))
	return lo.Associate(fees, func(fee delivery.Fee) (string, *int64) { return fee.Parish, fee.FeeJMD })
}

func TestNewInstallationListsAll14ParishesWithNoFee(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	feeByParish := getFeeByParish(server)

	assert.Len(t, feeByParish, 14)
	assert.Empty(t, lo.Compact(lo.Values(feeByParish)))
}

func TestSavingFeesChangesOnlyTheListedParishes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveDeliveryFees(800)

	saveFee(server, "Portland", 2500).RequireSuccess()

	feeByParish := getFeeByParish(server)
	assert.EqualValues(t, 2500, *feeByParish["Portland"])
	assert.EqualValues(t, 800, *feeByParish["Kingston"])
}

func TestNegativeFeeIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	refusal := saveFee(server, "Portland", -1).RequireRefusal(http.StatusUnprocessableEntity)

	assert.Equal(t, "Enter 0 or more.", refusal.Fields["feeJmd"])
}

func TestOptionsQuoteTheFeeOfTheAddressParish(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.SaveDeliveryFees(800)
	saveFee(server, "Portland", 2500).RequireSuccess()
	address := customer.CreateAddress(apptest.Fields{"parish": "Portland"})

	options := apptest.Decode[delivery.Options](customer.Get("/delivery-options?addressId=" + address.ID.String()))

	assert.EqualValues(t, 2500, *options.FeeJMD)
}

func TestFeeOfZeroIsAFreeDelivery(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	booking := server.BuildBooking(customer, apptest.Fields{"feeJmd": 0})
	saveFee(server, "St. Andrew", 0).RequireSuccess()

	request := apptest.Decode[delivery.View](customer.Post("/delivery-requests", booking))

	assert.Zero(t, request.FeeJMD)
}

func TestParishWithoutAFeeCannotBeBooked(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	booking := server.BuildBooking(customer)
	saveFee(server, "St. Andrew", nil).RequireSuccess()

	refusal := customer.Post("/delivery-requests", booking).RequireRefusal(http.StatusConflict)

	assert.Contains(t, refusal.Message, "We don’t deliver to St. Andrew")
}

func TestFeeChangedSinceTheQuoteIsRefusedWithTheNewFee(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	booking := server.BuildBooking(customer)
	server.SaveDeliveryFees(1200)

	refusal := customer.Post("/delivery-requests", booking).RequireRefusal(http.StatusConflict)

	assert.Contains(t, refusal.Message, "J$1,200")
	assert.EqualValues(t, 1200, refusal.Details["feeJmd"])
}

func TestBookingKeepsItsFeeAfterAChange(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)

	server.SaveDeliveryFees(1200)

	assert.EqualValues(t, apptest.DeliveryFeeJMD, customer.GetDelivery(request.ID).FeeJMD)
}
