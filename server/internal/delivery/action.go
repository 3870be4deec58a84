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
)

// Action moves a request to its next state.
type Action string

// The actions. ActionReturn is "Back at branch" after a failed attempt.
const (
	ActionConfirm  Action = "confirm"
	ActionDispatch Action = "dispatch"
	ActionDeliver  Action = "deliver"
	ActionFail     Action = "fail"
	ActionReturn   Action = "return"
	ActionCancel   Action = "cancel"
)

// ActionInput is an action with what it records.
type ActionInput struct {
	Action        Action `json:"action" validate:"oneof=confirm dispatch deliver fail return cancel"`
	RecipientName string `json:"recipientName" validate:"required_if=Action deliver,max=100"`
	Reason        string `json:"reason" validate:"required_if=Action fail,max=500"`
}

var actionsByStatus = map[Status][]Action{
	StatusRequested:      {ActionConfirm, ActionDispatch, ActionCancel},
	StatusScheduled:      {ActionDispatch, ActionCancel},
	StatusOutForDelivery: {ActionDeliver, ActionFail},
	StatusFailed:         {ActionReturn},
	StatusDelivered:      {},
	StatusCancelled:      {},
}

var (
	errActionNotAllowed = apperror.NewConflict("action_not_allowed", "This delivery has changed, so that isn’t possible now.")
	errCancelTooLate    = apperror.NewConflict("cancel_deadline_passed",
		"A delivery can be cancelled until the day before. Message support and we’ll help.")
)

// ApplyAction updates a request and its packages in one transaction.
func (s *Service) ApplyAction(ctx context.Context, actor account.User, requestID uuid.UUID, input ActionInput) (View, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		request, packages, err := lockRequestWithPackages(tx, actor, requestID)
		if err != nil {
			return View{}, err
		}
		if err := checkActionAllowed(request, actor, input.Action, getToday(tx)); err != nil {
			return View{}, err
		}
		update := requestUpdate{tx: tx, actor: actor, request: &request, packages: packages}
		if err := update.apply(input); err != nil {
			return View{}, err
		}
		if err := saveRequest(tx, &request); err != nil {
			return View{}, err
		}
		if err := parcel.PublishChanges(tx, packages...); err != nil {
			return View{}, err
		}
		return findView(tx, actor, requestID)
	})
}

func listAllowedActions(request Request, actor account.User, today calendar.Date) []Action {
	return lo.Filter(actionsByStatus[request.Status], func(action Action, _ int) bool {
		return checkActionAllowed(request, actor, action, today) == nil
	})
}

func checkActionAllowed(request Request, actor account.User, action Action, today calendar.Date) error {
	switch {
	case !actor.IsStaff() && action != ActionCancel:
		return apperror.ErrForbidden
	case !slices.Contains(actionsByStatus[request.Status], action) || request.ReturnedAt != nil:
		return errActionNotAllowed
	case !actor.IsStaff() && today > getCancelDeadline(request.SlotDate):
		return errCancelTooLate
	}
	return nil
}

// lockRequestWithPackages locks the packages before the request, in the order that a status batch
// does. It reads them again afterwards, because a batch that it waited for may have removed some.
func lockRequestWithPackages(tx *gorm.DB, actor account.User, requestID uuid.UUID) (Request, []parcel.Package, error) {
	const isOnRequestSQL = "id IN (SELECT package_id FROM delivery_items WHERE delivery_request_id = ?)"
	if _, err := parcel.LockPackages(tx.Select("id").Where(isOnRequestSQL, requestID)); err != nil {
		return Request{}, nil, err
	}
	request, err := findRequest(tx.Clauses(database.ForUpdate), actor, requestID)
	if err != nil {
		return Request{}, nil, err
	}
	packages, err := parcel.LockPackages(tx.Where(isOnRequestSQL, requestID))
	return request, packages, err
}
