package account

import (
	"context"
	"net/http"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
)

const maxSecretBytes = 72

var errWrongCurrentPassword = &apperror.Error{
	// Not 401, which would sign the app out.
	HTTPStatus: http.StatusForbidden,
	Code:       "wrong_password",
	Message:    "That isn’t your current password.",
	Fields:     map[string]string{"currentPassword": "That isn’t your current password."},
}

// PasswordChangeInput replaces a password that the user knows.
type PasswordChangeInput struct {
	CurrentPassword string `json:"currentPassword" validate:"required,max=1000" trim:"false"`
	NewPassword     string `json:"newPassword" validate:"password" trim:"false"`
}

// ChangePassword sets a new password and revokes every session of the user except principal's.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, input PasswordChangeInput) error {
	if !s.matchesHash(principal.PasswordHash, input.CurrentPassword) {
		return errWrongCurrentPassword
	}
	passwordHash, err := s.hashSecret(input.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := replaceCredential(tx, principal.User, "password_hash", passwordHash); err != nil {
			return err
		}
		return revokeSessionsExcept(tx, principal.ID, principal.SessionID)
	})
}

// replaceCredential sets the e-mail or the password hash, and revokes any reset code mailed before.
// It refuses when the password has changed since user was read, so that a concurrent reset wins.
func replaceCredential(tx *gorm.DB, user User, column, value string) error {
	update := tx.Model(&User{}).Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash).Update(column, value)
	if err := database.RequireAffectedRow(update, errWrongCurrentPassword); err != nil {
		return err
	}
	// The row stays, because it holds the daily attempt count.
	return tx.Model(&passwordReset{}).Where("user_id = ?", user.ID).Update("code_hash", "").Error
}

func (s *Service) hashSecret(secret string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), s.BcryptCost)
	return string(hash), err
}

// matchesHash takes as long for an empty hash, which stands for an unknown account, as for a real
// one, so that response times do not reveal which accounts exist.
func (s *Service) matchesHash(hash, secret string) bool {
	if len(secret) > maxSecretBytes {
		return false // bcrypt would compare only the first 72 bytes.
	}
	if hash == "" {
		_, _ = s.hashSecret(secret)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(secret)) == nil
}
