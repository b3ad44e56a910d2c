import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import sql, { raw } from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { atomically } from '../../src/context';
import { BACKED_UP_TABLES } from '../../src/repositories/snapshots';
import { ROUTES } from '../../src/routes';
import { contextOf } from '../../src/services/accounts/sessions';
import { invite } from '../../src/services/members/invites';
import { Client, PASSWORD } from '../support/client';
import { newEverything } from '../support/everything';
import { join, newEmail, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const keyed = (key = randomUUID()) => ({ 'Idempotency-Key': key });
const ENDPOINTS = ROUTES.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]);

/** Everything stored, but for the codes and tokens that a repeat issues afresh. */
async function stored() {
  const tables = BACKED_UP_TABLES.filter((table) => !['access_codes', 'sessions', 'refresh_tokens'].includes(table));
  const digests = tables.map(
    (table) =>
      `(SELECT md5(string_agg(r, '' ORDER BY r)) FROM (SELECT (to_jsonb(t) - 'calendar_hash')::text r FROM ${table} t) rows) AS ${table}`,
  );
  return server.work.db.one(raw(`SELECT ${digests.join()}`));
}

const FRESH = /^(accessToken|refreshToken|inviteCode|inviteUrl|resetCode|resetUrl|url)$/;
const withoutCodes = ({ status, text }) => ({
  status,
  body: text && JSON.parse(text, (key, value) => (FRESH.test(key) ? 'fresh' : value)),
});

describe('every write', () => {
  let world;
  beforeAll(async () => void (world = await newEverything(server)));

  /** The first of the members who may make the call makes it. */
  async function succeed(endpoint, headers, more = {}) {
    for (const caller of [world.d1, world.admin]) {
      const args = { ...(await world.argsFor(endpoint, caller)), ...more };
      const first = await world.call(caller, endpoint, args, headers);
      if (first.status < 300) return { first, again: () => world.call(caller, endpoint, args, headers), caller };
    }
    throw new Error('Nobody could make the call');
  }

  test.each(ENDPOINTS.filter(([, { method }]) => method !== 'GET'))(
    '%s, sent again under its key, changes nothing and is answered alike',
    async (_name, endpoint) => {
      const { first, again } = await succeed(endpoint, keyed());
      const before = await stored();
      expect(withoutCodes(await again())).toEqual(withoutCodes(first));
      expect(await stored()).toEqual(before);
    },
  );

  const deletable = ENDPOINTS.filter(
    ([, { path, body, creates }]) =>
      creates && body?.shape.clientId && ENDPOINTS.some(([name]) => name === `DELETE ${path}/:id`),
  );
  test.each(deletable)('%s with the clientId of a deleted record gives that record', async (_name, endpoint) => {
    const { first, again, caller } = await succeed(endpoint, {}, { clientId: randomUUID() });
    const { told, ...record } = JSON.parse(first.text);
    await caller.delete(`${endpoint.path}/${record.id}`);
    const repeat = await again();
    expect([repeat.status, JSON.parse(repeat.text)]).toMatchObject([200, record]);
    expect(await caller.status('GET', `${endpoint.path}/${record.id}`)).toBe(404);
  });
});

const expense = (car, amountMinor = 500) => ({ vehicleId: car.id, date: '2027-06-01', category: 'wash', amountMinor });

test('ten copies that arrive at once are carried out once', async () => {
  const { manager, car } = await newFleet(server);
  const headers = keyed();
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => manager.send('POST', '/expenses', expense(car), headers)),
  );
  const [only, ...others] = await manager.list('/expenses');
  expect(others).toEqual([]);
  expect(answers.map(({ status, body }) => [status, body.id])).toEqual(Array(10).fill([201, only.id]));
});

test('a key belongs to one member and one request, and a refusal does not use it up', async () => {
  const { admin, manager, car } = await newFleet(server);
  const headers = keyed('1');
  expect((await manager.send('POST', '/expenses', { ...expense(car), vehicleId: randomUUID() }, headers)).status).toBe(
    404,
  );
  expect((await manager.send('POST', '/expenses', expense(car), headers)).status).toBe(201);
  expect(await manager.send('POST', '/expenses', expense(car, 50), headers)).toMatchObject({
    status: 409,
    body: { code: 'key_reused' },
  });
  expect((await admin.send('POST', '/expenses', expense(car, 7), headers)).status).toBe(201);
  expect((await manager.list('/expenses')).map((each) => each.amountMinor).sort()).toEqual([500, 7]);
  expect((await manager.send('POST', '/expenses', expense(car), keyed('k'.repeat(256)))).status).toBe(400);
});

test('an edit that builds on a repeat’s answer clashes with what somebody else changed meanwhile', async () => {
  const { admin, manager } = await newFleet(server);
  const headers = keyed();
  const create = async () => (await manager.send('POST', '/workshops', { name: 'Garage' }, headers)).body;
  await admin.patch(`/workshops/${(await create()).id}`, { name: 'North Garage' });
  const { id, name, version } = await create();
  expect(name).toBe('North Garage');
  expect(await manager.status('PATCH', `/workshops/${id}`, { name: 'Garage 1', version })).toBe(409);
});

