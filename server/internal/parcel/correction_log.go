package parcel

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/database"
)

// Correction is one field that staff changed after receipt.
type Correction struct {
	ID        uuid.UUID `json:"id"`
	PackageID uuid.UUID `json:"-"`
	Field     string    `json:"field"`
	OldValue  string    `json:"oldValue"`
	NewValue  string    `json:"newValue"`
	ByStaffID uuid.UUID `json:"-"`
	StaffName string    `json:"staffName" gorm:"->"`
	At        time.Time `json:"at"`
}

// ListCorrections returns a package's corrections, newest first.
func (s *Service) ListCorrections(ctx context.Context, staff account.User, packageID uuid.UUID) ([]Correction, error) {
	db := s.DB.WithContext(ctx)
	if _, err := FindPackage(db, staff, packageID); err != nil {
		return nil, err
	}
	return database.FindRows[Correction](db.Select("corrections.*, users.full_name AS staff_name").
		Joins("JOIN users ON users.id = by_staff_id").Where("package_id = ?", packageID).Order("corrections.id DESC"))
}

func logCorrections(tx *gorm.DB, staff account.User, before, after Package) error {
	var corrections []Correction
	compareField := func(field, oldValue, newValue string) {
		if oldValue != newValue {
			corrections = append(corrections, Correction{
				ID: database.NewID(), PackageID: after.ID, ByStaffID: staff.ID, At: tx.NowFunc(),
				Field: field, OldValue: oldValue, NewValue: newValue,
			})
		}
	}
	compareField("accountNumber", before.AccountNumber, after.AccountNumber)
	compareField("trackingNumber", before.TrackingNumber, after.TrackingNumber)
	compareField("origin", string(before.Origin), string(after.Origin))
	compareField("mode", string(before.Mode), string(after.Mode))
	compareField("weightLb", formatMeasurement(before.WeightLb), formatMeasurement(after.WeightLb))
	compareField("lengthIn", formatMeasurement(before.LengthIn), formatMeasurement(after.LengthIn))
	compareField("widthIn", formatMeasurement(before.WidthIn), formatMeasurement(after.WidthIn))
	compareField("heightIn", formatMeasurement(before.HeightIn), formatMeasurement(after.HeightIn))
	if len(corrections) == 0 {
		return nil
	}
	return tx.Create(corrections).Error
}

func formatMeasurement(value *float64) string {
	if value == nil {
		return ""
	}
	return strconv.FormatFloat(*value, 'f', -1, 64)
}
