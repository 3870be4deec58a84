package httpapi_test

import (
	"bytes"
	"cmp"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"swallowtail/server/internal/apptest"
)

const (
	jsonType      = "application/json"
	multipartType = "multipart/form-data"
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

type fields = apptest.Fields

// operation is one method of one path of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, path string
}

// request is the input of an operation. Its fields are the body or, without one, the query.
type request struct {
	pathValues []any
	fields     fields
}

func newRequest(fields fields, pathValues ...any) request {
	return request{pathValues: pathValues, fields: fields}
}

func (r request) withField(name string, value any) request {
	return newRequest(lo.Assign(r.fields, fields{name: value}), r.pathValues...)
}

func listOperations() []operation {
	var operations []operation
	for path, item := range apptest.LoadContract().Paths.Map() {
		for method, definition := range item.Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return cmp.Compare(a.OperationID, b.OperationID) })
	return operations
}

func filterOperations(predicate func(operation) bool) []operation {
	return lo.Filter(listOperations(), func(o operation, _ int) bool { return predicate(o) })
}

func (o operation) hasJSONBody() bool      { return o.hasBodyOfType(jsonType) }
func (o operation) hasMultipartBody() bool { return o.hasBodyOfType(multipartType) }

func (o operation) hasBodyOfType(contentType string) bool {
	return o.RequestBody != nil && lo.HasKey(o.RequestBody.Value.Content, contentType)
}

func (o operation) buildPath(r request) string {
	path := o.path
	for index, parameter := range pathParameterPattern.FindAllString(o.path, -1) {
		path = strings.Replace(path, parameter, url.PathEscape(fmt.Sprint(r.pathValues[index])), 1)
	}
	return path
}

func (o operation) sendRequest(client *apptest.Client, r request) apptest.Response {
	path, contentType, body := o.buildPath(r), "", &bytes.Buffer{}
	switch {
	case o.hasJSONBody():
		contentType, body = apptest.EncodeJSON(r.fields)
	case o.hasMultipartBody():
		contentType, body = apptest.EncodeMultipart(r.fields)
	default:
		query := url.Values{}
		for name, value := range r.fields {
			query.Set(name, fmt.Sprint(value))
		}
		path += "?" + query.Encode()
	}
	return client.SendRequest(o.method, path, contentType, body)
}
