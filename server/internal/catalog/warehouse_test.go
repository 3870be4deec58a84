package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/catalog"
)

func saveWarehouseAddress(server *apptest.Server, warehouseID string, lines ...string) apptest.Response {
	return server.Admin.Put("/warehouse-addresses/"+warehouseID, apptest.Fields{"lines": lines})
}

func listWarehouseAddresses(client *apptest.Client) []catalog.WarehouseAddress {
	return apptest.DecodeItems[catalog.WarehouseAddress](client.Get("/warehouse-addresses"))
}

func TestCustomerGetsThreeAddressesWithTheirNameAndAccountNumber(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	warehouseIDs := []string{"usa-air", "usa-sea", "china"}
	for _, warehouseID := range warehouseIDs {
		saveWarehouseAddress(server, warehouseID, "{NAME}", "Suite {ACCOUNT}").RequireSuccess()
	}

	addresses := listWarehouseAddresses(customer)

	for index, warehouseID := range warehouseIDs {
		assert.Equal(t, warehouseID, addresses[index].ID)
		assert.Equal(t, []string{"Keisha Brown", "Suite " + *customer.User.AccountNumber}, addresses[index].Lines)
	}
}

func TestOnlyStaffSeeAnAddressThatIsNotSetUp(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	assert.Empty(t, listWarehouseAddresses(customer))
	assert.Len(t, listWarehouseAddresses(server.Admin), 3)
}

func TestPlaceholdersAreRecognizedAsTyped(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	saveWarehouseAddress(server, "usa-air", "{name}", "Suite { Account }", "仓库｛ACCOUNT｝").RequireSuccess()

	assert.Equal(t, []string{"{NAME}", "Suite {ACCOUNT}", "仓库{ACCOUNT}"}, listWarehouseAddresses(server.Admin)[0].Lines)
}

func TestWarehouseAddressRequiresTheAccountPlaceholder(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	refusal := saveWarehouseAddress(server, "usa-air", "{NAME}", "100 Example Way").RequireRefusal(http.StatusUnprocessableEntity)

	assert.Contains(t, refusal.Fields["lines"], "{ACCOUNT}")
}

func TestWarehouseNotesCanBeCleared(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Admin.Put("/warehouse-addresses/usa-air", apptest.Fields{"lines": []string{"{ACCOUNT}"}, "notes": "No liquids"}).RequireSuccess()

	saveWarehouseAddress(server, "usa-air", "{ACCOUNT}").RequireSuccess()

	assert.Empty(t, listWarehouseAddresses(server.Admin)[0].Notes)
}

func TestUnknownWarehouseIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	saveWarehouseAddress(server, "london", "{ACCOUNT}").RequireRefusal(http.StatusNotFound)
}
