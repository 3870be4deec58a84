package parcel_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func TestPackageEstimateFollowsTheOwnersAccountType(t *testing.T) {
	t.Parallel()
	server, individual := startServer(t)
	business := server.RegisterCustomer(apptest.Fields{"accountType": "business", "companyName": "Brown's Hardware"})
	server.SaveRateCard(apptest.Fields{"dutyRatePct": 20, "dutyFreeLimitUsd": 100})
	value := apptest.Fields{"declaredValueUsd": 100}

	assert.EqualValues(t, 2600, *receivePreAlerted(server, individual, value).EstimatedChargeJMD)
	assert.EqualValues(t, 2600+3160, *receivePreAlerted(server, business, value).EstimatedChargeJMD)
}

func TestChinaSeaFreightIsPricedByWeight(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	server.SaveRateCard(apptest.Fields{"mode": "china"})

	pkg := server.ReceivePackage(customer, apptest.Fields{"origin": "CN", "mode": "sea", "lengthIn": 40, "widthIn": 40, "heightIn": 27})

	assert.EqualValues(t, 2600, *pkg.EstimatedChargeJMD)
}

func TestPackageKeepsTheCardOfItsReceiptDate(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	server.SaveRateCard()
	pkg := server.ReceivePackage(customer)
	server.SaveRateCard(apptest.Fields{"effectiveFrom": "2027-01-07", "handlingJmd": 9000})
	server.Clock.AdvanceTime(48 * time.Hour)

	corrected := correctPackage(server, pkg.ID, apptest.Fields{"weightLb": 5})

	assert.EqualValues(t, 3100, *corrected.EstimatedChargeJMD)
}

func TestCorrectedModeTakesThatModesCardOfTheReceiptDate(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	server.SaveRateCard(apptest.Fields{"mode": "sea_usa"})
	server.SaveRateCard(apptest.Fields{"mode": "sea_usa", "effectiveFrom": "2027-01-07", "handlingJmd": 9000})
	pkg := server.ReceivePackage(customer)
	server.Clock.AdvanceTime(48 * time.Hour)

	corrected := correctPackage(server, pkg.ID, apptest.Fields{"mode": "sea", "lengthIn": 40, "widthIn": 40, "heightIn": 27})

	assert.EqualValues(t, 800+24*500+300, *corrected.EstimatedChargeJMD)
}

func TestPackageHasNoEstimateUntilACardCoversItsReceiptDate(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	server.SaveRateCard(apptest.Fields{"effectiveFrom": "2027-01-07"})
	assert.Nil(t, customer.GetPackage(pkg.ID).EstimatedChargeJMD)

	server.SaveRateCard(apptest.Fields{"effectiveFrom": "2027-01-06"})
	assert.Equal(t, new(int64(2600)), customer.GetPackage(pkg.ID).EstimatedChargeJMD)
}

func TestReadyWindowStartsAtAnApprovalThatFollowsCustoms(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	server.AdvancePackage(pkg.ID, parcel.StatusCustoms)
	require.Nil(t, customer.GetPackage(pkg.ID).ReadyWindow)
	server.Clock.SetTime("2027-01-10T23:30:00-05:00")

	server.UploadApprovedInvoice(pkg.ID)

	assert.Equal(t, &parcel.DateRange{From: "2027-01-11", To: "2027-01-13"}, customer.GetPackage(pkg.ID).ReadyWindow)
}

func TestReadyWindowShowsFromCustomsUntilThePackageIsReady(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)
	server.UploadApprovedInvoice(pkg.ID)
	var windows []*parcel.DateRange

	for _, status := range []parcel.Status{parcel.StatusArrived, parcel.StatusCustoms, parcel.StatusOnHold, parcel.StatusReady} {
		server.Clock.AdvanceTime(24 * time.Hour)
		server.AdvancePackage(pkg.ID, status)
		windows = append(windows, customer.GetPackage(pkg.ID).ReadyWindow)
	}

	expected := &parcel.DateRange{From: "2027-01-09", To: "2027-01-11"}
	assert.Equal(t, []*parcel.DateRange{nil, expected, expected, nil}, windows)
}

func TestSeaPackageHasNoReadyWindow(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer, apptest.Fields{"mode": "sea", "lengthIn": 12, "widthIn": 12, "heightIn": 12})
	server.UploadApprovedInvoice(pkg.ID)

	server.AdvancePackage(pkg.ID, parcel.StatusCustoms)

	assert.Nil(t, customer.GetPackage(pkg.ID).ReadyWindow)
}

func TestBranchFollowsTheDefaultUntilThePackageIsReady(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	received, ready := server.ReceivePackage(customer), server.CreateReadyPackage(customer)
	newDefault := server.CreateBranch("Mandeville")

	customer.Patch("/me", apptest.Fields{"defaultBranchId": newDefault.ID}).RequireSuccess()
	server.AdvancePackage(ready.ID, parcel.StatusOnHold, parcel.StatusReady)

	assert.Equal(t, &newDefault.ID, customer.GetPackage(received.ID).BranchID)
	assert.Equal(t, &server.Branch.ID, customer.GetPackage(ready.ID).BranchID)
}
