import { fineOn } from '@corporate-car/domain/fines';
import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const DISCOUNT = { discountedMinor: 2500, discountUntil: '2027-06-10' };

test('the discount ends, and the fine falls overdue, at the company’s midnight', async () => {
  const { d1, fine } = await newFleet(server);
  const { path, ...fetchedEarlier } = await fine(DISCOUNT);
  for (const [instant, payableMinor, overdue] of [
    ['10T21:59', 2500, false],
    ['10T22:00', 5000, false],
    ['28T21:59', 5000, false],
    ['28T22:00', 5000, true],
  ]) {
    server.setTime(`2027-06-${instant}Z`);
    expect(await d1.get(path)).toMatchObject({ payableMinor, overdue });
    expect(fineOn(await d1.get(path), '2027-06-01')).toMatchObject({ payableMinor, overdue });
    expect(fineOn(fetchedEarlier, (await d1.get('/home')).today)).toMatchObject({ payableMinor, overdue });
  }
});

test('paid inside the discount and confirmed twice later, it makes one expense of the discounted amount', async () => {
  const { manager, d1, fine } = await newFleet(server);
  const { path } = await fine(DISCOUNT);
  server.setTime('2027-06-10T23:50+02:00');
  await refused(d1.post(`${path}/mark-paid`), 400, 'receiptPath');
  expect((await d1.post(`${path}/mark-paid`, { receiptPath: await d1.upload() })).status).toBe('pending_confirmation');
  server.setTime('2027-06-14T08:00Z');
  await Promise.all([manager.post(`${path}/confirm`), manager.post(`${path}/confirm`)]);
  expect(await manager.list('/expenses')).toMatchObject([{ category: 'fine', amountMinor: 2500, date: '2027-06-10' }]);
  await refused(manager.delete(path), 409);
});

test('a co-driver sees neither the fine, its receipt nor its share of the total', async () => {
  const { manager, d1, d2, car, fine, expense } = await newFleet(server);
  await expense();
  const [{ path }, receiptPath] = [await fine(DISCOUNT), await d1.upload()];
  await d1.post(`${path}/mark-paid`, { receiptPath });
  await manager.post(`${path}/confirm`);
  await refused(d2.get(path), 403);
  await refused(d2.get(receiptPath), 403);
  const history = `/expenses?vehicleId=${car.id}`;
  expect(await d2.get(history)).toMatchObject({ totalMinor: 12_500, byCategory: { fine: 0 }, items: { length: 1 } });
  expect((await d2.get('/expenses/export')).toString()).not.toContain('Speeding');
  for (const who of [manager, d1]) expect((await who.get(history)).totalMinor).toBe(15_000);
});

test('a payment can be sent back, and a dispute is ended by a manager', async () => {
  const { manager, d1, fine } = await newFleet(server);
  const { path } = await fine();
  await d1.post(`${path}/mark-paid`, { receiptPath: await d1.upload() });
  expect(await manager.post(`${path}/reopen`, { reason: 'Wrong receipt' })).toMatchObject({
    status: 'unpaid',
    paidOn: null,
  });
  expect(await d1.titles()).toEqual(['New fine: AB 123 C', 'Fine still to pay: AB 123 C']);
  await d1.post(`${path}/dispute`, { reason: 'Not me' });
  await refused(d1.post(`${path}/mark-paid`, { receiptPath: await d1.upload() }), 409);
  expect((await manager.post(`${path}/mark-paid`)).status).toBe('paid');
  expect(await d1.titles()).toEqual(['Fine paid: AB 123 C']);
});

test('assigning a fine tells its driver, and hides what the former driver said', async () => {
  const { manager, d1, d2, fine } = await newFleet(server);
  const { path } = await fine({ driverId: null });
  await refused(d1.get(path), 403);
  await manager.patch(path, { driverId: d1.id });
  await d1.post(`${path}/dispute`, { reason: 'I was in hospital' });
  await manager.patch(path, { driverId: d2.id });
  expect([await d1.titles(), await d2.titles()]).toEqual([[], ['New fine: AB 123 C']]);
  expect(JSON.stringify(await d2.get(path))).not.toContain('hospital');
});

test('a fine’s fields must agree, and its reference is unique in any case', async () => {
  const { fine } = await newFleet(server);
  await refused(fine({ discountedMinor: 1 }), 400, 'discountUntil');
  await refused(fine({ ...DISCOUNT, discountedMinor: 5001 }), 400, 'discountedMinor');
  await refused(fine({ paymentUrl: 'javascript:alert(1)' }), 400, 'paymentUrl');
  await fine({ externalRef: 'Ref-Ü1' });
  await refused(fine({ externalRef: ' ref-ü1 ' }), 409, 'externalRef');
});

