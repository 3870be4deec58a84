package deletion_test

import (
	"fmt"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/dashboard"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
)

func completeDeletion(server *apptest.Server, customer *apptest.Client) apptest.Response {
	return server.Staff.Post("/deletion-requests/"+customer.User.ID.String()+"/complete", nil)
}

// findTablesContaining searches whole rows as text, which covers every column of every type.
func findTablesContaining(t *testing.T, server *apptest.Server, value any) []string {
	t.Helper()
	tables, err := server.App.DB.Migrator().GetTables()
	require.NoError(t, err)
	return lo.Filter(tables, func(table string, _ int) bool {
		var isFound bool
		statement := "SELECT EXISTS (SELECT FROM " + table + " AS record WHERE record::text ILIKE ?)"
		require.NoError(t, server.App.DB.Raw(statement, database.BuildContainsPattern(fmt.Sprint(value))).Scan(&isFound).Error)
		return isFound
	})
}

func countUploadedFiles(server *apptest.Server) int {
	return len(lo.Must(os.ReadDir(server.Config.UploadDirectory)))
}

func TestErasureLeavesNoDetailInAnyTableOrFile(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := createCustomerWithEveryFeature(server)
	details := []any{marker, phone, trn, latitude, longitude, customer.User.ID}
	for _, detail := range details {
		require.NotEmpty(t, findTablesContaining(t, server, detail), "detail %v", detail)
	}

	completeDeletion(server, customer).RequireSuccess()

	for _, detail := range details {
		assert.Empty(t, findTablesContaining(t, server, detail), "detail %v", detail)
	}
	assert.Zero(t, countUploadedFiles(server))
}

func TestErasureKeepsTheRetiredNumberAndAnonymousShipments(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := createCustomerWithEveryFeature(server)

	completeDeletion(server, customer).RequireSuccess()

	assert.Equal(t, []string{"account_numbers"}, findTablesContaining(t, server, *customer.User.AccountNumber))
	assert.Len(t, apptest.DecodeItems[parcel.View](server.Staff.Get("/packages")), 2)
}

func TestAnonymousShipmentsAreInNoStaffQueue(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := createCustomerWithEveryFeature(server)

	completeDeletion(server, customer).RequireSuccess()

	expected := dashboard.Today{Date: "2027-01-06", ReceivedTodayCount: 2}
	assert.Equal(t, expected, apptest.Decode[dashboard.Today](server.Staff.Get("/today")))
}

func TestErasureLeavesOtherCustomersIntact(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	other := server.RegisterCustomer()
	request := server.BookDelivery(other)
	pkg := other.GetPackage(request.PackageIDs[0])

	completeDeletion(server, createCustomerWithEveryFeature(server)).RequireSuccess()

	assert.Equal(t, request, other.GetDelivery(request.ID))
	assert.Equal(t, pkg, other.GetPackage(pkg.ID))
	assert.Equal(t, 1, countUploadedFiles(server))
}

func TestErasedEmailCanRegisterAgainWithANewNumber(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	requestDeletion(customer).RequireSuccess()
	completeDeletion(server, customer).RequireSuccess()

	registered := server.RegisterCustomer(apptest.Fields{"email": customer.User.Email})

	assert.NotEqual(t, customer.User.AccountNumber, registered.User.AccountNumber)
}

func TestCleanupRemovesAnOrphanAndKeepsEveryKindOfReferencedFile(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	createCustomerWithEveryFeature(server)
	server.Admin.PostMultipart("/certificate", apptest.Fields{"file": apptest.PDF, "validUntil": "2027-12-31"}).RequireSuccess()
	referencedFileCount := countUploadedFiles(server)
	require.NoError(t, os.WriteFile(server.App.Files.GetPath(uuid.NewString()+".pdf"), apptest.PDF, 0o600))
	// A file's age comes from the real clock.
	server.Clock.SetTime(time.Now().Add(2 * time.Hour).Format(time.RFC3339))

	require.NoError(t, server.App.RemoveExpiredData(t.Context()))

	assert.Equal(t, referencedFileCount, countUploadedFiles(server))
}
