import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// This file and the bundled server both sit two folders below the package's root, beside a migrations folder.
const near = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = near('../migrations');
export const WEB_DIR = near('../../dist/web');
/** These two are always the built files, since Node alone cannot load TypeScript. */
export const DATABASE_THREAD = near('../../dist/server/databaseThread.js');
export const CHILD_PROCESS = near('../../dist/server/childProcess.js');
export const RELEASE = (JSON.parse(readFileSync(near('../../package.json'), 'utf8')) as { version: string }).version;
