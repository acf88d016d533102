-- +goose Up
-- The index lives outside posts, so that updating a count never rewrites it.
CREATE TABLE post_search (
  post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  folded_body text NOT NULL,
  tokens integer[] NOT NULL
);

CREATE FUNCTION get_week_number(moment timestamptz) RETURNS bigint IMMUTABLE PARALLEL SAFE
  RETURN extract(epoch FROM moment - timestamptz 'epoch')::bigint / (7 * 24 * 60 * 60);

-- A key is a token within one week. A search reads week by week, newest first, and stops when its page is full, so a
-- common term never loads all of its matches.
CREATE FUNCTION build_search_keys(tokens integer[], week_number bigint) RETURNS bigint[] IMMUTABLE PARALLEL SAFE
  RETURN ARRAY(SELECT (week_number << 32) + token FROM unnest(tokens) token);

-- With fastupdate, every search would also scan the list of pending entries.
CREATE INDEX post_search_keys_idx ON post_search
  USING gin (build_search_keys(tokens, get_week_number(created_at))) WITH (fastupdate = off);

CREATE INDEX users_handle_prefix_idx ON users ((lower(handle) COLLATE "C"));
CREATE INDEX users_display_name_prefix_idx ON users (normalized_display_name COLLATE "C");
