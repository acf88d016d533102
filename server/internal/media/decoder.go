package media

import (
	"context"
	"fmt"
	"image"
	"image/color"
	"io"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apperror"
)

const (
	maxPixelCount = 50_000_000
	// Resizing allocates in proportion to the longer side, whatever the area.
	maxSourceSide       = 65_535
	maxConcurrentImages = 4
)

// imaging registers GIF, TIFF and BMP as well, so a successful decode does not mean that a format is accepted.
var acceptedFormats = map[string]imagemeta.ImageFormat{"jpeg": imagemeta.JPEG, "png": imagemeta.PNG, "webp": imagemeta.WebP}

var (
	errUnsupportedFormat = apperror.New(api.ErrorCodeUnsupportedMediaType, "file must be a JPEG, PNG or WebP image")
	errTooManyPixels     = apperror.New(api.ErrorCodePayloadTooLarge,
		fmt.Sprintf("file must not exceed %d pixels in all or %d on a side", maxPixelCount, maxSourceSide))
)

// Decoder turns uploaded files into bare pixels. The images that it decodes at one time have at most maxPixelCount
// pixels together, which bounds its memory.
type Decoder struct {
	pixelBudget *semaphore.Weighted
}

// NewDecoder returns a Decoder.
func NewDecoder() *Decoder {
	return &Decoder{pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// Decode returns the image in file upright, opaque and scaled down to at most maxSide pixels on a side.
func (d *Decoder) Decode(ctx context.Context, file *io.SectionReader, maxSide int) (image.Image, error) {
	config, formatName, err := image.DecodeConfig(reopen(file))
	format, isAccepted := acceptedFormats[formatName]
	if err != nil || !isAccepted || min(config.Width, config.Height) == 0 {
		return nil, errUnsupportedFormat
	}
	if max(config.Width, config.Height) > maxSourceSide || config.Width*config.Height > maxPixelCount {
		return nil, errTooManyPixels
	}

	weight := int64(max(config.Width*config.Height, maxPixelCount/maxConcurrentImages))
	if err := d.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, apperror.Unavailable("image decoder", err)
	}
	defer d.pixelBudget.Release(weight)

	source, _, err := image.Decode(reopen(file))
	if err != nil {
		return nil, apperror.Invalid("file", "is a damaged image")
	}
	// Scaling comes first, so that the later steps copy few pixels.
	scaled := flattenOntoWhite(imaging.Fit(source, maxSide, maxSide, imaging.CatmullRom))
	return applyOrientation(scaled, readOrientation(reopen(file), format)), nil
}

// reopen returns a reader at the start of file.
func reopen(file *io.SectionReader) *io.SectionReader {
	return io.NewSectionReader(file, 0, file.Size())
}

// flattenOntoWhite removes transparency, which a JPEG would show as black.
func flattenOntoWhite(picture *image.NRGBA) *image.NRGBA {
	if picture.Opaque() {
		return picture
	}
	canvas := imaging.New(picture.Bounds().Dx(), picture.Bounds().Dy(), color.White)
	return imaging.Overlay(canvas, picture, image.Point{}, 1)
}
