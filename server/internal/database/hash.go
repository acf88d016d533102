package database

import (
	"crypto/sha256"
	"encoding/hex"
	"io/fs"
)

// HashMigrations returns a digest that changes whenever a migration does.
func HashMigrations() (string, error) {
	names, err := fs.Glob(Migrations, "migrations/*")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := Migrations.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}
