package media

import (
	"image"
	"io"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

// transformByOrientation has the EXIF orientations that are not upright. imaging rotates counterclockwise.
var transformByOrientation = map[int]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// readOrientation returns the EXIF orientation, or 0 without one. imaging's own reader misses EXIF that follows XMP,
// and reads only JPEG.
func readOrientation(file io.ReadSeeker, format imagemeta.ImageFormat) int {
	orientation := 0
	// Damaged metadata is no reason to refuse an image whose pixels decode.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           file,
		ImageFormat: format,
		Sources:     imagemeta.EXIF,
		HandleTag: func(tag imagemeta.TagInfo) error {
			if tag.Tag != "Orientation" {
				return nil
			}
			value, _ := tag.Value.(uint16)
			orientation = int(value)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

func applyOrientation(picture *image.NRGBA, orientation int) *image.NRGBA {
	if transform, ok := transformByOrientation[orientation]; ok {
		return transform(picture)
	}
	return picture
}
