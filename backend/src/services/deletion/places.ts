import { createHash } from 'node:crypto';
import { DELETED_USER } from '@corporate-car/domain/deletionRequests';
import { range, sortBy } from 'es-toolkit';
import type { Place } from '../../repositories/namePlaces';
import type { StoredText, TextKey } from '../../repositories/narratives';
import type { Match } from './matcher';
import { isWordEdge } from './patterns';

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

export const keyOf = ({ narrative, recordId, entry }: TextKey): string => `${narrative} ${recordId} ${entry}`;
export const wordsAt = (text: string, { start, length }: Place): string => text.slice(start, start + length);

/** Its id is the same for as long as the text is, so that a decision on the preview finds it again. */
export function placeOf({ narrative, recordId, entry, text }: StoredText, { start, end, suggested }: Match): Place {
  const key = { narrative, recordId, entry };
  const where = { start, length: end - start, checkByte: digest(text.slice(start, end)).readUInt8() };
  const id = digest(`${keyOf(key)} ${Object.values(where).join()}`).toString('base64url', 0, 12);
  return { id, ...key, ...where, suggested };
}

export function fits(text: string, place: Place): boolean {
  const edges = [place.start, place.start + place.length];
  return (
    edges.every((edge) => edge <= text.length && isWordEdge(text, edge)) &&
    digest(wordsAt(text, place)).readUInt8() === place.checkByte
  );
}

/** Where the places of one text are now. An edit may have moved their words, or taken them out. */
export function relocate(text: string, places: Place[]): Place[] {
  const found = places.filter((place) => fits(text, place));
  const isFree = ({ start, length }: Place): boolean =>
    found.every((taken) => start >= taken.start + taken.length || taken.start >= start + length);
  for (const place of places.filter((each) => !found.includes(each))) {
    const candidates = range(text.length).map((start) => ({ ...place, start }));
    const nearestFirst = sortBy(candidates, [({ start }) => Math.abs(start - place.start)]);
    const moved = nearestFirst.find((each) => isFree(each) && fits(text, each));
    if (moved) found.push(moved);
  }
  return sortBy(found, ['start']);
}

export const strike = (text: string, { start, length }: Place): string =>
  text.slice(0, start) + DELETED_USER + text.slice(start + length);
