-- +goose Up
-- This schema is all that the role moderation_console can use. docs/moderation.md describes it.
CREATE SCHEMA console;

CREATE VIEW console.reports WITH (security_barrier) AS
SELECT target_type, target_id, (SELECT handle FROM users WHERE users.id = named_author_id) AS author_handle, snapshot,
  jsonb_path_query_array(images, '$[*].url') AS image_urls, reasons, report_count, is_hidden,
  created_at AS first_reported_at
FROM moderation_queue ORDER BY created_at, id;

CREATE VIEW console.actions WITH (security_barrier) AS
SELECT action, target_type, target_id, (SELECT handle FROM users WHERE users.id = named_author_id) AS author_handle,
  snapshot, moderator_handle, can_undo, created_at
FROM moderation_history ORDER BY created_at DESC, id DESC;

CREATE VIEW console.events AS
SELECT id, title, description, banner_url, hashtag, category, starts_at, ends_at FROM events ORDER BY starts_at DESC, id DESC;

-- The functions run with their owner's privileges. pg_temp comes last, so a temporary table cannot shadow a real one.
-- client_min_messages keeps debug_print_plan from sending the caller a plan, whose constants include author ids.
-- +goose StatementBegin
CREATE FUNCTION console.apply_action(target_type text, target_id uuid, action text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp SET client_min_messages = error AS $$
BEGIN
  PERFORM apply_moderation_action(NULL, target_type, target_id, action);
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION console.publish_event(
  title text, hashtag text, category text, starts_at timestamptz, ends_at timestamptz, description text DEFAULT ''
) RETURNS uuid LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  whitespace CONSTANT text := E' \t\r\n　';
  event_id uuid;
BEGIN
  title := btrim(title, whitespace);
  description := btrim(description, whitespace);
  hashtag := ltrim(btrim(hashtag, whitespace), '#＃');
  IF char_length(title) NOT BETWEEN 1 AND 60 THEN
    RAISE invalid_parameter_value USING MESSAGE = 'title must have 1 to 60 characters';
  ELSIF char_length(description) > 1000 THEN
    RAISE invalid_parameter_value USING MESSAGE = 'description must have at most 1000 characters';
  ELSIF hashtag !~ '^[^\s　]{1,30}$' THEN
    RAISE invalid_parameter_value USING MESSAGE = 'hashtag must have 1 to 30 characters and no whitespace';
  ELSIF ends_at >= '3000-01-01' OR starts_at < '2000-01-01' THEN
    RAISE invalid_parameter_value USING MESSAGE = 'starts_at and ends_at must fall in the years 2000 to 2999';
  END IF;

  INSERT INTO events (title, description, hashtag, category, starts_at, ends_at)
  VALUES (title, description, hashtag, category, starts_at, ends_at) RETURNING id INTO event_id;
  RETURN event_id;
END $$;
-- +goose StatementEnd

REVOKE ALL ON ALL FUNCTIONS IN SCHEMA console FROM PUBLIC;
GRANT USAGE ON SCHEMA console TO moderation_console;
GRANT SELECT ON ALL TABLES IN SCHEMA console TO moderation_console;
GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA console TO moderation_console;
