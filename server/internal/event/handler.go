// Package event lists and edits events, and notifies every member when one starts.
package event

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/jobs"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/session"
)

var statusConditions = map[api.EventStatus]string{
	api.EventStatusUpcoming: "starts_at > @now",
	api.EventStatusActive:   "starts_at <= @now AND ends_at > @now",
	api.EventStatusPast:     "ends_at <= @now",
}

// Handler implements the event operations.
type Handler struct {
	DB   *gorm.DB
	Jobs *jobs.Queue
}

// ListEvents implements GET /events.
func (h *Handler) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	cursor, err := pagination.ParseNewestFirst(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	now := time.Now()
	query := h.selectVisibleEvents(ctx, now).Where("(starts_at, id) < (?, ?)", cursor.CreatedAt, cursor.ID)
	if status := request.Params.Status; status != nil {
		query = query.Where(statusConditions[*status], map[string]any{"now": now})
	}
	var events []model.Event
	if err := query.Order("starts_at DESC, id DESC").Limit(pagination.QueryLimit).Find(&events).Error; err != nil {
		return nil, fmt.Errorf("list events: %w", err)
	}

	events, nextCursor := pagination.CutPage(events, func(event model.Event) pagination.Cursor {
		return pagination.Cursor{CreatedAt: event.StartsAt, ID: event.ID}
	})
	items := make([]api.Event, len(events))
	for index, event := range events {
		items[index] = toAPI(event, now)
	}
	return api.ListEvents200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetEvent implements GET /events/{id}.
func (h *Handler) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	now := time.Now()
	var event model.Event
	if err := h.selectVisibleEvents(ctx, now).Take(&event, "id = ?", request.ID).Error; err != nil {
		return nil, fmt.Errorf("find event: %w", err)
	}
	return api.GetEvent200JSONResponse(toAPI(event, now)), nil
}

// selectVisibleEvents leaves out upcoming events unless the caller is a moderator.
func (h *Handler) selectVisibleEvents(ctx context.Context, now time.Time) *gorm.DB {
	if session.GetCaller(ctx).IsModerator {
		return h.DB.WithContext(ctx)
	}
	return h.DB.WithContext(ctx).Where("starts_at <= ?", now)
}

func toAPI(event model.Event, now time.Time) api.Event {
	return api.Event{
		ID:          event.ID,
		Title:       event.Title,
		Description: event.Description,
		BannerURL:   event.BannerURL,
		Hashtag:     event.Hashtag,
		Category:    event.Category,
		Status:      getStatus(event, now),
		StartsAt:    event.StartsAt,
		EndsAt:      event.EndsAt,
	}
}

func getStatus(event model.Event, now time.Time) api.EventStatus {
	switch {
	case now.Before(event.StartsAt):
		return api.EventStatusUpcoming
	case now.Before(event.EndsAt):
		return api.EventStatusActive
	default:
		return api.EventStatusPast
	}
}
