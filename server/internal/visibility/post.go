package visibility

import (
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
)

// FindPost returns a post that matches PostDetailCondition, or a not_found error.
func FindPost(db *gorm.DB, viewerID, postID uuid.UUID) (model.Post, error) {
	var post model.Post
	err := db.Select("posts.*").Joins(PostAuthorJoin).
		Where("posts.id = ?", postID).
		Where(PostDetailCondition("@viewer_id"), sql.Named("viewer_id", viewerID)).
		Take(&post).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return post, apperror.NotFound("post")
	}
	return post, err
}

// LockPost is FindPost that also keeps the post from being edited, hidden or deleted until tx ends.
func LockPost(tx *gorm.DB, viewerID, postID uuid.UUID) (model.Post, error) {
	return FindPost(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: "posts"}}), viewerID, postID)
}
