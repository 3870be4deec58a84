// Package apperror defines the one error type whose message may reach a user.
package apperror

import (
	"errors"
	"net/http"
)

// Error is a refusal with a machine-readable code and a message for the user. It is also the JSON
// body of every error response.
type Error struct {
	HTTPStatus int               `json:"-"`
	Code       string            `json:"code"`
	Message    string            `json:"message"`
	Fields     map[string]string `json:"fields,omitempty"`
	Details    map[string]any    `json:"details,omitempty"`
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// WithDetail returns a copy of e whose Details hold value under key.
func (e *Error) WithDetail(key string, value any) *Error {
	detailed := *e
	detailed.Details = map[string]any{key: value}
	return &detailed
}

// New returns a refusal that is answered with httpStatus.
func New(httpStatus int, code, message string) *Error {
	return &Error{HTTPStatus: httpStatus, Code: code, Message: message}
}

// NewNotFound returns the refusal for a record that is absent or belongs to another customer.
func NewNotFound(message string) *Error {
	return New(http.StatusNotFound, "not_found", message)
}

// NewConflict returns the refusal for a request that the current state does not allow.
func NewConflict(code, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// NewInvalidField returns the refusal for one invalid input field.
func NewInvalidField(field, message string) *Error {
	return NewInvalidFields(message, map[string]string{field: message})
}

// NewInvalidFields returns the refusal for invalid input, with a message for each field name.
func NewInvalidFields(message string, fields map[string]string) *Error {
	refusal := New(http.StatusUnprocessableEntity, "invalid_fields", message)
	refusal.Fields = fields
	return refusal
}

// ErrForbidden refuses an operation that the user's role does not allow.
var ErrForbidden = New(http.StatusForbidden, "forbidden", "Your account isn’t allowed to do this.")

// IsRefusal reports whether err is or wraps an *Error.
func IsRefusal(err error) bool {
	_, isRefusal := errors.AsType[*Error](err)
	return isRefusal
}
