CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  plate text NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  search tsvector GENERATED ALWAYS AS (endings(replace(plate, ' ', '')) || endings(lower(make || ' ' || model))) STORED,
  year smallint NOT NULL,
  vin text,
  -- The latest accepted reading in odometer_readings.
  odometer_km integer NOT NULL CHECK (odometer_km >= 0),
  odometer_at timestamptz NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  UNIQUE (id, company_id)
);
CREATE UNIQUE INDEX vehicles_active_plate ON vehicles (company_id, plate) WHERE NOT archived;
CREATE INDEX vehicles_by_plate ON vehicles (company_id, archived, plate, id);
CREATE INDEX vehicles_search ON vehicles USING gin (search);

CREATE TABLE vehicle_drivers (
  vehicle_id uuid NOT NULL,
  user_id uuid NOT NULL,
  company_id uuid NOT NULL,
  PRIMARY KEY (vehicle_id, user_id),
  FOREIGN KEY (vehicle_id, company_id) REFERENCES vehicles (id, company_id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, company_id) REFERENCES users (id, company_id)
);
CREATE INDEX vehicle_drivers_by_user ON vehicle_drivers (user_id, vehicle_id);
