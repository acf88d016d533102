// Package client tells the handlers of public routes where a request comes from.
package client

import (
	"context"
	"net/netip"

	"github.com/labstack/echo/v5"
	"golang.org/x/text/language"

	"koyoi.app/server/internal/api"
)

// A subscriber controls a whole IPv6 prefix of this length.
const ipv6SubscriberBits = 64

var (
	locales       = []api.Locale{api.LocaleEn, api.LocaleJa}
	localeMatcher = language.NewMatcher([]language.Tag{language.English, language.Japanese})
)

type metadata struct {
	ip             string
	acceptLanguage string
}

type metadataKey struct{}

// Identify is middleware that records what GetNetwork and SelectLocale read.
func Identify(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		value := metadata{ip: c.RealIP(), acceptLanguage: request.Header.Get("Accept-Language")}
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), metadataKey{}, value)))
		return next(c)
	}
}

// GetNetwork returns the subject for per-client rate limits: the IPv4 address or the IPv6 prefix.
func GetNetwork(ctx context.Context) string {
	ip := getMetadata(ctx).ip
	if address, err := netip.ParseAddr(ip); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return ip
}

// SelectLocale returns the requested locale, or else the best match for Accept-Language.
func SelectLocale(ctx context.Context, requested *api.Locale) api.Locale {
	if requested != nil && requested.Valid() {
		return *requested
	}
	_, index := language.MatchStrings(localeMatcher, getMetadata(ctx).acceptLanguage)
	return locales[index]
}

func getMetadata(ctx context.Context) metadata {
	value, _ := ctx.Value(metadataKey{}).(metadata)
	return value
}
