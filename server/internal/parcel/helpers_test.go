package parcel_test

import (
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/notification"
	"swallowtail/server/internal/parcel"
)

// startServer returns a server with one customer.
func startServer(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.StartServer(t)
	return server, server.RegisterCustomer()
}

func withNumberOf(pkg parcel.View) apptest.Fields {
	return apptest.Fields{"trackingNumber": pkg.TrackingNumber}
}

func withOwner(customer *apptest.Client) apptest.Fields {
	return apptest.Fields{"userId": customer.User.ID}
}

func asAdditionalBoxOf(pkg parcel.View) apptest.Fields {
	return apptest.Fields{"trackingNumber": pkg.TrackingNumber, "additionalBoxId": uuid.New()}
}

// receiveUnlabeled receives a package whose label has no account number.
func receiveUnlabeled(server *apptest.Server, overrides ...apptest.Fields) parcel.View {
	return apptest.Decode[parcel.View](sendReceipt(server.Staff, overrides...))
}

// receivePreAlerted returns a package that customer pre-alerted before it was received.
func receivePreAlerted(server *apptest.Server, customer *apptest.Client, overrides ...apptest.Fields) parcel.View {
	return server.ReceivePackage(customer, withNumberOf(customer.CreatePreAlert(overrides...)))
}

func sendReceipt(staff *apptest.Client, overrides ...apptest.Fields) apptest.Response {
	return staff.Post("/packages/receive", apptest.BuildReceipt(overrides...))
}

func sendCorrection(server *apptest.Server, packageID uuid.UUID, correction apptest.Fields) apptest.Response {
	return server.Staff.Post(apptest.BuildPackagePath(packageID, "/corrections"), correction)
}

func correctPackage(server *apptest.Server, packageID uuid.UUID, correction apptest.Fields) parcel.View {
	return apptest.Decode[parcel.View](sendCorrection(server, packageID, correction))
}

func annotatePackage(customer *apptest.Client, packageID uuid.UUID, annotation apptest.Fields) parcel.View {
	return apptest.Decode[parcel.View](customer.Patch(apptest.BuildPackagePath(packageID, ""), annotation))
}

func sendFile(client *apptest.Client, packageID uuid.UUID, pathSuffix string, content []byte) apptest.Response {
	return client.PostMultipart(apptest.BuildPackagePath(packageID, pathSuffix), apptest.Fields{"file": content})
}

func uploadRejectedInvoice(server *apptest.Server, packageID uuid.UUID) {
	invoice := server.Staff.UploadInvoice(packageID)
	server.ReviewInvoice(invoice.ID, apptest.Fields{"decision": "rejected", "reason": "Too blurry"}).RequireSuccess()
}

func closePackage(server *apptest.Server, packageID uuid.UUID) {
	server.AdvancePackage(packageID, parcel.StatusException)
	server.Admin.Post(apptest.BuildPackagePath(packageID, "/close"), apptest.Fields{"note": "Lost at sea"}).RequireSuccess()
}

func createDeliveredPackage(server *apptest.Server, customer *apptest.Client) parcel.View {
	pkg := server.CreateReadyPackage(customer)
	server.AdvancePackage(pkg.ID, parcel.StatusDelivered)
	return customer.GetPackage(pkg.ID)
}

func listPackages(client *apptest.Client, query string) []parcel.View {
	return apptest.ListAllPages[parcel.View](client, "/packages?"+query)
}

func listPackageIDs(client *apptest.Client, query string) []uuid.UUID {
	return getIDs(listPackages(client, query)...)
}

func getIDs(packages ...parcel.View) []uuid.UUID {
	return lo.Map(packages, func(pkg parcel.View, _ int) uuid.UUID { return pkg.ID })
}

func getEventStatuses(pkg parcel.View) []parcel.Status {
	return lo.Map(pkg.Events, func(event parcel.StatusEvent, _ int) parcel.Status { return event.Status })
}

// listNotificationTitles returns the titles, newest first.
func listNotificationTitles(customer *apptest.Client) []string {
	return lo.Map(customer.ListNotifications(), func(item notification.Notification, _ int) string { return item.Title })
}

func countStoredFiles(server *apptest.Server) int {
	return len(lo.Must(os.ReadDir(server.Config.UploadDirectory)))
}
