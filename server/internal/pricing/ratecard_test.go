package pricing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/pricing"
)

func listCurrentCards(server *apptest.Server) []pricing.RateCard {
	return apptest.DecodeItems[pricing.RateCard](server.Anonymous.Get("/rate-cards"))
}

func TestCardTakesEffectAtMidnightInJamaica(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	current := server.SaveRateCard()
	next := server.SaveRateCard(apptest.Fields{"effectiveFrom": "2027-01-07"})

	server.Clock.SetTime("2027-01-06T23:59:59-05:00")
	assert.Equal(t, []pricing.RateCard{current}, listCurrentCards(server))

	server.Clock.AdvanceTime(time.Second)
	assert.Equal(t, []pricing.RateCard{next}, listCurrentCards(server))
}

func TestRateSheetHasTheLatestCardOfEachMode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	air, china := server.SaveRateCard(), server.SaveRateCard(apptest.Fields{"mode": "china"})
	server.SaveRateCard(apptest.Fields{"effectiveFrom": "2026-06-01"})

	assert.ElementsMatch(t, []pricing.RateCard{air, china}, listCurrentCards(server))
}

func TestSavingTheSameModeAndDateReplacesTheCard(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	expected := server.SaveRateCard()

	replacement := server.SaveRateCard(apptest.Fields{"handlingJmd": 0})

	expected.HandlingJMD = 0
	assert.Equal(t, expected, replacement)
	assert.Equal(t, []pricing.RateCard{expected}, listCurrentCards(server))
}

func TestDeletedScheduledCardNeverTakesEffect(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	card := server.SaveRateCard(apptest.Fields{"effectiveFrom": "2027-01-07"})

	server.Admin.Delete("/rate-cards/" + card.ID.String()).RequireSuccess()

	server.Clock.AdvanceTime(24 * time.Hour)
	assert.Empty(t, listCurrentCards(server))
}

func TestCardInForceCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	card := server.SaveRateCard(apptest.Fields{"effectiveFrom": "2027-01-06"})

	server.Admin.Delete("/rate-cards/" + card.ID.String()).RequireRefusal(http.StatusNotFound)

	assert.Len(t, listCurrentCards(server), 1)
}

func TestInvalidCardNamesItsField(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for field, value := range (apptest.Fields{
		"basis": "per_cuft", "firstUnitJmd": -1, "handlingJmd": nil, "usdToJmd": 0, "effectiveFrom": "2027-02-30",
	}) {
		response := server.Admin.Post("/rate-cards", apptest.BuildRateCard(apptest.Fields{field: value}))

		assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, field)
	}
}

func TestHistoryPagesOneModeLatestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	current := server.SaveRateCard()
	future := server.SaveRateCard(apptest.Fields{"effectiveFrom": "2027-06-01"})
	past := server.SaveRateCard(apptest.Fields{"effectiveFrom": "2026-06-01"})
	server.SaveRateCard(apptest.Fields{"mode": "china"})

	history := apptest.ListAllPages[pricing.RateCard](server.Admin, "/rate-cards/history?mode=air_usa")

	assert.Equal(t, []pricing.RateCard{future, current, past}, history)
}

func TestSampleEstimateSavesNoCard(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	estimate := apptest.Decode[pricing.Estimate](server.Admin.Post("/rate-cards/sample-estimate", apptest.BuildRateCard()))

	assert.EqualValues(t, 2600, estimate.TotalJMD)
	assert.Empty(t, listCurrentCards(server))
}
