package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// Event is a themed period to which posts can be attached. NoticeCompletedAt is set once every member has its notice.
type Event struct {
	ID                uuid.UUID `gorm:"default:gen_random_uuid()"`
	Title             string
	Description       string
	BannerURL         *string
	Hashtag           string
	Category          api.Category
	StartsAt          time.Time
	EndsAt            time.Time
	NoticeLastUserID  uuid.UUID
	NoticeCompletedAt *time.Time
	CreatedAt         time.Time `gorm:"autoCreateTime:false;default:now()"`
}
