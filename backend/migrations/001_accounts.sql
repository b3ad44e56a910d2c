-- An instant as the API writes it.
CREATE FUNCTION iso(at timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char(at AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Every ending of a text, so that an index can find any part of it by prefix. It needs no extension.
CREATE FUNCTION endings(whole text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN array_to_tsvector(ARRAY(SELECT substr(whole, n) FROM generate_series(1, length(whole)) n));

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  minor_digits smallint NOT NULL,
  time_zone text NOT NULL,
  emergency_number text NOT NULL DEFAULT '112',
  required_vehicle_documents text[] NOT NULL DEFAULT '{}',
  required_driver_documents text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);

-- An account belongs to one company, so a user and their membership share a row.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  role text NOT NULL CHECK (role IN ('driver', 'manager', 'admin', 'support')),
  status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
  email text UNIQUE,
  display_name text NOT NULL,
  phone text,
  password_hash text,
  notif_prefs jsonb NOT NULL DEFAULT '{}',
  calendar_hash text UNIQUE,
  search tsvector GENERATED ALWAYS AS (endings(lower(display_name)) || array_to_tsvector(array_remove(ARRAY[email], NULL))) STORED,
  created_at timestamptz NOT NULL,
  UNIQUE (id, company_id),
  CHECK (email IS NOT NULL OR status = 'removed'),
  CHECK ((password_hash IS NOT NULL) = (status = 'active'))
);
CREATE INDEX users_by_name ON users (company_id, lower(display_name), id);
CREATE INDEX users_by_role ON users (company_id, role) WHERE status = 'active';
CREATE INDEX users_search ON users USING gin (search);

CREATE TABLE access_codes (
  hash text PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('first_setup', 'setup', 'invite', 'reset')),
  user_id uuid UNIQUE REFERENCES users,
  expires_at timestamptz NOT NULL,
  CHECK ((user_id IS NULL) = (purpose IN ('first_setup', 'setup')))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- The refresh token used last. It and its direct successors are good; any other is a replay.
  last_used_hash text
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
  hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  parent_hash text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);
