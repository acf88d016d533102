-- +goose Up
-- Stores a notification and its pending pushes. Returns no row for a member's own action and for a repeated one.
-- +goose StatementBegin
CREATE FUNCTION create_notification(
  type text, recipient uuid,
  actor uuid DEFAULT NULL, post uuid DEFAULT NULL, comment uuid DEFAULT NULL, event uuid DEFAULT NULL
) RETURNS TABLE (id uuid, recipient_id uuid, has_pending_push boolean) ROWS 1 LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO notifications (type, recipient_id, actor_id, post_id, comment_id, event_id)
  SELECT type, recipient, actor, post, comment, event WHERE recipient IS DISTINCT FROM actor
  ON CONFLICT DO NOTHING RETURNING notifications.id, notifications.recipient_id INTO id, recipient_id;
  IF NOT FOUND THEN
    RETURN;
  END IF;

  INSERT INTO pending_pushes (notification_id, session_id)
  SELECT id, session_id FROM push_tokens WHERE user_id = recipient AND (prefs -> type)::boolean;
  has_pending_push := FOUND;
  RETURN NEXT;
END $$;
-- +goose StatementEnd
