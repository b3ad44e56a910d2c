import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { writeBackup } from '../../src/services/backups/backup';
import { readLedger } from '../../src/services/backups/ledgerFile';
import { askToErase, asSuggested, shown } from '../support/erasing';
import { join as joinAs, newFleet } from '../support/fleet';
import { restoreInto } from '../support/records';
import { upgradedServer } from '../support/released';
import { ownServer, scratchFolder } from '../support/server';

test('a restore strikes what was struck, keeps what was kept, and asks only what is still open', async () => {
  const server = await ownServer();
  const { admin, d1, d2, expense, incident, policy } = await newFleet(server);
  const third = await joinAs(admin, 'driver', 'Will Park');
  async function backUp() {
    const file = join(scratchFolder(), 'backup.tar.gz');
    await writeBackup(server.work, file);
    return file;
  }
  await d1.patch('/me', { displayName: 'Max' });
  const records = [
    await policy({ title: 'Max speed is 130' }),
    await incident({ description: 'Max hit a post' }),
    await expense({ note: 'Max load: Max paid Will Park and Ann Lee' }),
    await expense({ note: 'Max length' }),
    await expense({ note: 'Tom paid' }),
    await expense({ note: 'Ask Will Park' }),
  ];
  const read = async () =>
    (await Promise.all(records.map(({ path }) => admin.get(path)))).map(
      (each) => each.title ?? each.description ?? each.note,
    );
  const beforeAll = await backUp();

  await d2.patch('/me', { displayName: 'Ann Lee' });
  await admin.patch(records[4].path, { note: 'Max paid' });
  const [max, ann, will] = [await askToErase(admin, d1), await askToErase(admin, d2), await askToErase(admin, third)];
  await ann.complete();
  const whileWaiting = await backUp();
  await max.complete(({ after }) => after.startsWith(' paid'));
  await ann.complete(asSuggested);
  await will.complete();
  const texts = [
    'Max speed is 130',
    'Deleted user hit a post',
    'Max load: Deleted user paid Will Park and Deleted user',
    'Max length',
  ];
  expect(await read()).toEqual([...texts, 'Deleted user paid', 'Ask Will Park']);
  expect(JSON.stringify(await readLedger(server.work))).not.toMatch(/Max|Ann|Will/);

  // The earlier backup says that Tom paid, and knows Ann by another name.
  for (const [file, paid] of [
    [whileWaiting, 'Deleted user paid'],
    [beforeAll, 'Tom paid'],
    [whileWaiting, 'Deleted user paid'],
  ]) {
    await restoreInto(server, file);
    expect(await read()).toEqual([...texts, paid, 'Ask Will Park']);
    const waiting = await admin.list('/deletion-requests?review=true');
    expect(waiting.map(({ userId }) => userId)).toEqual([third.id]);
    const { items } = await admin.get(`/deletion-requests/${waiting[0].id}/mentions`);
    expect(items.map(shown).sort()).toEqual([
      'Ask [Will Park] (ticked)',
      'Max load: Deleted user paid [Will Park] and Deleted user (ticked)',
    ]);
  }
});

test('a name that a member had before the upgrade is known from their messages', async () => {
  const { signIn } = await upgradedServer(({ users, expenses }) => {
    users.find(({ display_name }) => display_name === 'Driver One').display_name = 'Renamed';
    expenses[0].note = 'For Driver One';
  });
  const { mentions } = await askToErase(await signIn('admin'), await signIn('driver'));
  expect((await mentions()).map(shown)).toEqual(['For [Driver One] (certain)']);
});

test('an erasure that release 1.0.0 made is repeated by today’s rules, and not with that release’s damage', async () => {
  const folder = scratchFolder();
  const { signIn } = await upgradedServer(
    ({ users, workshops, policies, incidents, erasures }) => {
      const driver = users.find(({ display_name }) => display_name === 'Driver One');
      driver.display_name = 'Max';
      [policies[0].title, workshops[0].name, incidents[0].description] = ['Max speed', 'Max Motors', 'Max hit a post'];
      writeFileSync(
        join(folder, 'ledger.json'),
        JSON.stringify({
          writtenAt: '',
          erasures: [{ userId: driver.id, requestedAt: erasures[0].requested_at }],
          places: [],
          members: [],
          sequences: {},
        }),
      );
    },
    { BACKUP_DIR: folder },
  );
  const admin = await signIn('admin');
  const first = async (path) => (await admin.list(path))[0];
  expect([(await first('/policies')).title, (await first('/incidents')).description]).toEqual([
    'Max speed',
    'Deleted user hit a post',
  ]);
  expect((await first('/workshops')).name).toBe('Max Motors');
});
