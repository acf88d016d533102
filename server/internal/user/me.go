package user

import (
	"context"
	"strings"
	"unicode"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/session"
	"koyoi.app/server/internal/text"
	"koyoi.app/server/internal/upload"
)

const (
	maxDisplayNameLength = 30
	maxBioLength         = 160
)

var errHandleTaken = &apperror.Error{Code: api.ErrorCodeHandleTaken, Message: "handle is in use or reserved", Field: "handle"}

// GetMe returns the caller's profile.
func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	var user model.User
	if err := h.DB.WithContext(ctx).Take(&user, "id = ?", session.GetUserID(ctx)).Error; err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse(*user.ToMe()), nil
}

// CreateMe finishes onboarding. A repeated request returns the profile that the first one created.
func (h *Handler) CreateMe(ctx context.Context, request api.CreateMeRequestObject) (api.CreateMeResponseObject, error) {
	body := request.Body
	if !body.AgeConfirmed {
		return nil, apperror.Invalid("age_confirmed", "must be true")
	}
	handle, err := parseHandle(body.Handle)
	if err != nil {
		return nil, err
	}

	user, err := h.changeCaller(ctx, func(tx *gorm.DB, user *model.User) error {
		if user.Handle != nil {
			return nil
		}
		isTaken, err := isHandleTaken(tx, handle, user.ID)
		if err != nil {
			return err
		}
		if isTaken {
			return errHandleTaken
		}
		user.Handle = &handle
		return applyUpdate(tx, user, api.MeUpdate{DisplayName: &body.DisplayName, Interests: body.Interests})
	})
	if database.IsUniqueViolation(err) {
		return nil, errHandleTaken
	}
	if err != nil {
		return nil, err
	}
	return api.CreateMe201JSONResponse(*user.ToMe()), nil
}

// UpdateMe changes the fields that the request names.
func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.changeCaller(ctx, func(tx *gorm.DB, user *model.User) error {
		return applyUpdate(tx, user, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(*user.ToMe()), nil
}

// changeCaller locks the caller's row, applies change and saves the profile, in one transaction.
func (h *Handler) changeCaller(ctx context.Context, change func(*gorm.DB, *model.User) error) (user model.User, err error) {
	err = h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", session.GetUserID(ctx)).Error
		if err != nil {
			return err
		}
		if err := change(tx, &user); err != nil {
			return err
		}
		return tx.Select("handle", "display_name", "normalized_display_name", "bio", "avatar_url", "interests",
			"show_handle_on_share").Updates(&user).Error
	})
	return user, err
}

func applyUpdate(tx *gorm.DB, user *model.User, update api.MeUpdate) (err error) {
	if update.DisplayName != nil {
		if user.DisplayName, err = parseDisplayName(*update.DisplayName); err != nil {
			return err
		}
		user.NormalizedDisplayName = text.Fold(user.DisplayName)
	}
	if update.Bio != nil {
		if user.Bio, err = text.Parse("bio", *update.Bio, 0, maxBioLength); err != nil {
			return err
		}
	}
	if update.Interests != nil {
		user.Interests = *update.Interests
	}
	if update.ShowHandleOnShare != nil {
		user.ShowHandleOnShare = *update.ShowHandleOnShare
	}
	if !update.AvatarURL.IsSpecified() {
		return nil
	}
	user.AvatarURL = nil
	if !update.AvatarURL.IsNull() {
		user.AvatarURL = new(update.AvatarURL.MustGet())
	}
	avatar := upload.Target{Purpose: api.MediaPurposeAvatar, ObjectID: user.ID, OwnerID: user.ID, Field: "avatar_url"}
	return upload.AttachOptional(tx, avatar, user.AvatarURL)
}

func parseDisplayName(value string) (string, error) {
	displayName, err := text.Parse("display_name", value, 1, maxDisplayNameLength)
	if err == nil && strings.ContainsFunc(displayName, unicode.IsControl) {
		return "", apperror.Invalid("display_name", "must be one line without control characters")
	}
	return displayName, err
}
