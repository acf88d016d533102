package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/rowsecurity"
	"koyoi.app/server/internal/session"
)

var exportLimit = ratelimit.Rule{Name: "export", Limit: 10, Window: time.Hour, FailsOpen: true}

type exportedPost struct {
	ID            uuid.UUID        `json:"id"`
	Category      api.Category     `json:"category"`
	Body          string           `json:"body"`
	ImageURLs     []string         `json:"image_urls" gorm:"serializer:json"`
	BackgroundID  string           `json:"background_id"`
	EventID       *uuid.UUID       `json:"event_id"`
	AllowComments bool             `json:"allow_comments"`
	IsAnonymous   bool             `json:"is_anonymous"`
	LikeCount     int              `json:"like_count"`
	CommentCount  int              `json:"comment_count"`
	State         api.ContentState `json:"state"`
	CreatedAt     time.Time        `json:"created_at"`
	EditedAt      *time.Time       `json:"edited_at"`
}

type exportedComment struct {
	ID        uuid.UUID        `json:"id"`
	PostID    uuid.UUID        `json:"post_id"`
	Body      string           `json:"body"`
	State     api.ContentState `json:"state"`
	CreatedAt time.Time        `json:"created_at"`
}

// exportData is a member's own writing. It holds nothing by or about other members.
type exportData struct {
	profile  *api.Me
	posts    []exportedPost
	comments []exportedComment
	calendar []api.CalendarEntry
}

// ExportMe reads the rows first, so that a slow download holds no database connection, and then streams the archive.
func (h *Handler) ExportMe(ctx context.Context, _ api.ExportMeRequestObject) (api.ExportMeResponseObject, error) {
	userID := session.GetUserID(ctx)
	if err := h.Limiter.Check(ctx, exportLimit, userID.String()); err != nil {
		return nil, err
	}
	data, err := readExportData(ctx, h.DB.WithContext(ctx), userID)
	if err != nil {
		return nil, fmt.Errorf("read export data: %w", err)
	}
	return archiveResponse{data: data, uploads: h.Uploads}, nil
}

func readExportData(ctx context.Context, db *gorm.DB, userID uuid.UUID) (exportData, error) {
	data := exportData{posts: []exportedPost{}, comments: []exportedComment{}, calendar: []api.CalendarEntry{}}
	var user model.User
	var entries []model.CalendarEntry
	const ownContent = "author_id = ? AND state <> 'deleted'"

	err := errors.Join(
		db.Take(&user, "id = ?", userID).Error,
		db.Table("posts").Select("*, jsonb_path_query_array(images, '$[*].url') AS image_urls").
			Order("created_at, id").Find(&data.posts, ownContent, userID).Error,
		db.Table("comments").Order("created_at, id").Find(&data.comments, ownContent, userID).Error,
		rowsecurity.RunAsOwner(ctx, db, userID, func(tx *gorm.DB) error {
			return tx.Order("date, time, id").Find(&entries, "owner_id = ? AND NOT is_deleted", userID).Error
		}),
	)
	data.profile = user.ToMe()
	for _, entry := range entries {
		data.calendar = append(data.calendar, entry.ToAPI())
	}
	return data, err
}

func (d exportData) listPhotoURLs() []string {
	var urls []string
	if d.profile.AvatarURL != nil {
		urls = append(urls, *d.profile.AvatarURL)
	}
	for _, post := range d.posts {
		urls = append(urls, post.ImageURLs...)
	}
	for _, entry := range d.calendar {
		if entry.PhotoURL != nil {
			urls = append(urls, *entry.PhotoURL)
		}
	}
	return urls
}
