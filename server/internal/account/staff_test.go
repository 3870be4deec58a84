package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
)

func buildStaffPath(member *apptest.Client) string {
	return "/staff/" + member.User.ID.String()
}

func TestAdminAddsAStaffMemberWhoCanSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.Admin.Post("/staff", apptest.Fields{
		"fullName": "Tanya Clarke", "email": "Tanya@example.com", "password": apptest.Password, "role": "staff",
	}).RequireSuccess()

	assert.Equal(t, account.RoleStaff, server.LogIn("tanya@example.com").User.Role)
}

func TestStaffListHasActiveMembersFirstAndNoCustomers(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.RegisterCustomer()
	server.Admin.Patch(buildStaffPath(server.Staff), apptest.Fields{"active": false}).RequireSuccess()

	staff := apptest.DecodeItems[account.User](server.Admin.Get("/staff"))

	assert.Equal(t, []uuid.UUID{server.Admin.User.ID, server.Staff.User.ID}, listUserIDs(staff))
}

func TestDeactivationRevokesSessionsAndBlocksSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.Admin.Patch(buildStaffPath(server.Staff), apptest.Fields{"active": false}).RequireSuccess()

	server.Staff.Get("/me").RequireRefusal(http.StatusUnauthorized)
	sendLogin(server, server.Staff.User.Email, apptest.Password).RequireRefusal(http.StatusUnauthorized)
}

func TestDeactivatedStaffCannotUseAResetCode(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	code := requestResetCode(server, server.Staff.User.Email)

	server.Admin.Patch(buildStaffPath(server.Staff), apptest.Fields{"active": false}).RequireSuccess()

	sendReset(server, server.Staff.User.Email, code).RequireRefusal(http.StatusUnprocessableEntity)
}

func TestReactivatedStaffCanSignInAgain(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Admin.Patch(buildStaffPath(server.Staff), apptest.Fields{"active": false}).RequireSuccess()

	server.Admin.Patch(buildStaffPath(server.Staff), apptest.Fields{"active": true}).RequireSuccess()

	sendLogin(server, server.Staff.User.Email, apptest.Password).RequireSuccess()
}

func TestRoleChangeAppliesToAnOpenSession(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	otherAdmin := server.CreateStaff(account.RoleAdmin)

	server.Admin.Patch(buildStaffPath(otherAdmin), apptest.Fields{"role": "staff"}).RequireSuccess()

	otherAdmin.Get("/staff").RequireRefusal(http.StatusForbidden)
}

func TestLastAdminCannotBeRemoved(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, change := range []apptest.Fields{{"active": false}, {"role": "staff"}} {
		refusal := server.Admin.Patch(buildStaffPath(server.Admin), change).RequireRefusal(http.StatusConflict)

		assert.Equal(t, "last_admin", refusal.Code)
	}
}

func TestOneOfTwoAdminsWhoResignSimultaneouslyRemains(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	admins := []*apptest.Client{server.Admin, server.CreateStaff(account.RoleAdmin)}

	countByStatus := apptest.SendConcurrently(len(admins), func(index int) apptest.Response {
		return admins[index].Patch(buildStaffPath(admins[index]), apptest.Fields{"role": "staff"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countByStatus)
}

func TestCustomerCannotBePromoted(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	server.Admin.Patch(buildStaffPath(customer), apptest.Fields{"role": "admin"}).RequireRefusal(http.StatusNotFound)
}
