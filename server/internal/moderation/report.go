package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/ratelimit"
	"koyoi.app/server/internal/session"
)

const autoHideReportCount = 3

var reportRule = ratelimit.Rule{Name: "report", Limit: 30, Window: time.Hour, FailsOpen: true}

// Content is cleared while a moderator's dismissal covers its latest edit.
const isClearedSQL = `SELECT EXISTS (
	SELECT FROM moderation_actions
	WHERE target_type = @type AND target_id = @id AND action IN ('dismiss', 'restore')
		AND snapshot_at >= coalesce((SELECT edited_at FROM posts WHERE @type = 'post' AND id = @id), '-infinity'))`

// CreateReport stores the caller's report, and hides the content when it is the third open one.
func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	reporterID := session.GetUserID(ctx)
	if err := h.Limiter.Check(ctx, reportRule, reporterID.String()); err != nil {
		return nil, err
	}

	var reported target
	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		reported, err = queryTarget(tx, "lock_moderation_target(?, ?)", request.Body.TargetType, request.Body.TargetID)
		if err != nil {
			return err
		}
		return storeReport(tx, reported, reporterID, request.Body.Reason)
	})
	if err != nil {
		return nil, err
	}
	h.publishCounts(reported)
	return api.CreateReport204Response{}, nil
}

// storeReport needs the target's lock, so that simultaneous reports count each other.
func storeReport(tx *gorm.DB, reported target, reporterID uuid.UUID, reason api.ReportReason) error {
	var openCount int64
	err := tx.Table("open_reports").
		Where("target_type = ? AND target_id = ?", reported.TargetType, reported.TargetID).Count(&openCount).Error
	if err != nil {
		return fmt.Errorf("count open reports: %w", err)
	}
	if !isReportable(reported, openCount) {
		return errTargetNotFound
	}
	if reported.AuthorID == reporterID {
		return apperror.Invalid("target_id", "must not be the caller or the caller's own content")
	}

	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Report{
		ReporterID: &reporterID,
		TargetType: reported.TargetType,
		TargetID:   reported.TargetID,
		Reason:     reason,
		Snapshot:   reported.Body,
	})
	if insert.Error != nil {
		return fmt.Errorf("insert report: %w", insert.Error)
	}
	if openCount+insert.RowsAffected < autoHideReportCount {
		return nil
	}
	return hideUnlessCleared(tx, reported)
}

// isReportable admits content that reports have hidden, because a retry or a simultaneous report arrives after that.
// It ignores mutes, so a member can mute first and report afterwards.
func isReportable(reported target, openCount int64) bool {
	if reported.NamedAuthorID != nil && reported.AuthorStatus != model.UserStatusActive {
		return false
	}
	return reported.State == api.ContentStateVisible || (reported.State == api.ContentStateHidden && openCount > 0)
}

func hideUnlessCleared(tx *gorm.DB, reported target) error {
	var isCleared bool
	err := tx.Raw(isClearedSQL, map[string]any{"type": reported.TargetType, "id": reported.TargetID}).Scan(&isCleared).Error
	if err != nil || isCleared {
		return err
	}
	return tx.Exec("SELECT set_content_state(?, ?, 'hidden')", reported.TargetType, reported.TargetID).Error
}
