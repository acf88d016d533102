// Package author builds the public identity that accompanies a member's posts, comments and notifications.
package author

import (
	"fmt"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
)

// FromUser returns the public identity of a user who has completed onboarding.
func FromUser(user model.User) api.Author {
	return api.Author{
		ID:                user.ID,
		Handle:            *user.Handle,
		DisplayName:       user.DisplayName,
		AvatarURL:         user.AvatarURL,
		ShowHandleOnShare: user.ShowHandleOnShare,
	}
}

// Columns returns the SQL select list that reads a Row from usersAlias.
func Columns(usersAlias string) string {
	return fmt.Sprintf(`%[1]s.id AS profile_id, %[1]s.handle AS profile_handle, %[1]s.display_name AS profile_display_name,
		%[1]s.avatar_url AS profile_avatar_url, %[1]s.show_handle_on_share AS profile_show_handle_on_share`, usersAlias)
}

// Row receives Columns. Embed it in the result type of a query that joins users.
type Row struct {
	ProfileID                uuid.UUID
	ProfileHandle            string
	ProfileDisplayName       string
	ProfileAvatarURL         *string
	ProfileShowHandleOnShare bool
}

// ToAuthor returns the joined user's public identity, or nil when an outer join matched no user.
func (r Row) ToAuthor() *api.Author {
	if r.ProfileID == uuid.Nil {
		return nil
	}
	return &api.Author{
		ID:                r.ProfileID,
		Handle:            r.ProfileHandle,
		DisplayName:       r.ProfileDisplayName,
		AvatarURL:         r.ProfileAvatarURL,
		ShowHandleOnShare: r.ProfileShowHandleOnShare,
	}
}
