package post

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/text"
	"koyoi.app/server/internal/upload"
)

const maxBodyLength = 2000

const backgroundAccessSQL = `
	SELECT NOT is_premium OR EXISTS (SELECT FROM entitlements WHERE user_id = ? AND premium AND expires_at > now())
	FROM backgrounds WHERE id = ?`

func parseBody(body string) (string, error) {
	return text.Parse("body", body, 1, maxBodyLength)
}

func checkBackground(tx *gorm.DB, userID uuid.UUID, backgroundID string) error {
	var isAllowed bool
	result := tx.Raw(backgroundAccessSQL, userID, backgroundID).Scan(&isAllowed)
	switch {
	case result.Error != nil:
		return result.Error
	case result.RowsAffected == 0:
		return apperror.Invalid("background_id", "must name a background")
	case !isAllowed:
		return apperror.New(api.ErrorCodePremiumRequired, "background_id needs an active subscription")
	default:
		return nil
	}
}

func checkEvent(tx *gorm.DB, eventID *uuid.UUID) error {
	if eventID == nil {
		return nil
	}
	var count int64
	err := tx.Model(&model.Event{}).Where("id = ? AND starts_at <= now() AND now() < ends_at", eventID).Count(&count).Error
	if err == nil && count == 0 {
		return apperror.Invalid("event_id", "must name an active event")
	}
	return err
}

// attachImages replaces post.Images and discards the uploads that the post no longer uses.
func attachImages(tx *gorm.DB, post *model.Post, urls []string) (err error) {
	target := upload.Target{Purpose: api.MediaPurposePost, ObjectID: post.ID, OwnerID: post.AuthorID, Field: "image_urls"}
	post.Images, err = upload.Attach(tx, target, urls...)
	return err
}
