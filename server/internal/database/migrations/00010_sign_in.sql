-- +goose Up
-- An address has one code at a time. Both hashes are keyed with EMAIL_HASH_KEY.
CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The server refuses to start with a key whose fingerprint differs.
CREATE TABLE key_fingerprints (
  name text PRIMARY KEY,
  fingerprint bytea NOT NULL
);

-- For the cleanup job.
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);
CREATE INDEX users_without_profile_idx ON users (created_at) WHERE handle IS NULL;
