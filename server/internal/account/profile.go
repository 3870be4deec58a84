package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/realtime"
)

// ProfileInput changes the fields that are not nil.
type ProfileInput struct {
	FullName           *string    `json:"fullName" validate:"omitnil,min=1,max=100"`
	Email              *string    `json:"email" validate:"omitnil,email_address"`
	CurrentPassword    string     `json:"currentPassword" validate:"max=1000" trim:"false"`
	Phone              *string    `json:"phone" validate:"omitnil,max=40"`
	Parish             *string    `json:"parish" validate:"omitnil,parish"`
	DefaultBranchID    *uuid.UUID `json:"defaultBranchId"`
	AccountType        *Type      `json:"accountType" validate:"omitnil,oneof=individual business"`
	CompanyName        *string    `json:"companyName" validate:"omitnil,max=100"`
	TRN                *string    `json:"trn" validate:"omitnil,max=20"`
	StatusPushEnabled  *bool      `json:"statusPushEnabled"`
	SupportPushEnabled *bool      `json:"supportPushEnabled"`
}

// UpdateProfile applies input to actor. A new e-mail requires the current password, because the
// e-mail can reset it. Staff have only a name and an e-mail.
func (s *Service) UpdateProfile(ctx context.Context, actor User, input ProfileInput) (User, error) {
	changesEmail := input.Email != nil && NormalizeEmail(*input.Email) != actor.Email
	if changesEmail && !s.matchesHash(actor.PasswordHash, input.CurrentPassword) {
		return User{}, errWrongCurrentPassword
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (User, error) {
		user, err := LockUser(tx, actor.ID)
		if err != nil {
			return User{}, err
		}
		user.FullName = lo.FromPtrOr(input.FullName, user.FullName)
		user.Email = NormalizeEmail(lo.FromPtrOr(input.Email, user.Email))
		if !user.IsStaff() {
			input.applyCustomerFields(&user)
			if err := normalizeCustomer(tx, &user); err != nil {
				return User{}, err
			}
		}
		if err := tx.Save(&user).Error; err != nil {
			return User{}, translateEmailConflict(err)
		}
		return user, realtime.PublishForUser(tx, realtime.User, user.ID)
	})
}

func (input ProfileInput) applyCustomerFields(user *User) {
	user.Phone = lo.FromPtrOr(input.Phone, user.Phone)
	user.Parish = lo.FromPtrOr(input.Parish, user.Parish)
	user.DefaultBranchID = lo.CoalesceOrEmpty(input.DefaultBranchID, user.DefaultBranchID)
	user.AccountType = lo.FromPtrOr(input.AccountType, user.AccountType)
	user.CompanyName = lo.FromPtrOr(input.CompanyName, user.CompanyName)
	user.TRN = lo.FromPtrOr(input.TRN, user.TRN)
	user.StatusPushEnabled = lo.FromPtrOr(input.StatusPushEnabled, user.StatusPushEnabled)
	user.SupportPushEnabled = lo.FromPtrOr(input.SupportPushEnabled, user.SupportPushEnabled)
}

// normalizeCustomer converts user's fields to their stored form, or refuses the first invalid one.
func normalizeCustomer(tx *gorm.DB, user *User) (err error) {
	if user.Phone, err = parsePhone(user.Phone); err != nil {
		return err
	}
	if user.TRN, err = parseTRN(user.TRN); err != nil {
		return err
	}
	if user.AccountType == Individual {
		user.CompanyName = ""
	} else if user.CompanyName == "" {
		return apperror.NewInvalidField("companyName", "Enter your company's name.")
	}
	return requireActiveBranch(tx, *user.DefaultBranchID)
}

// requireActiveBranch holds a share lock, so that the branch stays active until tx ends.
func requireActiveBranch(tx *gorm.DB, branchID uuid.UUID) error {
	query := tx.Table("branches").Select("id").Clauses(database.ForShare).Where("id = ? AND active", branchID)
	_, err := database.FindRow[struct{ ID uuid.UUID }](query,
		apperror.NewInvalidField("defaultBranchId", "This branch isn't available. Choose another."))
	return err
}
