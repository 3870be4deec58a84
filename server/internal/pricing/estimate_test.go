package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/pricing"
)

var (
	airCard = pricing.RateCard{
		Basis: pricing.PerPound, FirstUnitJMD: 800, AdditionalUnitJMD: 500, MinChargeJMD: 800, HandlingJMD: 300,
		DutyRatePct: 20, USDToJMD: 162.5, DutyFreeLimitUSD: 100,
	}
	seaCard = pricing.RateCard{Basis: pricing.PerCubicFoot, FirstUnitJMD: 1500, AdditionalUnitJMD: 901, MinChargeJMD: 1200}
)

func TestFreightIsChargedOnRoundedUpUnits(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		card                    pricing.RateCard
		quantity, expectedUnits float64
		expectedFreightJMD      int64
	}{
		{airCard, 0.1, 1, 800},
		{airCard, 3, 3, 1800},
		{airCard, 3.2, 4, 2300},
		{seaCard, 0.3, 0.5, 1200},
		{seaCard, 1.2, 1.5, 1951},
		{seaCard, 1.5, 1.5, 1951},
		{seaCard, 1.51, 2, 2401},
	} {
		estimate := testCase.card.Estimate(pricing.Cargo{Quantity: testCase.quantity})

		assert.InDelta(t, testCase.expectedUnits, estimate.BilledUnits, 0, "%v %s", testCase.quantity, testCase.card.Basis)
		assert.Equal(t, testCase.expectedFreightJMD, estimate.FreightJMD, "%v %s", testCase.quantity, testCase.card.Basis)
	}
}

func TestDutyDependsOnValueAndAccountType(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		valueUSD        *float64
		accountType     account.Type
		expectedDutyJMD int64
		expectedStatus  pricing.DutyStatus
	}{
		"no value":                     {nil, account.Individual, 0, pricing.DutyNotIncluded},
		"individual at the limit":      {new(100.0), account.Individual, 0, pricing.DutyFree},
		"individual above the limit":   {new(100.01), account.Individual, 3250, pricing.DutyCharged},
		"business, with half a dollar": {new(10.20), account.Business, 332, pricing.DutyCharged},
	} {
		estimate := airCard.Estimate(pricing.Cargo{Quantity: 1, ValueUSD: testCase.valueUSD, AccountType: testCase.accountType})

		assert.Equal(t, testCase.expectedDutyJMD, estimate.DutyJMD, name)
		assert.Equal(t, testCase.expectedStatus, estimate.DutyStatus, name)
	}
}

func TestCalculateCubicFeet(t *testing.T) {
	t.Parallel()
	for inches, expected := range map[[3]float64]float64{
		{40, 40, 27}:     25,
		{12, 12, 12}:     1,
		{12, 12, 12.001}: 1.01,
		{0.1, 0.1, 0.1}:  0.01,
	} {
		assert.InDelta(t, expected, pricing.CalculateCubicFeet(inches[0], inches[1], inches[2]), 0, "%v", inches)
	}
}
