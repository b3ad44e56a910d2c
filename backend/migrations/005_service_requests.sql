CREATE TABLE workshops (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  address text,
  phone text,
  opening_hours jsonb NOT NULL,
  capacity integer CHECK (capacity > 0),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, company_id)
);
CREATE UNIQUE INDEX workshops_name ON workshops (company_id, lower(name));

-- Each company numbers its requests from a sequence of its own, so that no request waits for another's commit.
CREATE FUNCTION request_numbers(company uuid) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN 'request_numbers_' || replace(company::text, '-', '');

CREATE FUNCTION start_request_numbers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE 'CREATE SEQUENCE ' || request_numbers(NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER start_request_numbers AFTER INSERT ON companies FOR EACH ROW EXECUTE FUNCTION start_request_numbers();

CREATE TABLE service_requests (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  number integer NOT NULL,
  vehicle_id uuid NOT NULL,
  driver_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('repair', 'maintenance')),
  description text NOT NULL,
  odometer_km integer NOT NULL,
  photo_paths text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_paths) <= 5),
  preferred_date date NOT NULL,
  plan_ids uuid[] NOT NULL DEFAULT '{}',
  -- The diagnostic card that this visit is the inspection for.
  document_id uuid,
  status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'scheduled', 'in_progress', 'done', 'cancelled')),
  slot_at timestamptz,
  duration_min integer,
  workshop text,
  workshop_id uuid,
  reminded boolean NOT NULL DEFAULT false,
  confirmed_at timestamptz,
  asked_date date,
  expected_ready_at timestamptz,
  -- The latest word on the work: why another time is asked for, what it waits for, or what was done.
  note text,
  cost_minor integer CHECK (cost_minor BETWEEN 0 AND 10000000),
  completed_on date,
  invoice_path text,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (company_id, number),
  CHECK (status IN ('new', 'cancelled') OR (slot_at IS NOT NULL AND duration_min IS NOT NULL)),
  CHECK ((status = 'done') = (cost_minor IS NOT NULL AND completed_on IS NOT NULL)),
  FOREIGN KEY (vehicle_id, company_id) REFERENCES vehicles (id, company_id),
  FOREIGN KEY (driver_id, company_id) REFERENCES users (id, company_id),
  FOREIGN KEY (workshop_id, company_id) REFERENCES workshops (id, company_id) ON DELETE SET NULL (workshop_id),
  FOREIGN KEY (document_id, company_id) REFERENCES documents (id, company_id) ON DELETE SET NULL (document_id)
);
CREATE INDEX service_requests_by_vehicle ON service_requests (vehicle_id, number);
CREATE INDEX service_requests_by_driver ON service_requests (driver_id, number);
CREATE INDEX service_requests_by_status ON service_requests (company_id, status, number);
CREATE INDEX service_requests_open ON service_requests
  (company_id, array_position(ARRAY['new', 'scheduled', 'in_progress'], status), number)
  WHERE status IN ('new', 'scheduled', 'in_progress');
CREATE INDEX service_requests_by_slot ON service_requests (company_id, slot_at, number) WHERE slot_at IS NOT NULL;
CREATE INDEX service_requests_booked ON service_requests (company_id, slot_at, number)
  INCLUDE (status, confirmed_at, asked_date) WHERE status IN ('scheduled', 'in_progress');
CREATE INDEX service_requests_by_workshop ON service_requests (workshop_id, slot_at) WHERE workshop_id IS NOT NULL;
CREATE INDEX service_requests_by_document ON service_requests (document_id) WHERE document_id IS NOT NULL;
