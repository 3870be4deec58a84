package parcel

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/realtime"
)

// Package delivery imports this one, so the two effects that a batch has on delivery requests are
// written here, against their tables.

// findDispatched returns the set of packages that are on a delivery request that has left the branch.
func findDispatched(db *gorm.DB, packages []Package) (map[uuid.UUID]bool, error) {
	isDispatched := map[uuid.UUID]bool{}
	outForDelivery := lo.Filter(packages, func(pkg Package, _ int) bool { return pkg.Status == StatusOutForDelivery })
	if len(outForDelivery) == 0 {
		return isDispatched, nil
	}
	var packageIDs []uuid.UUID
	err := db.Table("delivery_items").
		Joins("JOIN delivery_requests ON delivery_requests.id = delivery_items.delivery_request_id").
		Where("package_id IN ? AND delivery_requests.status = 'out_for_delivery'", ListIDs(outForDelivery)).
		Pluck("package_id", &packageIDs).Error
	for _, packageID := range packageIDs {
		isDispatched[packageID] = true
	}
	return isDispatched, err
}

// removeFromActiveDeliveries takes locked packages off their active delivery requests, and cancels
// each request that this leaves empty.
func removeFromActiveDeliveries(tx *gorm.DB, packageIDs []uuid.UUID) error {
	requests, err := database.FindRows[realtime.Change](tx.Table("delivery_requests").Select("id, user_id AS owner_id").
		Where("id IN (SELECT delivery_request_id FROM delivery_items WHERE active AND package_id IN ?)", packageIDs).
		Clauses(database.ForUpdate).Order("id"))
	if err != nil || len(requests) == 0 {
		return err
	}
	if err := tx.Exec("DELETE FROM delivery_items WHERE active AND package_id IN ?", packageIDs).Error; err != nil {
		return err
	}
	requestIDs := lo.Map(requests, func(request realtime.Change, _ int) uuid.UUID { return request.ID })
	err = tx.Table("delivery_requests").
		Where("id IN ? AND NOT EXISTS (SELECT FROM delivery_items WHERE delivery_request_id = delivery_requests.id)", requestIDs).
		Updates(map[string]any{
			"status": "cancelled", "completed_at": tx.NowFunc(), "reason": "Its packages were collected or put on hold.",
		}).Error
	if err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.DeliveryRequest, requests...)
}
