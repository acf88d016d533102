package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/apptest"
)

const markerAPP1 = 0xE1

// newMarkedPicture returns a white 40×20 picture whose top left quarter is black.
func newMarkedPicture() image.Image {
	return imaging.Paste(imaging.New(40, 20, color.White), imaging.New(20, 10, color.Black), image.Point{})
}

// buildEXIF returns a big-endian TIFF structure whose only tag is the orientation.
func buildEXIF(orientation byte) []byte {
	return []byte{'M', 'M', 0, 42, 0, 0, 0, 8, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
}

func buildEXIFSegment(orientation byte) []byte {
	return buildAPP1Segment(append([]byte("Exif\x00\x00"), buildEXIF(orientation)...))
}

func buildXMPSegment() []byte {
	return buildAPP1Segment([]byte("http://ns.adobe.com/xap/1.0/\x00" + `<x:xmpmeta xmlns:x="adobe:ns:meta/"/>`))
}

func buildAPP1Segment(payload []byte) []byte {
	return append(binary.BigEndian.AppendUint16([]byte{0xFF, markerAPP1}, uint16(len(payload)+2)), payload...)
}

// encodeJPEGWith inserts segments after the start-of-image marker.
func encodeJPEGWith(t *testing.T, picture image.Image, segments ...[]byte) []byte {
	t.Helper()
	return slices.Insert(apptest.EncodeJPEG(t, picture), 2, slices.Concat(segments...)...)
}

func encodePNG(t *testing.T, picture image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, picture))
	return file.Bytes()
}

// encodePNGWithOrientation inserts an eXIf chunk after the header chunk.
func encodePNGWithOrientation(t *testing.T, picture image.Image, orientation byte) []byte {
	t.Helper()
	const headerEnd = 33
	exif := buildEXIF(orientation)
	chunk := slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(exif))), []byte("eXIf"), exif)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk[4:]))
	return slices.Insert(encodePNG(t, picture), headerEnd, chunk...)
}

// encodePNGDeclaring returns a one-pixel PNG whose header declares the given size.
func encodePNGDeclaring(t *testing.T, width, height uint32) []byte {
	t.Helper()
	file := encodePNG(t, imaging.New(1, 1, color.White))
	const chunkStart, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	binary.BigEndian.PutUint32(file[widthOffset:], width)
	binary.BigEndian.PutUint32(file[heightOffset:], height)
	binary.BigEndian.PutUint32(file[checksumOffset:], crc32.ChecksumIEEE(file[chunkStart:checksumOffset]))
	return file
}

func downloadPicture(t *testing.T, member *apptest.Member, url string) image.Image {
	t.Helper()
	picture, err := jpeg.Decode(bytes.NewReader(member.Get(url).RequireSuccess().Body))
	require.NoError(t, err)
	return picture
}

func getBrightness(picture image.Image, point image.Point) uint8 {
	return color.GrayModel.Convert(picture.At(point.X, point.Y)).(color.Gray).Y
}
