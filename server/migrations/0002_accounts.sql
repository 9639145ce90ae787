CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email citext NOT NULL UNIQUE,
  display_name text,
  role text NOT NULL DEFAULT 'visitor' CHECK (role IN ('visitor', 'moderator')),
  notify_updates boolean NOT NULL DEFAULT false,
  push_token text,
  suspended_at timestamptz(3),
  suspension_reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX users_moderator_index ON users (id) WHERE role = 'moderator';
CREATE INDEX users_suspended_index ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

CREATE TABLE sign_in_codes (
  email citext PRIMARY KEY,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- The table layout of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, blocked_user_id),
  CHECK (user_id <> blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id);

-- PL/pgSQL keeps its plans. An SQL function with a subquery is planned again for each statement.
CREATE FUNCTION is_moderator() RETURNS boolean
LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (SELECT FROM users WHERE id = get_current_user_id() AND role = 'moderator');
END $$;

-- The only part of another user's row that a request can read.
CREATE VIEW user_profiles AS SELECT id, display_name FROM users;
GRANT SELECT ON user_profiles TO wayside_app;

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_row ON users USING (id = get_current_user_id());
GRANT SELECT, UPDATE (display_name, notify_updates, push_token) ON users TO wayside_app;

ALTER TABLE blocks ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON blocks USING (user_id = get_current_user_id());
GRANT SELECT, INSERT (id, user_id, blocked_user_id), DELETE ON blocks TO wayside_app;
