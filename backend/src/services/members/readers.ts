import { ADMINS, MANAGERS } from '@corporate-car/domain/members';
import type { Scope } from '../../context';
import { ownersOfDocuments } from '../../repositories/documentReminders';
import { vehiclesOfPlans } from '../../repositories/maintenancePlans';
import { recordsNotifiedTo } from '../../repositories/notices';
import { documentsChanged } from '../documents/standings';
import { finesChanged } from '../fines/consequences';
import { incidentsChanged } from '../incidents';
import { mileageChanged } from '../maintenance/mileage';
import { requestsChanged } from '../serviceRequests/consequences';
import { reviewNotices } from '../shared/live';
import { ticketsChanged } from '../supportTickets';

/** Call after a change of role, which decides whose records a member may open, and so which notices they keep. */
export async function readerChanged(scope: Scope, userId: string): Promise<void> {
  const idsUnder = (list: string): Promise<string[]> => recordsNotifiedTo(scope, userId, list);
  documentsChanged(scope, await ownersOfDocuments(scope, await idsUnder('/documents')));
  finesChanged(scope, await idsUnder('/fines'));
  incidentsChanged(scope, await idsUnder('/incidents'));
  mileageChanged(scope, await vehiclesOfPlans(scope, await idsUnder('/maintenance-plans')));
  requestsChanged(scope, await idsUnder('/service-requests'));
  ticketsChanged(scope, await idsUnder('/support-tickets'));
  // These notices have no premise. A chat has its driver's id.
  const chats = await idsUnder('/threads');
  await reviewNotices(scope, [
    ...chats.map((id) => ({ refPath: `/threads/${id}`, premises: [], readers: { roles: MANAGERS, userIds: [id] } })),
    { refPath: '/deletion-requests', premises: [], readers: { roles: ADMINS } },
  ]);
}
