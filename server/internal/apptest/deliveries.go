package apptest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/userinput"
)

// The values of a booking that BuildBooking returns. SlotDate is the day after StartTime.
const (
	DeliveryFeeJMD = 800
	SlotDate       = "2027-01-07"
)

// BuildDeliveryPath returns "/delivery-requests/{requestID}" followed by suffix.
func BuildDeliveryPath(requestID uuid.UUID, suffix string) string {
	return "/delivery-requests/" + requestID.String() + suffix
}

// BuildAddress returns a valid address body with no pin, with overrides applied.
func BuildAddress(overrides ...Fields) Fields {
	return MergeFields(Fields{"label": "Home", "line1": "12 Hope Road", "town": "Liguanea", "parish": "St. Andrew"}, overrides)
}

// CreateAddress saves an address as c.
func (c *Client) CreateAddress(overrides ...Fields) delivery.Address {
	c.t.Helper()
	return Decode[delivery.Address](c.Post("/addresses", BuildAddress(overrides...)))
}

// SaveDeliveryFees sets the fee of every parish to feeJMD.
func (s *Server) SaveDeliveryFees(feeJMD int) {
	s.t.Helper()
	items := lo.Map(userinput.Parishes, func(parish string, _ int) Fields { return Fields{"parish": parish, "feeJmd": feeJMD} })
	s.Admin.Put("/delivery-fees", Fields{"items": items}).RequireSuccess()
}

// BuildBooking sets the fees, gives customer a ready package and an address, and returns the body
// that books them, with overrides applied. It adds no package or address that overrides replace.
func (s *Server) BuildBooking(customer *Client, overrides ...Fields) Fields {
	s.t.Helper()
	s.SaveDeliveryFees(DeliveryFeeJMD)
	booking := MergeFields(Fields{"slotDate": SlotDate, "slotWindow": "pm", "feeJmd": DeliveryFeeJMD}, overrides)
	if !lo.HasKey(booking, "packageIds") {
		booking["packageIds"] = []uuid.UUID{s.CreateReadyPackage(customer).ID}
	}
	if !lo.HasKey(booking, "addressId") {
		booking["addressId"] = customer.CreateAddress().ID
	}
	return booking
}

// BookDelivery sends the booking of BuildBooking as customer.
func (s *Server) BookDelivery(customer *Client, overrides ...Fields) delivery.View {
	s.t.Helper()
	return Decode[delivery.View](customer.Post("/delivery-requests", s.BuildBooking(customer, overrides...)))
}

// GetDelivery returns a delivery request as c sees it.
func (c *Client) GetDelivery(requestID uuid.UUID) delivery.View {
	c.t.Helper()
	return Decode[delivery.View](c.Get(BuildDeliveryPath(requestID, "")))
}

// SendDeliveryAction sends action as c, with a recipient name for "deliver" and a reason for "fail".
func (c *Client) SendDeliveryAction(requestID uuid.UUID, action delivery.Action, overrides ...Fields) Response {
	c.t.Helper()
	body := Fields{"action": action, "recipientName": "M. Grant"}
	if action == delivery.ActionFail {
		body["reason"] = "Nobody home"
	}
	return c.Post(BuildDeliveryPath(requestID, "/actions"), MergeFields(body, overrides))
}

// AdvanceDelivery applies each of actions in order as staff, and fails the test on a refusal.
func (s *Server) AdvanceDelivery(requestID uuid.UUID, actions ...delivery.Action) {
	s.t.Helper()
	for _, action := range actions {
		s.Staff.SendDeliveryAction(requestID, action).RequireSuccess()
	}
}
