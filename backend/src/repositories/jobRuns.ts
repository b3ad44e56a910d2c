import sql from 'sql-template-tag';
import type { Work } from '../context';

export interface JobRun {
  name: string;
  lastRunAt: string;
  ok: boolean;
  failingSince: string | null;
  cause: string | null;
}

export const jobRuns = ({ db }: Work): Promise<JobRun[]> =>
  db.rows(sql`
    SELECT name, iso(last_run_at) AS "lastRunAt", ok, iso(failing_since) AS "failingSince", cause
    FROM job_runs ORDER BY name`);

/** `cause` is null for a run that went well. */
export function recordJobRun({ db, now }: Work, name: string, cause: string | null): Promise<void> {
  const ok = cause === null;
  return db.run(sql`
    INSERT INTO job_runs AS j (name, last_run_at, ok, failing_since, cause)
    VALUES (${name}, ${now}, ${ok}, ${ok ? null : now}, ${cause})
    ON CONFLICT (name) DO UPDATE SET last_run_at = excluded.last_run_at, ok = excluded.ok, cause = excluded.cause,
      failing_since = CASE WHEN NOT excluded.ok THEN least(j.failing_since, excluded.failing_since) END`);
}
