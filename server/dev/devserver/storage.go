package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"koyoi.app/server/internal/config"
)

const connectTimeout = 5 * time.Second

// createStorage checks that PostgreSQL and Redis answer, and creates the database and media directory when missing.
func createStorage(ctx context.Context, cfg config.Config) error {
	cluster, databaseName, err := connectToCluster(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer cluster.Close(ctx)
	if err := pingRedis(ctx, cfg.RedisURL); err != nil {
		return err
	}

	var exists bool
	if err := cluster.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&exists); err != nil {
		return err
	}
	if !exists {
		if _, err := cluster.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()); err != nil {
			return fmt.Errorf("create the database of DATABASE_URL: %w", err)
		}
	}
	return os.MkdirAll(cfg.MediaDirectory, 0o750)
}

// deleteStorage removes the database and the media directory of an ephemeral server.
func deleteStorage(ctx context.Context, cfg config.Config) error {
	cluster, databaseName, err := connectToCluster(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer cluster.Close(ctx)
	_, err = cluster.Exec(ctx, "DROP DATABASE "+pgx.Identifier{databaseName}.Sanitize())
	return errors.Join(err, os.RemoveAll(cfg.MediaDirectory))
}

// connectToCluster connects to the maintenance database, because the one in databaseURL may not exist.
func connectToCluster(ctx context.Context, databaseURL string) (cluster *pgx.Conn, databaseName string, err error) {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName, settings.Database = settings.Database, "postgres"
	settings.ConnectTimeout = connectTimeout
	if cluster, err = pgx.ConnectConfig(ctx, settings); err != nil {
		return nil, "", fmt.Errorf("start PostgreSQL or set DATABASE_URL (%w)", err)
	}
	return cluster, databaseName, nil
}

func pingRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("start Redis or set REDIS_URL (%w)", err)
	}
	return nil
}
