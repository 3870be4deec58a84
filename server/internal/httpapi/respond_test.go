package httpapi_test

import (
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/app"
	"swallowtail/server/internal/apptest"
)

const internalErrorJSON = `{"code": "internal_error", "message": "Something went wrong on our side. Try again."}`

func startLoggingServer(t *testing.T) (server *apptest.Server, readLog func() string) {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })
	server = apptest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(logFile, nil))
	})
	return server, func() string { return string(lo.Must(os.ReadFile(logFile.Name()))) }
}

func returnsFile(o operation) bool {
	success := o.Responses.Status(http.StatusOK)
	return success != nil && !lo.HasKey(success.Value.Content, jsonType)
}

func uploadInvoice(server *apptest.Server, content []byte) (filePath string) {
	path := apptest.BuildPackagePath(server.ReceivePackage(server.RegisterCustomer()).ID, "/invoice")
	return "/invoices/" + decodeID(server.Staff.PostMultipart(path, fields{"file": content})).String() + "/file"
}

func TestEveryFileHasLengthAndSecurityHeaders(t *testing.T) {
	t.Parallel()
	runForOperations(t, returnsFile, func(t *testing.T, server *apptest.Server, o operation) {
		response := o.sendRequest(prepareAllowedRequest(t, server, o))

		assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
		assert.NotNil(t, o.Responses.Status(http.StatusOK).Value.Content.Get(response.Header.Get("Content-Type")))
		assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	})
}

func TestLargeFileIsServedUncompressed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	content := padFile(apptest.PDF, 100_000)

	response := server.Staff.WithHeader("Accept-Encoding", "gzip").Get(uploadInvoice(server, content))

	assert.Equal(t, "100000", response.Header.Get("Content-Length"))
	assert.Equal(t, content, response.Body)
}

func TestLargeJSONIsCompressed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	for range 5 {
		server.ReceivePackage(customer)
	}

	response, err := customer.WithHeader("Accept-Encoding", "gzip").TryRequest(http.MethodGet, "/packages", "", nil)

	require.NoError(t, err)
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestFileMissingFromDiskIsLoggedAndAnsweredAsError(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggingServer(t)
	filePath := uploadInvoice(server, apptest.PDF)
	require.NoError(t, os.RemoveAll(server.Config.UploadDirectory))

	response := server.Staff.Get(filePath)

	assert.JSONEq(t, internalErrorJSON, string(response.Body))
	assert.Contains(t, readLog(), server.Config.UploadDirectory)
}

func TestUnknownRouteHasTheErrorShape(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, path := range []string{"/unknown", "/auth/login", "/packages/"} {
		response, err := server.Staff.TryRequest(http.MethodGet, path, "", nil)

		require.NoError(t, err)
		assert.Equal(t, "not_found", response.RequireRefusal(http.StatusNotFound).Code)
	}
}

func TestPanicIsLoggedAndAnsweredWithoutDetail(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggingServer(t)
	server.App.Router.GET("/panic", func(*gin.Context) { panic("internal detail") })

	response, err := server.Anonymous.TryRequest(http.MethodGet, "/panic", "", nil)

	require.NoError(t, err)
	assert.JSONEq(t, internalErrorJSON, string(response.Body))
	assert.Contains(t, readLog(), "internal detail")
}

func TestRequestLogHoldsNoSecretOrPersonalData(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggingServer(t)
	customer := server.RegisterCustomer()

	server.LogIn(customer.User.Email)
	server.Anonymous.Post("/auth/register", server.BuildRegistration(fields{"email": customer.User.Email}))
	server.Staff.Get("/customers?q=" + customer.User.Email)
	customer.Get("/packages?q=insulin")

	assert.Contains(t, readLog(), "method=GET route=/packages status=200")
	for _, secret := range []string{apptest.Password, customer.Token, customer.User.Email, "insulin"} {
		assert.NotContains(t, strings.ToLower(readLog()), strings.ToLower(secret))
	}
}

func TestFailedStatementIsLoggedWithoutItsValues(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggingServer(t)
	require.NoError(t, server.App.DB.Exec("ALTER TABLE users ADD CONSTRAINT reject_all CHECK (false) NOT VALID").Error)
	email := apptest.NewEmail()

	response := server.Anonymous.Post("/auth/register", server.BuildRegistration(fields{"email": email}))

	assert.JSONEq(t, internalErrorJSON, string(response.Body))
	assert.Contains(t, readLog(), "reject_all")
	assert.NotContains(t, readLog(), email)
}
