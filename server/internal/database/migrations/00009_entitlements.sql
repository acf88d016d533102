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

-- The entitlement follows the user's active purchase that lasts longest. The lock orders concurrent changes to two
-- purchases of one user.
-- +goose StatementBegin
CREATE FUNCTION refresh_entitlement(owner_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  purchase purchases;
BEGIN
  PERFORM FROM users WHERE id = owner_id FOR NO KEY UPDATE;
  SELECT * INTO purchase FROM purchases WHERE user_id = owner_id AND is_active ORDER BY expires_at DESC LIMIT 1;
  INSERT INTO entitlements (user_id, premium, product_id, expires_at)
  VALUES (owner_id, FOUND, purchase.product_id, purchase.expires_at)
  ON CONFLICT (user_id) DO UPDATE
  SET premium = excluded.premium, product_id = excluded.product_id, expires_at = excluded.expires_at;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION refresh_purchase_entitlements() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.user_id <> NEW.user_id THEN
    PERFORM refresh_entitlement(OLD.user_id);
  END IF;
  PERFORM refresh_entitlement(NEW.user_id);
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER purchases_refresh_entitlements AFTER INSERT OR UPDATE OF user_id, product_id, is_active, expires_at
  ON purchases FOR EACH ROW EXECUTE FUNCTION refresh_purchase_entitlements();
