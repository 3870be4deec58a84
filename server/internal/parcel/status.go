package parcel

import (
	"slices"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
)

// Status is a step of a package's route, or a side state.
type Status string

// The main statuses in order, then the side states.
const (
	StatusPreAlerted     Status = "prealerted"
	StatusReceived       Status = "received_warehouse"
	StatusInTransit      Status = "in_transit"
	StatusArrived        Status = "arrived_jamaica"
	StatusCustoms        Status = "customs"
	StatusReady          Status = "ready_for_pickup"
	StatusOutForDelivery Status = "out_for_delivery"
	StatusDelivered      Status = "delivered"
	StatusOnHold         Status = "on_hold"
	StatusException      Status = "exception"
)

var (
	mainStatuses = []Status{
		StatusPreAlerted, StatusReceived, StatusInTransit, StatusArrived, StatusCustoms,
		StatusReady, StatusOutForDelivery, StatusDelivered,
	}
	sideStates = []Status{StatusOnHold, StatusException}
)

// The refusals that other packages also give.
var (
	ErrNotReceived = apperror.NewConflict("not_received", "This package hasn’t been received yet.")
	ErrClosed      = apperror.NewConflict("package_closed", "This package is closed.")
)

var (
	errBackwards          = apperror.NewConflict("status_backwards", "This package is already past that status.")
	errNoteRequired       = apperror.NewConflict("note_required", "Add a note to resume at an earlier status.")
	errNotReady           = apperror.NewConflict("not_ready", "This package isn’t ready for pickup yet.")
	errInvoiceNotApproved = apperror.NewConflict("invoice_not_approved", "Invoice not approved")
	errRecipientRequired  = apperror.NewConflict("recipient_required", "Enter who received the package.")
)

// StatusChange is a requested status, with what its event records.
type StatusChange struct {
	Status        Status `json:"status" validate:"package_status"`
	Note          string `json:"note" validate:"max=1000"`
	Location      string `json:"location" validate:"max=100"`
	RecipientName string `json:"recipientName" validate:"max=100"`
}

// IsSideState reports whether s interrupts the route instead of being a step of it.
func (s Status) IsSideState() bool {
	return slices.Contains(sideStates, s)
}

// isBefore compares two main statuses.
func (s Status) isBefore(other Status) bool {
	return slices.Index(mainStatuses, s) < slices.Index(mainStatuses, other)
}

// validateTransition is the status machine. It returns nil when a user with role may apply change
// to pkg, whose status differs from change.Status.
func validateTransition(pkg Package, change StatusChange, role account.Role) *apperror.Error {
	target := change.Status
	isBackwards := target.isBefore(pkg.MainStatus)
	mayResumeEarlier := role == account.RoleAdmin && pkg.Status.IsSideState() && target != StatusPreAlerted
	switch {
	case pkg.ClosedAt != nil:
		return ErrClosed
	case pkg.Status == StatusPreAlerted:
		return ErrNotReceived
	case target.IsSideState():
		return nil
	case isBackwards && !mayResumeEarlier:
		return errBackwards
	case isBackwards && change.Note == "":
		return errNoteRequired
	case !target.isBefore(StatusReady) && pkg.InvoiceStatus != InvoiceApproved:
		return errInvoiceNotApproved
	case StatusReady.isBefore(target) && pkg.MainStatus.isBefore(StatusReady):
		return errNotReady
	case target == StatusDelivered && change.RecipientName == "":
		return errRecipientRequired
	}
	return nil
}
