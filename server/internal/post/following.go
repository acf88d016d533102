package post

import (
	"context"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/postpage"
	"koyoi.app/server/internal/visibility"
)

// The predicate of the two partial indexes that this feed reads.
const namedBeforeCursor = "posts.state = 'visible' AND NOT posts.is_anonymous AND " + postpage.BeforeCursor

// recentPosts picks the followees' posts out of everyone's newest ones, which is the cheapest way to fill a page when
// followees post often. Its bound costs about as much as postsByFollowee. IS TRUE makes PostgreSQL hash the followees
// once and keep the index order, where a join would look each row up.
const recentPosts = `(
	SELECT posts.* FROM (
		SELECT posts.* FROM posts WHERE ` + namedBeforeCursor + ` ` + postpage.NewestFirst + `
		LIMIT (SELECT following_count * 20 FROM users WHERE id = @viewer_id)
	) posts
	WHERE (posts.author_id IN (SELECT followee_id FROM follows WHERE follower_id = @viewer_id)) IS TRUE
) posts`

var followeePosts = `FROM posts WHERE posts.author_id = followees.followee_id AND ` + namedBeforeCursor + ` ` + postpage.NewestFirst

// postsByFollowee costs one lookup per followee, however old their posts are. A page can only hold posts of the
// followees whose newest posts are the most recent, so it reads on for those alone.
var postsByFollowee = `(
	SELECT posts.* FROM (
		SELECT followees.followee_id FROM follows followees
		JOIN users ON users.id = followees.followee_id
		CROSS JOIN LATERAL (SELECT posts.created_at, posts.id ` + followeePosts + ` LIMIT 1) posts
		WHERE followees.follower_id = @viewer_id AND ` + visibility.UserCondition(postpage.ViewerID, "users") + `
		` + postpage.NewestFirst + ` ` + postpage.Limit + `
	) followees
	CROSS JOIN LATERAL (SELECT posts.* ` + followeePosts + ` ` + postpage.Limit + `) posts
	` + postpage.NewestFirst + ` ` + postpage.Limit + `
) posts`

var followingFeedQuery = postpage.BuildQuery(postsByFollowee, visibility.PostCondition(postpage.ViewerID))

// ListFollowingFeed lists the named posts of the users whom the caller follows.
func (h *Handler) ListFollowingFeed(
	ctx context.Context, request api.ListFollowingFeedRequestObject,
) (api.ListFollowingFeedResponseObject, error) {
	page, err := postpage.ReadPage(ctx, h.DB, followingFeedQuery, request.Params.Cursor)
	return api.ListFollowingFeed200JSONResponse(page), err
}
