package support

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/parcel"
)

const maxPushTextLength = 200

// MessageInput is the form fields of a new message.
type MessageInput struct {
	ClientID  uuid.UUID `form:"clientId,parser=encoding.TextUnmarshaler" validate:"required"`
	Text      string    `form:"text" validate:"max=4000"`
	PackageID uuid.UUID `form:"packageId,parser=encoding.TextUnmarshaler"`
}

var (
	errEmptyMessage = apperror.NewInvalidField("text", "Write a message or attach a file.")
	errAlreadySent  = apperror.NewConflict("already_sent", "This message was already sent.")
)

// SendMessage adds a message with an optional attachment. A repeated input.ClientID returns the
// first message and changes nothing.
func (s *Service) SendMessage(
	ctx context.Context, sender account.User, threadID uuid.UUID, input MessageInput, attachment *filestore.Upload,
) (Message, error) {
	if input.Text == "" && attachment == nil {
		return Message{}, errEmptyMessage
	}
	if _, err := s.GetThread(ctx, sender, threadID); err != nil {
		return Message{}, err
	}
	db := s.DB.WithContext(ctx)
	message, err := buildMessage(db, sender, threadID, input)
	if err != nil {
		return Message{}, err
	}
	if err := s.storeMessage(db, message, attachment); err != nil && !errors.Is(err, errAlreadySent) {
		return Message{}, err
	}
	stored, err := database.FindRow[Message](db.Where("thread_id = ? AND client_id = ?", threadID, input.ClientID), errThreadNotFound)
	stored.setAttachmentURL()
	return stored, err
}

func buildMessage(db *gorm.DB, sender account.User, threadID uuid.UUID, input MessageInput) (Message, error) {
	message := Message{
		ID: database.NewID(), ClientID: input.ClientID, ThreadID: threadID, At: db.NowFunc(),
		FromRole: account.RoleCustomer, SenderName: sender.FullName, Text: input.Text,
	}
	if sender.IsStaff() {
		message.FromRole = account.RoleStaff
	}
	if input.PackageID == uuid.Nil {
		return message, nil
	}
	pkg, err := database.FindRow[parcel.Package](db.Where("id = ? AND user_id = ?", input.PackageID, threadID), parcel.ErrNotFound)
	message.PackageID, message.PackageLabel = &pkg.ID, pkg.GetLabel()
	return message, err
}

func (s *Service) storeMessage(db *gorm.DB, message Message, attachment *filestore.Upload) error {
	if attachment == nil {
		return insertMessage(db, message)
	}
	return s.Files.Save(*attachment, filestore.ImagesAndPDFs, func(file filestore.File) (string, error) {
		message.AttachmentName, message.AttachmentFileName, message.AttachmentMimeType = attachment.Name, file.FileName, file.MimeType
		return "", insertMessage(db, message)
	})
}

func insertMessage(db *gorm.DB, message Message) error {
	return db.Transaction(func(tx *gorm.DB) error {
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&message)
		if err := database.RequireAffectedRow(insertion, errAlreadySent); err != nil {
			return err
		}
		if err := recordInThread(tx, message); err != nil || message.FromRole == account.RoleCustomer {
			return err
		}
		return notification.Enqueue(tx, notification.Draft{
			UserID: message.ThreadID, Kind: notification.KindSupport, Title: "Support replied",
			Body: lo.Substring(cmp.Or(message.Text, "We sent you a file."), 0, maxPushTextLength),
		})
	})
}
