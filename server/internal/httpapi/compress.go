package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/samber/lo"
)

// A smaller body arrives in one round trip anyway.
const minCompressedBytes = 4096

// CompressJSON wraps a handler. It leaves files alone, so that they keep their Content-Length.
var CompressJSON = lo.Must(gzhttp.NewWrapper(
	gzhttp.ContentTypes([]string{gin.MIMEJSON}), gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed),
))
