package model

import (
	"time"

	"github.com/google/uuid"

	"koyoi.app/server/internal/api"
)

// Report is a member's complaint about a post, comment or user. Snapshot holds the text that they saw.
type Report struct {
	ID         uuid.UUID `gorm:"default:gen_random_uuid()"`
	ReporterID *uuid.UUID
	TargetType api.TargetType
	TargetID   uuid.UUID
	Reason     api.ReportReason
	Snapshot   string
	State      string    `gorm:"default:open"`
	CreatedAt  time.Time `gorm:"->"`
}
