-- +goose Up
-- A token lives as long as its session. prefs maps each notification type to whether it is pushed.
CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  prefs jsonb NOT NULL,
  locale text NOT NULL,
  registered_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX push_tokens_user_id_idx ON push_tokens (user_id);

-- The outbox: a row is written with its notification and deleted after the platform's final answer. session_id is
-- not a foreign key, because a concurrent sign-out would then fail the like or comment that writes the row.
CREATE TABLE pending_pushes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  session_id uuid NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX pending_pushes_notification_id_idx ON pending_pushes (notification_id);
CREATE INDEX pending_pushes_due_at_idx ON pending_pushes (due_at);
