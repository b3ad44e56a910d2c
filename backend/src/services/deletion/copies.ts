import { DELETED_USER } from '@corporate-car/domain/deletionRequests';
import type { Scope } from '../../context';
import {
  deleteNotices,
  deleteNoticesQuoting,
  noticesMatching,
  remainsMatching,
  replaceRemains,
} from '../../repositories/erasure';
import { rewriteTexts, type StoredText } from '../../repositories/narratives';
import { requestsChanged } from '../serviceRequests/consequences';
import type { Found, Search } from './mentions';
import { wordsAt } from './places';

// Notices, and the remains of deleted records, hold copies of text. They follow what is decided about the original.

const opening = (text: string, length: number): string => [...text].slice(0, length).join('');

/** A notice quotes a text from its start, and may break off inside the name. */
function dropNoticesQuoting(scope: Scope, struck: Found[]): Promise<void> {
  return deleteNoticesQuoting(
    scope,
    struck.flatMap(({ source: { text, refPath }, place }) => {
      const words = wordsAt(text, place);
      const quote = { refPath, pieces: [opening(text, 30), opening(words, 4)] as [string, string] };
      return place.suggested ? [quote, { refPath, pieces: [words, words] as [string, string] }] : [quote];
    }),
  );
}

/** Stores the texts as they read once the mentions are struck, and brings their copies along. */
export async function saveStruck(scope: Scope, texts: StoredText[], struck: Found[]): Promise<void> {
  await rewriteTexts(scope, texts);
  await dropNoticesQuoting(scope, struck);
  const timelines = texts.filter(({ narrative }) => narrative === 'timeline_entries.text');
  requestsChanged(
    scope,
    timelines.map(({ recordId }) => recordId),
  );
}

/** Notices whose original was edited or deleted cannot be reviewed, so those go that can hardly mean anybody else. */
export async function dropStaleNotices(scope: Scope, { sieves, match }: Search, standing: Found[]): Promise<void> {
  const stillSaid = new Set(standing.filter(({ place }) => place.suggested).map(({ source }) => source.refPath));
  const stale = (await noticesMatching(scope, sieves.whole)).filter(
    ({ text, refPath }) => !stillSaid.has(refPath) && match(text, false).some(({ suggested }) => suggested),
  );
  await deleteNotices(
    scope,
    stale.map(({ id }) => id),
  );
}

/** Each keeps its shape, since it answers the repeat of a create. */
export async function strikeFromRemains(scope: Scope, { userId, names, sieves, match }: Search): Promise<void> {
  for (const { id, text } of await remainsMatching(scope, `${userId}|${sieves.whole}`)) {
    const struck = (value: string): string =>
      text.includes(userId) && names.includes(value)
        ? DELETED_USER
        : match(value, text.includes(`"driverId": "${userId}"`))
            .filter(({ certain, suggested }) => certain || suggested)
            .reduceRight((rest, { start, end }) => rest.slice(0, start) + DELETED_USER + rest.slice(end), value);
    const remains: unknown = JSON.parse(text, (_key, value: unknown) =>
      typeof value === 'string' ? struck(value) : value,
    );
    await replaceRemains(scope, id, remains);
  }
}
