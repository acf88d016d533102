package seed

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
)

func (st story) getID() uuid.UUID {
	return deriveID(st.Body)
}

func (st story) getCommentID(index int) uuid.UUID {
	return deriveID(fmt.Sprint(st.Body, index))
}

func (s *seeder) createStory(ctx context.Context, story story) error {
	if err := s.createPost(ctx, story); err != nil {
		return err
	}
	postPath := "/posts/" + story.getID().String()
	for _, handle := range s.selectLikers(story) {
		if err := s.call(ctx, handle, http.MethodPut, postPath+"/like", nil, nil); err != nil {
			return err
		}
	}
	for index, comment := range story.Comments {
		for handle, body := range comment {
			creation := api.CommentCreation{ID: story.getCommentID(index), Body: body}
			if err := s.call(ctx, handle, http.MethodPost, postPath+"/comments", creation, nil); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) createPost(ctx context.Context, story story) error {
	imageURLs := []string{}
	for _, name := range story.Pictures {
		url, err := s.uploadScene(ctx, story.Author, api.MediaPurposePost, name)
		if err != nil {
			return err
		}
		imageURLs = append(imageURLs, *url)
	}
	err := s.call(ctx, story.Author, http.MethodPost, "/posts", api.PostCreation{
		ID:            story.getID(),
		Category:      story.Category,
		Body:          story.Body,
		ImageUrls:     &imageURLs,
		BackgroundID:  new(cmp.Or(story.Background, "plain")),
		AllowComments: story.AllowsComments,
		IsAnonymous:   &story.IsAnonymous,
	}, nil)
	if err != nil {
		return err
	}

	// The API sets neither a past time nor a past event.
	changes := map[string]any{"created_at": time.Now().Add(-story.Age)}
	if story.Event != "" {
		changes["event_id"] = s.eventIDByKey[story.Event]
	}
	return s.DB.WithContext(ctx).Model(&model.Post{}).Where("id = ?", story.getID()).Updates(changes).Error
}

// selectLikers returns the same arbitrary handles for a story in every run.
func (s *seeder) selectLikers(story story) []string {
	var handles []string
	for _, member := range s.Members {
		if member.Handle != story.Author && !member.IsDisruptive {
			handles = append(handles, member.Handle)
		}
	}
	slices.SortFunc(handles, func(a, b string) int {
		return cmp.Compare(deriveID(story.Body+a).ID(), deriveID(story.Body+b).ID())
	})
	return handles[:min(story.Likes, len(handles))]
}
