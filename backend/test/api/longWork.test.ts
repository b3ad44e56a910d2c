import { randomUUID } from 'node:crypto';
import { MAX_DOCUMENTS_PER_OWNER } from '@corporate-car/domain/imports';
import { range } from 'es-toolkit';
import { raw } from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { userChannel } from '../../src/services/shared/live';
import { inLane } from '../../src/services/shared/steps';
import { refused } from '../support/client';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const CARS = 120;
const run = (text) => server.work.db.run(raw(text));
const valueOf = (text) => server.work.db.value(raw(text));

/** More cars than one step takes, each with an insurance. */
async function largeFleet() {
  const fleet = await newFleet(server);
  const sheet = (header, line) => [header, ...range(CARS).map(line)].join('\n');
  await fleet.manager.post(
    '/vehicles/import',
    sheet('plate,make,model,year,km', (n) => `CAR${n},VW,Golf,2022,100`),
  );
  await fleet.manager.post(
    '/documents/import',
    sheet('plate,type,number,issued,expires', (n) => `CAR${n},Insurance,P${n},2026-01-01,2027-12-31`),
  );
  const documents = await fleet.manager.list('/documents');
  return { ...fleet, documentIds: documents.map(({ id }) => id), vehicleIds: documents.map(({ ownerId }) => ownerId) };
}

const ACTIONS = [
  {
    action: 'a plan for the fleet',
    name: 'plans',
    path: '/maintenance-plans/apply',
    table: 'maintenance_plans',
    ids: 'vehicleIds',
    body: { name: 'Service', everyMonths: 12 },
    other: { name: 'Tyres' },
    whole: { created: CARS, skipped: 0 },
    withdraw: (manager, id) => manager.patch(`/vehicles/${id}`, { archived: true }),
    rest: { created: CARS - 1, skipped: 1 },
  },
  {
    action: 'renewing many',
    name: 'renewals',
    path: '/documents/renew',
    table: 'documents',
    ids: 'documentIds',
    body: { issuedOn: '2027-06-01', validFrom: '2028-01-01', expiresOn: '2028-12-31' },
    other: { number: 'Another' },
    whole: { renewed: CARS, skipped: 0 },
    withdraw: (manager, id) => manager.send('DELETE', `/documents/${id}`),
    rest: { renewed: CARS - 1, skipped: 1 },
  },
];

async function prepare({ path, table, ids, body }) {
  const fleet = await largeFleet();
  const { companyId } = fleet.manager.session.user;
  const rows = () => valueOf(`SELECT count(*) FROM ${table} WHERE company_id = '${companyId}'`);
  const [before, key] = [await rows(), randomUUID()];
  return {
    ...fleet,
    added: async () => (await rows()) - before,
    send: (more = {}) =>
      fleet.manager.send('POST', path, { ...body, [ids]: fleet[ids], ...more }, { 'Idempotency-Key': key }),
  };
}

function onFirstStep(member, act) {
  const stop = server.work.runtime.bus.subscribe([userChannel(member.id)], (signal) => {
    if (signal.type !== 'progress') return;
    stop();
    act();
  });
}

/** Takes the lane as soon as it is free, until the function that it returns is called. */
function holdLane() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  void Promise.all(range(2).map(() => inLane(server.work, () => released)));
  onTestFinished(() => release());
  return () => release();
}

test.each(ACTIONS)('$action lets an accident in between its steps, and reports its progress', async (action) => {
  const { manager, send, added, incident } = await prepare(action);
  const stream = await manager.listen();
  const paused = new Promise<() => void>((resolve) => onFirstStep(manager, () => resolve(holdLane())));
  const answer = send();
  const resume = await paused;

  expect((await incident()).kind).toBe('accident');
  expect(await added()).toSatisfy((count) => count > 0 && count < CARS);
  resume();
  expect((await answer).body).toEqual(action.whole);
  await expect.poll(() => stream.of('progress').at(-1)).toMatchObject({ name: action.name, done: CARS, total: CARS });
});

async function cutAfterFirstStep({ manager, send }) {
  const setRole = (role) => run(`UPDATE users SET role = '${role}' WHERE id = '${manager.id}'`);
  onFirstStep(manager, () => void setRole('driver').finally(holdLane()));
  expect((await send()).status).toBe(401);
  await setRole('manager');
}

