// Package support holds the message thread between each customer and the staff.
package support

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/realtime"
)

// Thread is a customer's conversation. Its ID is their user id, so it exists before the first message.
type Thread struct {
	ID                  uuid.UUID        `json:"id"`
	Customer            account.Customer `json:"customer" gorm:"serializer:json"`
	LastMessageAt       *time.Time       `json:"lastMessageAt"`
	LastMessageText     string           `json:"lastMessageText"`
	LastMessageFromRole account.Role     `json:"lastMessageFromRole"`
	UnreadByStaff       int              `json:"unreadByStaff"`
	UnreadByUser        int              `json:"unreadByUser"`
}

// Service implements the support operations.
type Service struct {
	DB    *gorm.DB
	Files *filestore.Store
}

const threadColumns = "users.id, " + account.CustomerJSON + " AS customer, support_threads.*"

var errThreadNotFound = apperror.NewNotFound("We couldn’t find this conversation.")

var unreadThenLatestFirst = database.SortKey[Thread]{
	Columns: []string{"(unread_by_staff > 0)", "last_message_at", "user_id"}, Descending: true,
	GetValues: func(thread Thread) []string {
		return []string{strconv.FormatBool(thread.UnreadByStaff > 0), thread.LastMessageAt.Format(time.RFC3339Nano), thread.ID.String()}
	},
}

// ListThreads returns the staff inbox: the threads that have messages, unread first.
func (s *Service) ListThreads(ctx context.Context, request database.PageRequest) (database.Page[Thread], error) {
	query := s.DB.WithContext(ctx).Table("support_threads").Select(threadColumns).Joins("JOIN users ON users.id = user_id")
	return database.FindPage(query, unreadThenLatestFirst, request)
}

// GetThread returns a thread that viewer may read.
func (s *Service) GetThread(ctx context.Context, viewer account.User, threadID uuid.UUID) (Thread, error) {
	query := s.DB.WithContext(ctx).Table("users").Select(threadColumns).
		Joins("LEFT JOIN support_threads ON user_id = users.id").Where("users.id = ? AND role = 'customer'", threadID)
	return database.FindRow[Thread](viewer.RestrictToOwner(query, "users.id"), errThreadNotFound)
}

// MarkRead clears the unread count of reader's side. For a customer it also clears the
// notifications of the replies.
func (s *Service) MarkRead(ctx context.Context, reader account.User, threadID uuid.UUID) error {
	if _, err := s.GetThread(ctx, reader, threadID); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if reader.IsStaff() {
			return updateThread(tx, threadID, "unread_by_staff > 0", map[string]any{"unread_by_staff": 0, "unread_by_staff_since": nil})
		}
		if err := updateThread(tx, threadID, "unread_by_user > 0", map[string]any{"unread_by_user": 0}); err != nil {
			return err
		}
		return notification.MarkKindRead(tx, reader.ID, notification.KindSupport)
	})
}

// updateThread does nothing unless the thread meets condition, so that opening a thread that is
// already read makes no app refetch.
func updateThread(tx *gorm.DB, threadID uuid.UUID, condition string, columns map[string]any) error {
	update := tx.Table("support_threads").Where("user_id = ?", threadID).Where(condition).Updates(columns)
	if update.Error != nil || update.RowsAffected == 0 {
		return update.Error
	}
	return realtime.PublishForUser(tx, realtime.SupportThread, threadID)
}

const recordMessageSQL = `
	INSERT INTO support_threads AS thread (
		user_id, last_message_at, last_message_text, last_message_from_role,
		unread_by_staff, unread_by_user, unread_by_staff_since)
	SELECT thread_id, at, left(text, 200), from_role,
		(from_role = 'customer')::integer, (from_role = 'staff')::integer, CASE from_role WHEN 'customer' THEN at END
	FROM messages WHERE id = ?
	ON CONFLICT (user_id) DO UPDATE SET
		last_message_at = excluded.last_message_at,
		last_message_text = excluded.last_message_text,
		last_message_from_role = excluded.last_message_from_role,
		unread_by_staff = thread.unread_by_staff + excluded.unread_by_staff,
		unread_by_user = thread.unread_by_user + excluded.unread_by_user,
		unread_by_staff_since = COALESCE(thread.unread_by_staff_since, excluded.unread_by_staff_since)`

// recordInThread makes a stored message its thread's last one, unread by the other side.
func recordInThread(tx *gorm.DB, message Message) error {
	if err := tx.Exec(recordMessageSQL, message.ID).Error; err != nil {
		return err
	}
	return realtime.PublishForUser(tx, realtime.SupportThread, message.ThreadID)
}
