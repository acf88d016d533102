package app_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"koyoi.app/server/dev/fake"
	"koyoi.app/server/internal/api"
	"koyoi.app/server/internal/app"
	"koyoi.app/server/internal/apptest"
	"koyoi.app/server/internal/billing"
	"koyoi.app/server/internal/config"
	"koyoi.app/server/internal/pagination"
)

// Each value is valid for some field or parameter, so many of them reach the handlers and PostgreSQL.
var (
	extremeStrings = []string{
		"", " ", "..", "-1", "9223372036854775807", "9223372036854775808", `'; -- %_\ @name ? $1`, "\u0301\u0301", "\u202E\U0010FFFF",
		strings.Repeat("ﷺ", 100), strings.Repeat("あ", 1000), strings.Repeat("👨‍👩‍👧‍👦", 30),
		"0001-01-01", "9999-12-31", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999Z", "2027-02-14T00:00:00.0000001Z",
		uuid.Nil.String(), uuid.Max.String(),
		pagination.Cursor{}.String(), pagination.Cursor{CreatedAt: time.Date(10000, 1, 1, 0, 0, 0, 0, time.UTC)}.String(),
	}
	extremeJSON = []json.RawMessage{
		[]byte("null"), []byte("[]"), []byte(`[""]`), []byte("-1"), []byte("9223372036854775807"), []byte("9223372036854775808"),
		[]byte("1e2"), []byte("1e400"), []byte(`"\ud800"`),
	}
)

// sweepTarget has one object of each kind that a path can name, and no unconfigured service.
type sweepTarget struct {
	server   *apptest.Server
	member   *apptest.Member
	idByPath map[string]uuid.UUID
}

func newSweepTarget(t *testing.T) sweepTarget {
	t.Helper()
	first := apptest.New(t)
	store, err := fake.NewStore(t.Context(), first.DB)
	require.NoError(t, err)
	server := first.NewInstance(func(cfg *config.Config, services *app.Services) {
		cfg.SignInLimitPerAddress = 1000
		services.PushSenders = new(fake.Push).Senders()
		services.Stores = billing.Stores{api.PlatformIos: store}
	})

	member := server.NewModerator("moderator")
	event := apptest.Decode[api.Event](member.Post("/events", apptest.Object{
		"title": "Event", "hashtag": "event", "category": "other", "starts_at": "2020-01-01T00:00:00Z", "ends_at": "2999-01-01T00:00:00Z",
	}))
	idByPath := map[string]uuid.UUID{"posts": member.CreatePost("example").ID, "events": event.ID, "users": member.ID}
	return sweepTarget{server: server, member: member, idByPath: idByPath}
}

func (s sweepTarget) buildRequest(o operation) request {
	built := o.buildRequest()
	if id, ok := s.idByPath[strings.Split(o.path, "/")[1]]; ok && built.parameters["id"] != "" {
		return built.withParameter("id", id.String())
	}
	return built
}

func (s sweepTarget) assertNoServerError(t *testing.T, sent request, name string, value any) {
	t.Helper()
	response := sent.send(s.member.Client)
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s %s=%.40q: %s", sent.operation.OperationID, name, value, response.Body)
}

func TestExtremeFieldsCauseNoServerError(t *testing.T) {
	target := newSweepTarget(t)
	for _, operation := range listJSONOperations(t) {
		for field := range operation.getBodySchema().Properties {
			for _, value := range extremeStrings {
				target.assertNoServerError(t, target.buildRequest(operation).withField(field, value), field, value)
			}
			for _, value := range extremeJSON {
				target.assertNoServerError(t, target.buildRequest(operation).withField(field, value), field, value)
			}
			target.server.Exec("UPDATE posts SET created_at = created_at - interval '1 day'") // Resets the daily limit.
		}
	}

	for _, path := range []string{"/events", "/feeds/new", "/calendar/entries", "/me/export"} {
		target.member.Get(path).RequireSuccess()
	}
}

func TestExtremeParametersCauseNoServerError(t *testing.T) {
	target := newSweepTarget(t)
	for _, operation := range listOperations(t) {
		for _, parameter := range operation.Parameters {
			for _, value := range extremeStrings {
				name := parameter.Value.Name
				target.assertNoServerError(t, target.buildRequest(operation).withParameter(name, value), name, value)
			}
		}
	}
}
