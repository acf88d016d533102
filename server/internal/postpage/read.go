package postpage

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/author"
	"koyoi.app/server/internal/pagination"
	"koyoi.app/server/internal/session"
)

// ReadPage runs a query from BuildQuery for the caller. The arguments are sql.Named values.
func ReadPage(ctx context.Context, db *gorm.DB, query string, cursorParameter *string, arguments ...any) (api.PostPage, error) {
	cursor, err := pagination.ParseNewestFirst(cursorParameter)
	if err != nil {
		return api.PostPage{}, err
	}
	arguments = append(arguments, sql.Named("cursor_created_at", cursor.CreatedAt), sql.Named("cursor_id", cursor.ID))
	posts, err := readPosts(ctx, db, query, arguments)
	if err != nil {
		return api.PostPage{}, err
	}
	items, nextCursor := pagination.CutPage(posts, func(post api.Post) pagination.Cursor {
		return pagination.Cursor{CreatedAt: post.CreatedAt, ID: post.ID}
	})
	return api.PostPage{Items: items, NextCursor: nextCursor}, nil
}

// ReadOne runs a query from BuildQuery that has no cursor, and returns its first post or a not_found error.
func ReadOne(ctx context.Context, db *gorm.DB, query string, arguments ...any) (api.Post, error) {
	posts, err := readPosts(ctx, db, query, arguments)
	if err != nil {
		return api.Post{}, err
	}
	if len(posts) == 0 {
		return api.Post{}, apperror.NotFound("post")
	}
	return posts[0], nil
}

// readPosts scans explicitly, because GORM's reflection would take a quarter of a feed request's CPU time.
func readPosts(ctx context.Context, db *gorm.DB, query string, arguments []any) ([]api.Post, error) {
	arguments = append(arguments, sql.Named("viewer_id", session.GetUserID(ctx)))
	rows, err := db.WithContext(ctx).Raw(query, arguments...).Rows()
	if err != nil {
		return nil, fmt.Errorf("query posts: %w", err)
	}
	defer rows.Close()

	posts := make([]api.Post, 0, pagination.QueryLimit)
	for rows.Next() {
		post, err := scanPost(rows)
		if err != nil {
			return nil, fmt.Errorf("scan post: %w", err)
		}
		posts = append(posts, post)
	}
	return posts, rows.Err()
}

func scanPost(rows *sql.Rows) (api.Post, error) {
	post := api.Post{Images: []api.Image{}, ImageUrls: []string{}}
	var imagesJSON []byte
	var profile author.Row
	err := rows.Scan(
		&post.ID, &post.Category, &post.Body, &imagesJSON, &post.BackgroundID,
		&post.EventID, &post.EventTitle, &post.AllowComments,
		&post.LikeCount, &post.CommentCount, &post.State, &post.IsAnonymous,
		&post.IsLiked, &post.IsOwn, &post.CreatedAt, &post.EditedAt,
		&profile.ProfileID, &profile.ProfileHandle, &profile.ProfileDisplayName, &profile.ProfileAvatarURL,
		&profile.ProfileShowHandleOnShare,
	)
	if err != nil {
		return post, err
	}
	if !post.IsAnonymous {
		post.Author = profile.ToAuthor()
	}
	if imagesJSON != nil {
		if err := json.Unmarshal(imagesJSON, &post.Images); err != nil {
			return post, err
		}
	}
	for _, image := range post.Images {
		post.ImageUrls = append(post.ImageUrls, image.URL)
	}
	return post, nil
}
