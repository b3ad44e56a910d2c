import { DESK, expect, photoFile, test } from './support/app';
import { controlNetwork, pathOf, savedOnDevice } from './support/network';

/** The first page of a list of 161 vehicles, the last of them "Z 259". */
async function longList({ fleet, open }) {
  for (let n = 100; n < 260; n += 1)
    await fleet.admin.api('/vehicles', { plate: `Z ${n}`, make: 'VW', model: 'Golf', year: 2024, odometerKm: 1 });
  const app = await open(fleet.manager, DESK);
  await app.menu('Vehicles');
  await app.sees('Z 100');
  await app.page.mouse.move(700, 500);
  const scrollTo = (text) =>
    expect(async () => {
      await app.page.mouse.wheel(0, 500);
      expect(await app.screen.textContent()).toContain(text);
    }).toPass({ intervals: [100], timeout: 20_000 });
  return { app, scrollTo };
}

test('a long list mounts only the rows near the window', async ({ fleet, open }) => {
  const { app, scrollTo } = await longList({ fleet, open });
  await scrollTo('Z 259');
  expect(await app.screen.getByTestId('row').count()).toBeLessThan(60);
});

test('a list that reaches its end during a refetch, or whose next page fails, still goes on', async ({
  fleet,
  server,
  open,
}) => {
  const { app, scrollTo } = await longList({ fleet, open });
  const held = [];
  await app.page.route(`${server.url}/vehicles`, (route) => held.push(route), { times: 1 });
  // A change to the last vehicle, so that the first page comes back just as it was.
  const [last] = (await fleet.admin.api('/vehicles?q=Z259')).items;
  await fleet.admin.api(`/vehicles/${last.id}`, { year: 2025 }, 'PATCH');
  await expect.poll(() => held.length).toBe(1);
  await scrollTo('Z 148');
  await app.page.route(/\/vehicles\?cursor/, (route) => route.abort(), { times: 1 });
  await held[0].continue();
  await app.tap('Try again');
  await scrollTo('Z 259');
});

test('a screen that was seen before draws at a new start while the server is still silent', async ({ fleet, open }) => {
  await fleet.request();
  const app = await open(fleet.d1);
  await app.menu('Service');
  await app.sees(/Open.*Brakes squeal/);
  await savedOnDevice(app, ['/service-requests?open=true']);
  const network = await controlNetwork(app);
  await network('slow');
  await app.page.reload();
  await app.sees(/Open.*Brakes squeal/);
  await app.lacks('Offline');
});

test('an event fetches again only what it touches', async ({ fleet, open }) => {
  const manager = await open(fleet.manager, DESK);
  for (const [tab, text] of [
    ['Service', 'No open requests'],
    ['Documents', 'AB 123 C'],
    ['Fines', 'No fines'],
  ])
    await manager.menu(tab).then(() => manager.sees(text));
  await fleet.fine();
  await manager.sees('Speeding');
  const fetched = new Set();
  manager.page.on('request', (request) => fetched.add(new URL(request.url()).pathname));
  await fleet.fine({ externalRef: 'F2', violation: 'Parking' });
  await manager.sees('Parking');
  expect([...fetched].sort()).toEqual(['/fines', '/home']);
});

test('a photo is fetched as a thumbnail, and in full only once it is opened', async ({ fleet, open }) => {
  const [driver, manager] = [await open(fleet.d1), await open(fleet.manager, DESK)];
  const sizes = new Set();
  manager.page.on('request', (request) => {
    if (pathOf(request).startsWith('/media/')) sizes.add(new URL(request.url()).searchParams.get('size'));
  });
  await driver.tap('Request service');
  await driver.attach('Gallery', photoFile());
  await driver.save({ Description: 'Scratch on the door' }, 'Send request');
  await manager.menu('Service');
  await manager.tap(/Scratch on the door/);
  await expect(manager.screen.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 320);
  expect([...sizes]).toEqual(['thumb']);
  await manager.tap('Open Photo 1');
  await expect.poll(() => [...sizes]).toEqual(['thumb', 'full']);
});
