import { MANAGERS } from '@corporate-car/domain/members';
import type { Scope } from '../../context';
import { ownersOfDocuments } from '../../repositories/documentReminders';
import { recordsNotifiedTo } from '../../repositories/notices';
import { documentsChanged } from '../documents/standings';
import { finesChanged } from '../fines/consequences';
import { incidentsChanged } from '../incidents';
import { requestsChanged } from '../serviceRequests/consequences';
import { reviewNotices } from '../shared/live';
import { ticketsChanged } from '../supportTickets';

/** Call after a change of role, which decides whose records a member may open, and so which notices they keep. */
export async function readerChanged(scope: Scope, userId: string): Promise<void> {
  const idsUnder = (list: string): Promise<string[]> => recordsNotifiedTo(scope, userId, list);
  documentsChanged(scope, await ownersOfDocuments(scope, await idsUnder('/documents')));
  finesChanged(scope, await idsUnder('/fines'));
  incidentsChanged(scope, await idsUnder('/incidents'));
  requestsChanged(scope, await idsUnder('/service-requests'));
  ticketsChanged(scope, await idsUnder('/support-tickets'));
  // A chat has its driver's id, and its notices have no premise.
  const chats = await idsUnder('/threads');
  await reviewNotices(
    scope,
    chats.map((id) => ({ refPath: `/threads/${id}`, premises: [], readers: { roles: MANAGERS, userIds: [id] } })),
  );
}
