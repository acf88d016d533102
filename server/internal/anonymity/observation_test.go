package anonymity_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io/fs"
	"maps"
	"path"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/apptest"
)

// observations maps a description of each read, such as "reader GET /feeds/new", to everything that it returned.
type observations map[string]string

// observe reads every GET route as the reader and as the moderator, and every view of the console.
func (s scenario) observe(t *testing.T) observations {
	t.Helper()
	all := observations{}
	for _, target := range s.listRequestTargets(t) {
		for _, viewer := range []*apptest.Member{s.reader, s.moderator} {
			response := viewer.Get(target)
			require.Less(t, response.Status, 500, "%s: %s", target, response.Body)
			all[viewer.Handle+" GET "+target] = describeResponse(t, response)
		}
	}

	var views []string
	require.NoError(t, s.DB.Raw("SELECT 'console.' || viewname FROM pg_views WHERE schemaname = 'console'").Scan(&views).Error)
	for _, view := range views {
		rows, err := s.QueryConsole("SELECT * FROM " + view)
		require.NoError(t, err)
		all[view] = rows
	}
	return all
}

// without returns the observations whose description contains none of fragments.
func (o observations) without(fragments ...string) observations {
	remaining := maps.Clone(o)
	for _, fragment := range fragments {
		maps.DeleteFunc(remaining, func(description, _ string) bool { return strings.Contains(description, fragment) })
	}
	return remaining
}

// listRequestTargets fills each GET route's required parameters with every value that could reveal something.
func (s scenario) listRequestTargets(t *testing.T) []string {
	t.Helper()
	photo := s.story.Images[0]
	valuesByParameter := map[string][]string{
		"id":     {s.story.ID.String(), s.bannedStory.ID.String(), s.comment.ID.String(), s.event.ID.String(), s.author.ID.String()},
		"name":   {path.Base(photo.URL), path.Base(photo.ThumbnailURL)},
		"q":      {"secret", s.author.Handle},
		"handle": {s.author.Handle},
		"page":   {"privacy"},
	}
	spec, err := api.GetSpec()
	require.NoError(t, err)

	allTargets := []string{"/feeds/new?category=" + string(s.story.Category)}
	for route, item := range spec.Paths.Map() {
		if item.Get == nil {
			continue
		}
		targets := []string{route}
		for _, reference := range item.Get.Parameters {
			if parameter := reference.Value; parameter.Required {
				require.Contains(t, valuesByParameter, parameter.Name, "route %s needs values in valuesByParameter", route)
				targets = fillParameter(targets, parameter, valuesByParameter[parameter.Name])
			}
		}
		allTargets = append(allTargets, targets...)
	}
	return allTargets
}

func fillParameter(targets []string, parameter *openapi3.Parameter, values []string) (filled []string) {
	for _, target := range targets {
		for _, value := range values {
			if parameter.In == openapi3.ParameterInPath {
				filled = append(filled, strings.Replace(target, "{"+parameter.Name+"}", value, 1))
			} else {
				filled = append(filled, target+"?"+parameter.Name+"="+value)
			}
		}
	}
	return filled
}

// describeResponse returns the status, the headers that do not change with each request, and the unpacked body.
func describeResponse(t *testing.T, response *apptest.Response) string {
	t.Helper()
	header := response.Header.Clone()
	header.Del("Date")
	header.Del("X-Request-Id")
	body := string(response.Body)
	if header.Get("Content-Type") == "application/zip" {
		body = unpackArchive(t, response.Body)
	}
	return fmt.Sprintf("%d %v %s", response.Status, header, body)
}

func unpackArchive(t *testing.T, data []byte) string {
	t.Helper()
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	var contents strings.Builder
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		fmt.Fprintf(&contents, "%s: %s\n", file.Name, content)
	}
	return contents.String()
}
