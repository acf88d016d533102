package anonymity_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func assertSameObservations(t *testing.T, expected, actual observations) {
	t.Helper()
	require.Len(t, actual, len(expected))
	for description := range expected {
		assert.Equal(t, expected[description], actual[description], description)
	}
}

// Without this, the other tests could pass because the audit never saw the story.
func TestAuditReadsThePostWhereverItAppears(t *testing.T) {
	s := newScenario(t)

	observed := s.observe(t)

	for _, description := range []string{
		"reader GET /feeds/new", "reader GET /search/posts?q=secret", "reader GET /events/" + s.event.ID.String() + "/posts",
		"reader GET /posts/" + s.story.ID.String(), "reader GET /posts/" + s.story.ID.String() + "/comments",
		"moderator GET /moderation/reports", "moderator GET /moderation/actions", "console.reports", "console.actions",
	} {
		assert.Contains(t, observed[description], s.story.ID.String(), description)
	}
}

func TestOnlyTheAuthorsOwnProfileNamesTheAuthor(t *testing.T) {
	s := newScenario(t)

	observed := s.observe(t).without("/users/"+s.author.ID.String(), "/search/users?q="+s.author.Handle)

	for description, content := range observed {
		for _, identifier := range s.listAuthorIdentifiers() {
			assert.NotContains(t, content, identifier, description)
		}
	}
}

func TestNoReadAboutTheAuthorShowsThePost(t *testing.T) {
	s := newScenario(t)
	authorPath := "/users/" + s.author.ID.String()

	observed := s.observe(t)

	for _, viewer := range []string{"reader", "moderator"} {
		for _, target := range []string{authorPath, authorPath + "/posts", "/feeds/following", "/search/posts?q=" + s.author.Handle} {
			require.Contains(t, observed, viewer+" GET "+target)
			for _, identifier := range s.listPostIdentifiers() {
				assert.NotContains(t, observed[viewer+" GET "+target], identifier, target)
			}
		}
	}
}

func TestSocketMessagesDoNotNameTheAuthor(t *testing.T) {
	s := newScenario(t)

	require.NotEmpty(t, s.socketMessages)
	for _, message := range s.socketMessages {
		for _, identifier := range s.listAuthorIdentifiers() {
			assert.NotContains(t, string(message.Data), identifier)
		}
	}
}

// This covers indirect links: counts, order, cursors, headers and errors.
func TestEveryReadIsTheSameWhoeverWroteThePost(t *testing.T) {
	s := newScenario(t)
	s.author.CreatePost("A named story")
	otherMember := s.NewMember("otherMember")
	expected := s.observe(t)

	for _, statement := range []string{
		"UPDATE posts SET author_id = ? WHERE is_anonymous",
		"UPDATE comments SET author_id = ? WHERE is_anonymous",
		"UPDATE uploads SET owner_id = ? WHERE purpose = 'post'",
		"UPDATE anonymous_bans SET user_id = ?",
		"UPDATE moderation_actions SET author_id = ? WHERE is_anonymous",
	} {
		s.Exec(statement, otherMember.ID)
	}

	assertSameObservations(t, expected, s.observe(t))
}

func TestMutingTheAuthorChangesOnlyReadsAboutMembers(t *testing.T) {
	s := newScenario(t)
	readsAboutMembers := []string{"/users", "GET /mutes", "GET /me"}
	expected := s.observe(t).without(readsAboutMembers...)

	s.reader.Mute(s.author)
	s.moderator.Mute(s.author)

	assertSameObservations(t, expected, s.observe(t).without(readsAboutMembers...))
}

func TestBeingMutedByTheAuthorChangesOnlyReadsAboutMembers(t *testing.T) {
	s := newScenario(t)
	readsAboutMembers := []string{"/users", "GET /me"}
	expected := s.observe(t).without(readsAboutMembers...)

	s.author.Mute(s.reader)

	assertSameObservations(t, expected, s.observe(t).without(readsAboutMembers...))
}

func TestBanningTheAuthorChangesOnlyReadsAboutMembers(t *testing.T) {
	s := newScenario(t)
	readsAboutMembers := []string{"/users", "GET /me", "actions"}
	expected := s.observe(t).without(readsAboutMembers...)

	s.moderator.Moderate(api.ModerationActionBan, api.TargetTypeUser, s.author.ID)

	assertSameObservations(t, expected, s.observe(t).without(readsAboutMembers...))
}

func TestBanningTheAuthorLeavesTheHistoryOfThePost(t *testing.T) {
	s := newScenario(t)
	expected := s.moderator.ListHistory()

	s.moderator.Moderate(api.ModerationActionBan, api.TargetTypeUser, s.author.ID)
	s.moderator.Moderate(api.ModerationActionUnban, api.TargetTypeUser, s.author.ID)

	assert.Equal(t, expected, s.moderator.ListHistory()[2:])
}

func TestBanningThePostLeavesTheAuthorsProfile(t *testing.T) {
	s := newScenario(t)
	s.author.CreatePost("A named story")
	authorPath := "/users/" + s.author.ID.String()
	profile, posts := s.moderator.Get(authorPath), s.moderator.Get(authorPath+"/posts")

	s.moderator.Moderate(api.ModerationActionBan, api.TargetTypePost, s.story.ID)

	assert.Equal(t, profile.Body, s.moderator.Get(authorPath).RequireSuccess().Body)
	assert.Equal(t, posts.Body, s.moderator.Get(authorPath+"/posts").RequireSuccess().Body)
}

func TestWritesToThePostSucceedWhateverHappensToItsAuthor(t *testing.T) {
	for name, change := range map[string]func(scenario){
		"reader mutes author": func(s scenario) { s.reader.Mute(s.author) },
		"author mutes reader": func(s scenario) { s.author.Mute(s.reader) },
		"author is banned":    func(s scenario) { s.moderator.Moderate(api.ModerationActionBan, api.TargetTypeUser, s.author.ID) },
	} {
		t.Run(name, func(t *testing.T) {
			s := newScenario(t)
			storyPath := "/posts/" + s.story.ID.String()
			change(s)

			responses := []*apptest.Response{
				s.reader.Delete(storyPath + "/like"),
				s.reader.Put(storyPath+"/like", nil),
				s.reader.SendComment(s.story.ID, "Another comment"),
				s.reader.SendReport(api.TargetTypePost, s.story.ID),
				s.reader.SendReport(api.TargetTypeComment, s.comment.ID),
				s.reader.Put(storyPath+"/hide", nil),
				s.moderator.SendAction(api.ModerationActionBan, api.TargetTypePost, s.story.ID),
			}

			expected := map[int]int{http.StatusOK: 2, http.StatusCreated: 1, http.StatusNoContent: 4}
			assert.Equal(t, expected, apptest.CountStatuses(responses))
		})
	}
}
