package parcel_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func getSuggestedOwnerIDs(pkg parcel.View) []uuid.UUID {
	return lo.Map(pkg.SuggestedOwners, func(owner account.Customer, _ int) uuid.UUID { return owner.ID })
}

func TestReceiptNotifiesTheOwnerAndAsksForAnInvoice(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)

	pkg := customer.GetPackage(server.ReceivePackage(customer).ID)

	assert.Equal(t, []parcel.Status{parcel.StatusReceived}, getEventStatuses(pkg))
	assert.True(t, pkg.NeedsInvoice)
	assert.Equal(t, []string{"At Florida warehouse"}, listNotificationTitles(customer))
}

func TestAccountNumberIsAcceptedAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	digits := strings.TrimPrefix(*customer.User.AccountNumber, "SJ")
	for _, prefix := range []string{"sj ", "SJ-", ""} {
		pkg := server.ReceivePackage(customer, apptest.Fields{"accountNumber": prefix + digits})

		assert.Equal(t, &customer.User.ID, pkg.UserID, "prefix %q", prefix)
		assert.Equal(t, "SJ"+digits, pkg.AccountNumber)
	}
}

func TestReceiptKeepsTheCustomersDataAndTakesStaffsMeasurements(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	preAlert := customer.CreatePreAlert(apptest.Fields{"trackingNumber": "7790 1797 2697", "origin": "CN", "mode": "sea"})
	customer.UploadInvoice(preAlert.ID)
	preAlert = annotatePackage(customer, preAlert.ID, apptest.Fields{"tags": []string{"Gift"}})

	pkg := server.ReceivePackage(customer, apptest.Fields{"trackingNumber": "1001921334250001000300779017972697"})

	assert.Equal(t, preAlert.CustomerFields, pkg.CustomerFields)
	assert.Equal(t, preAlert.Invoice, pkg.Invoice)
	assert.Equal(t, parcel.Measurements{Origin: parcel.OriginUSA, Mode: parcel.ModeAir, WeightLb: new(3.2)}, pkg.Measurements)
	assert.False(t, pkg.MatchedByPreAlert)
}

func TestLabelWinsOverAnotherCustomersPreAlert(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)
	other := server.RegisterCustomer()
	preAlert := other.CreatePreAlert()

	pkg := server.ReceivePackage(owner, withNumberOf(preAlert))

	assert.Equal(t, &owner.User.ID, pkg.UserID)
	assert.Empty(t, pkg.Description)
	assert.Equal(t, preAlert, other.GetPackage(preAlert.ID))
}

func TestBlankOrUnknownAccountMergesWithTheOnlyPreAlert(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	for _, accountNumber := range []string{"", "SJ12"} {
		preAlert := customer.CreatePreAlert()

		pkg := receiveUnlabeled(server, withNumberOf(preAlert), apptest.Fields{"accountNumber": accountNumber})

		assert.Equal(t, preAlert.ID, pkg.ID)
		assert.True(t, pkg.MatchedByPreAlert)
	}
}

func TestMatchByPreAlertAloneNeedsANewReview(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	preAlert := customer.CreatePreAlert()
	server.UploadApprovedInvoice(preAlert.ID)

	assert.Equal(t, parcel.InvoiceSubmitted, receiveUnlabeled(server, withNumberOf(preAlert)).InvoiceStatus)
}

func TestCompetingPreAlertsLeaveThePackageUnmatchedWithSuggestions(t *testing.T) {
	t.Parallel()
	server, first := startServer(t)
	second := server.RegisterCustomer()
	preAlert := second.CreatePreAlert(withNumberOf(first.CreatePreAlert()))

	pkg := receiveUnlabeled(server, withNumberOf(preAlert))

	assert.Equal(t, getIDs(pkg), listPackageIDs(server.Staff, "queue=unmatched"))
	assert.ElementsMatch(t, []uuid.UUID{first.User.ID, second.User.ID}, getSuggestedOwnerIDs(pkg))
}

