package database

import (
	"context"
	"database/sql"
	"fmt"
)

// Roles lists the NOLOGIN roles that migrations grant privileges to.
var Roles = []string{"calendar_user", "moderation_console"}

// Roles belong to the cluster, so migrations of other databases may create or grant the same role concurrently.
const (
	createRoleSQL = `DO $$ BEGIN
		IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '%[1]s') THEN
			CREATE ROLE %[1]s NOLOGIN;
			GRANT %[1]s TO CURRENT_USER;
		END IF;
	EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL; END $$`

	// The role exists without this membership when the owner of another database created it.
	joinRoleSQL = `DO $$ BEGIN
		IF NOT pg_has_role('%[1]s', 'MEMBER') THEN
			GRANT %[1]s TO CURRENT_USER;
		END IF;
	EXCEPTION WHEN unique_violation THEN NULL; END $$`
)

// CreateRoles creates the missing Roles and makes the connected user a member of each. Every statement commits by
// itself, because a migration cannot refer to a role that another open transaction is creating.
func CreateRoles(ctx context.Context, pool *sql.DB) error {
	for _, role := range Roles {
		for _, statement := range []string{createRoleSQL, joinRoleSQL} {
			if _, err := pool.ExecContext(ctx, fmt.Sprintf(statement, role)); err != nil {
				return fmt.Errorf("create or join role %s: %w", role, err)
			}
		}
	}
	return nil
}
