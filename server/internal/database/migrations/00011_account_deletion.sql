-- +goose Up
CREATE INDEX users_deleted_idx ON users (deleted_at) WHERE status = 'deleted';

-- A reservation outlives its account, so it refers to no user.
CREATE TABLE handle_reservations (
  handle text PRIMARY KEY CHECK (handle = lower(handle)),
  expires_at timestamptz NOT NULL
);
