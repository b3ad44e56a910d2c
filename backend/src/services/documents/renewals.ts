import { randomUUID } from 'node:crypto';
import { formatDay } from '@corporate-car/domain/dates';
import type { Document, documentEndpoints as api } from '@corporate-car/domain/documents';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { Context } from '../../context';
import { conflict, found, invalid, notFound } from '../../errors';
import { chainsOf, documents, findDocument, lockDocuments, type DocumentRow } from '../../repositories/documents';
import { attach } from '../media/attachments';
import { writeInBulk } from '../shared/bulk';
import { once, type Service } from '../shared/service';
import { inSteps } from '../shared/steps';
import { access, draftRow, requireWriter } from './documents';
import { documentsChanged } from './standings';

type NewTerm = Omit<InputOf<typeof api.renewMany>, 'documentIds'>;

const endsSooner = ({ expiresOn }: NewTerm, old: Document): boolean =>
  !!expiresOn && !!old.expiresOn && expiresOn < old.expiresOn;
const isRenewable = (old: Document): boolean => !old.successorId && !old.retired;

function successorOf(id: string, old: Document, term: NewTerm): DocumentRow {
  const { issuedOn, validFrom, expiresOn, scanPath } = term;
  const number = term.number ?? old.number;
  const row = draftRow(id, { ...old, number, issuedOn, validFrom, expiresOn, scanPath, renews: null });
  if (old.expiresOn && endsSooner(term, old)) {
    throw invalid({
      expiresOn: `A renewal cannot end before what it renews (${old.ownerName}, ${formatDay(old.expiresOn)}). To fix a date, edit the document.`,
    });
  }
  return row;
}

async function addSuccessors(
  context: Context,
  renewals: { id: string; old: Document }[],
  term: NewTerm,
): Promise<void> {
  const chains = await chainsOf(
    context,
    renewals.map(({ old }) => old.id),
  );
  const rows = renewals.map(({ id, old }) => {
    const { chainId, chainPosition } = found(chains.get(old.id), 'document');
    return { ...successorOf(id, old, term), chainId, chainPosition: chainPosition + 1 };
  });
  await documents.insertMany(context, rows);
  await attach(context, {
    holder: 'documents',
    ids: rows.map((row) => row.id),
    field: 'scanPath',
    paths: term.scanPath,
  });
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

async function requireRenewable(context: Context, ids: string[], term: NewTerm): Promise<void> {
  const chosen = await lockDocuments(context, ids);
  if (chosen.length < ids.length) throw notFound('document');
  if (chosen.some((old) => old.ownerType !== 'vehicle'))
    throw invalid({ documentIds: 'Only vehicle documents can be renewed together.' });
  for (const old of chosen.filter(isRenewable)) successorOf(old.id, old, term);
}

export const renewDocuments: Service<typeof api.renewMany> = (outer, input) =>
  writeInBulk(outer, {
    name: 'renewals',
    ids: input.documentIds,
    check: async (ids) => void (await inSteps(outer, ids, (context, some) => requireRenewable(context, some, input))),
    change: async (context, ids) => {
      const due = (await lockDocuments(context, ids)).filter((old) => isRenewable(old) && !endsSooner(input, old));
      const renewals = due.map((old) => ({ id: randomUUID(), old }));
      if (renewals.length > 0) await addSuccessors(context, renewals, input);
      return renewals.length;
    },
    answer: (renewed, skipped) => ({ renewed, skipped }),
  });
