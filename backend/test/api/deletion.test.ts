import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, test } from 'vitest';
import { mediaDir } from '../../src/disk/mediaFiles';
import { refused } from '../support/client';
import { askToErase, asSuggested, everyRow, shown } from '../support/erasing';
import { join, newCompany, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

test('asked for twice and left alone, it is done by day 30; once the rest is reviewed nothing names the person, and the company’s records remain', async () => {
  const { admin, manager, d1, d2, licence, incident, request, fine, expense } = await newFleet(server);
  await d1.patch('/me', { displayName: 'Zoë Quillfeather', phone: '+49 171 555 0199' });
  const [scanPath, photoPath, receiptPath, crashPhoto] = [
    await d1.upload(),
    await d1.upload(),
    await d1.upload(),
    await d1.upload(),
  ];
  await licence(d1, { scanPath });
  await d1.post(`/threads/${d1.id}/messages`, { text: 'A private matter', photoPath });
  await manager.post(`/threads/${d2.id}/messages`, { text: `Ask ZOË QUILLFEATHER, ${d1.email.toUpperCase()}` });
  await d1.post('/support-tickets', { subject: 'A private matter', text: 'Hello' });
  const report = await incident({
    description: 'I, Quillfeather, hit a post. Call 0171/5550199',
    photoPaths: [crashPhoto],
  });
  await d1.post(`${(await request({ description: 'Zoë needs tyres' })).path}/comments`, { text: 'A private matter' });
  await d1.delete((await request({ clientId: 'gone' })).path);
  const { path } = await fine();
  await d1.post(`${path}/mark-paid`, { receiptPath });
  await manager.post(`${path}/confirm`);
  await expense({ note: 'Paid back to Quillfeather, Zoë' });
  await server.runJob();

  const [first, second] = [await d1.send('POST', '/deletion-requests'), await d1.send('POST', '/deletion-requests')];
  expect([first.status, first.body.status, second.status, second.body.id]).toEqual([
    201,
    'received',
    200,
    first.body.id,
  ]);
  server.setTime('2027-06-20T08:00Z');
  await server.runJob('deletions');
  const personal = new RegExp(`zoë|quillfeather|${d1.email}|555 ?0199|private matter`, 'i');
  expect(await everyRow(server)).toMatch(personal);

  server.setTime('2027-06-30T08:00Z');
  await server.runJob('deletions');
  const [waiting, ...others] = await admin.list('/deletion-requests?review=true');
  expect([waiting, others]).toMatchObject([{ id: first.body.id, status: 'done', needsReview: true }, []]);
  const counted = async (who) => (await who.get('/home')).counters.erasuresToReview;
  expect([await counted(admin), await counted(manager)]).toEqual([1, 0]);
  const { items } = await admin.get(`/deletion-requests/${waiting.id}/mentions`);
  expect(items.map(shown)).toEqual([
    'Paid back to [Quillfeather, Zoë] (ticked)',
    'Ask [ZOË QUILLFEATHER], Deleted user (ticked)',
  ]);
  const naming = (await everyRow(server)).split('\n').filter((row) => personal.test(row));
  expect(naming.filter((row) => !/Paid back to|Ask ZOË/.test(row))).toEqual([]);

  await admin.post(`/deletion-requests/${waiting.id}/complete`, { strike: items.map(({ id }) => id) });
  expect(await admin.list('/deletion-requests?review=true')).toEqual([]);
  expect(await everyRow(server)).not.toMatch(personal);
  const stored = (file) =>
    readdirSync(mediaDir(server.settings.DATA_DIR), { recursive: true }).some((name) =>
      name.includes(basename(file, '.jpg')),
    );
  await expect
    .poll(() => [scanPath, photoPath, receiptPath, crashPhoto].map(stored))
    .toEqual([false, false, false, true]);
  expect(await manager.get(report.path)).toMatchObject({
    driverName: 'Deleted user',
    description: 'I, Deleted user, hit a post. Call Deleted user',
  });
  expect((await manager.get('/expenses')).totalMinor).toBe(17_500);
  await refused(d1.get('/me'), 401);
});

test('a manager’s and an agent’s answers stay, under “Deleted user”', async () => {
  const { admin, manager, d1, request } = await newFleet(server);
  const agent = await join(admin, 'support', 'Agent');
  const { path } = await request();
  const ticket = `/support-tickets/${(await d1.post('/support-tickets', { subject: 'Help', text: 'Please' })).id}`;
  const photoPath = await manager.upload();
  await manager.post(`/threads/${d1.id}/messages`, { text: 'Take the spare key', photoPath });
  await manager.post(`${path}/comments`, { text: 'Bring the service book' });
  await agent.post(`${ticket}/messages`, { text: 'Sign out and in again' });
  for (const member of [manager, agent]) await (await askToErase(admin, member)).complete();

  expect(await d1.list(`/threads/${d1.id}/messages`)).toMatchObject([
    { senderName: 'Deleted user', text: 'Take the spare key' },
  ]);
  expect(await d1.status('GET', photoPath)).toBe(200);
  expect((await d1.get(path)).timeline.at(-1)).toMatchObject({
    actorName: 'Deleted user',
    text: 'Bring the service book',
  });
  expect((await d1.get(ticket)).messages.at(-1)).toMatchObject({
    byName: 'Deleted user',
    text: 'Sign out and in again',
  });
});

test('an admin, and only an admin, can erase a member who was removed and never asked', async () => {
  const { admin, manager, d1, d2 } = await newFleet(server);
  const userId = d1.id;
  await refused(admin.post('/deletion-requests', { userId }), 409);
  await manager.delete(`/members/${userId}`);
  for (const other of [manager, d2]) await refused(other.post('/deletion-requests', { userId }), 403);
  await refused((await newCompany(server)).post('/deletion-requests', { userId }), 404);

  await admin.post(`/deletion-requests/${(await admin.post('/deletion-requests', { userId })).id}/complete`);
  expect(await admin.get(`/members/${userId}`)).toMatchObject({ displayName: 'Deleted user', email: null });
  const listed = async (filter) => (await admin.list(`/members?${filter}`)).map((member) => member.userId);
  expect(await listed('erased=false')).not.toContain(userId);
  expect(await listed('erased=true')).toEqual([userId]);
});

test('inviting a member again ends the request that an admin opened, but not their own', async () => {
  const { admin, d1, d2 } = await newFleet(server);
  await d2.post('/deletion-requests');
  for (const { id: userId, email } of [d1, d2]) {
    await admin.delete(`/members/${userId}`);
    await admin.post('/deletion-requests', { userId });
    await admin.post('/members', { email, role: 'driver' });
  }
  server.setTime('2027-07-05T08:00Z');
  await server.runJob('deletions');
  expect((await admin.list('/members?erased=true')).map(({ userId }) => userId)).toEqual([d2.id]);
});

test('what is kept of deleted records loses the name and the licence', async () => {
  const { admin, manager, d1, fine, licence } = await newFleet(server);
  await d1.patch('/me', { displayName: 'Ottoline Vexley' });
  const again = () => fine({ clientId: 'fine', externalRef: 'F1' });
  await manager.delete((await again()).path);
  await manager.delete((await licence(manager, { ownerId: d1.id, number: 'VEX-771', clientId: 'licence' })).path);
  await (await askToErase(admin, d1)).complete(asSuggested);
  expect(await everyRow(server)).not.toMatch(/Ottoline|Vexley|VEX-771/);
  expect(await again()).toMatchObject({ externalRef: 'F1', driverName: 'Deleted user' });
});

test('the last admin’s request is recorded, and waits for a successor', async () => {
  const admin = await newCompany(server);
  const { id, needsSuccessor } = await admin.post('/deletion-requests');
  expect(needsSuccessor).toBe(true);
  await refused(admin.post(`/deletion-requests/${id}/complete`), 409);
  server.setTime('2027-07-05T08:00Z');
  await server.runJob('deletions');
  const successor = await join(admin, 'admin', 'Successor');
  await server.runJob('deletions');
  expect((await successor.get(`/deletion-requests/${id}`)).status).toBe('done');
});
