package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/realtime"
)

type callerRole string

const (
	anonymous     callerRole = "anonymous"
	owner         callerRole = "owner"
	otherCustomer callerRole = "otherCustomer"
	staff         callerRole = "staff"
	admin         callerRole = "admin"
)

// The socket authenticates with a message, so its access has tests of its own, below.
const socketOperationID = "openSocket"

var callerRoles = []callerRole{anonymous, owner, otherCustomer, staff, admin}

// refusalByRole holds the status that refuses each role. Any other role succeeds.
type refusalByRole map[callerRole]int

var (
	public        = refusalByRole{}
	signedIn      = refusalByRole{anonymous: 401}
	ownerAndStaff = refusalByRole{anonymous: 401, otherCustomer: 404}
	customersOnly = refusalByRole{anonymous: 401, staff: 403, admin: 403}
	ownerOnly     = refusalByRole{anonymous: 401, otherCustomer: 404, staff: 403, admin: 403}
	staffOnly     = refusalByRole{anonymous: 401, owner: 403, otherCustomer: 403}
	adminOnly     = refusalByRole{anonymous: 401, owner: 403, otherCustomer: 403, staff: 403}
)

func (r refusalByRole) allowsRole(role callerRole) bool { return !lo.HasKey(r, role) }

func isRESTOperation(o operation) bool { return o.OperationID != socketOperationID }

func TestRoutesEqualContractOperations(t *testing.T) {
	t.Parallel()
	expected := lo.Map(listOperations(), func(o operation, _ int) string {
		return o.method + " " + pathParameterPattern.ReplaceAllString(o.path, ":$1")
	})

	routes := apptest.StartServer(t).App.Router.Routes()

	assert.ElementsMatch(t, expected, lo.Map(routes, func(route gin.RouteInfo, _ int) string { return route.Method + " " + route.Path }))
}

func TestAccessMatrixListsEveryOperation(t *testing.T) {
	t.Parallel()

	operationIDs := lo.Map(filterOperations(isRESTOperation), func(o operation, _ int) string { return o.OperationID })

	assert.ElementsMatch(t, operationIDs, lo.Keys(accessMatrix))
}

func TestContractStatesTheRolesOfTheAccessMatrix(t *testing.T) {
	t.Parallel()
	roleByContractName := map[string]callerRole{"customer": owner, "staff": staff, "admin": admin}

	for _, o := range filterOperations(isRESTOperation) {
		refusals := accessMatrix[o.OperationID].refusals
		isPublic := o.Security != nil && len(*o.Security) == 0

		assert.Equal(t, refusals.allowsRole(anonymous), isPublic, o.OperationID)
		if !isPublic {
			assert.ElementsMatch(t, lo.Keys(lo.OmitByValues(roleByContractName, lo.Keys(refusals))), o.Extensions["x-roles"], o.OperationID)
		}
	}
}

func TestEveryOperationFollowsTheAccessMatrix(t *testing.T) {
	t.Parallel()
	for _, role := range callerRoles {
		t.Run(string(role), func(t *testing.T) {
			t.Parallel()
			runForOperations(t, isRESTOperation, func(t *testing.T, server *apptest.Server, o operation) {
				f, validRequest := prepareRequest(t, server, o, role)

				response := o.sendRequest(f.caller, validRequest)

				if status, isRefused := accessMatrix[o.OperationID].refusals[role]; isRefused {
					response.RequireRefusal(status)
				} else {
					response.RequireSuccess()
				}
				if role == anonymous || role == otherCustomer {
					for _, privateID := range f.privateIDs {
						assert.NotContains(t, string(response.Body), privateID.String())
					}
				}
			})
		})
	}
}

func TestSocketRefusesAnonymousCaller(t *testing.T) {
	t.Parallel()

	socket := apptest.StartServer(t).Anonymous.OpenSocket()

	assert.Equal(t, realtime.CloseInvalidSession, socket.WaitForClose())
}

func TestNoWriteReachesAnotherCustomersSocket(t *testing.T) {
	t.Parallel()
	isWrite := func(o operation) bool { return o.method != http.MethodGet }
	runForOperations(t, isWrite, func(t *testing.T, server *apptest.Server, o operation) {
		socket := server.RegisterCustomer().OpenSocket()

		o.sendRequest(prepareAllowedRequest(t, server, o)).RequireSuccess()

		assert.Empty(t, server.DrainUpdates(socket))
	})
}

func TestTokenIsAcceptedOnlyWithBearerScheme(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for prefix, expectedStatus := range map[string]int{"Bearer ": 200, "bearer ": 200, "Basic ": 401, "": 401} {
		response := server.Anonymous.WithHeader("Authorization", prefix+server.Staff.Token).Get("/me")

		assert.Equal(t, expectedStatus, response.Status, "prefix %q", prefix)
	}
}
