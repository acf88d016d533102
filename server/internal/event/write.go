package event

import (
	"context"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/text"
	"koyoi.app/server/internal/upload"
)

const (
	maxTitleLength       = 60
	maxDescriptionLength = 1000
	maxHashtagLength     = 30
	minYear              = 2000
	maxYear              = 2999
)

// replaceOnRetry leaves the notice's progress as it is.
var replaceOnRetry = clause.OnConflict{
	Columns:   []clause.Column{{Name: "id"}},
	DoUpdates: clause.AssignmentColumns([]string{"title", "description", "banner_url", "hashtag", "category", "starts_at", "ends_at"}),
}

// CreateEvent implements POST /events.
func (h *Handler) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	body := request.Body
	event := model.Event{
		ID:        uuid.New(),
		Title:     body.Title,
		BannerURL: body.BannerURL,
		Hashtag:   body.Hashtag,
		Category:  body.Category,
		StartsAt:  body.StartsAt,
		EndsAt:    body.EndsAt,
	}
	assignIfSet(&event.ID, body.ID)
	assignIfSet(&event.Description, body.Description)
	if err := cleanEvent(&event); err != nil {
		return nil, err
	}

	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := attachBanner(ctx, tx, event); err != nil {
			return err
		}
		return tx.Clauses(replaceOnRetry).Create(&event).Error
	})
	if err != nil {
		return nil, err
	}
	h.Jobs.Enqueue(NoticeJob)
	return api.CreateEvent201JSONResponse(toAPI(event, time.Now())), nil
}

// UpdateEvent implements PATCH /events/{id}.
func (h *Handler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	var event model.Event
	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&event, "id = ?", request.ID).Error; err != nil {
			return err
		}
		applyUpdate(&event, request.Body)
		if err := cleanEvent(&event); err != nil {
			return err
		}
		if request.Body.BannerURL.IsSpecified() {
			if err := attachBanner(ctx, tx, event); err != nil {
				return err
			}
		}
		return tx.Save(&event).Error
	})
	if err != nil {
		return nil, err
	}
	h.Jobs.Enqueue(NoticeJob)
	return api.UpdateEvent200JSONResponse(toAPI(event, time.Now())), nil
}

func applyUpdate(event *model.Event, update *api.EventUpdate) {
	assignIfSet(&event.Title, update.Title)
	assignIfSet(&event.Description, update.Description)
	assignIfSet(&event.Hashtag, update.Hashtag)
	assignIfSet(&event.Category, update.Category)
	assignIfSet(&event.StartsAt, update.StartsAt)
	assignIfSet(&event.EndsAt, update.EndsAt)
	if update.BannerURL.IsNull() {
		event.BannerURL = nil
	} else if update.BannerURL.IsSpecified() {
		event.BannerURL = new(update.BannerURL.MustGet())
	}
}

func assignIfSet[T any](field, value *T) {
	if value != nil {
		*field = *value
	}
}

// cleanEvent brings the fields into their stored form, or returns an invalid_request error for the first invalid one.
func cleanEvent(event *model.Event) (err error) {
	if event.Title, err = text.Parse("title", event.Title, 1, maxTitleLength); err != nil {
		return err
	}
	if event.Description, err = text.Parse("description", event.Description, 0, maxDescriptionLength); err != nil {
		return err
	}
	hashtag := strings.TrimLeft(text.Clean(event.Hashtag), "#＃")
	if event.Hashtag, err = text.Parse("hashtag", hashtag, 1, maxHashtagLength); err != nil {
		return err
	}

	event.StartsAt = event.StartsAt.UTC().Truncate(time.Microsecond)
	event.EndsAt = event.EndsAt.UTC().Truncate(time.Microsecond)
	switch {
	case strings.ContainsFunc(event.Hashtag, unicode.IsSpace):
		return apperror.Invalid("hashtag", "must not contain whitespace")
	case event.StartsAt.Year() < minYear:
		return apperror.Invalid("starts_at", "must not be before the year 2000")
	case event.EndsAt.Year() > maxYear:
		return apperror.Invalid("ends_at", "must not be after the year 2999")
	case !event.EndsAt.After(event.StartsAt):
		return apperror.Invalid("ends_at", "must be after starts_at")
	default:
		return nil
	}
}

func attachBanner(ctx context.Context, tx *gorm.DB, event model.Event) error {
	target := upload.Target{Purpose: api.MediaPurposeBanner, ObjectID: event.ID, OwnerID: session.GetUserID(ctx), Field: "banner_url"}
	return upload.AttachOptional(tx, target, event.BannerURL)
}