test('a fine is not issued in the future, nor due before its issue, by hand or from a file', async () => {
  const { manager, fine } = await newFleet(server);
  await refused(fine({ issuedAt: '2027-06-02T00:00' }), 400, 'issuedAt');
  await refused(fine({ dueDate: '2027-05-27' }), 400, 'dueDate');
  await refused(fine({ ...DISCOUNT, discountUntil: '2027-05-27' }), 400, 'discountUntil');
  const { path } = await fine({ issuedAt: '2027-06-01T00:00', dueDate: '2027-06-01' });
  await refused(manager.patch(path, { issuedAt: '2072-05-28T09:00' }), 400, 'issuedAt');
  await refused(manager.patch(path, { dueDate: '2027-05-31' }), 400, 'dueDate');
  const csv = [
    'ref,plate,violation,issued,amount,due',
    'A,AB123C,Parking,2027-06-02,10,2027-07-01',
    'B,AB123C,Parking,2027-05-02,10,2027-05-01',
  ];
  expect(await manager.post('/fines/import', csv.join('\n'))).toMatchObject({
    imported: 0,
    rejected: [
      { message: expect.stringMatching(/^issuedAt: .*future/) },
      { message: expect.stringMatching(/^dueDate: .*before/) },
    ],
  });
});

test('correcting the day of payment changes the amount and the one expense', async () => {
  const { manager, d1, fine } = await newFleet(server);
  const { path } = await fine({ ...DISCOUNT, discountUntil: '2027-05-30' });
  await manager.post(`${path}/mark-paid`);
  const [expense] = await manager.list('/expenses');
  expect(expense).toMatchObject({ amountMinor: 5000, date: '2027-06-01' });
  const correct = (body, who = manager) => who.post(`${path}/correct-payment`, { reason: 'Bank statement', ...body });
  await refused(correct({ paidOn: '2027-05-29', reason: ' ' }), 400, 'reason');
  for (const paidOn of ['2027-05-27', '2027-06-02']) await refused(correct({ paidOn }), 400, 'paidOn');
  await refused(correct({ paidOn: '2027-05-29' }, d1), 409);

  const corrected = await correct({ paidOn: '2027-05-29' });
  expect(corrected).toMatchObject({ status: 'paid', payableMinor: 2500, told: { reached: [{ id: d1.id }] } });
  expect(corrected.timeline.at(-1)).toMatchObject({ text: 'Bank statement', details: { paidOnBefore: '2027-06-01' } });
  expect(await manager.list('/expenses')).toEqual([{ ...expense, amountMinor: 2500, date: '2027-05-29' }]);
  const totals = ['to=2027-05-31', 'from=2027-06-01'].map((period) => manager.get(`/expenses?${period}`));
  expect(await Promise.all(totals)).toMatchObject([{ totalMinor: 2500 }, { totalMinor: 0 }]);
  expect(await correct({ paidOn: '2027-05-29' })).toMatchObject({
    version: corrected.version,
    told: { reachedCount: 0 },
  });
});

test('a driver corrects their payment until it is confirmed, and keeps a receipt on it', async () => {
  const { manager, d1, fine } = await newFleet(server);
  const { path } = await fine({ ...DISCOUNT, discountUntil: '2027-05-30' });
  await d1.post(`${path}/mark-paid`, { receiptPath: await d1.upload() });
  await refused(d1.post(`${path}/correct-payment`, { receiptPath: null, reason: 'Oops' }), 400, 'receiptPath');
  const receiptPath = await d1.upload();
  await d1.post(`${path}/correct-payment`, { paidOn: '2027-05-30', receiptPath, reason: 'Oops' });
  expect(await manager.list('/expenses')).toEqual([]);
  expect(await manager.post(`${path}/confirm`)).toMatchObject({ receiptPath, payableMinor: 2500 });
  expect([await manager.titles(), await manager.list('/expenses')]).toMatchObject([[], [{ amountMinor: 2500 }]]);
});

test('a fine that was not paid after all loses its expense, and can be put right and paid again', async () => {
  const { manager, d1, fine } = await newFleet(server);
  const { path } = await fine();
  await manager.post(`${path}/mark-paid`);
  await refused(manager.post(`${path}/reopen`), 400, 'reason');
  expect(await manager.post(`${path}/reopen`, { reason: 'Wrong fine' })).toMatchObject({ paidOn: null, paidAt: null });
  expect(await manager.get('/expenses')).toMatchObject({ items: [], totalMinor: 0 });
  expect(await d1.titles()).toEqual(['New fine: AB 123 C', 'Fine still to pay: AB 123 C']);
  await manager.patch(path, { amountMinor: 500 });
  await manager.post(`${path}/mark-paid`);
  expect(await manager.get('/expenses')).toMatchObject({ items: { length: 1 }, totalMinor: 500 });
});

