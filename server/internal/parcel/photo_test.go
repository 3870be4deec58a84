package parcel_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/parcel"
)

func uploadPhoto(server *apptest.Server, packageID uuid.UUID) (photoURL string) {
	return *apptest.Decode[parcel.View](sendFile(server.Staff, packageID, "/photo", apptest.JPEG)).PhotoURL
}

func TestReplacedPhotoHasANewURLAndOneFile(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	firstURL, secondURL := uploadPhoto(server, pkg.ID), uploadPhoto(server, pkg.ID)

	assert.NotEqual(t, firstURL, secondURL)
	assert.Equal(t, apptest.JPEG, customer.Get(secondURL).Body)
	assert.Equal(t, 1, countStoredFiles(server))
}

func TestRefusedPhotoLeavesThePackageAsItWas(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := server.ReceivePackage(customer)

	sendFile(server.Staff, pkg.ID, "/photo", apptest.PDF).RequireRefusal(http.StatusUnsupportedMediaType)

	assert.Equal(t, pkg, server.Staff.GetPackage(pkg.ID))
}

func TestOwnerIdentifiedOnlyByPreAlertSeesThePhotoAfterApproval(t *testing.T) {
	t.Parallel()
	server, customer := startServer(t)
	pkg := receiveUnlabeled(server, withNumberOf(customer.CreatePreAlert()))
	photoURL := uploadPhoto(server, pkg.ID)
	require.Nil(t, customer.GetPackage(pkg.ID).PhotoURL)
	customer.Get(photoURL).RequireRefusal(http.StatusNotFound)

	server.UploadApprovedInvoice(pkg.ID)

	assert.Equal(t, &photoURL, customer.GetPackage(pkg.ID).PhotoURL)
	assert.Equal(t, apptest.JPEG, customer.Get(photoURL).Body)
}
