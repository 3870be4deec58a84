package deletion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/deletion"
)

func requestDeletion(customer *apptest.Client) apptest.Response {
	return customer.Post("/me/deletion-request", nil)
}

func listRequests(server *apptest.Server) []deletion.Request {
	return apptest.ListAllPages[deletion.Request](server.Staff, "/deletion-requests")
}

func TestDeletionRequestSignsOutEveryDevice(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	phone := server.RegisterCustomer()
	tablet := server.LogIn(phone.User.Email)

	requestDeletion(phone).RequireSuccess()

	phone.Get("/me").RequireRefusal(http.StatusUnauthorized)
	tablet.Get("/me").RequireRefusal(http.StatusUnauthorized)
}

func TestSigningInShowsTheRequestDue30DaysLaterInJamaica(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	server.Clock.SetTime("2027-01-06T23:59:00-05:00")

	requestDeletion(customer).RequireSuccess()

	assert.EqualValues(t, "2027-02-05", *server.LogIn(customer.User.Email).User.DeletionDueDate)
}

func TestRepeatedRequestKeepsTheFirstDueDate(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	requestDeletion(customer).RequireSuccess()
	server.Clock.AdvanceTime(48 * time.Hour)

	requestDeletion(server.LogIn(customer.User.Email)).RequireSuccess()

	assert.EqualValues(t, "2027-02-05", listRequests(server)[0].DueDate)
}

func TestRequestIsOverdueAfterItsDueDate(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	requestDeletion(customer).RequireSuccess()

	server.Clock.SetTime("2027-02-05T23:59:00-05:00")
	assert.False(t, listRequests(server)[0].IsOverdue)

	server.Clock.SetTime("2027-02-06T00:00:00-05:00")
	assert.True(t, listRequests(server)[0].IsOverdue)
}

func TestRequestsArePagedEarliestDueFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	later, earlier := server.RegisterCustomer(), server.RegisterCustomer()
	requestDeletion(earlier).RequireSuccess()
	server.Clock.AdvanceTime(time.Microsecond)
	requestDeletion(later).RequireSuccess()

	userIDs := lo.Map(listRequests(server), func(request deletion.Request, _ int) uuid.UUID { return request.UserID })

	assert.Equal(t, []uuid.UUID{earlier.User.ID, later.User.ID}, userIDs)
}

func TestCancelledRequestCannotBeCompleted(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	requestDeletion(customer).RequireSuccess()

	server.LogIn(customer.User.Email).Delete("/me/deletion-request").RequireSuccess()

	assert.Empty(t, listRequests(server))
	completeDeletion(server, customer).RequireRefusal(http.StatusNotFound)
}
