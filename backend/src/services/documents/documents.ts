import { documentProblems, type Document, type documentEndpoints as api } from '@corporate-car/domain/documents';
import { isManager } from '@corporate-car/domain/members';
import { isReplaced } from '@corporate-car/domain/validity';
import type { Context } from '../../context';
import { forbidden, found, requireValid, requireVersion } from '../../errors';
import { documents, documentsOf, findDocument, pageOfDocuments, type DocumentRow } from '../../repositories/documents';
import { findMember } from '../../repositories/members';
import { whoWasTold } from '../../repositories/notifications';
import { openInspectionFor } from '../../repositories/serviceRequests';
import { attach, detach, replaceAttachments } from '../media/attachments';
import { accessTo, requireAssignable, requireVehicles } from '../shared/access';
import { differences } from '../shared/input';
import { reviewNotices } from '../shared/live';
import { once, type Service } from '../shared/service';
import { pathOf, stagesSentFor } from './notices';
import { documentsChanged, freshenStandings } from './standings';

export const access = accessTo('documents', 'document', findDocument);

export type DocumentDraft = Pick<Document, 'ownerType' | 'ownerId' | 'type' | 'number' | 'issuedOn' | 'expiresOn'> &
  Partial<Pick<Document, 'title' | 'scanPath' | 'renews'>> & { validFrom?: string | null };

export function draftRow(id: string, draft: DocumentDraft): DocumentRow {
  const { ownerType, ownerId, type, title = null, number, issuedOn, expiresOn, scanPath = null, renews = null } = draft;
  const owner =
    ownerType === 'vehicle' ? { vehicleId: ownerId, driverId: null } : { vehicleId: null, driverId: ownerId };
  const row = {
    id,
    ...owner,
    type,
    title,
    number,
    issuedOn,
    validFrom: draft.validFrom ?? issuedOn,
    expiresOn,
    scanPath,
    renews,
  };
  requireValid(documentProblems(row));
  return row;
}

export function requireWriter(
  { actor }: Context,
  { ownerType, ownerId, type }: Pick<Document, 'ownerType' | 'ownerId' | 'type'>,
): void {
  const ownLicence = ownerType === 'driver' && ownerId === actor.id && type === 'license';
  if (!isManager(actor.role) && !ownLicence)
    throw forbidden('Drivers look after their own licence. Ask a manager to change other documents.');
}

export const listDocuments: Service<typeof api.list> = async (context, query) => {
  if (query.watched !== undefined || query.renewable !== undefined) await freshenStandings(context);
  return pageOfDocuments(context, query);
};

export const getDocument: Service<typeof api.get> = async (context, { id }) => {
  await freshenStandings(context);
  const document = await access.get(context, { id });
  const filed = new Map((await documentsOf(context, [document.ownerId])).map((each) => [each.id, each]));
  const history: Document[] = [];
  for (let earlier = filed.get(document.predecessorId ?? ''); earlier; earlier = filed.get(earlier.predecessorId ?? ''))
    history.push(earlier);
  const reminders = isManager(context.actor.role) ? await whoWasTold(context, pathOf(id)) : [];
  return { ...document, history, reminders, inspectionId: await openInspectionFor(context, id) };
};

export const getGlovebox: Service<typeof api.glovebox> = async (context) => {
  const filed = await documentsOf(context, [context.actor.id, ...context.actor.vehicleIds]);
  return {
    items: filed.filter((document) => !document.retired && !isReplaced(document, context.today)),
    syncedAt: context.now.toISOString(),
  };
};

export const createDocument: Service<typeof api.create> = (context, input) =>
  once(context, { kind: 'document', clientId: input.clientId, find: findDocument }, async (id) => {
    requireWriter(context, input);
    if (input.ownerType === 'driver') found(await findMember(context, input.ownerId), 'member');
    await (input.ownerType === 'vehicle'
      ? requireVehicles(context, [input.ownerId])
      : requireAssignable(context, 'ownerId', [input.ownerId]));
    await documents.insert(context, draftRow(id, input));
    await attach(context, { holder: 'documents', ids: [id], field: 'scanPath', paths: input.scanPath });
    documentsChanged(context, [input.ownerId]);
  });

export const updateDocument: Service<typeof api.update> = async (
  context,
  { id, version, validFrom: start, ...input },
) => {
  const document = await access.lock(context, { id });
  const edited = { ...document, ...input };
  requireWriter(context, document);
  requireWriter(context, edited);
  requireVersion(document, version);

  // Cover that began on the issue date follows it.
  const follows = start === null || document.validFrom === document.issuedOn;
  const validFrom = start ?? (follows ? edited.issuedOn : document.validFrom);
  requireValid(documentProblems({ ...edited, validFrom }));
  const { retired, ...changes } = differences(document, { ...input, validFrom });

  await replaceAttachments(context, { holder: 'documents', ids: [id], field: 'scanPath', paths: changes.scanPath });
  await documents.update(context, id, {
    ...changes,
    ...(retired !== undefined && { retiredOn: retired ? context.today : null }),
    ...('expiresOn' in changes && { remindedStages: await stagesSentFor(context, id, edited.expiresOn) }),
  });
  documentsChanged(context, [document.ownerId]);
  return access.reread(context, { id });
};

export const removeDocument: Service<typeof api.remove> = async (context, { id }) => {
  const document = await access.lockToDelete(context, { id });
  requireWriter(context, document);
  await documents.remove(context, id);
  await detach(context, [id]);
  await reviewNotices(context, [{ refPath: pathOf(id), gone: true }]);
  documentsChanged(context, [document.ownerId]);
};
