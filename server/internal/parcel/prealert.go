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
	"swallowtail/server/internal/tracking"
)

// PreAlertInput announces a package that is on its way to a warehouse.
type PreAlertInput struct {
	TrackingNumber   string  `json:"trackingNumber" validate:"required,max=100"`
	Store            string  `json:"store" validate:"required,max=100"`
	Description      string  `json:"description" validate:"required,max=500"`
	DeclaredValueUSD float64 `json:"declaredValueUsd" validate:"declared_value_usd"`
	Origin           Origin  `json:"origin" validate:"oneof=USA CN"`
	Mode             Mode    `json:"mode" validate:"omitempty,oneof=air sea"`
}

var (
	errDuplicatePreAlert = apperror.NewConflict("duplicate_pre_alert", "You’ve already added a pre-alert for this tracking number.")
	errPreAlertReceived  = apperror.NewConflict("pre_alert_received", "We’ve received this package, so its pre-alert can’t be changed.")
	errValueLocked       = apperror.NewInvalidField("declaredValueUsd", "The invoice is approved, so the value can’t be changed.")
)

// CreatePreAlert adds a package in the pre-alerted status, or merges into the received one.
func (s *Service) CreatePreAlert(ctx context.Context, customer account.User, input PreAlertInput) (View, error) {
	preAlert := newPackage("")
	preAlert.UserID, preAlert.AccountNumber = &customer.ID, *customer.AccountNumber
	if err := input.applyTo(&preAlert); err != nil {
		return View{}, err
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		return savePreAlert(tx, customer, preAlert)
	})
}

// UpdatePreAlert edits a package that is not received yet. A new tracking number is matched again,
// so the result can be another package.
func (s *Service) UpdatePreAlert(ctx context.Context, customer account.User, packageID uuid.UUID, input PreAlertInput) (View, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		if err := lockCurrentAndNewNumber(tx, customer, packageID, tracking.Normalize(input.TrackingNumber)); err != nil {
			return View{}, err
		}
		preAlert, err := lockPreAlert(tx, customer, packageID)
		if err != nil {
			return View{}, err
		}
		if err := input.applyTo(&preAlert); err != nil {
			return View{}, err
		}
		return savePreAlert(tx, customer, preAlert)
	})
}

// DeletePreAlert removes a package that is not received yet, with its files.
func (s *Service) DeletePreAlert(ctx context.Context, customer account.User, packageID uuid.UUID) error {
	var fileNames []string
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		preAlert, err := lockPreAlert(tx, customer, packageID)
		if err != nil {
			return err
		}
		if err := tx.Model(&Document{}).Where("package_id = ?", packageID).Pluck("file_name", &fileNames).Error; err != nil {
			return err
		}
		if err := tx.Delete(&preAlert).Error; err != nil {
			return err
		}
		return PublishChanges(tx, preAlert)
	})
	if err == nil {
		s.Files.Remove(fileNames...)
	}
	return err
}

func (input PreAlertInput) applyTo(preAlert *Package) error {
	trackingNumber, err := tracking.Parse(input.TrackingNumber)
	if err != nil {
		return err
	}
	if preAlert.InvoiceStatus == InvoiceApproved && input.DeclaredValueUSD != lo.FromPtr(preAlert.DeclaredValueUSD) {
		return errValueLocked
	}
	if trackingNumber != preAlert.TrackingNumber {
		// An approval is for one shipment, and another number can be another shipment.
		preAlert.InvoiceState = preAlert.withoutApproval()
	}
	preAlert.setTrackingNumber(trackingNumber)
	preAlert.Store, preAlert.Description, preAlert.DeclaredValueUSD = input.Store, input.Description, &input.DeclaredValueUSD
	preAlert.Origin, preAlert.Mode = input.Origin, cmp.Or(input.Mode, preAlert.Mode, ModeAir)
	return nil
}

func savePreAlert(tx *gorm.DB, customer account.User, preAlert Package) (View, error) {
	matches, err := lockTrackingNumbers(tx, preAlert.TrackingNumber)
	if err != nil {
		return View{}, err
	}
	if duplicate, found := matches.findDuplicate(preAlert); found {
		return View{}, errDuplicatePreAlert.WithDetail("packageId", duplicate.ID)
	}
	packageID, err := storeOrMergePreAlert(tx, preAlert, matches)
	if err != nil {
		return View{}, err
	}
	return findView(tx, customer, packageID)
}

// storeOrMergePreAlert returns the id of the package that holds the pre-alert's data afterwards.
func storeOrMergePreAlert(tx *gorm.DB, preAlert Package, matches trackingMatches) (uuid.UUID, error) {
	if received, found := matches.findClaimable(*preAlert.UserID); found {
		if err := mergePreAlert(tx, preAlert, &received); err != nil {
			return uuid.Nil, err
		}
		return received.ID, savePackage(tx, &received)
	}
	if isNew := preAlert.CreatedAt.IsZero(); isNew {
		return preAlert.ID, savePackageWithEvent(tx, &preAlert, eventDetails{})
	}
	return preAlert.ID, savePackage(tx, &preAlert)
}

func lockPreAlert(tx *gorm.DB, customer account.User, packageID uuid.UUID) (Package, error) {
	pkg, err := lockPackage(tx, customer, packageID)
	if err == nil && pkg.Status != StatusPreAlerted {
		return Package{}, errPreAlertReceived
	}
	return pkg, err
}
