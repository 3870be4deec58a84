package parcel

import (
	"cmp"

	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/tracking"
)

var errNumberInUse = apperror.NewInvalidField("trackingNumber", "Another customer’s package was already received under this number.")

func correctTrackingNumber(tx *gorm.DB, pkg *Package, input CorrectionInput) error {
	if input.TrackingNumber == nil {
		return nil
	}
	newNumber, err := tracking.Parse(*input.TrackingNumber)
	if err != nil || newNumber == pkg.TrackingNumber {
		return err
	}
	matches, err := lockTrackingNumbers(tx, newNumber)
	if err != nil {
		return err
	}
	mayChangeOwner := pkg.MatchedByPreAlert && input.UserID == nil
	if err := undoWrongMerge(tx, pkg, matches, mayChangeOwner); err != nil {
		return err
	}
	pkg.setTrackingNumber(newNumber)
	return pkg.joinBoxes(matches.received)
}

// undoWrongMerge restores the pre-alert that pkg merged with under its wrong number, when matches,
// those of the right number, hold the pre-alert that it belongs to.
func undoWrongMerge(tx *gorm.DB, pkg *Package, matches trackingMatches, mayChangeOwner bool) error {
	if !pkg.hasPreAlert() || !pkg.MainStatus.isBefore(StatusReady) {
		return nil
	}
	ownerID := pkg.UserID
	if _, ownerHasPreAlert := matches.findPreAlertFor(ownerID); !ownerHasPreAlert && mayChangeOwner {
		ownerID = nil
	}
	if _, found := matches.findPreAlertFor(ownerID); !found {
		return nil
	}
	if err := detachOwner(tx, *pkg); err != nil {
		return err
	}
	pkg.clearCustomerData()
	pkg.UserID = ownerID
	return nil
}

// joinBoxes makes the package an additional box of the shipment that boxes belong to.
func (p *Package) joinBoxes(boxes []Package) error {
	if len(boxes) == 0 || p.MainStatus == StatusDelivered {
		return nil
	}
	if p.UserID != nil && hasOtherOwner(boxes, *p.UserID) {
		return errNumberInUse
	}
	p.AdditionalBoxID = cmp.Or(p.AdditionalBoxID, &p.ID)
	return nil
}
