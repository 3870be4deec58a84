// Package deletion takes customers' data deletion requests and erases their data.
package deletion

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/realtime"
)

const daysToComplete = 30

// Request is a pending deletion, as staff see it.
type Request struct {
	UserID               uuid.UUID     `json:"userId"`
	AccountNumber        string        `json:"accountNumber"`
	FullName             string        `json:"fullName"`
	Email                string        `json:"email"`
	RequestedAt          time.Time     `json:"requestedAt"`
	DueDate              calendar.Date `json:"dueDate"`
	IsOverdue            bool          `json:"isOverdue"`
	BlockingPackageCount int           `json:"blockingPackageCount"`
}

// Service implements the deletion operations.
type Service struct {
	DB    *gorm.DB
	Files *filestore.Store
}

const requestColumns = `id AS user_id, account_number, full_name, email,
	deletion_requested_at AS requested_at, deletion_due_date AS due_date, deletion_due_date < ? AS is_overdue,
	(SELECT count(*) FROM packages WHERE user_id = users.id AND ` + blocksDeletionSQL + `) AS blocking_package_count`

var oldestRequestFirst = database.SortKey[Request]{
	Columns: []string{"deletion_requested_at", "id"},
	GetValues: func(request Request) []string {
		return []string{request.RequestedAt.Format(time.RFC3339Nano), request.UserID.String()}
	},
}

// RequestDeletion records a customer's request and signs them out everywhere. Repeating it keeps
// the first due date.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := checkNoBlockingPackages(tx, userID); err != nil {
			return err
		}
		now := tx.NowFunc()
		err := tx.Model(&account.User{}).Where("id = ? AND deletion_requested_at IS NULL", userID).
			Updates(map[string]any{"deletion_requested_at": now, "deletion_due_date": calendar.GetDate(now).AddDays(daysToComplete)}).Error
		if err != nil {
			return err
		}
		if err := account.RevokeSessions(tx, userID); err != nil {
			return err
		}
		return realtime.PublishForUser(tx, realtime.DeletionRequest, userID)
	})
}

// CancelDeletion withdraws a customer's request, if they have one.
func (s *Service) CancelDeletion(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&account.User{}).Where("id = ?", userID).
			Updates(map[string]any{"deletion_requested_at": nil, "deletion_due_date": nil}).Error
		if err != nil {
			return err
		}
		return realtime.PublishForUser(tx, realtime.DeletionRequest, userID)
	})
}

// ListRequests returns the pending requests, earliest due first.
func (s *Service) ListRequests(ctx context.Context, request database.PageRequest) (database.Page[Request], error) {
	query := s.DB.WithContext(ctx).Table("users").Select(requestColumns, calendar.GetDate(s.DB.NowFunc())).
		Where("deletion_requested_at IS NOT NULL")
	return database.FindPage(query, oldestRequestFirst, request)
}
