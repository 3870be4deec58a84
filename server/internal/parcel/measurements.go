package parcel

import (
	"errors"

	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/pricing"
	"swallowtail/server/internal/userinput"
)

// Measurements is what the warehouse records, and what freight is charged on.
type Measurements struct {
	Origin   Origin   `json:"origin" validate:"oneof=USA CN"`
	Mode     Mode     `json:"mode" validate:"oneof=air sea"`
	WeightLb *float64 `json:"weightLb" validate:"required,cargo_weight_lb"`
	LengthIn *float64 `json:"lengthIn" validate:"omitnil,dimension_in"`
	WidthIn  *float64 `json:"widthIn" validate:"omitnil,dimension_in"`
	HeightIn *float64 `json:"heightIn" validate:"omitnil,dimension_in"`
	// CubicFt is always derived from the dimensions.
	CubicFt *float64 `json:"cubicFt"`
}

// applyMeasurements sets them on a received package, with the rate card of its receipt date.
func applyMeasurements(tx *gorm.DB, pkg *Package, measurements Measurements) (err error) {
	if measurements.CubicFt, err = measurements.calculateCubicFeet(); err != nil {
		return err
	}
	pkg.Measurements = measurements
	if pkg.RateMode == measurements.getRateMode() {
		return nil
	}
	pkg.RateMode, pkg.RateCardID = measurements.getRateMode(), nil
	card, err := pricing.FindCardInForce(tx, pkg.RateMode, calendar.GetDate(*pkg.ReceivedAt))
	if errors.Is(err, pricing.ErrNoRateCard) {
		return nil
	}
	pkg.RateCardID = &card.ID
	return err
}

// calculateCubicFeet returns nil for an air package with no dimensions.
func (m Measurements) calculateCubicFeet() (*float64, error) {
	dimensions := map[string]*float64{"lengthIn": m.LengthIn, "widthIn": m.WidthIn, "heightIn": m.HeightIn}
	missingFields := map[string]string{}
	for field, inches := range dimensions {
		if inches == nil {
			missingFields[field] = userinput.RequiredMessage
		}
	}
	switch {
	case len(missingFields) == 0:
		return new(pricing.CalculateCubicFeet(*m.LengthIn, *m.WidthIn, *m.HeightIn)), nil
	case m.Mode == ModeSea:
		return nil, apperror.NewInvalidFields("Sea freight needs the length, width and height.", missingFields)
	case len(missingFields) < len(dimensions):
		return nil, apperror.NewInvalidFields("Enter all three dimensions, or none.", missingFields)
	}
	return nil, nil
}

func (m Measurements) getRateMode() pricing.Mode {
	switch {
	case m.Origin == OriginChina:
		return pricing.China
	case m.Mode == ModeSea:
		return pricing.SeaUSA
	}
	return pricing.AirUSA
}
