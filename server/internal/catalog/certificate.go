package catalog

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
)

// Certificate is the Florida tax exemption certificate. Each upload has a new ID.
type Certificate struct {
	ID         uuid.UUID     `json:"id"`
	FileName   string        `json:"-"`
	SizeBytes  int64         `json:"sizeBytes"`
	ValidUntil calendar.Date `json:"validUntil"`
	UploadedAt time.Time     `json:"uploadedAt"`
	FileURL    string        `json:"fileUrl" gorm:"-"`
	IsExpired  bool          `json:"isExpired" gorm:"-"`
}

// CertificateInput accompanies the certificate's file.
type CertificateInput struct {
	ValidUntil calendar.Date `form:"validUntil" validate:"date"`
}

var errNoCertificate = apperror.NewNotFound("The tax certificate isn’t available yet.")

var replaceCertificateOnConflict = clause.OnConflict{
	Columns:   []clause.Column{{Name: "singleton"}},
	DoUpdates: clause.AssignmentColumns([]string{"id", "file_name", "size_bytes", "valid_until", "uploaded_at"}),
}

// GetCertificate returns the current certificate.
func (s *Service) GetCertificate(ctx context.Context) (Certificate, error) {
	certificate, err := database.FindRow[Certificate](s.DB.WithContext(ctx), errNoCertificate)
	// The id in the URL keeps clients from showing a cached, replaced file.
	certificate.FileURL = "/certificate/file?version=" + certificate.ID.String()
	certificate.IsExpired = certificate.ValidUntil < calendar.GetDate(s.DB.NowFunc())
	return certificate, err
}

// UploadCertificate replaces the certificate.
func (s *Service) UploadCertificate(ctx context.Context, upload filestore.Upload, input CertificateInput) (Certificate, error) {
	replaced, err := s.GetCertificate(ctx)
	if err != nil && !errors.Is(err, errNoCertificate) {
		return Certificate{}, err
	}
	err = s.Files.Save(upload, filestore.PDFs, func(file filestore.File) (string, error) {
		return replaced.FileName, s.DB.WithContext(ctx).Clauses(replaceCertificateOnConflict).Create(&Certificate{
			ID: database.NewID(), FileName: file.FileName, SizeBytes: upload.SizeBytes,
			ValidUntil: input.ValidUntil, UploadedAt: s.DB.NowFunc(),
		}).Error
	})
	if err != nil {
		return Certificate{}, err
	}
	return s.GetCertificate(ctx)
}
