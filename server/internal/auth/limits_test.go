package auth_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
)

func allowOnePerAddress(cfg *config.Config, _ *app.Services) { cfg.SignInLimitPerAddress = 1 }

func allowOnePerIP(cfg *config.Config, _ *app.Services) { cfg.SignInLimitPerIP = 1 }

func trustLoopback(cfg *config.Config, _ *app.Services) {
	cfg.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
}

func startForwardedFor(server *apptest.Server, forwardedFor string) *apptest.Response {
	header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {forwardedFor}}
	return server.Guest.Send(http.MethodPost, "/auth/start", header, fmt.Appendf(nil, `{"email": %q}`, email))
}

func TestStartsAreLimitedPerAddressAcrossInstances(t *testing.T) {
	server := apptest.New(t, allowOnePerAddress)
	server.RequestCode(email)

	response := server.NewInstance().Guest.Post("/auth/start", api.SignInStart{Email: "HANA@example.com"})

	response.RequireError(api.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestAttemptsAreLimitedPerAddress(t *testing.T) {
	server := apptest.New(t, allowOnePerAddress)

	responses := apptest.SendConcurrently(6, func(int) *apptest.Response { return server.SendCode(email, wrongCode) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 1}, apptest.CountStatuses(responses))
}

func TestAttemptsAreLimitedPerIP(t *testing.T) {
	server := apptest.New(t, allowOnePerIP)

	responses := apptest.SendConcurrently(6, func(index int) *apptest.Response {
		return server.SendCode(fmt.Sprintf("member%d@example.com", index), wrongCode)
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 1}, apptest.CountStatuses(responses))
}

func TestForwardedForIsIgnoredByDefault(t *testing.T) {
	server := apptest.New(t, allowOnePerIP)

	startForwardedFor(server, "192.0.2.1").RequireSuccess()
	startForwardedFor(server, "192.0.2.2").RequireError(api.ErrorCodeRateLimited)
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	server := apptest.New(t, allowOnePerIP, trustLoopback)

	startForwardedFor(server, "192.0.2.1").RequireSuccess()
	startForwardedFor(server, "192.0.2.2").RequireSuccess()
}

func TestOneIPv6PrefixSharesALimit(t *testing.T) {
	server := apptest.New(t, allowOnePerIP, trustLoopback)

	startForwardedFor(server, "2001:db8::1").RequireSuccess()
	startForwardedFor(server, "2001:db8::2").RequireError(api.ErrorCodeRateLimited)
}

func TestSignInIsUnavailableWhileItCannotBeLimited(t *testing.T) {
	server := apptest.New(t, apptest.WithRedisOutage(t))

	server.Guest.Post("/auth/start", api.SignInStart{Email: email}).RequireError(api.ErrorCodeServiceUnavailable)
}
