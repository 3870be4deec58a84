package account

import (
	"context"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/realtime"
)

const sessionLifetime = 90 * 24 * time.Hour

var errInvalidSession = apperror.New(http.StatusUnauthorized, "unauthenticated", "Your session has ended. Sign in again.")

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	PushToken *string
	ExpiresAt time.Time
}

// Principal is the user behind a request, with the session that they used.
type Principal struct {
	User
	SessionID uuid.UUID
}

// PushTokenInput identifies a device to the push sender.
type PushTokenInput struct {
	Token string `json:"token" validate:"required,max=500"`
}

// Authenticate loads the session that token names, with its user's current row.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.DB.NowFunc))
	if err != nil || uuid.Validate(claims.ID) != nil {
		return Principal{}, errInvalidSession
	}
	query := s.DB.WithContext(ctx).Table("sessions").Select("users.*, sessions.id AS session_id").
		Joins("JOIN users ON users.id = sessions.user_id").Where("sessions.id = ?", claims.ID)
	return database.FindRow[Principal](query, errInvalidSession)
}

// SavePushToken attaches a device's token to principal's session, and detaches it from any other.
func (s *Service) SavePushToken(ctx context.Context, principal Principal, input PushTokenInput) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&session{}).Where("push_token = ?", input.Token).Update("push_token", nil).Error; err != nil {
			return err
		}
		return tx.Model(&session{}).Where("id = ?", principal.SessionID).Update("push_token", input.Token).Error
	})
}

// DeleteExpiredSessions removes the sessions whose tokens have expired, with their push tokens.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at <= ?", s.DB.NowFunc()).Delete(&session{}).Error
}

// RevokeSessions signs a user out on every device, open sockets included.
func RevokeSessions(tx *gorm.DB, userID uuid.UUID) error {
	return revokeSessionsExcept(tx, userID, uuid.Nil)
}

func revokeSessionsExcept(tx *gorm.DB, userID, retainedSessionID uuid.UUID) error {
	if err := tx.Where("user_id = ? AND id <> ?", userID, retainedSessionID).Delete(&session{}).Error; err != nil {
		return err
	}
	return realtime.PublishForUser(tx, realtime.Session, userID)
}

func (s *Service) createSession(tx *gorm.DB, user User) (Login, error) {
	row := session{ID: database.NewID(), UserID: user.ID, ExpiresAt: tx.NowFunc().Add(sessionLifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return Login{}, err
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.JWTSecret)
	return Login{Token: token, User: user}, err
}
