ALTER TABLE companies ADD duty_number text;

-- Null where the sender gave no time of its own, so that the time of arrival stands for it.
ALTER TABLE incidents ADD occurred_at timestamptz;
ALTER TABLE messages ADD written_at timestamptz;

-- The manager who logged it in its driver's name.
ALTER TABLE incidents ADD logged_by_id uuid, ADD FOREIGN KEY (logged_by_id, company_id) REFERENCES users (id, company_id);
CREATE INDEX incidents_unacknowledged ON incidents (company_id, injuries, seq) WHERE kind = 'accident' AND status = 'reported';

UPDATE notifications n
SET premise = 'reported:' || i.kind || ':' || i.vehicle_id || ':' || i.driver_id || ':' || i.injuries,
  withdrawn_at = CASE WHEN i.status <> 'reported' THEN
    coalesce((SELECT min(at) FROM timeline_entries WHERE record_id = i.id AND status <> 'reported'), n.created_at) END
FROM incidents i WHERE n.urgent AND n.ref_path = '/incidents/' || i.id;
