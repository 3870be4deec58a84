package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/delivery"
)

func closeDate(server *apptest.Server, date, reason string) apptest.Response {
	return server.Admin.Post("/closure-dates", apptest.Fields{"date": date, "reason": reason})
}

func listClosureDates(server *apptest.Server) []delivery.ClosureDate {
	return apptest.DecodeItems[delivery.ClosureDate](server.Admin.Get("/closure-dates"))
}

func TestClosureDateCannotBeBooked(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	closeDate(server, apptest.SlotDate, "Stocktaking").RequireSuccess()

	assert.NotContains(t, listBookableDates(customer), calendar.Date(apptest.SlotDate))
	customer.Post("/delivery-requests", server.BuildBooking(customer)).RequireRefusal(http.StatusUnprocessableEntity)
}

func TestReopenedDateCanBeBooked(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	closeDate(server, apptest.SlotDate, "Stocktaking").RequireSuccess()

	server.Admin.Delete("/closure-dates/" + apptest.SlotDate).RequireSuccess()

	assert.Contains(t, listBookableDates(customer), calendar.Date(apptest.SlotDate))
}

func TestClosingADateAgainReplacesItsReason(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	closeDate(server, "2027-01-12", "Stocktaking").RequireSuccess()

	closeDate(server, "2027-01-12", "Storm").RequireSuccess()

	assert.Equal(t, []delivery.ClosureDate{{Date: "2027-01-12", Reason: "Storm"}}, listClosureDates(server))
}

func TestPastClosureDatesLeaveTheList(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	closeDate(server, "2027-01-06", "Storm").RequireSuccess()

	server.Clock.SetTime("2027-01-07T00:00:00-05:00")

	assert.Empty(t, listClosureDates(server))
}

func TestPastDateCannotBeClosed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	assert.Contains(t, closeDate(server, "2027-01-05", "Storm").RequireRefusal(http.StatusUnprocessableEntity).Fields, "date")
}

func TestReopeningAnOpenOrInvalidDateIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, date := range []string{"2027-01-12", "0000-01-01", "tomorrow"} {
		server.Admin.Delete("/closure-dates/" + date).RequireRefusal(http.StatusNotFound)
	}
}
