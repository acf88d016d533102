package search

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"unicode"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/visibility"
)

// A generic plan cannot use an index for LIKE with a bound pattern, so the prefix is a range in byte order.
var usersQuery = `
	SELECT users.* FROM users
	WHERE (lower(users.handle) COLLATE "C" BETWEEN @prefix AND @prefix_end
			OR users.normalized_display_name COLLATE "C" BETWEEN @prefix AND @prefix_end)
		AND ` + visibility.UserCondition("@viewer_id", "users") + `
		AND NOT EXISTS (
			SELECT FROM users previous
			WHERE previous.id = @cursor_id AND (` + buildSortKey("users") + `) <= (` + buildSortKey("previous") + `))
	ORDER BY ` + buildSortKey("users") + fmt.Sprint(" LIMIT ", pagination.QueryLimit)

// buildSortKey orders users by handle, with an exact match first.
func buildSortKey(usersAlias string) string {
	return fmt.Sprintf(`lower(%[1]s.handle) <> @prefix, lower(%[1]s.handle) COLLATE "C"`, usersAlias)
}

// SearchUsers lists the users whose handle or display name starts with the query.
func (h *Handler) SearchUsers(ctx context.Context, request api.SearchUsersRequestObject) (api.SearchUsersResponseObject, error) {
	query, err := parseQuery(request.Params.Q)
	if err != nil {
		return nil, err
	}
	cursor, err := pagination.ParseOldestFirst(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	prefix := strings.TrimPrefix(query, "@")

	var users []model.User
	err = h.DB.WithContext(ctx).Raw(usersQuery,
		sql.Named("prefix", prefix), sql.Named("prefix_end", prefix+string(unicode.MaxRune)),
		sql.Named("viewer_id", session.GetUserID(ctx)), sql.Named("cursor_id", cursor.ID),
	).Scan(&users).Error
	if err != nil {
		return nil, err
	}

	authors := make([]api.Author, len(users))
	for index, user := range users {
		authors[index] = author.FromUser(user)
	}
	// The cursor holds no time, because the time at which a member joined is private.
	items, nextCursor := pagination.CutPage(authors, func(last api.Author) pagination.Cursor { return pagination.Cursor{ID: last.ID} })
	return api.SearchUsers200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
