package search_test

import (
	"cmp"
	"math/rand/v2"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/text"
)

func searchPosts(member *apptest.Member, query string) []uuid.UUID {
	return member.ListPostIDs("/search/posts?q=" + url.QueryEscape(query))
}

func TestSearchMatchesSubstrings(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	cases := []struct {
		query, body string
		isMatch     bool
	}{
		{"デート", "昨日は初デートでした", true},
		{"でーと", "デート", true},
		{"ﾃﾞｰﾄ", "デート", true},
		{"告白", "昨日告白した", true},
		{"ＦＩＲＳＴ　date", "Our first Date", true},
		{"date first", "first date", true},
		{"first kiss", "first date", false},
		{"恋 先輩", "先輩に恋をした", true},
		{"愛 先輩", "先輩に恋をした", false},
		{"恋 先", "先輩に恋をした", true},
		{"好きな好き", "好きな好み", false},
		{"💍💒", "Finally 💍💒", true},
		{"100%", "100% sure", true},
		{"1%0", "1%, %0 and 100", false},
		{"a_b", "a_b", true},
		{"ab_ab", "ab_a b_ab _ab abxab", false},
		{`\o/`, `Yes \o/`, true},
		{`"{a,b}'`, `x"{a,b}'x`, true},
	}

	for _, c := range cases {
		post := server.InsertPost(model.Post{AuthorID: hana.ID, Body: c.body})
		assert.Equal(t, c.isMatch, slices.Contains(searchPosts(hana, c.query), post.ID), "%q in %q", c.query, c.body)
	}
}

func TestSearchRefusesAQueryOutsideTheLengthLimits(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	for _, query := range []string{"恋", " a ", "❤️‍🔥", strings.Repeat("恋", 101)} {
		hana.Get("/search/posts?q=" + url.QueryEscape(query)).RequireInvalid("q")
	}
}

func TestSearchWithoutPostsIsEmpty(t *testing.T) {
	assert.Empty(t, searchPosts(apptest.New(t).NewMember("hana"), "デート"))
}

func TestSearchReadsPastAPageOfMutedMatches(t *testing.T) {
	server := apptest.New(t)
	hana, muted := server.NewMember("hana"), server.NewMember("muted")
	for range 3 {
		server.InsertPost(model.Post{AuthorID: hana.ID, Body: "デート"})
	}
	for range 25 {
		server.InsertPost(model.Post{AuthorID: muted.ID, Body: "デート"})
	}
	hana.Mute(muted)

	assert.Len(t, searchPosts(hana, "デート"), 3)
}

func TestSearchFollowsAnEdit(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	post := hana.CreatePost("片思いです")

	hana.Patch("/posts/"+post.ID.String(), apptest.Object{"body": "両思いです"}).RequireSuccess()

	assert.Empty(t, searchPosts(hana, "片思い"))
	assert.Equal(t, []uuid.UUID{post.ID}, searchPosts(hana, "両思い"))
}

func TestSearchEqualsAPlainScan(t *testing.T) {
	server, random := apptest.New(t), rand.New(rand.NewPCG(1, 1))
	hana := server.NewMember("hana")
	posts := make([]model.Post, 150)
	for index := range posts {
		// Weeks start on this Thursday, so some posts fall on a boundary, and several share a timestamp.
		createdAt := time.Date(2026, time.January, 1+random.IntN(40), 0, 0, 0, 0, time.UTC)
		posts[index] = server.InsertPost(model.Post{AuthorID: hana.ID, Body: generateText(random, 40), CreatedAt: createdAt})
	}
	slices.SortFunc(posts, func(a, b model.Post) int {
		return cmp.Or(b.CreatedAt.Compare(a.CreatedAt), slices.Compare(b.ID[:], a.ID[:]))
	})

	for range 80 {
		query := generateText(random, 2+random.IntN(3))
		if text.CountCharacters(text.Clean(query)) >= 2 {
			assert.Equal(t, scanPosts(posts, query), searchPosts(hana, query), "query %q", query)
		}
	}
}

// generateText draws from few characters, so that a random query often matches.
func generateText(random *rand.Rand, length int) string {
	characters := []string{"a", "A", "ｂ", "b", "で", "デ", "ﾃﾞ", "恋", "%", "_", `\`, " ", "　", "💕"}
	var generated strings.Builder
	for range length {
		generated.WriteString(characters[random.IntN(len(characters))])
	}
	return generated.String()
}

func scanPosts(posts []model.Post, query string) []uuid.UUID {
	terms := strings.Fields(text.Fold(query))
	var ids []uuid.UUID
	for _, post := range posts {
		body := text.Fold(post.Body)
		if !slices.ContainsFunc(terms, func(term string) bool { return !strings.Contains(body, term) }) {
			ids = append(ids, post.ID)
		}
	}
	return ids
}
