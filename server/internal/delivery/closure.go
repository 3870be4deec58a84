package delivery

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
)

// ClosureDate is a weekday that an admin has closed to new bookings.
type ClosureDate struct {
	Date   calendar.Date `json:"date" validate:"date" gorm:"primaryKey"`
	Reason string        `json:"reason" validate:"max=200"`
}

var (
	errClosureNotFound = apperror.NewNotFound("This date isn’t closed.")
	errClosureInPast   = apperror.NewInvalidField("date", "Choose today or a later date.")
)

// ListClosureDates returns the closure dates from today on.
func (s *Service) ListClosureDates(ctx context.Context) ([]ClosureDate, error) {
	return findUpcomingClosures(s.DB.WithContext(ctx))
}

// SaveClosureDate closes a date, or changes its reason. Existing bookings stay.
func (s *Service) SaveClosureDate(ctx context.Context, closure ClosureDate) (ClosureDate, error) {
	if closure.Date < getToday(s.DB) {
		return ClosureDate{}, errClosureInPast
	}
	return closure, s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&closure).Error
}

// DeleteClosureDate reopens the date that dateText names as YYYY-MM-DD.
func (s *Service) DeleteClosureDate(ctx context.Context, dateText string) error {
	deletion := s.DB.WithContext(ctx).Where("date::text = ?", dateText).Delete(&ClosureDate{})
	return database.RequireAffectedRow(deletion, errClosureNotFound)
}

func findUpcomingClosures(db *gorm.DB) ([]ClosureDate, error) {
	return database.FindRows[ClosureDate](db.Where("date >= ?", getToday(db)).Order("date"))
}
