package delivery

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
)

var (
	errNoPhoto       = apperror.NewNotFound("This delivery has no photo.")
	errNotDispatched = apperror.NewConflict("not_dispatched", "A photo belongs to a delivery that is out or delivered.")
)

// UploadPhoto sets or replaces the proof of delivery.
func (s *Service) UploadPhoto(ctx context.Context, staff account.User, requestID uuid.UUID, upload filestore.Upload) (View, error) {
	err := s.Files.Save(upload, filestore.Images, func(file filestore.File) (string, error) {
		return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (replacedFileName string, err error) {
			request, err := findRequest(tx.Clauses(database.ForUpdate), staff, requestID)
			if err != nil {
				return "", err
			}
			if request.Status != StatusOutForDelivery && request.Status != StatusDelivered {
				return "", errNotDispatched
			}
			replacedFileName, request.PhotoFileName = request.PhotoFileName, file.FileName
			return replacedFileName, saveRequest(tx, &request)
		})
	})
	if err != nil {
		return View{}, err
	}
	return s.Get(ctx, staff, requestID)
}

// GetPhotoFileName returns the stored name of the proof of delivery, if viewer may see it.
func (s *Service) GetPhotoFileName(ctx context.Context, viewer account.User, requestID uuid.UUID) (string, error) {
	request, err := findRequest(s.DB.WithContext(ctx), viewer, requestID)
	if err == nil && request.PhotoFileName == "" {
		return "", errNoPhoto
	}
	return request.PhotoFileName, err
}
