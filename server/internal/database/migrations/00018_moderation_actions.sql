-- +goose Up
-- snapshot is the text that the moderator judged, as it stood at snapshot_at. undone_at ends a hide or a ban.
CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('hide', 'dismiss', 'ban', 'restore', 'unban')),
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'user')),
  target_id uuid,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  is_anonymous boolean NOT NULL,
  snapshot text NOT NULL,
  snapshot_at timestamptz NOT NULL,
  undone_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX moderation_actions_created_at_idx ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_target_idx ON moderation_actions (target_id, target_type);
CREATE INDEX moderation_actions_author_id_idx ON moderation_actions (author_id);
CREATE INDEX moderation_actions_moderator_id_idx ON moderation_actions (moderator_id);

-- +goose StatementBegin
CREATE FUNCTION anonymize_moderation_actions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE moderation_actions SET author_id = NULL, target_id = NULL, snapshot = '' WHERE author_id = OLD.id;
  UPDATE moderation_actions SET moderator_id = NULL WHERE moderator_id = OLD.id;
  RETURN coalesce(NEW, OLD);
END $$;
-- +goose StatementEnd

CREATE TRIGGER users_anonymize_actions_on_status AFTER UPDATE OF status ON users
  FOR EACH ROW WHEN (NEW.status = 'deleted') EXECUTE FUNCTION anonymize_moderation_actions();
CREATE TRIGGER users_anonymize_actions_on_delete BEFORE DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION anonymize_moderation_actions();

CREATE VIEW active_sanctions AS SELECT * FROM moderation_actions WHERE action IN ('hide', 'ban') AND undone_at IS NULL;

CREATE VIEW moderation_history AS
SELECT id, created_at, action, target_type, target_id, snapshot,
  CASE WHEN NOT is_anonymous THEN author_id END AS named_author_id,
  (SELECT handle FROM users WHERE users.id = moderator_id) AS moderator_handle,
  action IN ('hide', 'ban') AND undone_at IS NULL AND EXISTS (
    SELECT FROM moderation_targets
    WHERE target_type = actions.target_type AND target_id = actions.target_id AND (action = 'ban' OR state = 'hidden')
    OFFSET 0 -- Keeps the planner from hashing every target.
  ) AS can_undo
FROM moderation_actions actions;

-- A ban of anonymous content ends only anonymous posting: a change to the named account would identify the author.
-- +goose StatementBegin
CREATE FUNCTION ban_author(target moderation_targets) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_content_state(target.target_type, target.target_id, 'hidden');
  IF target.is_anonymous THEN
    INSERT INTO anonymous_bans (target_type, target_id, user_id)
    VALUES (target.target_type, target.target_id, target.author_id) ON CONFLICT DO NOTHING;
  ELSE
    UPDATE users SET status = 'banned' WHERE id = target.author_id;
  END IF;
END $$;
-- +goose StatementEnd

-- Undoes the ban of one anonymous item, or every ban of a named account. Returns whether there was one.
-- +goose StatementBegin
CREATE FUNCTION unban_author(target moderation_targets) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
  ban record;
BEGIN
  IF target.is_anonymous THEN
    DELETE FROM anonymous_bans WHERE target_type = target.target_type AND target_id = target.target_id;
  ELSE
    UPDATE users SET status = 'active' WHERE id = target.author_id AND status = 'banned';
  END IF;
  IF NOT FOUND THEN
    RETURN false;
  END IF;

  FOR ban IN
    UPDATE active_sanctions SET undone_at = now()
    WHERE action = 'ban' AND (
      (target_type = target.target_type AND target_id = target.target_id)
      OR (author_id = target.named_author_id AND NOT is_anonymous))
    RETURNING target_type, target_id
  LOOP
    IF NOT EXISTS (SELECT FROM active_sanctions WHERE target_type = ban.target_type AND target_id = ban.target_id) THEN
      PERFORM set_content_state(ban.target_type, ban.target_id, 'visible');
    END IF;
  END LOOP;
  RETURN true;
END $$;
-- +goose StatementEnd

-- The API and the console both act through this function. An action that changes nothing, such as a repeated request,
-- succeeds without a record.
-- +goose StatementBegin
CREATE FUNCTION apply_moderation_action(actor_id uuid, requested_type text, requested_id uuid, requested_action text)
RETURNS moderation_targets LANGUAGE plpgsql AS $$
DECLARE
  target moderation_targets := lock_moderation_target(requested_type, requested_id);
  first_report reports;
  has_effect boolean;
BEGIN
  IF requested_type = 'user' AND requested_action IN ('hide', 'restore') THEN
    RAISE invalid_parameter_value USING MESSAGE = 'hide and restore apply only to a post or a comment';
  ELSIF requested_action = 'ban' AND target.named_author_id = actor_id THEN
    RAISE invalid_parameter_value USING MESSAGE = 'a moderator cannot ban their own account';
  END IF;

  SELECT * INTO first_report FROM open_reports
  WHERE target_type = requested_type AND target_id = requested_id ORDER BY created_at, id LIMIT 1;
  has_effect := FOUND;

  CASE requested_action
  WHEN 'hide', 'ban' THEN
    has_effect := has_effect OR NOT EXISTS (
      SELECT FROM active_sanctions
      WHERE target_type = requested_type AND target_id = requested_id AND action = requested_action);
    UPDATE open_reports SET state = 'actioned' WHERE target_type = requested_type AND target_id = requested_id;
    IF requested_action = 'hide' THEN
      PERFORM set_content_state(requested_type, requested_id, 'hidden');
    ELSE
      PERFORM ban_author(target);
    END IF;
  WHEN 'dismiss', 'restore' THEN
    -- Without open reports a dismissal is stale, and must not undo another moderator's hide.
    has_effect := has_effect OR (requested_action = 'restore' AND target.state = 'hidden');
    IF has_effect THEN
      UPDATE open_reports SET state = 'dismissed' WHERE target_type = requested_type AND target_id = requested_id;
      UPDATE active_sanctions SET undone_at = now()
      WHERE target_type = requested_type AND target_id = requested_id AND action = 'hide';
      PERFORM set_content_state(requested_type, requested_id, 'visible');
    END IF;
  WHEN 'unban' THEN
    has_effect := unban_author(target);
  ELSE
    RAISE invalid_parameter_value USING MESSAGE = 'action must be hide, dismiss, ban, restore or unban';
  END CASE;

  IF has_effect THEN
    INSERT INTO moderation_actions (moderator_id, action, target_type, target_id, author_id, is_anonymous, snapshot, snapshot_at)
    VALUES (actor_id, requested_action, requested_type, requested_id, target.author_id, target.is_anonymous,
      coalesce(first_report.snapshot, target.body), coalesce(first_report.created_at, clock_timestamp()));
  END IF;
  RETURN target;
END $$;
-- +goose StatementEnd
