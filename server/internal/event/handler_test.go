package event_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

// buildCreation describes a one-day event that starts at the given offset from now.
func buildCreation(startOffset time.Duration) api.EventCreation {
	startsAt := time.Now().Add(startOffset)
	return api.EventCreation{
		Title: "First dates", Hashtag: "初デート", Category: api.CategoryMutual, StartsAt: startsAt, EndsAt: startsAt.Add(24 * time.Hour),
	}
}

func createEvent(moderator *apptest.Member, startOffset time.Duration) api.Event {
	return apptest.Decode[api.Event](moderator.Post("/events", buildCreation(startOffset)))
}

func listEvents(member *apptest.Member, query string) []api.Event {
	return apptest.Decode[api.EventPage](member.Get("/events" + query)).Items
}

func TestEventsAreListedLatestStartFirst(t *testing.T) {
	moderator := apptest.New(t).NewModerator("moderator")
	active, upcoming, past := createEvent(moderator, -time.Hour), createEvent(moderator, time.Hour), createEvent(moderator, -48*time.Hour)

	assert.Equal(t, []api.Event{upcoming, active, past}, listEvents(moderator, ""))
}

func TestStatusFiltersEventsByTheirPeriod(t *testing.T) {
	moderator := apptest.New(t).NewModerator("moderator")
	eventByStatus := map[api.EventStatus]api.Event{
		api.EventStatusUpcoming: createEvent(moderator, time.Hour),
		api.EventStatusActive:   createEvent(moderator, -time.Hour),
		api.EventStatusPast:     createEvent(moderator, -48*time.Hour),
	}

	for status, created := range eventByStatus {
		assert.Equal(t, status, created.Status)
		assert.Equal(t, []api.Event{created}, listEvents(moderator, "?status="+string(status)))
	}
}

func TestMemberSeesNoUpcomingEvent(t *testing.T) {
	server := apptest.New(t)
	hana, moderator := server.NewMember("hana"), server.NewModerator("moderator")
	active, upcoming := createEvent(moderator, -time.Hour), createEvent(moderator, time.Hour)

	assert.Equal(t, []api.Event{active}, listEvents(hana, ""))
	assert.Empty(t, listEvents(hana, "?status=upcoming"))
	hana.Get("/events/" + upcoming.ID.String()).RequireError(api.ErrorCodeNotFound)
}

func TestEventsArePaged(t *testing.T) {
	moderator := apptest.New(t).NewModerator("moderator")
	oldest := createEvent(moderator, -2*time.Hour)
	for range 20 {
		createEvent(moderator, -time.Hour)
	}

	firstPage := apptest.Decode[api.EventPage](moderator.Get("/events"))

	require.Len(t, firstPage.Items, 20)
	assert.Equal(t, []api.Event{oldest}, listEvents(moderator, "?cursor="+*firstPage.NextCursor))
}
