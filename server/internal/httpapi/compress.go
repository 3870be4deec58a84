package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/samber/lo"
)

// CompressJSON wraps a handler. It leaves files alone, so that they keep their Content-Length.
var CompressJSON = lo.Must(gzhttp.NewWrapper(gzhttp.ContentTypes([]string{gin.MIMEJSON}), gzhttp.CompressionLevel(gzip.BestSpeed)))
