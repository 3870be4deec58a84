package demo

import (
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/samber/lo"

	"swallowtail/server/internal/account"
)

const (
	keisha  = "Keisha Brown"
	andre   = "Andre Campbell"
	marcia  = "Marcia Grant"
	shanice = "Shanice Reid"
	omar    = "Omar Lewis"
	tanya   = "Tanya McKenzie"
	devon   = "Devon Clarke"
)

type customerProfile struct {
	accountNumber, fullName, companyName, parish, branchName, trn string
}

var customerProfiles = []customerProfile{
	{"SJ104233", keisha, "", "St. Andrew", "Half Way Tree", "100000142"},
	{"SJ318754", andre, "", "St. Andrew", "Half Way Tree", "100000143"},
	{"SJ560912", marcia, "Island Threads Ltd", "St. Andrew", "Half Way Tree", "001000144"},
	{"SJ227481", shanice, "", "St. Catherine", "Portmore", ""},
	{"SJ845306", omar, "", "St. Catherine", "Portmore", "100000146"},
	{"SJ693027", tanya, "", "St. James", "Montego Bay", "100000147"},
	{"SJ471590", devon, "", "Manchester", "Mandeville", ""},
}

func (s *seeder) createAccounts() {
	s.admin = s.createStaff("Althea Gordon", account.RoleAdmin)
	s.clerk = s.createStaff("Marcus Reid", account.RoleStaff)
	s.createStaff("Yanique Foster", account.RoleStaff)
	for index, profile := range customerProfiles {
		s.customerByName[profile.fullName] = s.createCustomer(profile, fmt.Sprintf("876-555-01%d", 42+index))
	}
}

func (s *seeder) createStaff(fullName string, role account.Role) account.User {
	credentials := s.getLogin(fullName)
	return lo.Must(s.Accounts.CreateStaff(s.ctx, account.StaffInput{
		FullName: fullName, Email: credentials.Email, Password: credentials.Password, Role: role,
	}))
}

func (s *seeder) createCustomer(profile customerProfile, phone string) account.User {
	credentials := s.getLogin(profile.fullName)
	user := lo.Must(s.Accounts.Register(s.ctx, account.RegistrationInput{
		FullName: profile.fullName, Email: credentials.Email, Password: credentials.Password, Phone: phone,
		Parish: profile.parish, DefaultBranchID: s.branchIDByName[profile.branchName], CompanyName: profile.companyName,
		AccountType: lo.Ternary(profile.companyName == "", account.Individual, account.Business),
	})).User
	// Registration assigns a random number, and the demo's are fixed.
	lo.Must0(s.DB.Exec("INSERT INTO account_numbers VALUES (?) ON CONFLICT DO NOTHING", profile.accountNumber).Error)
	lo.Must0(s.DB.Model(&user).Update("account_number", profile.accountNumber).Error)
	return lo.Must(s.Accounts.UpdateProfile(s.ctx, user, account.ProfileInput{TRN: &profile.trn}))
}

// getLogin returns the test login of fullName, or else credentials that nobody knows.
func (s *seeder) getLogin(fullName string) login {
	email := strings.ToLower(strings.ReplaceAll(fullName, " ", ".")) + "@example.com"
	return lo.FindOrElse(s.logins, login{Email: email, Password: rand.Text()}, func(candidate login) bool { return candidate.Email == email })
}
