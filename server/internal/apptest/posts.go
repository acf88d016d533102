package apptest

import (
	"maps"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/searchindex"
)

// BuildPost returns a POST /posts body with a new id, in the category "mutual" unless fields say otherwise.
func BuildPost(body string, fields ...Object) Object {
	post := Object{"id": uuid.New(), "category": api.CategoryMutual, "body": body}
	for _, overrides := range fields {
		maps.Copy(post, overrides)
	}
	return post
}

// CreatePost publishes BuildPost(body, fields...) and requires success.
func (m *Member) CreatePost(body string, fields ...Object) api.Post {
	m.server.t.Helper()
	return Decode[api.Post](m.Post("/posts", BuildPost(body, fields...)))
}

// CreateAnonymousPost is CreatePost with is_anonymous set.
func (m *Member) CreateAnonymousPost(body string, fields ...Object) api.Post {
	m.server.t.Helper()
	return m.CreatePost(body, append(fields, Object{"is_anonymous": true})...)
}

// GetPost reads a post and requires success.
func (m *Member) GetPost(postID uuid.UUID) api.Post {
	m.server.t.Helper()
	return Decode[api.Post](m.Get("/posts/" + postID.String()))
}

// ListPostIDs follows the cursors of the post list at path to its end, and returns the ids in order.
func (m *Member) ListPostIDs(path string) []uuid.UUID {
	m.server.t.Helper()
	separator := "?"
	if strings.Contains(path, "?") {
		separator = "&"
	}
	var ids []uuid.UUID
	for pagePath := path; ; {
		page := Decode[api.PostPage](m.Get(pagePath))
		for _, post := range page.Items {
			ids = append(ids, post.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		pagePath = path + separator + "cursor=" + *page.NextCursor
	}
}

// InsertPost stores and indexes post with a new id, without the daily limit and with any CreatedAt.
func (s *Server) InsertPost(post model.Post) model.Post {
	s.t.Helper()
	post.ID, post.Category = uuid.New(), api.CategoryMutual
	require.NoError(s.t, s.DB.Create(&post).Error)
	require.NoError(s.t, searchindex.Put(s.DB, post.ID, post.Body))
	return post
}
