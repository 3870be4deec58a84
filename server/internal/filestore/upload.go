package filestore

import (
	"errors"
	"io"
	"net/http"
	"slices"

	"swallowtail/server/internal/apperror"
)

// MaxFileBytes is the size limit of every upload.
const MaxFileBytes = 10 << 20

// Upload is a file as a client sent it.
type Upload struct {
	// Name is the client's file name. It is only displayed, never used as a path or for the type.
	Name      string
	SizeBytes int64
	Content   io.ReaderAt
}

// AcceptedTypes is a set of MIME types, with its description for users.
type AcceptedTypes struct {
	mimeTypes   []string
	description string
}

// The sets of types that uploads accept.
var (
	ImagesAndPDFs = AcceptedTypes{[]string{"image/jpeg", "image/png", "application/pdf"}, "a JPEG, PNG or PDF"}
	Images        = AcceptedTypes{[]string{"image/jpeg", "image/png"}, "a JPEG or PNG photo"}
	PDFs          = AcceptedTypes{[]string{"application/pdf"}, "a PDF"}
)

var extensionByMimeType = map[string]string{"image/jpeg": ".jpg", "image/png": ".png", "application/pdf": ".pdf"}

// ErrTooLarge refuses a file over MaxFileBytes.
var ErrTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "file_too_large",
	"This file is larger than 10 MB. Choose a smaller one.")

var errEmpty = apperror.NewInvalidField("file", "This file is empty. Choose another one.")

// validateUpload returns the MIME type of the upload's bytes.
func validateUpload(upload Upload, accepted AcceptedTypes) (string, error) {
	if upload.SizeBytes == 0 {
		return "", errEmpty
	}
	if upload.SizeBytes > MaxFileBytes {
		return "", ErrTooLarge
	}
	header := make([]byte, 512)
	byteCount, err := upload.Content.ReadAt(header, 0)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	mimeType := http.DetectContentType(header[:byteCount])
	if !slices.Contains(accepted.mimeTypes, mimeType) {
		return "", apperror.New(http.StatusUnsupportedMediaType, "unsupported_file_type",
			"This file isn’t "+accepted.description+". Choose another one.")
	}
	return mimeType, nil
}
