-- A reminder is owed to whoever has none, so a flag for the whole visit has nothing left to say.
ALTER TABLE service_requests
  DROP reminded,
  ADD started_at timestamptz,
  -- Worked out: why the visit no longer fits.
  ADD misfit text CHECK (misfit IN ('car_elsewhere', 'closed', 'full')),
  -- Contains the car's stay in any time zone, so that the visits of a day can be looked up. Work under way has no end.
  ADD around_stay tstzrange GENERATED ALWAYS AS (
    CASE WHEN status IN ('scheduled', 'in_progress', 'done') THEN tstzrange(
      least(slot_at, started_at, (completed_on - INTERVAL '14 hours') AT TIME ZONE 'UTC'),
      CASE status
        WHEN 'scheduled' THEN (slot_at AT TIME ZONE 'UTC') + duration_min * INTERVAL '1 minute'
        WHEN 'done' THEN completed_on + INTERVAL '36 hours'
      END AT TIME ZONE 'UTC')
    END) STORED;

UPDATE service_requests r SET started_at = t.at
FROM timeline_entries t WHERE t.record_id = r.id AND t.kind = 'started' AND t.details ? 'expectedReadyAt';

DROP INDEX service_requests_booked;
CREATE INDEX service_requests_booked ON service_requests (company_id, slot_at, number)
  INCLUDE (status, confirmed_at, asked_date, expected_ready_at, misfit) WHERE status IN ('scheduled', 'in_progress');
CREATE INDEX service_requests_booked_by_workshop ON service_requests (workshop_id)
  WHERE status IN ('scheduled', 'in_progress');
CREATE INDEX service_requests_by_stay ON service_requests USING gist (around_stay) WHERE around_stay IS NOT NULL;

-- The notice of a booking or an answer rests on its step in the timeline, and a reminder on the booking that it named.
UPDATE notifications n SET premise = (
  SELECT 'step:' || max(t.seq) FROM timeline_entries t
  WHERE t.record_id = r.id AND CASE
    WHEN n.key IS NOT NULL THEN t.kind IN ('scheduled', 'moved', 'rebooked', 'kept') AND t.at <= n.created_at
      AND n.key = 'visit:' || r.id || ':' || (t.details ->> 'slotAt')
    ELSE t.at = n.created_at AND t.kind = CASE split_part(n.title, ':', 1)
      WHEN 'Visit booked' THEN 'scheduled' WHEN 'Visit moved' THEN 'moved' WHEN 'Visit changed' THEN 'rebooked'
      WHEN 'Visit stays as booked' THEN 'kept' WHEN 'Visit confirmed' THEN 'confirmed'
      WHEN 'Another time asked for' THEN 'asked_to_move' END
    END)
FROM service_requests r WHERE n.ref_path = '/service-requests/' || r.id AND r.slot_at IS NOT NULL AND r.status <> 'done';

-- The timeline says who confirmed which booking, so a confirmation that no longer counts goes without a guess.
INSERT INTO outdated SELECT company_id, 'requests', id FROM service_requests WHERE slot_at IS NOT NULL AND status <> 'done';
INSERT INTO outdated SELECT company_id, 'workshops', id FROM workshops;
INSERT INTO outdated SELECT DISTINCT company_id, 'stays', vehicle_id FROM service_requests WHERE status = 'in_progress';
