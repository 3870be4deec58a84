package deletion

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
)

const (
	blocksDeletionSQL = `status_group IN ('in_transit', 'ready') AND status <> 'prealerted'`
	// The message names this many packages; its details list them all.
	maxNamedPackageCount = 10
)

func checkNoBlockingPackages(tx *gorm.DB, userID uuid.UUID) error {
	packages, err := database.FindRows[parcel.Reference](tx.Table("packages").Where("user_id = ?", userID).Where(blocksDeletionSQL).Order("id"))
	if err != nil || len(packages) == 0 {
		return err
	}
	names := lo.Map(lo.Subset(packages, 0, maxNamedPackageCount), func(pkg parcel.Reference, _ int) string {
		return strings.TrimSpace(pkg.Description + " " + pkg.TrackingNumber)
	})
	if omittedCount := len(packages) - len(names); omittedCount > 0 {
		names = append(names, fmt.Sprintf("and %d more", omittedCount))
	}
	message := "This account can’t be deleted until these packages are delivered or collected: " + strings.Join(names, ", ") + "."
	return apperror.NewConflict("deletion_blocked", message).WithDetail("packages", packages)
}
