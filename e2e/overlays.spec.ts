import { DARK, DESK, expect, LARGE_TEXT, PHONE, photoFile, SMALL, test } from './support/app';
import { inspect } from './support/inspect';
import { controlNetwork } from './support/network';

for (const [look, options] of [
  ['desk', DESK],
  ['phone, dark', { ...PHONE, ...DARK }],
  ['small phone, large text', { ...SMALL, ...LARGE_TEXT }],
]) {
  test(`sheets, dialogs, toasts and marked fields: ${look}`, async ({ fleet, open }) => {
    const app = await open(fleet.admin, options);
    const network = await controlNetwork(app);
    const dialog = app.page.getByRole('dialog');
    async function shows(place, text) {
      await expect(place).toContainText(text);
      await inspect(app, text);
    }

    await app.goTo('/documents/new');
    await app.tap('Save');
    await shows(app.screen, 'Check the marked fields');

    await network('failing', (path) => path.startsWith('/vehicles'));
    await app.tap(/^Vehicle: /);
    await shows(dialog, 'This could not be loaded');
    await network('up');
    await app.answer('Try again');
    await shows(dialog, 'Skoda Octavia');
    await dialog.getByLabel('Search').fill('ZZ');
    await shows(dialog, 'No matches');
    await app.page.mouse.click(2, 300);
    await expect(dialog).toBeHidden();

    await app.attach('Gallery', photoFile());
    await app.tap('Open File 1');
    await shows(dialog, 'File 1');
    await app.answer('Close');
    await app.tap('Back');
    await shows(dialog, 'Discard what you typed');
    await app.answer('Discard');

    await app.goTo('/members/invite');
    await app.save({ 'E-mail': `new.${fleet.d1.email}` }, 'Create invite');
    await shows(app.screen, 'Invite ready');

    await app.goTo('/documents/settings');
    await app.tap('Run reminders now');
    await app.toast('Nothing was due');
    await inspect(app, 'a toast that confirms');
    await network('failing', (path) => path.startsWith('/jobs'));
    await app.tap('Run reminders now');
    await app.toast('The server is busy');
    await fleet.d1.api('/incidents', {
      vehicleId: fleet.vehicleId,
      kind: 'accident',
      injuries: true,
      description: 'Hit a post',
    });
    await app.toast('The server is busy', 'Hit a post');
    await fleet.request();
    await app.toast('Hit a post', 'New repair request');
    await inspect(app, 'a failure, an accident and news together');
    await app.sees('Accident with injuries');
  });
}
