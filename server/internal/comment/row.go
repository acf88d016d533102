package comment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/visibility"
)

// commentRow is a comment with its author's profile.
type commentRow struct {
	model.Comment
	author.Row
	IsPostAuthor bool
}

func selectRows(db *gorm.DB) *gorm.DB {
	return db.Table("comments").
		Select("comments.*, comments.author_id = posts.author_id AS is_post_author, " + author.Columns("comment_authors")).
		Joins("JOIN posts ON posts.id = comments.post_id " + visibility.CommentAuthorJoin)
}

func (row commentRow) toAPI(viewerID uuid.UUID) api.Comment {
	comment := api.Comment{
		ID:           row.ID,
		PostID:       row.PostID,
		Body:         row.Body,
		State:        row.State,
		IsPostAuthor: row.IsPostAuthor,
		IsOwn:        row.AuthorID == viewerID,
		CreatedAt:    row.CreatedAt,
	}
	if !row.IsAnonymous {
		comment.Author = row.ToAuthor()
	}
	return comment
}
