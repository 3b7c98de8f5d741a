package router

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
)

// listSchemas returns the referenced schema and every schema nested in it.
func listSchemas(reference *openapi3.SchemaRef) []*openapi3.Schema {
	if reference == nil {
		return nil
	}
	schema := reference.Value
	children := slices.Concat(schema.AllOf, schema.AnyOf, schema.OneOf, slices.Collect(maps.Values(schema.Properties)))
	schemas := []*openapi3.Schema{schema}
	for _, child := range append(children, schema.Items, schema.AdditionalProperties.Schema) {
		schemas = append(schemas, listSchemas(child)...)
	}
	return schemas
}

func TestJSONBodiesUseOnlyWhatTheirValidatorSupports(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	for name, route := range indexOperations(spec) {
		body := route.Operation.RequestBody
		if body == nil || body.Value.Content.Get(gin.MIMEJSON) == nil {
			continue
		}
		assert.True(t, body.Value.Required, name)
		for _, schema := range listSchemas(body.Value.Content.Get(gin.MIMEJSON).Schema) {
			assert.Nil(t, schema.Default, name)
			assert.False(t, schema.ReadOnly, name)
		}
	}
}
