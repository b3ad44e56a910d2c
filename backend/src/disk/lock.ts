import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';

export type Unlock = () => void;
/** While `media` is held, no server removes a media file or touches the backups. */
type LockName = 'database' | 'media' | 'ledger';

/** A lock that the kernel holds: it ends with the process, however that ends, and never sooner. */
export function takeLock(dataDir: string, name: LockName): Unlock | undefined {
  const fd = openSync(join(dataDir, `${name}.lock`), 'a+');
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  return undefined;
}

export async function holdingLock<T>(dataDir: string, name: LockName, work: () => Promise<T>): Promise<T> {
  let unlock: Unlock | undefined;
  while (!(unlock = takeLock(dataDir, name))) await sleep(100);
  return work().finally(unlock);
}
