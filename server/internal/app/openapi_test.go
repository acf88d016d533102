package app_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

// operation builds requests for one operation of the OpenAPI file, so that a sweep covers a new route by itself.
type operation struct {
	*openapi3.Operation
	method string
	path   string
}

// request is an operation's input. Its parameters fill the path where they can, and the query otherwise.
type request struct {
	operation  operation
	parameters map[string]string
	body       apptest.Object
}

// exampleByName holds the valid values that a schema alone does not suggest.
var exampleByName = map[string]any{"email": "hana@example.com", "ends_at": "2031-01-01T00:00:00Z"}

var exampleByFormat = map[string]any{"date": "2027-02-14", "date-time": "2027-02-14T00:00:00Z"}

func listOperations(t *testing.T) (operations []operation) {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

func listJSONOperations(t *testing.T) []operation {
	t.Helper()
	return slices.DeleteFunc(listOperations(t), func(o operation) bool { return o.getBodySchema() == nil })
}

func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content.Get("application/json") == nil {
		return nil
	}
	return o.RequestBody.Value.Content.Get("application/json").Schema.Value
}

// buildRequest returns a request that passes validation, with only the required values.
func (o operation) buildRequest() request {
	built := request{operation: o, parameters: map[string]string{}}
	for _, parameter := range o.Parameters {
		if parameter.Value.Required {
			built.parameters[parameter.Value.Name] = fmt.Sprint(buildExample(parameter.Value.Name, parameter.Value.Schema.Value))
		}
	}
	if schema := o.getBodySchema(); schema != nil {
		built.body = buildExample("", schema).(apptest.Object)
	}
	return built
}

func buildExample(name string, schema *openapi3.Schema) any {
	switch {
	case exampleByName[name] != nil:
		return exampleByName[name]
	case exampleByFormat[schema.Format] != nil:
		return exampleByFormat[schema.Format]
	case schema.Format == "uuid":
		return uuid.NewString()
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"):
		return 0
	case schema.Type.Is("object"):
		object := apptest.Object{}
		for _, property := range schema.Required {
			object[property] = buildExample(property, schema.Properties[property].Value)
		}
		return object
	default:
		return "example"
	}
}

func (r request) withParameter(name, value string) request {
	r.parameters = maps.Clone(r.parameters)
	r.parameters[name] = value
	return r
}

func (r request) withField(name string, value any) request {
	r.body = maps.Clone(r.body)
	r.body[name] = value
	return r
}

func (r request) buildURL() string {
	path, query := r.operation.path, url.Values{}
	for name, value := range r.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	return path + "?" + query.Encode()
}

func (r request) send(client *apptest.Client) *apptest.Response {
	if r.body == nil {
		return client.SendJSON(r.operation.method, r.buildURL(), nil)
	}
	return client.SendJSON(r.operation.method, r.buildURL(), r.body)
}

func (r request) sendRawBody(client *apptest.Client, contentType, body string) *apptest.Response {
	return client.Send(r.operation.method, r.buildURL(), http.Header{"Content-Type": {contentType}}, []byte(body))
}

// readError returns the zero value for a response that is not an error.
func readError(response *apptest.Response) (apiError api.Error) {
	if response.Status >= http.StatusBadRequest && json.Unmarshal(response.Body, &apiError) != nil {
		apiError.Message = string(response.Body)
	}
	return apiError
}
