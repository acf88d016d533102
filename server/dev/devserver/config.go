package main

import (
	"crypto/rand"
	"errors"
	"fmt"
	"maps"
	"net"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/caarlos0/env/v11"

	"koyoi.app/server/internal/config"
)

var defaultVariables = map[string]string{
	"LISTEN_ADDRESS":            ":8080", // Every interface, so that a phone on the same network reaches it.
	"DATABASE_URL":              config.LocalDatabaseURL,
	"REDIS_URL":                 config.LocalRedisURL,
	"MEDIA_DIRECTORY":           filepath.Join("dev", "media"),
	"SESSION_SECRET":            "development-only-session-secret-value",
	"EMAIL_HASH_KEY":            "development-only-email-hash-key-value",
	"SIGN_IN_LIMIT_PER_IP":      "100000",
	"SIGN_IN_LIMIT_PER_ADDRESS": "1000",
	"OPERATOR_NAME":             "Koyoi development server",
	"CONTACT_EMAIL":             "contact@example.com",
	"SMTP_HOST":                 "localhost",
	"SMTP_FROM":                 "signin@example.com",
}

// loadConfig reads the environment over the local defaults.
func loadConfig(isEphemeral bool) (config.Config, error) {
	variables := maps.Clone(defaultVariables)
	maps.Copy(variables, env.ToMap(os.Environ()))

	databaseURL, err := url.Parse(variables["DATABASE_URL"])
	if err != nil || getDatabaseName(databaseURL) == "" {
		return config.Config{}, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	if isEphemeral {
		name := "koyoi_ephemeral_" + strings.ToLower(rand.Text())
		databaseURL.Path = "/" + name
		variables["DATABASE_URL"] = databaseURL.String()
		variables["MEDIA_DIRECTORY"] = filepath.Join(os.TempDir(), name)
	}
	// Servers on different databases must not run each other's jobs.
	if isEphemeral || variables["REDIS_NAMESPACE"] == "" {
		variables["REDIS_NAMESPACE"] = getDatabaseName(databaseURL)
	}
	if variables["PUBLIC_URL"] == "" {
		_, port, err := net.SplitHostPort(variables["LISTEN_ADDRESS"])
		if err != nil {
			return config.Config{}, fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
		}
		variables["PUBLIC_URL"] = "http://localhost:" + port
	}
	return config.Load(variables)
}

func getDatabaseName(databaseURL *url.URL) string {
	return strings.TrimPrefix(databaseURL.Path, "/")
}
