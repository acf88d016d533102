package comment

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/posting"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/text"
	"koyoi.app/server/internal/visibility"
)

const (
	maxBodyLength = 500
	dailyLimit    = 100
)

var (
	// A member whom the post's author has muted gets this same refusal.
	errCommentsClosed = apperror.New(api.ErrorCodeCommentsClosed, "post does not accept comments")
	errIDConflict     = apperror.New(api.ErrorCodeIDConflict, "id belongs to another comment")
)

// CreateComment implements POST /posts/{id}/comments.
func (h *Handler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	body, err := text.Parse("body", request.Body.Body, 1, maxBodyLength)
	if err != nil {
		return nil, err
	}
	comment := model.Comment{ID: request.Body.ID, PostID: request.ID, AuthorID: session.GetUserID(ctx), Body: body}

	var notifications []model.CreatedNotification
	err = h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serializes one member's requests, so a retry sees the original and the daily limit is exact.
		if err := posting.LockAuthor(tx, comment.AuthorID); err != nil {
			return err
		}
		if isRetry, err := checkRetry(tx, comment); err != nil || isRetry {
			return err
		}
		notifications, err = insertComment(tx, comment)
		return err
	})
	if err != nil {
		return nil, err
	}
	h.Notifier.Deliver(notifications)
	h.Publisher.PublishPostCounts(comment.PostID)

	var row commentRow
	if err := selectRows(h.DB.WithContext(ctx)).Where("comments.id = ?", comment.ID).Take(&row).Error; err != nil {
		return nil, fmt.Errorf("read created comment: %w", err)
	}
	return api.CreateComment201JSONResponse(row.toAPI(comment.AuthorID)), nil
}

// checkRetry reports whether the comment is already stored. Its id on any other comment is an id_conflict.
func checkRetry(tx *gorm.DB, comment model.Comment) (bool, error) {
	var stored model.Comment
	err := tx.Take(&stored, "id = ?", comment.ID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return false, nil
	case err != nil:
		return false, fmt.Errorf("find comment by id: %w", err)
	case stored.AuthorID != comment.AuthorID || stored.PostID != comment.PostID:
		return false, errIDConflict
	default:
		return true, nil
	}
}

func insertComment(tx *gorm.DB, comment model.Comment) ([]model.CreatedNotification, error) {
	post, err := visibility.LockPost(tx, comment.AuthorID, comment.PostID)
	if err != nil {
		return nil, err
	}
	if err := checkCommentsAllowed(tx, comment.AuthorID, post.ID); err != nil {
		return nil, err
	}
	comment.IsAnonymous = post.IsAnonymous && post.AuthorID == comment.AuthorID
	if comment.IsAnonymous {
		if err := posting.CheckAnonymousAllowed(tx, comment.AuthorID); err != nil {
			return nil, err
		}
	}
	if err := posting.CheckDailyLimit(tx, "comments", comment.AuthorID, dailyLimit); err != nil {
		return nil, err
	}

	err = tx.Create(&comment).Error
	if database.IsUniqueViolation(err) {
		return nil, errIDConflict
	}
	if err != nil {
		return nil, fmt.Errorf("insert comment: %w", err)
	}
	var notifications []model.CreatedNotification
	err = tx.Raw("SELECT * FROM create_notification('comment', ?, ?, ?, ?)", post.AuthorID, comment.AuthorID, post.ID, comment.ID).
		Scan(&notifications).Error
	return notifications, err
}

func checkCommentsAllowed(tx *gorm.DB, userID, postID uuid.UUID) error {
	var matchCount int64
	err := tx.Model(&model.Post{}).Where("posts.id = ?", postID).
		Where(visibility.CommentsAllowedCondition("@user_id"), sql.Named("user_id", userID)).Count(&matchCount).Error
	if err != nil {
		return fmt.Errorf("check whether comments are allowed: %w", err)
	}
	if matchCount == 0 {
		return errCommentsClosed
	}
	return nil
}
