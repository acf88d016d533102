-- +goose Up
CREATE DOMAIN category AS text
  CHECK (VALUE IN ('mutual', 'one_sided', 'secret', 'married', 'same_sex', 'oshi', 'advice', 'seeking', 'other'));

-- The first sign-in creates the row; handle stays null until onboarding.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL UNIQUE DEFAULT gen_random_uuid()::text,
  email_hash bytea UNIQUE,
  handle text CHECK (handle ~ '^[A-Za-z0-9_]{3,20}$'),
  display_name text NOT NULL DEFAULT '',
  normalized_display_name text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '',
  avatar_url text,
  interests jsonb NOT NULL DEFAULT '[]',
  show_handle_on_share boolean NOT NULL DEFAULT false,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'banned', 'deleted')),
  created_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz
);
CREATE UNIQUE INDEX users_handle_key ON users (lower(handle));

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- +goose StatementBegin
CREATE FUNCTION revoke_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM sessions WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER users_revoke_sessions AFTER UPDATE OF status ON users
  FOR EACH ROW WHEN (NEW.status <> 'active') EXECUTE FUNCTION revoke_sessions();
