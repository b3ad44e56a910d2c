import type { companyEndpoints } from '@corporate-car/domain/companies';
import { timeIn } from '@corporate-car/domain/dates';
import { groupBy } from '@corporate-car/domain/lists';
import { REMINDER_TIME, stagesDue } from '@corporate-car/domain/reminders';
import type { Scope } from '../../context';
import { takeTurn } from '../../repositories/companies';
import { lockDocumentsToRemind, setRemindedStages } from '../../repositories/documentReminders';
import { reminderNotice } from '../documents/notices';
import { freshenStandings } from '../documents/standings';
import { announceSomeDuePlans } from '../maintenance/planAlerts';
import { commitWrite } from '../shared/attempts';
import { remindOfVisits } from '../serviceRequests/reminders';
import { changed, notify } from '../shared/live';
import type { Service } from '../shared/service';
import { pacedSteps, step } from '../shared/steps';

/** The notices and the stages that they stand for are one transaction. Null when nothing is due. */
async function remindOfSomeDocuments(scope: Scope, atMost: number): Promise<number | null> {
  const { today } = scope;
  await takeTurn(scope, 'reminders');
  const due = await lockDocumentsToRemind(scope, atMost);
  if (due.length === 0) return null;
  for (const alike of groupBy(due, ({ expiresOn }) => stagesDue(expiresOn, today).length).values()) {
    await setRemindedStages(
      scope,
      alike.map(({ id }) => id),
      stagesDue(alike[0].expiresOn, today),
    );
  }
  changed(scope, 'documents');
  return notify(
    scope,
    due.map((document) => reminderNotice(document, today)),
  );
}

/** Sends whatever is due and unsent, however long ago it fell due. Returns how many notifications that made. */
export async function sendReminders(scope: Scope, anyHour = false): Promise<number> {
  await freshenStandings(scope);
  let sent = await step(scope, remindOfVisits);
  if (!anyHour && timeIn(scope.now, scope.company.timeZone) < REMINDER_TIME) return sent;
  for (const sendSome of [remindOfSomeDocuments, announceSomeDuePlans]) {
    const next = pacedSteps(scope);
    for (let more = await next(sendSome); more !== null; more = await next(sendSome)) sent += more;
  }
  return sent;
}

export const runRemindersNow: Service<typeof companyEndpoints.runReminders> = async (context) => {
  const sent = await sendReminders(context, true);
  return commitWrite(context, async () => ({ sent }));
};
