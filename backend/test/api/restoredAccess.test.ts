import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { COMMANDS } from '../../src/operator/commands';
import { describeRestore } from '../../src/operator/restoring';
import { writeBackup } from '../../src/services/backups/backup';
import { Client, PASSWORD, refused } from '../support/client';
import { join as joinAs, newEmail, newFleet } from '../support/fleet';
import { restoreInto } from '../support/records';
import { freshSettings, ownServer, scratchFolder } from '../support/server';

const NEW_PASSWORD = 'another long password';

/** A company that is backed up, and then takes every kind of access away. */
async function narrowedSinceBackup() {
  const server = await ownServer({ BACKUP_DIR: scratchFolder() });
  const fleet = await newFleet(server);
  const { admin, manager, d1, d2, car } = fleet;
  const anyone = new Client(server);
  const [demoted, forgetful, erased] = [
    await joinAs(admin, 'manager'),
    await joinAs(admin, 'driver'),
    await joinAs(admin, 'driver', 'Erika Gone'),
  ];
  const scanPath = await erased.upload();
  await fleet.licence(erased, { scanPath });
  const invite = await admin.post('/members', { email: newEmail(), role: 'admin' });
  const { resetCode } = await admin.post(`/members/${forgetful.id}/reset-code`);
  const feeds = [await manager.post('/calendar-feed'), await d1.post('/calendar-feed')];
  const say = (text) => d1.post(`/threads/${d1.id}/messages`, { text });
  await say('Before');
  await fleet.request();
  const file = join(scratchFolder(), 'backup.tar.gz');
  await writeBackup(server.work, file);

  await fleet.request();
  await say('Lost');
  await admin.delete(`/members/${manager.id}`);
  await admin.delete(`/members/${invite.userId}`);
  await admin.patch(`/members/${demoted.id}`, { role: 'driver' });
  await anyone.post('/auth/reset', { code: resetCode, password: NEW_PASSWORD });
  await admin.patch(`/vehicles/${car.id}`, { driverIds: [d1.id] });
  await admin.post(`/deletion-requests/${(await erased.post('/deletion-requests')).id}/complete`);

  const signIn = async ({ email }, password = PASSWORD) =>
    new Client(server, await anyone.post('/auth/login', { email, password }));
  const feedStatuses = () => Promise.all(feeds.map(({ url }) => anyone.status('GET', new URL(url).pathname)));
  async function expectNoWiderAccess() {
    for (const member of [manager, forgetful, erased]) await refused(signIn(member), 401);
    await expect(anyone.post('/auth/reset', { code: resetCode, password: PASSWORD })).rejects.toThrow();
    await expect(
      anyone.post('/auth/invite', { code: invite.inviteCode, displayName: 'Late', password: PASSWORD }),
    ).rejects.toThrow();
    expect((await signIn(demoted)).session.user.role).toBe('driver');
    expect(await (await signIn(d2)).list('/vehicles')).toEqual([]);
    const driver = await signIn(d1);
    expect((await fleet.request({}, driver)).number).toBe(3);
  }
  return {
    ...fleet,
    server,
    file,
    anyone,
    forgetful,
    erased,
    scanPath,
    say,
    signIn,
    feedStatuses,
    expectNoWiderAccess,
  };
}

test('over existing data, access stays as it is now, nobody is signed out, and numbers go on', async () => {
  const company = await narrowedSinceBackup();
  const { server, file, anyone, admin, manager, d1, car, erased, signIn } = company;
  const { inviteCode } = await admin.post('/members', { email: erased.email, role: 'driver' });
  const newcomer = new Client(
    server,
    await anyone.post('/auth/invite', { code: inviteCode, displayName: 'Newcomer', password: NEW_PASSWORD }),
  );
  await admin.patch(`/vehicles/${car.id}`, { driverIds: [d1.id, newcomer.id] });
  const rotated = await anyone.post('/auth/refresh', await anyone.post('/auth/refresh', d1.session));
  const access = async () => [await admin.list('/members'), await admin.list('/deletion-requests')];
  const before = await access();

  await restoreInto(server, file);
  expect(await access()).toEqual(before);
  await company.expectNoWiderAccess();
  await refused(anyone.post('/auth/refresh', manager.session), 401, undefined, /removed/);
  await refused(admin.get(company.scanPath), 404);
  await signIn(company.forgetful, NEW_PASSWORD);
  expect(await company.feedStatuses()).toEqual([404, 200]);
  expect((await anyone.post('/auth/refresh', rotated)).user.id).toBe(d1.id);
  expect(await newcomer.list('/vehicles')).toMatchObject([{ id: car.id }]);
  expect((await company.say('After')).seq).toBe(3);
});

test('into an empty installation, sign-ins end and the ledger is repeated, or the command says what it cannot know', async () => {
  const company = await narrowedSinceBackup();
  const { server, file, anyone, admin, d1, erased, signIn } = company;
  const successor = await joinAs(admin, 'admin');
  await successor.delete(`/members/${admin.id}`);
  async function restoreAfresh(BACKUP_DIR) {
    await server.stop();
    server.settings = { ...(await freshSettings()), BACKUP_DIR };
    return describeRestore(await restoreInto(server, file), false).advice;
  }

  const { BACKUP_DIR } = server.settings;
  expect(await restoreAfresh(BACKUP_DIR)).toMatch(/were repeated.*signs in again.*admin-code/s);
  expect(readFileSync(join(BACKUP_DIR, 'ledger.json'), 'utf8')).not.toMatch(/Erika|Driver|@|\$2/);
  await company.expectNoWiderAccess();
  await refused(anyone.post('/auth/refresh', d1.session), 401);
  expect(await company.feedStatuses()).toEqual([404, 404]);
  await refused(signIn(admin), 401);
  const { result: code } = await COMMANDS['admin-code'](server.work, successor.email);
  const back = new Client(server, await anyone.post('/auth/invite', { code, displayName: 'Back', password: PASSWORD }));
  expect((await back.get(`/members/${erased.id}`)).displayName).toBe('Deleted user');

  // An app that saw a message which the backup lacks still gets the next one.
  const driver = await signIn(d1);
  const stream = await driver.listen(`/threads/${d1.id}/events`, { 'Last-Event-ID': '2' });
  await back.post(`/threads/${d1.id}/messages`, { text: 'After' });
  await expect.poll(() => JSON.stringify(stream.events)).toContain('After');

  expect(await restoreAfresh(scratchFolder())).toMatch(/cannot know who was erased or removed/);
  await refused(anyone.post('/auth/refresh', d1.session), 401);
});
