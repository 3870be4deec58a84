package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/parcel"
)

// scheduleIncidents adds what happens beside the usual route.
func (s *seeder) scheduleIncidents() {
	s.schedule(2*day, func() {
		s.changeStatus("Glass vase", parcel.StatusChange{
			Status: parcel.StatusException, Note: "The box arrived crushed. Tell us whether to ship it or return it.",
		})
	})
	s.schedule(19*time.Hour, func() {
		s.changeStatus("Vitamins", parcel.StatusChange{
			Status: parcel.StatusOnHold, Location: "Kingston", Note: "Held for a routine health inspection, usually two days.",
		})
	})
	s.schedule(35*time.Minute, s.receiveUnmatchedBoxes)
	s.schedule(day, s.organizePackages)
	s.schedule(day, func() {
		lo.Must0(s.Notifications.MarkRead(s.ctx, s.customerByName[keisha].ID, notification.ReadInput{}))
	})
	s.schedule(6*day, func() { lo.Must0(s.Deletions.RequestDeletion(s.ctx, s.customerByName[devon].ID)) })
}

func (s *seeder) receiveUnmatchedBoxes() {
	measurements := parcel.Measurements{Origin: usa, Mode: air, WeightLb: new(2.6)}
	s.receiveBox("T. McKenzie", parcel.ReceiptInput{TrackingNumber: "1Z999AA10190417753", Measurements: measurements})
	// The second box of a received number, so its first box's owner is suggested.
	s.receiveBox("Island Threads", parcel.ReceiptInput{
		TrackingNumber: "TBA300722908144", AccountNumber: "SJ56091", Measurements: measurements, AdditionalBoxID: new(uuid.New()),
	})
}

func (s *seeder) organizePackages() {
	customer := s.customerByName[keisha]
	annotationByDescription := map[string]parcel.AnnotationInput{
		"Running shoes":           {Tags: []string{"Gift", "Birthday"}, Note: new("For Jordan. Wrap before the party.")},
		"Phone cases, 200 pieces": {Tags: []string{"Shop stock"}},
		"Barrel of groceries":     {Tags: []string{"Family"}},
		"School books":            {Tags: []string{"Family"}},
	}
	for description, annotation := range annotationByDescription {
		lo.Must(s.Parcels.Annotate(s.ctx, customer, s.packageIDByDescription[description], annotation))
	}
	for _, description := range []string{"Running shoes", "Barrel of groceries"} {
		lo.Must(s.Parcels.Pin(s.ctx, customer, s.packageIDByDescription[description]))
	}
}
