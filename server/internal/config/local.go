package config

// The addresses that tests and the development server use when DATABASE_URL or REDIS_URL is unset.
const (
	LocalDatabaseURL = "postgres://postgres@localhost:5432/koyoi_dev?sslmode=disable"
	LocalRedisURL    = "redis://localhost:6379/0"
)
