package notification_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/notification"
)

const (
	phoneToken  = "phone"
	tabletToken = "tablet"
)

func savePushToken(client *apptest.Client, token string) *apptest.Client {
	client.Put("/me/push-token", apptest.Fields{"token": token}).RequireSuccess()
	return client
}

// dispatchPushes runs the job, and returns every push that token has received so far.
func dispatchPushes(t *testing.T, server *apptest.Server, token string) []notification.Push {
	t.Helper()
	require.NoError(t, server.App.Dispatcher.DispatchPending(t.Context()))
	return server.Pushes.ListPushes(token)
}

func TestStatusEventIsPushedWithItsPackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := savePushToken(server.RegisterCustomer(), phoneToken)

	pkg := server.ReceivePackage(customer)

	assert.Equal(t, []notification.Push{{
		ID: customer.ListNotifications()[0].ID, Kind: notification.KindStatus,
		Title: "At Florida warehouse", Body: pkg.TrackingNumber, PackageID: &pkg.ID,
	}}, dispatchPushes(t, server, phoneToken))
}

func TestEachDeviceOfTheCustomerGetsThePush(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := savePushToken(server.RegisterCustomer(), phoneToken)
	savePushToken(server.LogIn(customer.User.Email), tabletToken)

	server.ReceivePackage(customer)

	assert.Len(t, dispatchPushes(t, server, phoneToken), 1)
	assert.Len(t, dispatchPushes(t, server, tabletToken), 1)
}

func TestSettingSuppressesThePushOfItsKindButNotTheListEntry(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for setting, expectedKind := range map[string]notification.Kind{
		"statusPushEnabled": notification.KindSupport, "supportPushEnabled": notification.KindStatus,
	} {
		token := uuid.NewString()
		customer := savePushToken(server.RegisterCustomer(), token)
		customer.Patch("/me", apptest.Fields{setting: false}).RequireSuccess()

		server.ReceivePackage(customer)
		server.Staff.SendMessage(customer).RequireSuccess()

		pushes := dispatchPushes(t, server, token)
		require.Len(t, pushes, 1, setting)
		assert.Equal(t, expectedKind, pushes[0].Kind, setting)
		assert.Len(t, customer.ListNotifications(), 2, setting)
	}
}

func TestTokenMovesToTheAccountThatRegisteredItLast(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	previous := savePushToken(server.RegisterCustomer(), phoneToken)
	current := savePushToken(server.RegisterCustomer(), phoneToken)

	server.ReceivePackage(previous)
	pkg := server.ReceivePackage(current)

	pushes := dispatchPushes(t, server, phoneToken)
	require.Len(t, pushes, 1)
	assert.Equal(t, &pkg.ID, pushes[0].PackageID)
}

func TestPendingPushDoesNotFollowTheTokenToAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ReceivePackage(savePushToken(server.RegisterCustomer(), phoneToken))

	savePushToken(server.RegisterCustomer(), phoneToken)

	assert.Empty(t, dispatchPushes(t, server, phoneToken))
}

func TestSignOutStopsPendingAndLaterPushes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := savePushToken(server.RegisterCustomer(), phoneToken)
	server.ReceivePackage(customer)

	customer.Post("/auth/logout", nil).RequireSuccess()
	server.ReceivePackage(customer)

	assert.Empty(t, dispatchPushes(t, server, phoneToken))
}

func TestExpiredSessionGetsNoPush(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := savePushToken(server.RegisterCustomer(), phoneToken)
	server.Clock.AdvanceTime(90 * 24 * time.Hour)

	server.LogIn(server.Staff.User.Email).SendMessage(customer).RequireSuccess()

	assert.Empty(t, dispatchPushes(t, server, phoneToken))
}
