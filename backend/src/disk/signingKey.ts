import { createSecretKey, randomBytes, randomUUID, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { codeOf } from '../errors';

export async function loadSigningKey(dataDir: string): Promise<KeyObject> {
  const file = join(dataDir, 'signing-secret');
  if (!existsSync(file)) {
    // Linked into place, so that servers that start together agree on one whole secret.
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, randomBytes(48).toString('base64url'), { mode: 0o600, flush: true });
    await link(draft, file).catch((error: unknown) => {
      if (codeOf(error) !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return createSecretKey(await readFile(file));
}
