// Package manifest groups the packages of one flight or sailing.
package manifest

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
	"swallowtail/server/internal/realtime"
)

// Details is what staff enter about a manifest.
type Details struct {
	Reference           string        `json:"reference" validate:"required,max=60"`
	Origin              parcel.Origin `json:"origin" validate:"oneof=USA CN"`
	Mode                parcel.Mode   `json:"mode" validate:"oneof=air sea"`
	DepartureDate       calendar.Date `json:"departureDate" validate:"date"`
	ExpectedArrivalDate calendar.Date `json:"expectedArrivalDate" validate:"date"`
}

// Manifest is a row of manifests. The API returns it inside a View.
type Manifest struct {
	ID uuid.UUID `json:"id"`
	Details
	CreatedAt time.Time `json:"createdAt"`
}

// Service implements the manifest operations.
type Service struct {
	DB *gorm.DB
}

var (
	errReferenceTaken = apperror.NewInvalidField("reference", "Another manifest has this reference.")
	errArrivalTooSoon = apperror.NewInvalidField("expectedArrivalDate", "The arrival can’t be before the departure.")
	errNotEmpty       = apperror.NewConflict("manifest_not_empty", "Remove this manifest’s packages first.")
)

// Create adds an empty manifest.
func (s *Service) Create(ctx context.Context, details Details) (View, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		return saveManifest(tx, Manifest{ID: database.NewID(), Details: details, CreatedAt: tx.NowFunc()})
	})
}

// Update edits a manifest. Its origin and mode are fixed while it has packages.
func (s *Service) Update(ctx context.Context, manifestID uuid.UUID, details Details) (View, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		current, err := lockManifest(tx, manifestID)
		if err != nil {
			return View{}, err
		}
		if current.PackageCount > 0 && (details.Origin != current.Origin || details.Mode != current.Mode) {
			return View{}, errNotEmpty
		}
		// Customers see the expected arrival on their packages.
		packages, err := database.FindRows[parcel.Package](tx.Select("id, user_id").Where("manifest_id = ?", manifestID))
		if err != nil {
			return View{}, err
		}
		if err := parcel.PublishChanges(tx, packages...); err != nil {
			return View{}, err
		}
		current.Details = details
		return saveManifest(tx, current.Manifest)
	})
}

// Delete removes an empty manifest.
func (s *Service) Delete(ctx context.Context, manifestID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := lockManifest(tx, manifestID)
		if err != nil {
			return err
		}
		if current.PackageCount > 0 {
			return errNotEmpty
		}
		if err := tx.Delete(&current.Manifest).Error; err != nil {
			return err
		}
		return publishChange(tx, manifestID)
	})
}

func saveManifest(tx *gorm.DB, manifest Manifest) (View, error) {
	if manifest.ExpectedArrivalDate < manifest.DepartureDate {
		return View{}, errArrivalTooSoon
	}
	err := tx.Save(&manifest).Error
	if database.ViolatesConstraint(err, "manifests_reference_key") {
		return View{}, errReferenceTaken
	}
	if err != nil {
		return View{}, err
	}
	if err := publishChange(tx, manifest.ID); err != nil {
		return View{}, err
	}
	return findView(tx, manifest.ID)
}

func lockManifest(tx *gorm.DB, manifestID uuid.UUID) (View, error) {
	query := tx.Clauses(database.ForUpdate).Where("id = ?", manifestID)
	if _, err := database.FindRow[Manifest](query, parcel.ErrManifestNotFound); err != nil {
		return View{}, err
	}
	return findView(tx, manifestID)
}

func publishChange(tx *gorm.DB, manifestID uuid.UUID) error {
	return realtime.Publish(tx, realtime.Manifest, realtime.Change{ID: manifestID})
}
