// Package config reads the server's settings from environment variables. docs/deployment.md describes each one.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds every setting.
type Config struct {
	Database

	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL      url.URL        `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	RedisURL       string         `env:"REDIS_URL,notEmpty"`
	RedisNamespace string         `env:"REDIS_NAMESPACE" envDefault:"koyoi"`
	MediaDirectory string         `env:"MEDIA_DIRECTORY,notEmpty"`
	RunsJobs       bool           `env:"RUN_JOBS" envDefault:"true"`

	SessionSecret         string `env:"SESSION_SECRET,notEmpty"`
	EmailHashKey          string `env:"EMAIL_HASH_KEY,notEmpty"`
	SignInLimitPerIP      int    `env:"SIGN_IN_LIMIT_PER_IP" envDefault:"300"`
	SignInLimitPerAddress int    `env:"SIGN_IN_LIMIT_PER_ADDRESS" envDefault:"10"`

	Operator Operator
	SMTP     SMTP
	Push     Push
	Store    Store
}

// Database holds the settings that the administration commands need too.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// Operator identifies who runs the service, for the legal pages.
type Operator struct {
	Name         string `env:"OPERATOR_NAME,notEmpty"`
	ContactEmail string `env:"CONTACT_EMAIL,notEmpty"`
}

// SMTP describes the server that sign-in codes are mailed through.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Load parses and checks the given environment variables.
func Load(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

// LoadDatabase parses the database settings alone.
func LoadDatabase(variables map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: variables})
}

func (c Config) validate() error {
	switch {
	case len(c.SessionSecret) < minSecretLength:
		return fmt.Errorf("SESSION_SECRET must have at least %d characters", minSecretLength)
	case len(c.EmailHashKey) < minSecretLength:
		return fmt.Errorf("EMAIL_HASH_KEY must have at least %d characters", minSecretLength)
	case c.SessionSecret == c.EmailHashKey:
		return errors.New("SESSION_SECRET and EMAIL_HASH_KEY must differ")
	case c.PublicURL.Host == "" || (c.PublicURL.Scheme != "https" && c.PublicURL.Scheme != "http"):
		return errors.New("PUBLIC_URL must be an absolute http or https URL")
	case c.DatabasePoolSize < 1:
		return errors.New("DATABASE_POOL_SIZE must be at least 1")
	default:
		return nil
	}
}
