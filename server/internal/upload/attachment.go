package upload

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
)

// Target is the object that uploads are attached to.
type Target struct {
	Purpose api.MediaPurpose
	// ObjectID is the id of the post, user, event or calendar entry.
	ObjectID uuid.UUID
	// OwnerID is the caller, who must own each newly attached upload.
	OwnerID uuid.UUID
	// Field is the request field that an error names.
	Field string
}

// Attach makes urls the target's complete set of images and discards its other uploads. It returns the images in the
// order of urls, or an invalid_request error after which the caller must roll tx back.
func Attach(tx *gorm.DB, target Target, urls ...string) ([]api.Image, error) {
	images := make([]api.Image, 0, len(urls))
	names := make([]string, 0, len(urls))
	for _, url := range urls {
		upload, err := claimUpload(tx, target, url)
		if err != nil {
			return nil, err
		}
		images = append(images, toImage(upload))
		names = append(names, upload.Name)
	}

	replaced := tx.Where(target.buildAttachedCondition())
	if len(names) > 0 {
		replaced = replaced.Where("name NOT IN ?", names)
	}
	return images, discard(replaced)
}

// AttachOptional is Attach for an object with at most one image. A nil url removes the image.
func AttachOptional(tx *gorm.DB, target Target, url *string) error {
	var urls []string
	if url != nil {
		urls = []string{*url}
	}
	_, err := Attach(tx, target, urls...)
	return err
}

// DiscardOwned discards a user's uploads, except the banners that events still show.
func DiscardOwned(tx *gorm.DB, ownerID uuid.UUID) error {
	return discard(tx.Where("owner_id = ? AND (purpose <> 'banner' OR attached_to IS NULL)", ownerID))
}

// DiscardUnattached discards the uploads that no object has used within seven days.
func DiscardUnattached(db *gorm.DB) error {
	return discard(db.Where("attached_to IS NULL AND created_at < now() - interval '7 days'"))
}

func discard(query *gorm.DB) error {
	return query.Model(&model.Upload{}).Update("is_discarded", true).Error
}

func claimUpload(tx *gorm.DB, target Target, url string) (model.Upload, error) {
	var upload model.Upload
	if name, ok := parseURL(url); ok {
		result := tx.Model(&upload).Clauses(clause.Returning{}).
			Where("name = ? AND purpose = ? AND NOT is_discarded", name, target.Purpose).
			Where("attached_to IS NULL AND owner_id = ? OR ?", target.OwnerID, target.buildAttachedCondition()).
			Update("attached_to", target.ObjectID)
		if result.Error != nil || result.RowsAffected == 1 {
			return upload, result.Error
		}
	}
	return upload, apperror.Invalid(target.Field, fmt.Sprintf("must name an unused %s upload of the caller", target.Purpose))
}

// buildAttachedCondition matches the target's current uploads. Clients choose object ids, so the purpose and the owner
// are part of the key. A banner has no such owner: any moderator may edit an event.
func (t Target) buildAttachedCondition() clause.Expr {
	return gorm.Expr("(attached_to = ? AND purpose = ? AND (owner_id = ? OR purpose = 'banner'))", t.ObjectID, t.Purpose, t.OwnerID)
}
