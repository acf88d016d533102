-- +goose Up
-- is_anonymous marks a comment by the author of an anonymous post under that post. A deleted comment keeps its row,
-- without the text, because it still counts toward the daily limit.
CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  body text NOT NULL,
  is_anonymous boolean NOT NULL DEFAULT false,
  state content_state NOT NULL DEFAULT 'visible',
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX comments_post_idx ON comments (post_id, created_at, id);
CREATE INDEX comments_author_idx ON comments (author_id, created_at);

-- +goose StatementBegin
CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  difference integer := (NEW.state IS NOT DISTINCT FROM 'visible')::integer - (OLD.state IS NOT DISTINCT FROM 'visible')::integer;
BEGIN
  IF difference <> 0 THEN
    UPDATE posts SET comment_count = comment_count + difference
    WHERE id = coalesce(NEW.post_id, OLD.post_id) AND state <> 'deleted';
  END IF;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER comments_update_count AFTER INSERT OR DELETE OR UPDATE OF state ON comments
  FOR EACH ROW EXECUTE FUNCTION update_comment_count();

-- The count is reset here in one update, instead of once per comment by update_comment_count.
-- +goose StatementBegin
CREATE FUNCTION delete_post_comments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE comments SET state = 'deleted', body = '' WHERE post_id = NEW.id AND state <> 'deleted';
  UPDATE posts SET comment_count = 0 WHERE id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER posts_delete_comments AFTER UPDATE OF state ON posts
  FOR EACH ROW WHEN (NEW.state = 'deleted') EXECUTE FUNCTION delete_post_comments();
