package notification_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/parcel"
)

func listUnreadIDs(customer *apptest.Client) []uuid.UUID {
	return lo.FilterMap(customer.ListNotifications(), func(entry notification.Notification, _ int) (uuid.UUID, bool) {
		return entry.ID, entry.ReadAt == nil
	})
}

func TestNotificationsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.AdvancePackage(server.ReceivePackage(customer).ID, parcel.StatusInTransit)

	notifications := apptest.ListAllPages[notification.Notification](customer, "/notifications")

	titles := lo.Map(notifications, func(entry notification.Notification, _ int) string { return entry.Title })
	assert.Equal(t, []string{"On the way to Jamaica", "At Florida warehouse"}, titles)
}

func TestOnlyTheListedNotificationsAreMarkedRead(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.AdvancePackage(server.ReceivePackage(customer).ID, parcel.StatusInTransit)
	unreadIDs := listUnreadIDs(customer)

	customer.Post("/notifications/read", apptest.Fields{"ids": unreadIDs[:1]}).RequireSuccess()

	assert.Equal(t, unreadIDs[1:], listUnreadIDs(customer))
}

func TestEmptyListMarksNothingRead(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.ReceivePackage(customer)

	customer.Post("/notifications/read", apptest.Fields{"ids": []uuid.UUID{}}).RequireSuccess()

	assert.Len(t, listUnreadIDs(customer), 1)
}

func TestMarkingAllReadLeavesOtherCustomersUnread(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer, other := server.RegisterCustomer(), server.RegisterCustomer()
	server.ReceivePackage(customer)
	server.ReceivePackage(other)

	customer.Post("/notifications/read", apptest.Fields{}).RequireSuccess()

	assert.Empty(t, listUnreadIDs(customer))
	assert.Len(t, listUnreadIDs(other), 1)
}

func TestAnotherCustomersNotificationCannotBeMarkedRead(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	owner, other := server.RegisterCustomer(), server.RegisterCustomer()
	server.ReceivePackage(owner)

	other.Post("/notifications/read", apptest.Fields{"ids": listUnreadIDs(owner)}).RequireSuccess()

	assert.Len(t, listUnreadIDs(owner), 1)
}

func TestCleanupDeletesNotificationsAfter90Days(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.ReceivePackage(customer)
	server.Clock.AdvanceTime(time.Second)
	server.ReceivePackage(customer)
	expected := customer.ListNotifications()[:1]
	server.Clock.AdvanceTime(90 * 24 * time.Hour)

	require.NoError(t, server.App.RemoveExpiredData(t.Context()))

	assert.Equal(t, expected, server.LogIn(customer.User.Email).ListNotifications())
}
