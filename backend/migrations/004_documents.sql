CREATE TABLE documents (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  vehicle_id uuid,
  driver_id uuid,
  owner_id uuid GENERATED ALWAYS AS (coalesce(vehicle_id, driver_id)) STORED,
  type text NOT NULL CHECK (type IN ('insurance', 'license', 'diagnostic_card', 'registration', 'other')),
  title text,
  number text NOT NULL,
  issued_on date NOT NULL,
  valid_from date NOT NULL,
  expires_on date,
  ends_on date GENERATED ALWAYS AS (coalesce(expires_on, 'infinity')) STORED,
  scan_path text,
  predecessor_id uuid UNIQUE,
  retired boolean NOT NULL DEFAULT false,
  -- Whether it is in reminders and counters. Kept up together with its owner's standing.
  watched boolean NOT NULL DEFAULT true,
  reminded_stages integer[] NOT NULL DEFAULT '{}',
  remind_on date GENERATED ALWAYS AS (
    CASE WHEN NOT watched OR 0 = ANY (reminded_stages) THEN NULL
         WHEN 7 = ANY (reminded_stages) THEN expires_on
         WHEN 30 = ANY (reminded_stages) THEN expires_on - 7
         ELSE expires_on - 30 END) STORED,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  UNIQUE (id, company_id),
  CHECK (num_nonnulls(vehicle_id, driver_id) = 1),
  CHECK (expires_on > issued_on AND expires_on >= valid_from),
  CHECK (expires_on IS NOT NULL OR type IN ('registration', 'other')),
  FOREIGN KEY (vehicle_id, company_id) REFERENCES vehicles (id, company_id),
  FOREIGN KEY (driver_id, company_id) REFERENCES users (id, company_id),
  FOREIGN KEY (predecessor_id, company_id) REFERENCES documents (id, company_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX documents_by_owner ON documents (owner_id);
CREATE INDEX documents_by_expiry ON documents (company_id, ends_on, id);
CREATE INDEX documents_watched ON documents (company_id, ends_on) WHERE watched;
CREATE INDEX documents_to_remind ON documents (company_id, remind_on) WHERE remind_on IS NOT NULL;

-- How each active vehicle and member stands with their documents. Derived, and good until stale_on.
CREATE TABLE standings (
  owner_id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  stale_on date NOT NULL,
  owner_type text,
  name text,
  state text,
  rank smallint,
  ends_on date,
  expired integer NOT NULL DEFAULT 0,
  missing integer NOT NULL DEFAULT 0,
  gap integer NOT NULL DEFAULT 0,
  expiring integer NOT NULL DEFAULT 0,
  cells json
);
CREATE INDEX standings_worst_first ON standings (company_id, rank, ends_on, name, owner_id)
  INCLUDE (expired, missing, gap, expiring);
CREATE INDEX standings_stale ON standings (company_id, stale_on);
