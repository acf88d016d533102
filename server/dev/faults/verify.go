package main

import (
	"context"
	"fmt"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/database"
)

// Each FROM clause selects the rows that break an invariant.
var violationsByInvariant = map[string]string{
	"like_count equals the likes": `posts WHERE like_count <> (SELECT count(*) FROM likes WHERE post_id = posts.id)`,
	"comment_count equals the visible comments": `posts
		WHERE comment_count <> (SELECT count(*) FROM comments WHERE post_id = posts.id AND state = 'visible')`,
	"follow counts equal the follows": `users
		WHERE follower_count <> (SELECT count(*) FROM follows WHERE followee_id = users.id)
		OR following_count <> (SELECT count(*) FROM follows WHERE follower_id = users.id)`,
	"each like has one notification": `likes JOIN posts ON posts.id = post_id WHERE user_id <> author_id
		AND (SELECT count(*) FROM notifications WHERE type = 'like' AND post_id = posts.id AND actor_id = user_id) <> 1`,
	"each comment has one notification": `comments JOIN posts ON posts.id = post_id WHERE comments.author_id <> posts.author_id
		AND (SELECT count(*) FROM notifications WHERE comment_id = comments.id) <> 1`,
	"each follow has one notification": `follows
		WHERE (SELECT count(*) FROM notifications WHERE type = 'follow' AND recipient_id = followee_id AND actor_id = follower_id) <> 1`,
	"each visible post is searchable": `posts WHERE state = 'visible' AND id NOT IN (SELECT post_id FROM post_search)`,
}

// write is an acknowledged write. A member makes each kind once, so rows must select one row for userID.
type write struct {
	rows      string
	userID    uuid.UUID
	mediaURLs []string
}

type ledger struct {
	mutex  sync.Mutex
	writes []write
}

func (l *ledger) add(rows string, userID uuid.UUID, mediaURLs ...string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.writes = append(l.writes, write{rows: rows, userID: userID, mediaURLs: mediaURLs})
}

func verifyData(ctx context.Context, cluster *cluster, ledger *ledger) error {
	db, err := database.Open(cluster.postgres.URL, 1)
	if err != nil {
		return err
	}
	defer database.Close(db)
	db = db.WithContext(ctx)

	reader := &client{serverURLs: []string{cluster.servers[0].URL}, statistics: newStatistics()}
	for _, write := range ledger.writes {
		if err := checkRowCount(db, 1, write.rows, write.userID); err != nil {
			return fmt.Errorf("%s for user %s: %w", write.rows, write.userID, err)
		}
		for _, url := range write.mediaURLs {
			if err := reader.send(ctx, http.MethodGet, url, nil, nil); err != nil {
				return err
			}
		}
	}
	for invariant, violations := range violationsByInvariant {
		if err := checkRowCount(db, 0, violations); err != nil {
			return fmt.Errorf("violations of %q: %w", invariant, err)
		}
	}
	return nil
}

func checkRowCount(db *gorm.DB, expected int, from string, values ...any) error {
	var rowCount int
	if err := db.Raw("SELECT count(*) FROM "+from, values...).Scan(&rowCount).Error; err != nil {
		return err
	}
	if rowCount != expected {
		return fmt.Errorf("expected %d rows, found %d", expected, rowCount)
	}
	return nil
}
