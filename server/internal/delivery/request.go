// Package delivery holds saved addresses, delivery bookings and the staff delivery board.
package delivery

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/realtime"
)

// Status is the state of a delivery request.
type Status string

// The statuses of a request. The last three complete it.
const (
	StatusRequested      Status = "requested"
	StatusScheduled      Status = "scheduled"
	StatusOutForDelivery Status = "out_for_delivery"
	StatusDelivered      Status = "delivered"
	StatusFailed         Status = "failed"
	StatusCancelled      Status = "cancelled"
)

// Request is a row of delivery_requests. The API returns it inside a View.
type Request struct {
	ID            uuid.UUID      `json:"id"`
	UserID        uuid.UUID      `json:"userId"`
	AddressID     *uuid.UUID     `json:"addressId"`
	Address       AddressDetails `json:"address" gorm:"serializer:json"`
	SlotDate      calendar.Date  `json:"slotDate"`
	SlotWindow    string         `json:"slotWindow"`
	FeeJMD        int64          `json:"feeJmd"`
	Status        Status         `json:"status"`
	RecipientName string         `json:"recipientName"`
	// Reason says why the request failed or was cancelled.
	Reason        string     `json:"reason"`
	PhotoFileName string     `json:"-"`
	CompletedAt   *time.Time `json:"completedAt"`
	// ReturnedAt is when the packages of a failed request were back at the branch.
	ReturnedAt *time.Time `json:"returnedAt"`
	CreatedAt  time.Time  `json:"createdAt"`
}

// TableName implements GORM's schema.Tabler.
func (Request) TableName() string { return "delivery_requests" }

// deliveryItem puts a package on a request. A unique index allows one active item per package.
type deliveryItem struct {
	DeliveryRequestID uuid.UUID
	PackageID         uuid.UUID
	Active            bool
}

// Service implements the delivery operations.
type Service struct {
	DB    *gorm.DB
	Files *filestore.Store
}

var errRequestNotFound = apperror.NewNotFound("We couldn’t find this delivery.")

func findRequest(db *gorm.DB, viewer account.User, requestID uuid.UUID) (Request, error) {
	return database.FindRow[Request](viewer.RestrictToOwner(db.Where("id = ?", requestID), "user_id"), errRequestNotFound)
}

// saveRequest inserts a new request or overwrites a locked one.
func saveRequest(tx *gorm.DB, request *Request) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(request).Error; err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.DeliveryRequest, realtime.Change{ID: request.ID, OwnerID: &request.UserID})
}
