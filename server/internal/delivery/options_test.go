package delivery_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/delivery"
)

func listBookableDates(customer *apptest.Client) []calendar.Date {
	return apptest.Decode[delivery.Options](customer.Get("/delivery-options")).BookableDates
}

func TestBookableDatesAreTheWeekdaysFromTomorrowToDay14(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	assert.Equal(t, []calendar.Date{
		"2027-01-07", "2027-01-08",
		"2027-01-11", "2027-01-12", "2027-01-13", "2027-01-14", "2027-01-15",
		"2027-01-18", "2027-01-19", "2027-01-20",
	}, listBookableDates(customer))
}

func TestBookableDatesFollowTheClockInJamaica(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	cases := map[string]struct {
		now                         string
		expectedFirst, expectedLast calendar.Date
	}{
		"Wednesday 23:59": {"2027-01-07T04:59:00Z", "2027-01-07", "2027-01-20"},
		"Thursday 00:00":  {"2027-01-07T05:00:00Z", "2027-01-08", "2027-01-21"},
		"Friday evening":  {"2027-01-08T20:00:00-05:00", "2027-01-11", "2027-01-22"},
		"Sunday 23:59":    {"2027-01-10T23:59:00-05:00", "2027-01-11", "2027-01-22"},
	}

	for name, testCase := range cases {
		server.Clock.SetTime(testCase.now)
		dates := listBookableDates(customer)

		assert.Equal(t, testCase.expectedFirst, lo.FirstOrEmpty(dates), name)
		assert.Equal(t, testCase.expectedLast, lo.LastOrEmpty(dates), name)
	}
}

func TestFirstDateAfterEasterWeekendIsTheTuesday(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	server.Clock.SetTime("2027-03-25T10:00:00-05:00")

	assert.EqualValues(t, "2027-03-30", listBookableDates(customer)[0])
}

func TestOptionsStateEachCancelDeadline(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	options := apptest.Decode[delivery.Options](customer.Get("/delivery-options"))

	assert.EqualValues(t, "2027-01-10", options.CancelDeadlines["2027-01-11"])
}
