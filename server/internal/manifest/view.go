package manifest

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
)

// View is a manifest with the totals of its packages.
type View struct {
	Manifest
	// Status is the most common main status of its packages, so one delayed box does not change it.
	// Held packages stay behind, so they count only when it has no others.
	Status                 parcel.Status `json:"status"`
	HasDeparted            bool          `json:"hasDeparted"`
	PackageCount           int           `json:"packageCount"`
	UnapprovedInvoiceCount int           `json:"unapprovedInvoiceCount"`
	TotalWeightLb          float64       `json:"totalWeightLb"`
	TotalCubicFt           float64       `json:"totalCubicFt"`
	TotalValueUSD          float64       `json:"totalValueUsd"`
	WaitingPackageCount    *int          `json:"waitingPackageCount,omitempty"`
}

// Filter selects a page of manifests.
type Filter struct {
	database.PageRequest
	Open bool `form:"open"`
}

const (
	viewColumns = `manifests.*, totals.*, totals.status <> 'received_warehouse' AS has_departed`

	totalsJoin = `CROSS JOIN LATERAL (
		SELECT
			COALESCE(
				mode() WITHIN GROUP (ORDER BY main_status) FILTER (WHERE status = main_status),
				mode() WITHIN GROUP (ORDER BY main_status),
				'received_warehouse'
			) AS status,
			count(*) AS package_count,
			count(*) FILTER (WHERE ` + parcel.InvoiceUnapprovedSQL + `) AS unapproved_invoice_count,
			sum(weight_lb) AS total_weight_lb,
			sum(cubic_ft) AS total_cubic_ft,
			sum(declared_value_usd) AS total_value_usd
		FROM packages WHERE manifest_id = manifests.id
	) AS totals`

	waitingCountColumn = `(SELECT count(*) FROM packages
		WHERE ` + parcel.WaitingForManifestSQL + ` AND (origin, mode) = (manifests.origin, manifests.mode)
	) AS waiting_package_count`

	// With EXISTS, PostgreSQL would read every package in transit instead of one for each manifest.
	isOpenSQL = `(SELECT true FROM packages WHERE manifest_id = manifests.id AND status_group = 'in_transit' LIMIT 1)
		OR NOT EXISTS (SELECT FROM packages WHERE manifest_id = manifests.id)`
)

var newestFirst = database.SortKey[View]{
	Columns: []string{"manifests.id"}, Descending: true,
	GetValues: func(view View) []string { return []string{view.ID.String()} },
}

// List returns a page of manifests, newest first.
func (s *Service) List(ctx context.Context, filter Filter) (database.Page[View], error) {
	query := s.DB.WithContext(ctx).Table("manifests").Select(viewColumns).Joins(totalsJoin)
	if filter.Open {
		query = query.Where("(" + isOpenSQL + ")")
	}
	return database.FindPage(query, newestFirst, filter.PageRequest)
}

// Get returns a manifest, with the number of packages that could be added to it.
func (s *Service) Get(ctx context.Context, manifestID uuid.UUID) (View, error) {
	return findView(s.DB.WithContext(ctx), manifestID, waitingCountColumn)
}

func findView(db *gorm.DB, manifestID uuid.UUID, extraColumns ...string) (View, error) {
	query := db.Table("manifests").Select(append(extraColumns, viewColumns)).Joins(totalsJoin).Where("manifests.id = ?", manifestID)
	return database.FindRow[View](query, parcel.ErrManifestNotFound)
}
