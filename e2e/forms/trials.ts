import { setTimeout } from 'node:timers/promises';
import { expect } from '../support/app';
import { isApi, pathOf } from '../support/network';

/** Not what the app sends by the way: uploads, previews, read marks and token renewals. */
const isSave = (request) =>
  request.method() !== 'GET' &&
  isApi(new URL(request.url())) &&
  !/^\/(media|notifications|auth\/refresh)|\/read$|dryRun=true/.test(pathOf(request));

const toasts = (app) => app.page.getByRole('status');
const answerToSave = (app) => app.page.waitForResponse((response) => isSave(response.request()));

export const enter = (app, typing) => (typeof typing === 'function' ? typing(app) : app.fill(typing ?? {}));

/** Opens a screen without loading the page, past whatever the case before left open. */
export async function visit(app, path) {
  const here = () => app.page.url().replace(/^.*?\/app\/?/, '/');
  if (await app.page.getByRole('dialog').isVisible()) await app.answer('Close');
  if (await app.button('Sign in').isVisible()) return app.goTo(path);
  // Before moving, since a click on news also opens its record.
  await toasts(app).evaluateAll((all) => all.forEach((toast) => toast.click()));
  const discard = app.page.getByRole('dialog').getByRole('button', { name: 'Discard', exact: true });
  for (const step of ['/', path]) {
    if (here() === step) continue;
    const moved = app.moveTo(step).then(() => true);
    while (!(await Promise.race([moved, setTimeout(100)]))) {
      if (!(await discard.isVisible())) continue;
      // The app is still putting the browser's history right after this, and would undo the next move.
      await Promise.all([discard.click(), moved]);
      return expect(() => app.goTo(path)).toPass();
    }
  }
}

/** The first save from now on gets no answer. With `arrives`, the server has carried it out. */
export async function loseAnswer(app, { arrives = true, holdReads = false } = {}) {
  const held = [];
  let lose;
  const lost = new Promise((resolve) => (lose = resolve));
  let armed = true;
  async function handle(route) {
    if (armed && isSave(route.request())) {
      armed = false;
      if (arrives) expect((await route.fetch()).status()).toBeLessThan(300);
      lose(await route.abort());
    } else if (!armed && holdReads && route.request().method() === 'GET') held.push(route);
    else await route.fallback();
  }
  await app.page.route(isApi, handle);
  return {
    lost,
    async mend() {
      holdReads = false;
      await Promise.all(held.splice(0).map((route) => route.fallback()));
      await app.page.unroute(isApi, handle);
    },
  };
}

/** The control whose click sends. */
async function sender(app, { action = 'Save', confirm }) {
  if (!confirm) return app.button(action).first();
  await (typeof action === 'function' ? action(app) : app.tap(action));
  return app.page.getByRole('dialog').getByRole('button', { name: confirm, exact: true });
}

const press = async (app, scene) => (await sender(app, scene)).click();

const inboxes = (world) =>
  Promise.all(
    ['admin', 'manager', 'd1', 'd2'].map(async (role) => {
      const [newest] = (await world[role].api('/notifications?limit=1')).items;
      return { name: world[role].displayName, newest: `${newest?.id} ${newest?.createdAt} ${newest?.groupSize}` };
    }),
  );

const expectStored = (scene, expected) =>
  expect.poll(async () => ({ stored: await scene.stored() })).toMatchObject({ stored: expected });

/** The screen says that it is saved, the server holds it, and whoever the toast says was told has a new notice. */
async function expectSaved(app, scene, { says = scene.says, stored }, world, before) {
  await expect(toasts(app).or(app.screen).filter({ hasText: says }).first()).toBeVisible();
  const said = (await toasts(app).allInnerTexts()).join('\n');
  await expectStored(scene, stored);
  const told = /^(.*) ha(?:s|ve) been told/m.exec(said)?.[1] ?? '';
  for (const [index, { name, newest }] of (await inboxes(world)).entries())
    if (told.includes(name)) expect(newest, `${name} was told`).not.toBe(before[index].newest);
}

