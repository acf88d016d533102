package moderation

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/text"
)

// GrantModerator gives the moderator role to the active user with the given handle, which may start with "@".
func GrantModerator(ctx context.Context, db *gorm.DB, handle string) error {
	foldedHandle := strings.TrimPrefix(text.Fold(text.Clean(handle)), "@")
	result := db.WithContext(ctx).Model(&model.User{}).
		Where("lower(handle) = ? AND status = 'active'", foldedHandle).
		Update("role", api.RoleModerator)
	if result.Error != nil {
		return fmt.Errorf("update role: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("no active user has the handle %q", handle)
	}
	return nil
}
