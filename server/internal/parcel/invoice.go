package parcel

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/notification"
)

// InvoiceStatus is the state of a package's current invoice.
type InvoiceStatus string

// The invoice statuses.
const (
	InvoiceMissing   InvoiceStatus = "missing"
	InvoiceSubmitted InvoiceStatus = "submitted"
	InvoiceApproved  InvoiceStatus = "approved"
	InvoiceRejected  InvoiceStatus = "rejected"
)

// InvoiceState is the result of the latest upload or review.
type InvoiceState struct {
	InvoiceStatus       InvoiceStatus `json:"invoiceStatus"`
	InvoiceRejectReason string        `json:"invoiceRejectReason"`
	InvoiceSubmittedAt  *time.Time    `json:"-"`
	InvoiceApprovedAt   *time.Time    `json:"-"`
}

// InvoiceInput optionally describes a package that arrived without a pre-alert.
type InvoiceInput struct {
	Description      string   `form:"description" validate:"max=500"`
	DeclaredValueUSD *float64 `form:"declaredValueUsd" validate:"omitnil,declared_value_usd"`
}

// ReviewInput is a reviewer's decision.
type ReviewInput struct {
	Decision         InvoiceStatus `json:"decision" validate:"oneof=approved rejected"`
	Reason           string        `json:"reason" validate:"required_if=Decision rejected,max=500"`
	DeclaredValueUSD *float64      `json:"declaredValueUsd" validate:"omitnil,declared_value_usd"`
}

var (
	errInvoiceReplaced = apperror.NewConflict("invoice_replaced", "This invoice was replaced. Review the new one.")
	errInvoiceReviewed = apperror.NewConflict("invoice_reviewed", "This invoice has already been reviewed.")
)

var oldestInvoiceFirst = database.SortKey[View]{
	Columns: []string{"invoice_submitted_at", "packages.id"},
	GetValues: func(view View) []string {
		return []string{view.InvoiceSubmittedAt.Format(time.RFC3339Nano), view.ID.String()}
	},
}

// UploadInvoice replaces the package's invoice with a new one that awaits review.
func (s *Service) UploadInvoice(
	ctx context.Context, actor account.User, packageID uuid.UUID, upload filestore.Upload, input InvoiceInput,
) (Document, error) {
	return s.attachDocument(ctx, actor, packageID, KindInvoice, upload, func(tx *gorm.DB, pkg *Package) (string, error) {
		pkg.InvoiceState = InvoiceState{InvoiceStatus: InvoiceSubmitted, InvoiceSubmittedAt: new(tx.NowFunc())}
		pkg.Description = cmp.Or(input.Description, pkg.Description)
		pkg.DeclaredValueUSD = cmp.Or(input.DeclaredValueUSD, pkg.DeclaredValueUSD)
		return deleteInvoice(tx, packageID)
	})
}

// ListAwaitingReview returns the packages whose invoice is submitted, oldest invoice first.
func (s *Service) ListAwaitingReview(ctx context.Context, staff account.User, request database.PageRequest) (database.Page[View], error) {
	query := queryViews(s.DB.WithContext(ctx), staff).Where(AwaitingReviewSQL)
	return findViewPage(query, staff, oldestInvoiceFirst, request)
}

// ReviewInvoice approves or rejects invoiceID, if it is still its package's current, submitted invoice.
func (s *Service) ReviewInvoice(ctx context.Context, staff account.User, invoiceID uuid.UUID, input ReviewInput) (View, error) {
	invoice, err := s.GetDocument(ctx, staff, KindInvoice, invoiceID)
	if errors.Is(err, errDocumentNotFound) {
		return View{}, errInvoiceReplaced
	}
	if err != nil {
		return View{}, err
	}
	return s.updatePackage(ctx, staff, invoice.PackageID, func(tx *gorm.DB, pkg *Package) error {
		// An upload may have replaced the invoice before the package's lock was taken.
		current := tx.Where("id = ? AND package_id = ?", invoiceID, pkg.ID)
		if _, err := database.FindRow[Document](current, errInvoiceReplaced); err != nil {
			return err
		}
		if pkg.ClosedAt != nil {
			return ErrClosed
		}
		if pkg.InvoiceStatus != InvoiceSubmitted {
			return errInvoiceReviewed
		}
		return applyDecision(tx, pkg, input)
	})
}

func applyDecision(tx *gorm.DB, pkg *Package, input ReviewInput) error {
	if input.Decision == InvoiceRejected {
		pkg.InvoiceStatus, pkg.InvoiceRejectReason = InvoiceRejected, input.Reason
		return notification.Enqueue(tx, buildInvoiceNotification(pkg, input.Reason))
	}
	pkg.InvoiceStatus, pkg.InvoiceApprovedAt = InvoiceApproved, new(tx.NowFunc())
	pkg.DeclaredValueUSD = cmp.Or(input.DeclaredValueUSD, pkg.DeclaredValueUSD)
	return nil
}

// withoutApproval returns the state in which an approved invoice awaits review again.
func (s InvoiceState) withoutApproval() InvoiceState {
	if s.InvoiceStatus == InvoiceApproved {
		s.InvoiceStatus, s.InvoiceApprovedAt = InvoiceSubmitted, nil
	}
	return s
}
