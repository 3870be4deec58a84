package httpapi_test

import (
	"crypto/rand"
	"math"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/app"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/parcel"
)

// fixture creates the records of owner that one request of caller needs. Both accounts are new, so
// a request that signs out or deletes affects no other.
type fixture struct {
	*apptest.Server
	owner, caller *apptest.Client
	// privateIDs must reach only owner and staff.
	privateIDs []uuid.UUID
}

// prepareRequest returns a request for o that succeeds when the role is allowed.
func prepareRequest(t *testing.T, server *apptest.Server, o operation, role callerRole) (*fixture, request) {
	t.Helper()
	require.Contains(t, lo.Keys(accessMatrix), o.OperationID, "accessMatrix has no entry for the operation")
	f := &fixture{Server: server}
	f.owner = f.RegisterCustomer()
	f.markPrivate(f.owner.User.ID)
	switch role {
	case anonymous:
		f.caller = f.Anonymous
	case owner:
		f.caller = f.owner
	case otherCustomer:
		f.caller = f.RegisterCustomer()
	case staff, admin:
		f.caller = f.CreateStaff(account.Role(role))
	}
	return f, accessMatrix[o.OperationID].buildRequest(f)
}

// prepareAllowedRequest is prepareRequest for the first role that may call o.
func prepareAllowedRequest(t *testing.T, server *apptest.Server, o operation) (*apptest.Client, request) {
	t.Helper()
	role, _ := lo.Find(callerRoles, accessMatrix[o.OperationID].refusals.allowsRole)
	f, validRequest := prepareRequest(t, server, o, role)
	return f.caller, validRequest
}

// runForOperations runs a subtest, on one shared server, for each operation that predicate selects.
func runForOperations(t *testing.T, predicate func(operation) bool, test func(*testing.T, *apptest.Server, operation)) {
	t.Helper()
	operations := filterOperations(predicate)
	require.NotEmpty(t, operations)
	server := apptest.StartServer(t, func(config *app.Config, _ *app.Dependencies) {
		config.RateLimits.AuthRequestsPerAddress = math.MaxUint32
		// An operation that holds two connections, which deadlocks a busy pool, then times out.
		config.Database.MaxConnectionCount = 1
	})
	for _, o := range operations {
		t.Run(o.OperationID, func(t *testing.T) { test(t, server.WithT(t), o) })
	}
}

func decodeID(response apptest.Response) uuid.UUID {
	return apptest.Decode[struct{ ID uuid.UUID }](response).ID
}

func buildManifest() fields {
	return fields{"reference": rand.Text(), "origin": "USA", "mode": "air", "departureDate": "2027-01-08", "expectedArrivalDate": "2027-01-09"}
}

func (f *fixture) markPrivate(id uuid.UUID) uuid.UUID {
	f.privateIDs = append(f.privateIDs, id)
	return id
}

func (f *fixture) getOwnerID() uuid.UUID     { return f.owner.User.ID }
func (f *fixture) createPreAlert() uuid.UUID { return f.markPrivate(f.owner.CreatePreAlert().ID) }
func (f *fixture) createPackage() uuid.UUID  { return f.markPrivate(f.ReceivePackage(f.owner).ID) }
func (f *fixture) createAddress() uuid.UUID  { return f.markPrivate(f.owner.CreateAddress().ID) }
func (f *fixture) createDelivery() uuid.UUID { return f.markPrivate(f.BookDelivery(f.owner).ID) }
func (f *fixture) createStaffID() uuid.UUID  { return f.CreateStaff(account.RoleStaff).User.ID }

func (f *fixture) createInvoice() uuid.UUID {
	return f.markPrivate(f.owner.UploadInvoice(f.createPackage()).ID)
}

func (f *fixture) createDocument() uuid.UUID {
	path := apptest.BuildPackagePath(f.createPackage(), "/documents")
	return f.markPrivate(decodeID(f.owner.PostMultipart(path, fields{"file": apptest.PDF})))
}

func (f *fixture) createPinnedPackage() uuid.UUID {
	return decodeID(f.owner.Put(apptest.BuildPackagePath(f.createPackage(), "/pin"), nil))
}

func (f *fixture) createPackageWithPhoto() uuid.UUID {
	return decodeID(f.Staff.PostMultipart(apptest.BuildPackagePath(f.createPackage(), "/photo"), fields{"file": apptest.JPEG}))
}

func (f *fixture) createExceptionPackage() uuid.UUID {
	packageID := f.createPackage()
	f.AdvancePackage(packageID, parcel.StatusException)
	return packageID
}

func (f *fixture) createManifest() uuid.UUID {
	return decodeID(f.Staff.Post("/manifests", buildManifest()))
}

func (f *fixture) createDispatchedDelivery() uuid.UUID {
	requestID := f.createDelivery()
	f.AdvanceDelivery(requestID, delivery.ActionDispatch)
	return requestID
}

func (f *fixture) createDeliveryWithPhoto() uuid.UUID {
	path := apptest.BuildDeliveryPath(f.createDispatchedDelivery(), "/photo")
	return decodeID(f.Staff.PostMultipart(path, fields{"file": apptest.JPEG}))
}

func (f *fixture) createMessage() uuid.UUID {
	path := "/support-threads/" + f.getOwnerID().String() + "/messages"
	return f.markPrivate(decodeID(f.owner.PostMultipart(path, fields{"clientId": uuid.New(), "file": apptest.PDF})))
}

func (f *fixture) createThread() uuid.UUID {
	f.createMessage()
	return f.getOwnerID()
}

// createDeletionRequest signs owner in again, because the request revokes their sessions.
func (f *fixture) createDeletionRequest() uuid.UUID {
	f.owner.Post("/me/deletion-request", nil).RequireSuccess()
	f.owner.Token = f.LogIn(f.owner.User.Email).Token
	return f.getOwnerID()
}

func (f *fixture) buildPasswordReset() request {
	f.Anonymous.Post("/auth/reset-request", fields{"email": f.owner.User.Email}).RequireSuccess()
	code := regexp.MustCompile(`\b\d{6}\b`).FindString(lo.LastOrEmpty(f.ListMails()).Body)
	return newRequest(fields{"email": f.owner.User.Email, "code": code, "password": "another password"})
}

func (f *fixture) buildManifestRemoval() request {
	manifestID, packageID := f.createManifest(), f.createPackage()
	f.Staff.Post("/manifests/"+manifestID.String()+"/packages", fields{"packageIds": []any{packageID}}).RequireSuccess()
	return newRequest(nil, manifestID, packageID)
}

func (f *fixture) buildClosureRemoval() request {
	f.Admin.Post("/closure-dates", fields{"date": "2027-02-02"}).RequireSuccess()
	return newRequest(nil, "2027-02-02")
}

func (f *fixture) buildCertificateRead() request {
	f.Admin.PostMultipart("/certificate", certificateForm).RequireSuccess()
	return newRequest(nil)
}
