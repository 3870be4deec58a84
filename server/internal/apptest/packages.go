package apptest

import (
	"crypto/rand"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/parcel"
)

// File contents that are detected as their type.
var (
	PDF  = []byte("%PDF-1.7\ninvoice")
	JPEG = []byte("\xff\xd8\xff\xe0photo")
)

// NewTrackingNumber returns a normalized number that no other package has.
func NewTrackingNumber() string {
	return "ZX" + rand.Text()[:14]
}

// BuildPackagePath returns "/packages/{packageID}" followed by suffix.
func BuildPackagePath(packageID uuid.UUID, suffix string) string {
	return "/packages/" + packageID.String() + suffix
}

// BuildPreAlert returns a valid pre-alert body, with overrides applied.
func BuildPreAlert(overrides ...Fields) Fields {
	return MergeFields(Fields{
		"trackingNumber": NewTrackingNumber(), "store": "Nike", "description": "Running shoes",
		"declaredValueUsd": 89.99, "origin": "USA",
	}, overrides)
}

// BuildReceipt returns the body for a 3.2 lb air package with no account number, with overrides applied.
func BuildReceipt(overrides ...Fields) Fields {
	return MergeFields(Fields{"trackingNumber": NewTrackingNumber(), "weightLb": 3.2, "origin": "USA", "mode": "air"}, overrides)
}

// CreatePreAlert adds a pre-alert as c.
func (c *Client) CreatePreAlert(overrides ...Fields) parcel.View {
	c.t.Helper()
	return Decode[parcel.View](c.Post("/pre-alerts", BuildPreAlert(overrides...)))
}

// GetPackage returns a package as c sees it.
func (c *Client) GetPackage(packageID uuid.UUID) parcel.View {
	c.t.Helper()
	return Decode[parcel.View](c.Get(BuildPackagePath(packageID, "")))
}

// UploadInvoice uploads a PDF invoice as c.
func (c *Client) UploadInvoice(packageID uuid.UUID) parcel.Document {
	c.t.Helper()
	return Decode[parcel.Document](c.PostMultipart(BuildPackagePath(packageID, "/invoice"), Fields{"file": PDF}))
}

// ReceivePackage receives a package whose label has the account number of customer.
func (s *Server) ReceivePackage(customer *Client, overrides ...Fields) parcel.View {
	s.t.Helper()
	receipt := MergeFields(BuildReceipt(Fields{"accountNumber": customer.User.AccountNumber}), overrides)
	return Decode[parcel.View](s.Staff.Post("/packages/receive", receipt))
}

// ReviewInvoice sends a review as staff.
func (s *Server) ReviewInvoice(invoiceID uuid.UUID, review Fields) Response {
	s.t.Helper()
	return s.Staff.Post("/invoices/"+invoiceID.String()+"/review", review)
}

// UploadApprovedInvoice gives a package an approved invoice.
func (s *Server) UploadApprovedInvoice(packageID uuid.UUID) {
	s.t.Helper()
	s.ReviewInvoice(s.Staff.UploadInvoice(packageID).ID, Fields{"decision": "approved"}).RequireSuccess()
}

// ChangeStatus sends a batch of one package as c. The result can hold a failure.
func (c *Client) ChangeStatus(packageID uuid.UUID, status parcel.Status, overrides ...Fields) parcel.BatchResult {
	c.t.Helper()
	batch := MergeFields(Fields{"packageIds": []uuid.UUID{packageID}, "status": status}, overrides)
	return Decode[parcel.BatchResult](c.Post("/packages/batch-status", batch))
}

// AdvancePackage sets each of statuses in order as staff, and fails the test on a refusal.
func (s *Server) AdvancePackage(packageID uuid.UUID, statuses ...parcel.Status) {
	s.t.Helper()
	for _, status := range statuses {
		require.Empty(s.t, s.Staff.ChangeStatus(packageID, status, Fields{"recipientName": "M. Grant"}).Failures)
	}
}

// CreateReadyPackage returns a package of customer that is ready for pickup.
func (s *Server) CreateReadyPackage(customer *Client) parcel.View {
	s.t.Helper()
	packageID := s.ReceivePackage(customer).ID
	s.UploadApprovedInvoice(packageID)
	s.AdvancePackage(packageID, parcel.StatusReady)
	return customer.GetPackage(packageID)
}
