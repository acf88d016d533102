package account_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/internal/account"
	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/config"
)

const (
	email = "hana@example.com"
	// marker is part of every text that the deleted member writes.
	marker = "zzmarker"
)

func withFakePush(_ *config.Config, services *app.Services) {
	services.PushSenders = new(fake.Push).Senders()
}

func createCalendarEntry(member *apptest.Member, title string, photoURL *string) api.CalendarEntry {
	return apptest.Decode[api.CalendarEntry](member.Put("/calendar/entries/"+uuid.NewString(), apptest.Object{
		"base_version": 0, "title": title, "date": "2027-02-14", "tag": "date", "photo_url": photoURL,
	}))
}

// useEveryFeature returns the ids of the member and of their content.
func useEveryFeature(server *apptest.Server, member *apptest.Member) []string {
	other, muted, moderator := server.NewMember("other"), server.NewMember("muted"), server.NewModerator("moderator")
	otherPost := other.CreateAnonymousPost("Another member's story")

	member.Patch("/me", apptest.Object{"display_name": marker, "bio": marker, "avatar_url": member.UploadImage("avatar").URL}).RequireSuccess()
	member.UploadImage("post")
	member.RegisterPushToken(marker)
	member.Post("/auth/passkeys/tickets", nil).RequireSuccess()
	post := member.CreatePost(marker, apptest.Object{"image_urls": []string{member.UploadImage("post").URL}})
	anonymousPost := member.CreateAnonymousPost(marker)
	comment := member.Comment(otherPost.ID, marker)
	entry := createCalendarEntry(member, marker, new(member.UploadImage("calendar").URL))
	member.Like(otherPost.ID)
	member.Follow(other)
	member.Mute(muted)
	member.SendReport("post", otherPost.ID).RequireSuccess()
	member.Put("/posts/"+otherPost.ID.String()+"/hide", nil).RequireSuccess()
	server.Exec(`INSERT INTO passkeys (user_id, credential_id, credential) VALUES (?, 'id', '{}')`, member.ID)
	server.Exec(`INSERT INTO purchases (platform, subscription_id, user_id, product_id, is_active, expires_at, checked_at)
		VALUES ('ios', ?, ?, 'premium_monthly', true, now(), now())`, marker, member.ID)

	other.Follow(member)
	other.Like(post.ID)
	other.Comment(post.ID, "Another member's comment")
	other.SendReport("user", member.ID).RequireSuccess()
	other.SendReport("comment", comment.ID).RequireSuccess()
	other.SendReport("post", anonymousPost.ID).RequireSuccess()
	moderator.Moderate("ban", "post", anonymousPost.ID)
	return []string{member.ID.String(), post.ID.String(), anonymousPost.ID.String(), comment.ID.String(), entry.ID.String()}
}

func deleteAndPurge(server *apptest.Server, member *apptest.Member) {
	member.Delete("/me").RequireSuccess()
	server.RunJob(account.PurgeJob)
}

func TestDeletionHidesPostsAndPhotosAtOnce(t *testing.T) {
	server := apptest.New(t)
	hana, aki := server.NewMember("hana"), server.NewMember("aki")
	photoURL := hana.UploadImage("post").URL
	hana.CreatePost("Named", apptest.Object{"image_urls": []string{photoURL}})
	hana.CreateAnonymousPost("Anonymous")

	hana.Delete("/me").RequireSuccess()

	assert.Empty(t, aki.ListPostIDs("/feeds/new"))
	aki.Get(photoURL).RequireStatus(http.StatusNotFound)
}

func TestDeletionEndsTheSessionAndSocketOfAnotherDevice(t *testing.T) {
	server := apptest.New(t)
	phone := server.NewMember("hana")
	tablet := server.NewSession(phone)
	socket := tablet.OpenSocket()

	phone.Delete("/me").RequireSuccess()

	tablet.Get("/me").RequireError(api.ErrorCodeUnauthorized)
	socket.RequireClosed(websocket.ClosePolicyViolation)
}

func TestAddressStartsANewAccountAfterDeletion(t *testing.T) {
	server := apptest.New(t)
	server.SignUp(email, "hana").Delete("/me").RequireSuccess()

	server.SignIn(email).Get("/me").RequireError(api.ErrorCodeOnboardingRequired)
}

