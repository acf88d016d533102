-- +goose Up
-- A report outlives its reporter, since it may be what keeps hidden content in the queue. The generated columns erase
-- it with its target.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'user')),
  target_id uuid NOT NULL,
  post_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'post' THEN target_id END) STORED
    REFERENCES posts ON DELETE CASCADE,
  comment_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'comment' THEN target_id END) STORED
    REFERENCES comments ON DELETE CASCADE,
  user_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'user' THEN target_id END) STORED
    REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('spam', 'harassment', 'sexual', 'personal_info', 'other')),
  snapshot text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_id, target_type, reporter_id) WHERE state = 'open';
CREATE INDEX reports_queue_idx ON reports (created_at, id) WHERE state = 'open';
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);
CREATE INDEX reports_post_id_idx ON reports (post_id);
CREATE INDEX reports_comment_id_idx ON reports (comment_id);
CREATE INDEX reports_user_id_idx ON reports (user_id);

CREATE VIEW open_reports AS SELECT * FROM reports WHERE state = 'open';

-- Posts, comments and users in one shape. Only named_author_id may reach a moderator. author_status is a subquery, not
-- a join, so that the row counts of EXPLAIN ANALYZE in the console say nothing about author_id.
CREATE VIEW moderation_targets AS
SELECT targets.*,
  CASE WHEN NOT is_anonymous THEN author_id END AS named_author_id,
  (SELECT status FROM users WHERE users.id = author_id) AS author_status
FROM (
  SELECT 'post'::text AS target_type, id AS target_id, id AS post_id, author_id, is_anonymous, body, images,
    state::text, edited_at
  FROM posts
  UNION ALL
  SELECT 'comment', id, post_id, author_id, is_anonymous, body, '[]'::jsonb, state::text, NULL::timestamptz
  FROM comments
  UNION ALL
  SELECT 'user', id, NULL::uuid, id, false, rtrim(display_name || E'\n' || bio, E'\n'), '[]'::jsonb, 'visible',
    NULL::timestamptz
  FROM users
) targets;

-- One row per target, represented by its first open report.
CREATE VIEW moderation_queue AS
SELECT first_reports.id, first_reports.created_at, first_reports.target_type, first_reports.target_id,
  first_reports.snapshot, targets.named_author_id, targets.images, targets.state <> 'visible' AS is_hidden,
  totals.reasons, totals.report_count
FROM open_reports first_reports
CROSS JOIN LATERAL (
  SELECT * FROM moderation_targets
  WHERE target_type = first_reports.target_type AND target_id = first_reports.target_id AND author_status <> 'deleted'
  LIMIT 1
) targets
CROSS JOIN LATERAL (
  SELECT jsonb_agg(reason_counts ORDER BY count DESC, reason) AS reasons, sum(count)::integer AS report_count
  FROM (
    SELECT reason, count(*) FROM open_reports
    WHERE target_type = first_reports.target_type AND target_id = first_reports.target_id GROUP BY reason
  ) reason_counts
) totals
WHERE NOT EXISTS (
  SELECT FROM open_reports
  WHERE target_type = first_reports.target_type AND target_id = first_reports.target_id
    AND (created_at, id) < (first_reports.created_at, first_reports.id)
);

-- Serializes the reports and actions on one target. Rows are locked in the order that posting uses: author, then post.
-- The post's lock covers its comments. An anonymous author is not locked, because a console user could detect the wait.
-- +goose StatementBegin
CREATE FUNCTION lock_moderation_target(requested_type text, requested_id uuid) RETURNS moderation_targets
LANGUAGE plpgsql AS $$
DECLARE
  target moderation_targets;
BEGIN
  SELECT * INTO target FROM moderation_targets WHERE target_type = requested_type AND target_id = requested_id;
  PERFORM FROM users WHERE id = target.named_author_id FOR NO KEY UPDATE;
  PERFORM FROM posts WHERE id = target.post_id FOR NO KEY UPDATE;

  SELECT * INTO target FROM moderation_targets
  WHERE target_type = requested_type AND target_id = requested_id AND author_status <> 'deleted';
  IF NOT FOUND THEN
    RAISE no_data_found USING MESSAGE = format('%s %s not found', requested_type, requested_id);
  END IF;
  RETURN target;
END $$;
-- +goose StatementEnd

-- Hides or shows a post or comment. It has no effect on deleted content or on a user.
-- +goose StatementBegin
CREATE FUNCTION set_content_state(target_type text, target_id uuid, new_state content_state) RETURNS void
LANGUAGE sql AS $$
  UPDATE posts SET state = new_state WHERE target_type = 'post' AND id = target_id AND state <> 'deleted';
  UPDATE comments SET state = new_state WHERE target_type = 'comment' AND id = target_id AND state <> 'deleted';
$$;
-- +goose StatementEnd
