-- +goose Up
-- Every write locks and increments its owner's row, so versions commit in order and a sync misses none.
CREATE TABLE calendar_versions (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL
);

-- The key includes the owner, so a write with another member's entry id neither touches nor reveals that entry.
-- A deleted entry stays as a tombstone without content.
CREATE TABLE calendar_entries (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  is_deleted boolean NOT NULL DEFAULT false,
  title text NOT NULL,
  date date,
  time text CHECK (time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  note text NOT NULL DEFAULT '',
  tag text NOT NULL CHECK (is_deleted OR tag IN ('anniversary', 'date', 'plan', 'other')),
  photo_url text,
  remind_at timestamptz,
  repeats_yearly boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id),
  UNIQUE (owner_id, version),
  CHECK (is_deleted OR (title <> '' AND date IS NOT NULL))
);

-- A pooled connection reads a reset setting as the empty string, hence nullif.
ALTER TABLE calendar_versions ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
CREATE POLICY owner_only ON calendar_versions USING (owner_id = nullif(current_setting('app.user_id', true), '')::uuid);
ALTER TABLE calendar_entries ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
CREATE POLICY owner_only ON calendar_entries USING (owner_id = nullif(current_setting('app.user_id', true), '')::uuid);

GRANT SELECT, INSERT, UPDATE ON calendar_versions, calendar_entries TO calendar_user;
-- An entry and the attachment of its photo change in one transaction.
GRANT SELECT, UPDATE ON uploads TO calendar_user;
