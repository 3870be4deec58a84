package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/samber/lo"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/userinput"
)

const (
	maxUploadNameLength = 200
	// A file somewhat over its limit is read to the end, so that the client, which is still
	// sending, receives the refusal and not a connection reset.
	maxUploadBodyBytes = 16 << 20
)

var (
	errFileRequired      = apperror.NewInvalidField("file", "Choose a file.")
	errUploadInterrupted = apperror.New(http.StatusBadRequest, "upload_interrupted", "The upload was interrupted. Try again.")
)

// bindFile binds a form that has only the part "file".
func bindFile(c *gin.Context) (filestore.Upload, bool) {
	_, upload, ok := bindUpload[struct{}](c)
	return upload, ok
}

// bindUpload binds a form whose part "file" is required.
func bindUpload[Input any](c *gin.Context) (Input, filestore.Upload, bool) {
	input, upload, ok := bindMultipart[Input](c)
	if ok && upload == nil {
		abortWithError(c, errFileRequired)
	}
	return input, lo.FromPtr(upload), !c.IsAborted()
}

// bindMultipart binds a form whose part "file" is optional.
func bindMultipart[Input any](c *gin.Context) (input Input, upload *filestore.Upload, ok bool) {
	form, err := parseMultipartForm(c)
	if err == nil && len(form.File["file"]) > 0 {
		upload, err = openUpload(c.Request.Context(), form.File["file"][0])
	}
	if err != nil {
		abortWithError(c, err)
		return input, nil, false
	}
	input, ok = bindInput[Input](c, binding.FormMultipart)
	return input, upload, ok
}

func parseMultipartForm(c *gin.Context) (*multipart.Form, error) {
	if !isMultipart(c) {
		return nil, errMalformed
	}
	if c.Request.ContentLength > maxUploadBodyBytes {
		return nil, filestore.ErrTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBodyBytes)
	form, err := c.MultipartForm()
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, filestore.ErrTooLarge
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return nil, fmt.Errorf("buffer upload: %w", err)
	}
	if err != nil {
		return nil, errUploadInterrupted
	}
	deleteBlankValues(form.Value)
	return form, nil
}

// openUpload keeps the part open until ctx, the request's context, ends.
func openUpload(ctx context.Context, part *multipart.FileHeader) (*filestore.Upload, error) {
	file, err := part.Open()
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = file.Close() })
	upload := &filestore.Upload{SizeBytes: part.Size, Content: file}
	if name := decodeFileName(part.Filename); userinput.IsStorable(name) {
		upload.Name = lo.Substring(name, 0, maxUploadNameLength)
	}
	return upload, nil
}

// decodeFileName reverses the percent-encoding that React Native applies. A name that it cannot
// have encoded, such as "50% off.pdf" or one that decodes to a path, is returned unchanged.
func decodeFileName(name string) string {
	decoded, err := url.PathUnescape(name)
	if err != nil || strings.Contains(decoded, "/") {
		return name
	}
	return decoded
}
