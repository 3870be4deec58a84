package parcel

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/catalog"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/pricing"
)

// Related rows are loaded as JSON columns, so a page of views is one statement and one snapshot:
// a status never appears without its event.

const effectiveBranchSQL = `COALESCE(packages.branch_id, (SELECT default_branch_id FROM users WHERE users.id = packages.user_id))`

const eventJSONFields = `'id', id, 'packageId', package_id, 'status', status, 'note', note, 'location', location, 'at', at`

const commonViewColumns = `packages.*,
	(` + BookableSQL + `) AS is_bookable,
	(SELECT ` + account.CustomerJSON + ` FROM users WHERE users.id = packages.user_id) AS customer,
	(SELECT ` + catalog.BranchJSON + ` FROM branches WHERE branches.id = ` + effectiveBranchSQL + `) AS branch,
	(SELECT ` + pricing.RateCardJSON + ` FROM rate_cards WHERE rate_cards.id = packages.rate_card_id) AS rate_card,
	(SELECT COALESCE(json_agg(` + documentJSON + ` ORDER BY id), '[]') FROM documents WHERE package_id = packages.id) AS documents,
	(SELECT expected_arrival_date FROM manifests
		WHERE manifests.id = packages.manifest_id AND packages.status IN ('received_warehouse', 'in_transit')
	) AS expected_arrival_date,
	(SELECT json_build_object('id', id, 'status', status, 'slotDate', slot_date, 'slotWindow', slot_window,
			'addressLabel', address ->> 'label', 'active', active)
		FROM delivery_items JOIN delivery_requests ON delivery_requests.id = delivery_request_id
		WHERE package_id = packages.id AND status <> 'cancelled' ORDER BY delivery_request_id DESC LIMIT 1
	) AS delivery`

const customerViewColumns = commonViewColumns + `,
	(SELECT json_agg(json_build_object(` + eventJSONFields + `) ORDER BY id)
		FROM status_events WHERE package_id = packages.id
	) AS events`

const staffViewColumns = commonViewColumns + `,
	(SELECT json_agg(json_build_object(` + eventJSONFields + `, 'byStaffId', by_staff_id,
			'staffName', (SELECT full_name FROM users WHERE users.id = by_staff_id)) ORDER BY id)
		FROM status_events WHERE package_id = packages.id
	) AS events,
	(SELECT reference FROM manifests WHERE manifests.id = packages.manifest_id) AS manifest_reference,
	CASE WHEN ` + UnmatchedSQL + ` THEN
		(SELECT json_agg(` + account.CustomerJSON + `) FROM users WHERE users.id IN (` + SuggestedOwnerIDsSQL + `))
	END AS suggested_owners`

func queryViews(db *gorm.DB, viewer account.User) *gorm.DB {
	columns := customerViewColumns
	if viewer.IsStaff() {
		columns = staffViewColumns
	}
	return viewer.RestrictToOwner(db.Table("packages").Clauses(database.SelectSQL(columns)), "packages.user_id")
}

func findView(db *gorm.DB, viewer account.User, packageID uuid.UUID) (View, error) {
	view, err := database.FindRow[View](queryViews(db, viewer).Where("packages.id = ?", packageID), ErrNotFound)
	if err != nil {
		return View{}, err
	}
	view.deriveFields(viewer)
	return view, nil
}

func findViewPage(
	query *gorm.DB, viewer account.User, key database.SortKey[View], request database.PageRequest,
) (database.Page[View], error) {
	page, err := database.FindPage(query, key, request)
	if err != nil {
		return database.Page[View]{}, err
	}
	for index := range page.Items {
		page.Items[index].deriveFields(viewer)
	}
	return page, nil
}
