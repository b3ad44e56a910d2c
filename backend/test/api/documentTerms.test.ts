import { describe, expect, test } from 'vitest';
import { refused } from '../support/client';
import { addCar, join, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const NONE = { expired: 0, missing: 0, gap: 0, expiring: 0 };
const NEXT = { number: 'P2', issuedOn: '2027-06-01', validFrom: '2027-07-01', expiresOn: '2028-06-30' };
const counts = async (who) => (await who.get('/documents/overview')).counts;
const watched = async (who) => (await who.list('/documents?watched=true')).map(({ number }) => number);
const cellsOf = async (who, query = 'ownerType=vehicle') => (await who.list(`/documents/overview?${query}`))[0].cells;
const importRows = (who, ...rows) =>
  who.post('/documents/import', ['Plate,Type,Title,Number,Issue date,Expiry date', ...rows].join('\n'));
const year = (number, of, title = '') => `AB 123 C,Insurance,${title},${number},${of}-01-01,${of}-12-31`;

/** "P1>P2" for each term that renews another. */
async function links(who) {
  const all = await who.list('/documents');
  return all.flatMap(({ number, successorId }) =>
    successorId ? `${number}>${all.find(({ id }) => id === successorId).number}` : [],
  );
}

describe('an import', () => {
  test('of a term that was rejected beside next year’s links it once it is fixed', async () => {
    const { manager } = await newFleet(server);
    const bad = year('P1', 2027).replace('12-31', '13-31');
    expect((await importRows(manager, bad, year('P2', 2028))).imported).toBe(1);
    expect((await importRows(manager, year('P1', 2027), year('P2', 2028))).imported).toBe(1);
    server.setTime('2028-01-02T08:00Z');
    await server.runJob();
    expect([await links(manager), await counts(manager), await manager.notices()]).toEqual([['P1>P2'], NONE, []]);
  });

  test('of a row whose expiry was corrected never leaves the mistake watched without a word', async () => {
    const { manager } = await newFleet(server);
    await importRows(manager, year('P1', 2027).replace('2027-12', '2072-12'));
    expect(await importRows(manager, year('P1', 2027))).toMatchObject({
      imported: 0,
      rejected: [{ message: expect.stringMatching(/until 31 Dec 2072.*edit it/) }],
    });
    await importRows(manager, year('L1', 2027, 'Liability').replace('12-31', '02-13'));
    await importRows(manager, year('L1', 2027, 'Liability'));
    expect(await manager.list('/documents?watched=true')).toMatchObject([
      { number: 'L1', expiresOn: '2027-12-31' },
      { number: 'P1' },
    ]);
  });

  test.each(['123', '132', '213', '231', '312', '321'])(
    'of three years in the order %s is one history',
    async (order) => {
      const { manager } = await newFleet(server);
      for (const digit of order) await importRows(manager, year(`P${digit}`, 2025 + Number(digit)));
      expect([await links(manager), await watched(manager)]).toEqual([['P1>P2', 'P2>P3'], ['P3']]);
      expect(await manager.list('/documents')).toMatchObject(Array(3).fill({ retired: false }));
    },
  );

  test('of two titles watches both, shows both, and renews each by its own', async () => {
    const { manager, d1 } = await newFleet(server);
    await importRows(manager, year('L1', 2027, 'Liability'), 'AB 123 C,Insurance,Breakdown,B1,2026-06-21,2027-06-20');
    await server.runJob();
    expect(await d1.titles()).toEqual(['Insurance (Breakdown) expiring: AB 123 C']);
    expect(await cellsOf(d1)).toMatchObject([
      { title: 'Breakdown', state: 'expiring', inForce: true },
      { title: 'Liability', state: 'valid', inForce: true },
    ]);
    expect((await d1.get('/glovebox')).items).toHaveLength(2);
    await importRows(manager, year('L2', 2028, 'LIABILITY'));
    expect([await links(manager), await watched(manager)]).toEqual([['L1>L2'], ['B1', 'L2']]);
  });
});

describe('which term renews which', () => {
  test('follows a corrected type or title', async () => {
    const { manager, document } = await newFleet(server);
    await document();
    const { path, predecessorId } = await document({ ...NEXT, type: 'diagnostic_card' });
    expect(predecessorId).toBeNull();
    for (const [change, expected] of [
      [{ type: 'insurance' }, ['P1>P2']],
      [{ title: 'Breakdown' }, []],
      [{ title: null }, ['P1>P2']],
    ]) {
      await manager.patch(path, change);
      expect(await links(manager)).toEqual(expected);
    }
  });

  test('keeps to “this is no renewal”, also when next year’s terms come', async () => {
    const { manager, document } = await newFleet(server);
    await importRows(manager, year('A1', 2027));
    const { path } = await document({ number: 'B1', issuedOn: '2027-03-01', expiresOn: '2028-02-29', renews: false });
    await importRows(manager, 'AB 123 C,Insurance,,B2,2028-03-01,2029-02-28', year('A2', 2028));
    expect(await links(manager)).toEqual(['A1>A2', 'B1>B2']);
    await manager.patch(`/documents/${(await manager.get(path)).successorId}`, { renews: false });
    expect(await watched(manager)).toEqual(['B1', 'A2', 'B2']);
  });

  test('needs somebody’s word when the two run together for long', async () => {
    const { manager, document } = await newFleet(server);
    await document();
    const { path } = await document({ number: 'P2', issuedOn: '2027-01-01', expiresOn: '2027-12-31' });
    expect(await links(manager)).toEqual([]);
    await manager.patch(path, { renews: true });
    expect(await links(manager)).toEqual(['P1>P2']);
  });

  test('keeps what Renew tied through a new title, an open end and a deleted middle', async () => {
    const { manager, document } = await newFleet(server);
    const first = await document({ type: 'other', title: 'Permit', expiresOn: null });
    const second = await manager.post(`${first.path}/renew`, NEXT);
    const third = await manager.post(`/documents/${second.id}/renew`, { ...NEXT, number: 'P3' });
    await manager.patch(`/documents/${third.id}`, { title: 'Permit 2028' });
    expect((await links(manager)).sort()).toEqual(['P1>P2', 'P2>P3']);
    await manager.delete(`/documents/${second.id}`);
    expect(await links(manager)).toEqual(['P1>P3']);
  });
});

describe('“No longer needed” on a renewal', () => {
  test('that has not started has the current term watched again, to its end and beyond', async () => {
    const { manager, document } = await newFleet(server);
    const { path } = await document();
    const renewal = `/documents/${(await manager.post(`${path}/renew`, NEXT)).id}`;
    await manager.patch(renewal, { retired: true });
    expect(await manager.get(path)).toMatchObject({ watched: true, successorId: null, nextReminderOn: '2027-06-01' });
    server.setTime('2027-07-05T08:00Z');
    expect(await counts(manager)).toEqual({ ...NONE, expired: 1 });
    await manager.patch(renewal, { retired: false });
    expect([await links(manager), await counts(manager)]).toEqual([['P1>P2'], NONE]);
  });

  test('that has taken over leaves the lapsed term as history', async () => {
    const { manager, document } = await newFleet(server);
    const { id } = await manager.post(`${(await document()).path}/renew`, NEXT);
    server.setTime('2027-07-01T08:00Z');
    await manager.patch(`/documents/${id}`, { retired: true });
    expect([await links(manager), await watched(manager)]).toEqual([['P1>P2'], []]);
  });
});

describe('a reminder', () => {
  async function reminded() {
    const fleet = await newFleet(server);
    const { path } = await fleet.document();
    await server.runJob();
    return { ...fleet, path, sent: await fleet.d1.notices() };
  }

  test.each([
    ['renewed', (who, path) => who.post(`${path}/renew`, NEXT), (who, _, { id }) => who.delete(`/documents/${id}`)],
    [
      'corrected',
      (who, path) => who.patch(path, { expiresOn: '2028-06-30' }),
      (who, path) => who.patch(path, { expiresOn: '2027-06-30' }),
    ],
    ['retired', (who, path) => who.patch(path, { retired: true }), (who, path) => who.patch(path, { retired: false })],
  ])('of a %s document is withdrawn with its proof, and returns once when that is undone', async (_, act, undo) => {
    const { manager, d1, path, sent } = await reminded();
    const answer = await act(manager, path);
    expect([await d1.notices(), (await d1.get('/home')).unreadNotifications]).toEqual([[], 0]);
    expect((await manager.get(path)).reminders).toMatchObject(Array(4).fill({ seenAt: null }));
    await undo(manager, path, answer);
    await server.runJob();
    expect([sent.length, await d1.notices()]).toEqual([1, sent]);
    expect((await manager.get(path)).nextReminderOn).toBe('2027-06-23');
  });

  test('of a deleted document is withdrawn', async () => {
    const { manager, d1, path } = await reminded();
    await manager.delete(path);
    expect([await d1.notices(), await manager.notices()]).toEqual([[], []]);
  });

  test('calls the document and its car by their corrected names', async () => {
    const { manager, d1, car, path } = await reminded();
    await manager.patch(path, { type: 'diagnostic_card' });
    await manager.patch(`/vehicles/${car.id}`, { plate: 'AB 124 C' });
    await server.runJob();
    expect(await d1.titles('document')).toEqual(['Diagnostic card expiring: AB 124 C']);
  });

  test('leaves a former driver’s list, and returns with the car', async () => {
    const { manager, d1, d2, car, sent } = await reminded();
    await manager.patch(`/vehicles/${car.id}`, { driverIds: [d2.id] });
    expect([await d1.notices('document'), (await d2.notices('document')).length]).toEqual([[], 1]);
    await manager.patch(`/vehicles/${car.id}`, { driverIds: [d1.id] });
    expect(await d1.notices('document')).toEqual(sent);
  });

  test('leaves the list of a manager who becomes a driver', async () => {
    const { admin, document } = await newFleet(server);
    const second = await join(admin, 'manager');
    await document().then(() => server.runJob());
    expect(await second.notices()).toHaveLength(1);
    await admin.patch(`/members/${second.id}`, { role: 'driver' });
    expect(await second.notices('document')).toEqual([]);
  });
});

test('a visit warns of each policy that runs out before it, until that one is renewed', async () => {
  const { manager, document, visit } = await newFleet(server);
  await document({ title: 'Breakdown', expiresOn: '2028-01-01' });
  const liability = await document({ title: 'Liability' });
  const { path, warnings } = await visit('2027-07-05T09:00');
  expect(warnings).toEqual(['Insurance (Liability) runs out on 30 Jun 2027, before this visit.']);
  await manager.post(`${liability.path}/renew`, NEXT);
  expect((await manager.get(path)).warnings).toEqual([]);
});

test('each counter counts what its list shows', async () => {
  const { admin, manager, document } = await newFleet(server);
  await admin.patch('/company', { requiredVehicleDocuments: ['registration'] });
  await document({ type: 'other', title: 'Permit', expiresOn: '2027-05-01' });
  await document({ type: 'other', title: 'Toll tag', expiresOn: '2027-06-10' });
  const late = await document({ ownerId: (await addCar(manager, 'V 2')).id });
  await manager.post(`${late.path}/renew`, { ...NEXT, validFrom: '2027-07-04' });

  const shown = {};
  for (const concern of Object.keys(NONE)) {
    const cells = (await manager.list(`/documents/overview?concern=${concern}`)).flatMap((owner) => owner.cells);
    shown[concern] = cells.filter((cell) => cell.concerns.includes(concern)).map(({ type, title }) => title ?? type);
  }
  expect(shown).toEqual({
    expired: ['Permit'],
    missing: ['registration', 'registration'],
    gap: ['insurance'],
    expiring: ['Toll tag', 'insurance'],
  });
  expect((await manager.get('/home')).documents.counts).toEqual({ expired: 1, missing: 2, gap: 1, expiring: 2 });
});

test('managers set the required types and run the reminders, and change no other setting', async () => {
  const { manager, document } = await newFleet(server);
  await document();
  await manager.patch('/company/required-documents', { requiredDriverDocuments: ['license'], name: 'Mine' });
  expect(await manager.get('/company')).toMatchObject({ requiredDriverDocuments: ['license'], name: 'Test fleet' });
  expect((await counts(manager)).missing).toBe(2);
  expect(await manager.post('/jobs/reminders')).toEqual({ sent: 4 });
  await refused(manager.patch('/company', { name: 'Mine' }), 403);
});
