package seed

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

func (s *seeder) moderateStory(ctx context.Context, story story) error {
	lastCommentID := story.getCommentID(len(story.Comments) - 1)
	if err := s.createReports(ctx, api.TargetTypeComment, lastCommentID, story.LastCommentReports); err != nil {
		return err
	}
	if err := s.createReports(ctx, api.TargetTypePost, story.getID(), story.Reports); err != nil {
		return err
	}
	if story.Action == "" {
		return nil
	}
	action := api.ModerationActionCreation{TargetType: api.TargetTypePost, TargetID: story.getID(), Action: story.Action}
	return s.call(ctx, s.moderatorHandle, http.MethodPost, "/moderation/actions", action, nil)
}

func (s *seeder) createReports(
	ctx context.Context, targetType api.TargetType, targetID uuid.UUID, reasonByHandle map[string]api.ReportReason,
) error {
	for handle, reason := range reasonByHandle {
		report := api.ReportCreation{TargetType: targetType, TargetID: targetID, Reason: reason}
		if err := s.call(ctx, handle, http.MethodPost, "/reports", report, nil); err != nil {
			return err
		}
	}
	return nil
}
