package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/catalog"
)

func TestRegistrationSignsInWithAnAccountNumber(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	customer := server.RegisterCustomer()

	user := getProfile(customer)
	assert.Equal(t, account.RoleCustomer, user.Role)
	assert.Regexp(t, `^SJ\d{6}$`, *user.AccountNumber)
}

func TestRegistrationStoresTypedDetailsInTheirCleanForm(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	user := server.RegisterCustomer(apptest.Fields{
		"fullName": " Keisha Brown ", "email": " Keisha@Example.COM\u200b", "phone": "(658) 555 0142",
	}).User

	assert.Equal(t, "Keisha Brown", user.FullName)
	assert.Equal(t, "keisha@example.com", user.Email)
	assert.Equal(t, "+16585550142", user.Phone)
}

func TestRegistrationReportsEveryInvalidFieldTogether(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	registration := server.BuildRegistration(apptest.Fields{
		"fullName": " ", "email": "keisha", "password": "short", "phone": "555-0142", "accountType": "business",
	})

	refusal := server.Anonymous.Post("/auth/register", registration).RequireRefusal(http.StatusUnprocessableEntity)

	assert.Equal(t, map[string]string{
		"fullName":    "This is required.",
		"email":       "Enter an e-mail address like name@example.com.",
		"password":    "Use at least 8 characters.",
		"phone":       "Add the area code, such as 876 or 658.",
		"companyName": "This is required.",
	}, refusal.Fields)
}

func TestRegistrationRefusesA73BytePassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	response := server.Anonymous.Post("/auth/register", server.BuildRegistration(apptest.Fields{"password": strings.Repeat("a", 73)}))

	assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields["password"], "72 characters or fewer")
}

func TestRegistrationRefusesAnEmailTakenInAnotherLetterCase(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.RegisterCustomer(apptest.Fields{"email": "keisha@example.com"})

	response := server.Anonymous.Post("/auth/register", server.BuildRegistration(apptest.Fields{"email": "KEISHA@example.com"}))

	assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields["email"], "already exists")
}

func TestSimultaneousRegistrationsOfOneEmailCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	registration := server.BuildRegistration()

	countByStatus := apptest.SendConcurrently(8, func(int) apptest.Response { return server.Anonymous.Post("/auth/register", registration) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 7}, countByStatus)
}

func TestRegistrationRefusesAnInactiveBranch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	branch := apptest.Decode[catalog.Branch](server.Admin.Post("/branches", apptest.BuildBranch(apptest.Fields{"active": false})))

	response := server.Anonymous.Post("/auth/register", server.BuildRegistration(apptest.Fields{"defaultBranchId": branch.ID}))

	assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, "defaultBranchId")
}

func TestOnlyABusinessKeepsItsCompanyName(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	business := server.RegisterCustomer(apptest.Fields{"accountType": "business", "companyName": "Brown Imports"})
	individual := server.RegisterCustomer(apptest.Fields{"companyName": "Brown Imports"})

	assert.Equal(t, "Brown Imports", business.User.CompanyName)
	assert.Empty(t, individual.User.CompanyName)
}

func TestRegistrationCannotSetTheRole(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	customer := server.RegisterCustomer(apptest.Fields{"role": "admin"})

	assert.Equal(t, account.RoleCustomer, getProfile(customer).Role)
}
