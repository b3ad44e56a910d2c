import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { dumpInTurns } from '../../src/repositories/dumps';
import { newFleet } from '../support/fleet';
import { ownServer, scratchFolder } from '../support/server';

test('after a crash in the middle of a backup, the server takes changes and backs up again', async () => {
  const server = await ownServer();
  const { manager, expense } = await newFleet(server);
  const { path } = await expense();
  const [crashed, { DATA_DIR }] = [scratchFolder(), server.settings];
  await dumpInTurns(
    server.work,
    (read) => read(),
    async () => {
      await manager.patch(path, { note: 'During' });
      for (const name of ['database', 'signing-secret'])
        cpSync(join(DATA_DIR, name), join(crashed, name), { recursive: true });
    },
  );
  await server.stop();

  await server.start({ DATA_DIR: crashed });
  const triggers = () => server.work.db.value(raw(`SELECT count(*) FROM pg_trigger WHERE tgname = 'keep_replaced'`));
  expect((await manager.patch(path, { note: 'After' })).note).toBe('After');
  for (const job of ['upkeep', 'backup']) await server.runJob(job);
  expect(await triggers()).toBe(0);
});
