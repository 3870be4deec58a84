package httpapi_test

import (
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
)

// input is one value that an operation takes: a field, or an item or property inside one.
type input struct {
	// name is the key of the value's message in a refusal.
	name   string
	schema *openapi3.Schema
	// setValue returns a copy of a request that has value at the input's position.
	setValue func(r request, value any) request
}

func (o operation) hasInputs() bool { return len(o.listInputs()) > 0 }

func (o operation) listInputs() []input {
	schemas := openapi3.Schemas{}
	for _, parameter := range o.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			schemas[parameter.Value.Name] = parameter.Value.Schema
		}
	}
	if o.RequestBody != nil {
		for _, mediaType := range o.RequestBody.Value.Content {
			maps.Copy(schemas, resolveSchema(mediaType.Schema).Properties)
		}
	}
	var inputs []input
	for _, name := range slices.Sorted(maps.Keys(schemas)) {
		setField := func(r request, value any) request { return r.withField(name, value) }
		inputs = append(inputs, expandInput(input{name, resolveSchema(schemas[name]), setField})...)
	}
	return inputs
}

// expandInput returns parent and every input nested in it.
func expandInput(parent input) []input {
	inputs := []input{parent}
	if parent.schema.Items != nil {
		setItem := func(r request, value any) request { return parent.setValue(r, []any{value}) }
		inputs = append(inputs, expandInput(input{parent.name, resolveSchema(parent.schema.Items), setItem})...)
	}
	for name, property := range parent.schema.Properties {
		setProperty := func(r request, value any) request {
			return parent.setValue(r, lo.Assign(buildSampleObject(parent.schema), fields{name: value}))
		}
		inputs = append(inputs, expandInput(input{name, resolveSchema(property), setProperty})...)
	}
	return inputs
}

// resolveSchema removes the one-item allOf that OpenAPI 3.0 needs to describe a reference.
func resolveSchema(reference *openapi3.SchemaRef) *openapi3.Schema {
	if len(reference.Value.AllOf) == 1 {
		return reference.Value.AllOf[0].Value
	}
	return reference.Value
}

// buildSample returns a valid value for an array item or one of its properties.
func buildSample(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		return buildSampleObject(schema)
	case schema.Type.Is(openapi3.TypeString):
		return uuid.NewString()
	}
	return 1
}

func buildSampleObject(schema *openapi3.Schema) fields {
	return lo.MapValues(schema.Properties, func(property *openapi3.SchemaRef, _ string) any {
		return buildSample(resolveSchema(property))
	})
}
