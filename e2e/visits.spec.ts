import sharp from 'sharp';
import { DESK, expect, PHONE, photoFile, picture, test } from './support/app';
import { day } from './support/fleet';
import { inspect } from './support/inspect';

test('a visit goes from a due plan through booking, a move, confirmation and completion to the plan’s next due date', async ({
  fleet,
  open,
}) => {
  const [manager, driver] = [await open(fleet.manager, DESK), await open(fleet.d1)];
  await manager.menu('Workshops');
  await manager.tap('Add workshop');
  await manager.save({ Name: 'Central Garage', 'Address (optional)': 'Works Road 1', 'Cars at once (optional)': 1 });
  await manager.sees('Mon–Fri 08:00–17:00');
  await manager.menu('Maintenance');
  await manager.tap('Add plan');
  await manager.pick('Vehicles', 'Select all');
  await manager.answer('Done (1)');
  await manager.save({ Name: 'Oil service', 'Every (km)': 15_000, 'Every (months)': 12, 'Last done at (km)': 30_500 });

  await driver.sees('Due soon');
  await driver.tap('Request: Oil service');
  await driver.tap('Send request');
  await driver.sees('Next, a manager books a visit');
  await manager.menu('Service');
  await manager.tap(/#1 Oil service/);
  await manager.tap('Book visit');
  await manager.choose('09:00');
  await manager.tap('Book visit');

  await driver.sees('Works Road 1');
  await driver.tap('Ask for another time');
  await driver.save({ 'A day that suits you': day(9), 'Note (optional)': 'On a trip' }, 'Ask');
  await manager.sees('On a trip');
  await manager.tap('Move visit');
  await manager.choose('10:30');
  await manager.tap('Move visit');
  await driver.sees(/Moved from .*09:00 to .*10:30/);
  await driver.tap('Confirm');
  await driver.save({ 'Write a comment': 'Keys are at reception' }, 'Send');
  await manager.sees(/Confirmed.*Keys are at reception/);

  await manager.tap('Start work');
  await manager.save({ 'Note (optional)': 'Waiting for parts' }, 'Start work');
  await expect(driver.field('Step 3 of 4: In workshop')).toBeVisible();
  await manager.tap('Mark done');
  await manager.save({ 'Cost (EUR)': 'abc' }, 'Mark done');
  await manager.sees('Enter an amount');
  await manager.save({ 'Cost (EUR)': '189.90', 'Odometer (km, optional)': 45_400 }, 'Mark done');
  await driver.sees('the car is ready');
  await driver.tap('Back');
  await driver.sees(new RegExp(`On track.*Due at 60,400 km or on \\d+ \\w+ ${parseInt(day(0)) + 1}`));
});

test('a clash shows before saving, and a stale form says what to do and keeps what was typed', async ({
  fleet,
  open,
}) => {
  const slot = { 'Workshop name': 'Garage', 'Slot: date': day(3), 'Slot: time': '09:30' };
  await fleet.admin.api(`/service-requests/${(await fleet.request()).id}/schedule`, {
    slotAt: `${day(3)}T09:00`,
    workshop: 'Garage',
  });
  const path = `/service-requests/${(await fleet.request()).id}`;
  const manager = await open(fleet.manager, { ...PHONE, timezoneId: 'America/Los_Angeles' });
  await manager.goTo(path);
  await manager.tap('Book visit');
  await manager.fill(slot);
  await manager.sees(/Berlin time.*already booked at Garage then \(#1/);
  await manager.field('Overbook').click();
  await manager.tap('Back');
  await manager.answer('Keep editing');

  await fleet.d1.api(path, { description: 'Brakes and a flat tyre' }, 'PATCH');
  await manager.tap('Book visit');
  await manager.sees(/Brakes and a flat tyre.*Someone changed this/);
  await manager.tap('Book visit');
  await manager.sees('09:30 at Garage (overbooked)');
});

test('a manager’s request is for the car’s driver, takes no past date, and its held reading and photos can be edited', async ({
  fleet,
  open,
}) => {
  await fleet.admin.api(`/vehicles/${fleet.vehicleId}`, { driverIds: [fleet.d2.id] }, 'PATCH');
  const manager = await open(fleet.manager);
  await manager.goTo(`/service-requests/new?vehicleId=${fleet.vehicleId}`);
  await expect(manager.screen.getByRole('radio', { name: 'Driver Two' })).toBeChecked();
  await manager.save({ Description: 'Scratch on the door', 'Preferred date': day(-1) }, 'Send request');
  await manager.sees('Choose today or a later day');
  await manager.save({ 'Preferred date': day(0), 'Odometer (km)': 451_000 }, 'Send request');
  await manager.answer('Yes, save it');
  await manager.sees(/Driver Two.*451,000 km is held/);

  await manager.tap('Edit');
  await manager.attach('Gallery', photoFile());
  await manager.save({ 'Odometer (km)': 45_100 });
  await manager.toast('Request saved');
  await manager.lacks('is held');
  expect((await fleet.admin.api('/service-requests')).items).toMatchObject([
    { driverId: fleet.d2.id, odometerKm: 45_100, photoPaths: { length: 1 } },
  ]);
});

test('the second manager to mark a visit done can add an invoice and a note to the first one’s', async ({
  fleet,
  open,
}) => {
  const path = `/service-requests/${(await fleet.request()).id}`;
  await fleet.admin.api(`${path}/schedule`, { slotAt: `${day(3)}T09:00` });
  const manager = await open(fleet.manager);
  await manager.goTo(`${path}/complete`);
  await manager.tap('Mark done');
  await manager.sees('Enter an amount');
  await manager.fill({ 'Cost (EUR)': 90, 'Work done (optional)': 'Pads changed' });
  await manager.attach('Gallery', photoFile());
  await fleet.admin.api(`${path}/complete`, { costMinor: 9000 });
  await manager.tap('Mark done');
  await manager.sees('is already done');
  await manager.tap('Save as a correction');
  await manager.toast('Correction saved');
  const done = { costMinor: 9000, note: 'Pads changed', invoicePath: expect.any(String) };
  expect(await fleet.admin.api(path)).toMatchObject(done);
});

test('time passing on an open screen takes Confirm away and makes a car late, and times name their zone', async ({
  fleet,
  open,
}) => {
  const soon = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
  const [first, second] = [await fleet.request(), await fleet.request()].map(({ id }) => `/service-requests/${id}`);
  await fleet.admin.api(`${first}/schedule`, { slotAt: soon(5) });
  await fleet.admin.api(`${second}/schedule`, { slotAt: soon(6), overbook: true });
  await fleet.admin.api(`${second}/start`, { expectedReadyAt: soon(7) });
  const driver = await open(fleet.d1, { ...DESK, timezoneId: 'America/Los_Angeles' });
  await driver.page.clock.install();
  await driver.goTo(first);
  await expect(driver.button('Confirm')).toBeVisible();
  await driver.page.clock.fastForward('10:00');
  await expect(driver.button('Confirm')).toBeHidden();
  await driver.moveTo('/service-requests');
  await driver.sees(/Visit \(Berlin time\).*Was due.*Late/);
});

test('photos are turned upright and made smaller, and one that cannot be read does not stop the request', async ({
  fleet,
  open,
}) => {
  const driver = await open(fleet.d1, { ...PHONE, permissions: ['camera'] });
  await driver.tap('Request service');
  await driver.attach('Gallery', photoFile(picture(4032, 3024).withMetadata({ orientation: 6 })), {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('<html>'),
  });
  await driver.sees('cannot be read as a photo');
  const bytes = await driver.screen
    .getByAltText('Photo 1')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  const { width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);
  await driver.tap('Camera');
  await driver.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await inspect(driver, 'camera');
  await driver.answer('Take photo');
  await driver.save({ Description: 'Scratch on the door' }, 'Send request');
  await expect.poll(async () => (await fleet.admin.api('/service-requests')).items[0]?.photoPaths.length).toBe(2);
});
