package parcel

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
)

// DocumentKind tells a package's one invoice from its commercial documents.
type DocumentKind string

// The kinds of document.
const (
	KindInvoice    DocumentKind = "invoice"
	KindCommercial DocumentKind = "commercial"
)

const maxCommercialDocumentCount = 5

// Document is a file attached to a package for customs.
type Document struct {
	ID         uuid.UUID    `json:"id"`
	PackageID  uuid.UUID    `json:"packageId"`
	Kind       DocumentKind `json:"kind"`
	Name       string       `json:"name"`
	FileName   string       `json:"-"`
	FileURL    string       `json:"fileUrl" gorm:"-"`
	MimeType   string       `json:"mimeType"`
	SizeBytes  int64        `json:"sizeBytes"`
	UploadedAt time.Time    `json:"uploadedAt"`
}

const documentJSON = `json_build_object('id', id, 'packageId', package_id, 'kind', kind, 'name', name,
	'mimeType', mime_type, 'sizeBytes', size_bytes, 'uploadedAt', uploaded_at)`

var pathByDocumentKind = map[DocumentKind]string{KindInvoice: "/invoices/", KindCommercial: "/documents/"}

var (
	errDocumentNotFound = apperror.NewNotFound("We couldn’t find this file. It may have been replaced.")
	errUploadsClosed    = apperror.NewConflict("uploads_closed", "This package has cleared customs, so its files can’t be changed.")
	errUnmatched        = apperror.NewConflict("unmatched", "Assign this package to a customer first.")
	errTooManyDocuments = apperror.NewConflict("too_many_documents", "A package can have up to five documents. Remove one first.")
)

// UploadDocument attaches a commercial document, which does not affect the invoice hold.
func (s *Service) UploadDocument(ctx context.Context, actor account.User, packageID uuid.UUID, upload filestore.Upload) (Document, error) {
	return s.attachDocument(ctx, actor, packageID, KindCommercial, upload, func(tx *gorm.DB, _ *Package) (string, error) {
		documentCount, err := database.CountRows(tx.Model(&Document{}).Where("package_id = ? AND kind = ?", packageID, KindCommercial))
		if documentCount >= maxCommercialDocumentCount {
			return "", errTooManyDocuments
		}
		return "", err
	})
}

// GetDocument returns a document of a package that viewer may read.
func (s *Service) GetDocument(ctx context.Context, viewer account.User, kind DocumentKind, documentID uuid.UUID) (Document, error) {
	query := s.DB.WithContext(ctx).Joins("JOIN packages ON packages.id = documents.package_id").
		Where("documents.id = ? AND kind = ?", documentID, kind)
	return database.FindRow[Document](viewer.RestrictToOwner(query, "packages.user_id"), errDocumentNotFound)
}

// DeleteDocument removes a commercial document and its file.
func (s *Service) DeleteDocument(ctx context.Context, actor account.User, documentID uuid.UUID) error {
	document, err := s.GetDocument(ctx, actor, KindCommercial, documentID)
	if err != nil {
		return err
	}
	_, err = s.updatePackage(ctx, actor, document.PackageID, func(tx *gorm.DB, pkg *Package) error {
		if err := pkg.checkUploadsOpen(); err != nil {
			return err
		}
		return database.RequireAffectedRow(tx.Where("package_id = ?", pkg.ID).Delete(&document), errDocumentNotFound)
	})
	if err == nil {
		s.Files.Remove(document.FileName)
	}
	return err
}

// attachDocument stores upload and inserts its row. prepare runs first, under the package's lock,
// and returns the name of the file that the upload replaces, or "".
func (s *Service) attachDocument(
	ctx context.Context, actor account.User, packageID uuid.UUID, kind DocumentKind, upload filestore.Upload,
	prepare func(tx *gorm.DB, pkg *Package) (replacedFileName string, err error),
) (Document, error) {
	document := Document{
		ID: database.NewID(), PackageID: packageID, Kind: kind,
		Name: upload.Name, SizeBytes: upload.SizeBytes, UploadedAt: s.DB.NowFunc(),
	}
	document.setFileURL()
	err := s.Files.Save(upload, filestore.ImagesAndPDFs, func(file filestore.File) (replacedFileName string, err error) {
		document.FileName, document.MimeType = file.FileName, file.MimeType
		_, err = s.updatePackage(ctx, actor, packageID, func(tx *gorm.DB, pkg *Package) (err error) {
			if err := pkg.checkUploadsOpen(); err != nil {
				return err
			}
			if replacedFileName, err = prepare(tx, pkg); err != nil {
				return err
			}
			return tx.Create(&document).Error
		})
		return replacedFileName, err
	})
	return document, err
}

// deleteInvoice returns the file name of the deleted invoice, or "" when the package had none.
func deleteInvoice(tx *gorm.DB, packageID uuid.UUID) (string, error) {
	var deleted Document
	err := tx.Clauses(clause.Returning{}).Where("package_id = ? AND kind = ?", packageID, KindInvoice).Delete(&deleted).Error
	return deleted.FileName, err
}

func (d *Document) setFileURL() {
	d.FileURL = pathByDocumentKind[d.Kind] + d.ID.String() + "/file"
}

func (p *Package) checkUploadsOpen() error {
	switch {
	case p.ClosedAt != nil:
		return ErrClosed
	case !p.MainStatus.isBefore(StatusReady):
		return errUploadsClosed
	case p.UserID == nil:
		return errUnmatched
	}
	return nil
}
