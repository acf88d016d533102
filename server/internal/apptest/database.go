package apptest

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/database"
)

// Tests run as a role without privileges, whatever DATABASE_URL's role is, so that row security applies to them.
var testRole = pgtestdb.Role{Username: "koyoi_test", Password: "koyoi_test"}

const createTestRoleSQL = `DO $$ BEGIN
	PERFORM pg_advisory_xact_lock(hashtext('%[1]s'));
	IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '%[1]s') THEN
		CREATE ROLE %[1]s LOGIN PASSWORD '%[2]s';
	END IF;
	GRANT %[3]s TO %[1]s;
	GRANT %[1]s TO CURRENT_USER;
END $$`

// NewDatabase returns the URL of a migrated database that is dropped when the test passes.
func NewDatabase(t testing.TB) string {
	t.Helper()
	cluster, err := prepareCluster()
	require.NoError(t, err, "tests need PostgreSQL at DATABASE_URL, with a role that has CREATEDB and CREATEROLE")
	return pgtestdb.Custom(t, cluster, migrator{}).URL()
}

var prepareCluster = sync.OnceValues(func() (pgtestdb.Config, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), config.LocalDatabaseURL))
	if err != nil {
		return pgtestdb.Config{}, err
	}
	user, password, _ := strings.Cut(address.User.String(), ":") // pgtestdb puts both into a URL without escaping.
	cluster := pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      address.Hostname(),
		Port:                      cmp.Or(address.Port(), "5432"),
		User:                      user,
		Password:                  password,
		Database:                  "postgres",
		Options:                   address.RawQuery,
		TestRole:                  &testRole,
		ForceTerminateConnections: true,
	}
	pool, err := cluster.Connect()
	if err != nil {
		return pgtestdb.Config{}, err
	}
	defer pool.Close()

	ctx := context.Background()
	if err := database.CreateRoles(ctx, pool); err != nil {
		return pgtestdb.Config{}, err
	}
	_, err = pool.ExecContext(ctx,
		fmt.Sprintf(createTestRoleSQL, testRole.Username, testRole.Password, strings.Join(database.Roles, ", ")))
	return cluster, err
})

// migrator builds the template that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return database.HashMigrations()
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(ctx, template.URL())
}
