-- +goose Up
-- A member is premium while premium is true and expires_at is in the future.
CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  premium boolean NOT NULL,
  product_id text,
  expires_at timestamptz
);
