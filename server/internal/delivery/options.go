package delivery

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
)

const maxDaysAhead = 14

// OptionsInput names the address to quote, if the customer has chosen one.
type OptionsInput struct {
	AddressID string `form:"addressId" validate:"omitempty,uuid"`
}

// Options is what a customer can book now.
type Options struct {
	FeeJMD          *int64                          `json:"feeJmd"`
	BookableDates   []calendar.Date                 `json:"bookableDates"`
	CancelDeadlines map[calendar.Date]calendar.Date `json:"cancelDeadlines"`
}

type quotedAddress struct {
	Address
	FeeJMD *int64
}

// GetOptions returns the bookable dates, and the fee for the given address.
func (s *Service) GetOptions(ctx context.Context, userID uuid.UUID, input OptionsInput) (Options, error) {
	db := s.DB.WithContext(ctx)
	dates, err := findBookableDates(db)
	options := Options{BookableDates: dates, CancelDeadlines: map[calendar.Date]calendar.Date{}}
	for _, date := range dates {
		options.CancelDeadlines[date] = getCancelDeadline(date)
	}
	if err != nil || input.AddressID == "" {
		return options, err
	}
	address, err := findQuotedAddress(db, userID, uuid.MustParse(input.AddressID))
	options.FeeJMD = address.FeeJMD
	return options, err
}

// findBookableDates returns the business days from tomorrow to maxDaysAhead that are not closed.
func findBookableDates(db *gorm.DB) ([]calendar.Date, error) {
	closures, err := findUpcomingClosures(db)
	today := getToday(db)
	dates := []calendar.Date{}
	for dayCount := 1; dayCount <= maxDaysAhead; dayCount++ {
		date := today.AddDays(dayCount)
		isClosed := lo.ContainsBy(closures, func(closure ClosureDate) bool { return closure.Date == date })
		if !date.IsWeekend() && !date.IsHoliday() && !isClosed {
			dates = append(dates, date)
		}
	}
	return dates, err
}

func findQuotedAddress(db *gorm.DB, userID, addressID uuid.UUID) (quotedAddress, error) {
	query := db.Table("addresses").
		Select("*, (SELECT fee_jmd FROM delivery_fees WHERE delivery_fees.parish = addresses.parish)").
		Where("id = ? AND user_id = ?", addressID, userID)
	return database.FindRow[quotedAddress](query, errAddressNotFound)
}

// getCancelDeadline returns the last day on which a customer can cancel a booking for slotDate.
func getCancelDeadline(slotDate calendar.Date) calendar.Date {
	return slotDate.AddDays(-1)
}

func getToday(db *gorm.DB) calendar.Date {
	return calendar.GetDate(db.NowFunc())
}
