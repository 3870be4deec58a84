package parcel

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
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

var (
	errNumberInUse = apperror.NewInvalidField("trackingNumber", "Another package was already received under this number.")
	errOnManifest  = apperror.NewConflict("on_manifest", "Remove this package from its manifest before changing its origin or mode.")
)

// Correct changes what staff recorded about a received package, and logs each changed field.
// Setting the owner also assigns an unmatched package.
func (s *Service) Correct(ctx context.Context, staff account.User, packageID uuid.UUID, input CorrectionInput) (View, error) {
	return s.updatePackage(ctx, staff, packageID, func(tx *gorm.DB, pkg *Package) error {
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
		if err := correctTrackingNumber(pkg, input.TrackingNumber); err != nil {
			return err
		}
		if err := matchAgain(tx, original, pkg); err != nil {
			return err
		}
		return logCorrections(tx, staff, original, *pkg)
	})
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

func correctTrackingNumber(pkg *Package, text *string) error {
	if text == nil {
		return nil
	}
	trackingNumber, err := tracking.Parse(*text)
	pkg.setTrackingNumber(trackingNumber)
	return err
}

// matchAgain merges the owner's pre-alert after a change of owner or number, and notifies a new owner.
func matchAgain(tx *gorm.DB, original Package, pkg *Package) error {
	hasNewNumber := pkg.TrackingNumber != original.TrackingNumber
	hasNewOwner := func() bool { return pkg.UserID != nil && !original.isOwnedBy(*pkg.UserID) }
	if !hasNewNumber && !hasNewOwner() {
		return nil
	}
	matches, err := lockTrackingNumber(tx, pkg.TrackingNumber)
	if err != nil {
		return err
	}
	if hasNewNumber && len(matches.received) > 0 {
		return errNumberInUse
	}
	if preAlert, found := matches.findPreAlertFor(pkg.UserID); found {
		if err := mergePreAlert(tx, preAlert, pkg); err != nil {
			return err
		}
	}
	if hasNewOwner() {
		return notification.Enqueue(tx, buildStatusNotification(pkg, "We matched this package to your account."))
	}
	return nil
}
