package seed

import (
	"context"
	"net/http"
	"time"

	"koyoi.app/server/internal/api"
)

func (s *seeder) createEvents(ctx context.Context) error {
	now := time.Now().Truncate(time.Hour)
	for _, event := range s.Events {
		bannerURL, err := s.uploadScene(ctx, s.moderatorHandle, api.MediaPurposeBanner, event.Banner)
		if err != nil {
			return err
		}
		var created api.Event
		err = s.call(ctx, s.moderatorHandle, http.MethodPost, "/events", api.EventCreation{
			Title:       event.Title,
			Description: &event.Description,
			BannerURL:   bannerURL,
			Hashtag:     event.Hashtag,
			Category:    event.Category,
			StartsAt:    now.AddDate(0, 0, event.FirstDay),
			EndsAt:      now.AddDate(0, 0, event.LastDay),
		}, &created)
		if err != nil {
			return err
		}
		s.eventIDByKey[event.Key] = created.ID
	}
	return nil
}
