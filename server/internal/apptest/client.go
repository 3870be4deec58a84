package apptest

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
)

// httpClient has its own transport, because closing any httptest.Server interrupts the default one.
var httpClient = &http.Client{Transport: &http.Transport{}}

// Fields is a JSON object, or the fields of a multipart form.
type Fields = map[string]any

// Client calls the API as User.
type Client struct {
	BaseURL string
	Token   string
	User    account.User

	header http.Header
	t      *testing.T
}

// Response is an answer that conforms to openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	request *http.Request
	t       *testing.T
}

// WithT returns a copy of c that reports failures to a subtest.
func (c *Client) WithT(t *testing.T) *Client {
	client := *c
	client.t = t
	return &client
}

// WithBaseURL returns a copy of c that calls another instance.
func (c *Client) WithBaseURL(baseURL string) *Client {
	client := *c
	client.BaseURL = baseURL
	return &client
}

// WithHeader returns a copy of c that adds a header to each request.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = lo.Assign(c.header, http.Header{http.CanonicalHeaderKey(name): {value}})
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendRequest(http.MethodGet, path, "", nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendRequest(http.MethodDelete, path, "", nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.sendJSON(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.sendJSON(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	return c.sendJSON(http.MethodPatch, path, body)
}

// PostMultipart sends the form of EncodeMultipart.
func (c *Client) PostMultipart(path string, fields Fields) Response {
	contentType, body := EncodeMultipart(fields)
	return c.SendRequest(http.MethodPost, path, contentType, body)
}

// SendRequest sends any body, and fails the test if the response breaks the contract.
func (c *Client) SendRequest(method, path, contentType string, body io.Reader) Response {
	c.t.Helper()
	response, err := c.TryRequest(method, path, contentType, body)
	require.NoError(c.t, err)
	require.NoError(c.t, validateAgainstContract(response), "%s %s answered %d", method, path, response.Status)
	return response
}

// TryRequest returns a transport error and does not check the contract. Any goroutine can call it.
func (c *Client) TryRequest(method, path, contentType string, body io.Reader) (Response, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, body)
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, request: request, t: c.t},
		errors.Join(err, response.Body.Close())
}

func (c *Client) sendJSON(method, path string, value any) Response {
	contentType, body := EncodeJSON(value)
	return c.SendRequest(method, path, contentType, body)
}

// EncodeJSON returns value as a request body.
func EncodeJSON(value any) (contentType string, body *bytes.Buffer) {
	return "application/json", bytes.NewBuffer(lo.Must(json.Marshal(value)))
}

// EncodeMultipart returns fields as a request body. A []byte value becomes a file part.
func EncodeMultipart(fields Fields) (contentType string, body *bytes.Buffer) {
	body = &bytes.Buffer{}
	form := multipart.NewWriter(body)
	for name, value := range fields {
		if content, isFile := value.([]byte); isFile {
			lo.Must(lo.Must(form.CreateFormFile(name, "upload.pdf")).Write(content))
		} else {
			lo.Must0(form.WriteField(name, fmt.Sprint(value)))
		}
	}
	lo.Must0(form.Close())
	return form.FormDataContentType(), body
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireRefusal fails the test unless the status is expectedStatus, and returns the error body.
func (r Response) RequireRefusal(expectedStatus int) apperror.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	var refusal apperror.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	return refusal
}

// Decode fails the test unless response is a success, and returns its JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// DecodeItems is Decode for the items of a list.
func DecodeItems[Item any](response Response) []Item {
	response.t.Helper()
	return Decode[struct{ Items []Item }](response).Items
}
