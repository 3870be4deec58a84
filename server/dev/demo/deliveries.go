package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/delivery"
)

var addressByOwner = map[string]delivery.AddressDetails{
	keisha: {
		Label: "Home", Line1: "12 Example Avenue", Town: "Liguanea", Parish: "St. Andrew",
		Directions: "Green gate after the pharmacy. Ring the top bell.", Lat: new(18.02041), Lng: new(-76.76823),
	},
	andre:   {Label: "Home", Line1: "4 Example Close", Town: "Barbican", Parish: "St. Andrew", Directions: "Tell the guard it’s for townhouse 7."},
	marcia:  {Label: "Shop", Line1: "Shop 7, Example Plaza", Town: "Liguanea", Parish: "St. Andrew"},
	shanice: {Label: "Home", Line1: "28 Example Drive", Town: "Portmore", Parish: "St. Catherine"},
	omar:    {Label: "Workshop", Line1: "9 Example Lane", Town: "Spanish Town", Parish: "St. Catherine"},
	tanya:   {Label: "Home", Line1: "Example District", Town: "Anchovy", Parish: "St. James", Directions: "Yellow house opposite the basic school."},
}

var officeAddress = delivery.AddressDetails{
	Label: "Office", Line1: "5 Example Boulevard", Town: "New Kingston", Parish: "St. Andrew", Directions: "Reception, third floor.",
}

type booking struct {
	owner         string
	descriptions  []string
	daysFromToday int
	slotWindow    string
	actions       []delivery.Action
}

const (
	confirm, dispatch = delivery.ActionConfirm, delivery.ActionDispatch
	deliver, fail     = delivery.ActionDeliver, delivery.ActionFail
)

var bookings = []booking{
	{keisha, []string{"Yoga mat"}, -2, "pm", []delivery.Action{confirm, dispatch, deliver}},
	{tanya, []string{"Car seat"}, -1, "pm", []delivery.Action{confirm, dispatch, fail}},
	{andre, []string{"Cricket bat", "Football boots"}, 0, "am", []delivery.Action{confirm, dispatch}},
	{marcia, []string{"Garment bags, 100 pieces"}, 0, "am", []delivery.Action{confirm, dispatch, deliver}},
	{keisha, []string{"Desk lamp"}, 0, "pm", []delivery.Action{confirm, dispatch}},
	{shanice, []string{"Handbag"}, 0, "pm", []delivery.Action{confirm}},
	{omar, []string{"Cordless drill"}, 0, "pm", nil},
	{shanice, []string{"School uniforms"}, 1, "am", nil},
}

func (s *seeder) scheduleDeliveries() {
	addressIDByOwner := map[string]uuid.UUID{}
	s.schedule(30*day, func() {
		for owner, details := range addressByOwner {
			addressIDByOwner[owner] = lo.Must(s.Deliveries.CreateAddress(s.ctx, s.customerByName[owner].ID, details)).ID
		}
	})
	s.schedule(20*day, func() { lo.Must(s.Deliveries.CreateAddress(s.ctx, s.customerByName[keisha].ID, officeAddress)) })
	for _, booking := range bookings {
		var requestID uuid.UUID
		bookingAge := max(0, time.Duration(1-booking.daysFromToday)*day)
		s.schedule(bookingAge, func() { requestID = s.bookDelivery(booking, addressIDByOwner[booking.owner]) })
		for index, action := range booking.actions {
			s.schedule(bookingAge-19*time.Hour-time.Duration(index)*83*time.Minute, func() {
				input := delivery.ActionInput{Action: action, RecipientName: booking.owner, Reason: "Nobody was home"}
				lo.Must(s.Deliveries.ApplyAction(s.ctx, s.clerk, requestID, input))
			})
		}
	}
}

// bookDelivery books the first bookable date. A booking for today or earlier is then moved to its
// day, so that the board has work on a weekend too.
func (s *seeder) bookDelivery(booking booking, addressID uuid.UUID) uuid.UUID {
	customer := s.customerByName[booking.owner]
	options := lo.Must(s.Deliveries.GetOptions(s.ctx, customer.ID, delivery.OptionsInput{AddressID: addressID.String()}))
	request := lo.Must(s.Deliveries.Book(s.ctx, customer, delivery.BookingInput{
		PackageIDs: lo.Map(booking.descriptions, func(description string, _ int) uuid.UUID { return s.packageIDByDescription[description] }),
		AddressID:  addressID, SlotDate: options.BookableDates[0], SlotWindow: booking.slotWindow, FeeJMD: options.FeeJMD,
	})).Request
	if booking.daysFromToday <= 0 {
		lo.Must0(s.DB.Model(&request).Update("slot_date", s.getDate(booking.daysFromToday)).Error)
	}
	return request.ID
}
