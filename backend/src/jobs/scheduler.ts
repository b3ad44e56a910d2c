import cron from 'node-cron';
import { workOf, type Runtime } from '../context';
import { codeOf } from '../errors';
import { logFailure } from '../log';
import { recordJobRun } from '../repositories/jobRuns';
import { JOBS, type JobName } from './jobs';

export async function runJob(runtime: Runtime, name: JobName): Promise<void> {
  const work = workOf(runtime);
  runtime.jobsUnderWay.set(name, work.now);
  const [outcome] = await Promise.allSettled([JOBS[name].run(work)]);
  runtime.jobsUnderWay.delete(name);
  await recordJobRun(work, name, outcome.status === 'fulfilled' ? null : codeOf(outcome.reason) || 'unexpected');
  if (outcome.status === 'rejected') throw outcome.reason;
}

/** Runs each job now, to catch up after downtime, and then on its schedule. Returns a function that stops them. */
export function startJobs(runtime: Runtime): () => Promise<void> {
  const running = new Map<JobName, Promise<void>>();

  function trigger(name: JobName): void {
    if (running.has(name)) return;
    const report = (error: unknown): void =>
      logFailure(runtime.config, `The ${name} job failed, and will run again`, error);
    running.set(
      name,
      runJob(runtime, name)
        .catch(report)
        .finally(() => running.delete(name)),
    );
  }

  const names = Object.keys(JOBS) as JobName[];
  const tasks = names.map((name) => cron.schedule(JOBS[name].cron, () => trigger(name), { timezone: 'UTC' }));
  for (const [index, name] of names.entries()) {
    tasks[index]?.on('execution:missed', () => trigger(name));
    trigger(name);
  }
  return async () => {
    for (const task of tasks) await task.destroy();
    await Promise.all(running.values());
  };
}
