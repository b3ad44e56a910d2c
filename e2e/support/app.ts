import { test as base, expect } from '@playwright/test';
import sharp from 'sharp';
import { newFleet } from './fleet';
import { PASSWORD } from './member';
import { Server } from './server';

export const SMALL = { viewport: { width: 360, height: 740 } };
export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESK = { viewport: { width: 1280, height: 860 } };
export const DARK = { colorScheme: 'dark' };
export const LARGE_TEXT = { fontSize: 30 };

export const picture = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
export const photoFile = async (image = picture()) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await image.toBuffer(),
});
export const csvFile = (text) => ({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

/** One person's window. It finds things as they do: by role, label and visible text. */
class App {
  constructor(public page) {}

  get screen() {
    return this.page.getByRole('main');
  }

  button = (name) => this.screen.getByRole('button', { name, exact: true });
  field = (label) => this.screen.getByLabel(label, { exact: true });
  tap = (name) => this.button(name).first().click();
  choose = (name) => this.screen.getByRole('radio', { name, exact: true }).first().click();
  answer = (name) => this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  menu = (name) => this.page.getByRole('navigation').getByRole('button', { name }).click();
  sees = (text) => expect(this.screen).toContainText(text);
  lacks = (text) => expect(this.screen).not.toContainText(text);
  toast = (...texts) => expect(this.page.getByRole('status')).toContainText(texts);
  goTo = (path) => this.page.goto(`/app${path}`);
  setOffline = (offline) => this.page.context().setOffline(offline);

  /** Changes the address as the browser's Back and Forward do, which is much quicker than loading the page. */
  moveTo = async (path) => {
    const before = await this.screen.elementHandle();
    await this.page.evaluate((address) => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app${path}`);
    await before.waitForElementState('hidden');
  };

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(String(value));
  }

  async save(values, action = 'Save') {
    await this.fill(values);
    await this.tap(action);
  }

  async pick(label, option) {
    await this.tap(new RegExp(`^${label}: `));
    await this.page.getByRole('dialog').getByText(option, { exact: true }).click();
  }

  async attach(button, ...files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(await Promise.all(files));
  }

  async signIn({ email }, password = PASSWORD) {
    await this.save({ 'E-mail': email, Password: password }, 'Sign in');
    await expect(this.button('Sign in')).toBeHidden();
  }
}

const serverFixture =
  (prepare?) =>
  async ({}, use) => {
    const server = new Server();
    await prepare?.(server);
    await use(await server.start());
    await server.remove();
  };

/** Opens a window, signed in if `who` has an e-mail. A console error or a request to another host fails the test. */
export async function windowsFixture({ browser }, use) {
  const [contexts, faults] = [[], []];
  await use(async (who, { fontSize, ...options } = PHONE) => {
    const baseURL = who.server.url;
    const context = await browser.newContext({ baseURL, locale: 'en-GB', timezoneId: 'Europe/Berlin', ...options });
    contexts.push(context);
    // The browser itself logs each refused or failed request, which tests cause on purpose.
    context.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        !/^Failed to load resource(?!.*500)/.test(message.text()) &&
        faults.push(message.text()),
    );
    context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error()));
    context.on(
      'request',
      (request) => /^http/.test(request.url()) && !request.url().startsWith(baseURL) && faults.push(request.url()),
    );
    const app = new App(await context.newPage());
    if (fontSize)
      await (await context.newCDPSession(app.page)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await app.goTo('/');
    if (who.email) await app.signIn(who);
    return app;
  });
  await Promise.all(contexts.map((context) => context.close()));
  expect(faults).toEqual([]);
}

export const test = base.extend({
  server: [serverFixture(), { scope: 'worker', timeout: 180_000 }],
  demo: [serverFixture((server) => server.seedDemo()), { scope: 'worker', timeout: 180_000 }],
  ownServer: serverFixture(),
  fleet: async ({ server }, use) => use(await newFleet(server)),

  open: windowsFixture,
});

export const anotherTab = async (app) => new App(await app.page.context().newPage());
export { expect };
