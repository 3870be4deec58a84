package httpapi

import (
	"errors"
	"mime"
	"net/http"
	"os"
	"path/filepath"

	"github.com/gin-gonic/gin"
	"github.com/segmentio/encoding/json"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/database"
)

var (
	errConcurrentChange = apperror.NewConflict("conflict", "This conflicts with another record. Refresh and try again.")
	errUnavailable      = apperror.New(http.StatusServiceUnavailable, "unavailable", "Swallowtail is unavailable right now. Try again in a moment.")
	errInternal         = apperror.New(http.StatusInternalServerError, "internal_error", "Something went wrong on our side. Try again.")
)

// respond answers with the result of a service call. A nil body sends only httpStatus.
func respond(c *gin.Context, httpStatus int, body any, err error) {
	switch {
	case err != nil:
		abortWithError(c, err)
	case body == nil:
		c.Status(httpStatus)
	default:
		sendJSON(c, httpStatus, body)
	}
}

// sendJSON replaces gin.Context.JSON, whose encoder is slower.
func sendJSON(c *gin.Context, httpStatus int, body any) {
	encoded, err := json.Marshal(body)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(httpStatus, "application/json; charset=utf-8", encoded)
}

func respondEmpty(c *gin.Context, err error) {
	respond(c, http.StatusNoContent, nil, err)
}

// respondList answers with a list that is short enough to be one page.
func respondList[Item any](c *gin.Context, items []Item, err error) {
	respond(c, http.StatusOK, database.Page[Item]{Items: items}, err)
}

// respondFile serves a stored file. Its extension, which came from its bytes, gives the Content-Type.
func (h *handlers) respondFile(c *gin.Context, fileName string, err error) {
	if err == nil {
		err = sendFile(c, h.Files.GetPath(fileName))
	}
	if err != nil {
		abortWithError(c, err)
	}
}

// sendFile replaces gin.Context.File, which answers a lost file with an unlogged plain-text 404.
func sendFile(c *gin.Context, path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	info, err := file.Stat()
	if err == nil {
		c.DataFromReader(http.StatusOK, info.Size(), mime.TypeByExtension(filepath.Ext(path)), file, nil)
	}
	return err
}

// abortWithError sends a refusal as it is. Any other error is attached for the request log, and
// the client gets a fixed message.
func abortWithError(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		_ = c.Error(err)
		refusal = classifyFailure(err)
	}
	c.AbortWithStatusJSON(refusal.HTTPStatus, refusal)
}

func classifyFailure(err error) *apperror.Error {
	switch {
	case database.IsTemporary(err):
		return errUnavailable
	case database.IsUniqueViolation(err):
		return errConcurrentChange
	}
	return errInternal
}
