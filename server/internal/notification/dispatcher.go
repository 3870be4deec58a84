package notification

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

const (
	claimBatchSize     = 500
	maxConcurrentSends = 32
	sendBatchTimeout   = 10 * time.Second
	// A claim outlasts the sends of its batch, so no other instance repeats them. After a crash the
	// claim expires and the pushes are sent again.
	claimDuration = sendBatchTimeout + 5*time.Second
)

// Push is what a device receives.
type Push struct {
	ID        uuid.UUID  `json:"id"`
	Kind      Kind       `json:"kind"`
	Title     string     `json:"title"`
	Body      string     `json:"body"`
	PackageID *uuid.UUID `json:"packageId"`
}

// PushSender delivers a push to one device. It is called concurrently and must honor ctx. A push
// that returns an error is retried, so a sender returns nil for a token that is gone for good.
type PushSender interface {
	SendPush(ctx context.Context, token string, push Push) error
}

// Dispatcher hands pending pushes to Sender, at least once each.
type Dispatcher struct {
	DB     *gorm.DB
	Sender PushSender
	Logger *slog.Logger
}

type claimedPush struct {
	Push
	PendingPushID int64
	// PushToken is empty when the notification or the session is gone, or the token has moved to
	// another session. Such a push is dropped.
	PushToken string
	sendError error
}

const claimSQL = `
	WITH due AS (
		SELECT id FROM pending_pushes WHERE due_at <= @now ORDER BY due_at, id LIMIT @limit FOR UPDATE SKIP LOCKED
	), claimed AS (
		UPDATE pending_pushes SET due_at = @claimExpiry, attempt_count = attempt_count + 1
		WHERE id IN (SELECT id FROM due)
		RETURNING id, notification_id, session_id
	)
	SELECT claimed.id AS pending_push_id, sessions.push_token, notifications.*
	FROM claimed
	LEFT JOIN notifications ON notifications.id = claimed.notification_id
	LEFT JOIN sessions ON sessions.id = claimed.session_id AND sessions.user_id = notifications.user_id
	ORDER BY claimed.id`

// The delay doubles with each attempt, from 2 seconds to 68 minutes.
const rescheduleSQL = `
	UPDATE pending_pushes SET due_at = ?::timestamptz + interval '1 second' * power(2, least(attempt_count, 12))
	WHERE id IN ?`

// DispatchPending sends batches until no push is due.
func (d *Dispatcher) DispatchPending(ctx context.Context) error {
	db := d.DB.WithContext(ctx)
	for {
		var pushes []*claimedPush
		now := db.NowFunc()
		parameters := map[string]any{"now": now, "claimExpiry": now.Add(claimDuration), "limit": claimBatchSize}
		if err := db.Raw(claimSQL, parameters).Scan(&pushes).Error; err != nil || len(pushes) == 0 {
			return err
		}
		d.sendBatch(ctx, pushes)
		// Also during shutdown, or the next instance would send the batch again.
		if err := d.recordResults(d.DB.WithContext(context.WithoutCancel(ctx)), pushes); err != nil {
			return err
		}
	}
}

// sendBatch serves devices concurrently, and each device's pushes in order.
func (d *Dispatcher) sendBatch(ctx context.Context, pushes []*claimedPush) {
	ctx, cancel := context.WithTimeout(ctx, sendBatchTimeout)
	defer cancel()
	pushesByToken := lo.GroupBy(pushes, func(push *claimedPush) string { return push.PushToken })
	delete(pushesByToken, "")
	var group errgroup.Group
	group.SetLimit(maxConcurrentSends)
	for token, devicePushes := range pushesByToken {
		group.Go(func() error {
			for _, push := range devicePushes {
				push.sendError = d.Sender.SendPush(ctx, token, push.Push)
			}
			return nil
		})
	}
	_ = group.Wait() // Each push holds its own error.
}

func (d *Dispatcher) recordResults(db *gorm.DB, pushes []*claimedPush) error {
	var sentIDs, failedIDs []int64
	var lastSendError error
	for _, push := range pushes {
		if push.sendError == nil {
			sentIDs = append(sentIDs, push.PendingPushID)
		} else {
			failedIDs, lastSendError = append(failedIDs, push.PendingPushID), push.sendError
		}
	}
	if err := db.Exec("DELETE FROM pending_pushes WHERE id IN ?", sentIDs).Error; err != nil || len(failedIDs) == 0 {
		return err
	}
	d.Logger.Error("send pushes", "failedCount", len(failedIDs), "error", lastSendError)
	return db.Exec(rescheduleSQL, db.NowFunc(), failedIDs).Error
}
