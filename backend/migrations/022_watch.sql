-- `cause` is a code such as ENOSPC, never a message.
ALTER TABLE job_runs ADD failing_since timestamptz, ADD cause text;
UPDATE job_runs SET failing_since = last_run_at WHERE NOT ok;

-- What the clock showed last, and its last great jump.
CREATE TABLE clock (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  seen_at timestamptz NOT NULL,
  jumped_by_ms double precision NOT NULL DEFAULT 0,
  doubted_since timestamptz
);
INSERT INTO clock (seen_at) SELECT last_run_at FROM job_runs ORDER BY last_run_at DESC LIMIT 1;

-- Reminders have a key. They and a document's other notices stay, as proof of who was told.
CREATE INDEX notifications_to_prune ON notifications (read_at)
  WHERE read_at IS NOT NULL AND key IS NULL AND ref_path NOT LIKE '/documents/%';
