// Package seed fills an empty development database with fictional members and stories. It calls the HTTP API as those
// members would, and uses SQL only for likes and to move the results into the past.
package seed

import (
	"context"
	_ "embed"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

const concurrency = 4

//go:embed backdate.sql
var backdateSQL string

// Target is the server to seed.
type Target struct {
	DB *gorm.DB
	// Handler serves the API and the fake store's routes.
	Handler http.Handler
	// SignIn returns a session token for the account of email, which it creates.
	SignIn func(ctx context.Context, email string) (token string, err error)
}

type account struct {
	id    uuid.UUID
	token string
}

type seeder struct {
	Target
	content
	accountByHandle map[string]account
	eventIDByKey    map[string]uuid.UUID
	moderatorHandle string
}

// Run seeds target.
func Run(ctx context.Context, target Target) error {
	content, err := loadContent()
	if err != nil {
		return err
	}
	s := &seeder{Target: target, content: content, accountByHandle: map[string]account{}, eventIDByKey: map[string]uuid.UUID{}}

	if err := s.createAccounts(ctx); err != nil {
		return fmt.Errorf("seed accounts: %w", err)
	}
	if err := runForEach(ctx, s.Members, s.completeProfile); err != nil {
		return fmt.Errorf("seed profiles: %w", err)
	}
	if err := s.createEvents(ctx); err != nil {
		return fmt.Errorf("seed events: %w", err)
	}
	if err := runForEach(ctx, s.Stories, s.createStory); err != nil {
		return fmt.Errorf("seed stories: %w", err)
	}
	if err := runForEach(ctx, s.Entries, s.createCalendarEntry); err != nil {
		return fmt.Errorf("seed calendars: %w", err)
	}
	// Moderation comes last, because a banned member can do nothing more.
	if err := runForEach(ctx, s.Stories, s.moderateStory); err != nil {
		return fmt.Errorf("seed moderation: %w", err)
	}
	return s.DB.WithContext(ctx).Exec(backdateSQL).Error
}

func runForEach[T any](ctx context.Context, items []T, run func(context.Context, T) error) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(concurrency)
	for _, item := range items {
		group.Go(func() error { return run(ctx, item) })
	}
	return group.Wait()
}

// deriveID returns the same id for the same text in every run, so that the seeded database is reproducible.
func deriveID(text string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(text))
}
