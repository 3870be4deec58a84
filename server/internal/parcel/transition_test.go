package parcel_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func TestForwardSkipWritesOneEventAndOneNotification(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	server.AdvancePackage(pkg.ID, parcel.StatusArrived)

	assert.Equal(t, []parcel.Status{parcel.StatusReceived, parcel.StatusArrived}, getEventStatuses(customer.GetPackage(pkg.ID)))
	assert.Equal(t, []string{"Arrived in Jamaica", "At Florida warehouse"}, listNotificationTitles(customer))
}

func TestSettingTheCurrentStatusChangesAndSendsNothing(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	server.Clock.AdvanceTime(time.Hour)

	result := server.Staff.ChangeStatus(pkg.ID, parcel.StatusReceived)

	assert.Equal(t, parcel.NewBatchResult(), result)
	assert.Equal(t, pkg, server.Staff.GetPackage(pkg.ID))
	assert.Len(t, listNotificationTitles(customer), 1)
}

func TestStatusAndEventRollBackWhenTheNotificationFails(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	require.NoError(t, server.App.DB.Exec("ALTER TABLE notifications ADD CHECK (false) NOT VALID").Error)

	sendBatch(server, getIDs(pkg), parcel.StatusInTransit).RequireRefusal(http.StatusInternalServerError)

	assert.Equal(t, pkg, server.Staff.GetPackage(pkg.ID))
}

func TestCustomerSeesAnEventsNoteAndLocationButNotItsAuthor(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	server.Staff.ChangeStatus(pkg.ID, parcel.StatusInTransit, apptest.Fields{"note": "Friday flight", "location": "Miami"})

	event := customer.GetPackage(pkg.ID).Events[1]
	assert.Equal(t, []string{"Friday flight", "Miami", ""}, []string{event.Note, event.Location, event.StaffName})
	assert.Nil(t, event.ByStaffID)
	assert.Equal(t, server.Staff.User.FullName, server.Staff.GetPackage(pkg.ID).Events[1].StaffName)
}

func TestEventLocationDefaultsToWhereThePackageIs(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer, apptest.Fields{"origin": "CN"})
	server.UploadApprovedInvoice(pkg.ID)

	server.AdvancePackage(pkg.ID, parcel.StatusCustoms, parcel.StatusReady)

	locations := lo.Map(customer.GetPackage(pkg.ID).Events, func(event parcel.StatusEvent, _ int) string { return event.Location })
	assert.Equal(t, []string{"China", "Jamaica", server.Branch.Name}, locations)
}

func TestEnteringCustomsAsksOnlyForAnInvoiceThatIsNeeded(t *testing.T) {
	t.Parallel()
	server, withoutInvoice := startServer(t)
	withInvoice := server.RegisterCustomer()
	invoice := withInvoice.UploadInvoice(server.ReceivePackage(withInvoice).ID)

	sendBatch(server, []uuid.UUID{server.ReceivePackage(withoutInvoice).ID, invoice.PackageID}, parcel.StatusCustoms).RequireSuccess()

	assert.Equal(t, []string{"Invoice needed", "At customs", "At Florida warehouse"}, listNotificationTitles(withoutInvoice))
	assert.Equal(t, []string{"At customs", "At Florida warehouse"}, listNotificationTitles(withInvoice))
}

func TestDeliveryRequiresAndRecordsTheRecipient(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.CreateReadyPackage(customer)

	withoutName := server.Staff.ChangeStatus(pkg.ID, parcel.StatusDelivered, apptest.Fields{"recipientName": " "})
	server.Staff.ChangeStatus(pkg.ID, parcel.StatusDelivered, apptest.Fields{"recipientName": "A. Chin"})

	assert.Equal(t, []string{"recipient_required"}, getFailureCodes(withoutName))
	assert.Equal(t, "A. Chin", customer.GetPackage(pkg.ID).RecipientName)
}

func TestAdminNeedsANoteToResumeAtAnEarlierStatus(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	server.AdvancePackage(pkg.ID, parcel.StatusCustoms, parcel.StatusOnHold)

	withoutNote := server.Admin.ChangeStatus(pkg.ID, parcel.StatusInTransit)
	withNote := server.Admin.ChangeStatus(pkg.ID, parcel.StatusInTransit, apptest.Fields{"note": "Scanned by mistake"})

	assert.Equal(t, []string{"note_required"}, getFailureCodes(withoutNote))
	assert.Equal(t, getIDs(pkg), withNote.UpdatedIDs)
}

func TestAdminUndoesADeliveryWhoseNumberHasBeenReused(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := createDeliveredPackage(server, customer)
	server.ReceivePackage(customer, withNumberOf(pkg))
	server.AdvancePackage(pkg.ID, parcel.StatusException)

	result := server.Admin.ChangeStatus(pkg.ID, parcel.StatusReady, apptest.Fields{"note": "Still on the shelf"})

	assert.Equal(t, getIDs(pkg), result.UpdatedIDs)
	assert.Empty(t, customer.GetPackage(pkg.ID).RecipientName)
}

func TestOnlyAPackageInExceptionCanBeClosed(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	server.AdvancePackage(pkg.ID, parcel.StatusOnHold)

	response := server.Admin.Post(apptest.BuildPackagePath(pkg.ID, "/close"), apptest.Fields{"note": "Lost"})

	assert.Equal(t, "not_closable", response.RequireRefusal(http.StatusConflict).Code)
}

func TestClosedPackageShowsWhyAndNeedsNoInvoice(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	closePackage(server, pkg.ID)

	closed := customer.GetPackage(pkg.ID)
	assert.Equal(t, "Closed: Lost at sea", lo.LastOrEmpty(closed.Events).Note)
	assert.False(t, closed.NeedsInvoice)
}

func TestClosedPackageCannotResume(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	closePackage(server, pkg.ID)

	assert.Equal(t, []string{"package_closed"}, getFailureCodes(server.Admin.ChangeStatus(pkg.ID, parcel.StatusInTransit)))
}
