package httpapi

import (
	"bytes"
	"mime/multipart"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildFilePart(fileName string) *multipart.FileHeader {
	body := &bytes.Buffer{}
	writer := multipart.NewWriter(body)
	lo.Must(writer.CreateFormFile("file", fileName))
	lo.Must0(writer.Close())
	return lo.Must(multipart.NewReader(body, writer.Boundary()).ReadForm(maxUploadBodyBytes)).File["file"][0]
}

func TestUploadNameIsPercentDecoded(t *testing.T) {
	t.Parallel()
	expectedNames := map[string]string{
		"Amazon%20invoice.pdf":   "Amazon invoice.pdf",
		"%E5%8F%91%E7%A5%A8.pdf": "发票.pdf",
		"50%25%20off.pdf":        "50% off.pdf",
		"50% off.pdf":            "50% off.pdf",
		"a+b.pdf":                "a+b.pdf",
		"..%2Fa.pdf":             "..%2Fa.pdf",
		"a%00.pdf":               "",
		"a%FF.pdf":               "",
	}
	for sentName, expectedName := range expectedNames {
		upload, err := openUpload(t.Context(), buildFilePart(sentName))

		require.NoError(t, err)
		assert.Equal(t, expectedName, upload.Name, "sent name: %s", sentName)
	}
}
