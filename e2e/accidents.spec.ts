import { DESK, expect, photoFile, test } from './support/app';
import { day } from './support/fleet';
import { inspect } from './support/inspect';

const stored = (member, list) => expect.poll(async () => (await member.api(list)).items);
const accident = ({ d1, vehicleId }, more = {}) =>
  d1.api('/incidents', { vehicleId, kind: 'accident', description: 'Hit a post', ...more });

async function report(driver) {
  await driver.tap('Report accident');
  await driver.save({ Description: 'Hit a post' }, 'Send report');
}

test('an accident overtakes a stalled photo, and after a minute unanswered its driver is offered the duty number', async ({
  fleet,
  server,
  open,
}) => {
  await fleet.admin.api('/company', { dutyNumber: '+49 30 23125 999' }, 'PATCH');
  const driver = await open(fleet.d1);
  await driver.page.clock.install();
  await driver.page.route(`${server.url}/media`, () => {});
  await driver.menu('Chat');
  await driver.tap('Add a photo');
  await driver.attach('Gallery', photoFile());
  await driver.tap('Send');
  await driver.sees('Waiting');
  await driver.menu('Home');
  await report(driver);
  await driver.sees('Waiting for a manager');
  await driver.lacks('duty number');
  await inspect(driver, 'accident just sent');

  await driver.page.clock.fastForward(61_000);
  await driver.sees(/No manager has acknowledged this yet.*Call duty number.*Text duty number/);
  await inspect(driver, 'accident unanswered');
  await driver.tap('Back');
  await driver.sees(/No manager has acknowledged your accident yet.*Text duty number/);
  await inspect(driver, 'accident unanswered on Home');

  const [{ id }] = (await fleet.manager.api('/incidents')).items;
  await fleet.manager.api(`/incidents/${id}`, { status: 'acknowledged' }, 'PATCH');
  await driver.lacks('No manager has');
  await driver.moveTo(`/incidents/${id}`);
  await driver.sees('Acknowledged by Manager');
});

test('a report that waited keeps when it was written or said to be, and says so if there is no number to call', async ({
  fleet,
  open,
}) => {
  await fleet.manager.api('/me', { phone: null }, 'PATCH');
  const driver = await open(fleet.d1);
  await driver.sees('AB 123 C');
  await driver.setOffline(true);
  await report(driver);
  await driver.sees(/Accident: not sent.*Your company has given no number to call/);
  await driver.lacks('Call now');
  await driver.tap('Edit');
  await driver.save({ 'When: date': day(1) }, 'Send report');
  await driver.sees('Choose a time that has passed');
  await driver.save({ 'When: date': day(-1), 'When: time': '12:15' }, 'Send report');
  await driver.sees('Accident: not sent');
  await driver.setOffline(false);
  await stored(fleet.manager, '/incidents').toHaveLength(1);
  const [{ id }] = (await fleet.manager.api('/incidents')).items;
  await driver.moveTo(`/incidents/${id}`);
  await driver.sees(/12:15.*Report arrived/);
});

test('the banner counts accidents with injuries first, and a double click acknowledges one', async ({
  fleet,
  open,
}) => {
  await accident(fleet, { injuries: true });
  await accident(fleet);
  await accident(fleet);
  const manager = await open(fleet.manager, DESK);
  await manager.sees('Accident with injuries: AB 123 C · 1 of 3 accidents');
  await inspect(manager, 'three accidents');
  await manager.tap('Acknowledge');
  await manager.sees('Accident: AB 123 C · 1 of 2 accidents');
  await manager.page.mouse.down({ clickCount: 2 });
  await manager.page.mouse.up({ clickCount: 2 });
  await manager.tap('See all 2');
  await expect(manager.screen.getByTestId('row')).toHaveCount(2);
  await inspect(manager, 'accidents to acknowledge');
  await stored(fleet.manager, '/incidents?status=acknowledged').toMatchObject([{ injuries: true }]);
});

test('a manager’s report names the car’s driver, who sees it', async ({ fleet, open }) => {
  await fleet.admin.api(`/vehicles/${fleet.vehicleId}`, { driverIds: [fleet.d1.id] }, 'PATCH');
  const manager = await open(fleet.manager, DESK);
  await manager.moveTo('/incidents/new?kind=accident');
  await manager.pick('Vehicle', 'AB 123 C');
  await manager.sees('Driver One');
  await inspect(manager, 'a manager’s report');
  await manager.save({ Description: 'Hit a post' }, 'Send report');
  await stored(fleet.d1, '/incidents').toMatchObject([{ driverId: fleet.d1.id }]);
});