test('a repeat brings back neither a deleted record nor a removed invitee', async () => {
  const { manager, car } = await newFleet(server);
  const [first, second, invite] = [keyed(), keyed(), { email: newEmail(), role: 'driver' }];
  await manager.delete(`/expenses/${(await manager.send('POST', '/expenses', expense(car), first)).body.id}`);
  await manager.delete(`/members/${(await manager.send('POST', '/members', invite, second)).body.userId}`);
  expect((await manager.send('POST', '/expenses', expense(car), first)).status).toBe(410);
  expect((await manager.send('POST', '/members', invite, second)).status).toBe(410);
  expect(await manager.list('/expenses')).toEqual([]);
  expect(await manager.list('/members?status=pending')).toEqual([]);
});

test('an import’s repeat gives its report with invites that work, and nothing readable is kept for it', async () => {
  const { manager } = await newFleet(server);
  const email = newEmail('newcomer');
  const csv = `plate,make,model,year,km,email\nXY 1,Zastava,Koral,2020,5,${email}\nAB 123 C,VW,Up,2020,5,\n`;
  const headers = keyed();
  const first = (await manager.send('POST', '/vehicles/import', csv, headers)).body;
  const { invites, ...report } = (await manager.send('POST', '/vehicles/import', csv, headers)).body;
  expect(first).toMatchObject({ imported: 1, rejected: [{ line: 3 }] });
  expect(first).toMatchObject(report);
  expect(invites).toMatchObject([{ email }]);

  const joining = { code: invites[0].inviteCode, displayName: 'Nadia Newcomer', password: PASSWORD };
  const joinKey = keyed();
  const join = (more = {}) => new Client(server).send('POST', '/auth/invite', { ...joining, ...more }, joinKey);
  const [joined, joinedAgain] = [await join(), await join()];
  expect(await new Client(server, joinedAgain.body).get('/me')).toEqual(joined.body.user);
  expect((await join({ password: 'another password' })).body.code).toBe('key_reused');

  const kept = JSON.stringify(await server.work.db.rows(sql`SELECT * FROM attempts`));
  for (const text of [email, 'Zastava', 'AB 123 C', 'Nadia', 'Driver One', joining.code, joined.body.refreshToken])
    expect(kept).not.toContain(text);
});

test('a key is forgotten after 30 days', async () => {
  const { manager, car } = await newFleet(server);
  const headers = keyed();
  for (const [now, count] of [
    ['2027-06-01', 1],
    ['2027-06-30', 1],
    ['2027-07-02', 2],
  ]) {
    server.setTime(`${now}T08:00Z`);
    await server.runJob('upkeep');
    await manager.send('POST', '/expenses', expense(car), headers);
    expect(await manager.list('/expenses')).toHaveLength(count);
  }
});

describe('a write whose body is still arriving', () => {
  /** Sends all but the last byte. The function that it gives sends that, and gives the status. */
  async function begin(sender, method, path, body) {
    const text = JSON.stringify(body);
    const headers = {
      Authorization: `Bearer ${sender.session.accessToken}`,
      'Content-Type': 'application/json',
      'Content-Length': text.length,
    };
    const call = request(server.url + path, { method, headers });
    const status = new Promise((resolve) => call.on('response', (response) => resolve(response.resume().statusCode)));
    await new Promise((resolve) => call.write(text.slice(0, -1), resolve));
    await sender.get('/me');
    return () => (call.end(text.slice(-1)), status);
  }

  test('does not bring back the name of a sender who was erased meanwhile', async () => {
    const { admin, d1 } = await newFleet(server);
    const { id } = await d1.post('/deletion-requests');
    const finish = await begin(d1, 'PATCH', '/me', { displayName: 'Back Again', phone: '+49 30 1234567' });
    await admin.post(`/deletion-requests/${id}/complete`);
    expect(await finish()).toBe(401);
    expect(await admin.get(`/members/${d1.id}`)).toMatchObject({ displayName: 'Deleted user', phone: null });
  });

  test.each([
    ['removed', 401, (admin, id) => admin.delete(`/members/${id}`)],
    ['made a driver', 403, (admin, id) => admin.patch(`/members/${id}`, { role: 'driver' })],
  ])('invites no admin for one who was %s meanwhile', async (_how, status, change) => {
    const { admin } = await newFleet(server);
    const leaver = await join(admin, 'admin');
    const finish = await begin(leaver, 'POST', '/members', { email: newEmail(), role: 'admin' });
    await change(admin, leaver.id);
    expect(await finish()).toBe(status);
    expect(await admin.list('/members?status=pending')).toEqual([]);
  });
});

test('a write whose sender is removed while it waits for its transaction is refused', async () => {
  const { admin, manager } = await newFleet(server);
  const { sid } = JSON.parse(Buffer.from(manager.session.accessToken.split('.')[1], 'base64url').toString());
  const context = await contextOf(server.work, sid, server.url);
  await admin.delete(`/members/${manager.id}`);
  await expect(
    atomically(context, (work) => invite(work, { email: newEmail(), role: 'driver' })),
  ).rejects.toMatchObject({ status: 401 });
  expect(await admin.list('/members?status=pending')).toEqual([]);
});
