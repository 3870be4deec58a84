package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/realtime"
)

func TestSocketWithoutValidTokenIsClosedAsInvalidSession(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, token := range []string{"not-a-token", server.Staff.Token + "x"} {
		server.Anonymous.Token = token

		assert.Equal(t, realtime.CloseInvalidSession, server.Anonymous.OpenSocket().WaitForClose(), "token %q", token)
	}
}

func TestOversizedSocketMessageIsNotAuthenticated(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Anonymous.Token = strings.Repeat("a", 5000)

	assert.NotEqual(t, realtime.CloseInvalidSession, server.Anonymous.OpenSocket().WaitForClose())
}

func TestSocketAcceptsAnyOrigin(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	socket := server.Staff.WithHeader("Origin", "https://preview.example.com").OpenSocket()

	pkg := server.ReceivePackage(server.RegisterCustomer())

	assert.Contains(t, server.DrainUpdates(socket), realtime.Update{Resource: realtime.Package, ID: &pkg.ID})
}

func TestSocketRouteRefusesPlainRequest(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	assert.Equal(t, "malformed_request", server.Anonymous.Get("/ws").RequireRefusal(http.StatusBadRequest).Code)
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	socket, otherSessionSocket := customer.OpenSocket(), server.LogIn(customer.User.Email).OpenSocket()

	customer.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, realtime.CloseInvalidSession, socket.WaitForClose())
	assert.Empty(t, server.DrainUpdates(otherSessionSocket))
}

func TestPasswordChangeClosesOtherSessionsSockets(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	socket, otherSessionSocket := customer.OpenSocket(), server.LogIn(customer.User.Email).OpenSocket()

	customer.Post("/me/password", apptest.Fields{"currentPassword": apptest.Password, "newPassword": "another password"}).RequireSuccess()

	assert.Equal(t, realtime.CloseInvalidSession, otherSessionSocket.WaitForClose())
	assert.Empty(t, server.DrainUpdates(socket))
}

func TestDeletionRequestClosesSocket(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	socket := customer.OpenSocket()

	customer.Post("/me/deletion-request", nil).RequireSuccess()

	assert.Equal(t, realtime.CloseInvalidSession, socket.WaitForClose())
}

func TestDeactivationClosesStaffSocket(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	socket := server.Staff.OpenSocket()

	server.Admin.Patch("/staff/"+server.Staff.User.ID.String(), apptest.Fields{"active": false}).RequireSuccess()

	assert.Equal(t, realtime.CloseInvalidSession, socket.WaitForClose())
}
