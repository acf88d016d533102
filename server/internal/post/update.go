package post

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/posting"
	"koyoi.app/server/internal/searchindex"
	"koyoi.app/server/internal/session"
)

var editableColumns = []string{"category", "body", "images", "background_id", "event_id", "allow_comments"}

// UpdatePost edits the caller's post. It keeps a premium background or an ended event that the post already has.
func (h *Handler) UpdatePost(ctx context.Context, request api.UpdatePostRequestObject) (api.UpdatePostResponseObject, error) {
	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stored, err := lockOwnPost(tx.Where("state <> 'deleted'"), session.GetUserID(ctx), request.ID)
		if err != nil {
			return err
		}
		edited := stored
		if err := applyUpdate(tx, &edited, request.Body); err != nil {
			return err
		}
		return saveEdit(tx, stored, edited)
	})
	if err != nil {
		return nil, err
	}
	post, err := readPost(ctx, h.DB, request.ID)
	return api.UpdatePost200JSONResponse(post), err
}

// lockOwnPost answers for another member's post as for a missing one.
func lockOwnPost(tx *gorm.DB, authorID, postID uuid.UUID) (model.Post, error) {
	var post model.Post
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&post, "id = ? AND author_id = ?", postID, authorID).Error
	return post, err
}

func applyUpdate(tx *gorm.DB, post *model.Post, update *api.PostUpdate) (err error) {
	if update.Category != nil {
		post.Category = *update.Category
	}
	if update.AllowComments != nil {
		post.AllowComments = *update.AllowComments
	}
	if update.Body != nil {
		if post.Body, err = parseBody(*update.Body); err != nil {
			return err
		}
	}
	if update.BackgroundID != nil && *update.BackgroundID != post.BackgroundID {
		post.BackgroundID = *update.BackgroundID
		if err := checkBackground(tx, post.AuthorID, post.BackgroundID); err != nil {
			return err
		}
	}
	if update.ImageUrls != nil {
		if err := attachImages(tx, post, *update.ImageUrls); err != nil {
			return err
		}
	}
	return applyEventID(tx, post, update.EventID)
}

func applyEventID(tx *gorm.DB, post *model.Post, field nullable.Nullable[uuid.UUID]) error {
	if !field.IsSpecified() {
		return nil
	}
	if field.IsNull() {
		post.EventID = nil
		return nil
	}
	eventID := field.MustGet()
	if post.EventID != nil && *post.EventID == eventID {
		return nil
	}
	post.EventID = &eventID
	return checkEvent(tx, post.EventID)
}

func saveEdit(tx *gorm.DB, stored, edited model.Post) error {
	if err := tx.Select(editableColumns).Updates(&edited).Error; err != nil {
		return err
	}
	if !hasContentChanged(stored, edited) {
		return nil
	}
	// Rewriting an old anonymous post would otherwise get around an anonymous ban.
	if edited.IsAnonymous {
		if err := posting.CheckAnonymousAllowed(tx, edited.AuthorID); err != nil {
			return err
		}
	}
	if err := tx.Model(&edited).Update("edited_at", gorm.Expr("clock_timestamp()")).Error; err != nil {
		return err
	}
	return searchindex.Put(tx, edited.ID, edited.Body)
}

// hasContentChanged ignores allow_comments: closing comments must not expose a post that a moderator has cleared to
// automatic hiding, as a new edited_at does.
func hasContentChanged(stored, edited model.Post) bool {
	edited.AllowComments = stored.AllowComments
	return !reflect.DeepEqual(stored, edited)
}
