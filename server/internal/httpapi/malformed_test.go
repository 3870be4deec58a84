package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"swallowtail/server/internal/apptest"
)

// rawText is encoded as it is, where encoding/json would replace invalid UTF-8.
type rawText string

func (r rawText) MarshalJSON() ([]byte, error) { return []byte(`"` + r + `"`), nil }

var (
	valuesOfEveryType = []any{nil, true, 7, "", "text", []any{nil}, fields{"key": 1}, "a\x00b", rawText("a\xff\xfeb")}
	extremeNumbers    = []any{
		0, -1, 0.001, 5e-324, 1e308, 1 << 31, json.Number("9223372036854775807"), json.Number("9223372036854775808"),
		json.Number("1e999"), "NaN", "Infinity",
	}
	extremeValuesByKind = map[string][]any{
		"string":  {" ", "\u200b", "-", `%_\`, `'"?@name $1`, rawText(`\ud800`), strings.Repeat("\ufdfa", 20)},
		"uuid":    {uuid.Nil, uuid.Max, "urn:uuid:" + uuid.Max.String(), "{" + uuid.Max.String() + "}"},
		"date":    {"0000-01-01", "1970-01-01", "9999-12-31", "2027-02-30", "2027-01-07T00:00:00Z", "infinity"},
		"binary":  {[]byte{}, []byte{0}, []byte("<html>")},
		"array":   {[]any{}, []any{[]any{}}},
		"integer": extremeNumbers,
		"number":  extremeNumbers,
	}
)

func listMalformedValues(schema *openapi3.Schema) []any {
	extremeValues, hasFormatValues := extremeValuesByKind[schema.Format]
	if !hasFormatValues && len(schema.Enum) == 0 {
		extremeValues = extremeValuesByKind[schema.Type.Slice()[0]]
	}
	return slices.Concat(valuesOfEveryType, extremeValues)
}

func hasQueryParameter(name string) func(operation) bool {
	return func(o operation) bool { return o.Parameters.GetByInAndName(openapi3.ParameterInQuery, name) != nil }
}

func TestMalformedValueNeverCausesServerError(t *testing.T) {
	t.Parallel()
	for tag := range lo.GroupBy(filterOperations(operation.hasInputs), func(o operation) string { return o.Tags[0] }) {
		t.Run(tag, func(t *testing.T) {
			t.Parallel()
			runForOperations(t, func(o operation) bool { return o.hasInputs() && o.Tags[0] == tag }, assertNoValueCausesServerError)
		})
	}
}

func assertNoValueCausesServerError(t *testing.T, server *apptest.Server, o operation) {
	caller, validRequest := prepareAllowedRequest(t, server, o)
	for _, input := range o.listInputs() {
		for _, value := range listMalformedValues(input.schema) {
			status := o.sendRequest(caller, input.setValue(validRequest, value)).Status

			assert.Less(t, status, http.StatusInternalServerError, "%s = %#v", input.name, value)
			// After a write or at a rate limit, the next value could be refused before it is read.
			if status == http.StatusTooManyRequests || status < http.StatusBadRequest && o.method != http.MethodGet {
				caller, validRequest = prepareAllowedRequest(t, server, o)
			}
		}
	}
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	bodies := []string{"", "{", "[]", `"text"`, "\x00\xff", strings.Repeat("[", 20_000), "--x\r\nContent-Disposition: form-data; name=text\r\n\r\ntruncated"}
	hasBody := func(o operation) bool { return o.RequestBody != nil }
	runForOperations(t, hasBody, func(t *testing.T, server *apptest.Server, o operation) {
		caller, validRequest := prepareAllowedRequest(t, server, o)
		for _, contentType := range []string{jsonType, multipartType, multipartType + "; boundary=x"} {
			for _, body := range bodies {
				response := caller.SendRequest(o.method, o.buildPath(validRequest), contentType, strings.NewReader(body))

				assert.Equal(t, http.StatusBadRequest, response.Status, "%s body %.20q", contentType, body)
			}
		}
	})
}

func TestMalformedOrUnknownPathValueIsRefused(t *testing.T) {
	t.Parallel()
	values := slices.Concat(extremeValuesByKind["uuid"], []any{
		"1", "null", "%", "a\x00b", "\xff", "0000-01-01", "x" + uuid.Max.String() + "x", strings.Repeat("9", 5000),
	})
	hasPathParameter := func(o operation) bool { return pathParameterPattern.MatchString(o.path) }
	runForOperations(t, hasPathParameter, func(t *testing.T, server *apptest.Server, o operation) {
		caller, validRequest := prepareAllowedRequest(t, server, o)
		for index := range validRequest.pathValues {
			for _, value := range values {
				pathValues := slices.Clone(validRequest.pathValues)
				pathValues[index] = value

				response := o.sendRequest(caller, newRequest(validRequest.fields, pathValues...))

				assert.Contains(t, []int{400, 404, 409}, response.Status, "path value %d = %.50q", index, value)
			}
		}
	})
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	cursors := []string{"!", "="}
	for _, value := range []string{"text", "\x00", "\xff", "'", strings.Repeat("9", 40)} {
		for columnCount := 1; columnCount <= 4; columnCount++ {
			values := strings.Join(slices.Repeat([]string{value}, columnCount), "|")
			cursors = append(cursors, base64.RawURLEncoding.EncodeToString([]byte(values)))
		}
	}
	runForOperations(t, hasQueryParameter("cursor"), func(t *testing.T, server *apptest.Server, o operation) {
		caller, validRequest := prepareAllowedRequest(t, server, o)
		for _, cursor := range cursors {
			response := o.sendRequest(caller, validRequest.withField("cursor", cursor))

			assert.Equal(t, "invalid_cursor", response.RequireRefusal(http.StatusBadRequest).Code)
		}
	})
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.RegisterCustomer().CreatePreAlert()

	for _, path := range []string{"/packages", "/customers"} {
		for _, encodedSearch := range []string{"%25", "%25%25%25%25", "_", "____", "%5C"} {
			assert.Empty(t, apptest.DecodeItems[fields](server.Staff.Get(path+"?q="+encodedSearch)), "%s?q=%s", path, encodedSearch)
		}
	}
}

func TestBlankQueryValueIsAbsent(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	customer := server.RegisterCustomer()
	customer.Put(apptest.BuildPackagePath(customer.CreatePreAlert().ID, "/pin"), nil).RequireSuccess()

	assert.Len(t, apptest.DecodeItems[fields](customer.Get("/packages?pinned=&manifestId=&limit=%20")), 1)
}

func TestUndecodableQueryIsRefusedInsteadOfIgnored(t *testing.T) {
	t.Parallel()

	response := apptest.StartServer(t).Staff.Get("/packages?q=100%")

	assert.Equal(t, "malformed_request", response.RequireRefusal(http.StatusBadRequest).Code)
}
