package apptest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"swallowtail/server/internal/account"
	"swallowtail/server/internal/apperror"
)

// Fields is a JSON object, or the fields of a multipart form.
type Fields = map[string]any

// Client calls the API as User.
type Client struct {
	BaseURL string
	Token   string
	User    account.User

	t *testing.T
}

// Response is an answer that conforms to openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// WithT returns a copy of c that reports failures to a subtest.
func (c *Client) WithT(t *testing.T) *Client {
	return &Client{BaseURL: c.BaseURL, Token: c.Token, User: c.User, t: t}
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

// PostMultipart sends a form. A []byte value becomes a file part.
func (c *Client) PostMultipart(path string, fields Fields) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		if content, isFile := value.([]byte); isFile {
			lo.Must(lo.Must(form.CreateFormFile(name, "upload.pdf")).Write(content))
		} else {
			lo.Must0(form.WriteField(name, fmt.Sprint(value)))
		}
	}
	lo.Must0(form.Close())
	return c.SendRequest(http.MethodPost, path, form.FormDataContentType(), &body)
}

// SendRequest sends any body, and fails the test if the response breaks the contract.
func (c *Client) SendRequest(method, path, contentType string, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, body)
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer func() { require.NoError(c.t, httpResponse.Body.Close()) }()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: c.t}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, validateAgainstContract(request, response), "%s %s answered %d", method, path, response.Status)
	return response
}

func (c *Client) sendJSON(method, path string, body any) Response {
	return c.SendRequest(method, path, "application/json", bytes.NewReader(lo.Must(json.Marshal(body))))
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
