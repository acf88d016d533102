package searchindex

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/text"
)

const putSQL = `
	INSERT INTO post_search (post_id, created_at, folded_body, tokens)
	SELECT id, created_at, ?, ? FROM posts WHERE id = ?
	ON CONFLICT (post_id) DO UPDATE SET folded_body = excluded.folded_body, tokens = excluded.tokens`

// Put indexes body as the text of a stored post.
func Put(tx *gorm.DB, postID uuid.UUID, body string) error {
	foldedBody := text.Fold(body)
	return tx.Exec(putSQL, foldedBody, database.ToArray(TokenizeBody(foldedBody)), postID).Error
}

// Delete erases the index's copy of a post's text.
func Delete(tx *gorm.DB, postID uuid.UUID) error {
	return tx.Exec("DELETE FROM post_search WHERE post_id = ?", postID).Error
}
