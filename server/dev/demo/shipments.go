package demo

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/calendar"
	"swallowtail/server/internal/manifest"
	"swallowtail/server/internal/parcel"
)

var statusesAfterReceipt = []parcel.Status{
	parcel.StatusInTransit, parcel.StatusArrived, parcel.StatusCustoms, parcel.StatusReady, parcel.StatusDelivered,
}

var locationByStatus = map[parcel.Status]string{parcel.StatusArrived: "Kingston", parcel.StatusCustoms: "Kingston"}

func (s *seeder) scheduleShipments() {
	for _, shipment := range shipments {
		for index, purchase := range shipment.purchases {
			s.schedulePurchase(shipment, purchase, shipment.receiptAge-time.Duration(index)*7*time.Minute)
		}
		if shipment.reference != "" {
			s.schedule(shipment.receiptAge-2*time.Hour, func() { s.createManifest(shipment) })
		}
	}
}

func (s *seeder) schedulePurchase(shipment shipment, purchase purchase, receiptAge time.Duration) {
	s.schedule(receiptAge+2*day+217*time.Minute, func() { s.createPreAlert(shipment, purchase) })
	if shipment.lastStatus == parcel.StatusPreAlerted {
		return
	}
	s.schedule(receiptAge, func() { s.receivePurchase(shipment, purchase) })
	if purchase.invoiceStatus != missing {
		s.schedule(receiptAge-20*time.Hour, func() { s.submitInvoice(purchase) })
	}
	for index, status := range statusesAfterReceipt[:slices.Index(statusesAfterReceipt, shipment.lastStatus)+1] {
		s.schedule(receiptAge-time.Duration(index+1)*(shipment.stepInterval+13*time.Minute), func() {
			s.changeStatus(purchase.description, parcel.StatusChange{
				Status: status, Location: locationByStatus[status], RecipientName: purchase.owner,
			})
		})
	}
}

func (s *seeder) createPreAlert(shipment shipment, purchase purchase) {
	preAlert := lo.Must(s.Parcels.CreatePreAlert(s.ctx, s.customerByName[purchase.owner], parcel.PreAlertInput{
		TrackingNumber: purchase.trackingNumber, Store: purchase.store, Description: purchase.description,
		DeclaredValueUSD: purchase.valueUSD, Origin: shipment.origin, Mode: shipment.mode,
	}))
	s.packageIDByDescription[purchase.description] = preAlert.ID
}

func (s *seeder) receivePurchase(shipment shipment, purchase purchase) {
	measurements := parcel.Measurements{Origin: shipment.origin, Mode: shipment.mode, WeightLb: &purchase.weightLb}
	if shipment.mode == sea {
		measurements.LengthIn, measurements.WidthIn, measurements.HeightIn = new(24.0), new(24.0), new(33.0)
	}
	s.receiveBox(purchase.owner, parcel.ReceiptInput{
		TrackingNumber: purchase.trackingNumber, AccountNumber: *s.customerByName[purchase.owner].AccountNumber, Measurements: measurements,
	})
}

func (s *seeder) receiveBox(addressee string, receipt parcel.ReceiptInput) {
	received := lo.Must(s.Parcels.Receive(s.ctx, s.clerk, receipt))
	lo.Must(s.Parcels.UploadPhoto(s.ctx, s.clerk, received.ID, drawLabelPhoto(addressee, receipt)))
}

func (s *seeder) submitInvoice(purchase purchase) {
	owner, packageID := s.customerByName[purchase.owner], s.packageIDByDescription[purchase.description]
	invoice := lo.Must(s.Parcels.UploadInvoice(s.ctx, owner, packageID, drawInvoice(purchase), parcel.InvoiceInput{}))
	if purchase.invoiceStatus != submitted {
		review := parcel.ReviewInput{Decision: purchase.invoiceStatus, Reason: "The total paid isn’t visible."}
		lo.Must(s.Parcels.ReviewInvoice(s.ctx, s.clerk, invoice.ID, review))
	}
}

func (s *seeder) createManifest(shipment shipment) {
	departureTime := s.startTime.Add(shipment.stepInterval - shipment.receiptAge)
	transitDuration := lo.Ternary(shipment.mode == sea, 9*day, min(shipment.stepInterval, 3*day))
	created := lo.Must(s.Manifests.Create(s.ctx, manifest.Details{
		Reference: shipment.reference, Origin: shipment.origin, Mode: shipment.mode,
		DepartureDate: calendar.GetDate(departureTime), ExpectedArrivalDate: calendar.GetDate(departureTime.Add(transitDuration)),
	}))
	for _, purchase := range shipment.purchases {
		lo.Must(s.Manifests.AddPackages(s.ctx, created.ID, manifest.PackagesInput{TrackingNumber: purchase.trackingNumber}))
	}
}

func (s *seeder) changeStatus(description string, change parcel.StatusChange) {
	result := lo.Must(s.Parcels.ChangeStatuses(s.ctx, s.clerk, parcel.BatchStatusInput{
		Selection: parcel.Selection{PackageIDs: []uuid.UUID{s.packageIDByDescription[description]}}, StatusChange: change,
	}))
	lo.Must0(len(result.Failures) == 0, "status %s refused for %q: %v", change.Status, description, result.Failures)
}