async function expectTypingKept(app, typing) {
  if (typeof typing === 'function') return;
  for (const [label, value] of Object.entries(typing ?? {})) await expect(app.field(label)).toHaveValue(String(value));
}

async function begin(app, scene) {
  await visit(app, scene.path);
  await enter(app, scene.fill);
}

export async function lostAnswer(app, scene, world) {
  const { edit, afterLoss, saved } = scene;
  await begin(app, scene);
  const before = await inboxes(world);
  // A button would make way for the next step as soon as the screen learned of its own write.
  const line = await loseAnswer(app, { holdReads: !edit && !afterLoss });
  await press(app, scene);
  await line.lost;
  if (afterLoss) {
    await line.mend();
    await afterLoss(app);
    return expectStored(scene, saved);
  }
  await expect(app.page.getByText('No connection to the server').first()).toBeVisible();
  await enter(app, edit?.fill);
  const answered = answerToSave(app);
  await ((await app.button('Retry').isVisible()) ? app.tap('Retry') : press(app, scene));
  const answer = await answered;
  await line.mend();
  if (!edit) expect(answer.status()).toBeLessThan(300);
  if (edit && !('stored' in edit)) {
    await app.sees('Your first try was saved');
    await expectTypingKept(app, edit.fill);
    await expectStored(scene, saved);
    await app.tap('Keep what was saved');
  }
  await expectSaved(app, scene, { stored: saved, ...edit }, world, before);
}

/** The second click comes at the worst moment: when the first has done its work and the screen has moved on. */
export async function doubleClick(app, scene, world) {
  await begin(app, scene);
  const before = await inboxes(world);
  const saves = [];
  const count = (request) => isSave(request) && saves.push(pathOf(request));
  app.page.on('request', count);
  await press(app, scene);
  await expectSaved(app, scene, { stored: scene.saved }, world, before);
  const address = app.page.url();
  await app.page.mouse.down({ clickCount: 2 });
  await app.page.mouse.up({ clickCount: 2 });
  await expectStored(scene, scene.saved);
  app.page.off('request', count);
  expect([saves.length, app.page.url(), await app.page.getByRole('dialog').count()]).toEqual([1, address, 0]);
}

export async function anotherChange(app, scene, world) {
  const elsewhere = {
    change: () => world.admin.api(`/vehicles/${world.vehicleId}`, { model: `Octavia ${Date.now()}` }, 'PATCH'),
    stored: scene.saved,
  };
  const { change, shows, refused, ...outcome } = scene.meanwhile ?? elsewhere;
  await begin(app, scene);
  // Without the news, as on a slow line, the form is sent as it was filled.
  const control = await sender(app, scene);
  await control.waitFor();
  const held = [];
  const hold = (route) => (route.request().method() === 'GET' ? held.push(route) : route.fallback());
  const slow = !scene.fill;
  if (slow) await app.page.route(isApi, hold);
  await change();
  if (shows && !slow) await app.sees(shows);
  const before = await inboxes(world);
  const answered = answerToSave(app);
  await control.click();
  const answer = await answered;
  if (slow) {
    await app.page.unroute(isApi, hold);
    await Promise.all(held.map((route) => route.fallback().catch(() => {})));
  }
  if (answer.status() === 409 && (await answer.json()).code === 'stale') {
    await expect(app.page.getByText('Someone changed this').first()).toBeVisible();
    if (shows) await app.sees(shows);
    await expectTypingKept(app, scene.fill);
    if (!refused || (scene.fill && !(await app.page.getByText(refused).count()))) await press(app, scene);
  }
  if (!refused) return expectSaved(app, scene, outcome, world, before);
  await expect(app.page.getByText(refused).first()).toBeVisible();
  await expectTypingKept(app, scene.fill);
  await expectStored(scene, outcome.stored);
}

/** The send queue needs no Retry. */
export const byItself = ({ page }) =>
  page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.startsWith('queue:')));
