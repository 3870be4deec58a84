package pricing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/pricing"
)

func getEstimate(server *apptest.Server, query string) pricing.Estimate {
	return apptest.Decode[pricing.Estimate](server.Anonymous.Get("/estimate?" + query))
}

func TestCalculatorPricesAirFreightWithoutSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveRateCard()

	estimate := getEstimate(server, "mode=air_usa&weightLb=3.2")

	assert.EqualValues(t, 2600, estimate.TotalJMD)
	assert.Equal(t, pricing.DutyNotIncluded, estimate.DutyStatus)
}

func TestCalculatorConvertsDimensionsToCubicFeet(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveRateCard(apptest.Fields{"mode": "sea_usa"})

	estimate := getEstimate(server, "mode=sea_usa&lengthIn=40&widthIn=40&heightIn=27")

	assert.Equal(t, getEstimate(server, "mode=sea_usa&cubicFt=25"), estimate)
	assert.EqualValues(t, 800+24*500, estimate.FreightJMD)
}

func TestCalculatorAssumesAnIndividualAccount(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveRateCard(apptest.Fields{"dutyRatePct": 20, "dutyFreeLimitUsd": 100})

	assert.Zero(t, getEstimate(server, "mode=air_usa&weightLb=1&valueUsd=100").DutyJMD)
	assert.EqualValues(t, 3160, getEstimate(server, "mode=air_usa&weightLb=1&valueUsd=100&accountType=business").DutyJMD)
}

func TestCalculatorAcceptsInputAtItsLimits(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveRateCard()
	server.SaveRateCard(apptest.Fields{"mode": "sea_usa"})

	assert.Positive(t, getEstimate(server, "mode=air_usa&weightLb=1000&valueUsd=100000").TotalJMD)
	assert.Positive(t, getEstimate(server, "mode=sea_usa&cubicFt=2500").TotalJMD)
}

func TestCalculatorTreatsABlankValueAsAbsent(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveRateCard()

	assert.Equal(t, pricing.DutyNotIncluded, getEstimate(server, "mode=air_usa&weightLb=1&valueUsd=").DutyStatus)
}

func TestCalculatorNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for query, expectedField := range map[string]string{
		"mode=rail&weightLb=1":                               "mode",
		"mode=air_usa":                                       "weightLb",
		"mode=china&cubicFt=2":                               "weightLb",
		"mode=air_usa&weightLb=0":                            "weightLb",
		"mode=air_usa&weightLb=NaN":                          "weightLb",
		"mode=air_usa&weightLb=1000.1":                       "weightLb",
		"mode=air_usa&weightLb=1&valueUsd=0":                 "valueUsd",
		"mode=air_usa&weightLb=1&valueUsd=100000.01":         "valueUsd",
		"mode=sea_usa&weightLb=3":                            "cubicFt",
		"mode=sea_usa&cubicFt=2500.1":                        "cubicFt",
		"mode=sea_usa&cubicFt=Inf":                           "cubicFt",
		"mode=sea_usa&lengthIn=200&widthIn=200&heightIn=200": "cubicFt",
	} {
		refusal := server.Anonymous.Get("/estimate?" + query).RequireRefusal(http.StatusUnprocessableEntity)

		assert.Contains(t, refusal.Fields, expectedField, query)
	}
}

func TestEstimateIsUnavailableWithoutACardInForce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveRateCard(apptest.Fields{"effectiveFrom": "2027-02-01"})

	refusal := server.Anonymous.Get("/estimate?mode=air_usa&weightLb=1").RequireRefusal(http.StatusConflict)

	assert.Equal(t, "Estimate unavailable", refusal.Message)
}
