package main

import (
	"database/sql"
	"net/http"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/model"
)

const (
	checkViolation = "23514"

	upsertMemberSQL = `INSERT INTO users (handle, display_name, normalized_display_name, role)
		VALUES (@handle, @handle, lower(@handle), coalesce(@role, 'member'))
		ON CONFLICT (lower(handle)) DO UPDATE SET role = coalesce(@role, users.role) RETURNING *`
)

func registerDevRoutes(instance *app.App, fakes fakes) {
	// The browser preview runs on another origin. Phones need no CORS.
	instance.Echo.Use(middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOrigins:  []string{"*"},
		ExposeHeaders: []string{echo.HeaderRetryAfter},
		MaxAge:        3600,
	}))
	instance.Echo.Use(redirectPasskeyPage)
	instance.Echo.POST("/dev/sessions", func(c *echo.Context) error { return createSession(c, instance) })
	instance.Echo.GET("/dev/mail", func(c *echo.Context) error { return getLatestCode(c, fakes) })
	instance.Echo.GET("/dev/pushes", fakes.push.ListPushes)
	fakes.store.RegisterRoutes(instance.Echo)
}

// createSession signs in as the member with a handle, and creates the member when the handle is new.
func createSession(c *echo.Context, instance *app.App) error {
	var body struct {
		Handle string    `json:"handle"`
		Role   *api.Role `json:"role"`
	}
	if err := echo.BindBody(c, &body); err != nil {
		return err
	}
	ctx := c.Request().Context()

	var user model.User
	err := instance.DB.WithContext(ctx).
		Raw(upsertMemberSQL, sql.Named("handle", body.Handle), sql.Named("role", body.Role)).Scan(&user).Error
	if database.HasSQLState(err, checkViolation) {
		return apperror.New(api.ErrorCodeInvalidRequest, "handle or role is invalid")
	}
	if err != nil {
		return err
	}
	session, err := instance.Sessions.SignIn(ctx, user)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, session)
}

func getLatestCode(c *echo.Context, fakes fakes) error {
	code := fakes.mailer.GetLatestCode(c.QueryParam("email"))
	if code == "" {
		return apperror.NotFound("message")
	}
	return c.JSON(http.StatusOK, map[string]string{"code": code})
}
