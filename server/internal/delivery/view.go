package delivery

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
)

// View is a request with its customer, its packages and what the viewer can do with it.
type View struct {
	Request
	Customer account.Customer   `json:"customer" gorm:"serializer:json"`
	Packages []parcel.Reference `json:"packages" gorm:"serializer:json"`

	PackageIDs     []uuid.UUID   `json:"packageIds" gorm:"-"`
	PhotoURL       *string       `json:"photoUrl" gorm:"-"`
	CancelDeadline calendar.Date `json:"cancelDeadline" gorm:"-"`
	AllowedActions []Action      `json:"allowedActions" gorm:"-"`
}

// ListFilter selects a page of requests.
type ListFilter struct {
	database.PageRequest
	Period string `form:"period" validate:"omitempty,oneof=upcoming past"`
}

const viewColumns = `delivery_requests.*,
	(SELECT ` + account.CustomerJSON + ` FROM users WHERE users.id = delivery_requests.user_id) AS customer,
	(SELECT COALESCE(json_agg(` + parcel.ReferenceJSON + ` ORDER BY packages.id), '[]')
		FROM delivery_items JOIN packages ON packages.id = package_id WHERE delivery_request_id = delivery_requests.id
	) AS packages`

var earliestSlotFirst = database.SortKey[View]{
	Columns: []string{"slot_date", "slot_window", "parish", "id"},
	GetValues: func(view View) []string {
		return []string{string(view.SlotDate), view.SlotWindow, view.Address.Parish, view.ID.String()}
	},
}

// Get returns a request that viewer may read.
func (s *Service) Get(ctx context.Context, viewer account.User, requestID uuid.UUID) (View, error) {
	return findView(s.DB.WithContext(ctx), viewer, requestID)
}

// List returns the requests that viewer may read: the upcoming ones earliest first, others latest first.
func (s *Service) List(ctx context.Context, viewer account.User, filter ListFilter) (database.Page[View], error) {
	query := queryViews(s.DB.WithContext(ctx), viewer)
	switch filter.Period {
	case "upcoming":
		query = query.Where("completed_at IS NULL")
	case "past":
		query = query.Where("completed_at IS NOT NULL")
	}
	key := earliestSlotFirst
	key.Descending = filter.Period != "upcoming"
	return findViewPage(query, viewer, key, filter.PageRequest)
}

func queryViews(db *gorm.DB, viewer account.User) *gorm.DB {
	return viewer.RestrictToOwner(db.Clauses(database.SelectSQL(viewColumns)), "user_id")
}

func findView(db *gorm.DB, viewer account.User, requestID uuid.UUID) (View, error) {
	view, err := database.FindRow[View](queryViews(db, viewer).Where("id = ?", requestID), errRequestNotFound)
	view.deriveFields(viewer, getToday(db))
	return view, err
}

func findViewPage(
	query *gorm.DB, viewer account.User, key database.SortKey[View], request database.PageRequest,
) (database.Page[View], error) {
	page, err := database.FindPage(query, key, request)
	for index := range page.Items {
		page.Items[index].deriveFields(viewer, getToday(query))
	}
	return page, err
}

func (v *View) deriveFields(viewer account.User, today calendar.Date) {
	v.PackageIDs = lo.Map(v.Packages, func(pkg parcel.Reference, _ int) uuid.UUID { return pkg.ID })
	v.CancelDeadline = getCancelDeadline(v.SlotDate)
	v.AllowedActions = listAllowedActions(v.Request, viewer, today)
	if v.PhotoFileName != "" {
		v.PhotoURL = new("/delivery-requests/" + v.ID.String() + "/photo?version=" + v.PhotoFileName)
	}
}
