package filestore_test

import (
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apptest"
)

func setFileAge(t *testing.T, server *apptest.Server, fileName string, age time.Duration) {
	t.Helper()
	modifiedAt := server.Clock.Now().Add(-age)
	require.NoError(t, os.Chtimes(server.App.Files.GetPath(fileName), modifiedAt, modifiedAt))
}

func TestOrphanRemovalDeletesOnlyOldStoredFiles(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	oldOrphan, uncommittedUpload, unrelatedFile := uuid.NewString()+".pdf", uuid.NewString()+".jpg", "backup.tar"
	for fileName, age := range map[string]time.Duration{oldOrphan: 2 * time.Hour, uncommittedUpload: time.Minute, unrelatedFile: 2 * time.Hour} {
		require.NoError(t, os.WriteFile(server.App.Files.GetPath(fileName), apptest.PDF, 0o600))
		setFileAge(t, server, fileName, age)
	}

	require.NoError(t, server.App.RemoveExpiredData(t.Context()))

	assert.ElementsMatch(t, []string{uncommittedUpload, unrelatedFile}, listFileNames(server.Config.UploadDirectory))
}

func TestOrphanRemovalKeepsEveryFileOfAPackage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	pkg := server.ReceivePackage(server.RegisterCustomer())
	for _, suffix := range []string{"/invoice", "/documents", "/photo"} {
		server.Staff.PostMultipart(apptest.BuildPackagePath(pkg.ID, suffix), apptest.Fields{"file": apptest.JPEG}).RequireSuccess()
	}
	for _, fileName := range listFileNames(server.Config.UploadDirectory) {
		setFileAge(t, server, fileName, 2*time.Hour)
	}

	require.NoError(t, server.App.RemoveExpiredData(t.Context()))

	assert.Len(t, listFileNames(server.Config.UploadDirectory), 3)
}
