package parcel

import (
	"context"
	"slices"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/database"
)

// StatusOptions lists the statuses that staff can offer for a selection.
type StatusOptions struct {
	PackageCount int            `json:"packageCount"`
	Options      []StatusOption `json:"options"`
}

// StatusOption previews a batch to Status.
type StatusOption struct {
	Status        Status `json:"status"`
	EligibleCount int    `json:"eligibleCount"`
	// InvoiceHoldCount is the number of packages that would move if their invoice were approved.
	InvoiceHoldCount      int  `json:"invoiceHoldCount"`
	RequiresNote          bool `json:"requiresNote"`
	RequiresRecipientName bool `json:"requiresRecipientName"`
}

// ListStatusOptions returns each status that at least one selected package can move to, or could
// with an approved invoice.
func (s *Service) ListStatusOptions(ctx context.Context, staff account.User, selection Selection) (StatusOptions, error) {
	db := s.DB.WithContext(ctx)
	query, err := selection.buildQuery(db)
	if err != nil {
		return StatusOptions{}, err
	}
	packages, err := database.FindRows[Package](query)
	if err != nil {
		return StatusOptions{}, err
	}
	isDispatched, err := findDispatched(db, packages)
	if err != nil {
		return StatusOptions{}, err
	}
	options := []StatusOption{}
	for _, status := range slices.Concat(mainStatuses, sideStates) {
		option := StatusOption{Status: status, RequiresRecipientName: status == StatusDelivered}
		for _, pkg := range packages {
			if pkg.Status != status && selection.checkBatchRules(pkg, status, isDispatched[pkg.ID]) == nil {
				option.countPackage(pkg, staff.Role)
			}
		}
		if option.EligibleCount+option.InvoiceHoldCount > 0 {
			options = append(options, option)
		}
	}
	return StatusOptions{PackageCount: len(packages), Options: options}, nil
}

// countPackage asks the status machine what pkg would need, so that no rule is repeated here.
func (o *StatusOption) countPackage(pkg Package, role account.Role) {
	withoutNote := StatusChange{Status: o.Status, RecipientName: "recipient"}
	complete := StatusChange{Status: o.Status, RecipientName: "recipient", Note: "note"}
	if validateTransition(pkg, complete, role) == nil {
		o.EligibleCount++
		o.RequiresNote = o.RequiresNote || validateTransition(pkg, withoutNote, role) != nil
		return
	}
	pkg.InvoiceStatus = InvoiceApproved
	if validateTransition(pkg, complete, role) == nil {
		o.InvoiceHoldCount++
	}
}
