-- Facts: the request or expense that brought a reading, a service's day, a manager's decision, and whether it corrects
-- the vehicle's figure. `status` is worked out from these, and so is a service's `taken_at` within its day.
ALTER TABLE odometer_readings
  ADD record_id uuid,
  ADD taken_on date,
  ADD decision text CHECK (decision IN ('accepted', 'void')),
  ADD overrules boolean NOT NULL DEFAULT false,
  ALTER status SET DEFAULT 'accepted';

-- It was not recorded which readings a manager had accepted, so all that counted go on counting.
UPDATE odometer_readings SET decision = status WHERE status <> 'held';

-- Readings join their records where only one pairing is possible, the surest kind of evidence first.
UPDATE odometer_readings o SET record_id = c.expense_id FROM plan_completions c WHERE c.reading_id = o.id;

UPDATE odometer_readings o SET record_id = (
    SELECT r.id FROM service_requests r
    WHERE r.vehicle_id = o.vehicle_id AND r.odometer_km = o.km AND r.created_at >= o.taken_at ORDER BY r.number LIMIT 1)
WHERE source = 'request' AND NOT EXISTS (
  SELECT FROM odometer_readings twin
  WHERE twin.vehicle_id = o.vehicle_id AND twin.source = 'request' AND twin.km = o.km AND twin.id <> o.id);

CREATE UNIQUE INDEX odometer_readings_by_record ON odometer_readings (record_id) WHERE record_id IS NOT NULL;

WITH zones AS MATERIALIZED (
  SELECT c.id, z.name FROM companies c JOIN pg_timezone_names z ON lower(z.name) = lower(c.time_zone)),
pairs AS (
  SELECT o.id, e.id AS expense_id, count(*) OVER (PARTITION BY o.id) + count(*) OVER (PARTITION BY e.id) = 2 AS sure
  FROM odometer_readings o JOIN zones ON zones.id = o.company_id
    JOIN expenses e ON e.vehicle_id = o.vehicle_id AND e.date = (o.taken_at AT TIME ZONE zones.name)::date
  WHERE o.source = 'service' AND o.record_id IS NULL AND e.category = 'service'
    AND NOT EXISTS (SELECT FROM plan_completions c WHERE c.expense_id = e.id)
    AND NOT EXISTS (SELECT FROM odometer_readings taken WHERE taken.record_id = e.id)
    AND (e.source_id IS NULL OR EXISTS (
      SELECT FROM timeline_entries t
      WHERE t.record_id = e.source_id AND t.kind = 'completed' AND t.details -> 'odometerKm' = to_jsonb(o.km))))
UPDATE odometer_readings o SET record_id = pairs.expense_id FROM pairs WHERE pairs.id = o.id AND sure;

-- A reading whose service was moved to another day follows it, and is judged there afresh.
UPDATE odometer_readings o SET taken_on = e.date,
  decision = CASE WHEN decision = 'void' OR abs((o.taken_at AT TIME ZONE 'UTC')::date - e.date) <= 1 THEN decision END
FROM expenses e WHERE e.id = o.record_id;

ALTER TABLE plan_completions DROP reading_id, DROP last_reading_seq;

-- Without `start_km`, a plan starts from the readings of `start_on`: those up to `start_seq`, if it was added that day.
ALTER TABLE maintenance_plans
  ALTER start_km DROP NOT NULL,
  ADD start_seq bigint,
  ADD alerts jsonb NOT NULL DEFAULT '{}',
  DROP announced_states,
  DROP announced_cycle;

UPDATE maintenance_plans p SET start_km = NULL, start_seq = copied.seq
FROM (SELECT vehicle_id, km, min(seq) AS seq, min(taken_at) AS taken_at FROM odometer_readings GROUP BY vehicle_id, km) copied
WHERE p.start_assumed AND copied.vehicle_id = p.vehicle_id AND copied.km = p.start_km
  AND NOT EXISTS (
    SELECT FROM odometer_readings later
    WHERE later.vehicle_id = p.vehicle_id AND later.status = 'accepted' AND later.km > p.start_km
      AND later.taken_at < p.start_on::timestamp AT TIME ZONE 'UTC' + INTERVAL '12 hours' AND later.taken_at > copied.taken_at);

-- An alert's text says what it claimed. Those that match their plan's due figures are its alerts; the rest are withdrawn.
UPDATE notifications SET premise = concat(
  replace(substring(body FROM 'at ([\d,]+) km'), ',', ''), ':',
  to_char(to_date(substring(body FROM 'on (\d+ \w{3} \d{4})'), 'DD Mon YYYY'), 'YYYY-MM-DD'), ':',
  CASE WHEN title ~ ' overdue: [^:]*$' THEN 'overdue' ELSE 'due_soon' END)
WHERE ref_path LIKE '/maintenance-plans/%';

UPDATE maintenance_plans p SET alerts = coalesce((
  SELECT jsonb_object_agg(split_part(premise, ':', 3), premise) FROM notifications
  WHERE ref_path = '/maintenance-plans/' || p.id
    AND starts_with(premise, concat(p.due_km, ':', to_char(p.due_on, 'YYYY-MM-DD'), ':'))), '{}');

UPDATE notifications n SET withdrawn_at = now()
WHERE ref_path LIKE '/maintenance-plans/%' AND NOT EXISTS (
  SELECT FROM maintenance_plans p
  WHERE p.id = split_part(n.ref_path, '/', 3)::uuid AND p.alerts ->> split_part(n.premise, ':', 3) = n.premise);

ALTER TABLE vehicles ADD max_km_per_day integer NOT NULL DEFAULT 250;
CREATE INDEX vehicles_by_bare_plate ON vehicles (company_id, replace(plate, ' ', '')) WHERE NOT archived;
CREATE INDEX vehicles_by_vin ON vehicles (company_id, vin) WHERE NOT archived AND vin IS NOT NULL;

INSERT INTO outdated SELECT company_id, 'mileage', id FROM vehicles;
