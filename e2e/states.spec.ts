import { DARK, DESK, expect, LARGE_TEXT, PHONE, SMALL, test } from './support/app';
import { newCompany } from './support/fleet';
import { inspect, loaded, photograph } from './support/inspect';
import { controlNetwork, forgetful, isApi, pathOf, savedOnDevice } from './support/network';
import { MODULE_PATHS, pathsFor } from './support/paths';

/** What only the server's answer entitles a screen to say. */
const ALL_CLEAR = /^(No (?!connection)|None\b|Nothing\b|Nobody\b|0$|Turn on$)/m;
const OPENS_AT_ONCE =
  /^\/(\w[\w-]*\/edit|members\/invite|company|import\/\w+|(documents|support-tickets)\/new|documents\/settings|profile\/password|outbox)$/;
const opensAtOnce = (role, path) =>
  OPENS_AT_ONCE.test(path) || (role === 'support' && path === '/notifications/settings');
/** What the app fetches whatever the screen, pictures, and reads that may give only a title or a hint. */
const BACKGROUND =
  /^\/(me|company|home|glovebox|reminders|support-tickets|.*events|notifications\?limit.*|media\/.*|(threads|vehicles|members)\/[\w-]+)$/;
/** What a driver's app fetches besides, to have it on the road. */
const KEPT = /^\/(service-requests\?open=true|policies|(service-requests|policies)\/[\w-]+)$/;
const NEVER_SAVED = /slot|events|^\/(me$|media|notifications\?limit)/;
const NEVER_EMPTY = ['/notifications/settings', '/profile', '/members'];

const WALKS = [
  ['admin', 'desk', DESK],
  ['driver', 'small phone, large text', { ...SMALL, ...LARGE_TEXT }],
  ['support', 'phone, dark', { ...PHONE, ...DARK }],
];

for (const [role, look, options] of WALKS) {
  test(`loading, failed and offline: ${role}, ${look}`, async ({ demo, open }) => {
    test.slow();
    const member = await demo.demoMember(role);
    const app = await open(member, options);
    const network = await controlNetwork(app);
    const startAfresh = await forgetful(app);
    const [reads, inspected] = [new Set(), new Set()];
    app.page.on(
      'request',
      (request) => request.method() === 'GET' && isApi(new URL(request.url())) && reads.add(pathOf(request)),
    );

    // A state is drawn by shared parts, so axe looks at it once.
    async function record(state, path) {
      await (inspected.has(state) ? photograph : inspect)(app, `${state} ${path}`);
      inspected.add(state);
    }

    // Calls wait until the tap, or the app's own attempts to reconnect could take the button away.
    async function tryAgain(...condition) {
      await network('slow');
      await app.tap('Try again');
      await network(...condition);
    }

    async function withoutData(state, path, sign) {
      await expect(sign.first(), `${state} ${path}`).toBeVisible();
      expect.soft(await app.screen.innerText(), `${state} ${path}`).not.toMatch(ALL_CLEAR);
      await record(state, path);
    }

    async function fromCache(state, path, notice) {
      await expect(app.screen, `${state} ${path}`).toContainText(notice);
      await expect(app.screen.getByRole('progressbar'), `${state} ${path}`).toHaveCount(0);
      await expect(app.screen, `${state} ${path}`).not.toContainText(/No connection to the server|The server is busy/);
      await record(state, path);
    }

    for (const path of (await pathsFor(member)).filter((each) => !opensAtOnce(role, each))) {
      await network('slow');
      await startAfresh(path);
      reads.clear();
      await withoutData('loading', path, app.screen.getByRole('progressbar'));
      await network('failing');
      await withoutData('failed', path, app.screen.getByText('could not be loaded'));
      await tryAgain('offline');
      await app.lacks('The server is busy');
      await withoutData('offline', path, app.screen.getByText('Offline.'));

      // Without the stream, nothing but the button can bring the data.
      await tryAgain('slow', (read) => read === '/events');
      await loaded(app, path);
      const own = [...reads].filter((read) => !BACKGROUND.test(read) && !(role === 'driver' && KEPT.test(read)));

      // What to renew is always asked afresh, so that screen has no saved copy.
      if (path !== '/documents/renew') {
        await savedOnDevice(
          app,
          [...reads].filter((read) => !NEVER_SAVED.test(read)),
        );
        await network('failing');
        await app.goTo(path);
        await fromCache('stale', path, 'This may be out of date');
        await tryAgain('offline');
        await fromCache('saved', path, 'Offline.');
      }

      // A screen with several reads owns up to each one that fails alone.
      for (const [index, read] of own.length > 1 ? own.entries() : []) {
        await network('failing', (each) => each === read);
        await startAfresh(path);
        await expect(app.screen, `${path} without ${read}`).toContainText(/could not be loaded.*Try again/);
        await record(
          (await app.screen.innerText()).includes('The server is busy') ? 'failed' : 'part',
          `${path} ${index}`,
        );
      }
    }
  });

  test(`a new company: ${role}, ${look}`, async ({ server, open }) => {
    const { admin, join } = await newCompany(server);
    const app = await open(role === 'admin' ? admin : await join(role, 'Newcomer'), options);
    for (const path of MODULE_PATHS[role].filter((each) => !opensAtOnce(role, each) && !NEVER_EMPTY.includes(each))) {
      await app.moveTo(path);
      await loaded(app, path);
      await expect.poll(() => app.screen.innerText(), path).toMatch(ALL_CLEAR);
      await inspect(app, path);
    }
  });
}
