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
	maxJSONBodyBytes = 1 << 20
	requestTimeout   = 30 * time.Second
	// A file somewhat over its limit is read to the end, so that the client, which is still
	// sending, receives the refusal and not a connection reset.
	maxUploadBodyBytes = 16 << 20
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

func limitRequestSizeAndDuration(c *gin.Context) {
	maxBodyBytes, timeout := int64(maxJSONBodyBytes), requestTimeout
	if isMultipart(c) {
		maxBodyBytes, timeout = maxUploadBodyBytes, UploadTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}

func isMultipart(c *gin.Context) bool {
	return c.ContentType() == gin.MIMEMultipartPOSTForm
}
