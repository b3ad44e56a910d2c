import { DAY_MS } from '@corporate-car/domain/dates';
import { scopeOf, workOf, type Scope, type Work } from '../context';
import { deleteOldAttempts } from '../repositories/attempts';
import { allCompanies } from '../repositories/companies';
import { trashUnlinked } from '../repositories/media';
import { deleteExpiredSessions } from '../repositories/sessions';
import { analyzeGrownTables, vacuumAndCheckpoint } from '../repositories/upkeep';
import { keepNightlyBackups } from '../services/backups/nightly';
import { completeDueDeletions } from '../services/deletion/requests';
import { emptyTrash } from '../services/media/attachments';
import { sendReminders } from '../services/reminders/sending';

/** One company's failure does not keep the others waiting. */
const forEachCompany =
  (run: (scope: Scope) => Promise<unknown>) =>
  async (work: Work): Promise<void> => {
    const failures: unknown[] = [];
    for (const company of await allCompanies(work))
      await run(scopeOf(workOf(work.runtime), company)).catch((error: unknown) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  };

async function upkeep(work: Work): Promise<void> {
  await deleteExpiredSessions(work);
  await deleteOldAttempts(work);
  await analyzeGrownTables(work);
  if (work.runtime.database.kind === 'embedded') await vacuumAndCheckpoint(work);
  await trashUnlinked(work, { before: new Date(work.now.getTime() - DAY_MS) });
  await emptyTrash(work.runtime);
}

/** Each does whatever is due, so it can run at any time, any number of times, on any number of servers. */
export const JOBS = {
  reminders: { cron: '* * * * *', run: forEachCompany(sendReminders) },
  deletions: { cron: '10 * * * *', run: forEachCompany(completeDueDeletions) },
  upkeep: { cron: '*/10 * * * *', run: upkeep },
  backup: { cron: '20 * * * *', run: keepNightlyBackups },
};
export type JobName = keyof typeof JOBS;
