import type { Work } from '../context';
import { analyze, checkpoint, everyTable, grownTables, takeSmallSamples, vacuum } from '../repositories/vacuum';
import { inLane, step } from './shared/steps';

/** Gives the planner fresh figures, a table at a time. */
export async function analyzeGrownTables(outer: Work): Promise<void> {
  for (const table of await grownTables(outer)) {
    await step(outer, async (work) => {
      if (work.runtime.database.kind === 'embedded') await takeSmallSamples(work);
      await analyze(work, table);
    });
  }
}

/** What PostgreSQL's background processes would do. The embedded engine has none. */
export async function vacuumAndCheckpoint(work: Work): Promise<void> {
  for (const table of await everyTable(work)) await inLane(work, () => vacuum(work, table));
  await inLane(work, () => checkpoint(work));
}
