package parcel

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/catalog"
	"swallowtail/server/internal/pricing"
)

const minDaysUntilReady, maxDaysUntilReady = 1, 3

// View is a package with everything that its detail screen shows, so that a list page is enough
// to open any of its packages offline.
type View struct {
	Package

	// Loaded by queryViews.
	NeedsInvoice        bool               `json:"needsInvoice"`
	IsBookable          bool               `json:"isBookable"`
	Events              []StatusEvent      `json:"events" gorm:"serializer:json"`
	Documents           []Document         `json:"documents" gorm:"serializer:json"`
	Customer            *account.Customer  `json:"customer" gorm:"serializer:json"`
	Branch              *catalog.Branch    `json:"branch" gorm:"serializer:json"`
	Delivery            *DeliverySummary   `json:"delivery" gorm:"serializer:json"`
	RateCard            *pricing.RateCard  `json:"-" gorm:"serializer:json"`
	ExpectedArrivalDate *calendar.Date     `json:"expectedArrivalDate"`
	ManifestReference   string             `json:"manifestReference,omitempty"`
	SuggestedOwners     []account.Customer `json:"suggestedOwners,omitempty" gorm:"serializer:json"`

	// Set by deriveFields.
	Invoice            *Document         `json:"invoice" gorm:"-"`
	AcceptsUploads     bool              `json:"acceptsUploads" gorm:"-"`
	PhotoURL           *string           `json:"photoUrl" gorm:"-"`
	Estimate           *pricing.Estimate `json:"estimate" gorm:"-"`
	EstimatedChargeJMD *int64            `json:"estimatedChargeJmd" gorm:"-"`
	ReadyWindow        *DateRange        `json:"readyWindow" gorm:"-"`
}

// DeliverySummary is a package's latest delivery request that was not cancelled.
type DeliverySummary struct {
	ID           uuid.UUID     `json:"id"`
	Status       string        `json:"status"`
	SlotDate     calendar.Date `json:"slotDate"`
	SlotWindow   string        `json:"slotWindow"`
	AddressLabel string        `json:"addressLabel"`
	Active       bool          `json:"active"`
}

// DateRange includes both of its dates.
type DateRange struct {
	From calendar.Date `json:"from"`
	To   calendar.Date `json:"to"`
}

// Get returns a package that viewer may read.
func (s *Service) Get(ctx context.Context, viewer account.User, packageID uuid.UUID) (View, error) {
	return findView(s.DB.WithContext(ctx), viewer, packageID)
}

func (v *View) deriveFields(viewer account.User) {
	for index := range v.Documents {
		v.Documents[index].setFileURL()
	}
	if index := slices.IndexFunc(v.Documents, func(document Document) bool { return document.Kind == KindInvoice }); index >= 0 {
		v.Invoice = new(v.Documents[index])
		v.Documents = slices.Delete(v.Documents, index, index+1)
	}
	if v.Branch != nil {
		v.BranchID = &v.Branch.ID
	}
	if v.isPhotoVisibleTo(viewer) {
		v.PhotoURL = new("/packages/" + v.ID.String() + "/photo?version=" + v.PhotoFileName)
	}
	if v.Estimate = v.calculateEstimate(); v.Estimate != nil {
		v.EstimatedChargeJMD = &v.Estimate.TotalJMD
	}
	v.AcceptsUploads = v.checkUploadsOpen() == nil
	v.ReadyWindow = v.calculateReadyWindow()
}

func (v *View) calculateEstimate() *pricing.Estimate {
	if v.RateCard == nil {
		return nil
	}
	quantity := v.WeightLb
	if v.RateCard.Basis == pricing.PerCubicFoot {
		quantity = v.CubicFt
	}
	cargo := pricing.Cargo{Quantity: *quantity, ValueUSD: v.DeclaredValueUSD, AccountType: lo.FromPtr(v.Customer).AccountType}
	return new(v.RateCard.Estimate(cargo))
}

// calculateReadyWindow counts from clearance: the later of the customs event and the approval.
func (v *View) calculateReadyWindow() *DateRange {
	if v.Mode != ModeAir || v.MainStatus != StatusCustoms || v.InvoiceApprovedAt == nil || v.ClosedAt != nil {
		return nil
	}
	customsEvent, _, _ := lo.FindLastIndexOf(v.Events, func(event StatusEvent) bool { return event.Status == StatusCustoms })
	clearanceDate := calendar.GetDate(lo.Latest(customsEvent.At, *v.InvoiceApprovedAt))
	return &DateRange{From: clearanceDate.AddDays(minDaysUntilReady), To: clearanceDate.AddDays(maxDaysUntilReady)}
}
