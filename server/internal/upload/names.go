// Package upload stores members' images and records which object uses each one.
package upload

import (
	"crypto/rand"
	"regexp"
	"strings"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/model"
)

const (
	// URLPrefix precedes a file name in a media URL.
	URLPrefix = "/media/"

	fullSizeSuffix  = ".jpg"
	thumbnailSuffix = "-thumbnail.jpg"
)

var fileNamePattern = regexp.MustCompile(`^([a-z0-9]+)(?:-thumbnail)?\.jpg$`)

// ParseFileName returns the name of the upload that has a file called fileName.
func ParseFileName(fileName string) (name string, ok bool) {
	match := fileNamePattern.FindStringSubmatch(fileName)
	if match == nil {
		return "", false
	}
	return match[1], true
}

func parseURL(url string) (name string, ok bool) {
	name, ok = ParseFileName(strings.TrimPrefix(url, URLPrefix))
	return name, ok && url == URLPrefix+name+fullSizeSuffix
}

func generateName() string {
	return strings.ToLower(rand.Text())
}

func toImage(upload model.Upload) api.Image {
	return api.Image{
		URL:          URLPrefix + upload.Name + fullSizeSuffix,
		ThumbnailURL: URLPrefix + upload.Name + thumbnailSuffix,
		Width:        upload.Width,
		Height:       upload.Height,
	}
}
