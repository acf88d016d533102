// Package post serves stories: publishing, editing, deleting and hiding them, their feeds and their backgrounds.
package post

import "gorm.io/gorm"

// Handler implements the operations tagged "post".
type Handler struct {
	DB *gorm.DB
}