test.each(ACTIONS)('$action is finished after a cut, and answers with its whole outcome', async (action) => {
  const { manager, send, added } = await prepare(action);
  await cutAfterFirstStep({ manager, send });
  const soFar = await added();
  expect(soFar).toSatisfy((count) => count > 0 && count < CARS);

  expect((await send(action.other)).body.code).toBe('key_reused');
  expect(await added()).toBe(soFar);
  const together = await Promise.all([send(), send()]);
  expect([...together, await send()].map(({ body }) => body)).toEqual([action.whole, action.whole, action.whole]);
  expect(await added()).toBe(CARS);
});

test.each(ACTIONS)('$action is finished after a cut, without a record that has gone since', async (action) => {
  const fleet = await prepare(action);
  await cutAfterFirstStep(fleet);
  await action.withdraw(fleet.admin, fleet[action.ids].toSorted().at(-1));

  expect((await fleet.send(action.other)).body.code).toBe('key_reused');
  expect((await fleet.send()).body).toEqual(action.rest);
});

test.each(ACTIONS)('$action changes nothing if its last record is unknown', async (action) => {
  const fleet = await prepare(action);
  const wrong = [...fleet[action.ids], 'ffffffff-ffff-4fff-bfff-ffffffffffff'];
  expect((await fleet.send({ [action.ids]: wrong })).status).toBe(404);
  expect(await fleet.added()).toBe(0);
  expect((await fleet.send()).body).toEqual(action.whole);
});

test('renewing many changes nothing if one document would be cut short', async () => {
  const { manager, documentIds, added } = await prepare(ACTIONS[1]);
  await manager.patch(`/documents/${documentIds.toSorted().at(-1)}`, { expiresOn: '2030-01-01' });
  await refused(manager.post('/documents/renew', { ...ACTIONS[1].body, documentIds }), 400, 'expiresOn');
  expect(await added()).toBe(0);
});

test('an import takes one car’s documents up to a limit, counting those on file, as its preview says', async () => {
  const { manager } = await largeFleet();
  const rows = range(MAX_DOCUMENTS_PER_OWNER + 200).map((n) => `CAR0,Other,Permit ${n},N${n},2026-01-01,2028-12-31`);
  const file = ['plate,type,title,number,issued,expires', ...rows, 'CAR1,Other,Permit,N,2026-01-01,2028-12-31'].join(
    '\n',
  );
  const preview = await manager.post('/documents/import?dryRun=true', file);
  const result = await manager.post('/documents/import', file);

  expect(result).toEqual(preview);
  expect([result.imported, result.rejected.length]).toEqual([MAX_DOCUMENTS_PER_OWNER, 201]);
  expect(result.rejected[0]).toEqual({
    line: MAX_DOCUMENTS_PER_OWNER + 1,
    message: expect.stringMatching(/CAR0 .* 200/),
  });
  expect((await manager.post('/documents/import', file)).imported).toBe(0);
});

test('new requirements are saved without working out the fleet, and each reader sees them at once', async () => {
  const { admin, d1 } = await largeFleet();
  const stale = () =>
    valueOf(
      `SELECT count(*) FROM standings WHERE company_id = '${admin.session.user.companyId}' AND stale_on = '-infinity'`,
    );
  await admin.patch('/company', { requiredVehicleDocuments: ['registration'], requiredDriverDocuments: [] });

  expect((await d1.get('/documents/overview')).counts.missing).toBe(1);
  expect(await stale()).toBeGreaterThanOrEqual(CARS);
  expect((await admin.get('/documents/overview')).counts.missing).toBe(CARS + 1);
  expect(await stale()).toBe(0);
});

test('an accident is answered while exports, feeds, reminders, a policy and upkeep wait for their turns', async () => {
  const { manager, incident, policy } = await newFleet(server);
  const [{ url }, draft] = [await manager.post('/calendar-feed'), await policy()];
  const resume = holdLane();
  let finished = 0;
  const long = [
    ...range(12).map(() => manager.get('/vehicles/export')),
    fetch(url).then((response) => response.text()),
    manager.post(`${draft.path}/publish`),
    server.runJob('reminders'),
  ].map((work) => work.then(() => (finished += 1)));
  const upkeep = server.runJob('upkeep');

  await incident();
  expect(finished).toBe(0);
  resume();
  await Promise.all([...long, upkeep]);
});
