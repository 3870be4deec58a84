package httpapi

import (
	"encoding/json"
	"errors"
	"maps"
	"net/http"
	"net/url"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"swallowtail/server/internal/apperror"
	"swallowtail/server/internal/userinput"
)

const maxJSONBodyBytes = 1 << 20

var (
	errNotFound     = apperror.NewNotFound("We couldn’t find that.")
	errMalformed    = apperror.New(http.StatusBadRequest, "malformed_request", "We couldn’t read this request. Check what you entered.")
	errBodyTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", "This request is larger than 1 MB.")
)

// Each bind function returns validated input, or answers the request with a refusal and returns false.

func bindJSON[Input any](c *gin.Context) (Input, bool) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes)
	return bindInput[Input](c, binding.JSON)
}

func bindQuery[Input any](c *gin.Context) (Input, bool) {
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		abortWithError(c, errMalformed)
		return lo.Empty[Input](), false
	}
	deleteBlankValues(query)
	c.Request.URL.RawQuery = query.Encode()
	return bindInput[Input](c, binding.Query)
}

// deleteBlankValues makes a blank field absent. Gin would bind it as 0 or false.
func deleteBlankValues(valuesByName url.Values) {
	maps.DeleteFunc(valuesByName, func(_ string, values []string) bool { return strings.TrimSpace(values[0]) == "" })
}

func bindInput[Input any](c *gin.Context, source binding.Binding) (Input, bool) {
	var input Input
	if err := c.ShouldBindWith(&input, source); err != nil {
		abortWithError(c, describeBindError(err))
	} else if err := userinput.Validate(&input); err != nil {
		abortWithError(c, err)
	}
	return input, !c.IsAborted()
}

func describeBindError(err error) *apperror.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apperror.NewInvalidField(lo.LastOrEmpty(strings.Split(typeError.Field, ".")), userinput.InvalidValueMessage)
	}
	return errMalformed
}

// validatePathIDs answers 404 for an id parameter that is not a UUID, so handlers can assume one.
func validatePathIDs(c *gin.Context) {
	for _, parameter := range c.Params {
		isID := parameter.Key == "id" || strings.HasSuffix(parameter.Key, "Id")
		if isID && uuid.Validate(parameter.Value) != nil || !userinput.IsStorable(parameter.Value) {
			abortWithError(c, errNotFound)
			return
		}
	}
}

func getPathID(c *gin.Context) uuid.UUID {
	return getNamedPathID(c, "id")
}

func getNamedPathID(c *gin.Context, name string) uuid.UUID {
	return uuid.MustParse(c.Param(name))
}
