package account

import (
	"context"
	"errors"
	"net/http"

	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/realtime"
)

var errInvalidCredentials = apperror.New(http.StatusUnauthorized, "invalid_credentials",
	"That e-mail and password don’t match.")

// LoginInput is a user's credentials.
type LoginInput struct {
	Email    string `json:"email" validate:"required,max=254"`
	Password string `json:"password" validate:"required,max=1000" trim:"false"`
}

// Login is the token of a new session, with its user.
type Login struct {
	Token string `json:"token"`
	User  User   `json:"user"`
}

// LogIn opens a session. It answers the same for an unknown e-mail as for a wrong password.
func (s *Service) LogIn(ctx context.Context, input LoginInput) (Login, error) {
	user, err := findActiveUserByEmail(s.DB.WithContext(ctx), input.Email)
	if err != nil && !errors.Is(err, errUserNotFound) {
		return Login{}, err
	}
	if !s.matchesHash(user.PasswordHash, input.Password) {
		return Login{}, errInvalidCredentials
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (Login, error) {
		// A reset or deactivation that committed during the hash comparison must win.
		unchanged := tx.Clauses(database.ForShare).Where("id = ? AND password_hash = ? AND active", user.ID, user.PasswordHash)
		if _, err := database.FindRow[User](unchanged, errInvalidCredentials); err != nil {
			return Login{}, err
		}
		return s.createSession(tx, user)
	})
}

// LogOut revokes principal's session.
func (s *Service) LogOut(ctx context.Context, principal Principal) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Where("id = ?", principal.SessionID).Delete(&session{}).Error; err != nil {
			return err
		}
		return realtime.PublishForUser(tx, realtime.Session, principal.ID)
	})
}
