import type { Home } from '@corporate-car/domain/home';
import { sortBy } from 'es-toolkit';
import { readValue, removeValuesUnder, writeValue } from '../storage/values';
import { fromFormerHome } from './formerHome';

/** Android cannot read back a stored entry over 2 MB, and a character takes up to three bytes. */
const MAX_CHARACTERS = 600_000;
const PREFIX = 'cache:';
const PASSING = /[?&](cursor|q)=|\/(free-slots|slot-check)/;
/** What a driver needs at the roadside is never pushed out. */
const PINNED = ['/glovebox', '/home'];

/** Raise it when answers gain fields that screens rely on. Only the pinned ones outlive that: see `upgraded`. */
const FORMAT = 2;

interface Answer {
  data: unknown;
  size: number;
  format?: number;
}

/** By address, oldest first. */
const answers = new Map<string, Answer>();
/** These go only when nothing else makes room. */
const kept = new Set<string>();
let storageKey: string | undefined;
let saving: ReturnType<typeof setTimeout> | undefined;

function saveSoon(): void {
  saving ??= setTimeout(() => {
    saving = undefined;
    // A full disk costs only the offline copy.
    if (storageKey) writeValue(storageKey, [...answers]).catch(() => {});
  }, 200);
}

export const recallAnswer = (url: string): unknown => answers.get(url)?.data;

/** Returns a function that lets it go. */
export function keepAnswer(url: string): () => void {
  kept.add(url);
  return () => void kept.delete(url);
}

export function forgetAnswer(url: string): void {
  if (answers.delete(url)) saveSoon();
}

export function rememberAnswer(url: string, data: unknown): void {
  if (!storageKey || PASSING.test(url)) return;
  answers.delete(url);
  answers.set(url, { data, format: FORMAT, size: JSON.stringify(data).length + url.length });
  let total = [...answers.values()].reduce((sum, { size }) => sum + size, 0);
  for (const [oldest, { size }] of sortBy([...answers], [([each]) => Number(kept.has(each))])) {
    if (total > MAX_CHARACTERS && !PINNED.includes(oldest) && answers.delete(oldest)) total -= size;
  }
  saveSoon();
}

/** A pinned answer of an earlier format, in the present one. The Glovebox has gained nothing that its screen reads. */
const upgraded = (url: string, { data, size }: Answer): Answer => ({
  data: url === '/home' ? fromFormerHome(data as Home) : data,
  size,
  format: FORMAT,
});

export async function openCache(owner: string): Promise<void> {
  storageKey = PREFIX + owner;
  answers.clear();
  const stored = await readValue<[string, Answer][]>(storageKey).catch(() => undefined);
  for (const [url, answer] of stored ?? []) {
    if (answer.format === FORMAT) answers.set(url, answer);
    else if (PINNED.includes(url)) answers.set(url, upgraded(url, answer));
  }
}

/** Gives the cache's room on the device to something that matters more. */
export const dropStoredCache = (): Promise<void> => removeValuesUnder(PREFIX);

export function wipeCache(): Promise<void> {
  storageKey = undefined;
  answers.clear();
  return dropStoredCache();
}
