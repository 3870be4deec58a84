// Package account holds users, their credentials and their sessions.
package account

import (
	"context"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
)

// Role decides which operations a user may call.
type Role string

// The roles.
const (
	RoleCustomer Role = "customer"
	RoleStaff    Role = "staff"
	RoleAdmin    Role = "admin"
)

// Type tells a personal account from a company's.
type Type string

// The account types.
const (
	Individual Type = "individual"
	Business   Type = "business"
)

// User is a customer, a staff member or an admin.
type User struct {
	ID                  uuid.UUID      `json:"id"`
	Role                Role           `json:"role"`
	Email               string         `json:"email"`
	PasswordHash        string         `json:"-"`
	AccountNumber       *string        `json:"accountNumber"`
	FullName            string         `json:"fullName"`
	Phone               string         `json:"phone"`
	AccountType         Type           `json:"accountType"`
	CompanyName         string         `json:"companyName"`
	Parish              string         `json:"parish"`
	DefaultBranchID     *uuid.UUID     `json:"defaultBranchId"`
	TRN                 string         `json:"trn"`
	StatusPushEnabled   bool           `json:"statusPushEnabled"`
	SupportPushEnabled  bool           `json:"supportPushEnabled"`
	Active              bool           `json:"active"`
	DeletionRequestedAt *time.Time     `json:"deletionRequestedAt"`
	DeletionDueDate     *calendar.Date `json:"deletionDueDate"`
	CreatedAt           time.Time      `json:"createdAt"`
}

// Mailer sends one plain-text mail.
type Mailer interface {
	SendMail(ctx context.Context, recipient, subject, body string) error
}

// Service implements the account operations.
type Service struct {
	DB         *gorm.DB
	Mailer     Mailer
	Logger     *slog.Logger
	JWTSecret  []byte
	BcryptCost int

	pendingMail sync.WaitGroup
}

var (
	errUserNotFound = apperror.NewNotFound("We couldn’t find this account.")
	errEmailTaken   = apperror.NewInvalidField("email", "An account with this e-mail already exists.")
)

// IsStaff reports whether u is a staff member or an admin.
func (u User) IsStaff() bool {
	return u.Role == RoleStaff || u.Role == RoleAdmin
}

// RestrictToOwner limits query to the rows whose ownerColumn is u's id. Staff read every row.
func (u User) RestrictToOwner(query *gorm.DB, ownerColumn string) *gorm.DB {
	if u.IsStaff() {
		return query
	}
	return query.Where(ownerColumn+" = ?", u.ID)
}

// LockUser returns the user's current row and serializes the transactions that call it.
func LockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return database.FindRow[User](tx.Clauses(database.ForUpdate).Where("id = ?", userID), errUserNotFound)
}

func findActiveUserByEmail(db *gorm.DB, email string) (User, error) {
	return database.FindRow[User](db.Where("email = ? AND active", NormalizeEmail(email)), errUserNotFound)
}

// NormalizeEmail returns the stored form of a trimmed e-mail address.
func NormalizeEmail(email string) string {
	return strings.ToLower(email)
}

func translateEmailConflict(err error) error {
	if database.ViolatesConstraint(err, "users_email_key") {
		return errEmailTaken
	}
	return err
}
