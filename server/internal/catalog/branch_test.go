package catalog_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/catalog"
	"swallowtail/server/internal/parcel"
)

func listBranches(server *apptest.Server, query string) []catalog.Branch {
	return apptest.DecodeItems[catalog.Branch](server.Anonymous.Get("/branches" + query))
}

func deactivateBranch(server *apptest.Server, branchID uuid.UUID, replacementID *uuid.UUID) apptest.Response {
	branch := apptest.BuildBranch(apptest.Fields{"active": false, "replacementBranchId": replacementID})
	return server.Admin.Put("/branches/"+branchID.String(), branch)
}

func getDefaultBranchID(customer *apptest.Client) uuid.UUID {
	return *apptest.Decode[account.User](customer.Get("/me")).DefaultBranchID
}

func TestBranchesAreListedByNameInAnyLetterCase(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	last, first := server.CreateBranch("Ocho Rios"), server.CreateBranch("downtown")

	assert.Equal(t, []catalog.Branch{first, server.Branch, last}, listBranches(server, ""))
}

func TestInactiveBranchIsStoredAsInactive(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.Admin.Post("/branches", apptest.BuildBranch(apptest.Fields{"name": "Annotto Bay", "active": false})).RequireSuccess()

	assert.Equal(t, []catalog.Branch{server.Branch}, listBranches(server, ""))
	assert.False(t, listBranches(server, "?includeInactive=true")[1].Active)
}

func TestAdminEditsABranch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.Admin.Put("/branches/"+server.Branch.ID.String(), apptest.BuildBranch(apptest.Fields{"hours": "Sat 9–1"})).RequireSuccess()

	assert.Equal(t, "Sat 9–1", listBranches(server, "")[0].Hours)
}

func TestEditingAnUnknownBranchIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	server.Admin.Put("/branches/"+uuid.NewString(), apptest.BuildBranch()).RequireRefusal(http.StatusNotFound)
}

func TestUnusedBranchNeedsNoReplacement(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	deactivateBranch(server, server.Branch.ID, nil).RequireSuccess()

	assert.Empty(t, listBranches(server, ""))
}

func TestBranchInUseNeedsAnotherActiveBranchAsReplacement(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.RegisterCustomer()

	for _, replacementID := range []*uuid.UUID{nil, &server.Branch.ID, new(uuid.New())} {
		refusal := deactivateBranch(server, server.Branch.ID, replacementID).RequireRefusal(http.StatusUnprocessableEntity)

		assert.Contains(t, refusal.Fields, "replacementBranchId")
		assert.Equal(t, []catalog.Branch{server.Branch}, listBranches(server, ""))
	}
}

func TestDeactivationMovesCustomersAndWaitingPackagesOnly(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	waiting, collected := server.CreateReadyPackage(customer), server.CreateReadyPackage(customer)
	server.AdvancePackage(collected.ID, parcel.StatusDelivered)
	replacement := server.CreateBranch("Portmore")

	deactivateBranch(server, server.Branch.ID, &replacement.ID).RequireSuccess()

	assert.Equal(t, replacement.ID, getDefaultBranchID(customer))
	assert.Equal(t, replacement.ID, *customer.GetPackage(waiting.ID).BranchID)
	assert.Equal(t, server.Branch.ID, *customer.GetPackage(collected.ID).BranchID)
}

func TestTwoBranchesCannotReplaceEachOtherSimultaneously(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	branches := []catalog.Branch{server.Branch, server.CreateBranch("Portmore")}
	for _, branch := range branches {
		server.RegisterCustomer(apptest.Fields{"defaultBranchId": branch.ID})
	}

	countByStatus := apptest.SendConcurrently(2, func(index int) apptest.Response {
		return deactivateBranch(server, branches[index].ID, &branches[1-index].ID)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 1}, countByStatus)
}

func TestProfileEditsDuringADeactivationAllSucceed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	replacement := server.CreateBranch("Portmore")

	countByStatus := apptest.SendConcurrently(20, func(index int) apptest.Response {
		if index == 10 {
			return deactivateBranch(server, server.Branch.ID, &replacement.ID)
		}
		return customer.Patch("/me", apptest.Fields{"parish": "Portland"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, countByStatus)
	assert.Equal(t, replacement.ID, getDefaultBranchID(customer))
}
