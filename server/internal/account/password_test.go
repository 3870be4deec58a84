package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
)

const newPassword = "a brand new password"

func changePassword(client *apptest.Client, currentPassword string) apptest.Response {
	return client.Post("/me/password", apptest.Fields{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	changePassword(customer, apptest.Password).RequireSuccess()

	sendLogin(server, customer.User.Email, apptest.Password).RequireRefusal(http.StatusUnauthorized)
	sendLogin(server, customer.User.Email, newPassword).RequireSuccess()
}

func TestPasswordChangeRevokesTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	phone := server.RegisterCustomer()
	tablet := server.LogIn(phone.User.Email)

	changePassword(phone, apptest.Password).RequireSuccess()

	phone.Get("/me").RequireSuccess()
	tablet.Get("/me").RequireRefusal(http.StatusUnauthorized)
}

func TestWrongCurrentPasswordDoesNotSignOut(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	refusal := changePassword(customer, "not the password").RequireRefusal(http.StatusForbidden)

	assert.Contains(t, refusal.Fields, "currentPassword")
	customer.Get("/me").RequireSuccess()
}

func TestPasswordChangeInFlightCannotOverwriteAReset(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	principal, err := server.App.Accounts.Authenticate(t.Context(), customer.Token)
	require.NoError(t, err)
	sendReset(server, customer.User.Email, requestResetCode(server, customer.User.Email)).RequireSuccess()

	err = server.App.Accounts.ChangePassword(t.Context(), principal,
		account.PasswordChangeInput{CurrentPassword: apptest.Password, NewPassword: "a stale password"})

	require.ErrorContains(t, err, "wrong_password")
	sendLogin(server, customer.User.Email, newPassword).RequireSuccess()
}
