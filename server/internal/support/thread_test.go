package support_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/realtime"
	"swallowtail/server/internal/support"
)

func getThread(customer *apptest.Client) support.Thread {
	return apptest.Decode[support.Thread](customer.Get(apptest.BuildThreadPath(customer, "")))
}

func TestNewCustomerHasAnEmptyThreadOutsideTheInbox(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	assert.Nil(t, getThread(customer).LastMessageAt)
	assert.Empty(t, listMessages(customer))
	assert.Empty(t, apptest.ListAllPages[support.Thread](server.Staff, "/support-threads"))
}

func TestEachMessageIsUnreadByTheOtherSide(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	server.Staff.SendMessage(customer).RequireSuccess()
	customer.SendMessage(customer).RequireSuccess()
	customer.SendMessage(customer, apptest.Fields{"text": "Thank you"}).RequireSuccess()

	thread := getThread(customer)
	assert.Equal(t, 1, thread.UnreadByUser)
	assert.Equal(t, 2, thread.UnreadByStaff)
	assert.Equal(t, "Thank you", thread.LastMessageText)
}

func TestStaffReadingClearsOnlyTheirSide(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.Staff.SendMessage(customer).RequireSuccess()
	customer.SendMessage(customer).RequireSuccess()

	server.Staff.Post(apptest.BuildThreadPath(customer, "/read"), nil).RequireSuccess()

	assert.Zero(t, getThread(customer).UnreadByStaff)
	assert.Equal(t, 1, getThread(customer).UnreadByUser)
}

func TestCustomerReadingClearsTheirSideAndTheReplyNotification(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.Staff.SendMessage(customer).RequireSuccess()
	customer.SendMessage(customer).RequireSuccess()

	customer.Post(apptest.BuildThreadPath(customer, "/read"), nil).RequireSuccess()

	assert.Zero(t, getThread(customer).UnreadByUser)
	assert.Equal(t, 1, getThread(customer).UnreadByStaff)
	assert.NotNil(t, customer.ListNotifications()[0].ReadAt)
}

func TestMessageReachesStaffLive(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	socket := server.Staff.OpenSocket()

	customer.SendMessage(customer).RequireSuccess()

	assert.Equal(t, []realtime.Update{{Resource: realtime.SupportThread, ID: &customer.User.ID}}, server.DrainUpdates(socket))
}

func TestReadingAThreadWithNothingUnreadPublishesNothing(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	socket := customer.OpenSocket()
	customer.SendMessage(customer).RequireSuccess()
	server.DrainUpdates(socket)

	customer.Post(apptest.BuildThreadPath(customer, "/read"), nil).RequireSuccess()

	assert.Empty(t, server.DrainUpdates(socket))
}

func TestInboxIsPagedUnreadFirstThenLatestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	older, newer, read := server.RegisterCustomer(), server.RegisterCustomer(), server.RegisterCustomer()
	for _, customer := range []*apptest.Client{older, newer, read} {
		server.Clock.AdvanceTime(time.Minute)
		customer.SendMessage(customer).RequireSuccess()
	}
	server.Staff.Post(apptest.BuildThreadPath(read, "/read"), nil).RequireSuccess()

	threads := apptest.ListAllPages[support.Thread](server.Staff, "/support-threads")

	assert.Equal(t, []support.Thread{getThread(newer), getThread(older), getThread(read)}, threads)
}
