package parcel

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/database"
)

// To avoid deadlocks, a transaction locks tracking numbers first, in sorted order, then rows of
// packages, in id order, and a row of users last.

// LockPackages returns the packages of query, locked in id order.
func LockPackages(query *gorm.DB) ([]Package, error) {
	return database.FindRows[Package](query.Clauses(database.ForUpdate).Order("id"))
}

func lockPackage(tx *gorm.DB, actor account.User, packageID uuid.UUID) (Package, error) {
	return FindPackage(tx.Clauses(database.ForUpdate), actor, packageID)
}

// lockTrackingNumbers serializes the transactions that match on any of trackingNumbers, and returns
// their open packages, locked. Row locks alone are not enough, because the row that a concurrent
// transaction is inserting is not visible yet.
func lockTrackingNumbers(tx *gorm.DB, trackingNumbers ...string) (trackingMatches, error) {
	for _, trackingNumber := range slices.Sorted(slices.Values(trackingNumbers)) {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", trackingNumber).Error; err != nil {
			return trackingMatches{}, err
		}
	}
	packages, err := LockPackages(tx.Where("tracking_number IN ? AND is_open", trackingNumbers))
	preAlerts, received := lo.FilterReject(packages, func(pkg Package, _ int) bool { return pkg.Status == StatusPreAlerted })
	return trackingMatches{preAlerts: preAlerts, received: received}, err
}

// lockCurrentAndNewNumber locks the tracking number of a package together with newNumber, which is
// "" when the number stays. It comes before any other lock of a transaction that matches again.
func lockCurrentAndNewNumber(tx *gorm.DB, actor account.User, packageID uuid.UUID, newNumber string) error {
	pkg, err := FindPackage(tx, actor, packageID)
	if err != nil {
		return err
	}
	_, err = lockTrackingNumbers(tx, lo.Compact([]string{pkg.TrackingNumber, newNumber})...)
	return err
}
