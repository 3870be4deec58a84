package parcel

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
)

// The pinned packages fit in one page.
const maxPinnedCount = 100

var (
	errTooManyPins = apperror.NewConflict("too_many_pins", "You can pin up to 100 packages. Unpin one first.")
	errNotPinned   = apperror.NewNotFound("One of these packages is no longer pinned.")
)

// PinnedOrderInput lists pinned packages in their new order.
type PinnedOrderInput struct {
	PackageIDs []uuid.UUID `json:"packageIds" validate:"min=1,max=100,unique"`
}

// Pin puts a package after the customer's other pinned packages.
func (s *Service) Pin(ctx context.Context, customer account.User, packageID uuid.UUID) (View, error) {
	return s.updatePackage(ctx, customer, packageID, assignLastPosition)
}

func assignLastPosition(tx *gorm.DB, pkg *Package) error {
	if pkg.PinnedOrder != nil {
		return nil
	}
	// Concurrent pins would take the same position, and no reordering could separate them.
	if _, err := account.LockUser(tx, *pkg.UserID); err != nil {
		return err
	}
	var positions []int
	err := tx.Model(&Package{}).Where("user_id = ? AND pinned_order IS NOT NULL", pkg.UserID).Pluck("pinned_order", &positions).Error
	if len(positions) >= maxPinnedCount {
		return errTooManyPins
	}
	pkg.PinnedOrder = new(lo.Max(positions) + 1)
	return err
}

// Unpin returns a package to the unpinned list.
func (s *Service) Unpin(ctx context.Context, customer account.User, packageID uuid.UUID) (View, error) {
	return s.updatePackage(ctx, customer, packageID, func(_ *gorm.DB, pkg *Package) error {
		pkg.PinnedOrder = nil
		return nil
	})
}

// ReorderPinned permutes the positions of the listed packages among themselves, so a drag in a
// filtered list leaves the hidden pins where they are.
func (s *Service) ReorderPinned(ctx context.Context, customer account.User, input PinnedOrderInput) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		packages, err := LockPackages(tx.Where("user_id = ? AND pinned_order IS NOT NULL AND id IN ?", customer.ID, input.PackageIDs))
		if err != nil {
			return err
		}
		if len(packages) != len(input.PackageIDs) {
			return errNotPinned
		}
		positions := lo.Map(packages, func(pkg Package, _ int) int { return *pkg.PinnedOrder })
		slices.Sort(positions)
		if err := writePositions(tx, input.PackageIDs, positions); err != nil {
			return err
		}
		return PublishChanges(tx, packages...)
	})
}

func writePositions(tx *gorm.DB, packageIDs []uuid.UUID, positions []int) error {
	positionByID := map[uuid.UUID]int{}
	for index, packageID := range packageIDs {
		positionByID[packageID] = positions[index]
	}
	encoded, err := json.Marshal(positionByID)
	if err != nil {
		return err
	}
	return tx.Model(&Package{}).Where("id IN ?", packageIDs).
		Update("pinned_order", gorm.Expr("(?::jsonb ->> id::text)::integer", string(encoded))).Error
}
