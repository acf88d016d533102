package apptest

import (
	"slices"
	"strings"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// FindTablesContaining returns the tables with a row whose text holds any of the values. It looks past row security.
func (s *Server) FindTablesContaining(values ...string) []string {
	s.t.Helper()
	var tables, matchingTables []string
	require.NoError(s.t, s.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)

	tx := s.DB.Begin()
	defer tx.Rollback()
	for _, table := range tables {
		content := s.dumpTable(tx, table)
		if slices.ContainsFunc(values, func(value string) bool { return strings.Contains(content, value) }) {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func (s *Server) dumpTable(tx *gorm.DB, table string) (content string) {
	s.t.Helper()
	require.NoError(s.t, tx.Exec("ALTER TABLE "+table+" NO FORCE ROW LEVEL SECURITY").Error)
	require.NoError(s.t, tx.Raw("SELECT coalesce(string_agg(t::text, ' '), '') FROM "+table+" t").Scan(&content).Error)
	return content
}
