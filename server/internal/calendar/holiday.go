package calendar

import (
	"slices"
	"time"

	"github.com/rickar/cal/v2"
)

var (
	sundayToMonday   = cal.AltDay{Day: time.Sunday, Offset: 1}
	saturdayToMonday = cal.AltDay{Day: time.Saturday, Offset: 2}
	// The Monday after a Sunday Christmas is Boxing Day already.
	sundayToTuesday = cal.AltDay{Day: time.Sunday, Offset: 2}
)

var holidays = []*cal.Holiday{
	newFixedHoliday("New Year's Day", time.January, 1, sundayToMonday),
	{Name: "Ash Wednesday", Offset: -46, Func: cal.CalcEasterOffset},
	{Name: "Good Friday", Offset: -2, Func: cal.CalcEasterOffset},
	{Name: "Easter Monday", Offset: 1, Func: cal.CalcEasterOffset},
	newFixedHoliday("Labour Day", time.May, 23, saturdayToMonday, sundayToMonday),
	newFixedHoliday("Emancipation Day", time.August, 1, sundayToMonday),
	newFixedHoliday("Independence Day", time.August, 6, sundayToMonday),
	{Name: "National Heroes Day", Month: time.October, Weekday: time.Monday, Offset: 3, Func: cal.CalcWeekdayOffset},
	newFixedHoliday("Christmas Day", time.December, 25, sundayToTuesday),
	newFixedHoliday("Boxing Day", time.December, 26),
}

func newFixedHoliday(name string, month time.Month, day int, observed ...cal.AltDay) *cal.Holiday {
	return &cal.Holiday{Name: name, Month: month, Day: day, Observed: observed, Func: cal.CalcDayOfMonth}
}

// IsHoliday reports whether a public holiday is observed on d.
func (d Date) IsHoliday() bool {
	year := d.StartTime().Year()
	return slices.ContainsFunc(holidays, func(holiday *cal.Holiday) bool {
		_, observed := holiday.Calc(year)
		return observed.Format(time.DateOnly) == string(d)
	})
}

// IsWeekend reports whether d is a Saturday or a Sunday.
func (d Date) IsWeekend() bool {
	return cal.IsWeekend(d.StartTime())
}
