import { reminderEndpoints } from '@corporate-car/domain/reminders';
import { day, launch, newFleet, SERVER_URL } from './support/phone';

const leftOnDevice = () => ({ reminders: device.scheduled, values: [...device.values.keys()] });
const NOTHING = { reminders: [], values: ['server'] };

async function driverWithReminders() {
  const { d1: driver, document } = await newFleet();
  for (const offset of [40, 41, 42, 43, 44]) await document({ type: 'other', title: 'Permit', expiresOn: day(offset) });
  return { driver, coming: await driver.api(reminderEndpoints.coming.path) };
}

test('signing out while reminders are being scheduled leaves none of them', async () => {
  const { driver, coming } = await driverWithReminders();
  const { startSession, signOut } = require('../src/store/account');
  await startSession(SERVER_URL, driver.session);
  await Promise.all([require('../src/offline/notices').scheduleReminders(coming.items), signOut()]);
  expect(leftOnDevice()).toEqual(NOTHING);
});

test('answers that reach the screen during sign-out are not kept', async () => {
  const { driver, coming } = await driverWithReminders();
  const app = await launch(driver);
  await app.waitFor(() => expect(device.scheduled).toHaveLength(15));

  const { api } = require('../src/api/api');
  const { act } = require('@testing-library/react-native/pure');
  const lateAnswers = api.util.upsertQueryEntries([
    { endpointName: 'read', arg: reminderEndpoints.coming.path, value: coming },
    { endpointName: 'read', arg: '/me', value: { ...driver.session.user, displayName: 'Renamed' } },
  ]);
  device.whileDismissing = jest.fn(() =>
    act(async () => {
      require('../src/store/store').store.dispatch(lateAnswers);
      await new Promise(requestAnimationFrame);
    }),
  );
  await require('../src/store/account').signOut();
  await app.sees('Sign in');
  expect(device.whileDismissing).toHaveBeenCalled();
  expect(leftOnDevice()).toEqual(NOTHING);
});
