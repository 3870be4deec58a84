package dashboard

import (
	"context"
	"time"

	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/parcel"
)

// Today is the work that is waiting for staff.
type Today struct {
	Date                         calendar.Date `json:"date" gorm:"-"`
	ReceivedTodayCount           int           `json:"receivedTodayCount"`
	InvoiceReviewCount           int           `json:"invoiceReviewCount"`
	OldestInvoiceAt              *time.Time    `json:"oldestInvoiceAt"`
	UnmatchedCount               int           `json:"unmatchedCount"`
	UnmatchedWithSuggestionCount int           `json:"unmatchedWithSuggestionCount"`
	HeldCount                    int           `json:"heldCount"`
	DeliveryCount                int           `json:"deliveryCount"`
	DeliveryOutCount             int           `json:"deliveryOutCount"`
	DeliveryDoneCount            int           `json:"deliveryDoneCount"`
	DeliveryOverdueCount         int           `json:"deliveryOverdueCount"`
	UnreadMessageCount           int           `json:"unreadMessageCount"`
	OldestUnreadMessageAt        *time.Time    `json:"oldestUnreadMessageAt"`
	DeletionRequestCount         int           `json:"deletionRequestCount"`
}

const todaySQL = `
	SELECT invoices.*, unmatched.*, deliveries.*, messages.*,
		(SELECT count(*) FROM packages WHERE received_at >= @startOfToday) AS received_today_count,
		(SELECT count(*) FROM packages WHERE ` + parcel.HeldSQL + `) AS held_count,
		(SELECT count(*) FROM delivery_requests WHERE ` + delivery.OverdueSQL + `) AS delivery_overdue_count,
		(SELECT count(*) FROM users WHERE deletion_requested_at IS NOT NULL) AS deletion_request_count
	FROM (
		SELECT count(*) AS invoice_review_count, min(invoice_submitted_at) AS oldest_invoice_at
		FROM packages WHERE ` + parcel.AwaitingReviewSQL + `
	) AS invoices, (
		SELECT count(*) AS unmatched_count,
			count(*) FILTER (WHERE EXISTS (` + parcel.SuggestedOwnerIDsSQL + `)) AS unmatched_with_suggestion_count
		FROM packages WHERE ` + parcel.UnmatchedSQL + `
	) AS unmatched, (
		SELECT count(*) AS delivery_count,
			count(*) FILTER (WHERE status = 'out_for_delivery') AS delivery_out_count,
			count(*) FILTER (WHERE status = 'delivered') AS delivery_done_count
		FROM delivery_requests WHERE ` + delivery.TodaySQL + `
	) AS deliveries, (
		SELECT sum(unread_by_staff) AS unread_message_count, min(unread_by_staff_since) AS oldest_unread_message_at
		FROM support_threads WHERE unread_by_staff > 0
	) AS messages`

// GetToday returns the staff's counts for the current date in Jamaica.
func (s *Service) GetToday(ctx context.Context) (Today, error) {
	date := calendar.GetDate(s.DB.NowFunc())
	var today Today
	err := s.DB.WithContext(ctx).Raw(todaySQL, map[string]any{"today": date, "startOfToday": date.StartTime()}).Find(&today).Error
	today.Date = date
	return today, err
}
