package parcel

import (
	"context"
	"strconv"

	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/tracking"
)

// ListFilter selects a page of packages. An empty field matches every package.
type ListFilter struct {
	database.PageRequest
	SearchFilter
	StatusGroup    string `form:"statusGroup" validate:"omitempty,oneof=in_transit ready delivered all"`
	Status         string `form:"status" validate:"omitempty,package_status"`
	InvoiceStatus  string `form:"invoiceStatus" validate:"omitempty,oneof=missing submitted approved rejected"`
	Queue          string `form:"queue" validate:"omitempty,oneof=needs_invoice invoice_unapproved bookable unmatched held waiting_for_manifest"`
	TrackingNumber string `form:"trackingNumber" validate:"max=100"`
	UserID         string `form:"userId" validate:"omitempty,uuid"`
	ManifestID     string `form:"manifestId" validate:"omitempty,uuid"`
	Pinned         *bool  `form:"pinned"`
}

var (
	newestFirst = database.SortKey[View]{
		Columns: []string{"packages.id"}, Descending: true,
		GetValues: func(view View) []string { return []string{view.ID.String()} },
	}
	pinnedOrder = database.SortKey[View]{
		Columns:   []string{"pinned_order", "packages.id"},
		GetValues: func(view View) []string { return []string{strconv.Itoa(*view.PinnedOrder), view.ID.String()} },
	}
)

// List returns a page of the packages that viewer may read: newest first, or in the customer's
// order when filter asks for the pinned ones.
func (s *Service) List(ctx context.Context, viewer account.User, filter ListFilter) (database.Page[View], error) {
	query, key := filter.applyTo(queryViews(s.DB.WithContext(ctx), viewer), viewer.Role), newestFirst
	if filter.Pinned != nil && *filter.Pinned {
		query, key = query.Where("pinned_order IS NOT NULL"), pinnedOrder
	} else if filter.Pinned != nil {
		query = query.Where("pinned_order IS NULL")
	}
	return findViewPage(query, viewer, key, filter.PageRequest)
}

func (f ListFilter) applyTo(query *gorm.DB, role account.Role) *gorm.DB {
	query = f.SearchFilter.applyTo(query, role)
	query = whereEqualIfSet(query, "status", f.Status)
	query = whereEqualIfSet(query, "invoice_status", f.InvoiceStatus)
	query = whereEqualIfSet(query, "user_id", f.UserID)
	query = whereEqualIfSet(query, "manifest_id", f.ManifestID)
	if f.StatusGroup != "all" {
		query = whereEqualIfSet(query, "status_group", f.StatusGroup)
	}
	if f.TrackingNumber != "" {
		query = query.Where("tracking_number = ?", tracking.Normalize(f.TrackingNumber))
	}
	if f.Queue != "" {
		query = query.Where(conditionByQueue[f.Queue])
	}
	return query
}

func whereEqualIfSet(query *gorm.DB, column, value string) *gorm.DB {
	if value == "" {
		return query
	}
	return query.Where(column+" = ?", value)
}
