package parcel

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/tracking"
)

// ReceiptInput is a box on the warehouse scale.
type ReceiptInput struct {
	TrackingNumber string `json:"trackingNumber" validate:"required,max=100"`
	AccountNumber  string `json:"accountNumber" validate:"max=40"`
	Measurements
	// AdditionalBoxID confirms another box of a received number. The client generates it, so a
	// repeated request returns the same package.
	AdditionalBoxID *uuid.UUID `json:"additionalBoxId"`
}

var errAlreadyReceived = apperror.NewConflict("already_received", "Already received")

// Receive records a package at the warehouse, on its pre-alert if it has one.
func (s *Service) Receive(ctx context.Context, staff account.User, input ReceiptInput) (View, error) {
	trackingNumber, err := tracking.Parse(input.TrackingNumber)
	if err != nil {
		return View{}, err
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		matches, err := lockTrackingNumbers(tx, trackingNumber)
		if err != nil {
			return View{}, err
		}
		if input.AdditionalBoxID == nil && len(matches.received) > 0 {
			return View{}, errAlreadyReceived.WithDetail("packageId", matches.received[0].ID)
		}
		if box, isRepeated := lo.Find(matches.received, input.isSameBox); isRepeated {
			return findView(tx, staff, box.ID)
		}
		pkg, err := matchLabel(tx, trackingNumber, input.AccountNumber, matches)
		if err != nil {
			return View{}, err
		}
		if err := recordReceipt(tx, staff, &pkg, input); err != nil {
			return View{}, err
		}
		return findView(tx, staff, pkg.ID)
	})
}

func (input ReceiptInput) isSameBox(pkg Package) bool {
	return pkg.AdditionalBoxID != nil && *pkg.AdditionalBoxID == lo.FromPtr(input.AdditionalBoxID)
}

// matchLabel returns the pre-alert that a label belongs to, or else a new package. The new package
// is unmatched when labelAccountNumber is no customer's.
func matchLabel(tx *gorm.DB, trackingNumber, labelAccountNumber string, matches trackingMatches) (Package, error) {
	// The lock waits for a deletion of the customer, whose number is then retired.
	customer, err := findLabelCustomer(tx.Clauses(database.ForShare), labelAccountNumber)
	if err != nil {
		return Package{}, err
	}
	pkg := newPackage(trackingNumber)
	pkg.AccountNumber, _ = account.NormalizeNumber(labelAccountNumber)
	if customer != nil {
		pkg.UserID = &customer.ID
	}
	preAlert, found := matches.findPreAlertFor(pkg.UserID)
	if !found {
		return pkg, nil
	}
	if customer == nil {
		// The reviewer must compare the invoice with the label, which an earlier approval did not.
		preAlert.MatchedByPreAlert, preAlert.InvoiceState = true, preAlert.withoutApproval()
	}
	return preAlert, nil
}

func recordReceipt(tx *gorm.DB, staff account.User, pkg *Package, input ReceiptInput) error {
	pkg.Status, pkg.MainStatus = StatusReceived, StatusReceived
	pkg.ReceivedAt, pkg.AdditionalBoxID = new(tx.NowFunc()), input.AdditionalBoxID
	if err := applyMeasurements(tx, pkg, input.Measurements); err != nil {
		return err
	}
	return savePackageWithEvent(tx, pkg, eventDetails{staffID: &staff.ID})
}
