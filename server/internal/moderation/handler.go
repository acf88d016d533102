// Package moderation takes reports and lets moderators act on them. The actions themselves are database functions,
// which the database console calls too.
package moderation

import (
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
	"koyoi.app/server/internal/ratelimit"
)

// The SQLSTATEs that the moderation functions raise.
const (
	noDataFound           = "P0002"
	invalidParameterValue = "22023"
)

var errTargetNotFound = apperror.NotFound("target")

// Sockets carries the effects of moderation to connected clients.
type Sockets interface {
	DisconnectUser(userID uuid.UUID)
	PublishPostCounts(postID uuid.UUID)
}

// Handler implements the moderation operations. The router admits only moderators to those under /moderation.
type Handler struct {
	DB      *gorm.DB
	Limiter *ratelimit.Limiter
	Sockets Sockets
}

// target is a row of the view moderation_targets. NamedAuthorID is nil for anonymous content.
type target struct {
	TargetType    api.TargetType
	TargetID      uuid.UUID
	PostID        uuid.UUID
	NamedAuthorID *uuid.UUID
	AuthorID      uuid.UUID
	AuthorStatus  model.UserStatus
	Body          string
	State         api.ContentState
}

// queryTarget runs a database function that returns a target, and converts the refusals that it raises.
func queryTarget(db *gorm.DB, functionCall string, arguments ...any) (target, error) {
	var result target
	err := db.Raw("SELECT * FROM "+functionCall, arguments...).Scan(&result).Error
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch pgError.Code {
		case noDataFound:
			return target{}, errTargetNotFound
		case invalidParameterValue:
			return target{}, apperror.Invalid("action", "is not allowed: "+pgError.Message)
		}
	}
	return result, err
}

// publishCounts updates open screens after a change that may have hidden or restored a comment.
func (h *Handler) publishCounts(changed target) {
	if changed.TargetType == api.TargetTypeComment {
		h.Sockets.PublishPostCounts(changed.PostID)
	}
}
