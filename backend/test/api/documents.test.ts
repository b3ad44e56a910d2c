import { describe, expect, test } from 'vitest';
import { refused } from '../support/client';
import { addCar, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const P2 = { number: 'P2', issuedOn: '2027-06-01', validFrom: '2027-07-01', expiresOn: '2028-06-30' };
const counts = async (who) => (await who.get('/home')).documents.counts;

test('the badge turns at the company’s midnight', async () => {
  server.setTime('2027-05-30T10:00Z');
  const { d1, document } = await newFleet(server);
  const { path } = await document();
  for (const [instant, status, daysLeft] of [
    ['05-30T10:00', 'valid', 31],
    ['05-31T10:00', 'expiring', 30],
    ['06-30T21:59', 'expiring', 0],
    ['06-30T22:00', 'expired', -1],
  ]) {
    server.setTime(`2027-${instant}Z`);
    expect(await d1.get(path)).toMatchObject({ status, daysLeft, expiresOn: '2027-06-30' });
    expect(await d1.list(`/documents?status=${status}`)).toHaveLength(1);
    expect((await d1.list('/documents/overview?ownerType=vehicle'))[0].state).toBe(status);
  }
});

test('dates must make sense, and only some types may be open-ended', async () => {
  const { manager, document } = await newFleet(server);
  await refused(document({ issuedOn: '2027-06-30' }), 400, 'expiresOn');
  await refused(document({ expiresOn: '2027-02-30' }), 400, 'expiresOn');
  await refused(document({ expiresOn: null }), 400, 'expiresOn');
  const registration = await document({ type: 'registration', expiresOn: null });
  expect(registration).toMatchObject({ status: 'valid', daysLeft: null, nextReminderOn: null });
  await refused(manager.patch(registration.path, { type: 'insurance' }), 400, 'expiresOn');
});

test('a driver writes their own licence and nothing else, and a co-driver cannot see it', async () => {
  const { d1, d2, document, licence } = await newFleet(server);
  const own = await licence(d1, { scanPath: await d1.upload() });
  await refused(document({}, d1), 403);
  await refused(licence(d1, { ownerId: d2.id }), 403);
  await refused(d1.patch(own.path, { type: 'other' }), 403);
  await refused(d1.patch((await document()).path, { number: 'X' }), 403);
  await refused(d2.get(own.path), 403);
  await refused(d2.get(own.scanPath), 403);
  expect((await d1.post(`${own.path}/renew`, P2)).predecessorId).toBe(own.id);
});

describe('a renewal', () => {
  test('in time ends the old one’s reminders, and the glovebox holds both until the changeover', async () => {
    const { manager, d1, document } = await newFleet(server);
    const p1 = await document();
    await server.runJob();
    expect((await counts(manager)).expiring).toBe(1);
    server.setTime('2027-06-10T08:00Z');
    const p2 = await manager.post(`${p1.path}/renew`, P2);
    expect(await manager.get(p1.path)).toMatchObject({
      successorId: p2.id,
      status: 'expiring',
      watched: false,
      nextReminderOn: null,
    });
    expect((await manager.get(`/documents/${p2.id}`)).history).toMatchObject([{ id: p1.id }]);

    for (const [day, numbers] of [
      ['06-30', ['P2', 'P1']],
      ['07-01', ['P2']],
    ]) {
      server.setTime(`2027-${day}T08:00Z`);
      await server.runJob();
      expect((await d1.get('/glovebox')).items.map((item) => item.number)).toEqual(numbers);
      expect(await counts(manager)).toEqual({ expired: 0, missing: 0, gap: 0, expiring: 0 });
    }
    expect((await manager.get(p1.path)).reminders.filter(({ userId }) => userId === d1.id)).toHaveLength(1);
  });

  test('that leaves a gap shows it, and the old one reminds until the new one is in force', async () => {
    const { manager, d1, document } = await newFleet(server);
    const p1 = await document();
    await server.runJob();
    await manager.post(`${p1.path}/renew`, { ...P2, validFrom: '2027-07-03' });
    expect((await manager.list('/documents/overview?concern=gap'))[0].cells).toMatchObject([
      { gap: { from: '2027-07-01', to: '2027-07-02' } },
    ]);
    for (const [day, notices, expired] of [
      ['06-23', 2, 0],
      ['06-30', 3, 0],
      ['07-02', 3, 1],
      ['07-03', 0, 0],
    ]) {
      server.setTime(`2027-${day}T08:00Z`);
      await server.runJob();
      expect([(await d1.notices('document')).length, (await counts(manager)).expired]).toEqual([notices, expired]);
    }
  });

  test('happens once, and deleting it revives the old one', async () => {
    const { manager, document } = await newFleet(server);
    const { path } = await document();
    const statuses = await Promise.all([1, 2, 3].map(() => manager.status('POST', `${path}/renew`, P2)));
    expect(statuses.sort()).toEqual([201, 409, 409]);
    await manager.delete(`/documents/${(await manager.get(path)).successorId}`);
    expect((await counts(manager)).expiring).toBe(1);
    await manager.patch(path, { retired: true });
    expect((await counts(manager)).expiring).toBe(0);
  });

  test('of many shares its dates and scan, which goes with its last reference', async () => {
    const { manager, document } = await newFleet(server);
    const documentIds = [
      (await document()).id,
      (await document({ number: 'Q1', ownerId: (await addCar(manager, 'V 2')).id })).id,
    ];
    const renewal = { ...P2, number: null, documentIds, scanPath: await manager.upload() };
    expect(await manager.post('/documents/renew', renewal)).toEqual({ renewed: 2, skipped: 0 });
    expect(await manager.post('/documents/renew', renewal)).toEqual({ renewed: 0, skipped: 2 });
    const renewed = await manager.list('/documents?watched=true');
    expect(renewed.map((item) => item.number).sort()).toEqual(['P1', 'Q1']);
    for (const [index, status] of [200, 404].entries()) {
      await manager.delete(`/documents/${renewed[index].id}`);
      expect(await manager.status('GET', renewal.scanPath)).toBe(status);
    }
  });
});

test('a required type with nothing in force is missing, and the overview puts the worst first', async () => {
  const { admin, manager, document, licence } = await newFleet(server);
  expect((await counts(manager)).missing).toBe(0);
  await licence();
  await document({ validFrom: '2027-06-15', expiresOn: '2028-06-14' });
  await document({ ownerId: (await addCar(manager, 'V 2')).id, expiresOn: '2027-05-31' });
  await admin.patch('/company', { requiredVehicleDocuments: ['insurance'], requiredDriverDocuments: ['license'] });
  const overview = await manager.get('/documents/overview');
  expect(overview.items.map(({ ownerName, state }) => `${ownerName} ${state}`)).toEqual([
    'V 2 expired',
    'AB 123 C missing',
    'Driver Two missing',
    'Driver One expiring',
  ]);
  expect(await manager.list('/documents/overview', 1)).toEqual(overview.items);
  expect(overview.counts).toEqual({ expired: 1, missing: 2, gap: 0, expiring: 1 });
  expect(overview.expiriesByMonth.filter(({ count }) => count)).toEqual([{ month: '2027-06', count: 1 }]);
  server.setTime('2027-06-15T08:00Z');
  expect((await counts(manager)).missing).toBe(1);
});
