package delivery_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
)

func uploadPhoto(server *apptest.Server, requestID uuid.UUID, content []byte) apptest.Response {
	return server.Staff.PostMultipart(apptest.BuildDeliveryPath(requestID, "/photo"), apptest.Fields{"file": content})
}

func TestProofOfDeliveryIsServedOnlyToItsCustomer(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	request := server.BookDelivery(customer)
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch, delivery.ActionDeliver)

	photoURL := *apptest.Decode[delivery.View](uploadPhoto(server, request.ID, apptest.JPEG)).PhotoURL

	assert.Equal(t, apptest.JPEG, customer.Get(photoURL).Body)
	server.RegisterCustomer().Get(photoURL).RequireRefusal(http.StatusNotFound)
}

func TestReplacedPhotoHasANewURL(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := server.BookDelivery(server.RegisterCustomer())
	server.AdvanceDelivery(request.ID, delivery.ActionDispatch)
	first := apptest.Decode[delivery.View](uploadPhoto(server, request.ID, apptest.JPEG))

	second := apptest.Decode[delivery.View](uploadPhoto(server, request.ID, apptest.JPEG))

	assert.NotEqual(t, *first.PhotoURL, *second.PhotoURL)
}

func TestPhotoIsRefusedBeforeDispatch(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := server.BookDelivery(server.RegisterCustomer())

	uploadPhoto(server, request.ID, apptest.JPEG).RequireRefusal(http.StatusConflict)

	server.Staff.Get(apptest.BuildDeliveryPath(request.ID, "/photo")).RequireRefusal(http.StatusNotFound)
}
