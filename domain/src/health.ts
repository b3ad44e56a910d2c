import * as z from 'zod';
import { endpoint } from './endpoint';
import * as field from './fields';

export const troubleSchema = z.object({
  kind: z.enum([
    ...(['backup_failed', 'backup_old', 'disk_low', 'backup_disk_low', 'job_failing', 'job_stuck'] as const),
    ...(['certificate_expiring', 'certificate_expired', 'clock_jumped'] as const),
  ]),
  since: field.instant,
  job: z.string().optional(),
  cause: z.string().optional().describe('A code, such as ENOSPC'),
  freeBytes: z.number().optional(),
  lastBackupOn: field.date.optional(),
  expiresAt: field.instant.optional(),
  jumpedFrom: field.instant.optional().describe('What the clock showed before it showed `since`'),
});
export type Trouble = z.infer<typeof troubleSchema>;

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']).describe('Degraded when a job’s last run failed'),
  database: z.enum(['embedded', 'postgresql']),
  needsSetup: z.boolean().describe('True until the first company exists'),
  jobs: z.array(z.object({ name: z.string(), lastRunAt: field.instant, ok: z.boolean() })),
  troubles: z.array(troubleSchema.pick({ kind: true, since: true })).describe('Empty while the server needs nobody'),
});

export const healthEndpoint = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'The database, the last job runs and what needs attention; 503 while the database is unreachable',
  response: healthSchema,
});
