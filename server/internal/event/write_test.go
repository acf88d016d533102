package event_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func TestMemberCannotWriteEvents(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	created := createEvent(server.NewModerator("moderator"), -time.Hour)

	hana.Post("/events", buildCreation(0)).RequireError(api.ErrorCodeModeratorRequired)
	hana.Patch("/events/"+created.ID.String(), apptest.Object{"title": "Mine"}).RequireError(api.ErrorCodeModeratorRequired)
}

func TestHashtagDropsItsNumberSignInEitherWidth(t *testing.T) {
	moderator := apptest.New(t).NewModerator("moderator")
	for _, hashtag := range []string{"#七夕", " ＃七夕　"} {
		creation := buildCreation(0)
		creation.Hashtag = hashtag

		assert.Equal(t, "七夕", apptest.Decode[api.Event](moderator.Post("/events", creation)).Hashtag)
	}
}

func TestInvalidFieldIsNamedAndChangesNothing(t *testing.T) {
	moderator := apptest.New(t).NewModerator("moderator")
	created := createEvent(moderator, -time.Hour)
	path := "/events/" + created.ID.String()
	invalidValues := map[string][]any{
		"title":       {" ", strings.Repeat("あ", 61)},
		"description": {strings.Repeat("あ", 1001)},
		"hashtag":     {"#", "two　words", strings.Repeat("あ", 31)},
		"banner_url":  {"https://example.com/banner.jpg"},
		"starts_at":   {"1999-12-31T00:00:00Z"},
		"ends_at":     {created.StartsAt, "3000-01-01T00:00:00Z"},
	}

	for field, values := range invalidValues {
		for _, value := range values {
			moderator.Patch(path, apptest.Object{field: value}).RequireInvalid(field)
		}
	}

	assert.Equal(t, created, apptest.Decode[api.Event](moderator.Get(path)))
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	moderator := apptest.New(t).NewModerator("moderator")
	expected := createEvent(moderator, -time.Hour)
	path := "/events/" + expected.ID.String()

	moderator.Patch(path, apptest.Object{"title": "Summer festival", "category": "oshi"}).RequireSuccess()

	expected.Title, expected.Category = "Summer festival", api.CategoryOshi
	assert.Equal(t, expected, apptest.Decode[api.Event](moderator.Get(path)))
}

func TestUnknownEventCannotBeUpdated(t *testing.T) {
	moderator := apptest.New(t).NewModerator("moderator")

	moderator.Patch("/events/"+uuid.NewString(), apptest.Object{"title": "Unknown"}).RequireError(api.ErrorCodeNotFound)
}

func TestAnotherModeratorCanKeepTheBanner(t *testing.T) {
	server := apptest.New(t)
	creator, editor := server.NewModerator("creator"), server.NewModerator("editor")
	creation := buildCreation(0)
	creation.BannerURL = new(creator.UploadImage(api.MediaPurposeBanner).URL)
	created := apptest.Decode[api.Event](creator.Post("/events", creation))

	response := editor.Patch("/events/"+created.ID.String(), apptest.Object{"banner_url": creation.BannerURL})

	assert.Equal(t, creation.BannerURL, apptest.Decode[api.Event](response).BannerURL)
	server.Guest.Get(*creation.BannerURL).RequireSuccess()
}

func TestNullRemovesTheBanner(t *testing.T) {
	server := apptest.New(t)
	moderator := server.NewModerator("moderator")
	creation := buildCreation(0)
	creation.BannerURL = new(moderator.UploadImage(api.MediaPurposeBanner).URL)
	created := apptest.Decode[api.Event](moderator.Post("/events", creation))

	response := moderator.Patch("/events/"+created.ID.String(), apptest.Object{"banner_url": nil})

	assert.Nil(t, apptest.Decode[api.Event](response).BannerURL)
	server.Guest.Get(*creation.BannerURL).RequireError(api.ErrorCodeNotFound)
}

func TestRepeatedCreationStoresOneEventWithTheLastTitle(t *testing.T) {
	server := apptest.New(t)
	moderator := server.NewModerator("moderator")
	creation := buildCreation(0)
	creation.ID = new(uuid.New())
	apptest.Decode[api.Event](moderator.Post("/events", creation))
	creation.Title = "Corrected"

	apptest.Decode[api.Event](moderator.Post("/events", creation))

	assert.Equal(t, 1, server.CountRows("events"))
	assert.Equal(t, 1, server.CountRows("events WHERE title = 'Corrected'"))
}
