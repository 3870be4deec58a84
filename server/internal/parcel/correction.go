package parcel

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/tracking"
)

// CorrectionInput changes the fields that are set.
type CorrectionInput struct {
	UserID         *uuid.UUID `json:"userId"`
	TrackingNumber *string    `json:"trackingNumber" validate:"omitnil,max=100"`
	Origin         Origin     `json:"origin" validate:"omitempty,oneof=USA CN"`
	Mode           Mode       `json:"mode" validate:"omitempty,oneof=air sea"`
	WeightLb       *float64   `json:"weightLb" validate:"omitnil,cargo_weight_lb"`
	LengthIn       *float64   `json:"lengthIn" validate:"omitnil,dimension_in"`
	WidthIn        *float64   `json:"widthIn" validate:"omitnil,dimension_in"`
	HeightIn       *float64   `json:"heightIn" validate:"omitnil,dimension_in"`
}

var errOnManifest = apperror.NewConflict("on_manifest", "Remove this package from its manifest before changing its origin or mode.")

// Correct changes what staff recorded about a received package, and logs each changed field.
// Setting the owner also assigns an unmatched package.
func (s *Service) Correct(ctx context.Context, staff account.User, packageID uuid.UUID, input CorrectionInput) (View, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		if err := lockCurrentAndNewNumber(tx, staff, packageID, tracking.Normalize(lo.FromPtr(input.TrackingNumber))); err != nil {
			return View{}, err
		}
		return editPackage(tx, staff, packageID, func(tx *gorm.DB, pkg *Package) error {
			return applyCorrection(tx, staff, pkg, input)
		})
	})
}

func applyCorrection(tx *gorm.DB, staff account.User, pkg *Package, input CorrectionInput) error {
	if err := pkg.checkReceivedAndNotClosed(); err != nil {
		return err
	}
	original := *pkg
	if err := correctMeasurements(tx, pkg, input); err != nil {
		return err
	}
	if err := correctOwner(tx, pkg, input.UserID); err != nil {
		return err
	}
	if err := correctTrackingNumber(tx, pkg, input); err != nil {
		return err
	}
	if err := matchAgain(tx, original, pkg); err != nil {
		return err
	}
	return logCorrections(tx, staff, original, *pkg)
}

func (p *Package) checkReceivedAndNotClosed() error {
	if p.Status == StatusPreAlerted {
		return ErrNotReceived
	}
	if p.ClosedAt != nil {
		return ErrClosed
	}
	return nil
}

func correctMeasurements(tx *gorm.DB, pkg *Package, input CorrectionInput) error {
	corrected := Measurements{
		Origin: cmp.Or(input.Origin, pkg.Origin), Mode: cmp.Or(input.Mode, pkg.Mode),
		WeightLb: cmp.Or(input.WeightLb, pkg.WeightLb), LengthIn: cmp.Or(input.LengthIn, pkg.LengthIn),
		WidthIn: cmp.Or(input.WidthIn, pkg.WidthIn), HeightIn: cmp.Or(input.HeightIn, pkg.HeightIn),
	}
	changesRoute := corrected.Origin != pkg.Origin || corrected.Mode != pkg.Mode
	if changesRoute && pkg.ManifestID != nil && pkg.MainStatus == StatusReceived {
		return errOnManifest
	}
	return applyMeasurements(tx, pkg, corrected)
}

// matchAgain merges the owner's pre-alert after a change of owner or number, and notifies a new owner.
func matchAgain(tx *gorm.DB, original Package, pkg *Package) error {
	isUnchanged := pkg.TrackingNumber == original.TrackingNumber && pkg.hasSameOwner(original)
	if isUnchanged || pkg.MainStatus == StatusDelivered {
		return nil
	}
	matches, err := lockTrackingNumbers(tx, pkg.TrackingNumber)
	if err != nil {
		return err
	}
	if preAlert, found := matches.findPreAlertFor(pkg.UserID); found {
		if err := mergePreAlert(tx, preAlert, pkg); err != nil {
			return err
		}
	}
	if pkg.hasSameOwner(original) {
		return nil
	}
	return notification.Enqueue(tx, buildStatusNotification(pkg, "We matched this package to your account."))
}

func (p *Package) hasSameOwner(other Package) bool {
	return lo.FromPtr(p.UserID) == lo.FromPtr(other.UserID)
}
