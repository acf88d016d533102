package post

import (
	"context"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/posting"
	"koyoi.app/server/internal/searchindex"
	"koyoi.app/server/internal/session"
)

const dailyLimit = 20

var errIDConflict = apperror.New(api.ErrorCodeIDConflict, "id belongs to another member's post")

// CreatePost publishes a post. A repeated id returns the stored post, or not_found once that post is deleted.
func (h *Handler) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	creation := request.Body
	body, err := parseBody(creation.Body)
	if err != nil {
		return nil, err
	}
	// The request validator has filled in the schema's defaults.
	post := model.Post{
		ID:            creation.ID,
		AuthorID:      session.GetUserID(ctx),
		Category:      creation.Category,
		Body:          body,
		BackgroundID:  *creation.BackgroundID,
		EventID:       creation.EventID,
		AllowComments: *creation.AllowComments,
		IsAnonymous:   *creation.IsAnonymous,
	}

	err = h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := posting.LockAuthor(tx, post.AuthorID); err != nil {
			return err
		}
		if isRetry, err := checkRetry(tx, post); err != nil || isRetry {
			return err
		}
		if err := checkPublishable(tx, post); err != nil {
			return err
		}
		return insertPost(tx, post, creation.ImageUrls)
	})
	if err != nil {
		return nil, err
	}
	created, err := readPost(ctx, h.DB, post.ID)
	return api.CreatePost201JSONResponse(created), err
}

// checkRetry reports whether the author has already stored a post with this id.
func checkRetry(tx *gorm.DB, post model.Post) (bool, error) {
	var stored model.Post
	result := tx.Select("author_id").Find(&stored, "id = ?", post.ID)
	if result.RowsAffected > 0 && stored.AuthorID != post.AuthorID {
		return false, errIDConflict
	}
	return result.RowsAffected > 0, result.Error
}

func checkPublishable(tx *gorm.DB, post model.Post) error {
	if err := checkBackground(tx, post.AuthorID, post.BackgroundID); err != nil {
		return err
	}
	if err := checkEvent(tx, post.EventID); err != nil {
		return err
	}
	if post.IsAnonymous {
		if err := posting.CheckAnonymousAllowed(tx, post.AuthorID); err != nil {
			return err
		}
	}
	return posting.CheckDailyLimit(tx, "posts", post.AuthorID, dailyLimit)
}

func insertPost(tx *gorm.DB, post model.Post, imageURLs *api.ImageURLs) error {
	if imageURLs != nil {
		if err := attachImages(tx, &post, *imageURLs); err != nil {
			return err
		}
	}
	err := tx.Create(&post).Error
	if database.IsUniqueViolation(err) { // Another member stored the same id after checkRetry.
		return errIDConflict
	}
	if err != nil {
		return err
	}
	return searchindex.Put(tx, post.ID, post.Body)
}
