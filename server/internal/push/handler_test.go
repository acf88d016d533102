package push_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/push"
)

var allToggles = api.PushPreferences{Like: true, Comment: true, Follow: true, Event: true}

func withSender(sender push.Sender) apptest.Option {
	return func(_ *config.Config, services *app.Services) {
		services.PushSenders = push.Senders{api.PlatformIos: sender}
	}
}

func startWithFake(t *testing.T, options ...apptest.Option) (*apptest.Server, *fake.Push) {
	t.Helper()
	pushes := &fake.Push{}
	return apptest.New(t, append(options, withSender(pushes))...), pushes
}

func listTokens(pushes *fake.Push) []string {
	var tokens []string
	for _, message := range pushes.Messages() {
		tokens = append(tokens, message.Token)
	}
	return tokens
}

func TestEachSessionKeepsOnlyItsLatestToken(t *testing.T) {
	server, pushes := startWithFake(t)
	hana := server.NewMember("hana")
	hana.RegisterPushToken("replaced")
	hana.RegisterPushToken("phone")
	server.NewSession(hana).RegisterPushToken("tablet")

	server.NewMember("yui").Follow(hana)
	server.RunJob(push.SendJob)

	assert.ElementsMatch(t, []string{"phone", "tablet"}, listTokens(pushes))
}

func TestNothingIsSentAfterSignOut(t *testing.T) {
	server, pushes := startWithFake(t)
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	post := hana.CreatePost("A story")
	hana.RegisterPushToken("shared-device")
	hana.Post("/auth/sign-out", nil).RequireSuccess()
	yui.RegisterPushToken("shared-device")

	server.NewMember("mio").Like(post.ID)
	server.RunJob(push.SendJob)

	assert.Empty(t, pushes.Messages())
}

func TestTokenMovesToTheAccountThatRegisteredItLast(t *testing.T) {
	server, pushes := startWithFake(t)
	hana, yui, mio := server.NewMember("hana"), server.NewMember("yui"), server.NewMember("mio")
	hana.RegisterPushToken("shared-device")
	mio.Like(hana.CreatePost("A story").ID)

	yui.RegisterPushToken("shared-device")
	mio.Follow(yui)
	server.RunJob(push.SendJob)

	require.Len(t, pushes.Messages(), 1)
	assert.Equal(t, api.NotificationTypeFollow, pushes.Messages()[0].Data.Type)
}

func TestRacingRegistrationsOfOneTokenAllSucceed(t *testing.T) {
	server, _ := startWithFake(t)
	members := []*apptest.Member{server.NewMember("hana"), server.NewMember("yui"), server.NewMember("mio")}

	responses := apptest.SendConcurrently(18, func(index int) *apptest.Response {
		return members[index%len(members)].Put("/push-token", api.PushToken{Token: "shared-device", Platform: api.PlatformIos})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 18}, apptest.CountStatuses(responses))
	assert.Equal(t, 1, server.CountRows("push_tokens"))
}

func TestTokenMustBePrintableASCII(t *testing.T) {
	server, _ := startWithFake(t)

	response := server.NewMember("hana").Put("/push-token", api.PushToken{Token: "トークン", Platform: api.PlatformIos})

	response.RequireInvalid("token")
}

func TestUnconfiguredPlatformIsUnavailable(t *testing.T) {
	server, _ := startWithFake(t)

	response := server.NewMember("hana").Put("/push-token", api.PushToken{Token: "device", Platform: api.PlatformAndroid})

	response.RequireError(api.ErrorCodeServiceUnavailable)
}
