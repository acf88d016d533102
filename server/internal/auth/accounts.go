package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"koyoi.app/server/internal/model"
)

// Accounts finds users by email address. The database holds only a keyed hash of each address.
type Accounts struct {
	DB      *gorm.DB
	HashKey string
}

// FindOrCreate returns the user of a normalized address. A new user has no profile yet.
func (a Accounts) FindOrCreate(ctx context.Context, address string) (model.User, error) {
	user := model.User{EmailHash: a.hashAddress(address)}
	// Unlike DO NOTHING, an update that changes nothing returns the existing row.
	keepExisting := clause.OnConflict{
		Columns:   []clause.Column{{Name: "email_hash"}},
		DoUpdates: clause.AssignmentColumns([]string{"email_hash"}),
	}
	err := a.DB.WithContext(ctx).Clauses(keepExisting, clause.Returning{}).Create(&user).Error
	if err != nil {
		return model.User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}

// CheckHashKey records the key's fingerprint on first use, and refuses another key afterwards.
func (a Accounts) CheckHashKey(ctx context.Context) error {
	var matches bool
	err := a.DB.WithContext(ctx).Raw(`INSERT INTO key_fingerprints VALUES ('EMAIL_HASH_KEY', @fingerprint)
		ON CONFLICT (name) DO UPDATE SET name = excluded.name RETURNING fingerprint = @fingerprint`,
		map[string]any{"fingerprint": a.hash("fingerprint")}).Scan(&matches).Error
	if err != nil {
		return fmt.Errorf("check EMAIL_HASH_KEY: %w", err)
	}
	if !matches {
		return errors.New("EMAIL_HASH_KEY differs from the key that this database was first used with; no member could sign in")
	}
	return nil
}

func (a Accounts) hashAddress(address string) []byte {
	return a.hash("address:" + address)
}

func (a Accounts) hashCode(address, code string) []byte {
	return a.hash("code:" + address + ":" + code)
}

func (a Accounts) hash(value string) []byte {
	hash := hmac.New(sha256.New, []byte(a.HashKey))
	hash.Write([]byte(value))
	return hash.Sum(nil)
}
