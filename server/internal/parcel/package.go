// Package parcel holds packages from pre-alert to handover: receiving, status, invoices and
// documents. It is not called "package" because that is a keyword.
package parcel

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/pricing"
	"swallowtail/server/internal/realtime"
	"swallowtail/server/internal/tracking"
)

// Origin is the country of the receiving warehouse.
type Origin string

// Mode is how a package travels to Jamaica.
type Mode string

// The origins and modes.
const (
	OriginUSA   Origin = "USA"
	OriginChina Origin = "CN"
	ModeAir     Mode   = "air"
	ModeSea     Mode   = "sea"
)

// Package is a row of packages. The API returns it inside a View.
type Package struct {
	ID uuid.UUID `json:"id"`
	// UserID is nil while the package is unmatched; AccountNumber is then what its label said.
	UserID         *uuid.UUID `json:"userId"`
	AccountNumber  string     `json:"accountNumber"`
	TrackingNumber string     `json:"trackingNumber"`
	Courier        string     `json:"courier"`
	CustomerFields
	Measurements
	InvoiceState
	Status Status `json:"status"`
	// MainStatus is the last status that was not a side state.
	MainStatus        Status       `json:"mainStatus"`
	ClosedAt          *time.Time   `json:"closedAt"`
	MatchedByPreAlert bool         `json:"matchedByPreAlert"`
	PhotoFileName     string       `json:"-"`
	RecipientName     string       `json:"recipientName"`
	AdditionalBoxID   *uuid.UUID   `json:"-"`
	RateMode          pricing.Mode `json:"-"`
	RateCardID        *uuid.UUID   `json:"-"`
	ManifestID        *uuid.UUID   `json:"manifestId"`
	BranchID          *uuid.UUID   `json:"branchId"`
	ReceivedAt        *time.Time   `json:"receivedAt"`
	LastEventAt       time.Time    `json:"-"`
	CreatedAt         time.Time    `json:"createdAt"`
	UpdatedAt         time.Time    `json:"updatedAt"`
}

// CustomerFields is what the owner entered. It follows them when the package changes owner.
type CustomerFields struct {
	Store            string   `json:"store"`
	Description      string   `json:"description"`
	DeclaredValueUSD *float64 `json:"declaredValueUsd"`
	Note             string   `json:"note"`
	Tags             []string `json:"tags" gorm:"serializer:json"`
	PinnedOrder      *int     `json:"pinnedOrder"`
}

// Service implements the package operations.
type Service struct {
	DB    *gorm.DB
	Files *filestore.Store
}

// ErrNotFound is returned for a package that is absent or belongs to another customer.
var ErrNotFound = apperror.NewNotFound("We couldn’t find this package.")

// GetLabel returns how messages to the owner refer to the package.
func (p *Package) GetLabel() string {
	return cmp.Or(p.Description, p.TrackingNumber)
}

// FindPackage returns the package with packageID, if viewer may read it.
func FindPackage(db *gorm.DB, viewer account.User, packageID uuid.UUID) (Package, error) {
	return database.FindRow[Package](viewer.RestrictToOwner(db.Where("id = ?", packageID), "user_id"), ErrNotFound)
}

// ListIDs returns the id of each of packages.
func ListIDs(packages []Package) []uuid.UUID {
	return lo.Map(packages, func(pkg Package, _ int) uuid.UUID { return pkg.ID })
}

// PublishChanges tells the owners' apps and staff to refetch packages.
func PublishChanges(tx *gorm.DB, packages ...Package) error {
	changes := lo.Map(packages, func(pkg Package, _ int) realtime.Change {
		return realtime.Change{ID: pkg.ID, OwnerID: pkg.UserID}
	})
	return realtime.Publish(tx, realtime.Package, changes...)
}

func newPackage(trackingNumber string) Package {
	pkg := Package{ID: database.NewID(), Status: StatusPreAlerted, MainStatus: StatusPreAlerted}
	pkg.setTrackingNumber(trackingNumber)
	pkg.clearCustomerData()
	return pkg
}

func (p *Package) setTrackingNumber(trackingNumber string) {
	p.TrackingNumber, p.Courier = trackingNumber, tracking.DetectCourier(trackingNumber)
}

func (p *Package) clearCustomerData() {
	p.CustomerFields = CustomerFields{Tags: []string{}}
	p.InvoiceState = InvoiceState{InvoiceStatus: InvoiceMissing}
}

func (p *Package) isOwnedBy(userID uuid.UUID) bool {
	return p.UserID != nil && *p.UserID == userID
}

// hasPreAlert reports whether the package is, or was merged with, a pre-alert. Nothing else sets Store.
func (p *Package) hasPreAlert() bool {
	return p.Status == StatusPreAlerted || p.Store != ""
}

// savePackage inserts a new package or overwrites a locked one.
func savePackage(tx *gorm.DB, pkg *Package) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(pkg).Error; err != nil {
		return err
	}
	return PublishChanges(tx, *pkg)
}

// editFunc changes a locked package in memory, and any related rows through tx.
type editFunc func(tx *gorm.DB, pkg *Package) error

// updatePackage runs editPackage in a transaction of its own.
func (s *Service) updatePackage(ctx context.Context, actor account.User, packageID uuid.UUID, edit editFunc) (View, error) {
	return database.RunInTransaction(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		return editPackage(tx, actor, packageID, edit)
	})
}

// editPackage locks a package that actor may read, applies edit, and saves it.
func editPackage(tx *gorm.DB, actor account.User, packageID uuid.UUID, edit editFunc) (View, error) {
	pkg, err := lockPackage(tx, actor, packageID)
	if err != nil {
		return View{}, err
	}
	if err := edit(tx, &pkg); err != nil {
		return View{}, err
	}
	if err := savePackage(tx, &pkg); err != nil {
		return View{}, err
	}
	return findView(tx, actor, packageID)
}
