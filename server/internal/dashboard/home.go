// Package dashboard answers the overview screens, each with one statement.
package dashboard

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/parcel"
)

// Service implements the dashboards.
type Service struct {
	DB *gorm.DB
}

// Home is everything on a customer's Home screen.
type Home struct {
	Counts                  parcel.StatusGroupCounts `json:"counts" gorm:"embedded"`
	InvoiceNeededCount      int                      `json:"invoiceNeededCount"`
	InvoiceNeededPackageID  *uuid.UUID               `json:"invoiceNeededPackageId"`
	BookableCount           int                      `json:"bookableCount"`
	UnreadNotificationCount int                      `json:"unreadNotificationCount"`
	UnreadMessageCount      int                      `json:"unreadMessageCount"`
	LatestEvents            []LatestEvent            `json:"latestEvents" gorm:"serializer:json"`
}

// LatestEvent is a status event with what identifies its package.
type LatestEvent struct {
	ID             uuid.UUID     `json:"id"`
	PackageID      uuid.UUID     `json:"packageId"`
	Status         parcel.Status `json:"status"`
	Location       string        `json:"location"`
	At             time.Time     `json:"at"`
	TrackingNumber string        `json:"trackingNumber"`
	Description    string        `json:"description"`
	Origin         parcel.Origin `json:"origin"`
	Mode           parcel.Mode   `json:"mode"`
}

// The latest three events belong to the three packages whose last event is latest.
const latestEventsSQL = `
	SELECT json_build_object('id', event.id, 'packageId', package_id, 'status', event.status, 'location', location,
		'at', at, 'trackingNumber', tracking_number, 'description', description, 'origin', origin, 'mode', mode)
	FROM (SELECT * FROM packages WHERE user_id = @userID ORDER BY last_event_at DESC LIMIT 3) AS recent
	JOIN status_events AS event ON event.package_id = recent.id
	ORDER BY event.at DESC, event.id DESC LIMIT 3`

const homeSQL = `
	SELECT counts.*, invoices.*,
		(SELECT count(*) FROM packages
			WHERE user_id = @userID AND status_group = 'ready' AND ` + parcel.BookableSQL + `) AS bookable_count,
		(SELECT count(*) FROM notifications WHERE user_id = @userID AND read_at IS NULL) AS unread_notification_count,
		(SELECT unread_by_user FROM support_threads WHERE user_id = @userID) AS unread_message_count,
		to_json(ARRAY(` + latestEventsSQL + `)) AS latest_events
	FROM (SELECT ` + parcel.StatusGroupCountColumns + ` FROM packages WHERE user_id = @userID) AS counts,
		(SELECT count(*) AS invoice_needed_count, min(id::text) AS invoice_needed_package_id
			FROM packages WHERE user_id = @userID AND status_group = 'in_transit' AND needs_invoice) AS invoices`

// GetHome returns a customer's Home.
func (s *Service) GetHome(ctx context.Context, userID uuid.UUID) (Home, error) {
	var home Home
	err := s.DB.WithContext(ctx).Raw(homeSQL, sql.Named("userID", userID)).Find(&home).Error
	return home, err
}
