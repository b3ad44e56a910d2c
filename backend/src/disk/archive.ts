import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { flush, renamePatiently } from './durable';

/** The last entry: a SHA-256 of the name, size and bytes of every entry before it. */
const CHECKSUM = 'checksum.sha256';

export type EntryHandler = (name: string, bytes: Buffer) => Promise<void>;

/** Writes a .tar.gz one entry at a time. It takes its name only once it is whole and on the disk. */
export async function writeArchive(file: string, fill: (add: EntryHandler) => Promise<void>): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`;
  const hash = createHash('sha256');
  const tar = pack();
  const written = pipeline(
    tar as AsyncIterable<Uint8Array>,
    createGzip({ level: 1 }),
    createWriteStream(draft, { mode: 0o600, flush: true }),
  );
  const add: EntryHandler = (name, bytes) =>
    new Promise(
      (resolve, reject) =>
        void tar.entry({ name }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject),
    );

  async function fillAndSeal(): Promise<void> {
    await fill((name, bytes) => {
      hash.update(`${name}\0${bytes.length}\0`).update(bytes);
      return add(name, bytes);
    });
    await add(CHECKSUM, Buffer.from(hash.digest('hex')));
    tar.finalize();
  }

  const filled = fillAndSeal().catch((error: Error) => tar.destroy(error));
  try {
    await written;
    await renamePatiently(draft, file);
    await flush(dirname(file));
  } finally {
    tar.destroy();
    await filled;
    await rm(draft, { force: true });
  }
}

/** Hands over each entry. Only when it resolves is the archive known to be whole. */
export async function readArchive(file: string, take: EntryHandler): Promise<void> {
  const hash = createHash('sha256');
  const tar = extract();
  let sealed = false;

  async function readEntries(): Promise<void> {
    for await (const entry of tar) {
      const { name } = entry.header;
      const bytes = await buffer(entry);
      sealed = name === CHECKSUM && bytes.toString() === hash.copy().digest('hex');
      hash.update(`${name}\0${bytes.length}\0`).update(bytes);
      if (name !== CHECKSUM) await take(name, bytes);
    }
  }

  const outcomes = await Promise.allSettled([
    readEntries(),
    pipeline(createReadStream(file), createGunzip(), tar as unknown as Writable),
  ]);
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  if (!sealed) throw new Error('its checksum does not match');
}
