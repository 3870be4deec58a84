package parcel

import (
	"context"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
)

// ClosingInput says why a package will never be handed over.
type ClosingInput struct {
	Note string `json:"note" validate:"required,max=1000"`
}

var errNotClosable = apperror.NewConflict("not_closable", "Only an open package that needs attention can be closed.")

// ChangeStatus applies change to each of the locked packages that the status machine allows, and
// reports the others. A package that already has the status is left alone.
func ChangeStatus(tx *gorm.DB, staff account.User, packages []Package, change StatusChange) (BatchResult, error) {
	result := NewBatchResult()
	for _, pkg := range packages {
		if pkg.Status != change.Status {
			result.Record(pkg, validateTransition(pkg, change, staff.Role))
		}
	}
	if len(result.UpdatedIDs) == 0 {
		return result, nil
	}
	return result, writeStatus(tx, staff, result.UpdatedIDs, change)
}

// ResetMainStatusToReady lets packages that are on hold after a failed delivery resume as ready.
func ResetMainStatusToReady(tx *gorm.DB, packages []Package) error {
	return tx.Model(&Package{}).Where("id IN ?", ListIDs(packages)).Update("main_status", StatusReady).Error
}

// Close ends the route of a package in the exception state.
func (s *Service) Close(ctx context.Context, admin account.User, packageID uuid.UUID, input ClosingInput) (View, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		pkg, err := lockPackage(tx, admin, packageID)
		if err != nil {
			return View{}, err
		}
		if pkg.Status != StatusException || pkg.ClosedAt != nil {
			return View{}, errNotClosable
		}
		pkg.ClosedAt = new(tx.NowFunc())
		if err := savePackageWithEvent(tx, &pkg, eventDetails{note: "Closed: " + input.Note, staffID: &admin.ID}); err != nil {
			return View{}, err
		}
		return findView(tx, admin, packageID)
	})
}

func writeStatus(tx *gorm.DB, staff account.User, packageIDs []uuid.UUID, change StatusChange) error {
	columns := map[string]any{"status": change.Status, "last_event_at": tx.NowFunc()}
	if !change.Status.IsSideState() {
		maps.Copy(columns, buildMainStatusColumns(change))
	}
	if err := tx.Model(&Package{}).Where("id IN ?", packageIDs).Updates(columns).Error; err != nil {
		return err
	}
	return recordEvents(tx, packageIDs, eventDetails{note: change.Note, location: change.Location, staffID: &staff.ID})
}

func buildMainStatusColumns(change StatusChange) map[string]any {
	columns := map[string]any{"main_status": change.Status, "branch_id": nil, "recipient_name": ""}
	if !change.Status.isBefore(StatusReady) {
		columns["branch_id"] = gorm.Expr(effectiveBranchSQL)
	}
	if change.Status == StatusDelivered {
		columns["recipient_name"] = change.RecipientName
	} else {
		// The number of a package whose delivery is undone may have been reused since. As an additional
		// box, it cannot violate packages_receipt_key.
		columns["additional_box_id"] = gorm.Expr("CASE WHEN main_status = 'delivered' THEN id ELSE additional_box_id END")
	}
	return columns
}
