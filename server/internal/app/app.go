// Package app builds the server from its features and runs it.
package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/jobs"
	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/realtime"
	"koyoi.app/server/internal/session"
)

const requestRedisTimeout = 200 * time.Millisecond

// App is one server instance. The exported fields serve the development server and tests.
type App struct {
	Echo     *echo.Echo
	DB       *gorm.DB
	Sessions *session.Manager
	Jobs     *jobs.Queue

	config   config.Config
	services Services
	logger   *slog.Logger
	// requestRedis gives up quickly, so that a frozen Redis does not delay a request.
	requestRedis *redis.Client
	// backgroundRedis keeps the default timeouts and retries, which the worker and subscribers need.
	backgroundRedis *redis.Client
	limiter         *ratelimit.Limiter
	hub             *realtime.Hub
}

// New connects to a migrated database and builds the routes and jobs. It does not need Redis to be up.
func New(ctx context.Context, cfg config.Config, services Services, logger *slog.Logger) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port/database")
	}
	db, err := database.Open(cfg.DatabaseURL, cfg.DatabasePoolSize)
	if err != nil {
		return nil, err
	}

	a := &App{
		Echo:            newEcho(cfg, logger),
		DB:              db,
		Sessions:        session.NewManager(db, cfg.SessionSecret),
		config:          cfg,
		services:        services,
		logger:          logger,
		requestRedis:    newRequestRedis(*redisOptions),
		backgroundRedis: redis.NewClient(redisOptions),
	}
	a.Jobs = jobs.NewQueue(a.requestRedis, cfg.RedisNamespace, logger)
	a.limiter = ratelimit.NewLimiter(a.requestRedis, cfg.RedisNamespace, cfg.SessionSecret)

	if err := a.wireFeatures(ctx); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// Close releases the connections. Call it after Serve has returned.
func (a *App) Close() error {
	return errors.Join(a.requestRedis.Close(), a.backgroundRedis.Close(), database.Close(a.DB))
}

func newRequestRedis(options redis.Options) *redis.Client {
	options.DialTimeout = requestRedisTimeout
	options.ReadTimeout = requestRedisTimeout
	options.WriteTimeout = requestRedisTimeout
	options.PoolTimeout = requestRedisTimeout
	options.MaxRetries = -1
	options.DialerRetries = 1
	return redis.NewClient(&options)
}
