package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/client"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/validation"
)

const (
	// 2,000 characters of 32 bytes each fit even when JSON escapes every one of them.
	maxBodyBytes    = 512 << 10
	maxUploadBytes  = 16 << 20
	requestTimeout  = 20 * time.Second
	transferTimeout = 15 * time.Minute
)

// accessByOperation lists the exceptions. Any other operation needs a member, unless the OpenAPI file gives it
// "security: []".
var accessByOperation = map[string]session.Access{
	"getMedia": session.AccessOptional,

	"signOut":               session.AccessAccount,
	"getHandleAvailability": session.AccessAccount,
	"createMe":              session.AccessAccount,
	"deleteMe":              session.AccessAccount,

	"listModerationReports":  session.AccessModerator,
	"listModerationActions":  session.AccessModerator,
	"createModerationAction": session.AccessModerator,
	"createEvent":            session.AccessModerator,
	"updateEvent":            session.AccessModerator,
}

// transferOperations move files, which takes minutes on a slow connection.
var transferOperations = []string{"uploadMedia", "getMedia", "exportMe"}

var loadSpec = sync.OnceValues(api.GetSpec)

func (a *App) registerOperations(server api.StrictServerInterface) error {
	spec, err := loadSpec()
	if err != nil {
		return fmt.Errorf("load the OpenAPI file: %w", err)
	}
	middlewareByOperation := map[string][]echo.MiddlewareFunc{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			middlewareByOperation[operation.OperationID] = []echo.MiddlewareFunc{
				selectBodyLimit(operation.OperationID),
				selectTimeout(operation.OperationID),
				a.selectAuthentication(operation),
				validation.Validate(route),
			}
		}
	}
	api.RegisterHandlersWithOptions(a.Echo, api.NewStrictHandler(server, nil),
		api.RegisterHandlersOptions{OperationMiddlewares: middlewareByOperation})
	return nil
}

func (a *App) selectAuthentication(operation *openapi3.Operation) echo.MiddlewareFunc {
	if operation.Security != nil && len(*operation.Security) == 0 {
		return client.Identify
	}
	return a.Sessions.Require(accessByOperation[operation.OperationID])
}

func selectBodyLimit(operationID string) echo.MiddlewareFunc {
	if operationID == "uploadMedia" {
		return middleware.BodyLimit(maxUploadBytes)
	}
	return middleware.BodyLimit(maxBodyBytes)
}

func selectTimeout(operationID string) echo.MiddlewareFunc {
	if slices.Contains(transferOperations, operationID) {
		return allowSlowTransfer
	}
	return middleware.ContextTimeout(requestTimeout)
}

func allowSlowTransfer(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		deadline := time.Now().Add(transferTimeout)
		controller := http.NewResponseController(c.Response())
		err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline))
		if err != nil && !errors.Is(err, http.ErrNotSupported) { // An in-process request has no connection.
			return err
		}
		ctx, cancel := context.WithDeadline(c.Request().Context(), deadline)
		defer cancel()
		c.SetRequest(c.Request().WithContext(ctx))
		return next(c)
	}
}
