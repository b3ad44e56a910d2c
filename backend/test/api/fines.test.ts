import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const DISCOUNT = { discountedMinor: 2500, discountUntil: '2027-06-10' };

test('the discount ends, and the fine falls overdue, at the company’s midnight', async () => {
  const { d1, fine } = await newFleet(server);
  const { path } = await fine(DISCOUNT);
  for (const [instant, payableMinor, overdue] of [
    ['10T21:59', 2500, false],
    ['10T22:00', 5000, false],
    ['28T21:59', 5000, false],
    ['28T22:00', 5000, true],
  ]) {
    server.setTime(`2027-06-${instant}Z`);
    expect(await d1.get(path)).toMatchObject({ payableMinor, overdue });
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
  await d1.post(`${path}/dispute`, { reason: 'Not me' });
  await refused(d1.post(`${path}/mark-paid`, { receiptPath: await d1.upload() }), 409);
  expect((await manager.post(`${path}/mark-paid`)).status).toBe('paid');
  expect(await d1.titles()).toEqual(['New fine: AB 123 C', 'Fine still to pay: AB 123 C', 'Fine paid: AB 123 C']);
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
