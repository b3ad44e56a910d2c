import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run.js';

/** @type {(path: string) => string[]} */
const filesIn = (path) =>
  statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path)).flatMap((name) => filesIn(join(path, name)))
    : [path];

/**
 * Runs `make` unless its last run, which left a stamp in `output`, saw the same sources.
 * @param {string} output a folder
 * @param {string[]} sources
 * @param {() => unknown} make
 * @returns {Promise<void>}
 */
export async function whenStale(output, sources, make) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(join(ROOT, file)));
  const [stamp, digest] = [join(ROOT, output, '.sources'), hash.digest('hex')];
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
