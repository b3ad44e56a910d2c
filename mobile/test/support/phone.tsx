import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { newFleet as newFleetOn } from '../../../e2e/support/fleet';

export { day } from '../../../e2e/support/fleet';
export { PASSWORD } from '../../../e2e/support/member';

export const { SERVER_URL, SERVER_FOLDER, SERVER_CLI } = process.env;
export const PICTURE = readFileSync(`${__dirname}/../../assets/notification.png`);

const setupCode = () =>
  execFileSync(process.execPath, [SERVER_CLI, 'setup-code'], { cwd: SERVER_FOLDER, env: {}, stdio: 'pipe' }).toString();
export const newFleet = () => newFleetOn({ url: SERVER_URL, setupCode });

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
