package visibility

// NotificationJoins provides the rows that NotificationCondition reads: actors, posts, comments and events.
const NotificationJoins = `LEFT JOIN users actors ON actors.id = notifications.actor_id
	LEFT JOIN posts ON posts.id = notifications.post_id LEFT ` + PostAuthorJoin + `
	LEFT JOIN comments ON comments.id = notifications.comment_id LEFT ` + CommentAuthorJoin + `
	LEFT JOIN events ON events.id = notifications.event_id`

// NotificationCondition matches a row of notifications whose actor and target the recipient may see. It needs
// NotificationJoins.
func NotificationCondition(recipientID string) string {
	return `((notifications.actor_id IS NULL OR ` + UserCondition(recipientID, "actors") + `)
		AND (notifications.post_id IS NULL OR ` + PostCondition(recipientID) + `)
		AND (notifications.comment_id IS NULL OR ` + CommentCondition(recipientID) + `)
		AND (notifications.event_id IS NULL OR events.starts_at <= now()))`
}
