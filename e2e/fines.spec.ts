import { DESK, expect, test } from './support/app';
import { day } from './support/fleet';
import { inspect } from './support/inspect';

test('a fine and its list show today’s amount without a connection', async ({ fleet, server, open }) => {
  await fleet.fine({ discountedMinor: 2500, discountUntil: day(0), dueDate: day(0) });
  const app = await open({ server });
  await app.page.clock.install();
  await app.goTo('/fines');
  await app.signIn(fleet.d1);
  await app.tap(/€25.00/);
  await app.sees('Reference');
  await app.setOffline(true);
  await app.page.clock.fastForward('25:00:00');
  await app.sees(/€50.00.*Overdue.*Discount ended.*Reference/);
  await app.page.goBack();
  await expect(app.button(/€50.00.*Overdue/)).toBeVisible();
});

test('a late fine is added to an archived car, once its dates make sense', async ({ fleet, open }) => {
  const { admin, vehicleId } = fleet;
  await admin.api(`/vehicles/${vehicleId}`, { archived: true }, 'PATCH');
  const app = await open(admin, DESK);
  await app.goTo('/fines/edit');
  await app.pick('Vehicle', 'Skoda Octavia · Archived');
  await app.save({
    Reference: 'L1',
    Violation: 'Parking',
    'Amount (EUR)': 20,
    'Issued: date': day(1),
    'Due date': day(-9),
  });
  await app.sees('cannot be issued in the future');
  await app.save({ 'Issued: date': day(-2) });
  await app.sees('cannot be due before it was issued');
  await inspect(app, 'fine with a wrong date');
  await app.save({ 'Due date': day(9) });
  await app.toast('Fine saved');
  expect((await admin.api('/fines')).items).toMatchObject([{ vehicleId }]);
});

test('a receipt may be a scanner’s SCAN.PDF', async ({ fleet, open }) => {
  const { id } = await fleet.fine();
  const app = await open(fleet.d1);
  await app.goTo(`/fines/${id}/mark-paid`);
  await app.attach('PDF', { name: 'SCAN.PDF', mimeType: '', buffer: Buffer.from('\r\n%PDF-1.4\n%%EOF') });
  await app.tap('Mark paid');
  await app.toast('Marked as paid');
  expect((await fleet.d1.api(`/fines/${id}`)).receiptPath).toMatch(/\.pdf$/);
});
