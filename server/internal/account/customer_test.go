package account_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
)

func listUserIDs(users []account.User) []uuid.UUID {
	return lo.Map(users, func(user account.User, _ int) uuid.UUID { return user.ID })
}

func searchCustomers(server *apptest.Server, search string) []uuid.UUID {
	return listUserIDs(apptest.DecodeItems[account.User](server.Staff.Get("/customers?q=" + url.QueryEscape(search))))
}

func TestCustomerSearchMatchesWhatStaffType(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.RegisterCustomer()
	user := server.RegisterCustomer(apptest.Fields{
		"fullName": "Andre O’Connor", "email": "andre@example.com", "phone": "876-555-0177",
		"accountType": "business", "companyName": "Blue Mountain Parts",
	}).User
	digits := strings.TrimPrefix(*user.AccountNumber, "SJ")

	for _, search := range []string{
		"o'connor", "connor, andre", "blue parts", "ANDRE@example.com", "(876) 555-0177", "+1 876 555 0177", "sj " + digits,
	} {
		assert.Equal(t, []uuid.UUID{user.ID}, searchCustomers(server, search), "search %q", search)
	}
}

func TestCustomerSearchTakesWildcardsLiterally(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.RegisterCustomer()

	for _, search := range []string{"%", "_", `\`} {
		assert.Empty(t, searchCustomers(server, search), "search %q", search)
	}
}

func TestCustomersArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	older, newer := server.RegisterCustomer(), server.RegisterCustomer()

	customers := apptest.ListAllPages[account.User](server.Staff, "/customers")

	assert.Equal(t, []uuid.UUID{newer.User.ID, older.User.ID}, listUserIDs(customers))
}

func TestStaffReadACustomersTRN(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	customer.Patch("/me", apptest.Fields{"trn": "123456789"}).RequireSuccess()

	user := apptest.Decode[account.User](server.Staff.Get("/customers/" + customer.User.ID.String()))

	assert.Equal(t, "123456789", user.TRN)
}

func TestAdminIsNotFoundAsACustomer(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.Staff.Get("/customers/" + server.Admin.User.ID.String()).RequireRefusal(http.StatusNotFound)
}
