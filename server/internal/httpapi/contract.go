package httpapi

import (
	"fmt"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"pagelark/server"
)

const (
	defaultTimeout      = 15 * time.Second
	defaultMaxBodyBytes = 2 << 20
)

// Access says who may call an operation.
type Access string

// The values other than AccessPublic are the names of the contract's security schemes.
const (
	AccessPublic  Access = "public"
	AccessUser    Access = "userToken"
	AccessAccount Access = "accountToken"
)

// Operation is what the contract says about one method and path.
type Operation struct {
	Route        *routers.Route
	Access       Access
	timeout      time.Duration
	maxBodyBytes int64
	// isUpload marks a binary body, which is streamed to the handler and not validated.
	isUpload bool
}

// LoadOperations returns the contract's operations, keyed by "METHOD /path".
var LoadOperations = sync.OnceValues(func() (map[string]Operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.Contract)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	operations := map[string]Operation{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			operation, err := parseOperation(*definition)
			if err != nil {
				return nil, fmt.Errorf("openapi.yaml: %s %s: %w", method, path, err)
			}
			operation.Route.Spec, operation.Route.PathItem = document, item
			operation.Route.Method, operation.Route.Path = method, path
			operations[method+" "+path] = operation
		}
	}
	return operations, nil
})

func parseOperation(definition openapi3.Operation) (Operation, error) {
	access, err := parseAccess(definition.Security)
	if err != nil {
		return Operation{}, err
	}
	// The validator's own security check reads the whole body into memory, so authorize replaces it.
	definition.Security = openapi3.NewSecurityRequirements()
	operation := Operation{
		Route:        &routers.Route{Operation: &definition},
		Access:       access,
		timeout:      defaultTimeout,
		maxBodyBytes: defaultMaxBodyBytes,
		isUpload:     definition.RequestBody != nil && definition.RequestBody.Value.Content[binaryContentType] != nil,
	}
	if seconds, ok := definition.Extensions["x-timeout-seconds"].(float64); ok {
		operation.timeout = time.Duration(seconds) * time.Second
	}
	if byteCount, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		operation.maxBodyBytes = int64(byteCount)
	}
	return operation, nil
}

func parseAccess(security *openapi3.SecurityRequirements) (Access, error) {
	if security != nil && len(*security) == 0 {
		return AccessPublic, nil
	}
	if security != nil && len(*security) == 1 {
		for _, access := range []Access{AccessUser, AccessAccount} {
			if _, ok := (*security)[0][string(access)]; ok {
				return access, nil
			}
		}
	}
	return "", fmt.Errorf("security must be [], %s or %s", AccessUser, AccessAccount)
}
