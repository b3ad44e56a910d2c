import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

export const { SERVER_URL, SERVER_FOLDER, SERVER_CLI } = process.env;
export const PASSWORD = 'a long password';
export const PICTURE = readFileSync(`${__dirname}/../../assets/notification.png`);

export const day = (offset) =>
  new Date(Date.parse(new Date().toLocaleDateString('sv', { timeZone: 'Europe/Berlin' })) + offset * 86_400_000)
    .toISOString()
    .slice(0, 10);

async function call(token, path, body?, method = body ? 'POST' : 'GET') {
  const [response] = await once(
    request(SERVER_URL + path, {
      method,
      agent: false,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    }).end(JSON.stringify(body)),
    'response',
  );
  const answer = await text(response);
  if (response.statusCode >= 300) throw new Error(answer);
  return answer && JSON.parse(answer);
}

export async function newFleet() {
  const email = () => `${randomUUID()}@example.com`;
  const member = async (path, body) => {
    const session = await call('', path, { ...body, displayName: 'Member', password: PASSWORD });
    return { ...session.user, session, api: (...args) => call(session.accessToken, ...args) };
  };
  const setupCode = execFileSync(process.execPath, [SERVER_CLI, 'setup-code'], {
    cwd: SERVER_FOLDER,
    env: {},
    stdio: 'pipe',
  }).toString();
  const admin = await member('/companies', {
    name: 'Test fleet',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    email: email(),
    setupCode,
  });
  const driver = await member('/auth/invite', {
    code: (await admin.api('/members', { email: email(), role: 'driver' })).inviteCode,
  });
  const { id: vehicleId } = await admin.api('/vehicles', {
    plate: 'AB 123 C',
    make: 'Skoda',
    model: 'Octavia',
    year: 2024,
    odometerKm: 45_000,
    driverIds: [driver.id],
  });
  const insure = (daysLeft) =>
    admin.api('/documents', {
      ownerType: 'vehicle',
      ownerId: vehicleId,
      type: 'insurance',
      number: 'P1',
      issuedOn: day(-300),
      expiresOn: day(daysLeft),
    });
  return { admin, driver, vehicleId, insure };
}

const timers = new Set();
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (...args) => {
  const timer = startTimer(...args);
  timers.add(timer);
  return timer;
};

/** Ends the app as the system would: with no warning, and keeping only what is on the device. */
export async function kill() {
  const { network } = device;
  device.network = () => {};
  for (const each of device.requests.splice(0)) each.abort();
  require('@testing-library/react-native/pure').cleanup();
  await new Promise((resolve) => startTimer(resolve, 20));
  timers.forEach(clearTimeout);
  jest.resetModules();
  device.network = network;
}

// Answers from a real server arrive outside act(), and the stack navigator uses a deprecated API. Anything else fails.
const complaints = [];
console.error = console.warn = (first, ...rest) =>
  /not wrapped in act|InteractionManager/.test(first) || complaints.push([first, ...rest]);

beforeEach(() => newDevice());
afterEach(async () => {
  await kill();
  expect(complaints.splice(0)).toEqual([]);
});

/** Starts the whole app, already signed in if a member is given. */
export async function launch(member?) {
  if (member) await require('../../src/store/account').startSession(SERVER_URL, member.session).then(kill);
  const library = require('@testing-library/react-native/pure');
  library.configure({ asyncUtilTimeout: 30_000 });
  const screen = library.render(require('react').createElement(require('../../App').default));
  const { fireEvent, waitFor } = library;
  return {
    screen,
    fireEvent,
    waitFor,
    sees: async (words) => expect(await screen.findAllByText(words)).not.toHaveLength(0),
    tap: async (name) => void fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)),
    type: async (label, value) => fireEvent.changeText(await screen.findByLabelText(label), value),
  };
}

export const noSignal = () => void (device.network = (each) => each.fail());
export const signalBack = () => void (device.network = (_each, send) => send());
