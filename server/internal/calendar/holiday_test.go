package calendar_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/calendar"
)

func listHolidays(year string) []string {
	var monthsAndDays []string
	for date := calendar.Date(year + "-01-01"); date <= calendar.Date(year+"-12-31"); date = date.AddDays(1) {
		if date.IsHoliday() {
			monthsAndDays = append(monthsAndDays, strings.TrimPrefix(string(date), year+"-"))
		}
	}
	return monthsAndDays
}

// The observed dates are from vacanza/holidays (MIT), snapshots/countries/JM_COMMON.json, compared
// with date-holidays 3.39.2. The two disagree on 2027-12-27, a day that the government appoints and
// that an admin therefore adds as a closure date.
func TestObservedHolidays(t *testing.T) {
	t.Parallel()
	for year, expected := range map[string][]string{
		"2026": {"01-01", "02-18", "04-03", "04-06", "05-25", "08-01", "08-06", "10-19", "12-25", "12-26"},
		"2027": {"01-01", "02-10", "03-26", "03-29", "05-24", "08-02", "08-06", "10-18", "12-25", "12-26"},
		"2028": {"01-01", "03-01", "04-14", "04-17", "05-23", "08-01", "08-07", "10-16", "12-25", "12-26"},
	} {
		assert.Equal(t, expected, listHolidays(year), "year %s", year)
	}
}

func TestSundayChristmasClosesThe26thAndThe27th(t *testing.T) {
	t.Parallel()
	assert.Subset(t, listHolidays("2033"), []string{"12-26", "12-27"})
}

func TestSundayNewYearIsObservedOnMonday(t *testing.T) {
	t.Parallel()
	assert.True(t, calendar.Date("2034-01-02").IsHoliday())
}
