package router

import (
	"bytes"
	"fmt"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
)

// validatedBody gives the generated server the value that was validated. A second,
// case-insensitive decode could bind properties that were not.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any {
	return b.value
}

// validateJSONBody checks a required JSON body against schema. ValidateRequest takes several times
// as long, because it copies and revisits each oneOf value for `default` and `readOnly`, which no
// body schema uses.
func validateJSONBody(request *http.Request, schema *openapi3.SchemaRef) error {
	data, err := io.ReadAll(request.Body)
	if err != nil {
		return fmt.Errorf("read request body: %w", err)
	}
	value, err := openapi3filter.JSONBodyDecoder(bytes.NewReader(data), request.Header, schema, nil)
	if err != nil {
		return fmt.Errorf("decode request body: %w", err)
	}
	if err := schema.Value.VisitJSON(value, openapi3.SetSchemaErrorMessageCustomizer(formatSchemaError)); err != nil {
		return fmt.Errorf("request body does not match its schema: %w", err)
	}
	request.Body = validatedBody{ReadCloser: io.NopCloser(bytes.NewReader(data)), value: value}
	return nil
}
