package app

import (
	"crypto/rand"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/labstack/echo/v5"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/config"
)

var errPanic = errors.New("handler panicked")

func newEcho(cfg config.Config, logger *slog.Logger) *echo.Echo {
	e := echo.NewWithConfig(echo.Config{
		Logger:           logger,
		HTTPErrorHandler: apperror.HandleError,
		IPExtractor:      newIPExtractor(cfg.TrustedProxies),
	})
	e.Use(logRequest, setResponseHeaders, recoverPanic)
	return e
}

// newIPExtractor trusts only the X-Forwarded-For entries that trustedProxies appended.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		network := prefix.Masked().Addr()
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   network.AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), network.BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// logRequest logs the route's pattern and not the URL, which holds ids and search terms. It generates the request id
// itself, so no client can choose what is logged.
func logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		start, requestID := time.Now(), rand.Text()
		c.Response().Header().Set(echo.HeaderXRequestID, requestID)
		if err := next(c); err != nil {
			apperror.HandleError(c, err)
		}
		_, status := echo.ResolveResponseStatus(c.Response(), nil)
		c.Logger().LogAttrs(c.Request().Context(), slog.LevelInfo, "request",
			slog.String("method", c.RouteInfo().Method),
			slog.String("route", c.Path()),
			slog.Int("status", status),
			slog.Int64("duration_us", time.Since(start).Microseconds()),
			slog.String("request_id", requestID))
		return nil
	}
}

// setResponseHeaders keeps responses out of HTTP caches, which sign-out cannot erase. Public media overrides it.
func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// recoverPanic logs the stack without the panic's value, which may hold a member's text.
func recoverPanic(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) (err error) {
		defer func() {
			value := recover()
			if value == http.ErrAbortHandler { //nolint:errorlint // net/http compares the value in the same way.
				panic(value)
			}
			if value != nil {
				c.Logger().Error("handler panicked", "stack", string(debug.Stack()))
				err = errPanic
			}
		}()
		return next(c)
	}
}
