CREATE TABLE check_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_open boolean NOT NULL,
  categories text[] NOT NULL DEFAULT '{}',
  -- When the visitor checked in; earlier than created_at if it waited in the write queue.
  effective_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON check_ins (stand_id, effective_at);
CREATE INDEX ON check_ins (user_id);

-- The date in mean solar time, which is 4 minutes ahead of UTC for each degree east.
CREATE FUNCTION estimate_local_date(value timestamptz, lng float8) RETURNS date LANGUAGE sql IMMUTABLE
RETURN ((value AT TIME ZONE 'UTC') + lng * interval '4 minutes')::date;

-- The check-ins that count: the last of each user, stand and local day. A unique index cannot hold
-- this rule, because a merge brings two stands' check-ins together. check_in is the API's CheckIn,
-- which omits the user.
CREATE VIEW recent_check_ins AS
  SELECT DISTINCT ON (stand_id, user_id, local_date) stand_id, effective_at,
  jsonb_strip_nulls(jsonb_build_object(
    'isOpen', is_open, 'categories', check_ins.categories, 'createdAt', format_timestamp(effective_at),
    'isRepeated', nullif(NOT is_open AND row_number() OVER newest_first > 1, false)
  )) AS check_in
  FROM check_ins
  JOIN stands ON stands.id = stand_id
  CROSS JOIN LATERAL estimate_local_date(effective_at, stands.lng) AS local_date
  WHERE effective_at > now() - interval '14 days'
  WINDOW newest_first AS (
    PARTITION BY stand_id, user_id, is_open ORDER BY effective_at DESC, check_ins.created_at DESC
  )
  ORDER BY stand_id, user_id, local_date, effective_at DESC, check_ins.created_at DESC;
GRANT SELECT ON recent_check_ins TO wayside_app;

CREATE FUNCTION refresh_latest_check_in() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Locking first gives the UPDATE a snapshot that includes a concurrent check-in.
  PERFORM FROM stands WHERE id IN (OLD.stand_id, NEW.stand_id) FOR NO KEY UPDATE;
  UPDATE stands SET latest_check_in = (
    SELECT check_in FROM recent_check_ins WHERE stand_id = stands.id
    ORDER BY effective_at DESC LIMIT 1
  )
  WHERE id IN (OLD.stand_id, NEW.stand_id);
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_latest_check_in AFTER INSERT OR UPDATE OR DELETE ON check_ins
  FOR EACH ROW EXECUTE FUNCTION refresh_latest_check_in();

ALTER TABLE check_ins ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON check_ins USING (user_id = get_current_user_id());
GRANT SELECT, DELETE, INSERT (id, stand_id, user_id, is_open, categories, effective_at)
  ON check_ins TO wayside_app;
