import { randomUUID } from 'node:crypto';
import { formatDay } from '@corporate-car/domain/dates';
import type { Document, documentEndpoints as api } from '@corporate-car/domain/documents';
import type { InputOf } from '@corporate-car/domain/endpoint';
import { unique } from '@corporate-car/domain/lists';
import type { Context } from '../../context';
import { conflict, found, invalid, notFound } from '../../errors';
import { chainsOf, documents, findDocument, lockDocuments } from '../../repositories/documents';
import { attach } from '../media/attachments';
import { once, type Service } from '../shared/service';
import { access, draftRow, requireWriter } from './documents';
import { documentsChanged } from './standings';

type NewTerm = Omit<InputOf<typeof api.renewMany>, 'documentIds'>;

async function addSuccessors(
  context: Context,
  renewals: { id: string; old: Document }[],
  term: NewTerm,
): Promise<void> {
  const { issuedOn, validFrom, expiresOn, scanPath } = term;
  const chains = await chainsOf(
    context,
    renewals.map(({ old }) => old.id),
  );
  const rows = renewals.map(({ id, old }) => {
    const number = term.number ?? old.number;
    const row = draftRow(id, { ...old, number, issuedOn, validFrom, expiresOn, scanPath, renews: null });
    if (expiresOn && old.expiresOn && expiresOn < old.expiresOn) {
      throw invalid({
        expiresOn: `A renewal cannot end before what it renews (${old.ownerName}, ${formatDay(old.expiresOn)}). To fix a date, edit the document.`,
      });
    }
    const { chainId, chainPosition } = found(chains.get(old.id), 'document');
    return { ...row, chainId, chainPosition: chainPosition + 1 };
  });
  await documents.insertMany(context, rows);
  await attach(context, { holder: 'documents', ids: rows.map((row) => row.id), field: 'scanPath', paths: scanPath });
  documentsChanged(
    context,
    renewals.map(({ old }) => old.ownerId),
  );
}

export const renewDocument: Service<typeof api.renew> = (context, input) =>
  once(context, { kind: 'document', clientId: input.clientId, find: findDocument }, async (id) => {
    const old = await access.lock(context, input);
    requireWriter(context, old);
    if (old.successorId)
      throw conflict('already_renewed', 'This document has already been renewed. Open its renewal instead.');
    if (old.retired)
      throw conflict('retired', 'This document is marked as no longer needed. Bring it back, or add a new one.');
    await addSuccessors(context, [{ id, old }], input);
  });

export const renewDocuments: Service<typeof api.renewMany> = async (context, input) => {
  const chosen = await lockDocuments(context, input.documentIds);
  if (chosen.length < unique(input.documentIds).length) throw notFound('document');
  if (chosen.some((old) => old.ownerType !== 'vehicle'))
    throw invalid({ documentIds: 'Only vehicle documents can be renewed together.' });
  const renewable = chosen.filter((old) => !old.successorId && !old.retired);
  await addSuccessors(
    context,
    renewable.map((old) => ({ id: randomUUID(), old })),
    input,
  );
  return { renewed: renewable.length, skipped: chosen.length - renewable.length };
};
