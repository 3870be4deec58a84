package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/userinput"
)

// RegistrationInput is a new customer's details.
type RegistrationInput struct {
	FullName        string    `json:"fullName" validate:"required,max=100"`
	Email           string    `json:"email" validate:"required,email_address"`
	Password        string    `json:"password" validate:"password" trim:"false"`
	Phone           string    `json:"phone" validate:"phone"`
	Parish          string    `json:"parish" validate:"parish"`
	DefaultBranchID uuid.UUID `json:"defaultBranchId" validate:"required"`
	AccountType     Type      `json:"accountType" validate:"oneof=individual business"`
	CompanyName     string    `json:"companyName" validate:"required_if=AccountType business,max=100"`
}

// Register creates a customer with a new account number, and signs them in.
func (s *Service) Register(ctx context.Context, input RegistrationInput) (Login, error) {
	passwordHash, err := s.hashSecret(input.Password)
	if err != nil {
		return Login{}, err
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (Login, error) {
		if err := lockActiveBranch(tx, input.DefaultBranchID); err != nil {
			return Login{}, err
		}
		accountNumber, err := reserveAccountNumber(tx)
		if err != nil {
			return Login{}, err
		}
		user := input.buildCustomer(accountNumber, passwordHash)
		if err := tx.Create(&user).Error; err != nil {
			return Login{}, translateEmailConflict(err)
		}
		return s.createSession(tx, user)
	})
}

func (input RegistrationInput) buildCustomer(accountNumber, passwordHash string) User {
	user := User{
		ID: database.NewID(), Role: RoleCustomer, Active: true, AccountNumber: &accountNumber,
		Email: NormalizeEmail(input.Email), PasswordHash: passwordHash,
		FullName: input.FullName, Phone: userinput.NormalizePhone(input.Phone), AccountType: input.AccountType,
		Parish: input.Parish, DefaultBranchID: &input.DefaultBranchID,
		StatusPushEnabled: true, SupportPushEnabled: true,
	}
	if input.AccountType == Business {
		user.CompanyName = input.CompanyName
	}
	return user
}
