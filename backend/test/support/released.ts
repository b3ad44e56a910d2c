import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readArchive, writeArchive } from '../../src/disk/archive';
import { Client, PASSWORD } from './client';
import { restoreInto } from './records';
import { ownServer, scratchFolder } from './server';

const BACKUP = fileURLToPath(new URL('../fixtures/backup-1.0.0.tar.gz', import.meta.url));

/** A server with the data of release 1.0.0, after `edit` has changed its rows, which are by table and in that release's shape. */
export async function upgradedServer(edit, settings = {}) {
  const entries = new Map();
  await readArchive(BACKUP, async (name, bytes) => void entries.set(name, bytes));
  const tableOf = (name) => /^tables\/\d+-(\w+)\.json$/.exec(name)?.[1];
  const rows: any = {};
  for (const [name, bytes] of entries) if (tableOf(name)) rows[tableOf(name)] = JSON.parse(bytes);
  edit(rows);

  const file = join(scratchFolder(), 'backup.tar.gz');
  await writeArchive(file, async (add) => {
    for (const [name, bytes] of entries)
      await add(name, tableOf(name) ? Buffer.from(JSON.stringify(rows[tableOf(name)])) : bytes);
  });
  const server = await ownServer(settings);
  await restoreInto(server, file);
  const signIn = async (role) => {
    const { email } = rows.users.find((user) => user.role === role && user.status === 'active');
    return new Client(server, await new Client(server).post('/auth/login', { email, password: PASSWORD }));
  };
  return { server, signIn };
}
