package pricing

import (
	"cmp"
	"context"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
)

const maxCalculatorCubicFt = 2500

// The cargo that an admin sees priced while editing a card.
var sampleCargo = Cargo{Quantity: 3.2, ValueUSD: new(150.0), AccountType: account.Individual}

// EstimateInput is what a user types into the calculator.
type EstimateInput struct {
	Mode        Mode         `form:"mode" validate:"oneof=air_usa sea_usa china"`
	WeightLb    *float64     `form:"weightLb" validate:"omitnil,gt=0,lte=1000"`
	CubicFt     *float64     `form:"cubicFt" validate:"omitnil,gt=0"`
	LengthIn    *float64     `form:"lengthIn" validate:"omitnil,dimension_in"`
	WidthIn     *float64     `form:"widthIn" validate:"omitnil,dimension_in"`
	HeightIn    *float64     `form:"heightIn" validate:"omitnil,dimension_in"`
	ValueUSD    *float64     `form:"valueUsd" validate:"omitnil,gt=0,lte=100000"`
	AccountType account.Type `form:"accountType" validate:"omitempty,oneof=individual business"`
}

// Estimate prices input with the card that is in force today.
func (s *Service) Estimate(ctx context.Context, input EstimateInput) (Estimate, error) {
	quantity, err := input.getQuantity()
	if err != nil {
		return Estimate{}, err
	}
	card, err := FindCardInForce(s.DB.WithContext(ctx), input.Mode, calendar.GetDate(s.DB.NowFunc()))
	if err != nil {
		return Estimate{}, err
	}
	accountType := cmp.Or(input.AccountType, account.Individual)
	return card.Estimate(Cargo{Quantity: quantity, ValueUSD: input.ValueUSD, AccountType: accountType}), nil
}

// EstimateSample prices sampleCargo with a card that is not saved.
func EstimateSample(input RateCardInput) Estimate {
	return input.buildCard().Estimate(sampleCargo)
}

func (input EstimateInput) getQuantity() (float64, error) {
	if input.Mode.getBasis() == PerCubicFoot {
		return input.getCubicFeet()
	}
	if input.WeightLb == nil {
		return 0, apperror.NewInvalidField("weightLb", "Enter the weight in pounds.")
	}
	return *input.WeightLb, nil
}

func (input EstimateInput) getCubicFeet() (float64, error) {
	cubicFt := input.CubicFt
	if cubicFt == nil && input.LengthIn != nil && input.WidthIn != nil && input.HeightIn != nil {
		cubicFt = new(CalculateCubicFeet(*input.LengthIn, *input.WidthIn, *input.HeightIn))
	}
	if cubicFt == nil {
		return 0, apperror.NewInvalidField("cubicFt", "Enter the size in cubic feet.")
	}
	if *cubicFt > maxCalculatorCubicFt {
		return 0, apperror.NewInvalidField("cubicFt", "The calculator goes up to 2,500 cu ft. Ask us about larger cargo.")
	}
	return *cubicFt, nil
}
