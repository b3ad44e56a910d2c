import { readFileSync } from 'node:fs';
import { csvFile, DESK, expect, PHONE, photoFile, test } from './support/app';
import { day, newFleet } from './support/fleet';
import { inspect } from './support/inspect';
import { isApi, savedOnDevice } from './support/network';

async function downloaded(app, button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\r\n');
}

test('120 cars and their documents move in from a spreadsheet, and one renewal makes the counter fall', async ({
  fleet,
  open,
}) => {
  const manager = await open(fleet.manager, DESK);
  const rows = (line) => Array.from({ length: 120 }, (_, index) => line(`M-F ${100 + index}`, index)).join('\n');
  await manager.menu('Vehicles');
  await manager.tap('Import');
  await manager.attach(
    'Choose file',
    csvFile(
      `Kennzeichen;Make;Model;Year;Odometer;E-mail\n${rows((plate, index) => `${plate};VW;Golf;2022;12.000;d${index}.${fleet.d1.email}`)}\nX;VW;Golf;2022;1;`,
    ),
  );
  await manager.choose('plate');
  await manager.sees(/Line 122.*plate/);
  await inspect(manager, 'import preview');
  await manager.tap('Import 120 rows');
  expect(await downloaded(manager, 'Download invite links')).toHaveLength(121);

  await manager.menu('Documents');
  await manager.tap('Import');
  await manager.attach(
    'Choose file',
    csvFile(
      `Plate,Type,Number,Issue date,Expiry date\n${rows((plate) => `${plate},Insurance,FLEET-1,${day(-345)},${day(19)}`)}`,
    ),
  );
  await manager.tap('Import 120 rows');
  await manager.sees('120 rows imported');
  await fleet.admin.api('/jobs/reminders', {});
  await manager.menu('Alerts');
  await expect(manager.screen.getByTestId('row')).toHaveText([/Documents need renewing120/]);
  await manager.tap(/Documents need renewing/);
  await manager.tap(/^Insurance expiring/);
  await manager.sees('FLEET-1');

  await manager.menu('Home');
  await manager.tap('120 Expiring documents');
  await manager.tap('Renew many');
  await manager.attach('PDF', {
    name: 'policy.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF'),
  });
  await manager.page.route('**/documents/renew', async (route) => {
    const response = await route.fetch();
    await manager.sees('Renewing: 120 of 120');
    await route.fulfill({ response });
  });
  await manager.save({ Number: 'FLEET-2' }, 'Renew 120 documents');
  await manager.sees('No matches');
  expect((await downloaded(manager, 'Export')).filter((line) => line.includes('FLEET-2'))).toHaveLength(120);
  await manager.menu('Home');
  await expect(manager.button('0 Expiring documents')).toBeVisible();
});

