package realtime_test

import (
	"net"
	"slices"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/dev/process"
	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

func withRedisURL(url string) apptest.Option {
	return func(cfg *config.Config, _ *app.Services) { cfg.RedisURL = url }
}

func withPush(pushes *fake.Push) apptest.Option {
	return func(_ *config.Config, services *app.Services) { services.PushSenders = pushes.Senders() }
}

func startRedis(t *testing.T) *process.Process {
	t.Helper()
	redisProcess, err := process.StartRedis(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(redisProcess.Stop)
	return redisProcess
}

// startPair starts two instances and waits until both have subscribed to Redis.
func startPair(t *testing.T, options ...apptest.Option) (first, second *apptest.Server) {
	t.Helper()
	first = apptest.New(t, options...)
	second = first.NewInstance()
	waitForBothSubscriptions(t, first.Config)
	return first, second
}

func waitForBothSubscriptions(t *testing.T, cfg config.Config) {
	t.Helper()
	options, err := redis.ParseURL(cfg.RedisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	channel := cfg.RedisNamespace + ":realtime"
	require.Eventually(t, func() bool { return client.PubSubNumSub(t.Context(), channel).Val()[channel] == 2 }, waitTimeout, pollInterval)
}

func TestLikeThroughOneInstanceReachesASocketOnAnother(t *testing.T) {
	first, second := startPair(t)
	hana := second.NewMember("hana")
	post := hana.CreatePost("A story")
	socket := hana.OpenSocket()
	socket.Subscribe(post.ID)

	first.NewMember("yui").Like(post.ID)

	assert.Equal(t, "notification:new", socket.Read().Type)
	assertCounts(t, socket.Read(), post.ID, 1, 0)
}

func TestInstanceDoesNotRepeatItsOwnChangesFromRedis(t *testing.T) {
	first, _ := startPair(t)
	hana := first.NewMember("hana")
	socket := hana.OpenSocket()

	first.NewMember("yui").Like(hana.CreatePost("A story").ID)

	assert.Len(t, socket.Drain(), 1)
}

func TestSignOutThroughOneInstanceClosesTheSocketOnAnother(t *testing.T) {
	first, second := startPair(t)
	hana := second.NewMember("hana")
	socket := hana.OpenSocket()

	first.NewClient(hana.Token).Post("/auth/sign-out", nil).RequireSuccess()
	first.NewMember("yui").Follow(hana)

	socket.RequireClosed(websocket.ClosePolicyViolation)
}

func TestMembersReadAndWriteWhileRedisIsStopped(t *testing.T) {
	t.Parallel()
	redisProcess := startRedis(t)
	server := apptest.New(t, withRedisURL(redisProcess.URL))
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	socket := hana.OpenSocket()
	redisProcess.Kill()

	post := hana.CreatePost("A story")
	yui.Like(post.ID)
	yui.Comment(post.ID, "Hello")

	feed := apptest.Decode[api.PostPage](yui.Get("/feeds/new")).Items
	require.Len(t, feed, 1)
	assert.Equal(t, []int{1, 1}, []int{feed[0].LikeCount, feed[0].CommentCount})
	assert.Len(t, socket.Drain(), 2)
}

func TestFrozenRedisDelaysNoRequest(t *testing.T) {
	// The kernel accepts connections for a listener that never answers, as it does for a frozen process.
	frozenRedis, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer frozenRedis.Close()
	server := apptest.New(t, withRedisURL("redis://"+frozenRedis.Addr().String()), withPush(&fake.Push{}))
	hana, yui := server.NewMember("hana"), server.NewMember("yui")
	hana.RegisterPushToken("device")
	var post api.Post
	requests := []func(){
		func() { post = hana.CreatePost("A story") },
		func() { yui.Like(post.ID) },
		func() { yui.Comment(post.ID, "Hello") },
		func() { yui.Get("/feeds/new").RequireSuccess() },
	}

	durations := make([][]time.Duration, len(requests))
	for range 10 {
		for index, sendRequest := range requests {
			start := time.Now()
			sendRequest()
			durations[index] = append(durations[index], time.Since(start))
		}
	}

	// Waiting for Redis would cost its shortest timeout in every round, whereas a busy machine slows only some rounds.
	const redisTimeout = 200 * time.Millisecond
	for index := range requests {
		assert.Less(t, slices.Min(durations[index]), redisTimeout, "request %d", index)
	}
}

func TestRealtimeResumesWhenRedisReturns(t *testing.T) {
	t.Parallel()
	redisProcess := startRedis(t)
	first, second := startPair(t, withRedisURL(redisProcess.URL))
	hana := first.NewMember("hana")
	post := hana.CreatePost("A story")
	socket := second.NewMember("mio").OpenSocket()
	socket.Subscribe(post.ID)
	redisProcess.Kill()
	hana.Like(post.ID)

	require.NoError(t, redisProcess.Start())

	require.Eventually(t, func() bool {
		hana.Put("/posts/"+post.ID.String()+"/like", nil)
		return len(socket.Messages) > 0
	}, waitTimeout, pollInterval)
	assertCounts(t, socket.Read(), post.ID, 1, 0)
}

func TestPushFromTheOutageIsSentWhenRedisReturns(t *testing.T) {
	t.Parallel()
	redisProcess, pushes := startRedis(t), &fake.Push{}
	server := apptest.New(t, withRedisURL(redisProcess.URL), withPush(pushes), apptest.WithWorker)
	hana := server.NewMember("hana")
	hana.RegisterPushToken("device")
	redisProcess.Kill()
	server.NewMember("yui").Like(hana.CreatePost("A story").ID)

	require.NoError(t, redisProcess.Start())

	require.Eventually(t, func() bool { return len(pushes.Messages()) == 1 }, waitTimeout, pollInterval)
}
