-- Moves whatever follows from a post into the six hours after it, without reaching the future. Posts are already dated.
WITH spans AS (
  SELECT id AS post_id, created_at AS start, least(now() - created_at, interval '6 hours') AS span FROM posts
),
dated_users AS (
  UPDATE users SET created_at = now() - interval '90 days'
),
dated_search AS (
  UPDATE post_search SET created_at = start FROM spans WHERE spans.post_id = post_search.post_id
),
dated_likes AS (
  UPDATE likes SET created_at = start + span * (abs(hashtext(likes.post_id || users.handle) % 100) / 100.0)
  FROM spans, users WHERE spans.post_id = likes.post_id AND users.id = likes.user_id
  RETURNING likes.*
),
dated_comments AS (
  UPDATE comments SET created_at = start + span * 0.9 * ranks.fraction
  FROM spans, (SELECT id, cume_dist() OVER (PARTITION BY post_id ORDER BY created_at) AS fraction FROM comments) ranks
  WHERE spans.post_id = comments.post_id AND ranks.id = comments.id
  RETURNING comments.*
),
dated_follows AS (
  UPDATE follows SET created_at = now() - interval '20 minutes' * ranks.position ^ 3
  FROM (
    SELECT follower_id, followee_id, row_number() OVER (PARTITION BY followee_id ORDER BY handle) AS position
    FROM follows JOIN users ON users.id = follower_id
  ) ranks
  WHERE ranks.follower_id = follows.follower_id AND ranks.followee_id = follows.followee_id
  RETURNING follows.*
),
dated_notifications AS (
  SELECT id, coalesce(
    (SELECT created_at FROM dated_comments WHERE id = n.comment_id),
    (SELECT created_at FROM dated_likes WHERE post_id = n.post_id AND user_id = n.actor_id),
    (SELECT created_at FROM dated_follows WHERE follower_id = n.actor_id AND followee_id = n.recipient_id),
    created_at) AS created_at
  FROM notifications n
),
dated_reports AS (
  UPDATE reports SET created_at = coalesce(
    (SELECT created_at + interval '10 minutes' FROM dated_comments WHERE id = reports.comment_id),
    (SELECT start + span / 2 FROM spans WHERE post_id = reports.post_id),
    now() - interval '1 hour')
),
dated_actions AS (
  UPDATE moderation_actions SET created_at = start + span FROM spans WHERE spans.post_id = target_id
)
UPDATE notifications SET created_at = dated.created_at, read = dated.created_at < now() - interval '45 minutes'
FROM dated_notifications dated WHERE dated.id = notifications.id;
