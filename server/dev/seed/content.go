package seed

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"time"

	"go.yaml.in/yaml/v3"

	"koyoi.app/server/internal/api"
)

//go:embed data/*.yaml
var dataFiles embed.FS

// content is the fictional data under data/. Members are referred to by handle, and pictures by scene name.
type content struct {
	Members []member
	Events  []event
	Stories []story
	Entries []calendarEntry
}

type member struct {
	Handle      string
	Email       string
	Name        string
	Bio         string
	Avatar      string
	Interests   []api.Category
	Follows     []string
	Mutes       []string
	ShowsHandle bool `yaml:"shows_handle"`
	IsPremium   bool `yaml:"is_premium"`
	IsModerator bool `yaml:"is_moderator"`
	// A disruptive member likes nothing.
	IsDisruptive bool `yaml:"is_disruptive"`
	// Reports maps each reporter of the profile to their reason.
	Reports map[string]api.ReportReason
}

type event struct {
	Key         string
	Title       string
	Description string
	Hashtag     string
	Category    api.Category
	Banner      string
	FirstDay    int `yaml:"first_day"`
	LastDay     int `yaml:"last_day"`
}

type story struct {
	Author         string
	Age            time.Duration
	Category       api.Category
	Body           string
	Background     string
	Event          string
	Pictures       []string
	IsAnonymous    bool  `yaml:"is_anonymous"`
	AllowsComments *bool `yaml:"allows_comments"`
	Likes          int
	// Each comment maps one handle to its text.
	Comments []map[string]string
	Reports  map[string]api.ReportReason
	// LastCommentReports are reports on the last of Comments.
	LastCommentReports map[string]api.ReportReason `yaml:"last_comment_reports"`
	// Action is how the moderator resolved Reports. Without it they stay open.
	Action api.ModerationAction
}

type calendarEntry struct {
	Owner         string
	Title         string
	Note          string
	Tag           api.CalendarTag
	Day           int
	YearsAgo      int `yaml:"years_ago"`
	Time          *string
	Photo         string
	RepeatsYearly bool `yaml:"repeats_yearly"`
	HasReminder   bool `yaml:"has_reminder"`
}

func loadContent() (content, error) {
	paths, err := fs.Glob(dataFiles, "data/*.yaml")
	if err != nil {
		return content{}, err
	}
	var all content
	for _, path := range paths {
		data, err := dataFiles.ReadFile(path)
		if err != nil {
			return content{}, err
		}
		decoder := yaml.NewDecoder(bytes.NewReader(data))
		decoder.KnownFields(true)
		var part content
		if err := decoder.Decode(&part); err != nil {
			return content{}, fmt.Errorf("parse %s: %w", path, err)
		}
		all.Members = append(all.Members, part.Members...)
		all.Events = append(all.Events, part.Events...)
		all.Stories = append(all.Stories, part.Stories...)
		all.Entries = append(all.Entries, part.Entries...)
	}
	return all, nil
}
