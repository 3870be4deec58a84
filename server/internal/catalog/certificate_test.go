package catalog_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/catalog"
)

func uploadCertificate(server *apptest.Server, content []byte) apptest.Response {
	return server.Admin.PostMultipart("/certificate", apptest.Fields{"file": content, "validUntil": "2027-01-31"})
}

func getCertificate(client *apptest.Client) catalog.Certificate {
	return apptest.Decode[catalog.Certificate](client.Get("/certificate"))
}

func TestCertificateIsNotFoundBeforeTheFirstUpload(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()

	customer.Get("/certificate").RequireRefusal(http.StatusNotFound)
	customer.Get("/certificate/file").RequireRefusal(http.StatusNotFound)
}

func TestNewCertificateReplacesTheOldFileAndURL(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	first := apptest.Decode[catalog.Certificate](uploadCertificate(server, apptest.PDF))
	renewal := []byte("%PDF-1.7\nrenewal")

	uploadCertificate(server, renewal).RequireSuccess()

	fileURL := getCertificate(customer).FileURL
	assert.NotEqual(t, first.FileURL, fileURL)
	assert.Equal(t, renewal, customer.Get(fileURL).Body)
	assert.Len(t, lo.Must(os.ReadDir(server.Config.UploadDirectory)), 1)
}

func TestCertificateMustBeAPDF(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	refusal := uploadCertificate(server, apptest.JPEG).RequireRefusal(http.StatusUnsupportedMediaType)

	assert.Contains(t, refusal.Message, "PDF")
}

func TestCertificateExpiresAfterItsLastDayInJamaica(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	uploadCertificate(server, apptest.PDF).RequireSuccess()

	server.Clock.SetTime("2027-01-31T23:59:00-05:00")
	assert.False(t, getCertificate(customer).IsExpired)

	server.Clock.SetTime("2027-02-01T00:00:00-05:00")
	assert.True(t, getCertificate(customer).IsExpired)
}
