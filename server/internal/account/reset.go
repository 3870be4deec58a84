package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/userinput"
)

const (
	resetCodeLifetime  = 15 * time.Minute
	maxAttemptsPerCode = 5
	maxAttemptsPerDay  = 10
	mailTimeout        = 20 * time.Second

	resetMailSubject = "Your Swallowtail reset code"
	resetMailBody    = `Your Swallowtail password reset code is %s.

Enter it in the app within 15 minutes.
If you didn't ask for it, ignore this e-mail. Your password stays the same.
`
)

var errInvalidResetCode = apperror.NewInvalidField("code",
	"This code is wrong or has expired. Check it, or ask for a new one. You have 10 tries a day.")

type passwordReset struct {
	UserID           uuid.UUID `gorm:"primaryKey"`
	CodeHash         string
	ExpiresAt        time.Time
	CodeAttemptCount int
}

// ResetRequestInput asks for a reset code.
type ResetRequestInput struct {
	Email string `json:"email" validate:"required,email_address"`
}

// PasswordResetInput sets a password with a mailed code.
type PasswordResetInput struct {
	Email    string `json:"email" validate:"required,email_address"`
	Code     string `json:"code" validate:"required,max=20"`
	Password string `json:"password" validate:"password" trim:"false"`
}

// RequestPasswordReset replaces the account's reset code and mails it in the background, so that
// the answer depends neither on whether the account exists nor on the mail server.
func (s *Service) RequestPasswordReset(ctx context.Context, input ResetRequestInput) error {
	code := generateSixDigits()
	codeHash, err := s.hashSecret(code)
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	user, err := findActiveUserByEmail(db, input.Email)
	if errors.Is(err, errUserNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	reset := passwordReset{UserID: user.ID, CodeHash: codeHash, ExpiresAt: db.NowFunc().Add(resetCodeLifetime)}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return err
	}
	s.pendingMail.Go(func() { s.sendResetMail(context.WithoutCancel(ctx), user, code) })
	return nil
}

// ResetPassword consumes a valid code, sets the password and revokes every session.
func (s *Service) ResetPassword(ctx context.Context, input PasswordResetInput) error {
	reset, err := countResetAttempt(s.DB.WithContext(ctx), input.Email)
	if err != nil {
		return err
	}
	if !s.matchesHash(reset.CodeHash, userinput.CompactIdentifier(input.Code)) {
		return errInvalidResetCode
	}
	passwordHash, err := s.hashSecret(input.Password)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return consumeResetCode(tx, reset, passwordHash) })
}

// DeleteExpiredResetCodes keeps today's rows, because they hold the daily attempt count.
func (s *Service) DeleteExpiredResetCodes(ctx context.Context) error {
	startOfToday := calendar.GetDate(s.DB.NowFunc()).StartTime()
	return s.DB.WithContext(ctx).Where("expires_at < ?", startOfToday).Delete(&passwordReset{}).Error
}

// WaitForPendingMail returns when every reset mail has been sent or has failed.
func (s *Service) WaitForPendingMail() {
	s.pendingMail.Wait()
}

// countResetAttempt counts one attempt atomically. The returned CodeHash is empty when the account
// has no unexpired code or no attempt left.
func countResetAttempt(db *gorm.DB, email string) (passwordReset, error) {
	now := db.NowFunc()
	attemptsToday := gorm.Expr("CASE WHEN attempt_date = ? THEN daily_attempt_count ELSE 0 END", calendar.GetDate(now))
	var reset passwordReset
	err := db.Model(&reset).Clauses(clause.Returning{}).
		Where("user_id = (SELECT id FROM users WHERE email = ? AND active)", NormalizeEmail(email)).
		Where("expires_at > ? AND code_attempt_count < ? AND ? < ?", now, maxAttemptsPerCode, attemptsToday, maxAttemptsPerDay).
		Updates(map[string]any{
			"code_attempt_count":  gorm.Expr("code_attempt_count + 1"),
			"daily_attempt_count": gorm.Expr("? + 1", attemptsToday),
			"attempt_date":        calendar.GetDate(now),
		}).Error
	return reset, err
}

// consumeResetCode reads the code again under the user's lock, so that only one request can use it.
func consumeResetCode(tx *gorm.DB, reset passwordReset, passwordHash string) error {
	user, err := LockUser(tx, reset.UserID)
	if err != nil {
		return err
	}
	unusedCode := tx.Where("user_id = ? AND code_hash = ?", user.ID, reset.CodeHash)
	if _, err := database.FindRow[passwordReset](unusedCode, errInvalidResetCode); err != nil {
		return err
	}
	if err := replaceCredential(tx, user, "password_hash", passwordHash); err != nil {
		return err
	}
	return RevokeSessions(tx, user.ID)
}

func (s *Service) sendResetMail(ctx context.Context, user User, code string) {
	ctx, cancel := context.WithTimeout(ctx, mailTimeout)
	defer cancel()
	if err := s.Mailer.SendMail(ctx, user.Email, resetMailSubject, fmt.Sprintf(resetMailBody, code)); err != nil {
		s.Logger.Error("send reset mail", "userId", user.ID, "error", err)
	}
}
