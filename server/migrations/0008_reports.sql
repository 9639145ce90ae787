CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL CHECK (target_type IN ('stand', 'photo', 'update')),
  target_id uuid NOT NULL,
  -- The reported stand, or the stand of the reported photo or update.
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  reason text NOT NULL
    CHECK (reason IN ('incorrect', 'unsafe', 'private', 'duplicate', 'inappropriate')),
  duplicate_of_id uuid REFERENCES stands ON DELETE SET NULL,
  note text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved', 'dismissed')),
  -- Lower values come first in the moderator queue.
  priority integer GENERATED ALWAYS AS (
    CASE WHEN reason IN ('private', 'unsafe') THEN 0 ELSE 1 END
  ) STORED,
  -- Set by a moderator's decision on this report. Null when it was closed along with its target.
  decided_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_one_open_index ON reports (target_id, target_type, reporter_id)
  WHERE status = 'open';
CREATE INDEX reports_queue_index ON reports (priority, created_at, id) WHERE status = 'open';
CREATE INDEX ON reports (reporter_id, created_at);
CREATE INDEX ON reports (stand_id);

ALTER TABLE reports ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON reports USING (reporter_id = get_current_user_id());
-- The privileged role inserts reports, in the transaction that may hide their target.
GRANT SELECT ON reports TO wayside_app;

-- Resolves the open reports on a deleted row. The trigger argument is the content type.
CREATE FUNCTION resolve_open_reports() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE reports SET status = 'resolved'
  WHERE target_id = OLD.id AND target_type = TG_ARGV[0] AND status = 'open';
  RETURN NULL;
END $$;
CREATE TRIGGER resolve_open_reports AFTER DELETE ON photos
  FOR EACH ROW EXECUTE FUNCTION resolve_open_reports('photo');
CREATE TRIGGER resolve_open_reports AFTER DELETE ON stand_updates
  FOR EACH ROW EXECUTE FUNCTION resolve_open_reports('update');

-- The approved `incorrect` reports on the current user's stands, without their reporters.
CREATE VIEW correction_notes AS
  SELECT id, stand_id, note, created_at FROM reports
  WHERE reason = 'incorrect' AND status = 'resolved' AND decided_at > now() - interval '30 days'
    AND is_stand_owner(stand_id);
GRANT SELECT ON correction_notes TO wayside_app;

CREATE TABLE moderation_decisions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  action text NOT NULL,
  -- The target stand of a merge, or the user whose ownership was revoked.
  related_id uuid,
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON moderation_decisions (subject_id);
CREATE INDEX ON moderation_decisions (moderator_id);
