package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	requestTimeout = 30 * time.Second
	// UploadTimeout is long enough for 10 MB on a slow mobile connection.
	UploadTimeout = 10 * time.Minute
)

// logRequests logs the route pattern and not the URL, whose query can hold personal data.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		attributes := []any{
			"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(), "duration", time.Since(startTime),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			logger.Error("request failed", append(attributes, "error", lastError.Error())...)
		} else {
			logger.Info("request", attributes...)
		}
	}
}

func abortAfterPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
}

func limitRequestDuration(c *gin.Context) {
	timeout := requestTimeout
	if isMultipart(c) {
		timeout = UploadTimeout
	}
	// The context does not bound reading the body. The call fails only without a real connection.
	_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(timeout))
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// removeTemporaryFiles does for c.Request, which is a copy, what net/http does for the original.
func removeTemporaryFiles(c *gin.Context) {
	defer func() {
		if form := c.Request.MultipartForm; form != nil {
			_ = form.RemoveAll()
		}
	}()
	c.Next()
}

func isMultipart(c *gin.Context) bool {
	return c.ContentType() == gin.MIMEMultipartPOSTForm
}
