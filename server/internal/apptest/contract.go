package apptest

import (
	"context"
	"net/http"
	"path/filepath"
	"runtime"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"
)

// LoadContract returns openapi.yaml, validated.
var LoadContract = sync.OnceValue(func() *openapi3.T {
	_, sourcePath, _, _ := runtime.Caller(0)
	contract := lo.Must(openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "../../openapi.yaml")))
	lo.Must0(contract.Validate(context.Background()))
	return contract
})

var loadContractRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(gorillamux.NewRouter(LoadContract()))
})

func validateAgainstContract(response Response) error {
	request := response.request
	route, pathParameters, err := loadContractRouter().FindRoute(request)
	if err != nil {
		return err
	}
	isFile := response.Status == http.StatusOK && !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: isFile},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
