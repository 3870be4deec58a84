// Package notification stores customers' notifications and pushes them through an outbox.
package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/database"
)

// Kind selects the notification setting that can suppress a push.
type Kind string

// The kinds of notification.
const (
	KindStatus  Kind = "status"
	KindSupport Kind = "support"
)

const retentionPeriod = 90 * 24 * time.Hour

// Notification is one entry in a customer's list.
type Notification struct {
	ID        uuid.UUID  `json:"id"`
	Kind      Kind       `json:"kind"`
	Title     string     `json:"title"`
	Body      string     `json:"body"`
	PackageID *uuid.UUID `json:"packageId"`
	Status    string     `json:"status"`
	Silent    bool       `json:"silent"`
	ReadAt    *time.Time `json:"readAt"`
	CreatedAt time.Time  `json:"createdAt"`
}

// ReadInput selects the notifications to mark as read. Nil IDs selects all.
type ReadInput struct {
	IDs []uuid.UUID `json:"ids" validate:"max=100"`
}

// Service implements the notification list.
type Service struct {
	DB *gorm.DB
}

var newestFirst = database.SortKey[Notification]{
	Columns: []string{"id"}, Descending: true,
	GetValues: func(notification Notification) []string { return []string{notification.ID.String()} },
}

// List returns a page of a customer's notifications, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, request database.PageRequest) (database.Page[Notification], error) {
	return database.FindPage(s.DB.WithContext(ctx).Where("user_id = ?", userID), newestFirst, request)
}

// MarkRead marks a customer's notifications as read.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, input ReadInput) error {
	query := s.DB.WithContext(ctx)
	if input.IDs != nil {
		query = query.Where("id IN ?", input.IDs)
	}
	return markRead(query, userID)
}

// MarkKindRead marks a customer's notifications of one kind as read.
func MarkKindRead(tx *gorm.DB, userID uuid.UUID, kind Kind) error {
	return markRead(tx.Where("kind = ?", kind), userID)
}

func markRead(query *gorm.DB, userID uuid.UUID) error {
	return query.Model(&Notification{}).Where("user_id = ? AND read_at IS NULL", userID).Update("read_at", query.NowFunc()).Error
}

// DeleteExpired removes the notifications that are older than retentionPeriod.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("created_at < ?", s.DB.NowFunc().Add(-retentionPeriod)).Delete(&Notification{}).Error
}
