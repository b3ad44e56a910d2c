import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { mediaDir } from '../../src/disk/mediaFiles';
import { refused } from '../support/client';
import { join, newCompany, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

async function everyRow() {
  const { db } = server.work;
  const tables = await db.column(raw('SELECT tablename FROM pg_tables WHERE schemaname = current_schema()'));
  return (
    await db.column(raw(tables.map((table) => `SELECT to_json(t)::text FROM ${table} t`).join(' UNION ALL ')))
  ).join('\n');
}

test('asked for twice and left alone, it is done by day 30: nothing names the person, and the company’s records remain', async () => {
  const { manager, d1, d2, licence, incident, request, fine, expense } = await newFleet(server);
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
  expect(await everyRow()).toMatch(personal);

  server.setTime('2027-06-30T08:00Z');
  await server.runJob('deletions');
  expect(await everyRow()).not.toMatch(personal);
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

test('a name that is also a word is struck only where it is the name', async () => {
  const { admin, d1, d2, incident } = await newFleet(server);
  await d1.patch('/me', { displayName: 'Mark Test' });
  const [own, other] = [
    await incident({ description: 'Mark left a mark at the Market' }),
    await incident({ description: 'Mark Other saw Mark Test' }, d2),
  ];
  expect((await admin.post(`/deletion-requests/${(await d1.post('/deletion-requests')).id}/complete`)).status).toBe(
    'done',
  );
  expect([(await admin.get(own.path)).description, (await admin.get(other.path)).description]).toEqual([
    'Deleted user left a mark at the Market',
    'Mark Other saw Deleted user',
  ]);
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
