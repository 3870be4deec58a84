package httpapi_test

import (
	"crypto/rand"

	"github.com/google/uuid"

	"swallowtail/server/internal/apptest"
)

type requestBuilder func(*fixture) request

// useFields builds a request that needs no record.
func useFields(fields fields, pathValues ...any) requestBuilder {
	return func(*fixture) request { return newRequest(fields, pathValues...) }
}

// useRecord builds a request after createRecord. The record's id fills the path parameter, if any.
func useRecord(createRecord func(*fixture) uuid.UUID, fields fields) requestBuilder {
	return func(f *fixture) request { return newRequest(fields, createRecord(f)) }
}

var (
	noInput         = useFields(nil)
	pdfForm         = fields{"file": apptest.PDF}
	photoForm       = fields{"file": apptest.JPEG}
	certificateForm = fields{"file": apptest.PDF, "validUntil": "2027-12-31"}
	seaMeasurements = fields{"mode": "sea", "lengthIn": 24, "widthIn": 18, "heightIn": 12}
)

// accessMatrix has, for each operationId, who is refused and a valid request.
var accessMatrix = map[string]struct {
	refusals     refusalByRole
	buildRequest requestBuilder
}{
	"checkHealth": {public, noInput},

	"register":             {public, func(f *fixture) request { return newRequest(f.BuildRegistration()) }},
	"logOut":               {signedIn, noInput},
	"requestPasswordReset": {public, func(f *fixture) request { return newRequest(fields{"email": f.owner.User.Email}) }},
	"resetPassword":        {public, (*fixture).buildPasswordReset},
	"getProfile":           {signedIn, noInput},
	"updateProfile":        {signedIn, useFields(fields{"fullName": "Andre Campbell", "currentPassword": apptest.Password})},
	"changePassword":       {signedIn, useFields(fields{"currentPassword": apptest.Password, "newPassword": "another password"})},
	"savePushToken":        {signedIn, useFields(fields{"token": "device-1"})},
	"logIn": {public, func(f *fixture) request {
		return newRequest(fields{"email": f.RegisterCustomer().User.Email, "password": apptest.Password})
	}},

	"listCustomers":     {staffOnly, noInput},
	"getCustomer":       {staffOnly, useRecord((*fixture).getOwnerID, nil)},
	"listStaff":         {adminOnly, noInput},
	"updateStaffAccess": {adminOnly, useRecord((*fixture).createStaffID, fields{"active": false})},
	"createStaff": {adminOnly, func(*fixture) request {
		return newRequest(fields{"fullName": "Andre Campbell", "email": apptest.NewEmail(), "password": apptest.Password, "role": "staff"})
	}},

	"requestDeletion":      {customersOnly, noInput},
	"cancelDeletion":       {customersOnly, useRecord((*fixture).createDeletionRequest, nil)},
	"listDeletionRequests": {staffOnly, useRecord((*fixture).createDeletionRequest, nil)},
	"completeDeletion":     {staffOnly, useRecord((*fixture).createDeletionRequest, nil)},

	"listBranches":           {public, noInput},
	"createBranch":           {adminOnly, func(*fixture) request { return newRequest(apptest.BuildBranch(fields{"name": rand.Text()})) }},
	"listWarehouseAddresses": {signedIn, noInput},
	"updateWarehouseAddress": {adminOnly, useFields(fields{"lines": []string{"Suite {ACCOUNT}"}}, "usa-air")},
	"uploadCertificate":      {adminOnly, useFields(certificateForm)},
	"getCertificate":         {signedIn, (*fixture).buildCertificateRead},
	"downloadCertificate":    {signedIn, (*fixture).buildCertificateRead},
	"updateBranch": {adminOnly, func(f *fixture) request {
		return newRequest(apptest.BuildBranch(fields{"name": rand.Text()}), f.CreateBranch(rand.Text()).ID)
	}},

	"listRateCards":       {public, noInput},
	"saveRateCard":        {adminOnly, useFields(apptest.BuildRateCard())},
	"listRateCardHistory": {adminOnly, useFields(fields{"mode": "air_usa"})},
	"estimateSample":      {adminOnly, useFields(apptest.BuildRateCard())},
	"deleteRateCard": {adminOnly, func(f *fixture) request {
		return newRequest(nil, f.SaveRateCard(fields{"effectiveFrom": "2027-03-01"}).ID)
	}},
	"getEstimate": {public, func(f *fixture) request {
		f.SaveRateCard(fields{"mode": "sea_usa"})
		return newRequest(fields{"mode": "sea_usa", "cubicFt": 1.2})
	}},

	"getHome":        {customersOnly, useRecord((*fixture).createDelivery, nil)},
	"getToday":       {staffOnly, noInput},
	"getSetupStatus": {adminOnly, noInput},

	"listPackages":          {signedIn, func(f *fixture) request { f.createPackage(); return newRequest(fields{"userId": f.getOwnerID()}) }},
	"getPackageSummary":     {customersOnly, useRecord((*fixture).createPinnedPackage, nil)},
	"getPackage":            {ownerAndStaff, useRecord((*fixture).createPackage, nil)},
	"annotatePackage":       {ownerOnly, useRecord((*fixture).createPackage, fields{"note": "Birthday gift"})},
	"pinPackage":            {ownerOnly, useRecord((*fixture).createPackage, nil)},
	"unpinPackage":          {ownerOnly, useRecord((*fixture).createPinnedPackage, nil)},
	"reorderPinnedPackages": {ownerOnly, func(f *fixture) request { return newRequest(fields{"packageIds": []any{f.createPinnedPackage()}}) }},
	"createPreAlert":        {customersOnly, useFields(apptest.BuildPreAlert())},
	"updatePreAlert":        {ownerOnly, useRecord((*fixture).createPreAlert, apptest.BuildPreAlert())},
	"deletePreAlert":        {ownerOnly, useRecord((*fixture).createPreAlert, nil)},

	"uploadInvoice":        {ownerAndStaff, useRecord((*fixture).createPackage, pdfForm)},
	"listInvoicesToReview": {staffOnly, useRecord((*fixture).createInvoice, nil)},
	"downloadInvoice":      {ownerAndStaff, useRecord((*fixture).createInvoice, nil)},
	"reviewInvoice":        {staffOnly, useRecord((*fixture).createInvoice, fields{"decision": "approved"})},
	"uploadDocument":       {ownerAndStaff, useRecord((*fixture).createPackage, pdfForm)},
	"downloadDocument":     {ownerAndStaff, useRecord((*fixture).createDocument, nil)},
	"deleteDocument":       {ownerAndStaff, useRecord((*fixture).createDocument, nil)},

	"lookUpReceipt":        {staffOnly, func(f *fixture) request { return newRequest(fields{"accountNumber": f.owner.User.AccountNumber}) }},
	"receivePackage":       {staffOnly, func(*fixture) request { return newRequest(apptest.BuildReceipt(seaMeasurements)) }},
	"uploadPackagePhoto":   {staffOnly, useRecord((*fixture).createPackage, photoForm)},
	"downloadPackagePhoto": {ownerAndStaff, useRecord((*fixture).createPackageWithPhoto, nil)},
	"listCorrections":      {staffOnly, useRecord((*fixture).createPackage, nil)},
	"correctPackage":       {staffOnly, useRecord((*fixture).createPackage, seaMeasurements)},
	"closePackage":         {adminOnly, useRecord((*fixture).createExceptionPackage, fields{"note": "Lost"})},
	"listStatusOptions":    {staffOnly, func(f *fixture) request { return newRequest(fields{"packageIds": []any{f.createPackage()}}) }},
	"changeStatuses": {staffOnly, func(f *fixture) request {
		return newRequest(fields{"packageIds": []any{f.createPackage()}, "status": "in_transit"})
	}},

	"listManifests":         {staffOnly, useRecord((*fixture).createManifest, nil)},
	"createManifest":        {staffOnly, func(*fixture) request { return newRequest(buildManifest()) }},
	"getManifest":           {staffOnly, useRecord((*fixture).createManifest, nil)},
	"updateManifest":        {staffOnly, func(f *fixture) request { return newRequest(buildManifest(), f.createManifest()) }},
	"deleteManifest":        {staffOnly, useRecord((*fixture).createManifest, nil)},
	"removeManifestPackage": {staffOnly, (*fixture).buildManifestRemoval},
	"exportManifest":        {staffOnly, useRecord((*fixture).createManifest, nil)},
	"addManifestPackages": {staffOnly, func(f *fixture) request {
		return newRequest(fields{"packageIds": []any{f.createPackage()}}, f.createManifest())
	}},

	"listAddresses":     {customersOnly, useRecord((*fixture).createAddress, nil)},
	"createAddress":     {customersOnly, useFields(apptest.BuildAddress(fields{"lat": 18.02, "lng": -76.77}))},
	"updateAddress":     {ownerOnly, useRecord((*fixture).createAddress, apptest.BuildAddress())},
	"deleteAddress":     {ownerOnly, useRecord((*fixture).createAddress, nil)},
	"listDeliveryFees":  {signedIn, noInput},
	"saveDeliveryFees":  {adminOnly, useFields(fields{"items": []fields{{"parish": "Portland", "feeJmd": 1500}}})},
	"listClosureDates":  {adminOnly, noInput},
	"saveClosureDate":   {adminOnly, useFields(fields{"date": "2027-02-01"})},
	"deleteClosureDate": {adminOnly, (*fixture).buildClosureRemoval},

	"getDeliveryOptions":    {ownerOnly, func(f *fixture) request { return newRequest(fields{"addressId": f.createAddress()}) }},
	"listDeliveryRequests":  {signedIn, useRecord((*fixture).createDelivery, nil)},
	"bookDelivery":          {ownerOnly, func(f *fixture) request { return newRequest(f.BuildBooking(f.owner)) }},
	"getDeliveryRequest":    {ownerAndStaff, useRecord((*fixture).createDelivery, nil)},
	"applyDeliveryAction":   {ownerAndStaff, useRecord((*fixture).createDelivery, fields{"action": "cancel"})},
	"uploadDeliveryPhoto":   {staffOnly, useRecord((*fixture).createDispatchedDelivery, photoForm)},
	"downloadDeliveryPhoto": {ownerAndStaff, useRecord((*fixture).createDeliveryWithPhoto, nil)},
	"getDeliveryBoard":      {staffOnly, noInput},

	"listSupportThreads":    {staffOnly, useRecord((*fixture).createThread, nil)},
	"getSupportThread":      {ownerAndStaff, useRecord((*fixture).createThread, nil)},
	"markSupportThreadRead": {ownerAndStaff, useRecord((*fixture).createThread, nil)},
	"listMessages":          {ownerAndStaff, useRecord((*fixture).createThread, nil)},
	"downloadAttachment":    {ownerAndStaff, useRecord((*fixture).createMessage, nil)},
	"sendMessage": {ownerAndStaff, func(f *fixture) request {
		return newRequest(fields{"clientId": uuid.New(), "text": "Where is my barrel?", "file": apptest.JPEG}, f.getOwnerID())
	}},

	"listNotifications":     {customersOnly, useRecord((*fixture).createPackage, nil)},
	"markNotificationsRead": {customersOnly, useRecord((*fixture).createPackage, fields{})},
}
