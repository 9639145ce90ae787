CREATE EXTENSION IF NOT EXISTS citext;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Roles belong to the cluster, so a migration of another database may create this one concurrently.
DO $$
BEGIN
  IF to_regrole('wayside_app') IS NULL THEN
    CREATE ROLE wayside_app NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

DO $$
BEGIN
  IF NOT pg_has_role('wayside_app', 'USAGE') THEN
    GRANT wayside_app TO CURRENT_USER;
  END IF;
EXCEPTION WHEN unique_violation THEN NULL;
END $$;

-- Null for a guest.
CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('app.user_id', true), '')::uuid;

CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A lower priority runs first: text checks, then the slower photo checks, then all other jobs.
CREATE FUNCTION add_check_job(content_type text, content_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'check_content',
    json_build_object('contentType', content_type, 'id', content_id),
    max_attempts => 3,
    priority => CASE content_type WHEN 'photo' THEN -1 ELSE -2 END,
    job_key => 'check:' || content_type || ':' || content_id,
    job_key_mode => 'preserve_run_at'
  );
END $$;

-- Enqueues the automatic check of a new row in the transaction that inserts it. The trigger
-- argument is the content type.
CREATE FUNCTION enqueue_check() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM add_check_job(TG_ARGV[0], NEW.id);
  RETURN NULL;
END $$;
