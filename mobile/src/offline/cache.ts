import { readValue, removeValuesUnder, writeValue } from '../storage/values';

/** Android cannot read back a stored entry over 2 MB, and a character takes up to three bytes. */
const MAX_CHARACTERS = 600_000;
const PREFIX = 'cache:';
const PASSING = /[?&](cursor|q)=|\/(free-slots|slot-check)/;
/** What a driver needs at the roadside is never pushed out. */
const PINNED = ['/glovebox', '/home'];

/** By address, oldest first. */
const answers = new Map<string, { data: unknown; size: number }>();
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

export function forgetAnswer(url: string): void {
  if (answers.delete(url)) saveSoon();
}

export function rememberAnswer(url: string, data: unknown): void {
  if (!storageKey || PASSING.test(url)) return;
  answers.delete(url);
  answers.set(url, { data, size: JSON.stringify(data).length + url.length });
  let total = [...answers.values()].reduce((sum, { size }) => sum + size, 0);
  for (const [oldest, { size }] of answers) {
    if (total > MAX_CHARACTERS && !PINNED.includes(oldest) && answers.delete(oldest)) total -= size;
  }
  saveSoon();
}

export async function openCache(owner: string): Promise<void> {
  storageKey = PREFIX + owner;
  answers.clear();
  const stored = await readValue<Parameters<typeof answers.set>[]>(storageKey).catch(() => undefined);
  for (const [url, answer] of stored ?? []) answers.set(url, answer);
}

/** Gives the cache's room on the device to something that matters more. */
export const dropStoredCache = (): Promise<void> => removeValuesUnder(PREFIX);

export function wipeCache(): Promise<void> {
  storageKey = undefined;
  answers.clear();
  return dropStoredCache();
}
