package parcel_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/database"
	"swallowtail/server/internal/parcel"
)

func searchPackageIDs(client *apptest.Client, search string) []uuid.UUID {
	return listPackageIDs(client, "q="+url.QueryEscape(search))
}

func getSummary(customer *apptest.Client, query string) parcel.Summary {
	return apptest.Decode[parcel.Summary](customer.Get("/packages/summary?" + query))
}

func TestTabsListAndCountTheirStatuses(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	preAlert, held := customer.CreatePreAlert(), server.CreateReadyPackage(customer)
	ready, outForDelivery := server.CreateReadyPackage(customer), server.CreateReadyPackage(customer)
	delivered, closed := createDeliveredPackage(server, customer), server.ReceivePackage(customer)
	server.AdvancePackage(held.ID, parcel.StatusOnHold)
	server.AdvancePackage(outForDelivery.ID, parcel.StatusOutForDelivery)
	closePackage(server, closed.ID)

	assert.Equal(t, getIDs(held, preAlert), listPackageIDs(customer, "statusGroup=in_transit"))
	assert.Equal(t, getIDs(outForDelivery, ready), listPackageIDs(customer, "statusGroup=ready"))
	assert.Equal(t, getIDs(delivered), listPackageIDs(customer, "statusGroup=delivered"))
	assert.Equal(t, getIDs(closed, delivered, outForDelivery, ready, held, preAlert), listPackageIDs(customer, "statusGroup=all"))
	assert.Equal(t, parcel.StatusGroupCounts{InTransit: 2, Ready: 2, Delivered: 1, All: 6}, getSummary(customer, "").Counts)
}

func TestNewPackageDoesNotShiftTheNextPage(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	oldest := customer.CreatePreAlert()
	customer.CreatePreAlert()
	firstPage := apptest.Decode[database.Page[parcel.View]](customer.Get("/packages?limit=1"))

	customer.CreatePreAlert()

	assert.Equal(t, getIDs(oldest), listPackageIDs(customer, "cursor="+*firstPage.NextCursor))
}

func TestListItemCarriesTheWholeDetail(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	server.SaveRateCard()
	detail := receiveWithCustomerData(server, customer)

	assert.Equal(t, []parcel.View{detail}, listPackages(customer, ""))
}

func TestSearchMatchesWordsAndAnyPartOfTheNumber(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	customer.CreatePreAlert(apptest.Fields{"trackingNumber": "ZX1"})
	pkg := customer.CreatePreAlert(apptest.Fields{
		"trackingNumber": "9400111206206406260787", "description": "Men's 100% cotton shirt", "store": "Macy’s",
	})

	for _, search := range []string{
		"SHIRT cotton", "men’s", "macy's shirt", "%", "0787", "6406 2607-87", "420787459400111206206406260787",
	} {
		assert.Equal(t, getIDs(pkg), searchPackageIDs(customer, search), "search %q", search)
	}
	for _, search := range []string{"cotton socks", "_", `\`, "-"} {
		assert.Empty(t, searchPackageIDs(customer, search), "search %q", search)
	}
}

func TestAccountNumberIsASearchTermOnlyForStaff(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	digits := strings.TrimPrefix(*customer.User.AccountNumber, "SJ")
	other, endingInDigits := customer.CreatePreAlert(), customer.CreatePreAlert(apptest.Fields{"trackingNumber": "ZX" + digits})

	assert.Equal(t, getIDs(endingInDigits), searchPackageIDs(customer, digits))
	assert.Equal(t, 1, getSummary(customer, "q="+digits).Counts.All)
	assert.Equal(t, getIDs(endingInDigits, other), searchPackageIDs(server.Staff, digits))
}

func TestFiltersNarrowTheListAndItsCounts(t *testing.T) {
	t.Parallel()
	_, customer := startServer(t)
	fromChina, bySea := customer.CreatePreAlert(apptest.Fields{"origin": "CN"}), customer.CreatePreAlert(apptest.Fields{"mode": "sea"})
	tagged := annotatePackage(customer, customer.CreatePreAlert().ID, apptest.Fields{"tags": []string{"Shop stock"}})

	for query, expected := range map[string]parcel.View{
		"origin=CN": fromChina, "mode=sea": bySea, "tag=shop+STOCK": tagged, "origin=USA&mode=air": tagged,
	} {
		assert.Equal(t, getIDs(expected), listPackageIDs(customer, query), query)
		assert.Equal(t, 1, getSummary(customer, query).Counts.All, query)
	}
}

func TestStaffQueuesListTheirPackages(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	preAlert, unmatched := customer.CreatePreAlert(), receiveUnlabeled(server)
	held, ready := server.ReceivePackage(customer), server.CreateReadyPackage(customer)
	customer.UploadInvoice(held.ID)
	server.AdvancePackage(held.ID, parcel.StatusOnHold)

	for queue, expectedIDs := range map[string][]uuid.UUID{
		"unmatched": getIDs(unmatched), "needs_invoice": getIDs(unmatched), "waiting_for_manifest": getIDs(unmatched),
		"held": getIDs(held), "bookable": getIDs(ready), "invoice_unapproved": getIDs(held, unmatched, preAlert),
	} {
		assert.Equal(t, expectedIDs, listPackageIDs(server.Staff, "queue="+queue), queue)
	}
}

func TestNoFilterShowsACustomerThePackagesOfOthers(t *testing.T) {
	t.Parallel()
	server, owner := startServer(t)
	other, pkg := server.RegisterCustomer(), receiveWithCustomerData(server, owner)
	receiveUnlabeled(server)

	for _, query := range []string{
		"userId=" + owner.User.ID.String(), "trackingNumber=" + pkg.TrackingNumber, "q=" + pkg.TrackingNumber,
		"q=" + pkg.AccountNumber, "q=shoes", "tag=Gift", "invoiceStatus=approved", "queue=unmatched",
	} {
		require.Len(t, listPackages(server.Staff, query), 1, query)
		assert.Empty(t, listPackages(other, query), query)
	}
	assert.Equal(t, parcel.Summary{Tags: []string{}}, getSummary(other, ""))
}
