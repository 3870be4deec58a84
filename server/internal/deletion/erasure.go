package deletion

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
	"swallowtail/server/internal/realtime"
)

var errRequestNotFound = apperror.NewNotFound("This customer has no pending deletion request.")

// Deleting the user cascades to sessions, reset codes, addresses, delivery requests, messages and
// notifications. Shipments stay as closed rows with only measurements, statuses and times.
var erasureStatements = []string{
	`DELETE FROM packages WHERE user_id = @userID AND status = 'prealerted'`,
	`DELETE FROM documents WHERE package_id IN (SELECT id FROM packages WHERE user_id = @userID)`,
	`DELETE FROM corrections WHERE package_id IN (SELECT id FROM packages WHERE user_id = @userID)`,
	`UPDATE status_events SET note = '', location = '' WHERE package_id IN (SELECT id FROM packages WHERE user_id = @userID)`,
	`UPDATE packages SET user_id = NULL, account_number = '', tracking_number = '', store = '', description = '',
		note = '', tags = '[]', pinned_order = NULL, invoice_reject_reason = '', photo_file_name = '',
		recipient_name = '', closed_at = COALESCE(closed_at, @now)
	WHERE user_id = @userID`,
	`DELETE FROM users WHERE id = @userID`,
}

// CompleteDeletion erases the data of a customer who requested it, unless a package blocks that.
func (s *Service) CompleteDeletion(ctx context.Context, userID uuid.UUID) error {
	var fileNames []string
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockCustomerData(tx, userID); err != nil {
			return err
		}
		if err := checkNoBlockingPackages(tx, userID); err != nil {
			return err
		}
		if err := tx.Table("referenced_files").Where("user_id = ?", userID).Pluck("file_name", &fileNames).Error; err != nil {
			return err
		}
		return eraseRows(tx, userID)
	})
	if err == nil {
		s.Files.Remove(fileNames...)
	}
	return err
}

// lockCustomerData stops a concurrent receipt from advancing a pre-alert or adding a package. A
// receipt locks the pre-alert before its owner, so the other order would deadlock.
func lockCustomerData(tx *gorm.DB, userID uuid.UUID) error {
	if _, err := parcel.LockPackages(tx.Select("id").Where("user_id = ?", userID)); err != nil {
		return err
	}
	user := tx.Clauses(database.ForDelete).Where("id = ? AND deletion_requested_at IS NOT NULL", userID)
	_, err := database.FindRow[account.User](user, errRequestNotFound)
	return err
}

func eraseRows(tx *gorm.DB, userID uuid.UUID) error {
	if err := account.RevokeSessions(tx, userID); err != nil {
		return err
	}
	for _, statement := range erasureStatements {
		if err := tx.Exec(statement, map[string]any{"userID": userID, "now": tx.NowFunc()}).Error; err != nil {
			return err
		}
	}
	return realtime.PublishForUser(tx, realtime.DeletionRequest, userID)
}
