package post_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

var premiumBackground = apptest.Object{"background_id": "aurora"}

func TestBackgroundsListTheFreeOnesFirst(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	page := apptest.Decode[api.BackgroundPage](hana.Get("/backgrounds"))

	assert.Equal(t, api.Background{ID: "plain", Name: "Plain"}, page.Items[0])
	assert.True(t, page.Items[len(page.Items)-1].IsPremium)
}

func TestEveryPremiumBackgroundHasArtwork(t *testing.T) {
	server := apptest.New(t)
	page := apptest.Decode[api.BackgroundPage](server.NewMember("hana").Get("/backgrounds"))

	artworkCount := 0
	for _, background := range page.Items {
		if background.IsPremium {
			assert.Equal(t, "image/jpeg", server.Guest.Get(*background.AssetURL).RequireSuccess().Header.Get("Content-Type"))
			artworkCount++
		}
	}

	assert.Equal(t, 6, artworkCount)
}

func TestPremiumBackgroundNeedsASubscription(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	hana.Post("/posts", apptest.BuildPost("Story", premiumBackground)).RequireError(api.ErrorCodePremiumRequired)
}

func TestEditCannotAddAPremiumBackgroundWithoutASubscription(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	post := hana.CreatePost("Story")

	hana.Patch(buildPostPath(post.ID), premiumBackground).RequireError(api.ErrorCodePremiumRequired)
}

func TestLapsedSubscriptionRefusesANewPremiumBackground(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	grantPremium(server, hana)
	expirePremium(server, hana)

	hana.Post("/posts", apptest.BuildPost("Story", premiumBackground)).RequireError(api.ErrorCodePremiumRequired)
}

func TestEditKeepsAPremiumBackgroundAfterTheSubscriptionLapses(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	grantPremium(server, hana)
	post := hana.CreatePost("Story", premiumBackground)
	expirePremium(server, hana)

	response := hana.Patch(buildPostPath(post.ID), apptest.Object{"body": "Edited", "background_id": "aurora"})

	assert.Equal(t, "aurora", apptest.Decode[api.Post](response).BackgroundID)
}
