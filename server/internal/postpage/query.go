// Package postpage reads posts as one viewer sees them, with everything that a card shows, in one SQL statement.
package postpage

import (
	"fmt"

	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/visibility"
)

// SQL text for building queries. ReadPage binds the three parameters that it names.
const (
	// ViewerID is the caller's id.
	ViewerID = "@viewer_id"
	// Cursor is the row value that every (created_at, id) of the page is less than.
	Cursor = "(@cursor_created_at, @cursor_id)"
	// BeforeCursor is a row comparison, the only form that a generic plan turns into an index bound.
	BeforeCursor = "(posts.created_at, posts.id) < " + Cursor
	// NewestFirst is the order of every list.
	NewestFirst = "ORDER BY posts.created_at DESC, posts.id DESC"
)

// Limit is a literal, so that a generic plan knows that few rows are needed.
var Limit = fmt.Sprint("LIMIT ", pagination.QueryLimit)

const (
	eventTitle = "CASE WHEN posts.event_id IS NOT NULL THEN (SELECT title FROM events WHERE events.id = posts.event_id) END"
	// With EXISTS, PostgreSQL would load every like that the viewer has ever given into a hash table.
	isLiked = `posts.like_count > 0
		AND (SELECT true FROM likes WHERE likes.user_id = @viewer_id AND likes.post_id = posts.id) IS NOT NULL`
)

// scanPost lists its destinations in the same order.
var columns = `posts.id, posts.category, posts.body, nullif(posts.images, '[]'), posts.background_id,
	posts.event_id, ` + eventTitle + `, ` + visibility.CommentsAllowedCondition(ViewerID) + `,
	posts.like_count, posts.comment_count, posts.state, posts.is_anonymous,
	` + isLiked + `, posts.author_id = @viewer_id, posts.created_at, posts.edited_at, ` + author.Columns("post_authors")

// BuildQuery returns the SQL for the newest posts that match condition, which must apply the visibility rule.
func BuildQuery(condition string) string {
	return "SELECT " + columns + " FROM posts " + visibility.PostAuthorJoin + " WHERE " + condition + " " + NewestFirst + " " + Limit
}

// BuildScanQuery returns the SQL for the posts whose ids scan selects, or those of fallback when scan does not fill a
// page. Both must apply the visibility rule, NewestFirst and Limit. coalesce runs fallback only when it is needed.
func BuildScanQuery(scan, fallback string) string {
	return BuildQuery(fmt.Sprintf(
		"posts.id = ANY (coalesce((SELECT array_agg(id) FROM (%s) scanned (id) HAVING count(*) = %d), ARRAY(%s)))",
		scan, pagination.QueryLimit, fallback))
}
