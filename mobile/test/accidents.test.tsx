import { launch, newFleet, noSignal, PICTURE } from './support/phone';

const fixAt = (latitude, longitude) => ({ coords: { latitude, longitude } });

function later() {
  const held = {};
  held.promise = new Promise((resolve) => (held.resolve = resolve));
  return held;
}

async function sendAccident(app) {
  await app.type('Description', 'Hit a post');
  await app.tap('Send report');
}

test('the report keeps trying for a position, starting from a recent one', async () => {
  const { admin, d1: driver } = await newFleet();
  const slowFix = later();
  const tries = [() => Promise.reject(new Error('No fix')), () => slowFix.promise];
  device.gps = { recent: fixAt(52.5, 13.4), fix: () => tries.shift()() };
  const app = await launch(driver);
  await app.tap('Report accident');
  await app.sees('GPS: 52.50000, 13.40000');
  setTimeout(() => slowFix.resolve(fixAt(52.52, 13.405)), 7000);
  await app.sees('GPS: 52.52000, 13.40500');
  await sendAccident(app);
  await app.sees('Waiting for a manager');
  expect((await admin.api('/incidents')).items).toMatchObject([{ lat: 52.52, lng: 13.405 }]);
});

test('a report does not wait for a position, and offline offers a text message that is written already', async () => {
  const { admin, d1: driver } = await newFleet();
  await admin.api('/company', { dutyNumber: '+49 30 23125 999' }, 'PATCH');
  device.gps = { fix: () => new Promise(() => {}) };
  const app = await launch(driver);
  await app.waitFor(() => expect(device.values.get('account')).toContain('23125 999'));
  await app.tap('Report accident');
  await app.sees(/Looking for your position/);
  noSignal();
  await app.type('Location', 'Ring road');
  await sendAccident(app);
  await app.tap('Text duty number');
  expect(decodeURIComponent(device.opened)).toMatch(
    /^sms:\+493023125999\?&body=Accident: AB 123 C\nDriver One, .+ \d\d:\d\d\nRing road\nHit a post$/,
  );
  await app.tap('Call duty number');
  expect(device.opened).toBe('tel:+493023125999');
});

test('a message that is sent while its photo is being prepared waits for it, visibly', async () => {
  const { admin, d1: driver } = await newFleet();
  const decoding = later();
  device.whileDecoding = decoding.promise;
  device.files.set('file:///cache/picked.jpg', PICTURE);
  const app = await launch(driver);
  for (const name of ['Chat', 'Add a photo', 'Gallery']) await app.tap(name);
  await app.sees('Preparing the photo…');
  await app.type('Write a message', 'Look');
  await app.tap('Send');
  await app.screen.findByRole('button', { name: 'Send', busy: true });
  decoding.resolve();
  await app.screen.findByLabelText('Delete message');
  expect((await admin.api(`/threads/${driver.id}/messages`)).items).toMatchObject([
    { text: 'Look', photoPath: expect.any(String) },
  ]);
});
