package router

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

// validateRequests checks parameters and bodies against the OpenAPI file and applies its defaults.
// The generated strict server only decodes them.
func validateRequests(operations operationIndex) gin.HandlerFunc {
	options := &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc}
	options.WithCustomSchemaErrorFunc(formatSchemaError)
	return func(c *gin.Context) {
		if err := validateRequest(c, operations.getRoute(c), *options); err != nil {
			apperror.Respond(c, err)
		}
	}
}

func validateRequest(c *gin.Context, route *routers.Route, options openapi3filter.Options) error {
	body := route.Operation.RequestBody
	if body != nil && body.Value.Content.Get(c.ContentType()) == nil {
		return apperror.New(api.ErrorReasonUnsupportedMediaType, "Content-Type %q is not supported", c.ContentType())
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	request := c.Request
	hasJSONBody := body != nil && c.ContentType() == gin.MIMEJSON
	options.ExcludeRequestBody = hasJSONBody
	if c.ContentType() == "application/octet-stream" {
		// The validator would buffer a body that the handler streams.
		request = c.Request.Clone(c.Request.Context())
		request.Body = http.NoBody
		options.ExcludeRequestBody = true
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParams,
		Route:      route,
		Options:    &options,
	})
	if err == nil && hasJSONBody {
		err = validateJSONBody(c.Request, body.Value.Content.Get(gin.MIMEJSON).Schema)
	}
	if err != nil {
		return convertRequestError(err)
	}
	return nil
}

func convertRequestError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newBodyTooLargeError(sizeError.Limit)
	}
	return apperror.New(api.ErrorReasonInvalidRequest, "%v", err)
}

// formatSchemaError omits the schema and the value, which the default message prints in full.
func formatSchemaError(err *openapi3.SchemaError) string {
	return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
}
