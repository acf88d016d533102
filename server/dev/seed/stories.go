package seed

import (
	"cmp"
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
)

// One statement per story replaces about a thousand requests in all.
const likeSQL = `
	WITH inserted AS (INSERT INTO likes (post_id, user_id) SELECT ?, id FROM users WHERE id IN ? RETURNING *)
	SELECT create_notification('like', posts.author_id, inserted.user_id, posts.id)
	FROM inserted JOIN posts ON posts.id = inserted.post_id`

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
	if err := s.DB.WithContext(ctx).Exec(likeSQL, story.getID(), s.selectLikerIDs(story)).Error; err != nil {
		return fmt.Errorf("insert likes: %w", err)
	}
	commentsPath := "/posts/" + story.getID().String() + "/comments"
	for index, comment := range story.Comments {
		for handle, body := range comment {
			creation := api.CommentCreation{ID: story.getCommentID(index), Body: body}
			if err := s.call(ctx, handle, http.MethodPost, commentsPath, creation, nil); err != nil {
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

// selectLikerIDs returns the same arbitrary members for a story in every run.
func (s *seeder) selectLikerIDs(story story) []uuid.UUID {
	members := slices.Clone(s.Members)
	rand.New(rand.NewPCG(uint64(story.getID().ID()), 0)).Shuffle(len(members), func(a, b int) {
		members[a], members[b] = members[b], members[a]
	})
	var ids []uuid.UUID
	for _, member := range members {
		if len(ids) < story.Likes && member.Handle != story.Author && !member.IsDisruptive {
			ids = append(ids, s.accountByHandle[member.Handle].id)
		}
	}
	return ids
}
