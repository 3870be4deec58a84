package apptest

import (
	"crypto/rand"
	"strings"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/account"
)

// Password is the password of every account that a builder creates.
const Password = "correct horse battery"

// NewEmail returns an address that no other account has.
func NewEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

// BuildRegistration returns a valid registration body, with overrides applied.
func (s *Server) BuildRegistration(overrides ...Fields) Fields {
	return MergeFields(Fields{
		"fullName": "Keisha Brown", "email": NewEmail(), "password": Password, "phone": "876-555-0142",
		"parish": "St. Andrew", "defaultBranchId": s.Branch.ID, "accountType": "individual",
	}, overrides)
}

// RegisterCustomer returns the client of a new customer.
func (s *Server) RegisterCustomer(overrides ...Fields) *Client {
	s.t.Helper()
	return s.newClient(s.Anonymous.Post("/auth/register", s.BuildRegistration(overrides...)))
}

// CreateStaff returns the client of a new staff member or admin.
func (s *Server) CreateStaff(role account.Role) *Client {
	s.t.Helper()
	input := account.StaffInput{FullName: "Marcus Reid", Email: NewEmail(), Password: Password, Role: role}
	_, err := s.App.Accounts.CreateStaff(s.t.Context(), input)
	require.NoError(s.t, err)
	return s.LogIn(input.Email)
}

// LogIn opens a new session of the account with email.
func (s *Server) LogIn(email string) *Client {
	s.t.Helper()
	return s.newClient(s.Anonymous.Post("/auth/login", Fields{"email": email, "password": Password}))
}

// MergeFields returns defaults with each of overrides applied in order.
func MergeFields(defaults Fields, overrides []Fields) Fields {
	return lo.Assign(defaults, lo.Assign(overrides...))
}

func (s *Server) newClient(loginResponse Response) *Client {
	s.t.Helper()
	login := Decode[account.Login](loginResponse)
	return &Client{BaseURL: s.URL, Token: login.Token, User: login.User, t: s.t}
}
