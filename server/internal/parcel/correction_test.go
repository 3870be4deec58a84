package parcel_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func TestCorrectionRecordsOnlyTheChangedFields(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	correctPackage(server, pkg.ID, apptest.Fields{"weightLb": 5.5, "mode": "air", "trackingNumber": pkg.TrackingNumber})

	corrections := apptest.DecodeItems[parcel.Correction](server.Staff.Get(apptest.BuildPackagePath(pkg.ID, "/corrections")))
	require.Len(t, corrections, 1)
	assert.Equal(t, []string{"weightLb", "3.2", "5.5"}, []string{corrections[0].Field, corrections[0].OldValue, corrections[0].NewValue})
	assert.Equal(t, server.Staff.User.FullName, corrections[0].StaffName)
}

func TestPreAlertCannotBeCorrected(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)

	response := sendCorrection(server, customer.CreatePreAlert().ID, apptest.Fields{"weightLb": 5})

	assert.Equal(t, "not_received", response.RequireRefusal(http.StatusConflict).Code)
}

func TestCorrectedNumberMergesWithItsPreAlert(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	preAlert, mistyped := customer.CreatePreAlert(), receiveUnlabeled(server)

	corrected := correctPackage(server, mistyped.ID, withNumberOf(preAlert))

	assert.Equal(t, getIDs(mistyped), listPackageIDs(customer, ""))
	assert.Equal(t, preAlert.CustomerFields, corrected.CustomerFields)
	assert.Equal(t, []parcel.Status{parcel.StatusPreAlerted, parcel.StatusReceived}, getEventStatuses(corrected))
}

func TestCorrectedNumberCanBeThatOfTheOwnersOtherBox(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	firstBox, mistyped := server.ReceivePackage(customer), server.ReceivePackage(customer)

	correctPackage(server, mistyped.ID, withNumberOf(firstBox))

	assert.Equal(t, getIDs(mistyped, firstBox), listPackageIDs(customer, "trackingNumber="+firstBox.TrackingNumber))
}

func TestCorrectedNumberCannotBeThatOfAnotherCustomersBox(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg, otherPackage := server.ReceivePackage(customer), server.ReceivePackage(server.RegisterCustomer())

	response := sendCorrection(server, pkg.ID, withNumberOf(otherPackage))

	assert.Contains(t, response.RequireRefusal(http.StatusUnprocessableEntity).Fields, "trackingNumber")
}

func TestCorrectedNumberRestoresThePreAlertOfTheWrongNumber(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	lamp := customer.CreatePreAlert(apptest.Fields{"description": "Lamp"})
	shoes := receivePreAlerted(server, customer, apptest.Fields{"description": "Shoes"})
	server.UploadApprovedInvoice(shoes.ID)

	corrected := correctPackage(server, shoes.ID, withNumberOf(lamp))

	assert.Equal(t, "Lamp", corrected.Description)
	assert.Equal(t, parcel.InvoiceMissing, corrected.InvoiceStatus)
	restored := listPackages(customer, "status=prealerted&trackingNumber="+shoes.TrackingNumber)
	require.Len(t, restored, 1)
	assert.Equal(t, shoes.CustomerFields, restored[0].CustomerFields)
	assert.NotNil(t, restored[0].Invoice)
}

func TestCorrectedNumberChangesAnOwnerWhomOnlyTheWrongNumberIdentified(t *testing.T) {
	t.Parallel()
	server, wrongOwner := startServer(t)
	rightOwner := server.RegisterCustomer()
	pkg := receiveUnlabeled(server, withNumberOf(wrongOwner.CreatePreAlert()))

	correctPackage(server, pkg.ID, withNumberOf(rightOwner.CreatePreAlert()))

	assert.Equal(t, getIDs(pkg), listPackageIDs(rightOwner, ""))
	assert.Len(t, listPackages(wrongOwner, "status=prealerted"), 1)
}

func TestCorrectedNumberKeepsAnOwnerWhomTheLabelIdentified(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)
	pkg := receivePreAlerted(server, owner)

	corrected := correctPackage(server, pkg.ID, withNumberOf(server.RegisterCustomer().CreatePreAlert()))

	assert.Equal(t, &owner.User.ID, corrected.UserID)
	assert.Equal(t, pkg.CustomerFields, corrected.CustomerFields)
}

func TestCorrectedNumberOfADeliveredPackageMergesWithNothing(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	delivered, preAlert := createDeliveredPackage(server, customer), customer.CreatePreAlert()

	correctPackage(server, delivered.ID, withNumberOf(preAlert))

	assert.Equal(t, preAlert, customer.GetPackage(preAlert.ID))
}
