// Package realtime tells connected apps which records changed. A change is published with
// pg_notify in its own transaction; every instance listens and forwards it to its own sockets.
package realtime

import (
	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"
	"gorm.io/gorm"
)

// Resource is a kind of record that an app refetches.
type Resource string

// The resources that sockets carry.
const (
	Package         Resource = "package"
	Notification    Resource = "notification"
	DeliveryRequest Resource = "deliveryRequest"
	SupportThread   Resource = "supportThread"
	Manifest        Resource = "manifest"
	User            Resource = "user"
	DeletionRequest Resource = "deletionRequest"
	// Session is not sent to the app: it makes the owner's sockets authenticate again.
	Session Resource = "session"
)

var allResources = []Resource{
	Session, Package, Notification, DeliveryRequest, SupportThread, Manifest, User, DeletionRequest,
}

const (
	channelName   = "live_updates"
	staffAudience = "staff"
)

// Change identifies a changed record and its owner, if it has one.
type Change struct {
	ID      uuid.UUID
	OwnerID *uuid.UUID
}

// Update is a socket message. ID is nil when several records changed.
type Update struct {
	Resource Resource   `json:"resource"`
	ID       *uuid.UUID `json:"id"`
}

// signal is a pg_notify payload. Audience is a user id or staffAudience.
type signal struct {
	Audience string `json:"audience"`
	Update
}

// Publish sends one update to each owner of changes and one to staff, when tx commits.
func Publish(tx *gorm.DB, resource Resource, changes ...Change) error {
	if len(changes) == 0 {
		return nil
	}
	signals := []signal{}
	for audience, ids := range groupByAudience(resource, changes) {
		update := Update{Resource: resource}
		if len(ids) == 1 {
			update.ID = &ids[0]
		}
		signals = append(signals, signal{Audience: audience, Update: update})
	}
	payloads, err := json.Marshal(signals)
	if err != nil {
		return err
	}
	return tx.Exec("SELECT pg_notify(?, payload) FROM json_array_elements_text(?) AS payload",
		channelName, string(payloads)).Error
}

// PublishForUser publishes a change to the record of resource whose id is its owner's userID.
func PublishForUser(tx *gorm.DB, resource Resource, userID uuid.UUID) error {
	return Publish(tx, resource, Change{ID: userID, OwnerID: &userID})
}

func groupByAudience(resource Resource, changes []Change) map[string][]uuid.UUID {
	idsByAudience := map[string][]uuid.UUID{}
	for _, change := range changes {
		if change.OwnerID != nil {
			owner := change.OwnerID.String()
			idsByAudience[owner] = append(idsByAudience[owner], change.ID)
		}
		if resource != Notification && resource != Session {
			idsByAudience[staffAudience] = append(idsByAudience[staffAudience], change.ID)
		}
	}
	return idsByAudience
}