func TestSecondScanAnswersAlreadyReceived(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	refusal := sendReceipt(server.Staff, withNumberOf(pkg)).RequireRefusal(http.StatusConflict)

	assert.Equal(t, "Already received", refusal.Message)
	assert.Equal(t, pkg.ID.String(), refusal.Details["packageId"])
}

func TestRepeatedRequestForAnAdditionalBoxMakesOnePackage(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	firstBox := server.ReceivePackage(customer)
	additionalBox := asAdditionalBoxOf(firstBox)

	secondBox, repeated := server.ReceivePackage(customer, additionalBox), server.ReceivePackage(customer, additionalBox)

	assert.Equal(t, secondBox, repeated)
	assert.Equal(t, getIDs(secondBox, firstBox), listPackageIDs(customer, ""))
}

func TestUnlabeledSecondBoxDoesNotGoToAnotherCustomersPreAlert(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)
	other := server.RegisterCustomer()
	firstBox := server.ReceivePackage(owner, withNumberOf(other.CreatePreAlert()))

	secondBox := receiveUnlabeled(server, asAdditionalBoxOf(firstBox))

	assert.Nil(t, secondBox.UserID)
	assert.ElementsMatch(t, []uuid.UUID{owner.User.ID, other.User.ID}, getSuggestedOwnerIDs(secondBox))
}

func TestNumberOfADeliveredOrClosedPackageCanBeReused(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	closed := server.ReceivePackage(customer)
	closePackage(server, closed.ID)
	for _, previous := range []parcel.View{closed, createDeliveredPackage(server, customer)} {
		assert.NotEqual(t, previous.ID, server.ReceivePackage(customer, withNumberOf(previous)).ID)
	}
}

func TestReceiptNamesEachMissingDimension(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	sea := sendReceipt(server.Staff, apptest.Fields{"mode": "sea"}).RequireRefusal(http.StatusUnprocessableEntity)
	air := sendReceipt(server.Staff, apptest.Fields{"lengthIn": 10}).RequireRefusal(http.StatusUnprocessableEntity)

	assert.ElementsMatch(t, []string{"lengthIn", "widthIn", "heightIn"}, lo.Keys(sea.Fields))
	assert.ElementsMatch(t, []string{"widthIn", "heightIn"}, lo.Keys(air.Fields))
}

func TestStaffReceiveCargoBeyondTheCalculatorsLimits(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)

	pkg := server.ReceivePackage(customer, apptest.Fields{"mode": "sea", "weightLb": 4200, "lengthIn": 480, "widthIn": 96, "heightIn": 102})

	assert.Equal(t, new(2720.0), pkg.CubicFt)
}

func TestLookupShowsTheCustomerAndTheOpenPackagesOfALabel(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer, apptest.Fields{"trackingNumber": "9400111206206406260787"})
	preAlert := server.RegisterCustomer().CreatePreAlert(withNumberOf(pkg))
	query := url.Values{"trackingNumber": {"420787459400111206206406260787"}, "accountNumber": {pkg.AccountNumber}}

	lookup := apptest.Decode[parcel.ReceiptLookup](server.Staff.Get("/packages/receipt-lookup?" + query.Encode()))

	assert.Equal(t, pkg.TrackingNumber, lookup.TrackingNumber)
	assert.Equal(t, customer.User.FullName, lookup.Customer.FullName)
	assert.Equal(t, getIDs(preAlert), getIDs(lookup.PreAlerts...))
	assert.Equal(t, getIDs(pkg), getIDs(lookup.ReceivedPackages...))
}

func TestLookupOfAnIncompleteLabelFindsNothing(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	customer.CreatePreAlert()

	lookup := apptest.Decode[parcel.ReceiptLookup](server.Staff.Get("/packages/receipt-lookup?accountNumber=SJ10"))

	assert.Nil(t, lookup.Customer)
	assert.Empty(t, lookup.PreAlerts)
}
