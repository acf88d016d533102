-- +goose Up
CREATE DOMAIN content_state AS text CHECK (VALUE IN ('visible', 'hidden', 'deleted'));

CREATE TABLE backgrounds (
  id text PRIMARY KEY,
  name text NOT NULL,
  asset_url text,
  is_premium boolean NOT NULL,
  sort_order integer NOT NULL UNIQUE
);
INSERT INTO backgrounds (sort_order, id, name, asset_url, is_premium) VALUES
  (1, 'plain', 'Plain', NULL, false),
  (2, 'dusk', 'Dusk', NULL, false),
  (3, 'blush', 'Blush', NULL, false),
  (4, 'ocean', 'Ocean', NULL, false),
  (5, 'mint', 'Mint', NULL, false),
  (6, 'starlight', 'Starlight', '/media/background-starlight.jpg', true),
  (7, 'sakura', 'Sakura', '/media/background-sakura.jpg', true),
  (8, 'aurora', 'Aurora', '/media/background-aurora.jpg', true),
  (9, 'fireworks', 'Fireworks', '/media/background-fireworks.jpg', true),
  (10, 'city_lights', 'City lights', '/media/background-city_lights.jpg', true),
  (11, 'love_letter', 'Love letter', '/media/background-love_letter.jpg', true);

-- The fill factor leaves room for count updates on the same page.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category category NOT NULL,
  body text NOT NULL,
  images jsonb NOT NULL DEFAULT '[]',
  background_id text NOT NULL DEFAULT 'plain' REFERENCES backgrounds,
  event_id uuid REFERENCES events ON DELETE SET NULL,
  allow_comments boolean NOT NULL DEFAULT true,
  is_anonymous boolean NOT NULL DEFAULT false,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  state content_state NOT NULL DEFAULT 'visible',
  created_at timestamptz NOT NULL DEFAULT now(),
  edited_at timestamptz
) WITH (fillfactor = 90);
-- The included columns let the Following feed pass over unrelated posts without reading the table.
CREATE INDEX posts_new_idx ON posts (created_at, id) INCLUDE (author_id, is_anonymous) WHERE state = 'visible';
CREATE INDEX posts_category_idx ON posts (category, created_at, id) WHERE state = 'visible';
CREATE INDEX posts_event_idx ON posts (event_id, created_at, id) WHERE event_id IS NOT NULL;
CREATE INDEX posts_named_idx ON posts (author_id, created_at, id) WHERE state = 'visible' AND NOT is_anonymous;
CREATE INDEX posts_author_idx ON posts (author_id, created_at, id);

-- Anonymous posts that a member chose not to see.
CREATE TABLE post_hides (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX post_hides_post_id_idx ON post_hides (post_id);

-- One row per banned anonymous item, so that undoing one ban reveals nothing about another.
CREATE TABLE anonymous_bans (
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment')),
  target_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (target_type, target_id)
);
CREATE INDEX anonymous_bans_user_id_idx ON anonymous_bans (user_id);
