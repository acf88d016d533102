package post

import (
	"context"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/postpage"
	"koyoi.app/server/internal/visibility"
)

// Both ways of finding a page read these columns and rows from an index alone.
const (
	selectNamedPosts = `SELECT posts.id, posts.author_id, posts.created_at FROM posts
		WHERE posts.state = 'visible' AND NOT posts.is_anonymous AND ` + postpage.BeforeCursor
	selectFolloweePosts = selectNamedPosts + " AND posts.author_id = followees.followee_id " + postpage.NewestFirst
)

var isAuthorVisible = visibility.UserCondition(postpage.ViewerID, "post_authors")

// scanRecentPosts picks the followees' posts out of everyone's newest, which is cheapest when followees post often. It
// gives up after 20 rows per followee, about the cost of mergeFolloweePosts. IS TRUE makes PostgreSQL hash the followees
// once, where a join would look each row up.
var scanRecentPosts = `
	SELECT posts.id FROM (
		` + selectNamedPosts + ` ` + postpage.NewestFirst + `
		LIMIT (SELECT following_count * 20 FROM users WHERE id = @viewer_id)
	) posts ` + visibility.PostAuthorJoin + `
	WHERE (posts.author_id IN (SELECT followee_id FROM follows WHERE follower_id = @viewer_id)) IS TRUE
		AND ` + isAuthorVisible + ` ` + postpage.NewestFirst + ` ` + postpage.Limit

// rankFollowees looks up each followee's newest post and keeps the followees who can appear on the page. OFFSET 0 keeps
// the sort below the join, so that only those are checked for visibility.
var rankFollowees = `
	SELECT posts.author_id AS followee_id FROM (
		SELECT posts.* FROM follows followees CROSS JOIN LATERAL (` + selectFolloweePosts + ` LIMIT 1) posts
		WHERE followees.follower_id = @viewer_id ` + postpage.NewestFirst + ` OFFSET 0
	) posts ` + visibility.PostAuthorJoin + `
	WHERE ` + isAuthorVisible + ` ` + postpage.NewestFirst + ` ` + postpage.Limit

// mergeFolloweePosts costs one lookup per followee, however old their posts are.
var mergeFolloweePosts = `
	SELECT posts.id FROM (` + rankFollowees + `) followees
	CROSS JOIN LATERAL (` + selectFolloweePosts + ` ` + postpage.Limit + `) posts
	` + postpage.NewestFirst + ` ` + postpage.Limit

var followingFeedQuery = postpage.BuildScanQuery(scanRecentPosts, mergeFolloweePosts)

// ListFollowingFeed lists the named posts of the users whom the caller follows.
func (h *Handler) ListFollowingFeed(
	ctx context.Context, request api.ListFollowingFeedRequestObject,
) (api.ListFollowingFeedResponseObject, error) {
	page, err := postpage.ReadPage(ctx, h.DB, followingFeedQuery, request.Params.Cursor)
	return api.ListFollowingFeed200JSONResponse(page), err
}
