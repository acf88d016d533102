package user_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func updateProfile(member *apptest.Member, fields apptest.Object) api.Me {
	member.Patch("/me", fields).RequireSuccess()
	return apptest.Decode[api.Me](member.Get("/me"))
}

func getProfile(viewer, user *apptest.Member) *apptest.Response {
	return viewer.Get("/users/" + user.ID.String())
}

func TestUpdateKeepsTheFieldsThatItOmits(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	expected := updateProfile(hana, apptest.Object{
		"interests": []string{"oshi"}, "show_handle_on_share": true, "avatar_url": hana.UploadImage("avatar").URL,
	})
	expected.Bio = "One\nTwo"

	assert.Equal(t, expected, updateProfile(hana, apptest.Object{"bio": "One\r\nTwo\r\n"}))
}

func TestUpdateCanClearEveryOptionalField(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	expected := apptest.Decode[api.Me](hana.Get("/me"))
	updateProfile(hana, apptest.Object{
		"bio": "Bio", "interests": []string{"oshi"}, "show_handle_on_share": true, "avatar_url": hana.UploadImage("avatar").URL,
	})

	actual := updateProfile(hana, apptest.Object{"bio": "", "interests": []string{}, "show_handle_on_share": false, "avatar_url": nil})

	assert.Equal(t, expected, actual)
}

func TestLimitsCountGraphemeClusters(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	for field, limit := range map[string]int{"display_name": 30, "bio": 160} {
		hana.Patch("/me", apptest.Object{field: strings.Repeat("❤️‍🔥", limit)}).RequireSuccess()
		hana.Patch("/me", apptest.Object{field: strings.Repeat("❤️‍🔥", limit+1)}).RequireInvalid(field)
	}
}

func TestDisplayNameIsOneNonBlankLine(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	for _, displayName := range []string{"", "　 ", "Ha\nna"} {
		hana.Patch("/me", apptest.Object{"display_name": displayName}).RequireInvalid("display_name")
	}
}

func TestMemberCannotChangeTheirRole(t *testing.T) {
	apptest.New(t).NewMember("hana").Patch("/me", apptest.Object{"role": "moderator"}).RequireInvalid("role")
}

func TestSearchFindsTheNewDisplayName(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	updateProfile(hana, apptest.Object{"display_name": "サクラ"})

	assert.Len(t, apptest.Decode[api.AuthorPage](hana.Get("/search/users?q=さく")).Items, 1)
}

func TestAvatarMustBeTheCallersAvatarUpload(t *testing.T) {
	server := apptest.New(t)
	hana, aki := server.NewMember("hana"), server.NewMember("aki")

	for _, url := range []string{aki.UploadImage("avatar").URL, hana.UploadImage("calendar").URL, "https://example.com/a.jpg"} {
		hana.Patch("/me", apptest.Object{"avatar_url": url}).RequireInvalid("avatar_url")
	}
}

func TestReplacedAvatarIsNoLongerServed(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	oldURL := hana.UploadImage("avatar").URL
	updateProfile(hana, apptest.Object{"avatar_url": oldURL})

	updateProfile(hana, apptest.Object{"avatar_url": hana.UploadImage("avatar").URL})

	hana.Get(oldURL).RequireStatus(http.StatusNotFound)
}

func TestOthersSeeOnlyThePublicFields(t *testing.T) {
	server := apptest.New(t)

	profile := apptest.Decode[apptest.Object](getProfile(server.NewMember("aki"), server.NewModerator("hana")))

	assert.ElementsMatch(t, []string{
		"id", "handle", "display_name", "avatar_url", "bio", "follower_count", "following_count", "show_handle_on_share",
		"is_following", "is_muted",
	}, slices.Collect(maps.Keys(profile)))
}

func TestProfileShowsTheViewersFollow(t *testing.T) {
	server := apptest.New(t)
	hana, aki := server.NewMember("hana"), server.NewMember("aki")

	aki.Follow(hana)

	assert.Equal(t, api.User{ID: hana.ID, Handle: "hana", DisplayName: hana.DisplayName, FollowerCount: 1, IsFollowing: true},
		apptest.Decode[api.User](getProfile(aki, hana)))
}

func TestOnlyTheMuterSeesAMute(t *testing.T) {
	server := apptest.New(t)
	hana, aki := server.NewMember("hana"), server.NewMember("aki")

	aki.Mute(hana)

	assert.True(t, apptest.Decode[api.User](getProfile(aki, hana)).IsMuted)
	assert.False(t, apptest.Decode[api.User](getProfile(hana, aki)).IsMuted)
}

func TestBannedAndDeletedProfilesAreNotFound(t *testing.T) {
	server := apptest.New(t)
	viewer := server.NewMember("viewer")

	for _, status := range []string{"banned", "deleted"} {
		user := server.NewMember(status)
		server.Exec("UPDATE users SET status = ? WHERE id = ?", status, user.ID)

		getProfile(viewer, user).RequireError(api.ErrorCodeNotFound)
	}
}
