package router_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testserver"
)

// matrix has one row for every route of the server.
var matrix = slices.Concat(publicRows, signInRows, appRows, receiptRows, consoleRows, integrationRows, billingPageRows)

type requestBuilder func(t *testing.T, s session) testserver.Request

type matrixRow struct {
	// route is a method and a Gin route pattern.
	route  string
	policy accessPolicy
	// buildRequest returns a valid request without a credential.
	buildRequest  requestBuilder
	successStatus int
}

// accessPolicy lists the callers that a route accepts and refuses.
type accessPolicy struct {
	// securityScheme is the scheme that the OpenAPI file must name, or empty for a public route.
	securityScheme string
	setCredential  func(request *testserver.Request, credential string)
	accepted       []caller
	refused        []refusal
}

type caller struct {
	name             string
	createCredential func(t *testing.T, s session) string
}

type refusal struct {
	callers []caller
	// checkResponse asserts that the response is the refusal and holds no data.
	checkResponse func(t *testing.T, response testserver.Response)
}

func (row matrixRow) buildRequestAs(t *testing.T, server *testserver.Server, caller caller) testserver.Request {
	t.Helper()
	s := createSession(t, server)
	request := row.buildRequest(t, s)
	row.policy.setCredential(&request, caller.createCredential(t, s))
	return request
}

func TestEveryRouteHasAMatrixRow(t *testing.T) {
	t.Parallel()
	var registeredRoutes, matrixRoutes []string
	for _, route := range testserver.Start(t).Router.ListRoutes() {
		registeredRoutes = append(registeredRoutes, route.Method+" "+route.Path)
	}
	for _, row := range matrix {
		matrixRoutes = append(matrixRoutes, row.route)
	}

	assert.ElementsMatch(t, registeredRoutes, matrixRoutes)
}

func TestEveryOperationHasAMatrixRowWithItsSecurityScheme(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := method + " " + strings.NewReplacer("{", ":", "}", "").Replace(path)
			rowIndex := slices.IndexFunc(matrix, func(row matrixRow) bool { return row.route == route })
			require.NotEqual(t, -1, rowIndex, "operation %s has no matrix row", operation.OperationID)

			requirements := spec.Security
			if operation.Security != nil {
				requirements = *operation.Security
			}
			var schemes []string
			for _, requirement := range requirements {
				schemes = slices.AppendSeq(schemes, maps.Keys(requirement))
			}
			assert.Equal(t, matrix[rowIndex].policy.securityScheme, strings.Join(schemes, ","), operation.OperationID)
		}
	}
}

func TestMatrixAcceptsPermittedCallers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, withObjectStore(t))
	for _, row := range matrix {
		for _, caller := range row.policy.accepted {
			t.Run(row.route+" with "+caller.name, func(t *testing.T) {
				response := server.SendRequest(t, row.buildRequestAs(t, server, caller))

				assert.Equal(t, row.successStatus, response.Status, response.Body)
			})
		}
	}
}

func TestMatrixRefusesOtherCallersAndChangesNothing(t *testing.T) {
	t.Parallel()
	for _, row := range matrix {
		for _, refusal := range row.policy.refused {
			t.Run(row.route, func(t *testing.T) {
				t.Parallel()
				server := testserver.Start(t, withObjectStore(t))
				for _, caller := range refusal.callers {
					t.Run(caller.name, func(t *testing.T) {
						request := row.buildRequestAs(t, server, caller)
						expectedRows := testdb.DumpRows(t, server.DB)

						response := server.SendRequest(t, request)

						refusal.checkResponse(t, response)
						assert.Equal(t, expectedRows, testdb.DumpRows(t, server.DB))
					})
				}
			})
		}
	}
}
