CREATE TABLE claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  statement text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  check_reason text,
  decided_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX claims_one_pending_index ON claims (stand_id, user_id) WHERE status = 'pending';
CREATE INDEX claims_queue_index ON claims (created_at, id) WHERE status = 'pending';
CREATE INDEX ON claims (user_id, created_at);
CREATE INDEX ON claims (decided_by) WHERE decided_by IS NOT NULL;

ALTER TABLE claims ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON claims USING (user_id = get_current_user_id());
GRANT SELECT, INSERT (id, stand_id, user_id, statement) ON claims TO wayside_app;
