package pricing_test

import (
	"flag"
	"math/big"
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/pricing"
)

func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "1"))
	lo.Must0(flag.Set("rapid.checks", "2000"))
	m.Run()
}

// drawHundredths returns a number with two decimals, as an exact fraction and as the float of its text.
func drawHundredths(t *rapid.T, label string, minimum, maximum int64) (*big.Rat, float64) {
	exact := big.NewRat(rapid.Int64Range(minimum, maximum).Draw(t, label), 100)
	return exact, lo.Must(strconv.ParseFloat(exact.FloatString(2), 64))
}

// roundHalfUp relies on FloatString, which rounds halves away from zero.
func roundHalfUp(amount *big.Rat) int64 {
	return lo.Must(strconv.ParseInt(amount.FloatString(0), 10, 64))
}

func TestFreightEqualsExactFractionArithmetic(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		basis := rapid.SampledFrom([]pricing.Basis{pricing.PerPound, pricing.PerCubicFoot}).Draw(t, "basis")
		quantityHundredths := rapid.Int64Range(1, 2500_00).Draw(t, "quantity")
		exactFirst, first := drawHundredths(t, "firstUnit", 0, 20_000_00)
		exactAdditional, additional := drawHundredths(t, "additionalUnit", 0, 20_000_00)
		exactMinimum, minimum := drawHundredths(t, "minCharge", 0, 20_000_00)
		card := pricing.RateCard{Basis: basis, FirstUnitJMD: first, AdditionalUnitJMD: additional, MinChargeJMD: minimum}

		estimate := card.Estimate(pricing.Cargo{Quantity: float64(quantityHundredths) / 100})

		step := map[pricing.Basis]int64{pricing.PerPound: 100, pricing.PerCubicFoot: 50}[basis]
		additionalUnits := big.NewRat((quantityHundredths+step-1)/step*step-100, 100)
		freight := new(big.Rat).Add(exactFirst, new(big.Rat).Mul(additionalUnits, exactAdditional))
		require.Equal(t, max(roundHalfUp(exactMinimum), roundHalfUp(freight)), estimate.FreightJMD)
	})
}

func TestTotalEqualsTheSumOfExactlyRoundedLines(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		exactValue, value := drawHundredths(t, "value", 1, 100_000_00)
		exactExchangeRate, exchangeRate := drawHundredths(t, "usdToJmd", 1, 300_00)
		exactDutyRate, dutyRate := drawHundredths(t, "dutyRate", 0, 100_00)
		exactHandling, handling := drawHundredths(t, "handling", 0, 5000_00)
		exactFirst, first := drawHundredths(t, "firstUnit", 0, 20_000_00)
		card := pricing.RateCard{
			Basis: pricing.PerPound, FirstUnitJMD: first, HandlingJMD: handling, USDToJMD: exchangeRate, DutyRatePct: dutyRate,
		}

		estimate := card.Estimate(pricing.Cargo{Quantity: 1, ValueUSD: &value, AccountType: account.Business})

		duty := big.NewRat(1, 100)
		duty.Mul(duty, exactValue).Mul(duty, exactExchangeRate).Mul(duty, exactDutyRate)
		require.Equal(t, roundHalfUp(duty), estimate.DutyJMD)
		require.Equal(t, roundHalfUp(exactFirst)+roundHalfUp(exactHandling)+roundHalfUp(duty), estimate.TotalJMD)
	})
}
