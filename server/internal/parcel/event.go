package parcel

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"swallowtail/server/internal/database"
	"swallowtail/server/internal/notification"
)

// StatusEvent is one entry in a package's timeline.
type StatusEvent struct {
	ID        uuid.UUID  `json:"id"`
	PackageID uuid.UUID  `json:"packageId"`
	Status    Status     `json:"status"`
	Note      string     `json:"note"`
	Location  string     `json:"location"`
	At        time.Time  `json:"at"`
	ByStaffID *uuid.UUID `json:"byStaffId,omitempty"`
	StaffName string     `json:"staffName,omitempty" gorm:"-"`
}

type eventDetails struct {
	note     string
	location string
	staffID  *uuid.UUID
}

// eventSubject is a package with only eventSubjectColumns loaded.
type eventSubject struct {
	Package
	NeedsInvoice bool
	BranchName   string
}

const eventSubjectColumns = `id, user_id, tracking_number, description, origin, status, main_status, needs_invoice,
	(SELECT name FROM branches WHERE branches.id = packages.branch_id) AS branch_name`

func savePackageWithEvent(tx *gorm.DB, pkg *Package, details eventDetails) error {
	pkg.LastEventAt = tx.NowFunc()
	if err := savePackage(tx, pkg); err != nil {
		return err
	}
	return recordEvents(tx, []uuid.UUID{pkg.ID}, details)
}

// recordEvents writes an event for the current status of each package, with the owner's
// notifications and the live update, in a fixed number of statements.
func recordEvents(tx *gorm.DB, packageIDs []uuid.UUID, details eventDetails) error {
	subjects, err := database.FindRows[eventSubject](tx.Table("packages").Select(eventSubjectColumns).Where("id IN ?", packageIDs))
	if err != nil {
		return err
	}
	var (
		packages []Package
		events   []StatusEvent
		drafts   []notification.Draft
	)
	for _, subject := range subjects {
		packages = append(packages, subject.Package)
		events = append(events, StatusEvent{
			ID: database.NewID(), PackageID: subject.ID, Status: subject.Status, At: tx.NowFunc(),
			Note: details.note, Location: cmp.Or(details.location, subject.getDefaultLocation()), ByStaffID: details.staffID,
		})
		drafts = append(drafts, buildStatusNotifications(subject, details.note)...)
	}
	if err := tx.Create(events).Error; err != nil {
		return err
	}
	if err := PublishChanges(tx, packages...); err != nil {
		return err
	}
	return notification.Enqueue(tx, drafts...)
}

func (s *eventSubject) getDefaultLocation() string {
	switch {
	case s.MainStatus == StatusPreAlerted:
		return ""
	case s.MainStatus.isBefore(StatusArrived):
		return warehouseNameByOrigin[s.Origin]
	}
	return cmp.Or(s.BranchName, "Jamaica")
}
