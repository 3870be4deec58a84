package parcel

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/filestore"
)

var errNoPhoto = apperror.NewNotFound("This package has no photo.")

// UploadPhoto sets or replaces the warehouse photo of a received package.
func (s *Service) UploadPhoto(ctx context.Context, staff account.User, packageID uuid.UUID, upload filestore.Upload) (View, error) {
	var view View
	err := s.Files.Save(upload, filestore.Images, func(file filestore.File) (replacedFileName string, err error) {
		view, err = s.updatePackage(ctx, staff, packageID, func(_ *gorm.DB, pkg *Package) error {
			replacedFileName, pkg.PhotoFileName = pkg.PhotoFileName, file.FileName
			return pkg.checkReceivedAndNotClosed()
		})
		return replacedFileName, err
	})
	return view, err
}

// GetPhotoFileName returns the stored name of the warehouse photo, if viewer may see it.
func (s *Service) GetPhotoFileName(ctx context.Context, viewer account.User, packageID uuid.UUID) (string, error) {
	pkg, err := FindPackage(s.DB.WithContext(ctx), viewer, packageID)
	if err == nil && !pkg.isPhotoVisibleTo(viewer) {
		return "", errNoPhoto
	}
	return pkg.PhotoFileName, err
}

// isPhotoVisibleTo hides the label from an owner whom only a pre-alert identified, until an
// approved invoice shows that the package is theirs.
func (p *Package) isPhotoVisibleTo(viewer account.User) bool {
	return p.PhotoFileName != "" && (viewer.IsStaff() || !p.MatchedByPreAlert || p.InvoiceStatus == InvoiceApproved)
}
