package parcel

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
)

// trackingMatches is the open packages of one tracking number.
type trackingMatches struct {
	preAlerts []Package
	received  []Package
}

func findOwnedBy(packages []Package, userID uuid.UUID) (Package, bool) {
	return lo.Find(packages, func(pkg Package) bool { return pkg.isOwnedBy(userID) })
}

func hasOtherOwner(packages []Package, userID uuid.UUID) bool {
	return lo.SomeBy(packages, func(pkg Package) bool { return pkg.UserID != nil && *pkg.UserID != userID })
}

// isContested reports whether a customer other than userID has a pre-alert or a box of the number.
// The number alone then identifies no owner.
func (m trackingMatches) isContested(userID uuid.UUID) bool {
	return hasOtherOwner(m.preAlerts, userID) || hasOtherOwner(m.received, userID)
}

// findPreAlertFor returns the pre-alert that a received package merges with: that of its owner, or
// an uncontested one when ownerID is nil.
func (m trackingMatches) findPreAlertFor(ownerID *uuid.UUID) (Package, bool) {
	if ownerID != nil {
		return findOwnedBy(m.preAlerts, *ownerID)
	}
	preAlert, found := lo.First(m.preAlerts)
	return preAlert, found && !m.isContested(*preAlert.UserID)
}

// findDuplicate returns another package, received or not, that the owner of preAlert has pre-alerted.
func (m trackingMatches) findDuplicate(preAlert Package) (Package, bool) {
	return lo.Find(slices.Concat(m.preAlerts, m.received), func(pkg Package) bool {
		return pkg.ID != preAlert.ID && pkg.isOwnedBy(*preAlert.UserID) && pkg.hasPreAlert()
	})
}

// findClaimable returns the received package that a new pre-alert of userID merges into: their
// own, or else an unmatched one that is uncontested.
func (m trackingMatches) findClaimable(userID uuid.UUID) (Package, bool) {
	if own, found := findOwnedBy(m.received, userID); found {
		return own, true
	}
	unmatched, found := lo.Find(m.received, func(pkg Package) bool { return pkg.UserID == nil })
	return unmatched, found && !m.isContested(userID)
}

// mergePreAlert moves the data of preAlert onto received and deletes its row, if it has one.
// The caller saves received.
func mergePreAlert(tx *gorm.DB, preAlert Package, received *Package) error {
	if received.UserID == nil {
		received.UserID, received.AccountNumber, received.MatchedByPreAlert = preAlert.UserID, preAlert.AccountNumber, true
	}
	if err := moveCustomerData(tx, preAlert, received); err != nil {
		return err
	}
	// The timeline keeps the pre-alert's event only if it came before the receipt.
	err := tx.Model(&StatusEvent{}).
		Where("package_id = ? AND id < ALL (SELECT id FROM status_events WHERE package_id = ?)", preAlert.ID, received.ID).
		Update("package_id", received.ID).Error
	if err != nil {
		return err
	}
	return tx.Delete(&preAlert).Error
}

// moveCustomerData gives target the customer's fields, files and message links of source. Both
// rows exist or source is unsaved; the caller saves target.
func moveCustomerData(tx *gorm.DB, source Package, target *Package) error {
	target.mergeCustomerFields(source.CustomerFields)
	documentColumns := map[string]any{"package_id": target.ID}
	if target.InvoiceStatus != InvoiceMissing {
		// A package has one invoice, so a second one is kept as a commercial document.
		documentColumns["kind"] = KindCommercial
	} else if source.InvoiceStatus != InvoiceMissing {
		target.InvoiceState = source.withoutApproval()
	}
	if err := tx.Model(&Document{}).Where("package_id = ?", source.ID).Updates(documentColumns).Error; err != nil {
		return err
	}
	return tx.Table("messages").Where("package_id = ?", source.ID).Update("package_id", target.ID).Error
}

func (p *Package) mergeCustomerFields(source CustomerFields) {
	p.Store = cmp.Or(source.Store, p.Store)
	p.Description = cmp.Or(source.Description, p.Description)
	p.Note = strings.TrimSpace(p.Note + "\n" + source.Note)
	p.Tags = normalizeTags(slices.Concat(p.Tags, source.Tags))
	p.PinnedOrder = cmp.Or(p.PinnedOrder, source.PinnedOrder)
	if p.InvoiceStatus != InvoiceApproved {
		p.DeclaredValueUSD = cmp.Or(source.DeclaredValueUSD, p.DeclaredValueUSD)
	}
}
