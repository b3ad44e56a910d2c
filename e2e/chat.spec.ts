import { DESK, expect, photoFile, test } from './support/app';
import { inspect } from './support/inspect';

const messagesOf = ({ d1 }) => `/threads/${d1.id}/messages`;
const stored = (fleet) => expect.poll(async () => (await fleet.manager.api(messagesOf(fleet))).items);

async function sendPhoto(app, text) {
  await app.tap('Add a photo');
  await app.attach('Gallery', photoFile());
  await app.save({ 'Write a message': text }, 'Send');
  await expect(app.field('Write a message')).toHaveValue('');
}

test('a long chat scrolls back to its first message, over the margin too, and follows a sent one', async ({
  fleet,
  open,
}) => {
  for (let n = 1; n <= 170; n += 1) await fleet.d1.api(messagesOf(fleet), { text: `Message ${n}` });
  const manager = await open(fleet.manager, DESK);
  await manager.moveTo(`/threads/${fleet.d1.id}`);
  const bubble = (text) => manager.screen.getByText(text, { exact: true });
  await expect(bubble('Message 170')).toBeInViewport();
  await manager.page.mouse.move(1240, 400);
  await expect(async () => {
    await manager.page.mouse.wheel(0, -1500);
    await expect(bubble('Message 1')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 20_000 });
  await manager.save({ 'Write a message': 'Answer' }, 'Send');
  await expect(manager.screen.getByTestId('bubble').first()).toHaveText('Answer');
  await expect(bubble('Answer')).toBeInViewport();
  await inspect(manager, 'a long chat');
});

test('the delete icon goes when its five minutes are over, and a late message shows both its times', async ({
  fleet,
  open,
}) => {
  await fleet.d1.api(messagesOf(fleet), { text: 'Hello', writtenAt: new Date(Date.now() - 3_600_000).toISOString() });
  const driver = await open(fleet.d1);
  await driver.page.clock.install();
  await driver.menu('Chat');
  await driver.sees(/Hello.*\d\d:\d\d · arrived .*\d\d:\d\d/);
  await expect(driver.button('Delete message')).toBeVisible();
  await driver.page.clock.fastForward('05:01');
  await expect(driver.button('Delete message')).toBeHidden();
});

test('a refused message returns to the composer with its photo, and leaves what was being typed', async ({
  fleet,
  server,
  open,
}) => {
  const driver = await open(fleet.d1);
  await driver.menu('Chat');
  const refusal = { status: 400, json: { code: 'invalid', message: 'Not just now.' } };
  await driver.page.route(`${server.url}/media`, (route) => route.fulfill(refusal), { times: 1 });
  await sendPhoto(driver, 'Look');
  await driver.sees(/Failed.*Not just now/);
  await driver.fill({ 'Write a message': 'Half a thought' });
  await driver.tap('Edit');
  await expect(driver.field('Write a message')).toHaveValue('Look');
  await inspect(driver, 'editing a refused message');
  await driver.tap('Cancel');
  await expect(driver.field('Write a message')).toHaveValue('Half a thought');

  await driver.tap('Review');
  await driver.sees('stays on this device until you retry, edit or discard it');
  await driver.lacks('by itself');
  await driver.tap('Edit');
  await expect(driver.button('Open Photo 1')).toBeVisible();
  await driver.save({ 'Write a message': 'Look at this' }, 'Send');
  await stored(fleet).toMatchObject([{ text: 'Look at this', photoPath: expect.any(String) }]);
  await driver.lacks('not sent');
});

test('a photo that the server has no room for says so on what waits behind it, and can be discarded', async ({
  fleet,
  server,
  open,
}) => {
  const driver = await open(fleet.d1);
  await driver.menu('Chat');
  const full = { status: 507, json: { code: 'full', message: 'The server is full.' } };
  await driver.page.route(`${server.url}/media`, (route) => route.fulfill(full));
  await sendPhoto(driver, 'Look');
  await driver.save({ 'Write a message': 'Later' }, 'Send');
  await driver.sees(/LaterIt waits for an earlier one\. The server is full\..*LookThe server is full\./);
  await inspect(driver, 'messages behind a photo');
  await driver.button('Discard').last().click();
  await driver.answer('Discard');
  await stored(fleet).toMatchObject([{ text: 'Later' }]);
});

test('a removed driver’s chat says that messages do not reach them', async ({ fleet, open }) => {
  await fleet.d1.api(messagesOf(fleet), { text: 'Goodbye' });
  await fleet.admin.api(`/members/${fleet.d1.id}`, undefined, 'DELETE');
  const manager = await open(fleet.manager);
  await manager.moveTo(`/threads/${fleet.d1.id}`);
  await manager.sees(/Driver One has been removed.*Messages no longer reach them/);
  await inspect(manager, 'a removed driver’s chat');
});
