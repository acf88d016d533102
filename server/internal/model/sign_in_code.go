package model

import "time"

// SignInCode is the latest code mailed to an address.
type SignInCode struct {
	EmailHash    []byte `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}
