-- +goose Up
-- attached_to holds the id of the post, user, event or calendar entry that uses the upload. It is recorded here because
-- row security hides calendar entries from the cleanup job. A discarded upload is not served, and the job erases it.
CREATE TABLE uploads (
  name text PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  purpose text NOT NULL CHECK (purpose IN ('post', 'avatar', 'banner', 'calendar')),
  width integer NOT NULL,
  height integer NOT NULL,
  attached_to uuid,
  is_discarded boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX uploads_owner_id_idx ON uploads (owner_id, created_at);
CREATE INDEX uploads_attached_to_idx ON uploads (attached_to);
CREATE INDEX uploads_discarded_idx ON uploads (name) WHERE is_discarded;
