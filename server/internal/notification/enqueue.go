package notification

import (
	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"
	"gorm.io/gorm"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/realtime"
)

// Draft is the content of a notification for one customer. The JSON names are the columns of
// enqueueSQL.
type Draft struct {
	UserID    uuid.UUID  `json:"user_id"`
	Kind      Kind       `json:"kind"`
	Title     string     `json:"title"`
	Body      string     `json:"body"`
	PackageID *uuid.UUID `json:"package_id"`
	// Status is the package status that the notification announces, if any.
	Status string `json:"status"`
}

const enqueueSQL = `
	WITH inserted AS (
		INSERT INTO notifications (id, user_id, kind, title, body, package_id, status, created_at, silent)
		SELECT draft.id, draft.user_id, draft.kind, draft.title, draft.body, draft.package_id, draft.status, @now,
			NOT CASE draft.kind WHEN 'status' THEN users.status_push_enabled ELSE users.support_push_enabled END
		FROM json_populate_recordset(NULL::notifications, @drafts) AS draft
		JOIN users ON users.id = draft.user_id
		RETURNING id, user_id, silent, created_at
	)
	INSERT INTO pending_pushes (notification_id, session_id, due_at)
	SELECT inserted.id, sessions.id, inserted.created_at
	FROM inserted JOIN sessions USING (user_id)
	WHERE NOT inserted.silent AND sessions.push_token IS NOT NULL AND sessions.expires_at > inserted.created_at
	ORDER BY inserted.id`

// Enqueue stores drafts as notifications in tx, with a pending push for each of the customer's
// devices unless their settings suppress it.
func Enqueue(tx *gorm.DB, drafts ...Draft) error {
	if len(drafts) == 0 {
		return nil
	}
	type row struct {
		ID uuid.UUID `json:"id"`
		Draft
	}
	rows := make([]row, len(drafts))
	changes := make([]realtime.Change, len(drafts))
	for index, draft := range drafts {
		rows[index] = row{ID: database.NewID(), Draft: draft}
		changes[index] = realtime.Change{ID: rows[index].ID, OwnerID: &draft.UserID}
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	if err := tx.Exec(enqueueSQL, map[string]any{"drafts": string(encodedRows), "now": tx.NowFunc()}).Error; err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.Notification, changes...)
}
