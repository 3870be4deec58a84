package deletion_test

import (
	"github.com/google/uuid"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/delivery"
	"swallowtail/server/internal/parcel"
)

// marker is part of every text that the fixture enters about its customer.
const marker = "ZQXERASED"

// The details that cannot contain marker.
const (
	phone     = "8765550199"
	trn       = "918273645"
	latitude  = 18.123987
	longitude = -77.456321
)

// createCustomerWithEveryFeature returns a customer with a row in every table that can hold their
// data, and with a deletion request that nothing blocks.
func createCustomerWithEveryFeature(server *apptest.Server) *apptest.Client {
	customer := server.RegisterCustomer(apptest.Fields{
		"fullName": marker, "email": marker + "@example.com", "phone": phone, "accountType": "business", "companyName": marker,
	})
	customer.Patch("/me", apptest.Fields{"trn": trn}).RequireSuccess()
	server.Anonymous.Post("/auth/reset-request", apptest.Fields{"email": customer.User.Email}).RequireSuccess()
	requestDeletion(customer).RequireSuccess()
	customer = server.LogIn(customer.User.Email)
	customer.Put("/me/push-token", apptest.Fields{"token": marker}).RequireSuccess()

	createAnnotatedPreAlert(customer, marker+"0001")
	createClosedPackage(server, customer)
	packageID := createShippedPackage(server, customer)
	deliverAtSecondAttempt(server, customer, packageID)
	customer.SendMessage(customer, apptest.Fields{"text": marker, "packageId": packageID, "file": apptest.JPEG}).RequireSuccess()
	server.Staff.SendMessage(customer, apptest.Fields{"text": marker, "file": apptest.PDF}).RequireSuccess()
	return customer
}

func createAnnotatedPreAlert(customer *apptest.Client, trackingNumber string) {
	packageID := customer.CreatePreAlert(apptest.Fields{"trackingNumber": trackingNumber, "store": marker, "description": marker}).ID
	customer.Patch(apptest.BuildPackagePath(packageID, ""), apptest.Fields{"note": marker, "tags": []string{marker}}).RequireSuccess()
	customer.Put(apptest.BuildPackagePath(packageID, "/pin"), nil).RequireSuccess()
	customer.PostMultipart(apptest.BuildPackagePath(packageID, "/documents"), apptest.Fields{"file": apptest.PDF, "name": marker}).RequireSuccess()
	customer.UploadInvoice(packageID)
}

func createClosedPackage(server *apptest.Server, customer *apptest.Client) {
	packageID := server.ReceivePackage(customer, apptest.Fields{"trackingNumber": marker + "0002"}).ID
	server.ReviewInvoice(customer.UploadInvoice(packageID).ID, apptest.Fields{"decision": "rejected", "reason": marker}).RequireSuccess()
	server.AdvancePackage(packageID, parcel.StatusException)
	server.Admin.Post(apptest.BuildPackagePath(packageID, "/close"), apptest.Fields{"note": marker}).RequireSuccess()
}

// createShippedPackage returns a ready package that was received under a mistyped number.
func createShippedPackage(server *apptest.Server, customer *apptest.Client) uuid.UUID {
	createAnnotatedPreAlert(customer, marker+"0003")
	packageID := server.ReceivePackage(customer, apptest.Fields{"trackingNumber": marker + "0030"}).ID
	server.Staff.Post(apptest.BuildPackagePath(packageID, "/corrections"), apptest.Fields{"trackingNumber": marker + "0003"}).RequireSuccess()
	server.Staff.PostMultipart(apptest.BuildPackagePath(packageID, "/photo"), apptest.Fields{"file": apptest.JPEG}).RequireSuccess()
	server.UploadApprovedInvoice(packageID)
	server.Staff.ChangeStatus(packageID, parcel.StatusReady, apptest.Fields{"note": marker, "location": marker})
	return packageID
}

func deliverAtSecondAttempt(server *apptest.Server, customer *apptest.Client, packageID uuid.UUID) {
	address := customer.CreateAddress(apptest.Fields{
		"label": marker, "line1": marker, "line2": marker, "town": marker, "directions": marker, "lat": latitude, "lng": longitude,
	})
	booking := apptest.Fields{"packageIds": []uuid.UUID{packageID}, "addressId": address.ID}

	failedID := server.BookDelivery(customer, booking).ID
	server.AdvanceDelivery(failedID, delivery.ActionConfirm, delivery.ActionDispatch)
	server.Staff.SendDeliveryAction(failedID, delivery.ActionFail, apptest.Fields{"reason": marker}).RequireSuccess()
	server.AdvanceDelivery(failedID, delivery.ActionReturn)

	deliveredID := server.BookDelivery(customer, booking).ID
	server.AdvanceDelivery(deliveredID, delivery.ActionDispatch)
	server.Staff.SendDeliveryAction(deliveredID, delivery.ActionDeliver, apptest.Fields{"recipientName": marker}).RequireSuccess()
	server.Staff.PostMultipart(apptest.BuildDeliveryPath(deliveredID, "/photo"), apptest.Fields{"file": apptest.JPEG}).RequireSuccess()
}
