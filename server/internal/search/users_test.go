package search_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func searchUsers(member *apptest.Member, query string) api.AuthorPage {
	return apptest.Decode[api.AuthorPage](member.Get("/search/users?q=" + url.QueryEscape(query)))
}

func listHandles(page api.AuthorPage) []string {
	var handles []string
	for _, user := range page.Items {
		handles = append(handles, user.Handle)
	}
	return handles
}

func renameMember(member *apptest.Member, displayName string) {
	member.Patch("/me", apptest.Object{"display_name": displayName}).RequireSuccess()
}

func TestUserSearchMatchesAPrefixOfEitherName(t *testing.T) {
	server := apptest.New(t)
	viewer := server.NewMember("viewer")
	renameMember(server.NewMember("Hana_22"), "サクラ 🌸")

	for _, query := range []string{"ha", "HANA_2", "@hana", "＠ｈａｎａ", "さく", "ｻｸﾗ 🌸"} {
		assert.Equal(t, []string{"Hana_22"}, listHandles(searchUsers(viewer, query)), query)
	}
}

func TestUserSearchMatchesNoInfixAndNoWildcard(t *testing.T) {
	hana := apptest.New(t).NewMember("hana_22")

	for _, query := range []string{"ana", "h%", "h_", "hana_222"} {
		assert.Empty(t, searchUsers(hana, query).Items, query)
	}
}

func TestUserSearchListsTheExactHandleFirst(t *testing.T) {
	server := apptest.New(t)
	renameMember(server.NewMember("aoi"), "Hana")
	hana := server.NewMember("hana")

	assert.Equal(t, []string{"hana", "aoi"}, listHandles(searchUsers(hana, "hana")))
}

func TestUserSearchContinuesOnTheNextPage(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	for number := range 21 {
		server.NewMember(fmt.Sprintf("hana_%02d", number))
	}

	cursor := searchUsers(hana, "hana").NextCursor
	require.NotNil(t, cursor)
	secondPage := apptest.Decode[api.AuthorPage](hana.Get("/search/users?q=hana&cursor=" + *cursor))

	assert.Equal(t, []string{"hana_19", "hana_20"}, listHandles(secondPage))
}

func TestUserSearchOmitsRemovedUsers(t *testing.T) {
	for name, removeUser := range apptest.UserRemovals {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t)
			viewer := server.NewMember("viewer")

			removeUser(server, viewer, server.NewMember("hana"))

			assert.Empty(t, searchUsers(viewer, "hana").Items)
		})
	}
}
