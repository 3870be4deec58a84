package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
)

func getProfile(client *apptest.Client) account.User {
	return apptest.Decode[account.User](client.Get("/me"))
}

func TestProfileUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	expected := getProfile(customer)
	expected.Phone, expected.Parish = "+13055550142", "Portland"

	customer.Patch("/me", apptest.Fields{"phone": "+1 305 555 0142", "parish": "Portland"}).RequireSuccess()

	assert.Equal(t, expected, getProfile(customer))
}

func TestProfileUpdateCannotSetTheRoleOrAccountNumber(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	expected := getProfile(customer)

	customer.Patch("/me", apptest.Fields{"role": "admin", "accountNumber": "SJ000001"}).RequireSuccess()

	assert.Equal(t, expected, getProfile(customer))
}

func TestTRNIsStoredAsNineDigits(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.Patch("/me", apptest.Fields{"trn": "123-456-789"}).RequireSuccess()

	assert.Equal(t, "123456789", getProfile(customer).TRN)
}

func TestEmptyTRNRemovesIt(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	customer.Patch("/me", apptest.Fields{"trn": "123456789"}).RequireSuccess()

	customer.Patch("/me", apptest.Fields{"trn": ""}).RequireSuccess()

	assert.Empty(t, getProfile(customer).TRN)
}

func TestProfileUpdateReportsEveryInvalidFieldTogether(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	refusal := customer.Patch("/me", apptest.Fields{"fullName": "", "phone": "", "trn": "1234"}).RequireRefusal(http.StatusUnprocessableEntity)

	assert.ElementsMatch(t, []string{"fullName", "phone", "trn"}, lo.Keys(refusal.Fields))
}

func TestBecomingABusinessRequiresACompanyName(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	refusal := customer.Patch("/me", apptest.Fields{"accountType": "business"}).RequireRefusal(http.StatusUnprocessableEntity)

	assert.Contains(t, refusal.Fields, "companyName")
}

func TestCustomerChoosesAnotherDefaultBranch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	branch := server.CreateBranch("Montego Bay")

	customer.Patch("/me", apptest.Fields{"defaultBranchId": branch.ID}).RequireSuccess()

	assert.Equal(t, &branch.ID, getProfile(customer).DefaultBranchID)
}

func TestUnknownDefaultBranchIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	refusal := customer.Patch("/me", apptest.Fields{"defaultBranchId": uuid.New()}).RequireRefusal(http.StatusUnprocessableEntity)

	assert.Contains(t, refusal.Fields, "defaultBranchId")
}

func TestEmailChangeRequiresTheCurrentPassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.Patch("/me", apptest.Fields{"email": "new@example.com"}).RequireRefusal(http.StatusForbidden)
	customer.Patch("/me", apptest.Fields{"email": "New@example.com", "currentPassword": apptest.Password}).RequireSuccess()

	assert.Equal(t, "new@example.com", getProfile(customer).Email)
}

func TestUnchangedEmailNeedsNoPassword(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.Patch("/me", apptest.Fields{"email": strings.ToUpper(customer.User.Email)}).RequireSuccess()

	assert.Equal(t, customer.User.Email, getProfile(customer).Email)
}

func TestEmailChangeRefusesAnEmailInUse(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	response := customer.Patch("/me", apptest.Fields{"email": server.Staff.User.Email, "currentPassword": apptest.Password})

	assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields["email"], "already exists")
}

func TestStaffProfileIgnoresCustomerFields(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.Staff.Patch("/me", apptest.Fields{"fullName": "Marcus A. Reid", "defaultBranchId": server.Branch.ID}).RequireSuccess()

	user := getProfile(server.Staff)
	assert.Equal(t, "Marcus A. Reid", user.FullName)
	assert.Nil(t, user.DefaultBranchID)
}