test('a disputed fine is unpaid for its next driver, and no longer among the disputes', async () => {
  const { manager, d1, d2, fine } = await newFleet(server);
  const { id, path } = await fine();
  await d1.post(`${path}/dispute`, { reason: 'Not me' });
  await manager.patch(path, { location: 'A100' });
  expect(await manager.list('/fines?status=disputed')).toMatchObject([{ id }]);
  expect(await manager.titles()).toEqual(['Fine disputed: AB 123 C']);
  expect(await manager.patch(path, { driverId: d2.id })).toMatchObject({
    status: 'unpaid',
    told: { reached: [{ id: d2.id }] },
  });
  expect([await manager.list('/fines?status=disputed'), await manager.titles()]).toEqual([[], []]);
  expect((await d2.get('/home')).counters.unpaidFines).toBe(1);
  await d2.post(`${path}/mark-paid`, { receiptPath: await d2.upload() });
});

test('a driver hears of a new amount or date, and has only the latest notice of what to pay', async () => {
  const { manager, d1, d2, fine } = await newFleet(server);
  const { path, version } = await fine();
  const toldOf = async (changes) => (await manager.patch(path, changes)).told.reachedCount;
  expect(await manager.patch(path, { amountMinor: 5000 })).toMatchObject({ version, told: { reachedCount: 0 } });
  expect(await toldOf({ location: 'A100' })).toBe(0);
  for (const changes of [{ amountMinor: 500 }, { issuedAt: '2027-05-27T09:00' }, { dueDate: '2027-06-20' }])
    expect(await toldOf(changes)).toBe(1);
  expect(await d1.notices()).toMatchObject([
    { title: 'Fine changed: AB 123 C', body: '€5.00, due 20 Jun 2027. Speeding' },
  ]);
  expect((await d1.get(path)).timeline[0].details).toEqual({ amountMinor: 500, amountMinorBefore: 5000 });

  await manager.patch(path, { driverId: d2.id });
  await manager.patch(path, { driverId: d1.id });
  expect([await d1.titles(), await d2.titles()]).toEqual([['New fine: AB 123 C'], []]);
  await manager.delete(path);
  expect(await d1.titles()).toEqual([]);
});

test('totals cover the whole period, both ends included, and follow edits', async () => {
  const { manager, expense } = await newFleet(server);
  for (const date of ['2027-04-30', '2027-05-01', '2027-05-31']) await expense({ date, amountMinor: 10_000_000 });
  const wash = await expense({ category: 'wash', amountMinor: 900 });
  const may = () => manager.get('/expenses?from=2027-05-01&to=2027-05-31&limit=1');
  expect((await may()).totalMinor).toBe(20_000_000);
  await manager.patch(wash.path, { date: '2027-05-15', amountMinor: 950 });
  expect((await may()).byCategory).toMatchObject({ service: 20_000_000, wash: 950 });
  await manager.delete(wash.path);
  expect((await may()).totalMinor).toBe(20_000_000);
});

test('a manager who becomes a driver keeps no notice of another’s fine, request or chat, until that is undone', async () => {
  const { admin, manager, d1, fine, request } = await newFleet(server);
  await d1.post(`${(await fine()).path}/dispute`, { reason: 'I was in hospital' });
  await request();
  await d1.post(`/threads/${d1.id}/messages`, { text: 'I am ill' });
  const before = await manager.titles();
  await admin.patch(`/members/${manager.id}`, { role: 'driver' });
  expect([before.length, await manager.titles()]).toEqual([3, []]);
  await admin.patch(`/members/${manager.id}`, { role: 'manager' });
  expect(await manager.titles()).toEqual(before);
});

test('a manager’s dispute outlasts giving the fine its first driver, or another', async () => {
  const { manager, d1, d2, fine } = await newFleet(server);
  const { path } = await fine({ driverId: null });
  await manager.post(`${path}/dispute`, { reason: 'The sign was hidden' });
  for (const { id } of [d1, d2]) expect((await manager.patch(path, { driverId: id })).status).toBe('disputed');
});

test('a receipt outlasts the correction of a paid amount, and does not pass to another driver', async () => {
  const { manager, d1, d2, fine } = await newFleet(server);
  const [{ path }, receiptPath] = [await fine(), await d1.upload()];
  await d1.post(`${path}/mark-paid`, { receiptPath });
  await manager.post(`${path}/confirm`);
  await manager.post(`${path}/reopen`, { reason: 'Wrong amount' });
  await manager.patch(path, { amountMinor: 500 });
  expect(await manager.post(`${path}/mark-paid`, { receiptPath: null })).toMatchObject({ receiptPath });
  expect((await manager.get(receiptPath)).length).toBeGreaterThan(0);
  await manager.post(`${path}/reopen`, { reason: 'Wrong driver' });
  expect((await manager.patch(path, { driverId: d2.id })).receiptPath).toBeNull();
  await expect(d2.get(receiptPath)).rejects.toThrow();
});
