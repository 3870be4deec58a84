package app_test

import (
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/realtime"
)

func TestDatabaseOutageAnswersUnavailable(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.StartDatabaseOutage()

	for _, response := range []apptest.Response{
		server.Staff.Get("/me"),
		server.Staff.Post("/packages/receive", apptest.BuildReceipt()),
		server.Anonymous.Get("/healthz"),
		server.Anonymous.Post("/auth/login", apptest.Fields{"email": server.Staff.User.Email, "password": apptest.Password}),
	} {
		assert.Equal(t, "unavailable", response.RequireRefusal(http.StatusServiceUnavailable).Code)
	}
}

func TestSessionWorksAgainAfterDatabaseOutage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	endOutage := server.StartDatabaseOutage()

	endOutage()

	// Each terminated connection of the pool can fail one request.
	for range server.Config.Database.MaxConnectionCount {
		assert.Contains(t, []int{http.StatusOK, http.StatusServiceUnavailable}, server.Staff.Get("/me").Status)
	}
	server.Staff.Get("/me").RequireSuccess()
}

func TestWritesInterruptedByDatabaseOutageAnswerUnavailable(t *testing.T) {
	t.Parallel()
	const writerCount = 8
	server := apptest.StartServer(t)
	var responseCount atomic.Int64
	var writers sync.WaitGroup
	lastStatuses := make([]int, writerCount)
	for index := range writerCount {
		writers.Go(func() {
			for lastStatuses[index] < http.StatusBadRequest {
				lastStatuses[index] = server.Staff.Post("/packages/receive", apptest.BuildReceipt()).Status
				responseCount.Add(1)
			}
		})
	}
	apptest.WaitUntil(t, func() bool { return responseCount.Load() > writerCount })

	server.StartDatabaseOutage()
	writers.Wait()

	assert.Subset(t, []int{http.StatusServiceUnavailable}, lastStatuses)
}

func TestSocketOpenedDuringDatabaseOutageIsToldToRetry(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.StartDatabaseOutage()

	assert.Equal(t, websocket.CloseTryAgainLater, server.Staff.OpenSocket().WaitForClose())
}

func TestOpenSocketRefetchesAndResumesAfterDatabaseOutage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	socket := customer.OpenSocket()
	endOutage := server.StartDatabaseOutage()
	for range server.Config.Database.MaxConnectionCount {
		customer.Get("/home").RequireRefusal(http.StatusServiceUnavailable)
	}

	endOutage()

	assert.Equal(t, realtime.Update{Resource: realtime.Package}, socket.ReadUpdate())
	pkg := server.ReceivePackage(customer)
	assert.Contains(t, server.DrainUpdates(socket), realtime.Update{Resource: realtime.Package, ID: &pkg.ID})
}

func TestFailedDiskWriteKeepsTheOldInvoice(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	packageID := server.ReceivePackage(customer).ID
	invoice := customer.UploadInvoice(packageID)
	server.ReviewInvoice(invoice.ID, apptest.Fields{"decision": "approved"}).RequireSuccess()
	expected := customer.GetPackage(packageID)
	// Unlike a permission change, a missing directory also fails the writes of root.
	movedDirectory := filepath.Join(t.TempDir(), "moved")
	require.NoError(t, os.Rename(server.Config.UploadDirectory, movedDirectory))

	response := customer.PostMultipart(apptest.BuildPackagePath(packageID, "/invoice"), apptest.Fields{"file": apptest.JPEG})

	require.NoError(t, os.Rename(movedDirectory, server.Config.UploadDirectory))
	response.RequireRefusal(http.StatusInternalServerError)
	assert.Equal(t, expected, customer.GetPackage(packageID))
	assert.Equal(t, apptest.PDF, customer.Get("/invoices/"+invoice.ID.String()+"/file").Body)
}