test('the glovebox shows the renewal and its scan weeks later, with the API unreachable and no sign-in asked', async ({
  ownServer: server,
  open,
}) => {
  const fleet = await newFleet(server);
  const manager = await open(fleet.manager);
  await manager.goTo(`/documents/${(await fleet.document()).id}`);
  await manager.tap('Renew');
  await manager.attach('Gallery', photoFile());
  await manager.save({ Number: 'P2' }, 'Renew');
  await manager.sees('Open the renewal');

  const driver = await open({ server }, { ...PHONE, timezoneId: 'America/Los_Angeles' });
  await Promise.all([driver.page.waitForResponse(/\/media\//), driver.signIn(fleet.d1)]);
  await driver.tap('Glovebox');
  await driver.sees('P1');
  await driver.lacks('P2');
  await savedOnDevice(driver, ['/glovebox']);

  await driver.page.route(isApi, (route) => route.abort());
  await driver.page.clock.setSystemTime(`${day(35)}T12:00Z`);
  await driver.goTo('/');
  await driver.tap('Glovebox');
  await driver.sees(/Offline.*Valid.*P2/);
  await driver.lacks('P1');
  await driver.tap('Open Insurance scan');
  const scan = driver.page.getByRole('dialog').getByAltText('Insurance scan');
  await expect(scan).toHaveJSProperty('naturalWidth', 800);
  await driver.answer('Zoom in');
  await expect.poll(async () => (await scan.boundingBox()).width).toBe(780);
});

test('an expiring diagnostic card leads to an inspection, and the finished visit to its renewal', async ({
  fleet,
  open,
}) => {
  const manager = await open(fleet.manager);
  await manager.goTo(`/documents/${(await fleet.document({ type: 'diagnostic_card' })).id}`);
  for (const name of ['Book inspection', 'Send request', 'Book visit']) await manager.tap(name);
  await manager.choose('09:00');
  for (const name of ['Book visit', 'Mark done']) await manager.tap(name);
  await manager.save({ 'Cost (EUR)': 0 }, 'Mark done');
  for (const name of ['Renew diagnostic card', 'Renew']) await manager.tap(name);
  await expect.poll(async () => (await fleet.admin.api('/home')).counters.expiringDocuments).toBe(0);
});

test('a required licence is missing until its driver adds it, and adding another offers to renew', async ({
  fleet,
  open,
}) => {
  const [manager, driver] = [await open(fleet.manager), await open(fleet.d1)];
  await manager.menu('Documents');
  await manager.choose(/^Missing/);
  await manager.sees('Nothing is required yet');
  await manager.tap('Set required documents');
  await manager.field('Driving licence').click();
  await manager.tap('Save');
  await manager.sees('Driving licence: missing');
  await manager.menu('Home');
  await manager.sees('2 missing');
  await driver.tap(/Documents need attention/);
  await driver.tap(/Driving licence Missing/);
  await driver.save({ Number: 'L1', 'Issue date': day(-900), 'Expiry date': day(5) });
  await manager.sees('1 missing · 1 expiring');
  await driver.tap('Add my licence');
  await driver.sees('already on file');
  await driver.save({ Number: 'L2', 'Issue date': day(0), 'Expiry date': day(900) });
  await driver.sees('Show 1 earlier record');
});

test('an import asks which way its dates go', async ({ fleet, open }) => {
  const manager = await open(fleet.manager);
  await manager.goTo('/import/fines');
  await manager.attach('Choose file', '../backend/test/fixtures/fines-ambiguous.csv');
  await manager.choose('Day first');
  await manager.sees('issued 3 Apr 2026');
  await inspect(manager, 'import preview');
  await manager.tap('Import 1 row');
  await manager.sees('1 row imported');
  await inspect(manager, 'import result');
});

test('a fleet policy that has already run out can still be renewed in one go', async ({ fleet, open }) => {
  await fleet.document({ expiresOn: day(-40) });
  const manager = await open(fleet.manager);
  await manager.menu('Documents');
  for (const name of ['Renew many', 'Renew 1 document']) await manager.tap(name);
  await manager.sees('Valid until');
});

test('Renew many asks before a change of type drops what was typed', async ({ fleet, open }) => {
  await fleet.document();
  const manager = await open(fleet.manager);
  await manager.menu('Documents');
  await manager.tap('Renew many');
  await manager.fill({ Number: 'FLEET-2' });
  await manager.choose('Diagnostic card');
  await manager.answer('Keep editing');
  await expect(manager.field('Number')).toHaveValue('FLEET-2');
  await manager.choose('Diagnostic card');
  await manager.answer('Discard');
  await manager.sees('Nothing to renew');
});

test('the overview shows each document that a counter counts, whatever was searched for before', async ({
  fleet,
  open,
}) => {
  await fleet.document({ type: 'other', title: 'Permit', expiresOn: day(-5) });
  await fleet.document({ type: 'other', title: 'Toll tag', expiresOn: day(9) });
  for (const title of ['Liability', 'Breakdown']) await fleet.document({ title, expiresOn: day(200) });
  const manager = await open(fleet.manager);
  await manager.menu('Documents');
  await manager.fill({ 'Search by plate or driver': 'ZZ' });
  await manager.sees('No matches');
  await manager.menu('Home');
  await manager.tap('1 Expiring documents');
  for (const width of [360, 920, 1280]) {
    await manager.page.setViewportSize({ width, height: 800 });
    for (const text of [/Permit(: e|.?E)xpired/, /Toll tag(: expires in 9 days|.?Expiring)/, 'Liability', 'Breakdown'])
      await manager.sees(text);
    await inspect(manager, `overview at ${width}`);
  }

  const driver = await open(fleet.d1);
  for (const path of ['/documents', '/glovebox']) {
    await driver.goTo(path);
    for (const name of ['Insurance (Liability)', 'Insurance (Breakdown)']) await driver.sees(name);
  }
});

test('a gap stays in the history, with its year, once the late renewal is saved', async ({ fleet, open }) => {
  const { id } = await fleet.document({ expiresOn: day(-4) });
  const gap = new RegExp(`No cover \\d[^–]*–\\d+ \\w+ ${day(-1).slice(0, 4)}`);
  const manager = await open(fleet.manager);
  await manager.goTo(`/documents/${id}`);
  await manager.tap('Renew');
  await manager.sees(gap);
  await manager.save({ Number: 'P2' }, 'Renew');
  await manager.tap('Open the renewal');
  await manager.sees('Earlier records');
  await manager.sees(gap);
});

test('an open request stops warning as soon as the insurance is renewed', async ({ fleet, open }) => {
  const [insurance, { id }] = [await fleet.document(), await fleet.request()];
  await fleet.admin.api(`/service-requests/${id}/schedule`, { slotAt: `${day(25)}T09:00` });
  const driver = await open(fleet.d1);
  await driver.goTo(`/service-requests/${id}`);
  await driver.sees('Insurance runs out');
  await fleet.admin.api(`/documents/${insurance.id}/renew`, { number: 'P2', issuedOn: day(20), expiresOn: day(384) });
  await driver.lacks('Insurance runs out');
});
