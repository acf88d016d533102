package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/gif"
	"net/http"
	"os"
	"testing"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

func uploadPostImage(member *apptest.Member, file []byte) api.Image {
	return apptest.Decode[api.Image](member.Upload(api.MediaPurposePost, file))
}

func TestNoServedFileHasMetadata(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	var geotagged bytes.Buffer
	require.NoError(t, imagemeta.Write(imagemeta.WriteOptions{
		R: bytes.NewReader(apptest.EncodeJPEG(t, newMarkedPicture())), W: &geotagged, ImageFormat: imagemeta.JPEG,
		Meta: imagemeta.Meta{Creator: "Hana Sato", LatLong: &imagemeta.LatLong{Lat: 35.66, Long: 139.7}},
	}))
	metadataMarker := string([]byte{0xFF, markerAPP1}) // EXIF and XMP both use it.
	require.Contains(t, geotagged.String(), metadataMarker)

	for _, purpose := range []api.MediaPurpose{api.MediaPurposeAvatar, api.MediaPurposePost, api.MediaPurposeCalendar} {
		stored := apptest.Decode[api.Image](hana.Upload(purpose, geotagged.Bytes()))

		assert.NotContains(t, string(hana.Get(stored.URL).RequireSuccess().Body), metadataMarker, purpose)
		assert.NotContains(t, string(hana.Get(stored.ThumbnailURL).RequireSuccess().Body), metadataMarker, purpose)
	}
}

func TestUploadAppliesEachOrientation(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	// Where the stored top left corner is displayed.
	cornerByOrientation := map[byte]image.Point{
		1: {2, 2}, 2: {37, 2}, 3: {37, 17}, 4: {2, 17}, 5: {2, 2}, 6: {17, 2}, 7: {17, 37}, 8: {2, 37},
	}

	for orientation, corner := range cornerByOrientation {
		stored := uploadPostImage(hana, encodeJPEGWith(t, newMarkedPicture(), buildEXIFSegment(orientation)))

		picture := downloadPicture(t, hana, stored.URL)
		assert.Equal(t, orientation >= 5, picture.Bounds().Dx() == 20, "orientation %d", orientation)
		assert.Less(t, getBrightness(picture, corner), uint8(32), "orientation %d", orientation)
	}
}

func TestUploadFindsTheOrientationAfterXMP(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	stored := uploadPostImage(hana, encodeJPEGWith(t, newMarkedPicture(), buildXMPSegment(), buildEXIFSegment(6)))

	assert.Equal(t, image.Pt(20, 40), image.Pt(stored.Width, stored.Height))
}

func TestUploadAppliesTheOrientationOfAPNG(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	stored := uploadPostImage(hana, encodePNGWithOrientation(t, newMarkedPicture(), 6))

	assert.Equal(t, image.Pt(20, 40), image.Pt(stored.Width, stored.Height))
}

func TestUploadAcceptsDamagedMetadata(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	stored := uploadPostImage(hana, encodeJPEGWith(t, newMarkedPicture(), buildAPP1Segment([]byte("Exif\x00\x00MM\x00\x2a\xff\xff"))))

	assert.Equal(t, 40, stored.Width)
}

func TestTransparencyBecomesWhite(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	stored := uploadPostImage(hana, encodePNG(t, imaging.New(8, 8, color.Transparent)))

	assert.Greater(t, getBrightness(downloadPicture(t, hana, stored.URL), image.Pt(4, 4)), uint8(250))
}

func TestUploadConvertsWebP(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	file, err := os.ReadFile("testdata/40x20.webp")
	require.NoError(t, err)

	stored := uploadPostImage(hana, file)

	assert.Equal(t, image.Pt(40, 20), downloadPicture(t, hana, stored.URL).Bounds().Size())
}

func TestLargeImageIsScaledToBothSizes(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	stored := uploadPostImage(hana, apptest.EncodeJPEG(t, imaging.New(4096, 256, color.White)))

	assert.Equal(t, image.Pt(2048, 128), downloadPicture(t, hana, stored.URL).Bounds().Size())
	assert.Equal(t, image.Pt(800, 50), downloadPicture(t, hana, stored.ThumbnailURL).Bounds().Size())
}

func TestOnePixelStripKeepsItsHeight(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	stored := uploadPostImage(hana, encodePNG(t, imaging.New(10_000, 1, color.White)))

	assert.Equal(t, image.Pt(800, 1), downloadPicture(t, hana, stored.ThumbnailURL).Bounds().Size())
}

func TestUploadRefusesUnusableFiles(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, newMarkedPicture(), nil))
	jpegFile := apptest.EncodeJPEG(t, newMarkedPicture())
	cases := map[string]struct {
		file     []byte
		expected api.ErrorCode
	}{
		"HEIC":                {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), api.ErrorCodeUnsupportedMediaType},
		"GIF":                 {gifFile.Bytes(), api.ErrorCodeUnsupportedMediaType},
		"empty":               {nil, api.ErrorCodeUnsupportedMediaType},
		"truncated":           {jpegFile[:len(jpegFile)-10], api.ErrorCodeInvalidRequest},
		"huge declared area":  {encodePNGDeclaring(t, 60_000, 60_000), api.ErrorCodePayloadTooLarge},
		"huge declared width": {encodePNGDeclaring(t, 40_000_000, 1), api.ErrorCodePayloadTooLarge},
		"over 15 MB":          {append(jpegFile, make([]byte, 15<<20)...), api.ErrorCodePayloadTooLarge},
	}

	for name, c := range cases {
		t.Log(name)
		hana.Upload(api.MediaPurposePost, c.file).RequireError(c.expected)
	}

	assert.Zero(t, server.CountMediaFiles())
}

func TestUploadRefusesAnUnknownPurpose(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	hana.Upload("wallpaper", apptest.EncodeJPEG(t, newMarkedPicture())).RequireInvalid("purpose")
}

func TestUploadRefusesABodyThatIsNoCompleteForm(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")

	for _, contentType := range []string{"multipart/form-data; boundary=x", "multipart/form-data", "application/json"} {
		response := hana.Send(http.MethodPost, "/media", http.Header{"Content-Type": {contentType}}, []byte("--x\r\nContent-"))

		assert.Equal(t, 4, response.Status/100, "%s: %s", contentType, response.Body)
	}
}

func TestUploadsAreRateLimited(t *testing.T) {
	hana := apptest.New(t).NewMember("hana")
	for range 500 {
		hana.Upload(api.MediaPurposePost, nil).RequireError(api.ErrorCodeUnsupportedMediaType)
	}

	hana.Upload(api.MediaPurposePost, nil).RequireError(api.ErrorCodeRateLimited)
}

func TestUploadIsUnavailableWithoutTheMediaDirectory(t *testing.T) {
	server := apptest.New(t)
	hana := server.NewMember("hana")
	require.NoError(t, os.Remove(server.Config.MediaDirectory))

	hana.Upload(api.MediaPurposePost, apptest.EncodeJPEG(t, newMarkedPicture())).RequireError(api.ErrorCodeServiceUnavailable)
}
