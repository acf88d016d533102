-- +goose Up
CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followee_id_idx ON follows (followee_id, follower_id);

CREATE TABLE mutes (
  muter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  muted_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (muter_id, muted_id),
  CHECK (muter_id <> muted_id)
);
CREATE INDEX mutes_muted_id_idx ON mutes (muted_id, muter_id);
CREATE INDEX mutes_list_idx ON mutes (muter_id, created_at, muted_id);

ALTER TABLE users
  ADD COLUMN follower_count integer NOT NULL DEFAULT 0,
  ADD COLUMN following_count integer NOT NULL DEFAULT 0;

-- +goose StatementBegin
CREATE FUNCTION update_follow_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  follow follows := coalesce(NEW, OLD);
  difference integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  -- Locking in id order keeps a cycle of concurrent follows from deadlocking.
  PERFORM FROM users WHERE id IN (follow.follower_id, follow.followee_id) ORDER BY id FOR NO KEY UPDATE;
  UPDATE users SET following_count = following_count + difference WHERE id = follow.follower_id;
  UPDATE users SET follower_count = follower_count + difference WHERE id = follow.followee_id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER follows_update_counts AFTER INSERT OR DELETE ON follows
  FOR EACH ROW EXECUTE FUNCTION update_follow_counts();
