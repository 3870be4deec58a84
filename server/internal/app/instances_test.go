package app_test

import (
	"context"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"swallowtail/server/internal/app"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/realtime"
)

const pushToken = "device-1"

type pushSenderFunc func(ctx context.Context) error

func (send pushSenderFunc) SendPush(ctx context.Context, _ string, _ notification.Push) error {
	return send(ctx)
}

func registerCustomerWithDevice(server *apptest.Server) *apptest.Client {
	customer := server.RegisterCustomer()
	customer.Put("/me/push-token", apptest.Fields{"token": pushToken}).RequireSuccess()
	return customer
}

func TestChangeOnOneInstanceReachesSocketOnAnother(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	_, secondURL := server.StartInstance()
	customer := server.RegisterCustomer()
	socket := customer.WithBaseURL(secondURL).OpenSocket()

	pkg := server.ReceivePackage(customer)

	assert.Contains(t, server.DrainUpdates(socket), realtime.Update{Resource: realtime.Package, ID: &pkg.ID})
}

func TestSignOutOnOneInstanceClosesSocketOnAnother(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	_, secondURL := server.StartInstance()
	socket := server.Staff.WithBaseURL(secondURL).OpenSocket()

	server.Staff.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, realtime.CloseInvalidSession, socket.WaitForClose())
}

func TestConcurrentInstancesSendEachPushOnce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	second, _ := server.StartInstance()
	customer := registerCustomerWithDevice(server)
	var packageIDs []uuid.UUID

	for range 20 {
		packageIDs = append(packageIDs, server.ReceivePackage(customer).ID)
		var dispatchers errgroup.Group
		for _, instance := range []*app.App{server.App, second} {
			dispatchers.Go(func() error { return instance.Dispatcher.DispatchPending(t.Context()) })
		}
		require.NoError(t, dispatchers.Wait())
	}

	pushes := server.Pushes.ListPushes(pushToken)
	assert.Equal(t, packageIDs, lo.Map(pushes, func(push notification.Push, _ int) uuid.UUID { return *push.PackageID }))
}

func TestPushThatOneInstanceIsSendingIsSkippedByAnother(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	sendCount := 0
	second, _ := server.StartInstance(func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.PushSender = pushSenderFunc(func(ctx context.Context) error {
			sendCount++
			return server.App.Dispatcher.DispatchPending(ctx)
		})
	})
	server.ReceivePackage(registerCustomerWithDevice(server))

	require.NoError(t, second.Dispatcher.DispatchPending(t.Context()))

	assert.Equal(t, 1, sendCount)
	assert.Empty(t, server.Pushes.ListPushes(pushToken))
}

func TestBackgroundWorkSendsPendingPushes(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	pkg := server.ReceivePackage(registerCustomerWithDevice(server))
	var worker sync.WaitGroup
	t.Cleanup(worker.Wait)

	worker.Go(func() { server.App.RunBackgroundWork(t.Context()) })

	apptest.WaitUntil(t, func() bool { return len(server.Pushes.ListPushes(pushToken)) > 0 })
	assert.Equal(t, &pkg.ID, server.Pushes.ListPushes(pushToken)[0].PackageID)
}
