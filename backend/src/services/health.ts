import type { healthEndpoint } from '@corporate-car/domain/health';
import type { Work } from '../context';
import { anyCompanyExists } from '../repositories/companies';
import { jobRuns } from '../repositories/upkeep';
import type { Service } from './shared/service';

export const getHealth: Service<typeof healthEndpoint, Work> = async (work) => {
  const jobs = await jobRuns(work);
  return {
    status: jobs.every((job) => job.ok) ? 'ok' : 'degraded',
    database: work.runtime.database.kind,
    needsSetup: !(await anyCompanyExists(work)),
    jobs,
  };
};
