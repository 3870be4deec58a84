package delivery

import (
	"github.com/samber/lo"
	"gorm.io/gorm"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/parcel"
)

var labelBySlotWindow = map[string]string{"am": "morning", "pm": "afternoon"}

// requestUpdate applies the effects of an allowed action to a locked request and its packages.
type requestUpdate struct {
	tx       *gorm.DB
	actor    account.User
	request  *Request
	packages []parcel.Package
}

func (u requestUpdate) apply(input ActionInput) error {
	switch input.Action {
	case ActionConfirm:
		return u.confirm()
	case ActionDispatch:
		return u.dispatch()
	case ActionDeliver:
		return u.deliver(input.RecipientName)
	case ActionFail:
		return u.fail(input.Reason)
	case ActionReturn:
		return u.returnToBranch()
	case ActionCancel:
		return u.cancel(input.Reason)
	}
	return errActionNotAllowed
}

func (u requestUpdate) confirm() error {
	u.request.Status = StatusScheduled
	return u.notifyCustomer("Delivery confirmed")
}

func (u requestUpdate) dispatch() error {
	u.request.Status = StatusOutForDelivery
	return u.changePackageStatus(u.packages, parcel.StatusChange{Status: parcel.StatusOutForDelivery})
}

func (u requestUpdate) deliver(recipientName string) error {
	u.request.RecipientName = recipientName
	change := parcel.StatusChange{Status: parcel.StatusDelivered, RecipientName: recipientName, Location: u.request.Address.Town}
	if err := u.changePackageStatus(u.packages, change); err != nil {
		return err
	}
	return u.complete(StatusDelivered)
}

func (u requestUpdate) fail(reason string) error {
	u.request.Reason = reason
	change := parcel.StatusChange{Status: parcel.StatusOnHold, Note: "Delivery failed: " + reason, Location: u.request.Address.Town}
	if err := u.changePackageStatus(u.packages, change); err != nil {
		return err
	}
	if err := parcel.ResetMainStatusToReady(u.tx, u.packages); err != nil {
		return err
	}
	return u.complete(StatusFailed)
}

// returnToBranch lifts only the hold that the failure set. A package with a later event has been
// released already, and may be on hold again for another reason.
func (u requestUpdate) returnToBranch() error {
	u.request.ReturnedAt = new(u.tx.NowFunc())
	stillHeld := lo.Filter(u.packages, func(pkg parcel.Package, _ int) bool {
		return pkg.Status == parcel.StatusOnHold && !pkg.LastEventAt.After(*u.request.CompletedAt)
	})
	return u.changePackageStatus(stillHeld, parcel.StatusChange{
		Status: parcel.StatusReady, Note: "Back at the branch. Collect it, or book another delivery.",
	})
}

func (u requestUpdate) cancel(reason string) error {
	u.request.Reason = reason
	if err := u.complete(StatusCancelled); err != nil || !u.actor.IsStaff() {
		return err
	}
	return u.notifyCustomer("Delivery cancelled")
}

// complete ends the request, which frees its packages for another one.
func (u requestUpdate) complete(status Status) error {
	u.request.Status, u.request.CompletedAt = status, new(u.tx.NowFunc())
	return u.tx.Model(&deliveryItem{}).Where("delivery_request_id = ?", u.request.ID).Update("active", false).Error
}

// changePackageStatus fails unless every package accepts change, so that a request and its
// packages never disagree.
func (u requestUpdate) changePackageStatus(packages []parcel.Package, change parcel.StatusChange) error {
	result, err := parcel.ChangeStatus(u.tx, u.actor, packages, change)
	if failure, hasFailure := lo.First(result.Failures); err == nil && hasFailure {
		return apperror.NewConflict(failure.Code, failure.TrackingNumber+": "+failure.Message)
	}
	return err
}

func (u requestUpdate) notifyCustomer(title string) error {
	body := u.request.SlotDate.FormatForUser() + ", " + labelBySlotWindow[u.request.SlotWindow] + " · " +
		lo.CoalesceOrEmpty(u.request.Reason, u.request.Address.Label)
	return notification.Enqueue(u.tx, notification.Draft{
		UserID: u.request.UserID, Kind: notification.KindStatus, Title: title, Body: body, PackageID: &u.packages[0].ID,
	})
}
