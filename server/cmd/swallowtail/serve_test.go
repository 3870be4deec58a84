package main_test

import (
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"syscall"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/realtime"
)

// largePDF is too large for the server to buffer in memory.
var largePDF = slices.Concat(apptest.PDF, make([]byte, 2<<20))

func TestServeLogsThatPushIsDisabled(t *testing.T) {
	t.Parallel()

	process := startProcess(t, startServerAtCurrentTime(t))

	assert.Contains(t, process.readLog(), "push is disabled")
}

func TestShutdownLetsRequestInProgressFinish(t *testing.T) {
	t.Parallel()
	server := startServerAtCurrentTime(t)
	process := startProcess(t, server)
	releaseBatch := sendBlockedBatch(t, server, process, server.ReceivePackage(server.RegisterCustomer()).ID)

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	process.waitForLog(t, "shutting down")

	assert.Equal(t, http.StatusOK, releaseBatch())
	assert.NoError(t, process.Wait())
}

func TestShutdownClosesSocketWithoutSigningOut(t *testing.T) {
	t.Parallel()
	server := startServerAtCurrentTime(t)
	process := startProcess(t, server)
	socket := server.Staff.WithBaseURL(process.url).OpenSocket()

	require.NoError(t, process.Process.Signal(os.Interrupt))

	assert.NotEqual(t, realtime.CloseInvalidSession, socket.WaitForClose())
	assert.NoError(t, process.Wait())
}

func TestAcceptedAndRefusedUploadsLeaveNoTemporaryFile(t *testing.T) {
	t.Parallel()
	server := startServerAtCurrentTime(t)
	temporaryDirectory := t.TempDir()
	staff := server.Staff.WithBaseURL(startProcess(t, server, environment{"TMPDIR": temporaryDirectory}).url)
	path := apptest.BuildPackagePath(server.ReceivePackage(server.RegisterCustomer()).ID, "/invoice")
	contentType, truncatedBody := apptest.EncodeMultipart(apptest.Fields{"file": largePDF})
	truncatedBody.Truncate(len(largePDF))

	staff.PostMultipart(path, apptest.Fields{"file": largePDF, "unexpected": largePDF}).RequireSuccess()
	staff.PostMultipart(path, apptest.Fields{"file": largePDF[1:]}).RequireRefusal(http.StatusUnsupportedMediaType)
	staff.PostMultipart(path, apptest.Fields{"file": largePDF, "declaredValueUsd": 0}).RequireRefusal(http.StatusUnprocessableEntity)
	staff.SendRequest(http.MethodPost, path, contentType, truncatedBody).RequireRefusal(http.StatusBadRequest)

	assert.Empty(t, lo.Must(os.ReadDir(temporaryDirectory)))
}

func TestUnwritableTemporaryDirectoryIsLoggedAsServerError(t *testing.T) {
	t.Parallel()
	server := startServerAtCurrentTime(t)
	missingDirectory := filepath.Join(t.TempDir(), "missing")
	process := startProcess(t, server, environment{"TMPDIR": missingDirectory})
	path := apptest.BuildPackagePath(server.ReceivePackage(server.RegisterCustomer()).ID, "/invoice")

	response := server.Staff.WithBaseURL(process.url).PostMultipart(path, apptest.Fields{"file": largePDF})

	response.RequireRefusal(http.StatusInternalServerError)
	assert.Contains(t, process.readLog(), missingDirectory)
}
