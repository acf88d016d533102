package search

import (
	"context"
	"database/sql"
	"strings"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/postpage"
	"koyoi.app/server/internal/searchindex"
	"koyoi.app/server/internal/visibility"
)

// weeks counts down from the cursor to the oldest post. PostgreSQL knows that ordinality ascends, so it stops reading
// weeks when the page is full.
const weeks = `generate_series(
	get_week_number(least(@cursor_created_at, (SELECT max(created_at) FROM posts WHERE state = 'visible'))),
	get_week_number((SELECT min(created_at) FROM posts WHERE state = 'visible')),
	-1
) WITH ORDINALITY weeks (week_number, week_index)`

const candidatesInWeek = `
	SELECT post_id, created_at, folded_body FROM post_search
	WHERE build_search_keys(tokens, get_week_number(created_at)) @> build_search_keys(@tokens, weeks.week_number)
		AND (created_at, post_id) < ` + postpage.Cursor + `
	ORDER BY created_at DESC, post_id DESC`

// recentCandidates fills the page for a term that a fifth of all posts hold, for which a week has too many candidates.
const recentCandidates = `
	SELECT post_id, posts.created_at, folded_body FROM posts JOIN post_search ON post_search.post_id = posts.id
	WHERE posts.state = 'visible' AND ` + postpage.BeforeCursor + ` ` + postpage.NewestFirst + ` LIMIT 120`

var postsQuery = postpage.BuildScanQuery(selectMatches(recentCandidates), `
	SELECT matches.post_id FROM `+weeks+` CROSS JOIN LATERAL (`+selectMatches(candidatesInWeek)+`) matches
	ORDER BY weeks.week_index, matches.created_at DESC, matches.post_id DESC `+postpage.Limit)

// selectMatches returns the SQL that checks the candidates' text and visibility. OFFSET 0 and LIMIT 1 keep the sort below
// both checks, so that they stop when the page is full.
func selectMatches(candidates string) string {
	return `
	SELECT candidates.post_id, candidates.created_at FROM (` + candidates + ` OFFSET 0) candidates
	CROSS JOIN LATERAL (
		SELECT FROM posts ` + visibility.PostAuthorJoin + `
		WHERE posts.id = candidates.post_id AND ` + visibility.PostCondition(postpage.ViewerID) + ` LIMIT 1
	) visible
	WHERE candidates.folded_body LIKE ALL (CAST(@patterns AS text[]))
	ORDER BY candidates.created_at DESC, candidates.post_id DESC ` + postpage.Limit
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// SearchPosts lists the posts that contain every whitespace-separated term of the query.
func (h *Handler) SearchPosts(ctx context.Context, request api.SearchPostsRequestObject) (api.SearchPostsResponseObject, error) {
	query, err := parseQuery(request.Params.Q)
	if err != nil {
		return nil, err
	}
	terms := strings.Fields(query)
	if len(terms) == 0 {
		return api.SearchPosts200JSONResponse{Items: []api.Post{}}, nil
	}
	patterns := make([]string, len(terms))
	for index, term := range terms {
		patterns[index] = "%" + likeEscaper.Replace(term) + "%"
	}
	page, err := postpage.ReadPage(ctx, h.DB, postsQuery, request.Params.Cursor,
		sql.Named("tokens", database.ToArray(searchindex.TokenizeTerms(terms))),
		sql.Named("patterns", database.ToArray(patterns)))
	return api.SearchPosts200JSONResponse(page), err
}
