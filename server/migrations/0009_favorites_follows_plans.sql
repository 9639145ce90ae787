CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, stand_id)
);
CREATE INDEX ON favorites (stand_id);
CREATE INDEX ON favorites (user_id, created_at, stand_id);

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, stand_id)
);
CREATE INDEX ON follows (stand_id);
CREATE INDEX ON follows (user_id, created_at, stand_id);

-- A plan is the set of stops with one user_id and date.
CREATE TABLE plan_stops (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  stop_order integer NOT NULL,
  visited boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, date, stand_id)
);
CREATE INDEX ON plan_stops (stand_id);
CREATE INDEX ON plan_stops (date);

-- When the user last changed a plan. The row outlives the stops, so that a delayed edit cannot
-- refill a plan that was emptied later.
CREATE TABLE plan_edits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  effective_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, date)
);

CREATE VIEW follower_counts AS
  SELECT stand_id, count(*)::integer AS follower_count FROM follows GROUP BY stand_id;
GRANT SELECT ON follower_counts TO wayside_app;

ALTER TABLE favorites ENABLE ROW LEVEL SECURITY;
ALTER TABLE follows ENABLE ROW LEVEL SECURITY;
ALTER TABLE plan_stops ENABLE ROW LEVEL SECURITY;
ALTER TABLE plan_edits ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON favorites USING (user_id = get_current_user_id());
CREATE POLICY own_rows ON follows USING (user_id = get_current_user_id());
CREATE POLICY own_rows ON plan_stops USING (user_id = get_current_user_id());
CREATE POLICY own_rows ON plan_edits USING (user_id = get_current_user_id());
GRANT SELECT, DELETE, INSERT (user_id, stand_id) ON favorites, follows TO wayside_app;
GRANT SELECT, DELETE, INSERT ON plan_stops TO wayside_app;
GRANT SELECT, INSERT, UPDATE (effective_at) ON plan_edits TO wayside_app;
