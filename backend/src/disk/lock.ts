import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';

export type Unlock = () => void;

/** A lock that the kernel holds: it ends with the process, however that ends, and never sooner. */
export function takeLock(dataDir: string, name: 'database' | 'media'): Unlock | undefined {
  const fd = openSync(join(dataDir, `${name}.lock`), 'a+');
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  return undefined;
}

/** While this runs, no server removes a media file. */
export async function holdingMedia<T>(dataDir: string, work: () => Promise<T>): Promise<T> {
  let unlock: Unlock | undefined;
  while (!(unlock = takeLock(dataDir, 'media'))) await sleep(100);
  return work().finally(unlock);
}
