import { DESK, expect, photoFile, test } from './support/app';
import { day, newFleet } from './support/fleet';
import { PASSWORD } from './support/member';

test('checks 1 to 5: from a fresh install to a completed visit and an expiry reminder', async ({
  ownServer: server,
  open,
}) => {
  const [manager, driver] = [await open({ server }, DESK), await open({ server })];

  await test.step('1: a new company adds a vehicle, and its counters show 0', async () => {
    await manager.page.goto(server.printedAddress);
    await manager.save(
      {
        'Company name': 'Test fleet',
        Currency: 'EUR',
        'Your name': 'Admin',
        'E-mail': 'admin@example.com',
        Password: PASSWORD,
      },
      'Create company',
    );
    await manager.tap('Add your first vehicle');
    await manager.save({ Plate: 'ab-123-c', Make: 'Skoda', Model: 'Octavia', Year: 2024, 'Odometer (km)': 45_000 });
    await manager.sees('Needs attention');
    for (const counter of ['New requests', 'Open incidents', 'Unpaid fines', 'Expiring documents', 'Unanswered chats'])
      await expect(manager.button(`0 ${counter}`)).toBeVisible();
    await manager.menu('Vehicles');
    await manager.sees('AB 123 C');
  });

  await test.step('a driver joins by link, and is given the car', async () => {
    await manager.menu('Members');
    await manager.tap('Invite');
    await manager.save({ 'E-mail': 'driver@example.com' }, 'Create invite');
    await driver.page.goto(await manager.screen.getByTestId('link').textContent());
    await driver.save({ 'Your name': 'Driver One', Password: PASSWORD }, 'Join');
    await driver.sees('No vehicle assigned — contact your manager');
    await manager.menu('Vehicles');
    await manager.tap(/AB 123 C/);
    await manager.tap('Edit');
    await manager.pick('Drivers', 'Driver One');
    await manager.answer('Done (1)');
    await manager.tap('Save');
    await driver.sees('AB 123 C');
  });

  await test.step('2: a request with two photos raises the manager’s counter, with a push and no reload', async () => {
    await manager.menu('Home');
    await driver.tap('Request service');
    await driver.attach('Gallery', photoFile(), photoFile());
    await driver.save({ Description: 'Oil change is due' }, 'Send request');
    await manager.toast('New maintenance request: AB 123 C');
    await manager.tap('1 New requests');
    await manager.tap(/#1 Oil change/);
    await expect(manager.screen.getByAltText(/^Photo/)).toHaveCount(2);
  });

  await test.step('3: a slot yesterday is rejected', async () => {
    await manager.tap('Book visit');
    await manager.save({ 'Workshop name': 'Garage', 'Slot: date': day(-1), 'Slot: time': '09:00' }, 'Book visit');
    await manager.sees('future time');
    await manager.save({ 'Slot: date': day(3) }, 'Book visit');
    await driver.sees('Next, the car goes to Garage');
  });

  await test.step('4: done for 12,500 appears in History, and in its total', async () => {
    await manager.tap('Mark done');
    await manager.save({ 'Cost (EUR)': '125,00' }, 'Mark done');
    await manager.sees('Done for €125.00');
    await manager.menu('History');
    await expect(manager.screen.getByTestId('total')).toHaveText('€125.00');
    await expect(manager.button(/€125.00 #1 Oil change/)).toBeVisible();
  });

  await test.step('5: an expiry moved to seven days reminds the driver exactly once', async () => {
    await manager.menu('Documents');
    await manager.tap('Add document');
    await manager.pick('Vehicle', 'AB 123 C');
    await manager.save({ Number: 'P1', 'Issue date': day(-300), 'Expiry date': day(40) });
    await manager.tap(/AB 123 C Valid/);
    await manager.tap(/^Insurance/);
    await manager.tap('Edit');
    await manager.save({ 'Expiry date': day(7) });
    await manager.sees('Expires in 7 days');
    await manager.goTo('/documents/settings');
    await manager.tap('Run reminders now');
    await manager.toast(/reminders sent|Nothing was due/);
    await manager.tap('Run reminders now');
    await manager.toast('Nothing was due');
    await driver.goTo('/notifications');
    await expect(driver.button(/Insurance expiring/)).toHaveCount(1);
    await driver.tap(/Insurance expiring/);
    await expect(driver.screen.getByText('Expiring', { exact: true })).toBeVisible();
  });

  await test.step('everything is there after a restart', async () => {
    await server.stop();
    await server.start();
    const again = await open({ server, email: 'driver@example.com' });
    await again.sees('expires in 7 days');
    await again.tap('History');
    await again.tap(/€125.00/);
    await expect(again.screen.getByAltText(/^Photo/)).toHaveCount(2);
  });
});

test('check 6: a fine shows its discount until the date has passed', async ({ ownServer: server, open }) => {
  const { d1, fine } = await newFleet(server);
  await fine({ discountedMinor: 2500, discountUntil: day(1) });
  const driver = await open(d1);
  await driver.tap('1 unpaid fine');
  await expect(driver.button(/^€25.00/)).toBeVisible();
  await server.stop();
  await server.start(2);
  await expect(driver.button(/^€50.00/)).toBeVisible({ timeout: 60_000 });
});

test('check 7: a fine marked paid with a receipt is pending until the manager confirms', async ({ fleet, open }) => {
  const [manager, driver] = [await open(fleet.manager, DESK), await open(fleet.d1)];
  await manager.menu('Fines');
  await manager.tap('Add fine');
  await manager.pick('Vehicle', 'AB 123 C');
  await manager.pick('Driver on duty', 'Driver One');
  await manager.save({ Reference: 'F1', Violation: 'Speeding', 'Amount (EUR)': 50, 'Due date': day(20) });
  await driver.tap('1 unpaid fine');
  await driver.tap(/Speeding/);
  await driver.tap('Mark paid');
  await driver.attach('Gallery', photoFile());
  await driver.tap('Mark paid');
  await driver.sees('Pending confirmation');
  await manager.tap(/Pending confirmation/);
  await expect(manager.screen.getByAltText('Receipt')).toBeVisible();
  await manager.tap('Confirm payment');
  await expect(driver.screen.getByText('Paid', { exact: true }).first()).toBeVisible();
});

test('check 8: two messages written offline reach the manager once, in order', async ({ fleet, open }) => {
  const [manager, driver] = [await open(fleet.manager, DESK), await open(fleet.d1)];
  await driver.menu('Chat');
  await driver.setOffline(true);
  for (const text of ['First', 'Second']) {
    await driver.save({ 'Write a message': text }, 'Send');
    await expect(driver.field('Write a message')).toHaveValue('');
  }
  await driver.sees('2 items waiting');
  await driver.setOffline(false);
  await manager.tap('1 Unanswered chats');
  await manager.tap(/2 unread/);
  await manager.save({ 'Write a message': 'Answer' }, 'Send');
  for (const app of [manager, driver])
    await expect(app.screen.getByTestId('bubble')).toHaveText(['Answer', 'Second', 'First']);
});

test('check 9: an accident with location denied is saved without coordinates, and alerts every manager', async ({
  fleet,
  open,
}) => {
  const [driver, ...managers] = [await open(fleet.d1), await open(fleet.manager, DESK), await open(fleet.admin)];
  await driver.tap('Report accident');
  await driver.sees(/Call 112.*No GPS position/);
  await driver.save({ Description: 'Rear-ended at the lights', Location: 'Ring road' }, 'Send report');
  await Promise.all(managers.map((manager) => manager.toast('Accident: AB 123 C')));
  await driver.sees('Call manager');
  expect((await fleet.admin.api('/incidents')).items).toMatchObject([
    { lat: null, lng: null, locationText: 'Ring road' },
  ]);

  await managers[0].menu('Fines');
  await managers[1].sees('Accident: AB 123 C');
  await managers[0].tap('Acknowledge');
  await managers[1].lacks('Accident: AB 123 C');
  await driver.sees('Acknowledged');
});

test('check 10: the manager sees who has acknowledged a required policy', async ({ fleet, open }) => {
  const [manager, driver] = [await open(fleet.manager, DESK), await open(fleet.d1)];
  await manager.menu('Policies');
  await manager.tap('Write a policy');
  await manager.field('Required reading').click();
  await manager.save(
    {
      Title: 'Winter tyres',
      Text: 'From **October**. ![logo](https://example.com/logo.png) <img src=x onerror=alert(1)>',
    },
    'Save draft',
  );
  await manager.tap('Publish');
  await manager.tap('Who has read it');
  await driver.tap(/Winter tyres/);
  await driver.tap(/Please read/);
  await driver.sees('From October.');
  await driver.tap('I have read');
  await expect(manager.button(/Driver One.*Acknowledged/)).toBeVisible();
  await manager.choose('Have not');
  await manager.sees('Driver Two');
});

test('check 11: a second driver is denied the first driver’s fine by its link', async ({ fleet, server, open }) => {
  const app = await open({ server });
  await app.goTo(`/fines/${(await fleet.fine()).id}`);
  await app.signIn(fleet.d2);
  await app.sees('Access denied');
  await app.lacks('Speeding');
});

test('check 12: a request for data deletion is received and confirmed on screen', async ({ fleet, open }) => {
  const [admin, driver] = [await open(fleet.admin, DESK), await open(fleet.d1)];
  await driver.tap('Profile');
  await driver.tap('Request data deletion');
  await driver.answer('Delete my data');
  await driver.sees(/Data deletion requested.*Received/);

  await admin.menu('Members');
  await admin.tap('Deletion requests');
  for (const name of [/^Driver One/, 'Erase now']) await admin.tap(name);
  await admin.answer('Erase for good');
  await admin.sees('Deleted user');
  await expect(driver.button('Sign in')).toBeVisible();
});
