package upload

import (
	"context"
	"errors"
	"image"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/model"
)

const (
	maxThumbnailSide = 800
	jpegQuality      = 85
	eraseBatchSize   = 500
)

// Store keeps the files of uploads in one directory, which all instances share.
type Store struct {
	directory string
}

// NewStore returns a Store over an existing directory.
func NewStore(directory string) *Store {
	return &Store{directory: directory}
}

// Create stores an opaque picture and its list-size variant as JPEG files without metadata.
func (s *Store) Create(
	ctx context.Context, db *gorm.DB, ownerID uuid.UUID, purpose api.MediaPurpose, picture image.Image,
) (api.Image, error) {
	size := picture.Bounds().Size()
	upload := model.Upload{Name: generateName(), OwnerID: &ownerID, Purpose: purpose, Width: size.X, Height: size.Y}
	// The row comes first, so that the cleanup job finds whatever a crash leaves on disk.
	if err := db.WithContext(ctx).Create(&upload).Error; err != nil {
		return api.Image{}, err
	}
	if err := s.writeFiles(upload.Name, picture); err != nil {
		discardError := discard(db.WithContext(ctx).Where("name = ?", upload.Name))
		return api.Image{}, apperror.Unavailable("media storage", errors.Join(err, discardError))
	}
	return toImage(upload), nil
}

// Open opens the file behind a media URL. It does not check who may read it.
func (s *Store) Open(url string) (*os.File, error) {
	return os.OpenInRoot(s.directory, strings.TrimPrefix(url, URLPrefix))
}

// EraseDiscarded removes the files and then the rows of all discarded uploads.
func (s *Store) EraseDiscarded(ctx context.Context, db *gorm.DB) error {
	db = db.WithContext(ctx)
	for {
		var names []string
		err := db.Model(&model.Upload{}).Where("is_discarded").Limit(eraseBatchSize).Pluck("name", &names).Error
		if err != nil || len(names) == 0 {
			return err
		}
		if err := s.removeFiles(names); err != nil {
			return err
		}
		if err := db.Delete(&model.Upload{}, "name IN ?", names).Error; err != nil {
			return err
		}
	}
}

func (s *Store) writeFiles(name string, picture image.Image) error {
	if err := s.writeJPEG(name+fullSizeSuffix, picture); err != nil {
		return err
	}
	thumbnail := imaging.Fit(picture, maxThumbnailSide, maxThumbnailSide, imaging.Linear)
	if err := s.writeJPEG(name+thumbnailSuffix, thumbnail); err != nil {
		return err
	}
	return s.syncDirectory()
}

func (s *Store) writeJPEG(fileName string, picture image.Image) error {
	file, err := os.OpenFile(filepath.Join(s.directory, fileName), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	return errors.Join(imaging.Encode(file, picture, imaging.JPEG, imaging.JPEGQuality(jpegQuality)), file.Sync(), file.Close())
}

// removeFiles ends with syncDirectory, which also fails when the directory itself is missing: the rows must outlive
// files that an unmounted volume still holds.
func (s *Store) removeFiles(names []string) error {
	for _, name := range names {
		for _, suffix := range []string{fullSizeSuffix, thumbnailSuffix} {
			if err := os.Remove(filepath.Join(s.directory, name+suffix)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return err
			}
		}
	}
	return s.syncDirectory()
}

func (s *Store) syncDirectory() error {
	directory, err := os.Open(s.directory)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
