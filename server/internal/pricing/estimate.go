package pricing

import (
	"github.com/shopspring/decimal"

	"swallowtail/server/internal/account"
)

// Amounts travel as float64 and all arithmetic is decimal. decimal.NewFromFloat takes the shortest
// decimal that identifies the float, which is the number that the user typed.
var toDecimal = decimal.NewFromFloat

var (
	one                     = decimal.NewFromInt(1)
	halfCubicFoot           = toDecimal(0.5)
	cubicInchesPerCubicFoot = decimal.NewFromInt(1728)
)

// DutyStatus says why an estimate has or lacks duty.
type DutyStatus string

// The duty statuses.
const (
	DutyCharged     DutyStatus = "charged"
	DutyFree        DutyStatus = "duty_free"
	DutyNotIncluded DutyStatus = "not_included"
)

// Cargo is what an estimate prices.
type Cargo struct {
	// Quantity is pounds or cubic feet, by the card's basis.
	Quantity    float64
	ValueUSD    *float64
	AccountType account.Type
}

// Estimate is an itemized charge in whole Jamaican dollars, with the figures that explain it.
type Estimate struct {
	FreightJMD       int64      `json:"freightJmd"`
	HandlingJMD      int64      `json:"handlingJmd"`
	DutyJMD          int64      `json:"dutyJmd"`
	TotalJMD         int64      `json:"totalJmd"`
	Basis            Basis      `json:"basis"`
	Quantity         float64    `json:"quantity"`
	BilledUnits      float64    `json:"billedUnits"`
	DutyStatus       DutyStatus `json:"dutyStatus"`
	ValueUSD         *float64   `json:"valueUsd"`
	DutyRatePct      float64    `json:"dutyRatePct"`
	USDToJMD         float64    `json:"usdToJmd"`
	DutyFreeLimitUSD float64    `json:"dutyFreeLimitUsd"`
}

// Estimate prices cargo. Each line is rounded half up, and the total is the sum of the lines.
func (card RateCard) Estimate(cargo Cargo) Estimate {
	billedUnits := card.roundUpUnits(toDecimal(cargo.Quantity))
	freight := toDecimal(card.FirstUnitJMD).Add(billedUnits.Sub(one).Mul(toDecimal(card.AdditionalUnitJMD)))
	estimate := Estimate{
		FreightJMD:  roundToDollars(decimal.Max(toDecimal(card.MinChargeJMD), freight)),
		HandlingJMD: roundToDollars(toDecimal(card.HandlingJMD)),
		Basis:       card.Basis, Quantity: cargo.Quantity, BilledUnits: billedUnits.InexactFloat64(),
		ValueUSD: cargo.ValueUSD, DutyRatePct: card.DutyRatePct, USDToJMD: card.USDToJMD,
		DutyFreeLimitUSD: card.DutyFreeLimitUSD,
	}
	estimate.DutyJMD, estimate.DutyStatus = card.calculateDuty(cargo)
	estimate.TotalJMD = estimate.FreightJMD + estimate.HandlingJMD + estimate.DutyJMD
	return estimate
}

// CalculateCubicFeet converts inches to cubic feet. The result is rounded up to two decimals,
// which never changes the half cubic foot that is billed.
func CalculateCubicFeet(lengthIn, widthIn, heightIn float64) float64 {
	cubicInches := toDecimal(lengthIn).Mul(toDecimal(widthIn)).Mul(toDecimal(heightIn))
	return max(0.01, cubicInches.Div(cubicInchesPerCubicFoot).RoundCeil(2).InexactFloat64())
}

func (card RateCard) roundUpUnits(quantity decimal.Decimal) decimal.Decimal {
	if card.Basis == PerCubicFoot {
		return quantity.Add(quantity).Ceil().Mul(halfCubicFoot)
	}
	return quantity.Ceil()
}

func (card RateCard) calculateDuty(cargo Cargo) (int64, DutyStatus) {
	if cargo.ValueUSD == nil {
		return 0, DutyNotIncluded
	}
	if cargo.AccountType == account.Individual && *cargo.ValueUSD <= card.DutyFreeLimitUSD {
		return 0, DutyFree
	}
	dutyRate := toDecimal(card.DutyRatePct).Shift(-2)
	return roundToDollars(toDecimal(*cargo.ValueUSD).Mul(toDecimal(card.USDToJMD)).Mul(dutyRate)), DutyCharged
}

func roundToDollars(amount decimal.Decimal) int64 {
	return amount.Round(0).IntPart()
}
