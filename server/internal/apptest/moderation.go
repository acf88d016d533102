package apptest

import (
	"crypto/rand"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"koyoi.app/server/internal/api"
)

// SendReport reports a target as spam.
func (m *Member) SendReport(targetType api.TargetType, targetID uuid.UUID) *Response {
	m.server.t.Helper()
	return m.Post("/reports", api.ReportCreation{TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonSpam})
}

// AddReports has count new members report a target.
func (s *Server) AddReports(count int, targetType api.TargetType, targetID uuid.UUID) {
	s.t.Helper()
	for range count {
		s.NewMember(rand.Text()[:20]).SendReport(targetType, targetID).RequireSuccess()
	}
}

// SendAction requests a moderation action.
func (m *Member) SendAction(action api.ModerationAction, targetType api.TargetType, targetID uuid.UUID) *Response {
	m.server.t.Helper()
	return m.Post("/moderation/actions", api.ModerationActionCreation{Action: action, TargetType: targetType, TargetID: targetID})
}

// Moderate is SendAction that must succeed.
func (m *Member) Moderate(action api.ModerationAction, targetType api.TargetType, targetID uuid.UUID) {
	m.server.t.Helper()
	m.SendAction(action, targetType, targetID).RequireSuccess()
}

// ListQueue returns the first page of the moderation queue.
func (m *Member) ListQueue() []api.ReportedTarget {
	m.server.t.Helper()
	return Decode[api.ReportedTargetPage](m.Get("/moderation/reports")).Items
}

// ListHistory returns the first page of the moderation history.
func (m *Member) ListHistory() []api.ModerationRecord {
	m.server.t.Helper()
	return Decode[api.ModerationRecordPage](m.Get("/moderation/actions")).Items
}

// QueryConsole runs a SELECT statement as the role moderation_console and returns its rows as a JSON array.
func (s *Server) QueryConsole(query string, values ...any) (rowsJSON string, err error) {
	err = s.DB.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SET LOCAL ROLE moderation_console").Error; err != nil {
			return err
		}
		return tx.Raw("SELECT coalesce(json_agg(rows), '[]') FROM ("+query+") rows", values...).Scan(&rowsJSON).Error
	})
	return rowsJSON, err
}
