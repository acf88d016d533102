package push

import (
	"context"
	"fmt"
	"regexp"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/database"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/session"
)

var tokenPattern = regexp.MustCompile(`^[[:graph:]]+$`)

// Handler implements the push token operation.
type Handler struct {
	DB      *gorm.DB
	Senders Senders
}

// PutPushToken implements PUT /push-token. It takes the token from any other session, so that a device never receives
// the pushes of an account that used it before.
func (h *Handler) PutPushToken(ctx context.Context, request api.PutPushTokenRequestObject) (api.PutPushTokenResponseObject, error) {
	if !tokenPattern.MatchString(request.Body.Token) {
		return nil, apperror.Invalid("token", "must be printable ASCII without spaces")
	}
	if h.Senders[request.Body.Platform] == nil {
		return nil, apperror.Unavailable("push for "+string(request.Body.Platform), nil)
	}
	caller := session.GetCaller(ctx)
	token := model.PushToken{
		SessionID: caller.SessionID,
		UserID:    caller.UserID,
		Token:     request.Body.Token,
		Platform:  request.Body.Platform,
		Prefs:     request.Body.Prefs,
		Locale:    api.LocaleEn,
	}
	if request.Body.Locale != nil {
		token.Locale = *request.Body.Locale
	}

	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return storeToken(tx, token) })
	if database.IsForeignKeyViolation(err) {
		return nil, apperror.New(api.ErrorCodeUnauthorized, "session was revoked during the request")
	}
	if err != nil {
		return nil, fmt.Errorf("store push token: %w", err)
	}
	return api.PutPushToken204Response{}, nil
}

func storeToken(tx *gorm.DB, token model.PushToken) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", token.Token).Error; err != nil {
		return err
	}
	if err := tx.Delete(&model.PushToken{}, "token = ? AND session_id <> ?", token.Token, token.SessionID).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "session_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"token", "platform", "prefs", "locale", "registered_at"}),
	}).Create(&token).Error
}
