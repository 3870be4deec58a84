package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
	"swallowtail/server/internal/filestore"
	"swallowtail/server/internal/userinput"
)

const maxJSONBodyBytes = 1 << 20

// buildValuePastLimit returns nil when schema states no upper limit.
func buildValuePastLimit(schema *openapi3.Schema) any {
	switch {
	case schema.MaxLength != nil:
		return strings.Repeat("a", int(*schema.MaxLength)+1)
	case schema.MaxItems != nil:
		return lo.Times(int(*schema.MaxItems)+1, func(int) any { return buildSample(resolveSchema(schema.Items)) })
	case schema.Max != nil:
		return int(*schema.Max) + 1
	}
	return nil
}

func padFile(content []byte, sizeBytes int) []byte {
	return slices.Concat(content, make([]byte, sizeBytes-len(content)))
}

func TestEveryStringAndArrayInputStatesALimit(t *testing.T) {
	t.Parallel()
	for _, o := range listOperations() {
		for _, input := range o.listInputs() {
			schema := input.schema
			isBoundedByFormat := len(schema.Enum) > 0 || slices.Contains([]string{"uuid", "date", "binary"}, schema.Format)
			if schema.Type.Is(openapi3.TypeArray) || schema.Type.Is(openapi3.TypeString) && !isBoundedByFormat {
				assert.NotNil(t, buildValuePastLimit(schema), "%s: %s", o.OperationID, input.name)
			}
		}
	}
}

func TestValuePastItsLimitIsRefusedNamingTheLimit(t *testing.T) {
	t.Parallel()
	runForOperations(t, operation.hasInputs, func(t *testing.T, server *apptest.Server, o operation) {
		caller, validRequest := prepareAllowedRequest(t, server, o)
		for _, input := range o.listInputs() {
			if value := buildValuePastLimit(input.schema); value != nil {
				limit := max(lo.FromPtr(input.schema.MaxLength), lo.FromPtr(input.schema.MaxItems), uint64(lo.FromPtr(input.schema.Max)))

				response := o.sendRequest(caller, input.setValue(validRequest, value))

				message := response.RequireRefusal(http.StatusUnprocessableEntity).Fields[input.name]
				assert.Contains(t, message, userinput.FormatInteger(int64(limit)), input.name)
			}
		}
	})
}

func TestJSONBodyPastItsLimitIsRefusedWhateverItsContentType(t *testing.T) {
	t.Parallel()
	body := strings.Repeat(" ", maxJSONBodyBytes-1) + "{}"
	runForOperations(t, operation.hasJSONBody, func(t *testing.T, server *apptest.Server, o operation) {
		caller, validRequest := prepareAllowedRequest(t, server, o)
		for _, contentType := range []string{jsonType, multipartType} {
			response := caller.SendRequest(o.method, o.buildPath(validRequest), contentType, strings.NewReader(body))

			assert.Equal(t, "body_too_large", response.RequireRefusal(http.StatusRequestEntityTooLarge).Code)
		}
	})
}

func TestFileAtItsLimitIsAccepted(t *testing.T) {
	t.Parallel()
	runForOperations(t, operation.hasMultipartBody, func(t *testing.T, server *apptest.Server, o operation) {
		caller, validRequest := prepareAllowedRequest(t, server, o)
		file := padFile(validRequest.fields["file"].([]byte), filestore.MaxFileBytes)

		o.sendRequest(caller, validRequest.withField("file", file)).RequireSuccess()
	})
}

func TestFilePastItsLimitIsRefused(t *testing.T) {
	t.Parallel()
	file := padFile(apptest.PDF, filestore.MaxFileBytes+1)
	runForOperations(t, operation.hasMultipartBody, func(t *testing.T, server *apptest.Server, o operation) {
		caller, validRequest := prepareAllowedRequest(t, server, o)

		response := o.sendRequest(caller, validRequest.withField("file", file))

		assert.Equal(t, "file_too_large", response.RequireRefusal(http.StatusRequestEntityTooLarge).Code)
	})
}

func TestUploadOfUnknownLengthIsNotReadToItsEnd(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	contentType, body := apptest.EncodeMultipart(fields{"file": padFile(apptest.PDF, 2*filestore.MaxFileBytes)})
	upload := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/certificate", io.MultiReader(body))
	upload.Header = http.Header{"Content-Type": {contentType}, "Authorization": {"Bearer " + server.Admin.Token}}
	response := httptest.NewRecorder()

	server.App.Router.ServeHTTP(response, upload)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
	assert.Positive(t, body.Len())
}
