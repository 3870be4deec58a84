package parcel

import (
	"context"
	"errors"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/tracking"
)

// LabelInput is what a clerk has read from a label so far. Either field can be empty.
type LabelInput struct {
	TrackingNumber string `form:"trackingNumber" validate:"max=100"`
	AccountNumber  string `form:"accountNumber" validate:"max=40"`
}

// ReceiptLookup is what is known about a label before it is received.
type ReceiptLookup struct {
	TrackingNumber   string            `json:"trackingNumber"`
	Courier          string            `json:"courier"`
	Customer         *account.Customer `json:"customer"`
	PreAlerts        []View            `json:"preAlerts"`
	ReceivedPackages []View            `json:"receivedPackages"`
}

// LookUpReceipt returns the customer of the account number and the open packages of the tracking number.
func (s *Service) LookUpReceipt(ctx context.Context, staff account.User, input LabelInput) (ReceiptLookup, error) {
	db := s.DB.WithContext(ctx)
	customer, err := findLabelCustomer(db, input.AccountNumber)
	if err != nil {
		return ReceiptLookup{}, err
	}
	trackingNumber := tracking.Normalize(input.TrackingNumber)
	query := queryViews(db, staff).Where("tracking_number = ? AND is_open", trackingNumber)
	page, err := findViewPage(query, staff, newestFirst, database.PageRequest{Limit: 100})
	preAlerts, received := lo.FilterReject(page.Items, func(view View, _ int) bool { return view.Status == StatusPreAlerted })
	return ReceiptLookup{
		TrackingNumber: trackingNumber, Courier: tracking.DetectCourier(trackingNumber),
		Customer: customer, PreAlerts: preAlerts, ReceivedPackages: received,
	}, err
}

// findLabelCustomer returns nil when labelAccountNumber is blank, incomplete, unknown or retired.
func findLabelCustomer(db *gorm.DB, labelAccountNumber string) (*account.Customer, error) {
	accountNumber, _ := account.NormalizeNumber(labelAccountNumber)
	customer, err := account.FindCustomerByNumber(db, accountNumber)
	if errors.Is(err, account.ErrCustomerNotFound) {
		return nil, nil
	}
	return &customer, err
}
