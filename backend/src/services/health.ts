import type { healthEndpoint } from '@corporate-car/domain/health';
import { pick } from 'es-toolkit';
import type { Work } from '../context';
import { anyCompanyExists } from '../repositories/companies';
import { jobRuns } from '../repositories/jobRuns';
import type { Service } from './shared/service';

export const getHealth: Service<typeof healthEndpoint, Work> = async (work) => {
  const jobs = await jobRuns(work);
  return {
    status: jobs.every((job) => job.ok) ? 'ok' : 'degraded',
    database: work.runtime.database.kind,
    needsSetup: !(await anyCompanyExists(work)),
    jobs: jobs.map((job) => pick(job, ['name', 'lastRunAt', 'ok'])),
    // Anybody may ask, so the details stay on the admin's Home.
    troubles: work.runtime.troubles.map((trouble) => pick(trouble, ['kind', 'since'])),
  };
};
