package post

import (
	"context"
	"database/sql"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/postpage"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/visibility"
)

// Each list has a statement of its own, so that its generic plan uses the matching index.
var (
	listCondition = postpage.BeforeCursor + " AND " + visibility.PostCondition(postpage.ViewerID)

	newFeedQuery      = postpage.BuildQuery(listCondition)
	categoryFeedQuery = postpage.BuildQuery("posts.category = @category AND " + listCondition)
	eventPostsQuery   = postpage.BuildQuery("posts.event_id = @event_id AND " + listCondition)
	userPostsQuery    = postpage.BuildQuery("posts.author_id = @user_id AND NOT posts.is_anonymous AND " + listCondition)
	ownPostsQuery     = postpage.BuildQuery(
		"posts.author_id = @viewer_id AND " + postpage.BeforeCursor + " AND " + visibility.PostDetailCondition(postpage.ViewerID))
)

// ListNewFeed lists all posts, or those of one category.
func (h *Handler) ListNewFeed(ctx context.Context, request api.ListNewFeedRequestObject) (api.ListNewFeedResponseObject, error) {
	query := newFeedQuery
	if request.Params.Category != nil {
		query = categoryFeedQuery
	}
	page, err := postpage.ReadPage(ctx, h.DB, query, request.Params.Cursor, sql.Named("category", request.Params.Category))
	return api.ListNewFeed200JSONResponse(page), err
}

// ListUserPosts lists a user's named posts. The caller's own list also has their anonymous and hidden ones.
func (h *Handler) ListUserPosts(
	ctx context.Context, request api.ListUserPostsRequestObject,
) (api.ListUserPostsResponseObject, error) {
	query := userPostsQuery
	if request.ID == session.GetUserID(ctx) {
		query = ownPostsQuery
	}
	page, err := postpage.ReadPage(ctx, h.DB, query, request.Params.Cursor, sql.Named("user_id", request.ID))
	return api.ListUserPosts200JSONResponse(page), err
}

// ListEventPosts lists the posts attached to an event.
func (h *Handler) ListEventPosts(
	ctx context.Context, request api.ListEventPostsRequestObject,
) (api.ListEventPostsResponseObject, error) {
	page, err := postpage.ReadPage(ctx, h.DB, eventPostsQuery, request.Params.Cursor, sql.Named("event_id", request.ID))
	return api.ListEventPosts200JSONResponse(page), err
}
