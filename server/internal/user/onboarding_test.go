package user_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

const email = "hana@example.com"

func TestOnboardingStoresTheProfile(t *testing.T) {
	client := apptest.New(t).SignIn(email)

	created := apptest.Decode[api.Me](client.Post("/me", api.MeCreation{
		Handle: "Hana_22", DisplayName: " はな ", Interests: &api.Interests{"oshi", "advice"}, AgeConfirmed: true,
	}))

	assert.Equal(t, api.Me{
		ID: created.ID, Handle: "Hana_22", DisplayName: "はな", Interests: api.Interests{"oshi", "advice"},
		Role: api.RoleMember, CreatedAt: created.CreatedAt,
	}, apptest.Decode[api.Me](client.Get("/me")))
}

func TestOnboardingNeedsTheAgeConfirmation(t *testing.T) {
	client := apptest.New(t).SignIn(email)

	client.Post("/me", api.MeCreation{Handle: "hana", DisplayName: "Hana"}).RequireInvalid("age_confirmed")
}

func TestRepeatedOnboardingReturnsTheFirstProfile(t *testing.T) {
	client := apptest.New(t).SignIn(email)
	first := apptest.Decode[api.Me](client.SendProfile("hana"))

	assert.Equal(t, first, apptest.Decode[api.Me](client.SendProfile("other")))
}

func TestFullWidthHandleIsStoredAsASCII(t *testing.T) {
	client := apptest.New(t).SignIn(email)

	assert.Equal(t, "hana_22", apptest.Decode[api.Me](client.SendProfile("ｈａｎａ＿２２　")).Handle)
}

func TestMalformedHandleIsRefused(t *testing.T) {
	client := apptest.New(t).SignIn(email)

	for _, handle := range []string{"", "ab", strings.Repeat("a", 21), "hana 22", "hana-22", "はなこ", "hana\n22"} {
		client.SendProfile(handle).RequireInvalid("handle")
	}
}

func TestHandleIsUniqueWithoutRegardToCase(t *testing.T) {
	server := apptest.New(t)
	server.NewMember("hana")

	server.SignIn(email).SendProfile("HANA").RequireError(api.ErrorCodeHandleTaken)
}

func TestOneOfSeveralConcurrentRequestsGetsAHandle(t *testing.T) {
	server := apptest.New(t)
	clients := make([]*apptest.Client, 6)
	for index := range clients {
		clients[index] = server.SignIn(fmt.Sprintf("member%d@example.com", index))
	}

	responses := apptest.SendConcurrently(len(clients), func(index int) *apptest.Response { return clients[index].SendProfile("hana") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 5}, apptest.CountStatuses(responses))
}

func TestAvailabilityIgnoresCaseAndWidth(t *testing.T) {
	server := apptest.New(t)
	server.NewMember("hana")
	client := server.SignIn(email)

	for handle, expected := range map[string]bool{"hana": false, "ＨＡＮＡ": false, "hana_22": true, "h_na": true} {
		availability := apptest.Decode[api.HandleAvailability](client.Get("/handles/availability?handle=" + url.QueryEscape(handle)))

		assert.Equal(t, expected, availability.IsAvailable, handle)
	}
}
