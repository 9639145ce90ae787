-- One row for each resource that a user created. It outlives the resource, so that a deletion
-- neither frees daily quota nor lets a replayed request create the resource again.
CREATE TABLE creations (
  resource_type text NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (id, resource_type)
);
CREATE INDEX ON creations (user_id, resource_type, created_at);

ALTER TABLE creations ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON creations USING (user_id = get_current_user_id());
GRANT SELECT, INSERT (resource_type, id, user_id) ON creations TO wayside_app;
