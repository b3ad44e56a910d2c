import type { Scope } from '../../context';
import { ownersOfDocuments } from '../../repositories/documentReminders';
import { recordsNotifiedTo } from '../../repositories/notices';
import { documentsChanged } from '../documents/standings';
import { finesChanged } from '../fines/consequences';
import { requestsChanged } from '../serviceRequests/consequences';
import { ticketsChanged } from '../supportTickets';

/** Call after a change of role, which decides whose records a member may open, and so which notices they keep. */
export async function readerChanged(scope: Scope, userId: string): Promise<void> {
  const idsUnder = (list: string): Promise<string[]> => recordsNotifiedTo(scope, userId, list);
  documentsChanged(scope, await ownersOfDocuments(scope, await idsUnder('/documents')));
  finesChanged(scope, await idsUnder('/fines'));
  requestsChanged(scope, await idsUnder('/service-requests'));
  ticketsChanged(scope, await idsUnder('/support-tickets'));
}
