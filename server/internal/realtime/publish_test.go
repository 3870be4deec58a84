package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/realtime"
)

func listResources(updates []realtime.Update) []realtime.Resource {
	return lo.Map(updates, func(update realtime.Update, _ int) realtime.Resource { return update.Resource })
}

func TestOwnerSocketReceivesPackageAndNotification(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	socket := customer.OpenSocket()

	pkg := server.ReceivePackage(customer)

	updates := server.DrainUpdates(socket)
	assert.ElementsMatch(t, []realtime.Resource{realtime.Package, realtime.Notification}, listResources(updates))
	assert.Contains(t, updates, realtime.Update{Resource: realtime.Package, ID: &pkg.ID})
}

func TestStaffAndAdminSocketsReceivePackageWithoutNotification(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	staffSocket, adminSocket := server.Staff.OpenSocket(), server.Admin.OpenSocket()

	pkg := server.ReceivePackage(customer)

	expected := []realtime.Update{{Resource: realtime.Package, ID: &pkg.ID}}
	assert.Equal(t, expected, server.DrainUpdates(staffSocket))
	assert.Equal(t, expected, server.DrainUpdates(adminSocket))
}

func TestBatchSendsEachCustomerOneUpdatePerResource(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	var packageIDs []uuid.UUID
	var sockets []*apptest.Socket
	for range 2 {
		customer := server.RegisterCustomer()
		socket := customer.OpenSocket()
		packageIDs = append(packageIDs, server.ReceivePackage(customer).ID, server.ReceivePackage(customer).ID)
		server.DrainUpdates(socket)
		sockets = append(sockets, socket)
	}

	server.Staff.Post("/packages/batch-status", apptest.Fields{"packageIds": packageIDs, "status": "customs"}).RequireSuccess()

	for _, socket := range sockets {
		assert.ElementsMatch(t, []realtime.Update{{Resource: realtime.Package}, {Resource: realtime.Notification}}, server.DrainUpdates(socket))
	}
}

func TestRolledBackChangeIsNotPublished(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	socket := server.Staff.OpenSocket()
	tx := server.App.DB.Begin()

	require.NoError(t, realtime.Publish(tx, realtime.Package, realtime.Change{ID: uuid.New()}))
	require.NoError(t, tx.Rollback().Error)

	assert.Empty(t, server.DrainUpdates(socket))
}

func TestChangeWithThousandsOfOwnersIsOneStaffUpdate(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	socket := server.Staff.OpenSocket()
	changes := lo.Times(5000, func(int) realtime.Change { return realtime.Change{ID: uuid.New(), OwnerID: new(uuid.New())} })

	require.NoError(t, realtime.Publish(server.App.DB, realtime.Package, changes...))

	assert.Equal(t, []realtime.Update{{Resource: realtime.Package}}, server.DrainUpdates(socket))
}
