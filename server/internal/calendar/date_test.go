package calendar_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/calendar"
)

func TestDateChangesAtMidnightInJamaica(t *testing.T) {
	t.Parallel()
	for timestamp, expected := range map[string]calendar.Date{
		"2027-01-07T04:59:59Z":      "2027-01-06",
		"2027-01-07T05:00:00Z":      "2027-01-07",
		"2027-01-07T12:59:00+08:00": "2027-01-06",
		"2027-01-06T21:00:00-08:00": "2027-01-07",
		// Florida has daylight saving time, and Jamaica has none.
		"2027-07-07T00:30:00-04:00": "2027-07-06",
	} {
		assert.Equal(t, expected, calendar.GetDate(lo.Must(time.Parse(time.RFC3339, timestamp))), "timestamp %s", timestamp)
	}
}

func TestAddDaysCrossesMonthsAndYears(t *testing.T) {
	t.Parallel()
	assert.Equal(t, calendar.Date("2028-01-01"), calendar.Date("2027-12-18").AddDays(14))
	assert.Equal(t, calendar.Date("2028-02-29"), calendar.Date("2028-03-01").AddDays(-1))
}
