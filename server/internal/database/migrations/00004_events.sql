-- +goose Up
-- The notice goes to members in id order. notice_last_user_id records how far it has come.
CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL CHECK (title <> ''),
  description text NOT NULL DEFAULT '',
  banner_url text CHECK (banner_url LIKE '/media/%'),
  hashtag text NOT NULL CHECK (hashtag <> ''),
  category category NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  notice_last_user_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  notice_completed_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ('2000-01-01Z' <= starts_at AND starts_at < ends_at AND ends_at < '3000-01-01Z')
);
CREATE INDEX events_starts_at_idx ON events (starts_at, id);
CREATE INDEX events_ends_at_idx ON events (ends_at);
