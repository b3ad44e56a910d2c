import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/**
 * @param {string[]} names
 * @param {string[]} [alsoIn] folders to try after those on the PATH
 * @returns {string | undefined}
 */
function findProgram(names, alsoIn = []) {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...alsoIn];
  const ending = process.platform === 'win32' ? '.exe' : '';
  return folders.flatMap((folder) => names.map((name) => join(folder, name + ending))).find((file) => existsSync(file));
}

// Debian keeps PostgreSQL's server programs off the PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const postgresFolders = existsSync(DEBIAN_POSTGRES)
  ? readdirSync(DEBIAN_POSTGRES).map((major) => join(DEBIAN_POSTGRES, major, 'bin'))
  : [];

/** The programs that some tests and benchmarks need. Each is undefined where it is not installed. */
export const programs = {
  initdb: findProgram(['initdb'], postgresFolders),
  chromium: process.env.CHROMIUM_PATH || findProgram(['chromium', 'chromium-browser', 'google-chrome']),
  nginx: findProgram(['nginx'], ['/usr/sbin']),
  openssl: findProgram(['openssl']),
};
