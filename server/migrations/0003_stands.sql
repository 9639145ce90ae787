-- Euclidean distance between unit vectors increases with great-circle distance. cosd(90 - x) stands
-- for sind(x), whose result for an x such as 1e-320 makes a product raise an underflow error.
CREATE FUNCTION convert_to_unit_vector(lat float8, lng float8) RETURNS cube LANGUAGE sql IMMUTABLE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * cosd(90 - lng), cosd(90 - lat)]);

CREATE TABLE stands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 80),
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  geohash text NOT NULL,
  address text NOT NULL DEFAULT '',
  categories text[] NOT NULL CHECK (cardinality(categories) > 0),
  other_goods text,
  hours jsonb,
  season_start date,
  season_end date,
  payment text[] NOT NULL DEFAULT '{}',
  self_serve boolean NOT NULL DEFAULT false,
  parking_note text,
  access_note text,
  attribution text,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'hidden', 'merged')),
  held_at timestamptz(3),
  check_reason text,
  duplicate_of_id uuid REFERENCES stands ON DELETE SET NULL,
  -- Never points to a merged stand: a merge repoints the stands that were merged into its source.
  merged_into uuid REFERENCES stands ON DELETE CASCADE,
  hidden_by text CHECK (hidden_by IN ('reports', 'moderator')),
  hidden_reason text,
  hidden_at timestamptz(3),
  is_hidden_as_private boolean NOT NULL DEFAULT false,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  last_update_at timestamptz(3),

  -- Written with hours and the season, from core's convertHoursToRanges and convertSeasonToRanges.
  open_minutes int4multirange,
  season_days int4multirange NOT NULL DEFAULT '{[0,366)}',

  -- Maintained by triggers on goods_items, check_ins and stands.
  goods_names text[] NOT NULL DEFAULT '{}',
  sold_out_categories text[],
  latest_check_in jsonb,
  summary json NOT NULL,

  location point GENERATED ALWAYS AS (point(lng, lat)) STORED,
  unit_vector cube GENERATED ALWAYS AS (convert_to_unit_vector(lat, lng)) STORED,

  CHECK ((hours IS NULL) = (open_minutes IS NULL)),
  CHECK ((season_start IS NULL) = (season_end IS NULL)),
  CHECK ((status = 'merged') = (merged_into IS NOT NULL))
);
CREATE INDEX stands_unlisted_location_index ON stands USING gist (location)
  WHERE status <> 'approved';
CREATE INDEX ON stands (created_by, created_at) WHERE created_by IS NOT NULL;
CREATE INDEX ON stands (merged_into) WHERE merged_into IS NOT NULL;
CREATE INDEX ON stands (duplicate_of_id) WHERE duplicate_of_id IS NOT NULL;
CREATE INDEX stands_pending_index ON stands (held_at, id) WHERE status = 'pending';
CREATE INDEX stands_hidden_index ON stands (hidden_at, id) WHERE status = 'hidden';

-- Like to_json, but with \u escapes for accents and curly quotes. One such character in a list
-- makes Node decode and encode the whole list several times slower.
CREATE FUNCTION format_escaped_json(value text) RETURNS text LANGUAGE sql STABLE
RETURN (
  SELECT string_agg(CASE
    WHEN ascii(symbol) BETWEEN 128 AND 65535 THEN '\u' || lpad(to_hex(ascii(symbol)), 4, '0')
    ELSE symbol
  END, '')
  FROM string_to_table(to_json(value)::text, NULL) symbol
);

-- Stores the API's StandSummary with the row, so that a list concatenates JSON instead of building it.
CREATE FUNCTION set_stand_summary() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  fields jsonb = jsonb_build_object(
    'id', NEW.id,
    'lat', NEW.lat,
    'lng', NEW.lng,
    'categories', NEW.categories,
    'hours', NEW.hours,
    'seasonStart', NEW.season_start,
    'seasonEnd', NEW.season_end,
    'updatedAt', format_timestamp(NEW.updated_at),
    'lastUpdateAt', format_timestamp(NEW.last_update_at)
  ) || jsonb_strip_nulls(jsonb_build_object(
    'soldOutCategories', NEW.sold_out_categories,
    'latestCheckIn', NEW.latest_check_in
  ));
BEGIN
  -- jsonb prints a space after each separator. The name is the only value that can contain one.
  NEW.summary = '{"name":' || format_escaped_json(NEW.name) || ','
    || substr(replace(fields::text, ' ', ''), 2);
  RETURN NEW;
END $$;
CREATE TRIGGER set_stand_summary BEFORE INSERT OR UPDATE ON stands
  FOR EACH ROW EXECUTE FUNCTION set_stand_summary();

CREATE TRIGGER enqueue_check AFTER INSERT ON stands
  FOR EACH ROW WHEN (NEW.status = 'pending' AND NEW.held_at IS NULL)
  EXECUTE FUNCTION enqueue_check('stand');

CREATE TABLE stand_owners (
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (stand_id, user_id)
);
CREATE INDEX ON stand_owners (user_id);
GRANT SELECT ON stand_owners TO wayside_app;

-- Row-level security prevents the use of GiST indexes, so spatial reads go through this plain view.
CREATE VIEW approved_stands AS
  SELECT id, name, lat, lng, categories, other_goods, payment, open_minutes, season_days,
    summary, location, unit_vector
  FROM stands WHERE status = 'approved';
GRANT SELECT ON approved_stands TO wayside_app;

-- True when the current user owns the stand and the stand is approved.
CREATE FUNCTION is_stand_owner(target_stand_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM stand_owners JOIN approved_stands ON approved_stands.id = stand_id
    WHERE stand_id = target_stand_id AND user_id = get_current_user_id()
  );
END $$;

CREATE VIEW merged_stands AS SELECT id, merged_into FROM stands WHERE status = 'merged';
GRANT SELECT ON merged_stands TO wayside_app;

-- Returns the target of a merged stand, or stand_id itself.
CREATE FUNCTION get_surviving_stand_id(stand_id uuid) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce((SELECT merged_into FROM merged_stands WHERE id = stand_id), stand_id);
END $$;

-- Follows merges from stand_id and returns the surviving id, or null when the stand does not exist.
-- The shared lock delays any merge, which takes it exclusively, until the transaction ends.
CREATE FUNCTION lock_surviving_stand(stand_id uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(hashtextextended('merge', 0));
  RETURN (SELECT coalesce(merged_into, id) FROM stands WHERE id = stand_id);
END $$;

ALTER TABLE stands ENABLE ROW LEVEL SECURITY;
CREATE POLICY select_visible ON stands FOR SELECT USING (
  status = 'approved'
  OR (status IN ('pending', 'rejected') AND created_by = get_current_user_id())
  OR (SELECT is_moderator())
);
CREATE POLICY insert_own ON stands FOR INSERT WITH CHECK (created_by = get_current_user_id());
-- The ownership test is in WITH CHECK because a failed USING test updates no rows and raises nothing.
CREATE POLICY update_owned ON stands FOR UPDATE USING (true) WITH CHECK (is_stand_owner(id));

GRANT SELECT,
  INSERT (id, name, lat, lng, geohash, address, categories, other_goods, hours, open_minutes,
    access_note, created_by),
  UPDATE (address, categories, other_goods, hours, open_minutes, season_start, season_end,
    season_days, payment, self_serve, parking_note, access_note, updated_at)
  ON stands TO wayside_app;
