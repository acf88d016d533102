package relationship_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func buildPath(target *apptest.Member, relationship string) string {
	return "/users/" + target.ID.String() + "/" + relationship
}

func getUser(viewer, user *apptest.Member) api.User {
	return apptest.Decode[api.User](viewer.Get("/users/" + user.ID.String()))
}

func TestFollowingTwiceCountsOnce(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")

	yui.Follow(hana)
	yui.Follow(hana)

	assert.True(t, getUser(yui, hana).IsFollowing)
	assert.Equal(t, 1, getUser(yui, hana).FollowerCount)
	assert.Equal(t, 1, getUser(hana, yui).FollowingCount)
}

func TestUnfollowingTwiceLeavesTheOppositeFollow(t *testing.T) {
	server := apptest.New(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	yui.Follow(hana)
	hana.Follow(yui)

	yui.Delete(buildPath(hana, "follow")).RequireSuccess()
	yui.Delete(buildPath(hana, "follow")).RequireSuccess()

	profile := getUser(yui, hana)
	assert.False(t, profile.IsFollowing)
	assert.Zero(t, profile.FollowerCount)
	assert.Equal(t, 1, profile.FollowingCount)
}

func TestMemberCannotFollowOrMuteThemself(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	hana.Put(buildPath(hana, "follow"), nil).RequireInvalid("id")
	hana.Put(buildPath(hana, "mute"), nil).RequireInvalid("id")
}

func TestInactiveUserCannotBeFollowedOrMuted(t *testing.T) {
	for _, name := range []string{"banned", "deleted"} {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			hana, yui := server.NewMember("hana"), server.NewMember("yui")
			apptest.UserRemovals[name](server, yui, hana)

			yui.Put(buildPath(hana, "follow"), nil).RequireError(api.ErrorCodeNotFound)
			yui.Put(buildPath(hana, "mute"), nil).RequireError(api.ErrorCodeNotFound)
		})
	}
}

func TestConcurrentFollowsAmongAllMembersKeepCountsExact(t *testing.T) {
	const memberCount = 6
	server := apptest.New(t)
	members := make([]*apptest.Member, memberCount)
	for index := range members {
		members[index] = server.NewMember(fmt.Sprintf("member_%d", index))
	}

	responses := apptest.SendConcurrently(memberCount*(memberCount-1), func(index int) *apptest.Response {
		followerIndex, offset := index%memberCount, 1+index/memberCount
		return members[followerIndex].Put(buildPath(members[(followerIndex+offset)%memberCount], "follow"), nil)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: len(responses)}, apptest.CountStatuses(responses))
	assert.Equal(t, memberCount, server.CountRows("users WHERE follower_count = 5 AND following_count = 5"))
}
