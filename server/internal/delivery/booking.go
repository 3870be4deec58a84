package delivery

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
	"swallowtail/server/internal/userinput"
)

// BookingInput asks for a delivery at the quoted FeeJMD.
type BookingInput struct {
	PackageIDs []uuid.UUID   `json:"packageIds" validate:"min=1,max=1000"`
	AddressID  uuid.UUID     `json:"addressId" validate:"required"`
	SlotDate   calendar.Date `json:"slotDate" validate:"date"`
	SlotWindow string        `json:"slotWindow" validate:"oneof=am pm"`
	FeeJMD     *int64        `json:"feeJmd" validate:"required"`
}

// Book creates a delivery request for a customer's ready packages.
func (s *Service) Book(ctx context.Context, customer account.User, input BookingInput) (View, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		packages, err := lockReadyPackages(tx, customer.ID, lo.Uniq(input.PackageIDs))
		if err != nil {
			return View{}, err
		}
		if err := checkNotBooked(tx, packages); err != nil {
			return View{}, err
		}
		address, err := findQuotedAddress(tx.Clauses(database.ForShare), customer.ID, input.AddressID)
		if err != nil {
			return View{}, err
		}
		if err := checkSlotDate(tx, input.SlotDate); err != nil {
			return View{}, err
		}
		if err := checkFee(address, *input.FeeJMD); err != nil {
			return View{}, err
		}
		request := Request{
			ID: database.NewID(), UserID: customer.ID, AddressID: &address.ID, Address: address.AddressDetails,
			SlotDate: input.SlotDate, SlotWindow: input.SlotWindow, FeeJMD: *input.FeeJMD, Status: StatusRequested,
		}
		if err := insertRequest(tx, request, packages); err != nil {
			return View{}, err
		}
		return findView(tx, customer, request.ID)
	})
}

func lockReadyPackages(tx *gorm.DB, userID uuid.UUID, packageIDs []uuid.UUID) ([]parcel.Package, error) {
	packages, err := parcel.LockPackages(tx.Where("user_id = ? AND id IN ?", userID, packageIDs))
	if err != nil {
		return nil, err
	}
	if len(packages) != len(packageIDs) {
		return nil, parcel.ErrNotFound
	}
	for _, pkg := range packages {
		if pkg.Status != parcel.StatusReady {
			return nil, apperror.NewConflict("not_ready", pkg.GetLabel()+" isn’t ready for delivery.")
		}
	}
	return packages, nil
}

func checkNotBooked(tx *gorm.DB, packages []parcel.Package) error {
	booked, err := database.FindRows[parcel.Package](tx.Limit(1).
		Where("id IN (SELECT package_id FROM delivery_items WHERE active AND package_id IN ?)", parcel.ListIDs(packages)))
	if err != nil || len(booked) == 0 {
		return err
	}
	return apperror.NewConflict("already_booked", booked[0].GetLabel()+" is already booked for delivery.")
}

func checkSlotDate(tx *gorm.DB, slotDate calendar.Date) error {
	bookableDates, err := findBookableDates(tx)
	if err == nil && !slices.Contains(bookableDates, slotDate) {
		return apperror.NewInvalidField("slotDate",
			"We can’t deliver on "+slotDate.FormatForUser()+". Choose a business day from tomorrow to 14 days ahead.")
	}
	return err
}

func checkFee(address quotedAddress, quotedFeeJMD int64) error {
	if address.FeeJMD == nil {
		return apperror.NewConflict("parish_not_served", "We don’t deliver to "+address.Parish+" yet. You can collect at your branch.")
	}
	if *address.FeeJMD != quotedFeeJMD {
		message := "The delivery fee has changed to J$" + userinput.FormatInteger(*address.FeeJMD) + ". Confirm again to accept it."
		return apperror.NewConflict("fee_changed", message).WithDetail("feeJmd", *address.FeeJMD)
	}
	return nil
}

func insertRequest(tx *gorm.DB, request Request, packages []parcel.Package) error {
	if err := saveRequest(tx, &request); err != nil {
		return err
	}
	items := lo.Map(packages, func(pkg parcel.Package, _ int) deliveryItem {
		return deliveryItem{DeliveryRequestID: request.ID, PackageID: pkg.ID, Active: true}
	})
	if err := tx.Create(items).Error; err != nil {
		return err
	}
	return parcel.PublishChanges(tx, packages...)
}
