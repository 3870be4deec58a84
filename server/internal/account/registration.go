package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/database"
)

// RegistrationInput is a new customer's details.
type RegistrationInput struct {
	FullName        string    `json:"fullName" validate:"required,max=100"`
	Email           string    `json:"email" validate:"required,email_address"`
	Password        string    `json:"password" validate:"password" trim:"false"`
	Phone           string    `json:"phone" validate:"required,max=40"`
	Parish          string    `json:"parish" validate:"parish"`
	DefaultBranchID uuid.UUID `json:"defaultBranchId" validate:"required"`
	AccountType     Type      `json:"accountType" validate:"oneof=individual business"`
	CompanyName     string    `json:"companyName" validate:"max=100"`
}

// Register creates a customer with a new account number, and signs them in.
func (s *Service) Register(ctx context.Context, input RegistrationInput) (Login, error) {
	passwordHash, err := s.hashSecret(input.Password)
	if err != nil {
		return Login{}, err
	}
	user := User{
		ID: database.NewID(), Role: RoleCustomer, Active: true,
		Email: NormalizeEmail(input.Email), PasswordHash: passwordHash,
		FullName: input.FullName, Phone: input.Phone, Parish: input.Parish, DefaultBranchID: &input.DefaultBranchID,
		AccountType: input.AccountType, CompanyName: input.CompanyName,
		StatusPushEnabled: true, SupportPushEnabled: true,
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (Login, error) {
		if err := normalizeCustomer(tx, &user); err != nil {
			return Login{}, err
		}
		accountNumber, err := reserveAccountNumber(tx)
		if err != nil {
			return Login{}, err
		}
		user.AccountNumber = &accountNumber
		if err := tx.Create(&user).Error; err != nil {
			return Login{}, translateEmailConflict(err)
		}
		return s.createSession(tx, user)
	})
}
