-- When an owner last changed each field of a stand or of a goods item. A queued edit that arrives
-- late applies only to the fields that nobody has changed since.
CREATE TABLE field_edits (
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  -- The id of the stand or of the goods item.
  subject_id uuid NOT NULL,
  field text NOT NULL,
  effective_at timestamptz(3) NOT NULL,
  PRIMARY KEY (stand_id, subject_id, field)
);

ALTER TABLE field_edits ENABLE ROW LEVEL SECURITY;
CREATE POLICY owned_rows ON field_edits USING (is_stand_owner(stand_id));
GRANT SELECT, INSERT, UPDATE (effective_at) ON field_edits TO wayside_app;
