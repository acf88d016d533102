// Package search finds posts by substring and users by prefix.
package search

import (
	"gorm.io/gorm"

	"koyoi.app/server/internal/text"
)

const (
	minQueryLength = 2
	maxQueryLength = 100
)

// Handler implements the operations tagged "search".
type Handler struct {
	DB *gorm.DB
}

// parseQuery checks the length of the query as typed, and returns its folded form.
func parseQuery(query string) (string, error) {
	query, err := text.Parse("q", query, minQueryLength, maxQueryLength)
	return text.Fold(query), err
}
