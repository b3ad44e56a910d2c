import { anotherTab, expect, photoFile, test } from './support/app';
import { day, newFleet } from './support/fleet';
import { inspect } from './support/inspect';
import { isApi, savedOnDevice } from './support/network';

const stored = (member, list) => expect.poll(async () => (await member.api(list)).items, { timeout: 60_000 });

test('a request written offline arrives once with its photos, though the app restarts and a reply is lost', async ({
  fleet,
  server,
  open,
}) => {
  const driver = await open(fleet.d1);
  await driver.tap('Request service');
  await driver.setOffline(true);
  await driver.attach('Gallery', photoFile(), photoFile());
  await driver.save({ Description: 'Written in a tunnel' }, 'Send request');
  await driver.sees(/Waiting.*Written in a tunnel/);

  await driver.page.route(`${server.url}/service-requests`, (route) => route.fetch().then(() => route.abort()));
  await driver.setOffline(false);
  await stored(fleet.manager, '/service-requests').toMatchObject([{ photoPaths: [] }]);
  await driver.page.reload();
  await driver.sees('Waiting');
  await driver.page.unrouteAll({ behavior: 'ignoreErrors' });
  await stored(fleet.manager, '/service-requests').toMatchObject([
    { photoPaths: [expect.any(String), expect.any(String)] },
  ]);
  await stored(fleet.manager, '/notifications').toHaveLength(1);
  await driver.goTo('/outbox');
  await driver.sees('Everything has been sent');
});

test('an unsent accident says so, and stays its author’s alone when someone else signs in', async ({ fleet, open }) => {
  const app = await open(fleet.d1);
  await app.tap('Report accident');
  await app.page.route(isApi, (route) => route.abort());
  await app.tap('Camera');
  await expect(app.page.getByRole('dialog')).toContainText('The camera is not available');
  await inspect(app, 'no camera');
  await app.answer('Close');
  await app.attach('Gallery', photoFile());
  await app.save({ Description: 'Hit a post' }, 'Send report');
  await app.sees(/Accident: not sent.*Call manager · \+49\s30\s23125\s100/);
  await inspect(app, 'unsent accident');
  await app.goTo('/profile');
  await app.tap('Sign out');
  await app.answer('Keep and sign out');
  await expect(app.button('Sign in')).toBeVisible();
  expect(
    await app.page.evaluate(() =>
      Object.keys(localStorage)
        .map((key) => key.split(':')[0])
        .sort(),
    ),
  ).toEqual(['queue', 'server']);

  await app.page.unrouteAll();
  await app.signIn(fleet.d2);
  await app.goTo('/outbox');
  await app.sees('Everything has been sent');
  await app.goTo('/profile');
  await app.tap('Sign out');
  await stored(fleet.manager, '/incidents').toEqual([]);
  await app.signIn(fleet.d1);
  await stored(fleet.manager, '/incidents').toMatchObject([
    { driverId: fleet.d1.id, photoPaths: [expect.any(String)] },
  ]);
});

test('a refused item stays with its message, and can be edited and sent', async ({ fleet, open }) => {
  const assign = (driverIds) => fleet.manager.api(`/vehicles/${fleet.vehicleId}`, { driverIds }, 'PATCH');
  const driver = await open(fleet.d1);
  await driver.tap('Request service');
  await driver.setOffline(true);
  await driver.attach('Gallery', photoFile());
  await driver.save({ Description: 'Wipers smear' }, 'Send request');
  await driver.sees('Waiting');
  await assign([]);
  await driver.setOffline(false);
  await driver.sees(/Failed.*Access denied/);
  await inspect(driver, 'refused item');
  await driver.tap('Review');
  await expect(driver.button('Review')).toBeHidden();
  await inspect(driver, 'refused item in the outbox');
  await assign([fleet.d1.id]);
  await driver.tap('Edit');
  await driver.tap('Send request');
  await stored(fleet.manager, '/service-requests').toMatchObject([
    { description: 'Wipers smear', photoPaths: [expect.any(String)] },
  ]);
  await driver.lacks('not sent');
});

test('a payment needs a connection, keeps its receipt, and offers a retry', async ({ fleet, open }) => {
  const driver = await open(fleet.d1);
  await driver.goTo(`/fines/${(await fleet.fine()).id}/mark-paid`);
  await driver.attach('Gallery', photoFile());
  await driver.setOffline(true);
  await driver.tap('Mark paid');
  await driver.sees('No connection to the server');
  await driver.setOffline(false);
  await driver.tap('Retry');
  await stored(fleet.manager, '/fines').toMatchObject([{ status: 'pending_confirmation' }]);
});

test('two tabs outlive a server restart and their token, and each shows new messages once by itself', async ({
  ownServer: server,
  open,
}) => {
  const fleet = await newFleet(server);
  const first = await open(fleet.d1);
  const tabs = [first, await anotherTab(first)];
  for (const tab of tabs) await tab.goTo('/threads').then(() => tab.sees('No messages yet'));
  for (const [shift, expected] of [
    [1, ['1']],
    [2, ['2', '1']],
  ]) {
    await server.stop();
    await server.start(shift);
    await (
      await server.member('/auth/login', { email: fleet.manager.email })
    ).api(`/threads/${fleet.d1.id}/messages`, { text: String(shift) });
    for (const tab of tabs) await expect(tab.screen.getByTestId('bubble')).toHaveText(expected, { timeout: 60_000 });
  }
});

test('sign-in tells a wrong password from no connection', async ({ fleet, server, open }) => {
  const app = await open({ server });
  await app.save({ 'E-mail': fleet.d1.email, Password: 'not the password' }, 'Sign in');
  await app.sees('Wrong e-mail or password');
  await app.setOffline(true);
  await app.tap('Sign in');
  await app.sees('No connection to the server');
});

test('a visit that moves while its driver is on Home, and a required policy, open without a signal', async ({
  fleet,
  open,
}) => {
  const { manager } = fleet;
  const workshop = await manager.api('/workshops', {
    name: 'Garage',
    address: '1 Dock Road',
    phone: '+49 30 23125 200',
  });
  const visit = `/service-requests/${(await fleet.request()).id}`;
  const book = (time) => manager.api(`${visit}/schedule`, { slotAt: `${day(3)}T${time}`, workshopId: workshop.id });
  await book('09:10');
  const rule = { kind: 'rule', title: 'Winter', bodyMd: 'Carry snow chains', requiresAck: true };
  const policy = `/policies/${(await manager.api('/policies', rule)).id}`;
  await manager.api(`${policy}/publish`, {});

  const driver = await open(fleet.d1);
  await savedOnDevice(driver, [visit, policy]);
  const fetchedAgain = driver.page.waitForResponse((response) => response.url().endsWith(visit));
  await book('11:20');
  await fetchedAgain;
  await driver.page.waitForFunction(() => Object.values(localStorage).join().includes('"kind":"moved"'));
  await driver.page.route(isApi, (route) => route.abort());
  await driver.goTo(visit);
  await driver.sees(/goes to Garage on .*11:20.*1 Dock Road.*Call workshop/);
  await driver.goTo(policy);
  await driver.sees('Carry snow chains');
});
