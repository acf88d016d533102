package database

import (
	"context"
	"database/sql"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

// Migrations holds the schema as goose files under migrations/.
//
//go:embed migrations/*.sql
var Migrations embed.FS

// Migrate creates the roles and applies pending migrations. Several processes may call it at once.
func Migrate(ctx context.Context, url string) error {
	pool, err := openPool(url, nil)
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := pool.PingContext(ctx); err != nil {
		return fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	if err := CreateRoles(ctx, pool); err != nil {
		return err
	}
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckMigrated returns an error when a migration has not been applied.
func CheckMigrated(ctx context.Context, url string) error {
	pool, err := openPool(url, nil)
	if err != nil {
		return err
	}
	defer pool.Close()

	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read the schema version at DATABASE_URL: %w", err)
	}
	if hasPending {
		return errors.New("the database at DATABASE_URL has pending migrations; run the migrate command")
	}
	return nil
}

func newMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	files, err := fs.Sub(Migrations, "migrations")
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, files, goose.WithSessionLocker(locker))
}
