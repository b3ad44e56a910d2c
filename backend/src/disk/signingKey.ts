import { createSecretKey, randomBytes, randomUUID, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flush } from './durable';

/** Linked into place, so that servers that start together agree on one whole secret. */
async function createSecret(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  try {
    await writeFile(draft, randomBytes(48).toString('base64url'), { mode: 0o600, flush: true });
    // exFAT and some network drives have no links.
    await link(draft, file).catch(() => (existsSync(file) ? undefined : rename(draft, file)));
  } finally {
    await rm(draft, { force: true });
  }
}

export async function loadSigningKey(dataDir: string): Promise<KeyObject> {
  const file = join(dataDir, 'signing-secret');
  if (!existsSync(file)) await createSecret(file).then(() => flush(dataDir));
  return createSecretKey(await readFile(file));
}
