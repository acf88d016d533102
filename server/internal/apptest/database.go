package apptest

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/database"
)

// Tests run as a role without privileges, whatever DATABASE_URL's role is, so that row security applies to them. The
// role's password is its name.
const testRole = "koyoi_test"

const createTestRoleSQL = `DO $$ BEGIN
	IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '%[1]s') THEN
		CREATE ROLE %[1]s LOGIN PASSWORD '%[1]s';
	END IF;
	GRANT %[2]s TO %[1]s;
	GRANT %[1]s TO CURRENT_USER;
END $$`

// NewDatabase returns the URL of a migrated database that is dropped when the test ends.
func NewDatabase(t testing.TB) string {
	t.Helper()
	template, err := getTemplate()
	require.NoError(t, err, "tests need PostgreSQL at DATABASE_URL, with a role that has CREATEDB and CREATEROLE")

	name := "koyoi_test_" + strings.ToLower(rand.Text())
	require.NoError(t, template.cluster.exec("CREATE DATABASE %s OWNER %s TEMPLATE %s", name, testRole, template.name))
	t.Cleanup(func() { require.NoError(t, template.cluster.exec("DROP DATABASE %s", name)) })
	return template.cluster.buildTestURL(name)
}

// cluster is the PostgreSQL server at DATABASE_URL. pgtestdb does the same job as this file, but needs a superuser.
type cluster struct {
	address url.URL
	pool    *sql.DB
}

func (c cluster) exec(format string, identifiers ...any) error {
	_, err := c.pool.ExecContext(context.Background(), fmt.Sprintf(format, identifiers...))
	return err
}

func (c cluster) buildTestURL(databaseName string) string {
	c.address.User, c.address.Path = url.UserPassword(testRole, testRole), databaseName
	return c.address.String()
}

// template is a migrated database that each test clones.
type template struct {
	cluster cluster
	name    string
}

var getTemplate = sync.OnceValues(func() (template, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), config.LocalDatabaseURL))
	if err != nil {
		return template{}, err
	}
	address.Path = "postgres"
	pool, err := sql.Open("pgx", address.String())
	if err != nil {
		return template{}, err
	}
	migrationsHash, err := database.HashMigrations()
	if err != nil {
		return template{}, err
	}
	result := template{cluster: cluster{address: *address, pool: pool}, name: "koyoi_template_" + migrationsHash[:16]}
	return result, result.createIfMissing(context.Background())
})

// createIfMissing holds a lock, because each package's tests run in a process of their own.
func (t template) createIfMissing(ctx context.Context) error {
	lock, err := t.cluster.pool.BeginTx(ctx, nil)
	if err != nil {
		return err
	}
	defer func() { _ = lock.Rollback() }()
	if _, err := lock.ExecContext(ctx, "SELECT pg_advisory_xact_lock(hashtext($1))", testRole); err != nil {
		return err
	}
	if err := database.CreateRoles(ctx, t.cluster.pool); err != nil {
		return err
	}
	if err := t.cluster.exec(createTestRoleSQL, testRole, strings.Join(database.Roles, ", ")); err != nil {
		return err
	}
	var exists bool
	err = lock.QueryRowContext(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", t.name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	return t.create(ctx)
}

// create migrates under a temporary name, so that an interrupted run leaves no incomplete template.
func (t template) create(ctx context.Context) error {
	const temporaryName = "koyoi_template_incomplete"
	if err := t.cluster.exec("DROP DATABASE IF EXISTS %s", temporaryName); err != nil {
		return err
	}
	if err := t.cluster.exec("CREATE DATABASE %s OWNER %s ENCODING 'UTF8' TEMPLATE template0", temporaryName, testRole); err != nil {
		return err
	}
	if err := database.Migrate(ctx, t.cluster.buildTestURL(temporaryName)); err != nil {
		return err
	}
	return t.cluster.exec("ALTER DATABASE %s RENAME TO %s", temporaryName, t.name)
}
