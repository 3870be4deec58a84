package parcel

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
)

// The columns of each expectation below.
var targetStatuses = []Status{
	"prealerted", "received_warehouse", "in_transit", "arrived_jamaica", "customs",
	"ready_for_pickup", "out_for_delivery", "delivered", "on_hold", "exception",
}

var outcomeByRefusalCode = map[string]string{
	"not_received": "absent", "status_backwards": "back", "not_ready": "early", "invoice_not_approved": "invoice",
}

// listOutcomes returns the outcome of a change to each of targetStatuses: "ok", "same" or a refusal.
func listOutcomes(status, mainStatus Status, invoiceStatus InvoiceStatus, role account.Role) []string {
	pkg := Package{Status: status, MainStatus: mainStatus, InvoiceState: InvoiceState{InvoiceStatus: invoiceStatus}}
	var outcomes []string
	for _, target := range targetStatuses {
		change := StatusChange{Status: target, Note: "Scanned by mistake", RecipientName: "M. Grant"}
		if target == status {
			outcomes = append(outcomes, "same")
		} else if refusal := validateTransition(pkg, change, role); refusal != nil {
			outcomes = append(outcomes, outcomeByRefusalCode[refusal.Code])
		} else {
			outcomes = append(outcomes, "ok")
		}
	}
	return outcomes
}

func TestEveryTransitionFromAMainStatus(t *testing.T) {
	t.Parallel()
	for status, expected := range map[Status]string{
		"prealerted":         "same absent absent absent absent absent absent absent absent absent",
		"received_warehouse": "back same   ok     ok     ok     ok     early  early  ok     ok",
		"in_transit":         "back back   same   ok     ok     ok     early  early  ok     ok",
		"arrived_jamaica":    "back back   back   same   ok     ok     early  early  ok     ok",
		"customs":            "back back   back   back   same   ok     early  early  ok     ok",
		"ready_for_pickup":   "back back   back   back   back   same   ok     ok     ok     ok",
		"out_for_delivery":   "back back   back   back   back   back   same   ok     ok     ok",
		"delivered":          "back back   back   back   back   back   back   same   ok     ok",
	} {
		for _, role := range []account.Role{account.RoleStaff, account.RoleAdmin} {
			assert.Equal(t, strings.Fields(expected), listOutcomes(status, status, InvoiceApproved, role), "%s from %s", role, status)
		}
	}
}

// assertSideStateOutcomes checks both side states. expected has the columns of the main statuses.
func assertSideStateOutcomes(t *testing.T, expected string, mainStatus Status, role account.Role) {
	t.Helper()
	assert.Equal(t, strings.Fields(expected+" same ok"), listOutcomes("on_hold", mainStatus, InvoiceApproved, role), mainStatus)
	assert.Equal(t, strings.Fields(expected+" ok same"), listOutcomes("exception", mainStatus, InvoiceApproved, role), mainStatus)
}

func TestStaffResumeAtTheLastMainStatusOrLater(t *testing.T) {
	t.Parallel()
	for mainStatus, expected := range map[Status]string{
		"received_warehouse": "back ok   ok   ok   ok   ok   early early",
		"in_transit":         "back back ok   ok   ok   ok   early early",
		"arrived_jamaica":    "back back back ok   ok   ok   early early",
		"customs":            "back back back back ok   ok   early early",
		"ready_for_pickup":   "back back back back back ok   ok    ok",
		"out_for_delivery":   "back back back back back back ok    ok",
		"delivered":          "back back back back back back back  ok",
	} {
		assertSideStateOutcomes(t, expected, mainStatus, account.RoleStaff)
	}
}

func TestAdminsAlsoResumeAtAnEarlierStatus(t *testing.T) {
	t.Parallel()
	for mainStatus, expected := range map[Status]string{
		"received_warehouse": "back ok ok ok ok ok early early",
		"in_transit":         "back ok ok ok ok ok early early",
		"arrived_jamaica":    "back ok ok ok ok ok early early",
		"customs":            "back ok ok ok ok ok early early",
		"ready_for_pickup":   "back ok ok ok ok ok ok    ok",
		"out_for_delivery":   "back ok ok ok ok ok ok    ok",
		"delivered":          "back ok ok ok ok ok ok    ok",
	} {
		assertSideStateOutcomes(t, expected, mainStatus, account.RoleAdmin)
	}
}

func TestInvoiceHoldAppliesToEveryPath(t *testing.T) {
	t.Parallel()
	const readyIndex, deliveredIndex = 5, 7
	for _, invoiceStatus := range []InvoiceStatus{"missing", "submitted", "rejected"} {
		for _, mainStatus := range []Status{"received_warehouse", "in_transit", "arrived_jamaica", "customs"} {
			for _, status := range []Status{mainStatus, "on_hold", "exception"} {
				outcomes := listOutcomes(status, mainStatus, invoiceStatus, account.RoleAdmin)[readyIndex : deliveredIndex+1]

				assert.Equal(t, []string{"invoice", "invoice", "invoice"}, outcomes, "%s (%s), invoice %s", status, mainStatus, invoiceStatus)
			}
		}
	}
}
