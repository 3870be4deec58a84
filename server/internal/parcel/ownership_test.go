package parcel_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func TestAssigningAnUnmatchedPackageNotifiesItsOwner(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)

	assigned := correctPackage(server, receiveUnlabeled(server).ID, withOwner(customer))

	assert.Equal(t, *customer.User.AccountNumber, assigned.AccountNumber)
	assert.Equal(t, []string{"At Florida warehouse"}, listNotificationTitles(customer))
}

func TestAssigningMergesOnlyTheChosenCustomersPreAlert(t *testing.T) {
	t.Parallel()
	server, chosen := startServer(t)
	other := server.RegisterCustomer()
	otherPreAlert := other.CreatePreAlert(withNumberOf(chosen.CreatePreAlert(apptest.Fields{"description": "Lamp"})))
	unmatched := receiveUnlabeled(server, withNumberOf(otherPreAlert))

	assigned := correctPackage(server, unmatched.ID, withOwner(chosen))

	assert.Equal(t, "Lamp", assigned.Description)
	assert.Equal(t, getIDs(unmatched), listPackageIDs(chosen, ""))
	assert.Equal(t, []parcel.View{otherPreAlert}, listPackages(other, ""))
}

func TestPackageCannotBeAssignedToStaff(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	response := sendCorrection(server, receiveUnlabeled(server).ID, withOwner(server.Admin))

	assert.Equal(t, "We couldn’t find this customer.", response.RequireRefusal(http.StatusNotFound).Message)
}

// receiveWithCustomerData returns a package with everything that a customer can enter, and an approval.
func receiveWithCustomerData(server *apptest.Server, customer *apptest.Client) parcel.View {
	pkg := receivePreAlerted(server, customer)
	server.UploadApprovedInvoice(pkg.ID)
	sendFile(customer, pkg.ID, "/documents", apptest.PDF).RequireSuccess()
	return annotatePackage(customer, pkg.ID, apptest.Fields{"tags": []string{"Gift"}, "note": "For Mum"})
}

func TestNewOwnerSeesNothingOfThePreviousOwner(t *testing.T) {
	t.Parallel()
	server, previousOwner := startServer(t)
	newOwner, pkg := server.RegisterCustomer(), receiveWithCustomerData(server, previousOwner)

	correctPackage(server, pkg.ID, withOwner(newOwner))

	reassigned := newOwner.GetPackage(pkg.ID)
	assert.Equal(t, parcel.CustomerFields{Tags: []string{}}, reassigned.CustomerFields)
	assert.Equal(t, parcel.InvoiceMissing, reassigned.InvoiceStatus)
	assert.Empty(t, reassigned.Documents)
	assert.Equal(t, []parcel.Status{parcel.StatusReceived}, getEventStatuses(reassigned))
	newOwner.Get(pkg.Invoice.FileURL).RequireRefusal(http.StatusNotFound)
}

func TestPreviousOwnerKeepsTheirDataAsAnUnapprovedPreAlert(t *testing.T) {
	t.Parallel()
	server, previousOwner := startServer(t)
	pkg := receiveWithCustomerData(server, previousOwner)

	correctPackage(server, pkg.ID, withOwner(server.RegisterCustomer()))

	remaining := listPackages(previousOwner, "")
	require.Len(t, remaining, 1)
	assert.Equal(t, parcel.StatusPreAlerted, remaining[0].Status)
	assert.Equal(t, pkg.CustomerFields, remaining[0].CustomerFields)
	assert.Equal(t, parcel.InvoiceSubmitted, remaining[0].InvoiceStatus)
	assert.Len(t, remaining[0].Documents, 1)
	assert.Equal(t, apptest.PDF, previousOwner.Get(pkg.Invoice.FileURL).Body)
}

func TestPreviousOwnerWhoEnteredNothingKeepsNoTraceOfThePackage(t *testing.T) {
	t.Parallel()
	server, previousOwner := startServer(t)

	correctPackage(server, server.ReceivePackage(previousOwner).ID, withOwner(server.RegisterCustomer()))

	assert.Empty(t, listPackages(previousOwner, ""))
	assert.Empty(t, listNotificationTitles(previousOwner))
}

func TestTwoReassignedBoxesReturnAsOnePreAlertWithBothInvoices(t *testing.T) {
	t.Parallel()
	server, previousOwner := startServer(t)
	newOwner, firstBox := server.RegisterCustomer(), receivePreAlerted(server, previousOwner)
	for _, box := range []parcel.View{firstBox, server.ReceivePackage(previousOwner, asAdditionalBoxOf(firstBox))} {
		previousOwner.UploadInvoice(box.ID)
		correctPackage(server, box.ID, withOwner(newOwner))
	}

	remaining := listPackages(previousOwner, "")
	require.Len(t, remaining, 1)
	assert.NotNil(t, remaining[0].Invoice)
	assert.Len(t, remaining[0].Documents, 1)
}

func TestReassigningBackRestoresTheOwnersData(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)
	pkg := receiveWithCustomerData(server, owner)
	correctPackage(server, pkg.ID, withOwner(server.RegisterCustomer()))

	restored := correctPackage(server, pkg.ID, withOwner(owner))

	assert.Equal(t, getIDs(pkg), listPackageIDs(owner, ""))
	assert.Equal(t, pkg.CustomerFields, restored.CustomerFields)
	assert.Equal(t, pkg.Invoice, restored.Invoice)
}

func TestOwnerOfAReadyPackageIsFixed(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)

	response := sendCorrection(server, server.CreateReadyPackage(owner).ID, withOwner(server.RegisterCustomer()))

	assert.Equal(t, "owner_fixed", response.RequireRefusal(http.StatusConflict).Code)
}
