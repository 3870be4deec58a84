package delivery

import (
	"context"

	"github.com/google/uuid"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
)

const maxAddressCount = 100

// AddressDetails is what a customer enters about an address, and what a booking copies.
type AddressDetails struct {
	Label      string   `json:"label" validate:"required,max=60"`
	Line1      string   `json:"line1" validate:"required,max=200"`
	Line2      string   `json:"line2" validate:"max=200"`
	Town       string   `json:"town" validate:"required,max=100"`
	Parish     string   `json:"parish" validate:"parish"`
	Directions string   `json:"directions" validate:"max=1000"`
	Lat        *float64 `json:"lat" validate:"required_with=Lng,omitnil,gte=-90,lte=90"`
	Lng        *float64 `json:"lng" validate:"required_with=Lat,omitnil,gte=-180,lte=180"`
}

// Address is a customer's saved address in Jamaica.
type Address struct {
	ID     uuid.UUID `json:"id"`
	UserID uuid.UUID `json:"-"`
	AddressDetails
}

var (
	errAddressNotFound  = apperror.NewNotFound("We couldn’t find this address.")
	errTooManyAddresses = apperror.NewConflict("too_many_addresses", "You can save up to 100 addresses. Delete one first.")
)

// ListAddresses returns a customer's addresses, oldest first.
func (s *Service) ListAddresses(ctx context.Context, userID uuid.UUID) ([]Address, error) {
	return database.FindRows[Address](s.DB.WithContext(ctx).Where("user_id = ?", userID).Order("id"))
}

// CreateAddress saves an address for a customer.
func (s *Service) CreateAddress(ctx context.Context, userID uuid.UUID, details AddressDetails) (Address, error) {
	db := s.DB.WithContext(ctx)
	addressCount, err := database.CountRows(db.Model(&Address{}).Where("user_id = ?", userID))
	if err != nil {
		return Address{}, err
	}
	if addressCount >= maxAddressCount {
		return Address{}, errTooManyAddresses
	}
	address := Address{ID: database.NewID(), UserID: userID, AddressDetails: details}
	return address, db.Create(&address).Error
}

// UpdateAddress replaces the details of a customer's address. Bookings keep their copy.
func (s *Service) UpdateAddress(ctx context.Context, userID, addressID uuid.UUID, details AddressDetails) (Address, error) {
	address := Address{ID: addressID, UserID: userID, AddressDetails: details}
	update := s.DB.WithContext(ctx).Select("*").Where("id = ? AND user_id = ?", addressID, userID).Updates(&address)
	return address, database.RequireAffectedRow(update, errAddressNotFound)
}

// DeleteAddress removes a customer's address. Bookings keep their copy.
func (s *Service) DeleteAddress(ctx context.Context, userID, addressID uuid.UUID) error {
	deletion := s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", addressID, userID).Delete(&Address{})
	return database.RequireAffectedRow(deletion, errAddressNotFound)
}
