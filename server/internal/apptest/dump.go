package apptest

import (
	"slices"
	"strings"

	"github.com/stretchr/testify/require"
)

const listTablesSQL = `SELECT relname AS name, relforcerowsecurity AS forces_row_security FROM pg_class
	WHERE relkind = 'r' AND relnamespace = CAST('public' AS regnamespace)`

type table struct {
	Name              string
	ForcesRowSecurity bool
}

// FindTablesContaining returns the tables with a row whose text holds any of the values. It looks past row security.
func (s *Server) FindTablesContaining(values ...string) (tableNames []string) {
	s.t.Helper()
	var tables []table
	require.NoError(s.t, s.DB.Raw(listTablesSQL).Scan(&tables).Error)
	for _, table := range tables {
		content := s.dumpTable(table)
		if slices.ContainsFunc(values, func(value string) bool { return strings.Contains(content, value) }) {
			tableNames = append(tableNames, table.Name)
		}
	}
	return tableNames
}

func (s *Server) dumpTable(table table) (content string) {
	s.t.Helper()
	tx := s.DB.Begin()
	defer tx.Rollback()
	if table.ForcesRowSecurity {
		require.NoError(s.t, tx.Exec("ALTER TABLE "+table.Name+" NO FORCE ROW LEVEL SECURITY").Error)
	}
	require.NoError(s.t, tx.Raw("SELECT coalesce(string_agg(t::text, ' '), '') FROM "+table.Name+" t").Scan(&content).Error)
	return content
}
