package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// UserStatus is the state of an account.
type UserStatus string

// The values of users.status.
const (
	UserStatusActive  UserStatus = "active"
	UserStatusBanned  UserStatus = "banned"
	UserStatusDeleted UserStatus = "deleted"
)

// User is an account. Handle is nil until onboarding.
type User struct {
	ID                    uuid.UUID `gorm:"default:gen_random_uuid()"`
	AuthSubject           string    `gorm:"default:gen_random_uuid()"`
	EmailHash             []byte
	Handle                *string
	DisplayName           string
	NormalizedDisplayName string // text.Fold of DisplayName, for search.
	Bio                   string
	AvatarURL             *string
	Interests             []api.Category `gorm:"serializer:json;default:(-)"`
	ShowHandleOnShare     bool
	FollowerCount         int        `gorm:"->"`
	FollowingCount        int        `gorm:"->"`
	Role                  api.Role   `gorm:"default:member"`
	Status                UserStatus `gorm:"default:active"`
	CreatedAt             time.Time  `gorm:"autoCreateTime:false;default:now()"`
	DeletedAt             *time.Time
}

// ToMe returns the profile as its owner sees it, or nil before onboarding.
func (u User) ToMe() *api.Me {
	if u.Handle == nil {
		return nil
	}
	return &api.Me{
		ID:                u.ID,
		Handle:            *u.Handle,
		DisplayName:       u.DisplayName,
		Bio:               u.Bio,
		AvatarURL:         u.AvatarURL,
		Interests:         append(api.Interests{}, u.Interests...),
		ShowHandleOnShare: u.ShowHandleOnShare,
		FollowerCount:     u.FollowerCount,
		FollowingCount:    u.FollowingCount,
		Role:              u.Role,
		CreatedAt:         u.CreatedAt,
	}
}
