package router

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

// maxConcurrentPushCount is below the size of the connection pool, so that reads and live updates
// still get a connection while a whole firm releases its month.
const maxConcurrentPushCount = 12

var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

// operationIndex maps a method and Gin route pattern, such as "GET /firms/:id", to its operation.
type operationIndex map[string]*routers.Route

func indexOperations(spec *openapi3.T) operationIndex {
	operations := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			operations[method+" "+ginPathReplacer.Replace(path)] = route
		}
	}
	return operations
}

func (o operationIndex) getRoute(c *gin.Context) *routers.Route {
	return o[c.Request.Method+" "+c.FullPath()]
}

// registerOperations adds every operation of the OpenAPI file to engine.
func registerOperations(engine *gin.Engine, server api.StrictServerInterface, authenticatorByScheme map[string]authenticator) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	operations := indexOperations(spec)
	routes := engine.Group("",
		authenticateRequests(operations, authenticatorByScheme),
		limitOperationBodies(operations),
		limitConcurrentPushes(operations),
		validateRequests(operations),
	)
	handler := api.NewStrictHandlerWithOptions(server, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondRequestError,
		HandlerErrorFunc:         apperror.Respond,
		ResponseErrorHandlerFunc: apperror.Respond,
	})
	api.RegisterHandlersWithOptions(routes, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondRequestError(c, err) },
	})
	return nil
}

func limitConcurrentPushes(operations operationIndex) gin.HandlerFunc {
	limitPush := limitConcurrency(maxConcurrentPushCount)
	return func(c *gin.Context) {
		if operations.getRoute(c).Operation.OperationID == "pushEntries" {
			limitPush(c)
		}
	}
}

// copyContext gives handlers a context that outlives the request. Gin reuses its own, while
// database/sql can still read a query's context from another goroutine.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func respondRequestError(c *gin.Context, err error) {
	apperror.Respond(c, convertRequestError(err))
}
