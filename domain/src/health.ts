import * as z from 'zod';
import { endpoint } from './endpoint';
import * as field from './fields';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']).describe('Degraded when a job’s last run failed'),
  database: z.enum(['embedded', 'postgresql']),
  needsSetup: z.boolean().describe('True until the first company exists'),
  jobs: z.array(z.object({ name: z.string(), lastRunAt: field.instant, ok: z.boolean() })),
});
export type Health = z.infer<typeof healthSchema>;

export const healthEndpoint = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'The database and the last job runs; 503 while the database is unreachable',
  response: healthSchema,
});
