package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/config"
)

func buildRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://localhost/koyoi",
		"REDIS_URL":       "redis://localhost",
		"MEDIA_DIRECTORY": "media",
		"PUBLIC_URL":      "https://api.example.com",
		"SESSION_SECRET":  strings.Repeat("s", 32),
		"EMAIL_HASH_KEY":  strings.Repeat("e", 32),
		"OPERATOR_NAME":   "Example Operator",
		"CONTACT_EMAIL":   "contact@example.com",
		"SMTP_HOST":       "smtp.example.com",
		"SMTP_FROM":       "signin@example.com",
	}
}

func TestDefaultsEncryptMailAndTrustNoProxy(t *testing.T) {
	cfg, err := config.Load(buildRequiredVariables())

	require.NoError(t, err)
	assert.Equal(t, "starttls", cfg.SMTP.Security)
	assert.Empty(t, cfg.TrustedProxies)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range buildRequiredVariables() {
		variables := buildRequiredVariables()
		delete(variables, name)

		_, err := config.Load(variables)

		assert.ErrorContains(t, err, name)
	}
}

func TestUnsafeValueIsNamed(t *testing.T) {
	for _, setting := range []struct{ name, value string }{
		{"SESSION_SECRET", "short"},
		{"EMAIL_HASH_KEY", "short"},
		{"EMAIL_HASH_KEY", buildRequiredVariables()["SESSION_SECRET"]},
		{"PUBLIC_URL", "api.example.com"},
		{"DATABASE_POOL_SIZE", "0"},
	} {
		variables := buildRequiredVariables()
		variables[setting.name] = setting.value

		_, err := config.Load(variables)

		assert.ErrorContains(t, err, setting.name)
	}
}

func TestTrustedProxiesIsACommaSeparatedList(t *testing.T) {
	variables := buildRequiredVariables()
	variables["TRUSTED_PROXIES"] = "10.0.0.0/8,fd00::/8"

	cfg, err := config.Load(variables)

	require.NoError(t, err)
	assert.Len(t, cfg.TrustedProxies, 2)
}
