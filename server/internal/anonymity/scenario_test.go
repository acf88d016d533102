package anonymity_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

const (
	storyText   = "A secret story"
	commentText = "A secret reply"
)

// scenario is an anonymous story with a photo and a comment by its author. Both are in the moderation queue and in the
// moderation history, and a second anonymous story by the same author is banned.
type scenario struct {
	*apptest.Server
	author, reader, moderator *apptest.Member

	avatar      api.Image
	event       api.Event
	story       api.Post
	bannedStory api.Post
	comment     api.Comment
	// socketMessages are what the reader and the moderator received while the author acted.
	socketMessages []apptest.SocketMessage
}

func newScenario(t *testing.T) scenario {
	t.Helper()
	server := apptest.New(t)
	s := scenario{
		Server:    server,
		author:    server.NewMember("hidden_writer"),
		reader:    server.NewMember("reader"),
		moderator: server.NewModerator("moderator"),
	}
	s.avatar = s.author.UploadImage(api.MediaPurposeAvatar)
	s.author.Patch("/me", apptest.Object{"avatar_url": s.avatar.URL, "show_handle_on_share": true}).RequireSuccess()
	s.reader.Follow(s.author)
	s.moderator.Follow(s.author)
	s.event = apptest.Decode[api.Event](s.moderator.Post("/events", api.EventCreation{
		Title: "Event", Hashtag: "event", Category: api.CategoryMutual, StartsAt: time.Now().Add(-time.Hour), EndsAt: time.Now().Add(time.Hour),
	}))

	s.publishPost()
	s.moderatePost()
	return s
}

func (s *scenario) publishPost() {
	sockets := []*apptest.Socket{s.reader.OpenSocket(), s.moderator.OpenSocket()}
	photo := s.author.UploadImage(api.MediaPurposePost)
	s.story = s.author.CreateAnonymousPost(storyText, apptest.Object{"image_urls": []string{photo.URL}, "event_id": s.event.ID})
	for _, socket := range sockets {
		socket.Subscribe(s.story.ID)
	}

	s.reader.Like(s.story.ID)
	s.reader.Comment(s.story.ID, "Tell us more")
	s.author.Like(s.story.ID)
	s.comment = s.author.Comment(s.story.ID, commentText)
	for _, socket := range sockets {
		s.socketMessages = append(s.socketMessages, socket.Drain()...)
	}
}

func (s *scenario) moderatePost() {
	for targetType, targetID := range map[api.TargetType]uuid.UUID{api.TargetTypePost: s.story.ID, api.TargetTypeComment: s.comment.ID} {
		s.moderator.Moderate(api.ModerationActionHide, targetType, targetID)
		s.moderator.Moderate(api.ModerationActionRestore, targetType, targetID)
		s.reader.SendReport(targetType, targetID).RequireSuccess()
	}
	s.bannedStory = s.author.CreateAnonymousPost("A banned story")
	s.moderator.Moderate(api.ModerationActionBan, api.TargetTypePost, s.bannedStory.ID)
}

// listAuthorIdentifiers returns the strings by which someone could recognize the author.
func (s scenario) listAuthorIdentifiers() []string {
	return []string{s.author.ID.String(), s.author.Handle, s.author.DisplayName, s.avatar.URL, s.avatar.ThumbnailURL}
}

// listPostIdentifiers returns the strings by which someone could recognize the anonymous content.
func (s scenario) listPostIdentifiers() []string {
	return []string{s.story.ID.String(), s.bannedStory.ID.String(), s.comment.ID.String(), s.story.Images[0].URL, storyText, commentText}
}
