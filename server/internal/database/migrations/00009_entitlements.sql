-- +goose Up
-- A member is premium while premium is true and expires_at is in the future. The row is derived from purchases.
CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  premium boolean NOT NULL,
  product_id text,
  expires_at timestamptz
);

-- One row per store subscription. The primary key binds it to one account at a time.
CREATE TABLE purchases (
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  subscription_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  is_active boolean NOT NULL,
  is_replaced boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL,
  checked_at timestamptz NOT NULL,
  next_check_at timestamptz,
  PRIMARY KEY (platform, subscription_id)
);
CREATE INDEX purchases_user_id_idx ON purchases (user_id);
CREATE INDEX purchases_next_check_idx ON purchases (platform, next_check_at) WHERE next_check_at IS NOT NULL;
