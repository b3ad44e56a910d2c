import savedQueue from './fixtures/queue-1.0.0.json';
import { day, kill, launch, newFleet, noSignal, PICTURE, SERVER_URL, signalBack } from './support/phone';

const stored = (prefix) => [...device.values.keys(), ...device.files.keys()].filter((key) => key.includes(prefix));
const cached = (app, url) => app.waitFor(() => expect([...device.values.values()].join()).toContain(url));

test('two messages and an accident with a photo, written offline, each arrive once after the app is killed', async () => {
  const { admin, d1: driver } = await newFleet();
  let app = await launch(driver);
  await cached(app, '"/home"');
  noSignal();
  // The disk has no room until the cache gives way.
  device.isFull = (key) => key.startsWith('cache:') || (key.startsWith('queue:') && stored('cache:').length > 0);
  await app.tap('Chat');
  for (const text of ['One', 'Two']) {
    await app.type('Write a message', text);
    await app.tap('Send');
    await app.sees(text);
  }
  device.files.set('file:///cache/picked.jpg', PICTURE);
  for (const name of ['Home', 'Report accident', 'Gallery']) await app.tap(name);
  await app.screen.findByLabelText('Photo 1');
  await app.type('Description', 'Hit a post');
  await app.tap('Send report');
  await app.sees('Accident: not sent');

  await kill();
  device.files.delete('file:///cache/picked.jpg');
  signalBack();
  app = await launch();
  await app.waitFor(() => expect(stored('queue')).toEqual([]));
  expect((await admin.api(`/threads/${driver.id}/messages`)).items).toMatchObject([{ text: 'Two' }, { text: 'One' }]);
  expect((await admin.api('/incidents')).items).toMatchObject([{ photoPaths: [expect.any(String)] }]);
});

test('a queue saved by release 1.0.0 is sent whole', async () => {
  const { admin, d1: driver, vehicleId } = await newFleet();
  const { id } = await driver.api('/service-requests', {
    vehicleId,
    type: 'repair',
    description: 'Sent earlier',
    odometerKm: 45_000,
    preferredDate: day(1),
  });
  const names = { SERVER: SERVER_URL, USER: driver.id, VEHICLE: vehicleId, REQUEST: id };
  const { values, files } = JSON.parse(
    JSON.stringify(savedQueue).replace(/SERVER|USER|VEHICLE|REQUEST/g, (name) => names[name]),
  );
  for (const [key, item] of Object.entries(values)) device.values.set(key, JSON.stringify(item));
  for (const file of files) device.files.set(file, PICTURE);

  await (await launch(driver)).waitFor(() => expect(stored('queue')).toEqual([]));
  const photoPaths = [expect.any(String)];
  expect((await admin.api('/service-requests')).items).toMatchObject([
    { description: 'Oil change', photoPaths },
    { photoPaths },
  ]);
  expect((await admin.api(`/service-requests/${id}`)).timeline[1].text).toBe('Keys at reception');
  expect((await admin.api('/incidents')).items).toMatchObject([
    { injuries: true, lat: 52.52, occurredAt: '2027-01-07T00:00:00.004Z' },
  ]);
  expect((await admin.api(`/threads/${driver.id}/messages`)).items).toMatchObject([
    { text: 'Hello', photoPath: photoPaths[0], writtenAt: '2027-01-07T00:00:00.005Z' },
  ]);
});

test('the glovebox opens from a cold start with no signal and a dead token, and its scans go when the car does', async () => {
  const { admin, d1: driver, vehicleId, document } = await newFleet();
  await require('../src/store/account').startSession(SERVER_URL, admin.session);
  device.files.set('file:///cache/scan.png', PICTURE);
  await admin.api(
    `/documents/${(await document({ expiresOn: day(90) })).id}`,
    { scanPath: await require('../src/api/http').upload('file:///cache/scan.png') },
    'PATCH',
  );
  await kill();

  let app = await launch(driver);
  await cached(app, '"/glovebox"');
  await cached(app, '"/home"');
  await app.waitFor(() => expect(stored('document/scans/')).toHaveLength(1));
  await kill();
  noSignal();
  device.secrets.set('tokens', JSON.stringify({ ...JSON.parse(device.secrets.get('tokens')), accessToken: 'expired' }));
  app = await launch();
  await app.tap('Glovebox');
  expect([(await app.screen.findByLabelText('Insurance scan')).props.source]).toEqual(stored('document/scans/'));

  await admin.api(`/vehicles/${vehicleId}`, { driverIds: [] }, 'PATCH');
  signalBack();
  await app.sees('Nothing in the glovebox');
  await app.waitFor(() => expect(stored('document/scans/')).toEqual([]));
});
