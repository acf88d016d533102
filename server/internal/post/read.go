package post

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/postpage"
	"koyoi.app/server/internal/visibility"
)

var detailQuery = postpage.BuildQuery("posts.id = @post_id AND " + visibility.PostDetailCondition(postpage.ViewerID))

// GetPost returns one post.
func (h *Handler) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := readPost(ctx, h.DB, request.ID)
	return api.GetPost200JSONResponse(post), err
}

func readPost(ctx context.Context, db *gorm.DB, postID uuid.UUID) (api.Post, error) {
	return postpage.ReadOne(ctx, db, detailQuery, sql.Named("post_id", postID))
}
