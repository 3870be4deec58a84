package parcel_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

const sequenceCount, callsPerSequence = 12, 25

var releasedStatuses = []parcel.Status{parcel.StatusReady, parcel.StatusOutForDelivery, parcel.StatusDelivered}

// buildCalls returns the calls that can change the status, invoice or owner of a package. Any of
// them can be refused.
func buildCalls(server *apptest.Server, customers []*apptest.Client, random *rand.Rand) []func(parcel.View) apptest.Response {
	pickCustomer := func() *apptest.Client { return lo.SampleBy(customers, random.IntN) }
	buildStatusCall := func(statuses ...parcel.Status) func(parcel.View) apptest.Response {
		return func(pkg parcel.View) apptest.Response {
			return server.Admin.Post("/packages/batch-status", apptest.Fields{
				"packageIds": getIDs(pkg), "status": lo.SampleBy(statuses, random.IntN), "note": "Checked", "recipientName": "M. Grant",
			})
		}
	}
	buildReviewCall := func(decision string) func(parcel.View) apptest.Response {
		return func(pkg parcel.View) apptest.Response {
			return server.ReviewInvoice(lo.FromPtr(pkg.Invoice).ID, apptest.Fields{"decision": decision, "reason": "Too blurry"})
		}
	}
	return []func(parcel.View) apptest.Response{
		buildStatusCall(parcel.StatusReady),
		buildStatusCall(releasedStatuses...),
		buildStatusCall(parcel.StatusOnHold, parcel.StatusException),
		buildStatusCall(parcel.StatusReceived, parcel.StatusInTransit, parcel.StatusArrived, parcel.StatusCustoms),
		buildReviewCall("approved"),
		buildReviewCall("rejected"),
		func(pkg parcel.View) apptest.Response { return sendFile(server.Staff, pkg.ID, "/invoice", apptest.PDF) },
		func(pkg parcel.View) apptest.Response {
			return sendCorrection(server, pkg.ID, withOwner(pickCustomer()))
		},
		func(pkg parcel.View) apptest.Response {
			return sendCorrection(server, pkg.ID, withNumberOf(pickCustomer().CreatePreAlert()))
		},
		func(pkg parcel.View) apptest.Response {
			return pickCustomer().Post("/pre-alerts", apptest.BuildPreAlert(withNumberOf(pkg)))
		},
	}
}

func TestNoSequenceOfCallsReleasesAPackageWithoutAnApprovedInvoice(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	random := rand.New(rand.NewPCG(1, 1))
	calls := buildCalls(server, []*apptest.Client{customer, server.RegisterCustomer()}, random)
	hasReleasedAny := false
	for range sequenceCount {
		pkg := server.ReceivePackage(customer)
		for range callsPerSequence {
			response := lo.SampleBy(calls, random.IntN)(pkg)

			// A 500 would mean that only the table's check constraint stopped the call.
			require.Less(t, response.Status, http.StatusInternalServerError)
			if pkg = server.Staff.GetPackage(pkg.ID); slices.Contains(releasedStatuses, pkg.MainStatus) {
				hasReleasedAny = true
				require.Equal(t, parcel.InvoiceApproved, pkg.InvoiceStatus)
				require.NotNil(t, pkg.Invoice)
			}
		}
	}
	assert.True(t, hasReleasedAny, "no sequence reached ready_for_pickup, so the property was not exercised")
}
