package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/realtime"
	"swallowtail/server/internal/userinput"
)

// ProfileInput changes the fields that are not nil.
type ProfileInput struct {
	FullName           *string    `json:"fullName" validate:"omitnil,min=1,max=100"`
	Email              *string    `json:"email" validate:"omitnil,email_address"`
	CurrentPassword    string     `json:"currentPassword" validate:"max=1000" trim:"false"`
	Phone              *string    `json:"phone" validate:"omitnil,phone"`
	Parish             *string    `json:"parish" validate:"omitnil,parish"`
	DefaultBranchID    *uuid.UUID `json:"defaultBranchId"`
	AccountType        *Type      `json:"accountType" validate:"omitnil,oneof=individual business"`
	CompanyName        *string    `json:"companyName" validate:"omitnil,max=100"`
	TRN                *string    `json:"trn" validate:"omitnil,max=20,trn"`
	StatusPushEnabled  *bool      `json:"statusPushEnabled"`
	SupportPushEnabled *bool      `json:"supportPushEnabled"`
}

var (
	errCompanyNameRequired = apperror.NewInvalidField("companyName", userinput.RequiredMessage)
	errBranchUnavailable   = apperror.NewInvalidField("defaultBranchId", "This branch isn’t available. Choose another.")
)

// UpdateProfile applies input to actor. A new e-mail requires the current password, because the
// e-mail can reset it. Staff have only a name and an e-mail.
func (s *Service) UpdateProfile(ctx context.Context, actor User, input ProfileInput) (User, error) {
	email := NormalizeEmail(lo.FromPtrOr(input.Email, actor.Email))
	if email != actor.Email && !s.matchesHash(actor.PasswordHash, input.CurrentPassword) {
		return User{}, errWrongCurrentPassword
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (User, error) {
		// Deactivating a branch locks it before its customers, so the other order would deadlock.
		if input.DefaultBranchID != nil {
			if err := lockActiveBranch(tx, *input.DefaultBranchID); err != nil {
				return User{}, err
			}
		}
		if email != actor.Email {
			if err := replaceCredential(tx, actor, "email", email); err != nil {
				return User{}, translateEmailConflict(err)
			}
		}
		return saveDetails(tx, actor.ID, input)
	})
}

func saveDetails(tx *gorm.DB, userID uuid.UUID, input ProfileInput) (User, error) {
	user, err := LockUser(tx, userID)
	if err != nil {
		return User{}, err
	}
	if err := input.applyDetails(&user); err != nil {
		return User{}, err
	}
	if err := tx.Save(&user).Error; err != nil {
		return User{}, err
	}
	return user, realtime.PublishForUser(tx, realtime.User, user.ID)
}

func (input ProfileInput) applyDetails(user *User) error {
	user.FullName = lo.FromPtrOr(input.FullName, user.FullName)
	if user.IsStaff() {
		return nil
	}
	if input.Phone != nil {
		user.Phone = userinput.NormalizePhone(*input.Phone)
	}
	user.TRN = userinput.CompactIdentifier(lo.FromPtrOr(input.TRN, user.TRN))
	user.Parish = lo.FromPtrOr(input.Parish, user.Parish)
	user.DefaultBranchID = lo.CoalesceOrEmpty(input.DefaultBranchID, user.DefaultBranchID)
	user.StatusPushEnabled = lo.FromPtrOr(input.StatusPushEnabled, user.StatusPushEnabled)
	user.SupportPushEnabled = lo.FromPtrOr(input.SupportPushEnabled, user.SupportPushEnabled)
	user.AccountType = lo.FromPtrOr(input.AccountType, user.AccountType)
	user.CompanyName = lo.FromPtrOr(input.CompanyName, user.CompanyName)
	if user.AccountType == Individual {
		user.CompanyName = ""
	} else if user.CompanyName == "" {
		return errCompanyNameRequired
	}
	return nil
}

// lockActiveBranch takes a share lock, so that the branch stays active until tx ends.
func lockActiveBranch(tx *gorm.DB, branchID uuid.UUID) error {
	query := tx.Table("branches").Select("id").Clauses(database.ForShare).Where("id = ? AND active", branchID)
	_, err := database.FindRow[struct{ ID uuid.UUID }](query, errBranchUnavailable)
	return err
}
