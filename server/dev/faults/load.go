package main

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"golang.org/x/sync/errgroup"

	"koyoi.app/server/internal/api"
)

const workerCount = 8

// load simulates members who all respond to one popular post.
type load struct {
	serverURLs      [2]string
	popularAuthorID uuid.UUID
	popularPostID   uuid.UUID
	ledger          ledger
}

func newLoad(ctx context.Context, serverURLs [2]string) (*load, error) {
	author, err := signUp(ctx, newStatistics(), serverURLs[:]...)
	if err != nil {
		return nil, err
	}
	postID, err := createPost(ctx, author)
	return &load{serverURLs: serverURLs, popularAuthorID: author.userID, popularPostID: postID}, err
}

// runDuring keeps the workers busy while work runs, and then lets each finish its current member.
func (l *load) runDuring(ctx context.Context, work func() error) (*statistics, error) {
	statistics := newStatistics()
	var isFinished atomic.Bool
	var workers errgroup.Group
	for index := range workerCount {
		// Only half of the workers upload, so that the others keep writing while uploads fail.
		uploadsPhotos := index%2 == 0
		workers.Go(func() (err error) {
			for err == nil && !isFinished.Load() {
				err = l.simulateMember(ctx, statistics, uploadsPhotos)
			}
			return err
		})
	}
	err := work()
	isFinished.Store(true)
	return statistics, errors.Join(err, workers.Wait())
}

func (l *load) simulateMember(ctx context.Context, statistics *statistics, uploadsPhoto bool) error {
	member, err := signUp(ctx, statistics, l.serverURLs[:]...)
	if err != nil {
		return err
	}
	steps := []func(context.Context, *client) error{l.readFeed, l.like, l.comment, l.follow, l.writeCalendarEntry, l.postText}
	if uploadsPhoto {
		steps = append(steps, l.postPhoto)
	}
	for _, step := range steps {
		if err := step(ctx, member); err != nil {
			return err
		}
	}
	return nil
}

func (l *load) readFeed(ctx context.Context, member *client) error {
	return member.send(ctx, http.MethodGet, "/feeds/new", nil, nil)
}

func (l *load) like(ctx context.Context, member *client) error {
	for _, method := range []string{http.MethodPut, http.MethodDelete, http.MethodPut} {
		if err := member.send(ctx, method, "/posts/"+l.popularPostID.String()+"/like", nil, nil); err != nil {
			return err
		}
	}
	l.ledger.add("likes WHERE user_id = ?", member.userID)
	return nil
}

func (l *load) comment(ctx context.Context, member *client) error {
	creation := api.CommentCreation{ID: uuid.New(), Body: "応援してます"}
	if err := member.send(ctx, http.MethodPost, "/posts/"+l.popularPostID.String()+"/comments", creation, nil); err != nil {
		return err
	}
	l.ledger.add("comments WHERE author_id = ?", member.userID)
	return nil
}

func (l *load) follow(ctx context.Context, member *client) error {
	if err := member.send(ctx, http.MethodPut, "/users/"+l.popularAuthorID.String()+"/follow", nil, nil); err != nil {
		return err
	}
	l.ledger.add("follows WHERE follower_id = ?", member.userID)
	return nil
}

func (l *load) writeCalendarEntry(ctx context.Context, member *client) error {
	entry := api.CalendarEntryWrite{Title: "記念日", Date: types.Date{Time: time.Now()}, Tag: api.CalendarTagAnniversary}
	if err := member.send(ctx, http.MethodPut, "/calendar/entries/"+uuid.NewString(), entry, nil); err != nil {
		return err
	}
	l.ledger.add("calendar_entries WHERE owner_id = ?", member.userID)
	return nil
}

func (l *load) postText(ctx context.Context, member *client) error {
	if _, err := createPost(ctx, member); err != nil {
		return err
	}
	l.ledger.add("posts WHERE author_id = ? AND images = '[]'", member.userID)
	return nil
}

func (l *load) postPhoto(ctx context.Context, member *client) error {
	photo, err := member.uploadPhoto(ctx)
	if err != nil {
		return err
	}
	if _, err := createPost(ctx, member, photo.URL); err != nil {
		return err
	}
	l.ledger.add("posts WHERE author_id = ? AND images <> '[]'", member.userID, photo.URL, photo.ThumbnailURL)
	return nil
}

func createPost(ctx context.Context, author *client, imageURLs ...string) (uuid.UUID, error) {
	creation := api.PostCreation{ID: uuid.New(), Category: api.CategoryMutual, Body: "昨日は初デートでした"}
	if len(imageURLs) > 0 {
		creation.ImageUrls = &imageURLs
	}
	return creation.ID, author.send(ctx, http.MethodPost, "/posts", creation, nil)
}
