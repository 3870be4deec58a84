package notification_test

import (
	"context"
	"errors"
	"log/slog"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/parcel"
)

var errProviderDown = errors.New("push provider is down")

// senderFunc implements notification.PushSender.
type senderFunc func(ctx context.Context, token string, push notification.Push) error

func (send senderFunc) SendPush(ctx context.Context, token string, push notification.Push) error {
	return send(ctx, token, push)
}

func newDispatcher(server *apptest.Server, sender senderFunc) *notification.Dispatcher {
	return &notification.Dispatcher{DB: server.App.DB, Sender: sender, Logger: slog.New(slog.DiscardHandler)}
}

// dispatchWithFailingToken runs the job with a sender that fails for failingToken only.
func dispatchWithFailingToken(t *testing.T, server *apptest.Server, failingToken string) {
	t.Helper()
	dispatcher := newDispatcher(server, func(ctx context.Context, token string, push notification.Push) error {
		if token == failingToken {
			return errProviderDown
		}
		return server.Pushes.SendPush(ctx, token, push)
	})
	require.NoError(t, dispatcher.DispatchPending(t.Context()))
}

// enqueueNotifications returns the titles of the notifications, in order.
func enqueueNotifications(t *testing.T, server *apptest.Server, customer *apptest.Client, notificationCount int) []string {
	t.Helper()
	titles := lo.Times(notificationCount, strconv.Itoa)
	drafts := lo.Map(titles, func(title string, _ int) notification.Draft {
		return notification.Draft{UserID: customer.User.ID, Kind: notification.KindStatus, Title: title}
	})
	require.NoError(t, notification.Enqueue(server.App.DB, drafts...))
	return titles
}

// startStalledDispatcher returns once a dispatcher has claimed the one pending push. Its send
// returns only when the test ends.
func startStalledDispatcher(t *testing.T, server *apptest.Server) {
	t.Helper()
	sendStarted := make(chan struct{})
	dispatcher := newDispatcher(server, func(context.Context, string, notification.Push) error {
		close(sendStarted)
		<-t.Context().Done()
		return errProviderDown
	})
	var job sync.WaitGroup
	job.Go(func() { _ = dispatcher.DispatchPending(t.Context()) })
	t.Cleanup(job.Wait)
	apptest.ReceiveValue(t, sendStarted)
}

func listTitles(pushes []notification.Push) []string {
	return lo.Map(pushes, func(push notification.Push, _ int) string { return push.Title })
}

func TestSentPushIsNotSentAgain(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ReceivePackage(savePushToken(server.RegisterCustomer(), phoneToken))
	dispatchPushes(t, server, phoneToken)

	server.Clock.AdvanceTime(24 * time.Hour)

	assert.Len(t, dispatchPushes(t, server, phoneToken), 1)
}

func TestOneRunSendsSeveralBatchesInOrder(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := savePushToken(server.RegisterCustomer(), phoneToken)

	titles := enqueueNotifications(t, server, customer, 1200)

	assert.Equal(t, titles, listTitles(dispatchPushes(t, server, phoneToken)))
}

func TestFailedPushIsRetriedAfterADelay(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ReceivePackage(savePushToken(server.RegisterCustomer(), phoneToken))

	dispatchWithFailingToken(t, server, phoneToken)

	assert.Empty(t, dispatchPushes(t, server, phoneToken))
	server.Clock.AdvanceTime(2 * time.Second)
	assert.Len(t, dispatchPushes(t, server, phoneToken), 1)
}

func TestPushSurvivesDaysOfFailures(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ReceivePackage(savePushToken(server.RegisterCustomer(), phoneToken))

	for range 40 {
		dispatchWithFailingToken(t, server, phoneToken)
		server.Clock.AdvanceTime(2 * time.Hour)
	}

	assert.Len(t, dispatchPushes(t, server, phoneToken), 1)
}

func TestFailingDeviceWithABacklogBlocksNoOtherDevice(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	enqueueNotifications(t, server, savePushToken(server.RegisterCustomer(), phoneToken), 600)
	server.ReceivePackage(savePushToken(server.RegisterCustomer(), tabletToken))

	dispatchWithFailingToken(t, server, phoneToken)

	assert.Len(t, server.Pushes.ListPushes(tabletToken), 1)
}

func TestStalledSenderBlocksNoRequest(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := savePushToken(server.RegisterCustomer(), phoneToken)
	pkg := server.ReceivePackage(customer)

	startStalledDispatcher(t, server)

	server.AdvancePackage(pkg.ID, parcel.StatusInTransit)
	customer.Post("/auth/logout", nil).RequireSuccess()
}

func TestPushClaimedByAStalledInstanceIsSentWhenTheClaimExpires(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ReceivePackage(savePushToken(server.RegisterCustomer(), phoneToken))

	startStalledDispatcher(t, server)

	assert.Empty(t, dispatchPushes(t, server, phoneToken))
	server.Clock.AdvanceTime(15 * time.Second)
	assert.Len(t, dispatchPushes(t, server, phoneToken), 1)
}

func TestPushSentDuringShutdownIsNotSentAgain(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.ReceivePackage(savePushToken(server.RegisterCustomer(), phoneToken))
	ctx, shutDown := context.WithCancel(t.Context())
	dispatcher := newDispatcher(server, func(ctx context.Context, token string, push notification.Push) error {
		defer shutDown()
		return server.Pushes.SendPush(ctx, token, push)
	})

	require.ErrorIs(t, dispatcher.DispatchPending(ctx), context.Canceled)

	server.Clock.AdvanceTime(time.Hour)
	assert.Len(t, dispatchPushes(t, server, phoneToken), 1)
}

func TestTwoDispatchersSendEachPushOnce(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	secondInstance, _ := server.StartInstance()
	titles := enqueueNotifications(t, server, savePushToken(server.RegisterCustomer(), phoneToken), 1200)

	var jobs errgroup.Group
	jobs.Go(func() error { return server.App.Dispatcher.DispatchPending(t.Context()) })
	jobs.Go(func() error { return secondInstance.Dispatcher.DispatchPending(t.Context()) })

	require.NoError(t, jobs.Wait())
	assert.Equal(t, lo.CountValues(titles), lo.CountValues(listTitles(server.Pushes.ListPushes(phoneToken))))
}
