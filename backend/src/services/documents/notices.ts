import { dayIn } from '@corporate-car/domain/dates';
import type { Document } from '@corporate-car/domain/documents';
import { MANAGERS } from '@corporate-car/domain/members';
import { documentReminder, STAGES, stagesDue } from '@corporate-car/domain/reminders';
import type { Scope } from '../../context';
import { remindersSentAbout, retitleReminders, type WatchedDocument } from '../../repositories/documentReminders';
import type { Audience, Notice } from '../../repositories/notices';
import { changed, reviewNotices } from '../shared/live';

export type Noticed = Pick<
  Document,
  'id' | 'type' | 'title' | 'expiresOn' | 'watched' | 'ownerType' | 'ownerId' | 'ownerName'
>;

export const pathOf = (id: string): string => `/documents/${id}`;

const premiseOf = (expiresOn: string): string => `expires:${expiresOn}`;

const readersOf = ({ ownerType, ownerId }: Pick<Document, 'ownerType' | 'ownerId'>): Audience => ({
  roles: MANAGERS,
  ...(ownerType === 'vehicle' ? { vehicleIds: [ownerId] } : { userIds: [ownerId] }),
});

export const reminderNotice = (document: WatchedDocument, today: string): Notice => ({
  ...documentReminder(document, today),
  ...readersOf(document),
  category: 'document',
  groupKey: `documents:${today}`,
  premise: premiseOf(document.expiresOn),
  aboutUserId: document.ownerType === 'driver' ? document.ownerId : undefined,
});

/** The stages that went out when the document had this expiry date before. */
export async function stagesSentFor(scope: Scope, id: string, expiresOn: string | null): Promise<number[]> {
  if (expiresOn === null) return [];
  const sent = (await remindersSentAbout(scope, [pathOf(id)]))
    .filter(({ premise }) => premise === premiseOf(expiresOn))
    .flatMap(({ sentAt }) => stagesDue(expiresOn, dayIn(sentAt, scope.company.timeZone)));
  return STAGES.filter((stage) => sent.includes(stage));
}

/**
 * A reminder stands while its document is watched, has the expiry date that it states, and may be opened by its
 * reader. It calls the document and its owner by their present names.
 */
export async function reviewReminders(scope: Scope, documents: Noticed[]): Promise<void> {
  if (documents.length === 0) return;
  const byPath = new Map(documents.map((document) => [pathOf(document.id), document]));
  const sent = await remindersSentAbout(scope, [...byPath.keys()]);
  const remindedOf = new Set(sent.map(({ refPath }) => refPath));

  const misnamed = sent.flatMap((reminder) => {
    const document = byPath.get(reminder.refPath);
    if (!document?.expiresOn || reminder.premise !== premiseOf(document.expiresOn)) return [];
    const sentOn = dayIn(reminder.sentAt, scope.company.timeZone);
    const { title } = documentReminder({ ...document, expiresOn: document.expiresOn }, sentOn);
    if (title === reminder.title) return [];
    changed(scope, 'notifications', readersOf(document));
    return { ...reminder, title };
  });
  await retitleReminders(scope, misnamed);

  await reviewNotices(
    scope,
    [...byPath]
      .filter(([refPath]) => remindedOf.has(refPath))
      .map(([refPath, document]) => ({
        refPath,
        premises: document.watched && document.expiresOn ? [premiseOf(document.expiresOn)] : [],
        readers: readersOf(document),
      })),
  );
}
