import { day, kill, launch, newFleet } from './support/phone';

const scheduledFor = () =>
  device.scheduled.map(({ trigger }) => trigger.date.toLocaleString('sv', { timeZone: 'Europe/Berlin' }));
const mornings = (...offsets) => offsets.map((offset) => `${day(offset)} 08:00:00`);
const accidentIn = (vehicleId) => ({ vehicleId, kind: 'accident', description: 'Hit a post' });

async function runInBackground() {
  await kill();
  require('../App');
  expect(await device.tasks[device.registeredTask]()).toBe(1);
  return device.shown.map(({ content }) => content.title);
}

test('each sync replaces the phone’s own reminders, a tap on one opens its record, and sign-out clears them', async () => {
  const { admin, d1: driver, document } = await newFleet();
  const { id } = await document({ expiresOn: day(40) });
  let app = await launch(driver);
  await app.waitFor(() => expect(scheduledFor()).toEqual(mornings(10, 33, 40)));
  await admin.api(`/documents/${id}`, { expiresOn: day(50) }, 'PATCH');
  await app.waitFor(() => expect(scheduledFor()).toEqual(mornings(20, 43, 50)));

  device.launchedBy = { notification: { request: device.scheduled[0] } };
  await kill();
  app = await launch();
  await app.sees('P1');
  for (const name of ['Back', 'Profile', 'Sign out']) await app.tap(name);
  await app.sees('Sign in');
  expect([device.scheduled, [...device.secrets], [...device.values.keys()]]).toEqual([[], [], ['server']]);
});

test('with notifications denied, an accident push still shows in the app and fills its list', async () => {
  device.mayNotify = false;
  const { admin, d1: driver, vehicleId, document } = await newFleet();
  await document({ expiresOn: day(40) });
  const app = await launch(admin);
  await app.waitFor(() => expect(device.values.has('notices:seen')).toBe(true));
  await driver.api('/incidents', accidentIn(vehicleId));
  await app.sees('Driver One: Hit a post');
  await app.tap('Alerts, 1');
  await app.sees(/Unread/);
  expect([device.scheduled, device.shown]).toEqual([[], []]);
});

test('the background fetch shows each new notice once, a group as one, and none that the phone has shown itself', async () => {
  const { admin, d1: driver, vehicleId, document } = await newFleet();
  const app = await launch(admin);
  await app.waitFor(() => expect(device.values.has('notices:seen')).toBe(true));
  await kill();

  await Promise.all([
    document({ expiresOn: day(3) }),
    document({ expiresOn: day(4) }),
    driver.api('/incidents', accidentIn(vehicleId)),
  ]);
  await admin.api('/jobs/reminders', {});
  expect((await runInBackground()).sort()).toEqual(['Accident: AB 123 C', 'Documents need renewing']);

  const { id } = await document({ expiresOn: day(7) });
  device.values.set(
    'notices:scheduled',
    JSON.stringify([{ at: new Date(Date.now() - 1000), keys: [`document:${id}:${day(7)}:7`] }]),
  );
  await admin.api('/jobs/reminders', {});
  expect(await runInBackground()).toHaveLength(2);
});

test('an accident is announced however many notices have followed it, and nothing from before the last look is', async () => {
  const { admin, d1: driver, vehicleId } = await newFleet();
  const write = (text) => driver.api(`/threads/${driver.id}/messages`, { text });
  await write('Old');
  const withdrawn = await write('Deleted');
  const app = await launch(admin);
  await app.waitFor(() => expect(device.values.has('notices:position')).toBe(true));
  await kill();
  // As if every notice of the last look had been withdrawn since.
  await driver.api(`/threads/${driver.id}/messages/${withdrawn.id}`, undefined, 'DELETE');
  device.values.set('notices:seen', '["gone"]');

  await driver.api('/incidents', accidentIn(vehicleId));
  for (let count = 0; count < 35; count += 1) await write('More');
  expect(await runInBackground()).toEqual([...Array(35).fill('Message from Driver One'), 'Accident: AB 123 C']);
});
