-- +goose Up
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('like', 'comment', 'follow', 'event')),
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(post_id, event_id, actor_id)) STORED,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX notifications_recipient_idx ON notifications (recipient_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (recipient_id, created_at) WHERE NOT read;
CREATE INDEX notifications_actor_id_idx ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_post_id_idx ON notifications (post_id) WHERE post_id IS NOT NULL;

-- Each cause notifies once, however often it is repeated.
CREATE UNIQUE INDEX notifications_like_key ON notifications (post_id, actor_id) WHERE type = 'like';
CREATE UNIQUE INDEX notifications_comment_key ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_follow_key ON notifications (recipient_id, actor_id) WHERE type = 'follow';
CREATE UNIQUE INDEX notifications_event_key ON notifications (event_id, recipient_id) WHERE event_id IS NOT NULL;

-- +goose StatementBegin
CREATE FUNCTION delete_post_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE post_id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER posts_delete_notifications AFTER UPDATE OF state ON posts
  FOR EACH ROW WHEN (NEW.state = 'deleted') EXECUTE FUNCTION delete_post_notifications();

-- +goose StatementBegin
CREATE FUNCTION delete_comment_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE comment_id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER comments_delete_notification AFTER UPDATE OF state ON comments
  FOR EACH ROW WHEN (NEW.state = 'deleted') EXECUTE FUNCTION delete_comment_notification();
