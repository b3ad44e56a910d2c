import { Platform } from 'react-native';
import { day, kill, launch, newFleet, PASSWORD, SERVER_URL } from './support/phone';

test('a member types the server’s address, signs in, and is still signed in after a relaunch', async () => {
  const { d1: driver } = await newFleet();
  const app = await launch();
  await app.type('E-mail', driver.email);
  await app.type('Password', PASSWORD);
  await app.tap('Sign in');
  await app.sees(/Enter the server’s address/);
  await app.type('Server address', SERVER_URL);
  await app.tap('Sign in');
  await app.sees('AB 123 C');
  expect([...device.values.values()].join()).not.toContain(JSON.parse(device.secrets.get('tokens')).refreshToken);
  await kill();
  await (await launch()).sees('AB 123 C');
});

test('an invite link brings its server and code along', async () => {
  const { admin } = await newFleet();
  const { inviteCode } = await admin.api('/members', { email: `new.${admin.email}`, role: 'driver' });
  device.link = `corporatecar://sign-in?invite=${inviteCode}&server=${encodeURIComponent(SERVER_URL)}`;
  const app = await launch();
  await app.type('Your name', 'Newcomer');
  await app.type('Password', PASSWORD);
  await app.tap('Join');
  await app.sees(/No vehicle assigned/);
});

test('a request starts with the car and its odometer, and takes its date from the phone’s own picker', async () => {
  const { admin, d1: driver } = await newFleet();
  const app = await launch(driver);
  const chosen = new Date(`${day(5)}T23:30`);
  await app.tap('Request service');
  await app.tap('Preferred date');
  if (Platform.OS === 'android') device.dateDialog.onValueChange({}, chosen);
  else {
    app.fireEvent(app.screen.getByTestId('picker'), 'valueChange', {}, chosen);
    await app.tap('Done');
  }
  await app.type('Description', 'Oil');
  await app.tap('Send request');
  await app.sees('Use at least 5 characters.');
  await app.type('Description', 'Oil change');
  await app.tap('Send request');
  await app.sees('Next, a manager books a visit.');
  expect((await admin.api('/service-requests')).items).toMatchObject([{ odometerKm: 45_000, preferredDate: day(5) }]);
});

test('a fine’s payment page opens inside the app', async () => {
  const { d1: driver, fine } = await newFleet();
  const paymentUrl = 'https://example.com/pay';
  await fine({ paymentUrl });
  const app = await launch(driver);
  for (const name of ['1 unpaid fine', /Speeding/, 'Open payment page']) await app.tap(name);
  expect(app.screen.UNSAFE_getByType('WebView').props.source).toEqual({ uri: paymentUrl });
});

test('every module that a manager has opens on a phone', async () => {
  const app = await launch((await newFleet()).admin);
  const modules = {
    Agenda: 'No visits on this day',
    Vehicles: 'AB 123 C',
    Maintenance: 'No maintenance plans',
    Workshops: 'No workshops yet',
    Fines: 'No fines',
    Incidents: 'Nothing reported',
    History: 'No costs yet',
    Policies: 'No policies yet',
    Members: 'Driver',
    Support: 'No tickets',
    Company: 'Emergency number',
    Profile: 'Sign out',
  };
  for (const [name, words] of Object.entries(modules)) {
    await app.tap(name);
    await app.sees(words);
    await app.tap('Back');
  }
  for (const [name, words] of Object.entries({
    Service: 'No open requests',
    Documents: 'None on file',
    Chat: 'No messages yet',
    Alerts: 'No notifications',
  })) {
    await app.tap(name);
    await app.sees(words);
  }
});
