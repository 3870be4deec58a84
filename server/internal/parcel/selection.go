package parcel

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
)

// Selection names the packages of a batch: either PackageIDs or all those on a manifest.
type Selection struct {
	PackageIDs []uuid.UUID `json:"packageIds" validate:"max=5000"`
	ManifestID *uuid.UUID  `json:"manifestId"`
}

// ErrManifestNotFound is returned for an unknown manifest id.
var ErrManifestNotFound = apperror.NewNotFound("We couldn’t find this manifest.")

var (
	errInvalidSelection = apperror.NewInvalidField("packageIds", "Choose either packages or a manifest.")
	errHeldOnManifest   = apperror.NewConflict("side_state", "This package is held, so it doesn’t move with its manifest.")
	errDispatched       = apperror.NewConflict("on_dispatched_delivery", "This package is out on a delivery. Use the delivery board.")
)

// transitionColumns is all that the batch rules, the status machine and a refusal read of a package.
var transitionColumns = []string{"id", "tracking_number", "status", "main_status", "closed_at", "invoice_status"}

func (s Selection) buildQuery(db *gorm.DB) (*gorm.DB, error) {
	if (len(s.PackageIDs) > 0) == (s.ManifestID != nil) {
		return nil, errInvalidSelection
	}
	if s.ManifestID == nil {
		return db.Select(transitionColumns).Where("id IN ?", s.PackageIDs), nil
	}
	_, err := database.FindRow[struct{ ID uuid.UUID }](db.Table("manifests").Where("id = ?", s.ManifestID), ErrManifestNotFound)
	return db.Select(transitionColumns).Where("manifest_id = ?", s.ManifestID), err
}

// checkBatchRules refuses what the status machine allows but a batch does not. isDispatched says
// whether pkg is on a delivery request that has left the branch.
func (s Selection) checkBatchRules(pkg Package, target Status, isDispatched bool) *apperror.Error {
	if pkg.ClosedAt != nil {
		return ErrClosed
	}
	if s.ManifestID != nil && pkg.Status.IsSideState() {
		return errHeldOnManifest
	}
	if isDispatched && StatusReady.isBefore(target) {
		return errDispatched
	}
	return nil
}
