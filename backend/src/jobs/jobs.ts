import { DAY_MS } from '@corporate-car/domain/dates';
import { trustedNow } from '../clock';
import { scopeOf, workOf, type Scope, type Work } from '../context';
import { deleteOldAttempts } from '../repositories/attempts';
import { allCompanies } from '../repositories/companies';
import { trashUnlinked } from '../repositories/media';
import { deleteNoticesReadBefore } from '../repositories/oldNotices';
import { deleteExpiredSessions } from '../repositories/sessions';
import { keepNightlyBackups } from '../services/backups/nightly';
import { completeDueDeletions } from '../services/deletion/requests';
import { emptyTrash } from '../services/media/attachments';
import { sendReminders } from '../services/reminders/sending';
import { untilDone } from '../services/shared/steps';
import { analyzeGrownTables, vacuumAndCheckpoint } from '../services/vacuum';
import { followClock } from '../services/watch/clock';
import { reviewTroubles } from '../services/watch/troubles';

const READ_NOTICES_KEPT_MS = 365 * DAY_MS;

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
  const ago = (ms: number): Date => new Date(trustedNow(work).getTime() - ms);
  await deleteExpiredSessions(work);
  await deleteOldAttempts(work);
  await untilDone(work, (step, size) => deleteNoticesReadBefore(step, ago(READ_NOTICES_KEPT_MS), size));
  await analyzeGrownTables(work);
  if (work.runtime.database.kind === 'embedded') await vacuumAndCheckpoint(work);
  await trashUnlinked(work, { before: ago(DAY_MS) });
  await emptyTrash(work.runtime);
}

const watch = (work: Work): Promise<void> => followClock(work).finally(() => reviewTroubles(work));

/** Each does whatever is due, so it can run at any time, any number of times, on any number of servers. */
export const JOBS = {
  reminders: { cron: '* * * * *', run: forEachCompany(sendReminders) },
  deletions: { cron: '10 * * * *', run: forEachCompany(completeDueDeletions) },
  upkeep: { cron: '*/10 * * * *', run: upkeep },
  backup: { cron: '20 * * * *', run: keepNightlyBackups },
  watch: { cron: '* * * * *', run: watch },
};
export type JobName = keyof typeof JOBS;
