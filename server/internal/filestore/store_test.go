package filestore_test

import (
	"bytes"
	"io"
	"io/fs"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/filestore"
)

var png = []byte("\x89PNG\r\n\x1a\nphoto")

func newStore(t *testing.T) (store *filestore.Store, directory string) {
	t.Helper()
	directory = t.TempDir()
	store, err := filestore.New(directory)
	require.NoError(t, err)
	return store, directory
}

func buildUpload(content []byte) filestore.Upload {
	return filestore.Upload{Name: "invoice.pdf", SizeBytes: int64(len(content)), Content: bytes.NewReader(content)}
}

func saveFile(store *filestore.Store, content []byte, accepted filestore.AcceptedTypes) (saved filestore.File, err error) {
	err = store.Save(buildUpload(content), accepted, func(file filestore.File) (string, error) {
		saved = file
		return "", nil
	})
	return saved, err
}

func listFileNames(directory string) []string {
	return lo.Map(lo.Must(os.ReadDir(directory)), func(entry os.DirEntry, _ int) string { return entry.Name() })
}

func TestTypeComesFromTheBytesAndNotTheName(t *testing.T) {
	t.Parallel()
	store, _ := newStore(t)
	for expectedType, content := range map[string][]byte{"image/jpeg": apptest.JPEG, "image/png": png, "application/pdf": apptest.PDF} {
		file, err := saveFile(store, content, filestore.ImagesAndPDFs)

		require.NoError(t, err)
		assert.Equal(t, expectedType, file.MimeType)
		assert.NotContains(t, file.FileName, "invoice")
	}
}

func TestRefusalNamesTheAcceptedTypes(t *testing.T) {
	t.Parallel()
	store, directory := newStore(t)

	_, err := saveFile(store, apptest.PDF, filestore.Images)

	require.ErrorContains(t, err, "This file isn’t a JPEG or PNG photo.")
	assert.Empty(t, listFileNames(directory))
}

func TestSizeLimitIsExactlyTenMebibytes(t *testing.T) {
	t.Parallel()
	store, _ := newStore(t)
	content := make([]byte, 10*1_048_576+1)
	copy(content, apptest.PDF)

	_, errAtLimit := saveFile(store, content[:len(content)-1], filestore.PDFs)
	_, errOverLimit := saveFile(store, content, filestore.PDFs)

	require.NoError(t, errAtLimit)
	assert.ErrorIs(t, errOverLimit, filestore.ErrTooLarge)
}

func TestReplacedFileIsRemovedOnlyAfterTheCommit(t *testing.T) {
	t.Parallel()
	store, directory := newStore(t)
	previous := lo.Must(saveFile(store, png, filestore.Images))

	err := store.Save(buildUpload(apptest.PDF), filestore.PDFs, func(file filestore.File) (string, error) {
		assert.ElementsMatch(t, []string{previous.FileName, file.FileName}, listFileNames(directory))
		return previous.FileName, nil
	})

	require.NoError(t, err)
	assert.NoFileExists(t, store.GetPath(previous.FileName))
}

func TestRefusedCommitRemovesOnlyTheNewFile(t *testing.T) {
	t.Parallel()
	store, directory := newStore(t)
	previous := lo.Must(saveFile(store, png, filestore.Images))

	err := store.Save(buildUpload(png), filestore.Images, func(filestore.File) (string, error) {
		return previous.FileName, apperror.ErrForbidden
	})

	require.ErrorIs(t, err, apperror.ErrForbidden)
	assert.Equal(t, []string{previous.FileName}, listFileNames(directory))
}

func TestCommitWithAnUnknownOutcomeKeepsBothFiles(t *testing.T) {
	t.Parallel()
	store, directory := newStore(t)
	previous := lo.Must(saveFile(store, png, filestore.Images))

	err := store.Save(buildUpload(png), filestore.Images, func(filestore.File) (string, error) {
		return previous.FileName, io.ErrUnexpectedEOF
	})

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Len(t, listFileNames(directory), 2)
}

func TestFailedWriteDoesNotCommit(t *testing.T) {
	t.Parallel()
	store, directory := newStore(t)
	require.NoError(t, os.Remove(directory))

	committed, err := saveFile(store, png, filestore.Images)

	require.ErrorIs(t, err, fs.ErrNotExist)
	assert.Zero(t, committed)
}
