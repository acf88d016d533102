// Package postpage reads posts as one viewer sees them, with everything that a card shows, in one SQL statement.
package postpage

import (
	"fmt"

	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/visibility"
)

// SQL text for the queries that ReadPage and ReadOne run. ReadPage binds the three parameters that it names.
const (
	// ViewerID is the caller's id.
	ViewerID = "@viewer_id"
	// Cursor is the row value that every (created_at, id) of the page is less than.
	Cursor = "(@cursor_created_at, @cursor_id)"
	// BeforeCursor is written as a row comparison, the only form that a generic plan turns into an index bound.
	BeforeCursor = "(posts.created_at, posts.id) < " + Cursor
	// NewestFirst is the order of every list.
	NewestFirst = "ORDER BY posts.created_at DESC, posts.id DESC"
)

// Limit is a literal, so that a generic plan knows that few rows are needed.
var Limit = fmt.Sprint("LIMIT ", pagination.QueryLimit)

// scanPost lists its destinations in the same order.
var columns = `posts.id, posts.category, posts.body, nullif(posts.images, '[]') AS images, posts.background_id,
	posts.event_id, (SELECT title FROM events WHERE events.id = posts.event_id) AS event_title,
	` + visibility.CommentsAllowedCondition(ViewerID) + ` AS allow_comments,
	posts.like_count, posts.comment_count, posts.state, posts.is_anonymous,
	EXISTS (SELECT FROM likes WHERE likes.user_id = @viewer_id AND likes.post_id = posts.id) AS is_liked,
	posts.author_id = @viewer_id AS is_own, posts.created_at, posts.edited_at, ` + author.Columns("post_authors")

// BuildQuery returns the SQL for the newest rows of source that match condition. The source is the posts table or a
// subquery with its name and columns, and the condition must include one of the visibility package's post conditions.
func BuildQuery(source, condition string) string {
	return "SELECT " + columns + " FROM " + source + " " + visibility.PostAuthorJoin +
		" WHERE " + condition + " " + NewestFirst + " " + Limit
}
