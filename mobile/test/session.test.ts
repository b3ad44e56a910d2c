import { accountEndpoints } from '@corporate-car/domain/accounts';
import { parseServerAddress } from '../src/api/serverAddress';
import { newFleet, SERVER_URL, signalBack } from './support/phone';

async function withExpiredToken() {
  const fleet = await newFleet();
  const { startSession, currentAccount } = require('../src/store/account');
  await startSession(SERVER_URL, { ...fleet.d1.session, accessToken: 'expired' });
  return { ...fleet, currentAccount, me: () => require('../src/api/http').call(accountEndpoints.me) };
}

test('five 401s at once make one refresh and five successes', async () => {
  const { me, d1: driver } = await withExpiredToken();
  expect(await Promise.all([me(), me(), me(), me(), me()])).toMatchObject(Array(5).fill({ id: driver.id }));
  expect(device.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test('a refresh that times out, or a keychain that cannot be read, signs nobody out', async () => {
  const { me, d1: driver } = await withExpiredToken();
  device.network = (request, send) => (request.path === '/auth/refresh' ? request.ontimeout() : send());
  await expect(me()).rejects.toMatchObject({ code: 'offline' });
  signalBack();
  device.locked = true;
  await expect(me()).rejects.toThrow('Locked');
  device.locked = false;
  expect((await me()).id).toBe(driver.id);
});

test('a refused refresh does', async () => {
  const { me, admin, d1: driver, currentAccount } = await withExpiredToken();
  await admin.api(`/members/${driver.id}`, undefined, 'DELETE');
  await expect(me()).rejects.toMatchObject({ status: 401 });
  await require('@testing-library/react-native/pure').waitFor(() => expect(currentAccount()).toBeNull());
});

test('a release build refuses a server in clear', () => {
  expect(parseServerAddress(' Cars.Example.com/app/ ', false)).toBe('https://cars.example.com');
  for (const typed of ['http://cars.example.com', 'HTTP://192.0.2.1:3000', 'ftp://cars.example.com'])
    expect(() => parseServerAddress(typed, false)).toThrow();
});
