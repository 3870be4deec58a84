package dashboard_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/dashboard"
)

func getSetupStatus(server *apptest.Server) dashboard.SetupStatus {
	return apptest.Decode[dashboard.SetupStatus](server.Admin.Get("/setup"))
}

func TestSetupNeedsAnActiveBranch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	require.Equal(t, dashboard.SetupStatus{HasBranch: true}, getSetupStatus(server))

	server.Admin.Put("/branches/"+server.Branch.ID.String(), apptest.BuildBranch(apptest.Fields{"active": false})).RequireSuccess()

	assert.Zero(t, getSetupStatus(server))
}

func TestSetupNeedsAllThreeWarehouseAddresses(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, warehouseID := range []string{"usa-air", "usa-sea", "china"} {
		assert.False(t, getSetupStatus(server).HasWarehouseAddresses, "before %s", warehouseID)
		server.Admin.Put("/warehouse-addresses/"+warehouseID, apptest.Fields{"lines": []string{"{ACCOUNT}"}}).RequireSuccess()
	}

	assert.True(t, getSetupStatus(server).HasWarehouseAddresses)
}

func TestSetupNeedsARateCardInForceForEachMode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SaveRateCard(apptest.Fields{"mode": "air_usa"})
	server.SaveRateCard(apptest.Fields{"mode": "sea_usa"})

	server.SaveRateCard(apptest.Fields{"mode": "china", "effectiveFrom": "2027-01-07"})
	assert.False(t, getSetupStatus(server).HasRateCards)

	server.Clock.SetTime("2027-01-07T00:00:00-05:00")
	assert.True(t, getSetupStatus(server).HasRateCards)
}

func TestSetupRecognizesDeliveryFeesAndTheCertificate(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.SaveDeliveryFees(0)
	server.Admin.PostMultipart("/certificate", apptest.Fields{"file": apptest.PDF, "validUntil": "2027-12-31"}).RequireSuccess()

	assert.Equal(t, dashboard.SetupStatus{HasBranch: true, HasDeliveryFees: true, HasCertificate: true}, getSetupStatus(server))
}
