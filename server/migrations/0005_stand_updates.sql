CREATE TABLE stand_updates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  held_at timestamptz(3),
  check_reason text,
  -- When the owner wrote the update; earlier than created_at if it waited in the write queue.
  effective_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Set at the first approval.
  published_at timestamptz(3)
);
CREATE INDEX ON stand_updates (stand_id, effective_at);
CREATE INDEX ON stand_updates (author_id, created_at);
CREATE INDEX stand_updates_pending_index ON stand_updates (held_at, id) WHERE status = 'pending';

CREATE FUNCTION set_published_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.published_at = clock_timestamp();
  RETURN NEW;
END $$;
CREATE TRIGGER set_published_at BEFORE INSERT OR UPDATE OF status ON stand_updates
  FOR EACH ROW WHEN (NEW.status = 'approved' AND NEW.published_at IS NULL)
  EXECUTE FUNCTION set_published_at();

CREATE FUNCTION advance_last_update_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE stands SET last_update_at = greatest(last_update_at, NEW.effective_at)
  WHERE id = NEW.stand_id;
  RETURN NULL;
END $$;
CREATE TRIGGER advance_last_update_at AFTER INSERT OR UPDATE OF status ON stand_updates
  FOR EACH ROW WHEN (NEW.status = 'approved') EXECUTE FUNCTION advance_last_update_at();

CREATE TRIGGER enqueue_check AFTER INSERT ON stand_updates
  FOR EACH ROW WHEN (NEW.status = 'pending' AND NEW.held_at IS NULL)
  EXECUTE FUNCTION enqueue_check('update');

ALTER TABLE stand_updates ENABLE ROW LEVEL SECURITY;
CREATE POLICY select_visible ON stand_updates FOR SELECT USING (
  (status = 'approved' AND (SELECT true FROM approved_stands WHERE approved_stands.id = stand_id))
  OR author_id = get_current_user_id()
  OR (SELECT is_moderator())
);
CREATE POLICY insert_owned ON stand_updates FOR INSERT
  WITH CHECK (author_id = get_current_user_id() AND is_stand_owner(stand_id));
CREATE POLICY delete_own ON stand_updates FOR DELETE USING (author_id = get_current_user_id());

GRANT SELECT, DELETE, INSERT (id, stand_id, author_id, text, effective_at)
  ON stand_updates TO wayside_app;
