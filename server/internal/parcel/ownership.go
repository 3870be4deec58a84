package parcel

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
)

const returnedPreAlertNote = "The package we received turned out to be a different one. We kept your details as a pre-alert."

var errOwnerFixed = apperror.NewConflict("owner_fixed", "This package has cleared customs, so its owner can’t be changed.")

func correctOwner(tx *gorm.DB, pkg *Package, ownerID *uuid.UUID) error {
	if ownerID == nil || pkg.isOwnedBy(*ownerID) {
		return nil
	}
	if !pkg.MainStatus.isBefore(StatusReady) {
		return errOwnerFixed
	}
	owner, err := account.FindCustomer(tx.Clauses(database.ForShare), *ownerID)
	if err != nil {
		return err
	}
	if pkg.UserID != nil {
		if err := detachOwner(tx, *pkg); err != nil {
			return err
		}
	}
	pkg.clearCustomerData()
	pkg.UserID, pkg.AccountNumber, pkg.MatchedByPreAlert = &owner.ID, owner.AccountNumber, false
	return nil
}

// detachOwner returns what the owner of pkg entered to them, and removes their other references to it.
func detachOwner(tx *gorm.DB, pkg Package) error {
	if err := returnAsPreAlert(tx, pkg); err != nil {
		return err
	}
	for _, statement := range []string{
		"DELETE FROM status_events WHERE package_id = ? AND status = 'prealerted'",
		"DELETE FROM notifications WHERE package_id = ?",
		"DELETE FROM delivery_items WHERE package_id = ?",
		"UPDATE messages SET package_id = NULL WHERE package_id = ?",
	} {
		if err := tx.Exec(statement, pkg.ID).Error; err != nil {
			return err
		}
	}
	return PublishChanges(tx, pkg)
}

func returnAsPreAlert(tx *gorm.DB, pkg Package) error {
	documentCount, err := database.CountRows(tx.Model(&Document{}).Where("package_id = ?", pkg.ID))
	if err != nil || (documentCount == 0 && !pkg.hasCustomerInput()) {
		return err
	}
	preAlert, err := findOrCreatePreAlert(tx, pkg)
	if err != nil {
		return err
	}
	if err := moveCustomerData(tx, pkg, &preAlert); err != nil {
		return err
	}
	return savePackage(tx, &preAlert)
}

// findOrCreatePreAlert returns the pre-alert of pkg's owner and number. It exists already when
// another box of that number was taken from them.
func findOrCreatePreAlert(tx *gorm.DB, pkg Package) (Package, error) {
	matches, err := lockTrackingNumbers(tx, pkg.TrackingNumber)
	if err != nil {
		return Package{}, err
	}
	if existing, found := findOwnedBy(matches.preAlerts, *pkg.UserID); found {
		return existing, nil
	}
	preAlert := newPackage(pkg.TrackingNumber)
	preAlert.UserID, preAlert.AccountNumber, preAlert.Description = pkg.UserID, pkg.AccountNumber, pkg.Description
	preAlert.Origin, preAlert.Mode = pkg.Origin, pkg.Mode
	err = savePackageWithEvent(tx, &preAlert, eventDetails{note: returnedPreAlertNote})
	return preAlert, err
}

func (f CustomerFields) hasCustomerInput() bool {
	return f.Store != "" || f.Description != "" || f.DeclaredValueUSD != nil || f.Note != "" || len(f.Tags) > 0
}