func TestPurgeLeavesOnlyTheHandleReservation(t *testing.T) {
	server := apptest.New(t, withFakePush)
	hana := server.SignUp(email, "hana_22")
	var emailHash string
	require.NoError(t, server.DB.Raw("SELECT encode(email_hash, 'hex') FROM users").Scan(&emailHash).Error)
	server.RequestCode(email)
	traces := append(useEveryFeature(server, hana), marker, hana.Handle, emailHash)
	require.Subset(t, server.FindTablesContaining(traces...), []string{"calendar_entries", "moderation_actions", "sign_in_codes"})

	deleteAndPurge(server, hana)

	assert.Equal(t, []string{"handle_reservations"}, server.FindTablesContaining(traces...))
	assert.Zero(t, server.CountRows("uploads"))
	assert.Zero(t, server.CountMediaFiles())
}

func TestPurgeCorrectsOtherMembersCounts(t *testing.T) {
	server := apptest.New(t)
	hana, aki, ren := server.NewMember("hana"), server.NewMember("aki"), server.NewMember("ren")
	postID := aki.CreatePost("Story").ID
	for _, member := range []*apptest.Member{hana, ren} {
		member.Like(postID)
		member.Comment(postID, "Comment")
		member.Follow(aki)
		aki.Follow(member)
	}

	deleteAndPurge(server, hana)

	post, profile := aki.GetPost(postID), apptest.Decode[api.Me](aki.Get("/me"))
	assert.Equal(t, []int{1, 1, 1, 1}, []int{post.LikeCount, post.CommentCount, profile.FollowerCount, profile.FollowingCount})
}

func TestPurgeKeepsOtherMembersCalendarPhotos(t *testing.T) {
	server := apptest.New(t)
	aki := server.NewMember("aki")
	entry := createCalendarEntry(aki, "Title", new(aki.UploadImage("calendar").URL))

	deleteAndPurge(server, server.NewMember("hana"))

	aki.Get(*entry.PhotoURL).RequireSuccess()
}

func TestPurgeDoesNotDeadlockWithLikes(t *testing.T) {
	const postCount, memberCount = 10, 6
	server := apptest.New(t)
	author := server.NewMember("author")
	var postIDs []uuid.UUID
	for range postCount {
		postIDs = append(postIDs, author.CreatePost("Story").ID)
	}
	var likers []*apptest.Member
	for index := range memberCount {
		leaving := server.NewMember(fmt.Sprint("leaving", index))
		for _, postID := range postIDs {
			leaving.Like(postID)
		}
		leaving.Delete("/me").RequireSuccess()
		likers = append(likers, server.NewMember(fmt.Sprint("liker", index)))
	}

	purgeError := make(chan error, 1)
	go func() { purgeError <- server.App.Jobs.Run(t.Context(), account.PurgeJob) }()
	responses := apptest.SendConcurrently(postCount*memberCount, func(index int) *apptest.Response {
		return likers[index/postCount].Put("/posts/"+postIDs[index%postCount].String()+"/like", nil)
	})

	require.NoError(t, <-purgeError)
	assert.Equal(t, map[int]int{http.StatusOK: postCount * memberCount}, apptest.CountStatuses(responses))
	assert.Equal(t, postCount, server.CountRows("posts WHERE like_count = ?", memberCount))
}

func TestHandleIsHeldForThirtyDays(t *testing.T) {
	server := apptest.New(t)
	deleteAndPurge(server, server.NewMember("Hana"))
	newcomer := server.SignIn(email)

	server.Exec("UPDATE handle_reservations SET expires_at = expires_at - interval '29 days 23 hours'")
	server.RunJob(account.PurgeJob)
	newcomer.SendProfile("hana").RequireError(api.ErrorCodeHandleTaken)

	server.Exec("UPDATE handle_reservations SET expires_at = expires_at - interval '1 hour'")
	newcomer.SendProfile("hana").RequireSuccess()
}

func TestPurgeErasesEndedReservations(t *testing.T) {
	server := apptest.New(t)
	server.NewMember("hana").Delete("/me").RequireSuccess()
	server.Exec("UPDATE handle_reservations SET expires_at = now()")

	server.RunJob(account.PurgeJob)

	assert.Empty(t, server.FindTablesContaining("hana"))
}
