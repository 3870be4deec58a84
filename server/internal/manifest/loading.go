package manifest

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
	"swallowtail/server/internal/tracking"
)

// PackagesInput selects the packages to add: by id, by scanned number, or all that are waiting.
type PackagesInput struct {
	PackageIDs     []uuid.UUID `json:"packageIds" validate:"max=5000"`
	TrackingNumber string      `json:"trackingNumber" validate:"max=100"`
	AllWaiting     bool        `json:"allWaiting"`
}

var (
	errNothingSelected = apperror.NewInvalidField("packageIds", "Choose the packages to add.")
	errUnknownNumber   = apperror.NewNotFound("No package has been received under this number.")
	errDeparted        = apperror.NewConflict("manifest_departed", "This manifest has already departed.")
	errOnOtherManifest = apperror.NewConflict("on_other_manifest", "This package is on another manifest.")
	errOtherRoute      = apperror.NewConflict("other_route", "This package has another origin or mode than the manifest.")
	errHeld            = apperror.NewConflict("side_state", "This package is held. Release it first.")
	errLeftWarehouse   = apperror.NewConflict("left_warehouse", "This package has already left the warehouse.")
)

// AddPackages puts the selected packages on a manifest that has not departed, and reports each refusal.
func (s *Service) AddPackages(ctx context.Context, manifestID uuid.UUID, input PackagesInput) (parcel.BatchResult, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (parcel.BatchResult, error) {
		result := parcel.NewBatchResult()
		manifest, err := lockManifest(tx, manifestID)
		if err != nil {
			return result, err
		}
		if manifest.HasDeparted {
			return result, errDeparted
		}
		packages, err := lockSelectedPackages(tx, manifest.Manifest, input)
		if err != nil {
			return result, err
		}
		result.RecordMissing(input.PackageIDs, packages)
		var accepted []parcel.Package
		for _, pkg := range packages {
			if lo.FromPtr(pkg.ManifestID) == manifestID {
				continue
			}
			refusal := manifest.checkAccepts(pkg)
			result.Record(pkg, refusal)
			if refusal == nil {
				accepted = append(accepted, pkg)
			}
		}
		return result, setManifest(tx, accepted, &manifestID)
	})
}

// RemovePackage takes a package that has not left the warehouse off its manifest.
func (s *Service) RemovePackage(ctx context.Context, manifestID, packageID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		packages, err := parcel.LockPackages(tx.Where("id = ? AND manifest_id = ?", packageID, manifestID))
		switch {
		case err != nil:
			return err
		case len(packages) == 0:
			return parcel.ErrNotFound
		case packages[0].MainStatus != parcel.StatusReceived:
			return errLeftWarehouse
		}
		return setManifest(tx, packages, nil)
	})
}

func lockSelectedPackages(tx *gorm.DB, manifest Manifest, input PackagesInput) ([]parcel.Package, error) {
	switch {
	case len(input.PackageIDs) > 0:
		return parcel.LockPackages(tx.Where("id IN ?", input.PackageIDs))
	case input.TrackingNumber != "":
		trackingNumber := tracking.Normalize(input.TrackingNumber)
		packages, err := parcel.LockPackages(tx.Where("tracking_number = ? AND is_open AND status <> 'prealerted'", trackingNumber))
		if err == nil && len(packages) == 0 {
			return nil, errUnknownNumber
		}
		return packages, err
	case input.AllWaiting:
		return parcel.LockPackages(tx.Where(parcel.WaitingForManifestSQL).Where("origin = ? AND mode = ?", manifest.Origin, manifest.Mode))
	}
	return nil, errNothingSelected
}

func (m Manifest) checkAccepts(pkg parcel.Package) *apperror.Error {
	switch {
	case pkg.Status == parcel.StatusPreAlerted:
		return parcel.ErrNotReceived
	case pkg.ClosedAt != nil:
		return parcel.ErrClosed
	case pkg.MainStatus != parcel.StatusReceived:
		return errLeftWarehouse
	case pkg.ManifestID != nil:
		return errOnOtherManifest
	case pkg.Origin != m.Origin || pkg.Mode != m.Mode:
		return errOtherRoute
	case pkg.Status.IsSideState():
		return errHeld
	}
	return nil
}

func setManifest(tx *gorm.DB, packages []parcel.Package, manifestID *uuid.UUID) error {
	if err := tx.Model(&parcel.Package{}).Where("id IN ?", parcel.ListIDs(packages)).Update("manifest_id", manifestID).Error; err != nil {
		return err
	}
	return parcel.PublishChanges(tx, packages...)
}
