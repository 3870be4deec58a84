// Package calendar holds dates and public holidays in Jamaica, whatever the server's time zone.
package calendar

import (
	"fmt"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

var jamaica = mustLoadLocation("America/Jamaica")

// Date is a calendar day as YYYY-MM-DD, so dates compare as strings.
type Date string

// GetDate returns the date in Jamaica at instant.
func GetDate(instant time.Time) Date {
	return Date(instant.In(jamaica).Format(time.DateOnly))
}

// StartTime returns midnight in Jamaica at the start of d, which must be a valid date.
func (d Date) StartTime() time.Time {
	startTime, _ := time.ParseInLocation(time.DateOnly, string(d), jamaica)
	return startTime
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date {
	return GetDate(d.StartTime().AddDate(0, 0, dayCount))
}

// FormatForUser returns d as in "Mon 11 Jan".
func (d Date) FormatForUser() string {
	return d.StartTime().Format("Mon 2 Jan")
}

// Scan implements sql.Scanner for a date column.
func (d *Date) Scan(value any) error {
	midnight, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: value has type %T, expected time.Time", value)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
