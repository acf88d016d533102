// Package visibility holds the one rule that decides which users, posts and comments a member may see.
//
// The conditions are SQL text. Their viewerID argument is an SQL expression, such as "@viewer_id" or
// "notifications.recipient_id", never a value.
package visibility

// Joins that provide the author rows that the post and comment conditions read.
const (
	PostAuthorJoin    = "JOIN users post_authors ON post_authors.id = posts.author_id"
	CommentAuthorJoin = "JOIN users comment_authors ON comment_authors.id = comments.author_id"
)

// UserCondition matches a row of usersAlias that is active and that the viewer has not muted.
func UserCondition(viewerID, usersAlias string) string {
	return `(` + usersAlias + `.status = 'active' AND NOT EXISTS (
		SELECT FROM mutes WHERE mutes.muter_id = ` + viewerID + ` AND mutes.muted_id = ` + usersAlias + `.id))`
}

// PostCondition matches a row of posts that the viewer may see in a list. It needs PostAuthorJoin.
func PostCondition(viewerID string) string {
	return `(posts.state = 'visible' AND ` + postAuthorCondition(viewerID) + `)`
}

// PostDetailCondition extends PostCondition with the viewer's own posts that moderation has hidden.
func PostDetailCondition(viewerID string) string {
	return `((posts.state = 'visible' OR posts.state = 'hidden' AND posts.author_id = ` + viewerID + `)
		AND ` + postAuthorCondition(viewerID) + `)`
}

// CommentCondition matches a row of comments that the viewer may see under a visible post. It needs CommentAuthorJoin.
func CommentCondition(viewerID string) string {
	return `(comments.state = 'visible' AND CASE WHEN comments.is_anonymous
		THEN ` + anonymousAuthorCondition("comment_authors") + `
		ELSE ` + UserCondition(viewerID, "comment_authors") + ` END)`
}

// CommentsAllowedCondition matches a row of posts that accepts the viewer's comments. An anonymous post ignores its
// author's mutes, because the refusal would identify the author.
func CommentsAllowedCondition(viewerID string) string {
	return `(posts.allow_comments AND (posts.is_anonymous OR NOT EXISTS (
		SELECT FROM mutes WHERE mutes.muter_id = posts.author_id AND mutes.muted_id = ` + viewerID + `)))`
}

func postAuthorCondition(viewerID string) string {
	return `CASE WHEN posts.is_anonymous
		THEN ` + anonymousAuthorCondition("post_authors") + ` AND NOT EXISTS (
			SELECT FROM post_hides WHERE post_hides.user_id = ` + viewerID + ` AND post_hides.post_id = posts.id)
		ELSE ` + UserCondition(viewerID, "post_authors") + ` END`
}

// anonymousAuthorCondition ignores mutes and bans: content that disappeared with a named member would identify them.
func anonymousAuthorCondition(usersAlias string) string {
	return usersAlias + `.status <> 'deleted'`
}
