package relationship_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func listMutes(member *apptest.Member, query string) api.AuthorPage {
	return apptest.Decode[api.AuthorPage](member.Get("/mutes" + query))
}

func TestMuteRemovesFollowsInBothDirections(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	hana.Follow(yui)
	yui.Follow(hana)

	hana.Mute(yui)

	assert.Zero(t, server.CountRows("follows"))
	assert.Zero(t, server.CountRows("users WHERE follower_count <> 0 OR following_count <> 0"))
}

func TestMuteRefusesFollowsInBothDirectionsAlike(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	hana.Mute(yui)

	mutedRefusal := yui.Put(buildPath(hana, "follow"), nil).RequireError(api.ErrorCodeFollowUnavailable)
	muterRefusal := hana.Put(buildPath(yui, "follow"), nil).RequireError(api.ErrorCodeFollowUnavailable)

	assert.Equal(t, muterRefusal, mutedRefusal)
	assert.NotContains(t, mutedRefusal.Message, "mute")
}

func TestMuteIsInvisibleToTheMutedMember(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	expectedProfile := getUser(yui, hana)

	hana.Mute(yui)

	assert.Equal(t, expectedProfile, getUser(yui, hana))
	assert.Empty(t, yui.ListNotifications())
	assert.Empty(t, listMutes(yui, "").Items)
}

func TestUnmuteAllowsFollowingAgain(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	hana.Mute(yui)
	hana.Mute(yui)

	hana.Delete(buildPath(yui, "mute")).RequireSuccess()

	yui.Put(buildPath(hana, "follow"), nil).RequireStatus(http.StatusNoContent)
}

func TestMutedMemberCannotLiftTheMute(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	hana.Mute(yui)

	yui.Delete(buildPath(hana, "mute")).RequireSuccess()

	assert.Len(t, listMutes(hana, "").Items, 1)
}

func TestMuteRacingAFollowLeavesNoFollow(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")

	for round := range 30 {
		follower := server.NewMember(fmt.Sprintf("follower_%d", round))
		responses := apptest.SendConcurrently(2, func(index int) *apptest.Response {
			if index == 0 {
				return hana.Put(buildPath(follower, "mute"), nil)
			}
			return follower.Put(buildPath(hana, "follow"), nil)
		})
		responses[0].RequireSuccess()
	}

	assert.Zero(t, server.CountRows("follows"))
}

func TestMuteListIsPagedMostRecentFirst(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	for index := range 21 {
		hana.Mute(server.NewMember(fmt.Sprintf("muted_%d", index)))
	}

	firstPage := listMutes(hana, "")
	require.Len(t, firstPage.Items, 20)
	secondPage := listMutes(hana, "?cursor="+*firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "muted_20", firstPage.Items[0].Handle)
	assert.Equal(t, "muted_0", secondPage.Items[0].Handle)
}

func TestMuteListOmitsInactiveUsers(t *testing.T) {
	for _, name := range []string{"banned", "deleted"} {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			hana, yui := server.NewMember("hana"), server.NewMember("yui")
			hana.Mute(yui)

			apptest.UserRemovals[name](server, hana, yui)

			assert.Empty(t, listMutes(hana, "").Items)
		})
	}
}
