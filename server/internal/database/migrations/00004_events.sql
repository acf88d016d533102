-- +goose Up
CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL CHECK (title <> ''),
  description text NOT NULL DEFAULT '',
  banner_url text,
  hashtag text NOT NULL CHECK (hashtag <> ''),
  category category NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (starts_at < ends_at)
);
CREATE INDEX events_starts_at_idx ON events (starts_at, id);
